export { UnsavedBanner } from './components/UnsavedBanner';
export { FormEditorScreen } from './screens/FormEditorScreen';
export { FormsTab } from './screens/FormsTab';
export { NewFormScreen } from './screens/NewFormScreen';
export { ProjectFormsScreen } from './screens/ProjectFormsScreen';
