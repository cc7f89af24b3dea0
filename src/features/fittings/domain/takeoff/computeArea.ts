import { getDistance } from '../../../../domain/services/math';
import { closePolygon, listSegments, toRadians, type Vector } from '../drawing/geometry';
import { hasStraightHeel, traceSquareCheek, traceTurn } from '../elbowProfile';
import { isCapped, type DuctShape, type Fitting } from '../Fitting';
import { findMissingLength } from '../fittingReview';
import { validateFitting } from '../fittingValidation';
import { resolveFitting, type ResolvedFitting } from '../resolveFitting';
import { computeTaper, getOffsetAxis, type Taper } from '../taper';
import {
  computeRoundRampArea,
  computeRoundReducerArea,
  computeSaddleArea,
  computeSquareToRoundArea,
} from './curvedAreas';

/** Keeps the error of a curved cheek under 0.01%. */
const curveStepCount = 200;

const getPerimeter = (shape: DuctShape, width: number, height: number): number =>
  shape === 'round' ? Math.PI * width : 2 * (width + height);

const getSectionArea = (shape: DuctShape, width: number, height: number): number =>
  (shape === 'round' ? Math.PI / 4 : 1) * width * height;

const measurePolyline = (points: Vector[]): number =>
  listSegments(points).reduce((sum, segment) => sum + getDistance(...segment), 0);

/** The shoelace formula. */
const measurePolygon = (points: Vector[]): number =>
  Math.abs(
    listSegments(closePolygon(points)).reduce((sum, [a, b]) => sum + a.x * b.y - b.x * a.y, 0),
  ) / 2;

/** The sum of the slant lengths of the taper's two sides. */
const sumSlantLengths = ({ shifts }: Taper, length: number): number =>
  Math.hypot(length, shifts[0]) + Math.hypot(length, shifts[1]);

function traceCheek(fitting: ResolvedFitting): { throat: Vector[]; heel: Vector[] } {
  const { widthIn: width, outWidthIn: outWidth, radiusIn, angleDeg: sweepDeg } = fitting;
  const isHeelStraight = hasStraightHeel(fitting);
  if (fitting.throat === 'square') {
    const legs = { inletLeg: fitting.inletLegIn ?? 0, outletLeg: fitting.outletLegIn ?? 0 };
    return traceSquareCheek({ width, outWidth, sweepDeg, isHeelStraight, ...legs });
  }
  return {
    throat: traceTurn(radiusIn, radiusIn, sweepDeg, curveStepCount),
    heel: traceTurn(
      radiusIn + width,
      radiusIn + outWidth,
      sweepDeg,
      isHeelStraight ? 1 : curveStepCount,
    ),
  };
}

/** Two cheeks, which slope if the depth changes, and the throat and heel wrappers. */
function computeRectangularElbowArea(fitting: ResolvedFitting): number {
  const { throat, heel } = traceCheek(fitting);
  const wrapperLength = measurePolyline(throat) + measurePolyline(heel);
  const meanLength = wrapperLength / 2;
  const cheekArea = measurePolygon([...heel, ...[...throat].reverse()]);
  return (
    (cheekArea * sumSlantLengths(computeTaper(fitting, 'height'), meanLength)) / meanLength +
    (wrapperLength * (fitting.heightIn + fitting.outHeightIn)) / 2
  );
}

/** Four trapezoids. */
function computeTransitionArea(fitting: ResolvedFitting, length: number): number {
  const meanWidth = (fitting.widthIn + fitting.outWidthIn) / 2;
  const meanHeight = (fitting.heightIn + fitting.outHeightIn) / 2;
  return (
    meanHeight * sumSlantLengths(computeTaper(fitting, 'width'), length) +
    meanWidth * sumSlantLengths(computeTaper(fitting, 'height'), length)
  );
}

/** Two parallelograms and two sloping wrappers. */
function computeOffsetArea(fitting: ResolvedFitting, length: number): number {
  const { widthIn, heightIn, offsetIn } = fitting;
  const [cheek, depth] =
    getOffsetAxis(fitting) === 'width' ? [widthIn, heightIn] : [heightIn, widthIn];
  return 2 * (cheek * length + depth * Math.hypot(length, offsetIn ?? 0));
}

/** The branch, less its opening in the run. */
function computeBranchArea({
  shape,
  widthIn,
  heightIn,
  outWidthIn,
  outHeightIn,
  branchLengthIn,
}: ResolvedFitting): number {
  const jointArea =
    shape === 'round'
      ? computeSaddleArea(widthIn, outWidthIn)
      : -outWidthIn * Math.min(heightIn, outHeightIn);
  return getPerimeter(shape, outWidthIn, outHeightIn) * (branchLengthIn ?? 0) + jointArea;
}

/** What the lead-in and the flange add to a straight tap. The lead-in slopes at 45° if it can. */
function computeShoeArea(
  { shape, widthIn, heightIn, leadIn, flangeIn }: ResolvedFitting,
  tapHeight: number,
): number {
  const rise = Math.min(leadIn, tapHeight);
  const getRampArea = (lead: number): number =>
    shape === 'round'
      ? computeRoundRampArea(widthIn, lead, rise)
      : heightIn * Math.hypot(lead, rise);
  const basePerimeter = getPerimeter(shape, widthIn, heightIn) + 2 * leadIn;
  return leadIn * rise + getRampArea(leadIn) - getRampArea(0) + basePerimeter * (flangeIn ?? 0);
}

function computeResolvedArea(fitting: ResolvedFitting): number {
  const { type, shape, widthIn, heightIn } = fitting;
  const length = fitting.lengthIn ?? 0;
  const perimeter = getPerimeter(shape, widthIn, heightIn);
  const wallArea = perimeter * length;
  const sectionArea = getSectionArea(shape, widthIn, heightIn);

  switch (type) {
    case 'rectangularElbow':
      return computeRectangularElbowArea(fitting);
    case 'roundElbow':
      return perimeter * fitting.radiusIn * toRadians(fitting.angleDeg);
    case 'transition':
    case 'reducer':
      return shape === 'round'
        ? computeRoundReducerArea(fitting, length)
        : computeTransitionArea(fitting, length);
    case 'offset':
      return computeOffsetArea(fitting, length);
    case 'endCap':
    case 'drainPan':
      return sectionArea + wallArea + perimeter * (fitting.hemIn ?? 0);
    case 'tee':
      return wallArea + computeBranchArea(fitting);
    case 'straightDuct':
    case 'roundPipe':
      return wallArea;
    case 'squareToRound':
      return computeSquareToRoundArea(fitting, length);
    case 'shoeTap':
      return wallArea + computeShoeArea(fitting, length);
    case 'plenum': {
      const capCount = Number(isCapped(fitting, 'inlet')) + Number(isCapped(fitting, 'outlet'));
      return wallArea + capCount * sectionArea;
    }
  }
}

/**
 * The bare metal in one piece, in square inches, from its true sizes. `null` if the fitting is
 * invalid or lacks a length.
 */
export const computeArea = (fitting: Fitting): number | null =>
  validateFitting(fitting).length > 0 || findMissingLength(fitting)
    ? null
    : computeResolvedArea(resolveFitting(fitting));
