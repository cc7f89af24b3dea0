import { measureText, type TextWidths } from '../../../domain/services/wrapText';
import type { Run } from './rowStrips';

/** Keeps a floating-point error from wrapping text that fits exactly. */
const widthTolerance = 0.1;

/** The widths that a column's text needs, padding included, and its default share of the row. */
export interface ColumnMetrics extends TextWidths {
  weight: number;
}

export const sumValues = (values: number[]): number =>
  values.reduce((sum, value) => sum + value, 0);

export function measureColumn(runs: Run[], weight: number, padding: number): ColumnMetrics {
  let wordWidth = 0;
  let lineWidth = 0;
  for (const [text, face] of runs) {
    const widths = measureText(text, face.size, face.bold);
    wordWidth = Math.max(wordWidth, widths.wordWidth);
    lineWidth = Math.max(lineWidth, widths.lineWidth);
  }
  const inset = 2 * padding + widthTolerance;
  return { weight, wordWidth: wordWidth + inset, lineWidth: lineWidth + inset };
}

/** The widths that a column grows to, in order of priority. `share` is its width by weight. */
const widthTargets: ((column: ColumnMetrics, share: number) => number)[] = [
  // Half its share keeps running text readable beside another column's very long word.
  ({ wordWidth, lineWidth }, share) => Math.max(wordWidth, Math.min(lineWidth, share / 2)),
  ({ lineWidth }, share) => Math.min(lineWidth, share),
  ({ lineWidth }) => lineWidth,
  (_, share) => share,
];

/**
 * Divides `totalWidth` by weight, except that a column takes the width that its text needs from
 * columns that do not need theirs. Where space runs out, the smallest shortfalls are met first.
 */
export function computeColumnWidths(columns: ColumnMetrics[], totalWidth: number): number[] {
  const widthPerWeight = totalWidth / sumValues(columns.map(({ weight }) => weight));
  const allocations = columns.map(column => ({ ...column, width: 0 }));
  let freeWidth = totalWidth;
  for (const getTarget of widthTargets) {
    const requests = allocations
      .map(column => ({
        column,
        shortfall: Math.max(0, getTarget(column, column.weight * widthPerWeight) - column.width),
      }))
      .sort((first, second) => first.shortfall - second.shortfall);
    for (const [index, { column, shortfall }] of requests.entries()) {
      const growth = Math.min(shortfall, freeWidth / (requests.length - index));
      column.width += growth;
      freeWidth -= growth;
    }
  }
  return allocations.map(({ width }) => width);
}

/** The text area of each cell in a row of `widths`. */
export const listCellBounds = (widths: number[], padding: number): { x: number; width: number }[] =>
  widths.map((width, index) => ({
    x: sumValues(widths.slice(0, index)) + padding,
    width: width - 2 * padding,
  }));
