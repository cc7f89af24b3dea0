import type { FormTypeModule } from '../../components';
import type { FormDefinition } from '../../domain/FormDefinition';
import { unknownDefinition } from '../../domain/unknownDefinition';
import { checklistType } from './checklist';
import { createDailyReportType } from './daily-report';
import { hazardType } from './hazard';
import { incidentType } from './incident';
import { orderType } from './order';
import { rfiType } from './rfi';
import { startupType } from './startup';
import { toolboxType } from './toolbox';
import { transmittalType } from './transmittal';
import { workOrderType } from './work-order';

export { ChecklistEditorScreen, ChecklistsScreen, ChecklistsSettingsRow } from './checklist';
export { WeeklyHoursScreen, WeeklyHoursSettingsRow } from './daily-report';
export { MarkupFields } from './work-order';

const getDefinition = (type: string): FormDefinition =>
  formTypes.find(({ definition }) => definition.type === type)?.definition ?? unknownDefinition;

/** Every form type, in the order that New Form shows them. */
export const formTypes: readonly FormTypeModule[] = [
  orderType,
  workOrderType,
  rfiType,
  transmittalType,
  hazardType,
  toolboxType,
  startupType,
  createDailyReportType(getDefinition),
  incidentType,
  checklistType,
];
