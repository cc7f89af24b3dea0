export { SignFormUseCase } from './application/SignFormUseCase';
export { CrewList } from './components/CrewList';
export { createCrewRowKind } from './components/CrewMemberFields';
export { SignatureSummary } from './components/SignatureSummary';
export { SignScreen } from './screens/SignScreen';
