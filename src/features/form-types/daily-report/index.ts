import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { FormTypeModule } from '../../../components';
import { DailyReportSection } from './components/DailyReportSection';
import type { DefinitionLookup } from './domain/buildDailyReportBlocks';
import { createDailyReportDefinition } from './domain/dailyReportDefinition';

export { WeeklyHoursSettingsRow } from './components/WeeklyHoursLink';
export { WeeklyHoursScreen } from './screens/WeeklyHoursScreen';

export const createDailyReportType = (getDefinition: DefinitionLookup): FormTypeModule => ({
  definition: createDailyReportDefinition(getDefinition),
  icon: NotebookPen,
  Section: DailyReportSection,
  isSecondary: true,
  isEvidenceExpanded: true,
});
