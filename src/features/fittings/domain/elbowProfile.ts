import {
  directions,
  fromPolar,
  getMidpoint,
  movePoint,
  origin,
  scaleVector,
  toRadians,
  type Vector,
} from './drawing/geometry';
import type { ResolvedFitting } from './resolveFitting';

// Air enters upward and turns clockwise about the origin. The inlet face lies at this polar angle.
export const inletDeg = 180;

/** The point at `radius` from the origin, `turnDeg` past the inlet face. */
export const getTurnPoint = (radius: number, turnDeg: number): Vector =>
  fromPolar(radius, inletDeg + turnDeg);

export const getFlowDirection = (turnDeg: number): Vector => getTurnPoint(1, turnDeg + 90);

/** The leg that the end of `width` needs for the two sides of a square heel to meet. */
export function getMinLeg(width: number, oppositeWidth: number, sweepDeg: number): number {
  const sweep = toRadians(sweepDeg);
  return (width * Math.cos(sweep) - oppositeWidth) / Math.sin(sweep);
}

/**
 * Whether a rectangular elbow reduces too sharply for its heel to meet both ends at right angles.
 * The heel then runs straight from one end to the other. A blank leg counts as long enough.
 */
export function hasStraightHeel(fitting: ResolvedFitting): boolean {
  const { throat, widthIn, outWidthIn, radiusIn, angleDeg, inletLegIn, outletLegIn } = fitting;
  if (throat === 'square') {
    return (
      (inletLegIn ?? Infinity) <= getMinLeg(widthIn, outWidthIn, angleDeg) ||
      (outletLegIn ?? Infinity) <= getMinLeg(outWidthIn, widthIn, angleDeg)
    );
  }
  const heelRadii = [radiusIn + widthIn, radiusIn + outWidthIn];
  return Math.min(...heelRadii) <= Math.max(...heelRadii) * Math.cos(toRadians(angleDeg));
}

/**
 * The conic that meets both end faces at right angles, at the given distances from the origin. It
 * is convex, so it never passes the line of either end. Equal radii give a circular arc.
 */
export function traceTurn(
  inletRadius: number,
  outletRadius: number,
  sweepDeg: number,
  stepCount: number,
): Vector[] {
  const start = getTurnPoint(inletRadius, 0);
  const end = getTurnPoint(outletRadius, sweepDeg);
  const halfSweep = toRadians(sweepDeg / 2);
  // A rational Bézier curve. Its control point is multiplied by its weight to stay finite at 180°.
  const weight = Math.cos(halfSweep);
  const weightedControl = movePoint(
    getTurnPoint((inletRadius + outletRadius) / 2, sweepDeg / 2),
    getFlowDirection(sweepDeg / 2),
    (outletRadius - inletRadius) / (2 * Math.tan(halfSweep)),
  );

  return Array.from({ length: stepCount + 1 }, (_, index) => {
    const fraction = index / stepCount;
    const [startBasis, controlBasis, endBasis] = [
      (1 - fraction) ** 2,
      2 * fraction * (1 - fraction),
      fraction ** 2,
    ];
    const sum = movePoint(
      movePoint(scaleVector(start, startBasis), weightedControl, controlBasis),
      end,
      endBasis,
    );
    return scaleVector(sum, 1 / (startBasis + weight * controlBasis + endBasis));
  });
}

export interface SquareCheekSizes {
  width: number;
  outWidth: number;
  inletLeg: number;
  outletLeg: number;
  sweepDeg: number;
  isHeelStraight: boolean;
}

type Edge = [inlet: Vector, corner: Vector, outlet: Vector];

/** The throat's corner is the origin. The "corner" of a straight heel is its midpoint. */
export function traceSquareCheek(sizes: SquareCheekSizes): { throat: Edge; heel: Edge } {
  const { width, outWidth, inletLeg, outletLeg, sweepDeg, isHeelStraight } = sizes;
  const inletThroat = scaleVector(directions.down, inletLeg);
  const inletHeel = movePoint(inletThroat, directions.left, width);
  const outletThroat = scaleVector(getFlowDirection(sweepDeg), outletLeg);
  const outletHeel = movePoint(outletThroat, getTurnPoint(outWidth, sweepDeg));
  const heelCorner = isHeelStraight
    ? getMidpoint(inletHeel, outletHeel)
    : { x: -width, y: getMinLeg(width, outWidth, sweepDeg) };
  return { throat: [inletThroat, origin, outletThroat], heel: [inletHeel, heelCorner, outletHeel] };
}
