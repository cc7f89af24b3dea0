import { createServiceToken } from '../application/ServiceToken';
import type { DayPicker } from '../infrastructure/AppPorts';
import type { FormTypeModule } from './editorScope';

export const dayPickerToken = createServiceToken<DayPicker>('dayPicker');

export const formTypesToken = createServiceToken<readonly FormTypeModule[]>('formTypes');
