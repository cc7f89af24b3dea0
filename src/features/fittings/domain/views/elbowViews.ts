import { decimalText } from '../../../../domain/services/numbers';
import type { FittingView, FittingViews, LeaderNote } from '../drawing/FittingView';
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
import { formatInches } from '../inches';
import type { ResolvedFitting } from '../resolveFitting';
import { formatLengthLabel, formatSizeLabel } from './labelText';
import { createLengthClamp } from './proportions';

// Air enters upward and turns clockwise about the origin. The inlet face lies at this polar angle.
const inletDeg = 180;
/** A shallower turn is drawn at this angle, and labelled with its real one. */
const minDrawnDeg = 20;
const maxDegPerGoreSeam = 22.5;

const getDrawnAngle = ({ angleDeg }: ResolvedFitting): number => Math.max(minDrawnDeg, angleDeg);
const formatAngleLabel = ({ angleDeg }: ResolvedFitting): string => `${decimalText(angleDeg)}°`;

/** The point at `radius` from the origin, `turnDeg` past the inlet face. */
const getTurnPoint = (radius: number, turnDeg: number): Vector =>
  fromPolar(radius, inletDeg + turnDeg);
const getFlowDirection = (turnDeg: number): Vector => getTurnPoint(1, turnDeg + 90);

function createRadiusNote(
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
function buildCurvedView(
  fitting: ResolvedFitting,
  throat: number,
  inletHeel: number,
  outletHeel: number,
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
        text: formatSizeLabel(shape, widthIn, heightIn),
      },
      {
        start: getTurnPoint(throat, sweepDeg),
        end: getTurnPoint(outletHeel, sweepDeg),
        side: getFlowDirection(sweepDeg),
        text: formatSizeLabel(shape, outWidthIn, outHeightIn),
      },
    ],
    angle: {
      startDeg: inletDeg,
      sweepDeg,
      startRadius: inletHeel,
      endRadius: outletHeel,
      text: formatAngleLabel(fitting),
    },
  };
}

function buildRadiusCheek(fitting: ResolvedFitting): FittingView {
  const { widthIn, outWidthIn, radiusIn } = fitting;
  const clampLength = createLengthClamp([widthIn, outWidthIn, radiusIn]);
  const throat = clampLength(radiusIn);
  const heel = throat + clampLength(widthIn);
  const sweepDeg = getDrawnAngle(fitting);
  const throatText = `Throat\nR ${formatInches(radiusIn)}`;
  const heelText = `Heel\nR ${formatInches(radiusIn + widthIn)}`;
  const throatNote = createRadiusNote(throatText, throat, sweepDeg / 2, 'inside');
  const heelNote = createRadiusNote(heelText, heel, sweepDeg / 6, 'outside');
  return {
    ...buildCurvedView(fitting, throat, heel, throat + clampLength(outWidthIn)),
    title: 'CHEEK',
    // The heel of a reducing elbow has no single radius.
    leaderNotes: widthIn === outWidthIn ? [throatNote, heelNote] : [throatNote],
  };
}

/** The throat corner is the origin. */
function buildSquareCheek(fitting: ResolvedFitting): FittingView {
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
    title: 'CHEEK',
    outline: closePolygon([origin, inletThroat, inletHeel, heelCorner, outletHeel, outletThroat]),
    centrelines: [[inletCentre, turnCentre, getMidpoint(outletThroat, outletHeel)]],
    airflow: { position: getMidpoint(inletCentre, turnCentre), direction: directions.up },
    dimensions: [
      {
        start: inletThroat,
        end: inletHeel,
        side: directions.down,
        text: formatSizeLabel(shape, widthIn, heightIn),
      },
      {
        start: outletThroat,
        end: outletHeel,
        side: outflow,
        text: formatSizeLabel(shape, outWidthIn, outHeightIn),
      },
    ],
    angle: {
      startDeg: inletDeg + 90,
      sweepDeg,
      startRadius: 0,
      endRadius: 0,
      text: formatAngleLabel(fitting),
    },
    // Dimension lines for the two legs would cross inside the throat, so each has a leader.
    leaderNotes: [
      {
        target: getMidpoint(origin, outletThroat),
        side: fromPolar(1, sweepDeg / 3),
        text: formatLengthLabel(outletLegIn, 'Leg'),
      },
      {
        target: getMidpoint(origin, inletThroat),
        side: fromPolar(1, sweepDeg / 3),
        text: formatLengthLabel(inletLegIn, 'Leg'),
      },
    ],
  };
}

export const buildRectangularElbowViews = (fitting: ResolvedFitting): FittingViews => ({
  main: fitting.throat === 'square' ? buildSquareCheek(fitting) : buildRadiusCheek(fitting),
});

export function buildRoundElbowViews(fitting: ResolvedFitting): FittingViews {
  const { widthIn, radiusIn } = fitting;
  const throatIn = radiusIn - widthIn / 2;
  const clampLength = createLengthClamp([widthIn, throatIn]);
  const throat = clampLength(throatIn);
  const heel = throat + clampLength(widthIn);
  const sweepDeg = getDrawnAngle(fitting);

  // The two end gores are half gores, and every gore is tangent to the nominal arc.
  const seamCount = Math.ceil(sweepDeg / maxDegPerGoreSeam);
  const goreDeg = sweepDeg / seamCount;
  const seamAngles = Array.from({ length: seamCount }, (_, index) => (index + 0.5) * goreDeg);
  const getSeamPoint = (radius: number, turnDeg: number): Vector =>
    getTurnPoint(radius / Math.cos(toRadians(goreDeg / 2)), turnDeg);
  const traceEdge = (radius: number): Vector[] => [
    getTurnPoint(radius, 0),
    ...seamAngles.map(turnDeg => getSeamPoint(radius, turnDeg)),
    getTurnPoint(radius, sweepDeg),
  ];
  const radiusText = `CL R ${formatInches(radiusIn)}`;
  return {
    main: {
      ...buildCurvedView(fitting, throat, heel, heel),
      title: 'SIDE',
      outline: closePolygon([...traceEdge(heel), ...traceEdge(throat).reverse()]),
      seams: seamAngles.map(turnDeg => [
        getSeamPoint(throat, turnDeg),
        getSeamPoint(heel, turnDeg),
      ]),
      leaderNotes: [createRadiusNote(radiusText, (throat + heel) / 2, sweepDeg / 4, 'inside')],
    },
  };
}
