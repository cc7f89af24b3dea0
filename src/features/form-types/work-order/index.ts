import Wrench from 'lucide-react-native/icons/wrench';
import type { FormTypeModule } from '../../../components';
import { WorkOrderSection } from './components/WorkOrderSection';
import { workOrderDefinition } from './domain/workOrderDefinition';

export { MarkupFields } from './components/MarkupFields';

export const workOrderType: FormTypeModule = {
  definition: workOrderDefinition,
  icon: Wrench,
  Section: WorkOrderSection,
};
