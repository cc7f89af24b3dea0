import { msg } from '@lingui/core/macro';
import type { Locale } from '../../../../domain/locale';
import type { FittingView, FittingViews, LinearDimension } from '../drawing/FittingView';
import {
  closePolygon,
  directions,
  getDirection,
  getMidpoint,
  movePoint,
  type Vector,
} from '../drawing/geometry';
import { formatInches } from '../inches';
import { computeSteps, type Alignment, type ResolvedFitting } from '../resolveFitting';
import { formatLengthLabel, formatSizeLabel } from './labelText';
import { createLengthClamp } from './proportions';

/** The smaller end is drawn at most this fraction of the larger, so that a small step is visible. */
const maxEndRatio = 0.86;
/** The straight collar at each end of a round reducer, as a fraction of its length. */
const collarFraction = 0.18;

/** One projection. Each size is [visible side, hidden side], in inches. */
interface TaperProjection {
  title: string;
  inlet: [number, number];
  outlet: [number, number];
  alignment: Alignment;
  hasLengthDimension: boolean;
}

/** The drawn length and end sizes. All projections of one fitting get the same length. */
function getDrawnSizes(
  { widthIn, heightIn, outWidthIn, outHeightIn, lengthIn }: ResolvedFitting,
  inletIn: number,
  outletIn: number,
): { length: number; inletSize: number; outletSize: number } {
  const sizes = [widthIn, heightIn, outWidthIn, outHeightIn];
  const nominalLength = lengthIn ?? Math.max(...sizes);
  const clampLength = createLengthClamp([...sizes, nominalLength]);
  const getEndSize = (size: number, oppositeSize: number): number =>
    size < oppositeSize
      ? Math.min(clampLength(size), maxEndRatio * clampLength(oppositeSize))
      : clampLength(size);
  return {
    length: clampLength(nominalLength),
    inletSize: getEndSize(inletIn, outletIn),
    outletSize: getEndSize(outletIn, inletIn),
  };
}

const formatStepLabel = (step: number, locale: Locale): string =>
  step === 0 ? locale.t(msg`0 (flat)`) : formatInches(step, locale);

/** Air flows to the right, so the upper edge is the left side in plan and the top in elevation. */
function buildProjection(
  fitting: ResolvedFitting,
  projection: TaperProjection,
  locale: Locale,
): FittingView {
  const { title, inlet, outlet, alignment, hasLengthDimension } = projection;
  const { length, inletSize, outletSize } = getDrawnSizes(fitting, inlet[0], outlet[0]);
  const isNarrowing = outletSize < inletSize;
  const [drawnStep] = computeSteps(inletSize, outletSize, alignment);
  const inletTop = { x: 0, y: 0 };
  const inletBottom = { x: 0, y: inletSize };
  const outletTop = { x: length, y: isNarrowing ? drawnStep : -drawnStep };
  const outletBottom = { x: length, y: outletTop.y + outletSize };
  const inletCentre = getMidpoint(inletTop, inletBottom);
  const outletCentre = getMidpoint(outletTop, outletBottom);

  const dimensions: LinearDimension[] = [
    {
      start: inletTop,
      end: inletBottom,
      side: directions.left,
      text: formatSizeLabel(fitting.shape, ...inlet, locale),
    },
    {
      start: outletTop,
      end: outletBottom,
      side: directions.right,
      text: formatSizeLabel(fitting.shape, ...outlet, locale),
    },
  ];
  if (inlet[0] !== outlet[0]) {
    const [upperStep, lowerStep] = computeSteps(inlet[0], outlet[0], alignment);
    const side = isNarrowing ? directions.right : directions.left;
    dimensions.push(
      { start: inletTop, end: outletTop, side, text: formatStepLabel(upperStep, locale) },
      { start: inletBottom, end: outletBottom, side, text: formatStepLabel(lowerStep, locale) },
    );
  }
  if (hasLengthDimension) {
    const text = formatLengthLabel(fitting.lengthIn, locale);
    dimensions.push({ start: inletBottom, end: outletBottom, side: directions.down, text });
  }

  const collar = fitting.shape === 'round' ? collarFraction * length : 0;
  const toInletSeam = (point: Vector): Vector => movePoint(point, directions.right, collar);
  const toOutletSeam = (point: Vector): Vector => movePoint(point, directions.left, collar);
  const traceEdge = (start: Vector, end: Vector): Vector[] => [
    start,
    toInletSeam(start),
    toOutletSeam(end),
    end,
  ];
  return {
    title,
    outline: closePolygon([
      ...traceEdge(inletTop, outletTop),
      ...traceEdge(inletBottom, outletBottom).reverse(),
    ]),
    seams:
      collar > 0
        ? [[inletTop, inletBottom].map(toInletSeam), [outletTop, outletBottom].map(toOutletSeam)]
        : [],
    centrelines: [traceEdge(inletCentre, outletCentre)],
    airflow: {
      position: getMidpoint(inletCentre, outletCentre),
      direction: getDirection(toInletSeam(inletCentre), toOutletSeam(outletCentre)),
    },
    dimensions,
  };
}

/** Transitions and reducers: a side view if round, a plan over an elevation if rectangular. */
export function buildTaperViews(fitting: ResolvedFitting, locale: Locale): FittingViews {
  const { t } = locale;
  const { shape, widthIn, heightIn, outWidthIn, outHeightIn } = fitting;
  const elevation = buildProjection(
    fitting,
    {
      title: shape === 'round' ? t(msg`SIDE`) : t(msg`ELEVATION`),
      inlet: [heightIn, widthIn],
      outlet: [outHeightIn, outWidthIn],
      alignment: fitting.verticalAlignment,
      hasLengthDimension: true,
    },
    locale,
  );
  if (shape === 'round') {
    return { main: elevation };
  }
  const plan = buildProjection(
    fitting,
    {
      title: t(msg`PLAN`),
      inlet: [widthIn, heightIn],
      outlet: [outWidthIn, outHeightIn],
      alignment: fitting.horizontalAlignment,
      hasLengthDimension: false,
    },
    locale,
  );
  return { main: plan, secondary: { view: elevation, position: 'below' } };
}
