export {
  createFitting,
  fittingSchema,
  isBlankFitting,
  removeFittingText,
  type Fitting,
  type FittingType,
} from './Fitting';
export { buildFittingBlocks, type FittingMaterials } from './fittingBlocks';
export { summarizeFitting } from './fittingText';
export { findFittingProblems, listMissingLengths } from './fittingValidation';
export { fittingVocabularies } from './shopOptions';
