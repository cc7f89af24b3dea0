export { FormTags } from './components/FormTags';
export { UnsavedBanner } from './components/UnsavedBanner';
export { useCurrentDay } from './hooks/useCurrentDay';
export { FormEditorScreen } from './screens/FormEditorScreen';
export { FormsTab } from './screens/FormsTab';
export { NewFormScreen } from './screens/NewFormScreen';
export { NewInvoiceScreen } from './screens/NewInvoiceScreen';
export { ProjectFormsScreen } from './screens/ProjectFormsScreen';
