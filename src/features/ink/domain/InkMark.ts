import simplify from 'simplify-js';
import type { InkColour, PenMark } from '../../../domain/entities/InkMark';
import type { Extent } from '../../../domain/Scene';
import type { InkPoint } from './geometry';

export * from '../../../domain/entities/InkMark';

/** Independent of the theme, since marks are always drawn on white or on a photo. */
export const inkColours: Record<InkColour, string> = {
  black: '#0f172a',
  red: '#dc2626',
  blue: '#1d4ed8',
};

/** Lengths in sheet units. */
export interface InkMetrics {
  strokeWidth: number;
  simplifyTolerance: number;
  fontSize: number;
  arrowheadLength: number;
  eraserRadius: number;
  /** A drag shorter than this is a tap. */
  touchSlop: number;
}

const referenceLongEdge = 440;

/** Metrics scale with the sheet, so marks look the same on a sketch and on a 1600-px photo. */
export function getInkMetrics(sheet: Extent): InkMetrics {
  const scale = Math.max(sheet.width, sheet.height) / referenceLongEdge;
  return {
    strokeWidth: 2.5 * scale,
    simplifyTolerance: 0.75 * scale,
    fontSize: 15 * scale,
    arrowheadLength: 16 * scale,
    eraserRadius: 12 * scale,
    touchSlop: 8 * scale,
  };
}

/** Stored coordinates are multiples of half a sheet unit. */
export const roundPoint = ({ x, y }: InkPoint): InkPoint => ({
  x: Math.round(x * 2) / 2,
  y: Math.round(y * 2) / 2,
});

/** Simplifies and rounds `points`, which must lie on the sheet. */
export function createPenMark(points: InkPoint[], colour: InkColour, sheet: Extent): PenMark {
  const stored = simplify(points, getInkMetrics(sheet).simplifyTolerance, true).map(roundPoint);
  return { kind: 'pen', colour, points: stored.map(({ x, y }) => `${x},${y}`).join(' ') };
}

export const parsePenPoints = ({ points }: PenMark): InkPoint[] =>
  points.split(' ').map(pair => {
    const [x, y] = pair.split(',');
    return { x: Number(x), y: Number(y) };
  });
