import Users from 'lucide-react-native/icons/users';
import type { FormTypeModule } from '../../../components';
import { ToolboxSection } from './components/ToolboxSection';
import { toolboxDefinition } from './domain/toolboxDefinition';

export const toolboxType: FormTypeModule = {
  definition: toolboxDefinition,
  icon: Users,
  Section: ToolboxSection,
};
