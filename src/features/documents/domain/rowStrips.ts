import { msg } from '@lingui/core/macro';
import { labelLeading } from '../../../domain/Drawing';
import type { Locale } from '../../../domain/locale';
import { getTextDirection } from '../../../domain/services/textDirection';
import { textWidth } from '../../../domain/services/textWidth';
import { wrapText } from '../../../domain/services/wrapText';
import type { PagePen } from './PagePen';
import { faces, type Face } from './pageStyle';
import { leadingInto, type Strip } from './Strip';

/** A row of up to this many lines is never split between pages. */
const unbrokenLines = 8;

export type Run = [text: string, face: Face];

export interface TextColumn {
  x: number;
  width: number;
  /** By default, the side on which each paragraph starts. */
  align?: 'left' | 'right';
  runs: Run[];
}

export const linesOf = ({ width, runs }: TextColumn): Run[] =>
  runs.flatMap(([text, face]) =>
    wrapText(text, width, face.size, face.bold).map((line): Run => [line, face]),
  );

export const leadingOf = ([, face]: Run): number => face.size * labelLeading;

export function drawLine(
  pen: PagePen,
  { x, width, align }: TextColumn,
  [text, face]: Run,
  y: number,
): void {
  const isRightAligned = align ? align === 'right' : getTextDirection(text) === 'rtl';
  pen.text(text, isRightAligned ? x + width - textWidth(text, face.size, face.bold) : x, y, face);
}

export interface RowSlice {
  height: number;
  first: boolean;
  last: boolean;
}

interface RowLook {
  /** Above the first line and below the last. */
  padding?: number;
  /** Draws one line's share of the row's rules and shading. */
  dress?(pen: PagePen, slice: RowSlice): void;
}

/** Columns of text side by side, a strip to each line, so that a long row flows on. */
export function rowStrips(columns: TextColumn[], { padding = 0, dress }: RowLook = {}): Strip[] {
  const wrapped = columns.map(column => ({ column, lines: linesOf(column) }));
  const count = Math.max(0, ...wrapped.map(({ lines }) => lines.length));
  return Array.from({ length: count }, (_, index) => {
    const cells = wrapped.flatMap(({ column, lines: { [index]: line } }) =>
      line ? [{ column, line }] : [],
    );
    const [first, last] = [index === 0, index === count - 1];
    const above = first ? padding : 0;
    const height =
      above + Math.max(...cells.map(({ line }) => leadingOf(line))) + (last ? padding : 0);
    return {
      height,
      keepWithNext: !last && (count <= unbrokenLines || first || index === count - 2),
      draw: pen => {
        dress?.(pen, { height, first, last });
        cells.forEach(({ column, line }) => drawLine(pen, column, line, above));
      },
    };
  });
}

/** Puts a title, and any headings, over a block's strips and over each page that they run on to. */
export function titled(
  title: string,
  width: number,
  body: Strip[],
  { t }: Locale,
  headings: Strip[] = [],
  laterHeadings = headings,
): Strip[] {
  const head = (text: string, under: Strip[]): Strip[] =>
    leadingInto([
      ...rowStrips([{ x: 0, width, runs: [[text, faces.section]] }], { padding: 3 }),
      ...under,
    ]);
  const repeat = head(title && t(msg`${title} (continued)`), laterHeadings);
  return body.length > 0
    ? [...head(title, headings), ...body.map(strip => ({ ...strip, repeat }))]
    : [];
}
