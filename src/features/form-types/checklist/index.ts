import ListChecks from 'lucide-react-native/icons/list-checks';
import type { FormTypeModule } from '../../../components';
import { ChecklistSection } from './components/ChecklistSection';
import { checklistDefinition } from './domain/checklistDefinition';

export { ChecklistsSettingsRow } from './components/ChecklistsSettingsRow';
export { ChecklistEditorScreen } from './screens/ChecklistEditorScreen';
export { ChecklistsScreen } from './screens/ChecklistsScreen';

export const checklistType: FormTypeModule = {
  definition: checklistDefinition,
  icon: ListChecks,
  Section: ChecklistSection,
  isSecondary: true,
  isEvidenceExpanded: true,
};
