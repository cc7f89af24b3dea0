export { createFitting, type Fitting, fittingTypeNames } from './Fitting';
export { buildFittingBlock } from './fittingBlocks';
export {
  createFittingOrder,
  fittingOrderFieldKinds,
  fittingOrderSchema,
  listFilledFittings,
} from './FittingOrder';
export { listFittingReviewItems } from './fittingReview';
export { formatFittingTitleData, getFittingTitleData } from './fittingTitle';
export { findFittingProblems } from './fittingValidation';
export { fittingVocabularies, materialVocabulary } from './shopOptions';
export { buildPieceListBlocks } from './takeoff/pieceListBlocks';
