import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { FormTypeModule } from '../../../components';
import { IncidentSection } from './components/IncidentSection';
import { incidentDefinition } from './domain/incidentDefinition';

export const incidentType: FormTypeModule = {
  definition: incidentDefinition,
  icon: ShieldAlert,
  Section: IncidentSection,
  isSecondary: true,
  isEvidenceExpanded: true,
};
