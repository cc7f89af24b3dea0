import type { FormTypeModule } from '../../components';
import { hazardType } from './hazard';
import { rfiType } from './rfi';
import { toolboxType } from './toolbox';
import { workOrderType } from './work-order';

/** Every form type, in the order that New Form shows them. */
export const formTypes: readonly FormTypeModule[] = [
  workOrderType,
  rfiType,
  hazardType,
  toolboxType,
];
