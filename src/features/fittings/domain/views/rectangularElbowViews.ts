import { msg } from '@lingui/core/macro';
import type { Locale } from '../../../../domain/locale';
import type { FittingView, FittingViews } from '../drawing/FittingView';
import {
  closePolygon,
  directions,
  fromPolar,
  getDotProduct,
  getMidpoint,
  movePoint,
  origin,
  sampleArc,
  toRadians,
  type Vector,
} from '../drawing/geometry';
import type { ResolvedFitting } from '../resolveFitting';
import {
  buildCurvedView,
  createRadiusNote,
  formatAngleLabel,
  getDrawnAngle,
  getFlowDirection,
  getTurnPoint,
  inletDeg,
} from './elbowGeometry';
import { formatLengthLabel, formatRadiusLabel, formatSizeLabel } from './labelText';
import { createLengthClamp } from './proportions';

function buildRadiusCheek(fitting: ResolvedFitting, locale: Locale): FittingView {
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

/** The throat corner is the origin. */
function buildSquareCheek(fitting: ResolvedFitting, locale: Locale): FittingView {
  const { shape, widthIn, heightIn, outWidthIn, outHeightIn, inletLegIn, outletLegIn } = fitting;
  const inletLeg = inletLegIn ?? widthIn / 2;
  const outletLeg = outletLegIn ?? widthIn / 2;
  const clampLength = createLengthClamp([widthIn, outWidthIn, inletLeg, outletLeg]);
  const width = clampLength(widthIn);
  const outWidth = clampLength(outWidthIn);
  const sweepDeg = getDrawnAngle(fitting);
  const sweep = toRadians(sweepDeg);
  const outflow = getFlowDirection(sweepDeg);

  const inletThroat = movePoint(origin, directions.down, clampLength(inletLeg));
  const inletHeel = movePoint(inletThroat, directions.left, width);
  const outletThroat = movePoint(origin, outflow, clampLength(outletLeg));
  const outletHeel = movePoint(outletThroat, getTurnPoint(outWidth, sweepDeg));
  // On a shallow reducing elbow the two heel sides intersect beyond an end, so the heel is straight.
  const intersection = { x: -width, y: (width * Math.cos(sweep) - outWidth) / Math.sin(sweep) };
  const hasHeelCorner =
    intersection.y < inletHeel.y && getDotProduct(intersection, outflow) < clampLength(outletLeg);
  const heelCorner = hasHeelCorner ? intersection : getMidpoint(inletHeel, outletHeel);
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
        side: outflow,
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

export const buildRectangularElbowViews = (
  fitting: ResolvedFitting,
  locale: Locale,
): FittingViews => ({
  main:
    fitting.throat === 'square'
      ? buildSquareCheek(fitting, locale)
      : buildRadiusCheek(fitting, locale),
});
