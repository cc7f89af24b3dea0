export { shareRegisterToken } from './application/ShareRegisterUseCase';
export { ContactChooser } from './components/ContactChooser';
export { ProjectChooser } from './components/ProjectChooser';
export { ProjectMenu } from './components/ProjectMenu';
export { useProjectChoice, type ProjectChoice } from './hooks/useProjectChoice';
export { ProjectEditorScreen } from './screens/ProjectEditorScreen';
export { ProjectsTab } from './screens/ProjectsTab';
