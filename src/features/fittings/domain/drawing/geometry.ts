import { getDistance } from '../../../../domain/services/math';

/** A point or vector. The y axis points down, so angles increase clockwise from the x axis. */
export interface Vector {
  x: number;
  y: number;
}

export type Segment = [Vector, Vector];

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const origin: Vector = { x: 0, y: 0 };

export const directions = {
  left: { x: -1, y: 0 },
  right: { x: 1, y: 0 },
  up: { x: 0, y: -1 },
  down: { x: 0, y: 1 },
} as const;

export const movePoint = (point: Vector, direction: Vector, distance = 1): Vector => ({
  x: point.x + direction.x * distance,
  y: point.y + direction.y * distance,
});

export const scaleVector = (vector: Vector, factor: number): Vector =>
  movePoint(origin, vector, factor);

export const getDotProduct = (a: Vector, b: Vector): number => a.x * b.x + a.y * b.y;

export const getNormal = ({ x, y }: Vector): Vector => ({ x: -y, y: x });

export const getMidpoint = (a: Vector, b: Vector): Vector => scaleVector(movePoint(a, b), 0.5);

/** The unit vector from `start` to `end`, which must differ. */
export const getDirection = (start: Vector, end: Vector): Vector =>
  scaleVector(movePoint(end, start, -1), 1 / getDistance(start, end));

export const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;

export const fromPolar = (radius: number, degrees: number): Vector => ({
  x: radius * Math.cos(toRadians(degrees)),
  y: radius * Math.sin(toRadians(degrees)),
});

const arcStepDeg = 4;

/** An arc about the origin. Where the radii differ, the radius eases from one to the other. */
export function sampleArc(
  startDeg: number,
  sweepDeg: number,
  startRadius: number,
  endRadius = startRadius,
): Vector[] {
  const stepCount = Math.max(8, Math.ceil(sweepDeg / arcStepDeg));
  return Array.from({ length: stepCount + 1 }, (_, index) => {
    const fraction = index / stepCount;
    const eased = fraction * fraction * (3 - 2 * fraction);
    return fromPolar(
      startRadius + (endRadius - startRadius) * eased,
      startDeg + sweepDeg * fraction,
    );
  });
}

export const listSegments = (points: Vector[]): Segment[] =>
  points.slice(1).map((end, index) => [points[index] ?? end, end]);

export function getBounds(points: Vector[]): Bounds {
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  return {
    left: Math.min(...xs),
    top: Math.min(...ys),
    right: Math.max(...xs),
    bottom: Math.max(...ys),
  };
}

export const listCorners = ({ left, top, right, bottom }: Bounds): Vector[] => [
  { x: left, y: top },
  { x: right, y: top },
  { x: right, y: bottom },
  { x: left, y: bottom },
];

export const closePolygon = (points: Vector[]): Vector[] => [...points, ...points.slice(0, 1)];

export const overlapsBounds = (a: Bounds, b: Bounds): boolean =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

/** Separating-axis test on the x axis, the y axis and the segment's normal. */
export function crossesBounds([start, end]: Segment, bounds: Bounds): boolean {
  if (
    Math.max(start.x, end.x) <= bounds.left ||
    Math.min(start.x, end.x) >= bounds.right ||
    Math.max(start.y, end.y) <= bounds.top ||
    Math.min(start.y, end.y) >= bounds.bottom
  ) {
    return false;
  }
  const normal = getNormal(movePoint(end, start, -1));
  const sides = listCorners(bounds).map(corner =>
    getDotProduct(movePoint(corner, start, -1), normal),
  );
  return Math.min(...sides) < 0 && Math.max(...sides) > 0;
}
