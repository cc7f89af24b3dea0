import type { TableCell } from '../../../domain/PdfBlock';
import { clampNumber } from '../../../domain/services/math';
import { splitIntoChunks } from '../../../domain/services/splitIntoChunks';
import { textWidth } from '../../../domain/services/textWidth';
import {
  computeColumnWidths,
  listCellBounds,
  measureColumn,
  sumValues,
  type ColumnMetrics,
} from './columnWidths';
import { getColumnWidth, type BlockOf, type LayoutContext } from './LayoutContext';
import { gutter, inks, type PageStyle } from './pageStyle';
import { addTitle, buildRowStrips, type Run, type TextColumn } from './rowStrips';
import { bindToNext, type Strip } from './Strip';

type Table = BlockOf<'table'>;

/** By how much a short list's widest cells may exceed half the page, and so wrap. */
const maxShortListOverflow = 1.4;
const minShortListLength = 4;
const minAmountWidth = 80;
const maxTotalLabelWidth = 170;

const getCellText = (cell: TableCell = ''): string => (typeof cell === 'string' ? cell : cell.text);

const toRun = (cell: TableCell | undefined, { faces }: PageStyle): Run => [
  getCellText(cell),
  typeof cell === 'object' ? faces.strong : faces.body,
];

export function omitEmptyOptionalColumns(table: Table): Table {
  const isVisible = table.columns.map(
    (column, index) => !column.optional || table.rows.some(row => getCellText(row[index]).trim()),
  );
  return {
    ...table,
    columns: table.columns.filter((_, index) => isVisible[index]),
    rows: table.rows.map(row => row.filter((_, index) => isVisible[index])),
  };
}

/** A right-aligned column holds figures. Each counts as one word, even "1 1/2". */
function measureColumns({ columns, rows }: Table, style: PageStyle): ColumnMetrics[] {
  return columns.map(({ heading, weight, align }, index) => {
    const header = measureColumn([[heading, style.faces.caption]], weight, style.cellPadding);
    const cells = measureColumn(
      rows.map(row => toRun(row[index], style)),
      weight,
      style.cellPadding,
    );
    return {
      weight,
      wordWidth: Math.max(header.wordWidth, align === 'right' ? cells.lineWidth : cells.wordWidth),
      lineWidth: Math.max(header.lineWidth, cells.lineWidth),
    };
  });
}

const fitsWidth = (columns: ColumnMetrics[], width: number): boolean =>
  sumValues(columns.map(({ wordWidth }) => wordWidth)) <= width &&
  sumValues(columns.map(({ lineWidth }) => lineWidth)) <= width * maxShortListOverflow;

/** A short list runs down the left pane and then down the right. Any other table has one pane. */
export function buildTableStrips(table: Table, context: LayoutContext): Strip[] {
  const { columns, rows, isShortList } = table;
  if (rows.length === 0) {
    return [];
  }
  const { width, style } = context;
  const metrics = measureColumns(table, style);
  const paneCount =
    isShortList && rows.length >= minShortListLength && fitsWidth(metrics, getColumnWidth(width, 2))
      ? 2
      : 1;
  const paneWidth = getColumnWidth(width, paneCount);
  const cellBounds = listCellBounds(computeColumnWidths(metrics, paneWidth), style.cellPadding);

  const buildRow = (runsByPane: Run[][], isHeader: boolean): Strip[] => {
    const panes = runsByPane.map((runs, index) => ({ runs, left: index * (paneWidth + gutter) }));
    const cells = panes.flatMap(({ runs, left }) =>
      cellBounds.map((bounds, index): TextColumn => ({
        x: left + bounds.x,
        width: bounds.width,
        align: columns[index]?.align,
        runs: runs.slice(index, index + 1),
      })),
    );
    return buildRowStrips(cells, {
      padding: style.rowPadding,
      drawDecoration: (pen, { height, isLast }) => {
        for (const { left } of panes) {
          if (isHeader) {
            pen.shade(left, 0, paneWidth, height);
          }
          if (isLast) {
            pen.rule(left, height, paneWidth, 0, isHeader ? inks.rule : inks.hairline);
          }
        }
      },
    });
  };

  const headings = columns.map(({ heading }): Run => [heading, style.faces.caption]);
  const [leftRows = [], rightRows = []] = splitIntoChunks(
    Math.ceil(rows.length / paneCount),
    rows.map(row => row.map(cell => toRun(cell, style))),
  );
  const body = leftRows.flatMap((row, index) =>
    buildRow([row, ...rightRows.slice(index, index + 1)], false),
  );
  return addTitle(table.title, body, context, buildRow(Array(paneCount).fill(headings), true));
}

export function buildTotalsStrips(
  { rows }: BlockOf<'totals'>,
  { width, style }: LayoutContext,
): Strip[] {
  const { faces, cellPadding } = style;
  const widestAmount = Math.max(
    ...rows.map(({ value }) => textWidth(value, faces.lead.size, true) + 1),
  );
  const amountWidth = clampNumber(widestAmount, minAmountWidth, width * 0.6);
  const labelWidth = Math.min(maxTotalLabelWidth, width - amountWidth - 3 * cellPadding);
  const left = width - amountWidth - labelWidth - 3 * cellPadding;
  return rows.flatMap(({ label, value }, index) => {
    const isTotal = index === rows.length - 1;
    const face = isTotal ? faces.lead : faces.body;
    const columns: TextColumn[] = [
      { x: left + cellPadding, width: labelWidth, runs: [[label, face]] },
      {
        x: width - cellPadding - amountWidth,
        width: amountWidth,
        align: 'right',
        runs: [[value, face]],
      },
    ];
    return isTotal
      ? buildRowStrips(columns, {
          padding: style.rowPadding + 1,
          drawDecoration: (pen, { height, isFirst }) => {
            pen.shade(left, 0, width - left, height);
            if (isFirst) {
              pen.rule(left, 0, width - left, 0, inks.text, 1);
            }
          },
        })
      : bindToNext(buildRowStrips(columns, { padding: style.linePadding }));
  });
}
