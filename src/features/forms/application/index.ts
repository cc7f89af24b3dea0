export { copyFormToken, type CopyFormUseCase } from './CopyFormUseCase';
export { startFormToken, type StartFormUseCase } from './StartFormUseCase';
