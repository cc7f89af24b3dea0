import { msg } from '@lingui/core/macro';
import { labelLeading } from '../../../domain/Drawing';
import { getTextDirection } from '../../../domain/services/textDirection';
import { textWidth } from '../../../domain/services/textWidth';
import { wrapText } from '../../../domain/services/wrapText';
import type { LayoutContext } from './LayoutContext';
import type { PagePen } from './PagePen';
import type { Face } from './pageStyle';
import { bindToNext, type Strip } from './Strip';

/** A row of up to this many lines is never split between pages. */
export const unbrokenLineCount = 8;

export type Run = [text: string, face: Face];

export interface TextColumn {
  x: number;
  width: number;
  /** By default, the side on which each paragraph starts. */
  align?: 'left' | 'right';
  runs: Run[];
}

export const wrapColumn = ({ width, runs }: TextColumn): Run[] =>
  runs.flatMap(([text, face]) =>
    wrapText(text, width, face.size, face.bold).map((line): Run => [line, face]),
  );

export const getLineHeight = ({ size }: Face): number => size * labelLeading;

export function drawLine(
  pen: PagePen,
  { x, width, align }: TextColumn,
  [text, face]: Run,
  y: number,
): void {
  const isRightAligned = align ? align === 'right' : getTextDirection(text) === 'rtl';
  pen.text(text, isRightAligned ? x + width - textWidth(text, face.size, face.bold) : x, y, face);
}

/** One line of a row. */
export interface RowSlice {
  height: number;
  isFirst: boolean;
  isLast: boolean;
}

interface RowOptions {
  /** Above the first line and below the last. */
  padding?: number;
  /** Draws one line's share of the row's rules and shading. */
  drawDecoration?(pen: PagePen, slice: RowSlice): void;
}

/** Columns of text side by side, a strip to each line, so that a long row flows on. */
export function buildRowStrips(
  columns: TextColumn[],
  { padding = 0, drawDecoration }: RowOptions = {},
): Strip[] {
  const cellsByLine: { column: TextColumn; line: Run }[][] = [];
  for (const column of columns) {
    wrapColumn(column).forEach((line, index) => (cellsByLine[index] ??= []).push({ column, line }));
  }
  const lineCount = cellsByLine.length;
  return cellsByLine.map((cells, index) => {
    const isFirst = index === 0;
    const isLast = index === lineCount - 1;
    const top = isFirst ? padding : 0;
    const height =
      top + Math.max(...cells.map(({ line }) => getLineHeight(line[1]))) + (isLast ? padding : 0);
    return {
      height,
      keepWithNext:
        !isLast && (lineCount <= unbrokenLineCount || isFirst || index === lineCount - 2),
      draw: pen => {
        drawDecoration?.(pen, { height, isFirst, isLast });
        cells.forEach(({ column, line }) => drawLine(pen, column, line, top));
      },
    };
  });
}

export const buildTextStrips = (run: Run, width: number, padding = 0): Strip[] =>
  buildRowStrips([{ x: 0, width, runs: [run] }], { padding });

/** Puts a title, and any headings, over a block's strips and over each page that they run on to. */
export function addTitle(
  title: string,
  body: Strip[],
  { width, style, locale }: LayoutContext,
  headings: Strip[] = [],
  laterHeadings = headings,
): Strip[] {
  if (body.length === 0) {
    return [];
  }
  const buildHeader = (text: string, subheadings: Strip[]): Strip[] =>
    bindToNext([
      ...buildTextStrips([text, style.faces.section], width, style.linePadding),
      ...subheadings,
    ]);
  const repeat = buildHeader(title && locale.t(msg`${title} (continued)`), laterHeadings);
  return [
    ...buildHeader(title, headings),
    ...body.map(strip => ({
      ...strip,
      repeat: strip.repeat ? [...repeat, ...strip.repeat] : repeat,
    })),
  ];
}
