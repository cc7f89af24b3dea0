export { useExportForms } from './hooks/useExportForms';
export { ExportRecordsScreen } from './screens/ExportRecordsScreen';
