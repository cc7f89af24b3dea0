import type { FormTypeModule } from '../../components';
import { rfiType } from './rfi';
import { workOrderType } from './work-order';

/** Every form type, in the order that New Form shows them. */
export const formTypes: readonly FormTypeModule[] = [workOrderType, rfiType];
