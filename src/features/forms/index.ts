export { UnsavedBanner } from './components/UnsavedBanner';
export { FormEditorScreen } from './screens/FormEditorScreen';
export { FormsTab } from './screens/FormsTab';
export { NewFormScreen } from './screens/NewFormScreen';
export { NewInvoiceScreen } from './screens/NewInvoiceScreen';
export { ProjectFormsScreen } from './screens/ProjectFormsScreen';
