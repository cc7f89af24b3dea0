import { formatDecimal } from '../../../../domain/locale';
import type { FittingView, LeaderNote } from '../drawing/FittingView';
import { closePolygon, directions, getMidpoint, origin, type Vector } from '../drawing/geometry';
import { mirrorView } from '../drawing/mirrorView';
import {
  getFlowDirection,
  getTurnPoint,
  hasStraightHeel,
  inletDeg,
  traceTurn,
} from '../elbowProfile';
import type { SizeLocale } from '../lengths';
import type { ResolvedFitting } from '../resolveFitting';
import { formatSizeLabel } from './labelText';

/** Even, so that a curve has a point at its middle. */
const curveStepCount = 32;
/** A shallower turn is drawn at this angle, and labelled with its real one. */
const minDrawnDeg = 20;

export const getDrawnAngle = ({ angleDeg }: ResolvedFitting): number =>
  Math.max(minDrawnDeg, angleDeg);
export const formatAngleLabel = ({ angleDeg }: ResolvedFitting, locale: SizeLocale): string =>
  `${formatDecimal(angleDeg, locale)}°`;

/** `view` turns right, which is also how an elbow with no stated turn is drawn. */
export const applyTurn = (view: FittingView, { turn }: ResolvedFitting): FittingView =>
  turn === 'left' ? mirrorView(view, 'x') : view;

export function createRadiusNote(
  text: string,
  radius: number,
  turnDeg: number,
  side: 'inside' | 'outside',
): LeaderNote {
  return {
    text,
    target: getTurnPoint(radius, turnDeg),
    side: getTurnPoint(side === 'inside' ? -1 : 1, turnDeg),
  };
}

/** The geometry that radius elbows of both shapes share. Radii are in model units. */
export function buildCurvedView(
  fitting: ResolvedFitting,
  throat: number,
  inletHeel: number,
  outletHeel: number,
  locale: SizeLocale,
): Omit<FittingView, 'title'> {
  const { shape, widthIn, heightIn, outWidthIn, outHeightIn } = fitting;
  const sweepDeg = getDrawnAngle(fitting);
  const traceEdge = (inletRadius: number, outletRadius: number): Vector[] => {
    const start = getTurnPoint(inletRadius, 0);
    const end = getTurnPoint(outletRadius, sweepDeg);
    return hasStraightHeel(fitting)
      ? [start, getMidpoint(start, end), end]
      : traceTurn(inletRadius, outletRadius, sweepDeg, curveStepCount);
  };
  const centreline = traceEdge((throat + inletHeel) / 2, (throat + outletHeel) / 2);

  return {
    outline: closePolygon([
      ...traceEdge(inletHeel, outletHeel),
      ...traceTurn(throat, throat, sweepDeg, curveStepCount).reverse(),
    ]),
    centrelines: [centreline],
    airflow: {
      position: centreline[(centreline.length - 1) / 2] ?? origin,
      direction: getFlowDirection(sweepDeg / 2),
    },
    dimensions: [
      {
        start: getTurnPoint(throat, 0),
        end: getTurnPoint(inletHeel, 0),
        side: directions.down,
        text: formatSizeLabel(shape, widthIn, heightIn, locale),
      },
      {
        start: getTurnPoint(throat, sweepDeg),
        end: getTurnPoint(outletHeel, sweepDeg),
        side: getFlowDirection(sweepDeg),
        text: formatSizeLabel(shape, outWidthIn, outHeightIn, locale),
      },
    ],
    angle: {
      startDeg: inletDeg,
      sweepDeg,
      startRadius: inletHeel,
      endRadius: outletHeel,
      text: formatAngleLabel(fitting, locale),
    },
  };
}
