import simplify from 'simplify-js';
import type { DrawnPath } from '../../../domain/Drawing';
import { getDistance } from '../../../domain/services/math';
import { formatPathPoint, moveToward, type InkPoint } from './geometry';

export interface InkStroke {
  colour: string;
  width: number;
  /** In sheet coordinates. */
  points: InkPoint[];
}

const simplifyTolerance = 0.2;

export const simplifyStroke = (stroke: InkStroke): InkStroke => ({
  ...stroke,
  points: simplify(stroke.points, simplifyTolerance, true),
});

/**
 * Rounds the corner at `vertex` with a quadratic curve that passes within `tolerance` of it, so a
 * gentle turn is smooth and the corner of a square stays sharp.
 */
function formatCorner(
  previous: InkPoint,
  vertex: InkPoint,
  next: InkPoint,
  tolerance: number,
): string {
  // The distance between the two unit directions: 0 on a straight run, 2 on a reversal.
  const turn = getDistance(moveToward(vertex, previous, -1), moveToward(vertex, next, 1));
  const maximumInset = (4 * tolerance) / turn;
  const formatCurveEnd = (neighbour: InkPoint): string => {
    const inset = Math.min(maximumInset, getDistance(vertex, neighbour) / 2);
    return formatPathPoint(moveToward(vertex, neighbour, inset));
  };
  return `L${formatCurveEnd(previous)}Q${formatPathPoint(vertex)} ${formatCurveEnd(next)}`;
}

/** Converts a stroke to a smooth path that stays within half a stroke width of its points. */
export function strokePath({ colour, width, points }: InkStroke): DrawnPath {
  const commands = points.map((point, index) => {
    const previous = points[index - 1];
    const next = points[index + 1];
    if (previous && next) {
      return formatCorner(previous, point, next, width / 2);
    }
    const position = formatPathPoint(point);
    // The zero-length first segment renders a single point as a dot.
    return previous ? `L${position}` : `M${position}L${position}`;
  });
  return { d: commands.join(''), stroke: colour, width, round: true };
}
