import Send from 'lucide-react-native/icons/send';
import type { FormTypeModule } from '../../../components';
import { TransmittalSection } from './components/TransmittalSection';
import { transmittalDefinition } from './domain/transmittalDefinition';

export const transmittalType: FormTypeModule = {
  definition: transmittalDefinition,
  icon: Send,
  Section: TransmittalSection,
  isEvidenceExpanded: true,
};
