import simplify from 'simplify-js';
import type { DrawnPath } from '../../../domain/Drawing';

export interface InkPoint {
  x: number;
  y: number;
}

export interface InkStroke {
  colour: string;
  width: number;
  /** In sheet coordinates. */
  points: InkPoint[];
}

const tidy = (length: number): number => Math.round(length * 10) / 10;

export const settledStroke = (stroke: InkStroke): InkStroke => ({
  ...stroke,
  points: simplify(stroke.points, 0.2, true),
});

/** A curve through the midpoints of a stroke's segments. */
export function strokePath({ colour, width, points }: InkStroke): DrawnPath {
  const d = points
    .map(({ x, y }, index) => {
      const next = points[index + 1];
      const here = `${tidy(x)} ${tidy(y)}`;
      return `${index === 0 ? `M${here}` : ''}${next ? `Q${here} ${tidy((x + next.x) / 2)} ${tidy((y + next.y) / 2)}` : `L${here}`}`;
    })
    .join('');
  return { d, stroke: colour, width, round: true };
}
