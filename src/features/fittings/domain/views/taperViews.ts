import { msg } from '@lingui/core/macro';
import { clampNumber } from '../../../../domain/services/math';
import type { FittingView, FittingViews, LinearDimension } from '../drawing/FittingView';
import {
  closePolygon,
  directions,
  getDirection,
  getMidpoint,
  movePoint,
  type Segment,
  type Vector,
} from '../drawing/geometry';
import { getOutletShape } from '../Fitting';
import { formatLength, type SizeLocale } from '../lengths';
import type { ResolvedFitting } from '../resolveFitting';
import { computeTaper, formatSideShift, type Axis, type Taper } from '../taper';
import { formatLengthLabel, formatSizeLabel } from './labelText';
import { layOutTaper } from './taperLayout';

/** The straight collar at each end of a round reducer, as a fraction of its length. */
const reducerCollarFraction = 0.18;

/** The drawn collars at [inlet, outlet], as fractions of the length. */
function getCollarFractions({ shape, collarIn, lengthIn }: ResolvedFitting): [number, number] {
  if (shape === 'round') {
    return [reducerCollarFraction, reducerCollarFraction];
  }
  return [0, collarIn === null ? 0 : clampNumber(collarIn / (lengthIn ?? Infinity), 0.15, 0.6)];
}

function formatStepLabel(shift: number, { alignment, axis }: Taper, locale: SizeLocale): string {
  if (shift === 0) {
    return locale.t(msg`0 (flat)`);
  }
  return alignment === 'measured'
    ? formatSideShift(shift, axis, locale)
    : formatLength(Math.abs(shift), locale);
}

/** Each step is dimensioned at the end where its side lies further in, clear of the outline. */
function listStepDimensions(
  taper: Taper,
  inlet: Segment,
  outlet: Segment,
  locale: SizeLocale,
): LinearDimension[] {
  const { shifts, inletSize, outletSize } = taper;
  if (shifts.every(shift => shift === 0)) {
    return [];
  }
  return ([0, 1] as const).map(index => {
    const inwardShift = (index === 0 ? shifts[0] : -shifts[1]) || inletSize - outletSize;
    return {
      start: inlet[index],
      end: outlet[index],
      side: inwardShift > 0 ? directions.right : directions.left,
      text: formatStepLabel(shifts[index], taper, locale),
    };
  });
}

/** A square to round's brake lines, which fan out from each corner to a quarter of the round end. */
function traceBrakeLines(corners: Segment, roundEnd: Segment): Vector[][] {
  const centre = getMidpoint(...roundEnd);
  return ([0, 1] as const).flatMap(index => [
    [corners[index], centre],
    [corners[index], getMidpoint(centre, roundEnd[index])],
  ]);
}

/** Air flows to the right, so the upper edge is the left side in plan and the top in elevation. */
function buildProjection(
  fitting: ResolvedFitting,
  axis: Axis,
  title: string,
  locale: SizeLocale,
): FittingView {
  const taper = computeTaper(fitting, axis);
  const hiddenTaper = computeTaper(fitting, axis === 'width' ? 'height' : 'width');
  const { length, inletSize, outletTop, outletSize } = layOutTaper(fitting, taper);
  const inlet: Segment = [
    { x: 0, y: 0 },
    { x: 0, y: inletSize },
  ];
  const outlet: Segment = [
    { x: length, y: outletTop },
    { x: length, y: outletTop + outletSize },
  ];

  const [inletCollar, outletCollar] = getCollarFractions(fitting);
  const toInletSeam = (point: Vector): Vector =>
    movePoint(point, directions.right, inletCollar * length);
  const toOutletSeam = (point: Vector): Vector =>
    movePoint(point, directions.left, outletCollar * length);
  const traceEdge = (start: Vector, end: Vector): Vector[] => [
    start,
    toInletSeam(start),
    toOutletSeam(end),
    end,
  ];
  const inletSeam: Segment = [toInletSeam(inlet[0]), toInletSeam(inlet[1])];
  const outletSeam: Segment = [toOutletSeam(outlet[0]), toOutletSeam(outlet[1])];
  const flowAxis: Segment = [getMidpoint(...inletSeam), getMidpoint(...outletSeam)];

  const inletText = formatSizeLabel(fitting.shape, taper.inletSize, hiddenTaper.inletSize, locale);
  const outletText = formatSizeLabel(
    getOutletShape(fitting),
    taper.outletSize,
    hiddenTaper.outletSize,
    locale,
  );
  const dimensions: LinearDimension[] = [
    { start: inlet[0], end: inlet[1], side: directions.left, text: inletText },
    { start: outlet[0], end: outlet[1], side: directions.right, text: outletText },
    ...listStepDimensions(taper, inlet, outlet, locale),
  ];
  if (axis === 'height') {
    const text = formatLengthLabel(fitting.lengthIn, locale);
    dimensions.push({ start: inlet[1], end: outlet[1], side: directions.down, text });
  } else if (fitting.collarIn !== null) {
    const text = formatLengthLabel(fitting.collarIn, locale, msg`Collar`);
    dimensions.push({
      start: outletSeam[0],
      end: outlet[0],
      side: directions.up,
      clearance: Math.max(0, outletTop),
      text,
    });
  }

  return {
    title,
    outline: closePolygon([
      ...traceEdge(inlet[0], outlet[0]),
      ...traceEdge(inlet[1], outlet[1]).reverse(),
    ]),
    seams: [
      ...(inletCollar > 0 ? [inletSeam] : []),
      ...(outletCollar > 0 ? [outletSeam] : []),
      ...(fitting.type === 'squareToRound' ? traceBrakeLines(inlet, outletSeam) : []),
    ],
    centrelines: [traceEdge(getMidpoint(...inlet), getMidpoint(...outlet))],
    airflow: { position: getMidpoint(...flowAxis), direction: getDirection(...flowAxis) },
    dimensions,
  };
}

/** A side view if both ends are round, and otherwise a plan over an elevation. */
export function buildTaperViews(fitting: ResolvedFitting, locale: SizeLocale): FittingViews {
  const { t } = locale;
  if (fitting.shape === 'round') {
    return { main: buildProjection(fitting, 'height', t(msg`SIDE`), locale) };
  }
  return {
    main: buildProjection(fitting, 'width', t(msg`PLAN`), locale),
    secondary: {
      view: buildProjection(fitting, 'height', t(msg`ELEVATION`), locale),
      position: 'below',
    },
  };
}
