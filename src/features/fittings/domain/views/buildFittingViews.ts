import type { FittingViews } from '../drawing/FittingView';
import type { Fitting, FittingType } from '../Fitting';
import type { SizeLocale } from '../lengths';
import { resolveFitting, type ResolvedFitting } from '../resolveFitting';
import { buildDrainPanViews } from './drainPanViews';
import { buildEndCapViews } from './endCapViews';
import { buildOffsetViews } from './offsetViews';
import { buildRectangularElbowViews } from './rectangularElbowViews';
import { buildRoundElbowViews } from './roundElbowViews';
import { buildShoeTapViews } from './shoeTapViews';
import { buildStraightViews } from './straightViews';
import { buildTaperViews } from './taperViews';
import { buildTeeViews } from './teeViews';

const viewBuilders: Record<
  FittingType,
  (fitting: ResolvedFitting, locale: SizeLocale) => FittingViews
> = {
  rectangularElbow: buildRectangularElbowViews,
  roundElbow: buildRoundElbowViews,
  transition: buildTaperViews,
  offset: buildOffsetViews,
  reducer: buildTaperViews,
  endCap: buildEndCapViews,
  tee: buildTeeViews,
  straightDuct: buildStraightViews,
  roundPipe: buildStraightViews,
  squareToRound: buildTaperViews,
  shoeTap: buildShoeTapViews,
  plenum: buildStraightViews,
  drainPan: buildDrainPanViews,
};

/** Expects a valid fitting. */
export const buildFittingViews = (fitting: Fitting, locale: SizeLocale): FittingViews =>
  viewBuilders[fitting.type](resolveFitting(fitting), locale);
