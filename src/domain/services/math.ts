interface Point {
  x: number;
  y: number;
}

/** Returns `min` if it exceeds `max`. */
export const clampNumber = (value: number, min: number, max: number): number =>
  Math.max(min, Math.min(max, value));

export const getDistance = (start: Point, end: Point): number =>
  Math.hypot(end.x - start.x, end.y - start.y);
