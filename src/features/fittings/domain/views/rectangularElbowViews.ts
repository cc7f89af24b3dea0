import { msg } from '@lingui/core/macro';
import type { FittingView, FittingViews } from '../drawing/FittingView';
import {
  closePolygon,
  directions,
  fromPolar,
  getMidpoint,
  movePoint,
  origin,
  sampleArc,
  type Vector,
} from '../drawing/geometry';
import {
  getFlowDirection,
  getMinLeg,
  getTurnPoint,
  hasStraightHeel,
  inletDeg,
  traceSquareCheek,
  type SquareCheekSizes,
} from '../elbowProfile';
import type { SizeLocale } from '../lengths';
import type { ResolvedFitting } from '../resolveFitting';
import {
  applyTurn,
  buildCurvedView,
  createRadiusNote,
  formatAngleLabel,
  getDrawnAngle,
} from './elbowGeometry';
import { formatLengthLabel, formatRadiusLabel, formatSizeLabel } from './labelText';
import { createLengthClamp } from './proportions';

function buildRadiusCheek(fitting: ResolvedFitting, locale: SizeLocale): FittingView {
  const { widthIn, outWidthIn, radiusIn } = fitting;
  const clampLength = createLengthClamp([widthIn, outWidthIn, radiusIn]);
  const throat = clampLength(radiusIn);
  const heel = throat + clampLength(widthIn);
  const sweepDeg = getDrawnAngle(fitting);
  const throatText = formatRadiusLabel(msg`Throat`, radiusIn, locale);
  const heelText = formatRadiusLabel(msg`Heel`, radiusIn + widthIn, locale);
  const throatNote = createRadiusNote(throatText, throat, sweepDeg / 2, 'inside');
  const heelNote = createRadiusNote(heelText, heel, sweepDeg / 6, 'outside');
  return {
    ...buildCurvedView(fitting, throat, heel, throat + clampLength(outWidthIn), locale),
    title: locale.t(msg`CHEEK`),
    // The heel of a reducing elbow has no single radius.
    leaderNotes: widthIn === outWidthIn ? [throatNote, heelNote] : [throatNote],
  };
}

/** The symbol for turning vanes: a row of arcs between the origin and `heelCorner`. */
function traceVanes(heelCorner: Vector, sweepDeg: number, radius: number): Vector[][] {
  const arcMidpoint = getTurnPoint(radius, sweepDeg / 2);
  const vane = sampleArc(inletDeg, sweepDeg, radius).map(point =>
    movePoint(point, arcMidpoint, -1),
  );
  return [0.25, 0.42, 0.59, 0.76].map(fraction =>
    vane.map(point => movePoint(point, heelCorner, fraction)),
  );
}

function getDrawnSquareSizes(fitting: ResolvedFitting): SquareCheekSizes {
  const { widthIn, outWidthIn } = fitting;
  const sweepDeg = getDrawnAngle(fitting);
  // A blank leg is drawn long enough to show the heel's corner.
  const getNominalLeg = (width: number, oppositeWidth: number): number =>
    Math.max(widthIn / 2, 1.5 * getMinLeg(width, oppositeWidth, sweepDeg));
  const inletLeg = fitting.inletLegIn ?? getNominalLeg(widthIn, outWidthIn);
  const outletLeg = fitting.outletLegIn ?? getNominalLeg(outWidthIn, widthIn);
  const clampLength = createLengthClamp([widthIn, outWidthIn, inletLeg, outletLeg]);

  return {
    width: clampLength(widthIn),
    outWidth: clampLength(outWidthIn),
    inletLeg: clampLength(inletLeg),
    outletLeg: clampLength(outletLeg),
    sweepDeg,
    isHeelStraight: hasStraightHeel(fitting),
  };
}

/** The throat corner is the origin. */
function buildSquareCheek(fitting: ResolvedFitting, locale: SizeLocale): FittingView {
  const { shape, widthIn, heightIn, outWidthIn, outHeightIn, inletLegIn, outletLegIn } = fitting;
  const sizes = getDrawnSquareSizes(fitting);
  const { width, outWidth, sweepDeg } = sizes;
  const { throat, heel } = traceSquareCheek(sizes);
  const [inletThroat, , outletThroat] = throat;
  const [inletHeel, heelCorner, outletHeel] = heel;
  const inletCentre = getMidpoint(inletThroat, inletHeel);
  const turnCentre = getMidpoint(origin, heelCorner);
  return {
    title: locale.t(msg`CHEEK`),
    outline: closePolygon([origin, inletThroat, inletHeel, heelCorner, outletHeel, outletThroat]),
    seams: fitting.hasVanes ? traceVanes(heelCorner, sweepDeg, Math.min(width, outWidth) / 5) : [],
    centrelines: [[inletCentre, turnCentre, getMidpoint(outletThroat, outletHeel)]],
    airflow: { position: getMidpoint(inletCentre, turnCentre), direction: directions.up },
    dimensions: [
      {
        start: inletThroat,
        end: inletHeel,
        side: directions.down,
        text: formatSizeLabel(shape, widthIn, heightIn, locale),
      },
      {
        start: outletThroat,
        end: outletHeel,
        side: getFlowDirection(sweepDeg),
        text: formatSizeLabel(shape, outWidthIn, outHeightIn, locale),
      },
    ],
    angle: {
      startDeg: inletDeg + 90,
      sweepDeg,
      startRadius: 0,
      endRadius: 0,
      text: formatAngleLabel(fitting, locale),
    },
    // Dimension lines for the two legs would cross inside the throat, so each has a leader.
    leaderNotes: [
      {
        target: getMidpoint(origin, outletThroat),
        side: fromPolar(1, sweepDeg / 3),
        text: formatLengthLabel(outletLegIn, locale, msg`Leg`),
      },
      {
        target: getMidpoint(origin, inletThroat),
        side: fromPolar(1, sweepDeg / 3),
        text: formatLengthLabel(inletLegIn, locale, msg`Leg`),
      },
    ],
  };
}

export function buildRectangularElbowViews(
  fitting: ResolvedFitting,
  locale: SizeLocale,
): FittingViews {
  const buildCheek = fitting.throat === 'square' ? buildSquareCheek : buildRadiusCheek;
  return { main: applyTurn(buildCheek(fitting, locale), fitting) };
}
