export { CrewList } from './components/CrewList';
export { createCrewRowKind } from './components/CrewMemberFields';
export { SectionSignatures } from './components/SectionSignatures';
export { SignatureSummary } from './components/SignatureSummary';
export { useStartSigning } from './hooks/useStartSigning';
export { SignScreen } from './screens/SignScreen';
