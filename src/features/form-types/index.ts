import type { FormTypeModule } from '../../components';
import { hazardType } from './hazard';
import { orderType } from './order';
import { rfiType } from './rfi';
import { startupType } from './startup';
import { toolboxType } from './toolbox';
import { transmittalType } from './transmittal';
import { workOrderType } from './work-order';

/** Every form type, in the order that New Form shows them. */
export const formTypes: readonly FormTypeModule[] = [
  orderType,
  workOrderType,
  rfiType,
  transmittalType,
  hazardType,
  toolboxType,
  startupType,
];
