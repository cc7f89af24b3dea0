import { formatDecimal, type Locale } from '../../../../domain/locale';
import type { FittingView, LeaderNote } from '../drawing/FittingView';
import { closePolygon, directions, fromPolar, sampleArc, type Vector } from '../drawing/geometry';
import type { ResolvedFitting } from '../resolveFitting';
import { formatSizeLabel } from './labelText';

// Air enters upward and turns clockwise about the origin. The inlet face lies at this polar angle.
export const inletDeg = 180;
/** A shallower turn is drawn at this angle, and labelled with its real one. */
const minDrawnDeg = 20;

export const getDrawnAngle = ({ angleDeg }: ResolvedFitting): number =>
  Math.max(minDrawnDeg, angleDeg);
export const formatAngleLabel = ({ angleDeg }: ResolvedFitting, locale: Locale): string =>
  `${formatDecimal(angleDeg, locale)}°`;

/** The point at `radius` from the origin, `turnDeg` past the inlet face. */
export const getTurnPoint = (radius: number, turnDeg: number): Vector =>
  fromPolar(radius, inletDeg + turnDeg);
export const getFlowDirection = (turnDeg: number): Vector => getTurnPoint(1, turnDeg + 90);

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
  locale: Locale,
): Omit<FittingView, 'title'> {
  const { shape, widthIn, heightIn, outWidthIn, outHeightIn } = fitting;
  const sweepDeg = getDrawnAngle(fitting);
  const inletCentre = (throat + inletHeel) / 2;
  const outletCentre = (throat + outletHeel) / 2;
  return {
    outline: closePolygon([
      ...sampleArc(inletDeg, sweepDeg, inletHeel, outletHeel),
      ...sampleArc(inletDeg, sweepDeg, throat).reverse(),
    ]),
    centrelines: [sampleArc(inletDeg, sweepDeg, inletCentre, outletCentre)],
    airflow: {
      position: getTurnPoint((inletCentre + outletCentre) / 2, sweepDeg / 2),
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
