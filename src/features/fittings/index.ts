export { FittingList } from './components/FittingList';
export {
  createFitting,
  fittingSchema,
  isBlankFitting,
  type Fitting,
  type FittingType,
} from './domain/Fitting';
export { buildFittingBlocks, type FittingMaterials } from './domain/fittingBlocks';
export { summarizeFitting } from './domain/fittingText';
export { findFittingProblems, getMissingLengthNotice } from './domain/fittingValidation';
