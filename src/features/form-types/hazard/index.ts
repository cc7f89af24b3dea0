import HardHat from 'lucide-react-native/icons/hard-hat';
import type { FormTypeModule } from '../../../components';
import { HazardSection } from './components/HazardSection';
import { hazardDefinition } from './domain/hazardDefinition';

export const hazardType: FormTypeModule = {
  definition: hazardDefinition,
  icon: HardHat,
  Section: HazardSection,
};
