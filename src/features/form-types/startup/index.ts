import Gauge from 'lucide-react-native/icons/gauge';
import type { FormTypeModule } from '../../../components';
import { StartupSection } from './components/StartupSection';
import { startupDefinition } from './domain/startupDefinition';

export const startupType: FormTypeModule = {
  definition: startupDefinition,
  icon: Gauge,
  Section: StartupSection,
};
