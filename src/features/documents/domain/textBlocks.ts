import { splitIntoChunks } from '../../../domain/services/splitIntoChunks';
import { textWidth } from '../../../domain/services/textWidth';
import { computeColumnWidths, listCellBounds, measureColumn, sumValues } from './columnWidths';
import type { BlockOf, LayoutContext } from './LayoutContext';
import type { PagePen } from './PagePen';
import { inks } from './pageStyle';
import {
  addTitle,
  buildRowStrips,
  buildTextStrips,
  getLineHeight,
  type RowSlice,
  type Run,
} from './rowStrips';
import type { Strip } from './Strip';

function drawBorders(
  pen: PagePen,
  { height, isFirst, isLast }: RowSlice,
  cellWidths: number[],
  stroke?: string,
  strokeWidth?: number,
): void {
  let x = 0;
  for (const cellWidth of [0, ...cellWidths]) {
    x += cellWidth;
    pen.rule(x, 0, 0, height, stroke, strokeWidth);
  }
  if (isFirst) {
    pen.rule(0, 0, x, 0, stroke, strokeWidth);
  }
  if (isLast) {
    pen.rule(0, height, x, 0, stroke, strokeWidth);
  }
}

/** Ruled boxes, of equal width unless the text of one needs more. */
export function buildBoxRow(cells: Run[][], { width, style }: LayoutContext): Strip[] {
  const widths = computeColumnWidths(
    cells.map(runs => measureColumn(runs, 1, style.cellPadding)),
    width,
  );
  return buildRowStrips(
    listCellBounds(widths, style.cellPadding).map((bounds, index) => ({
      ...bounds,
      runs: cells[index] ?? [],
    })),
    { padding: style.boxPadding, drawDecoration: (pen, slice) => drawBorders(pen, slice, widths) },
  );
}

const maxFactsPerRow = 4;

/** Facts take one row if none would wrap there, and otherwise rows of similar length. */
export function buildFactStrips(
  { title = '', facts }: BlockOf<'facts'>,
  context: LayoutContext,
): Strip[] {
  const { faces, cellPadding } = context.style;
  const cells = facts
    .filter(({ value }) => value.trim())
    .map(({ label, value }): Run[] => [
      [label, faces.caption],
      [value, faces.body],
    ]);
  if (cells.length === 0) {
    return [];
  }
  const unwrappedWidth = sumValues(
    cells.map(runs => measureColumn(runs, 1, cellPadding).lineWidth),
  );
  const rowCount = unwrappedWidth <= context.width ? 1 : Math.ceil(cells.length / maxFactsPerRow);
  const rows = splitIntoChunks(Math.ceil(cells.length / rowCount), cells);
  return addTitle(
    title,
    rows.flatMap(row => buildBoxRow(row, context)),
    context,
  );
}

export const buildParagraphStrips = (
  { title, text }: BlockOf<'text'>,
  context: LayoutContext,
): Strip[] =>
  addTitle(title, buildTextStrips([text, context.style.faces.body], context.width), context);

export const buildNoticeStrips = (
  { text }: BlockOf<'notice'>,
  { width, style }: LayoutContext,
): Strip[] =>
  buildRowStrips(
    [
      {
        x: style.cellPadding,
        width: width - 2 * style.cellPadding,
        runs: [[text, style.faces.lead]],
      },
    ],
    {
      padding: style.boxPadding + 1,
      drawDecoration: (pen, slice) => {
        pen.shade(0, 0, width, slice.height);
        drawBorders(pen, slice, [width], inks.text, 1.5);
      },
    },
  );

const responseLabelHeight = 32;

export function buildResponseBoxStrips(
  { title, labels }: BlockOf<'responseBox'>,
  context: LayoutContext,
): Strip[] {
  const { width, style } = context;
  const labelWidth = width / labels.length;
  const response: Strip = {
    height: style.responseHeight,
    keepWithNext: true,
    draw: (pen, height) => drawBorders(pen, { height, isFirst: true, isLast: false }, [width]),
  };
  const labelledBoxes: Strip = {
    height: responseLabelHeight,
    draw: (pen, height) => {
      drawBorders(
        pen,
        { height, isFirst: true, isLast: true },
        labels.map(() => labelWidth),
      );
      labels.forEach((label, index) =>
        pen.text(label, index * labelWidth + style.cellPadding, 3, style.faces.caption),
      );
    },
  };
  return addTitle(title, [response, labelledBoxes], context);
}

const checkboxSize = 10;
const checkboxIndent = 15;
const checkboxGap = 5;
const checkbox = { d: 'M0.5 0.5h9v9h-9z', stroke: inks.muted, width: 0.7 };
const checkMark = { d: 'M2.3 5.2l2 2.2l3.6-5', stroke: inks.text, width: 1.5, round: true };

/** Four items to a row if no label would wrap, and otherwise three. */
export function buildChecklistStrips(
  { title, items }: BlockOf<'checklist'>,
  context: LayoutContext,
): Strip[] {
  const { faces, linePadding } = context.style;
  const getLabelWidth = (count: number): number =>
    context.width / count - checkboxIndent - checkboxGap;
  const columnCount = items.every(
    ({ label }) => textWidth(label, faces.strong.size, true) < getLabelWidth(4),
  )
    ? 4
    : 3;
  const columnWidth = context.width / columnCount;
  const checkboxTop = linePadding + (getLineHeight(faces.body) - checkboxSize) / 2;
  const rows = splitIntoChunks(columnCount, items).flatMap(row =>
    buildRowStrips(
      row.map(({ label, ticked }, index) => ({
        x: index * columnWidth + checkboxIndent,
        width: getLabelWidth(columnCount),
        // Right-aligned, a label would stand beside the next item's checkbox.
        align: 'left',
        runs: [[label, ticked ? faces.strong : faces.body]],
      })),
      {
        padding: linePadding,
        drawDecoration: (pen, { isFirst }) =>
          isFirst &&
          row.forEach(({ ticked }, index) =>
            pen.drawing(
              { paths: ticked ? [checkbox, checkMark] : [checkbox], labels: [] },
              index * columnWidth,
              checkboxTop,
              1,
            ),
          ),
      },
    ),
  );
  return addTitle(title, rows, context);
}
