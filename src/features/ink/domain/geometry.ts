import type { Extent } from '../../../domain/Scene';
import { clampNumber, getDistance } from '../../../domain/services/math';

export interface InkPoint {
  x: number;
  y: number;
}

export type Segment = readonly [start: InkPoint, end: InkPoint];
export type Rectangle = InkPoint & Extent;

export const interpolatePoint = (start: InkPoint, end: InkPoint, fraction: number): InkPoint => ({
  x: start.x + (end.x - start.x) * fraction,
  y: start.y + (end.y - start.y) * fraction,
});

/** Returns the point `distance` from `start` in the direction of `target`. */
export function moveToward(start: InkPoint, target: InkPoint, distance: number): InkPoint {
  const length = getDistance(start, target);
  return length === 0 ? start : interpolatePoint(start, target, distance / length);
}

/** A polyline of one point has one zero-length segment. */
export function listSegments(points: InkPoint[]): Segment[] {
  const starts = points.length === 1 ? points : points.slice(0, -1);
  return starts.map((start, index) => [start, points[index + 1] ?? start]);
}

export function measureDistanceToSegment(point: InkPoint, [start, end]: Segment): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  const dotProduct = (point.x - start.x) * deltaX + (point.y - start.y) * deltaY;
  const fraction = squaredLength === 0 ? 0 : clampNumber(dotProduct / squaredLength, 0, 1);
  return getDistance(point, interpolatePoint(start, end, fraction));
}

/** Returns evenly spaced points at most `spacing` apart, including both ends. */
export function sampleSegment([start, end]: Segment, spacing: number): InkPoint[] {
  const stepCount = Math.max(1, Math.ceil(getDistance(start, end) / spacing));
  return Array.from({ length: stepCount + 1 }, (_, step) =>
    interpolatePoint(start, end, step / stepCount),
  );
}

export const getSegmentBounds = ([start, end]: Segment): Rectangle => ({
  x: Math.min(start.x, end.x),
  y: Math.min(start.y, end.y),
  width: Math.abs(end.x - start.x),
  height: Math.abs(end.y - start.y),
});

export function getPolylineBounds(points: InkPoint[]): Rectangle {
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  return getSegmentBounds([
    { x: Math.min(...xValues), y: Math.min(...yValues) },
    { x: Math.max(...xValues), y: Math.max(...yValues) },
  ]);
}

/** Whether the gap between two rectangles is at most `margin` on both axes. */
export const areRectanglesNear = (first: Rectangle, second: Rectangle, margin: number): boolean =>
  first.x <= second.x + second.width + margin &&
  second.x <= first.x + first.width + margin &&
  first.y <= second.y + second.height + margin &&
  second.y <= first.y + first.height + margin;

export const isPointNearRectangle = (point: InkPoint, bounds: Rectangle, margin: number): boolean =>
  areRectanglesNear({ ...point, width: 0, height: 0 }, bounds, margin);

/** Formats a point for SVG path data, to one decimal. */
export const formatPathPoint = ({ x, y }: InkPoint): string =>
  `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
