export { SignFormUseCase } from './application/SignFormUseCase';
export { SignatureSummary } from './components/SignatureSummary';
export { SignScreen } from './screens/SignScreen';
