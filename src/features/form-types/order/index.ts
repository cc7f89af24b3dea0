import Package from 'lucide-react-native/icons/package';
import type { FormTypeModule } from '../../../components';
import { OrderSection } from './components/OrderSection';
import { orderDefinition } from './domain/orderDefinition';

export const orderType: FormTypeModule = {
  definition: orderDefinition,
  icon: Package,
  Section: OrderSection,
};
