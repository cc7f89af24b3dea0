import type { Locale } from '../../../domain/locale';
import type { TableCell } from '../../../domain/PdfBlock';
import { textWidth } from '../../../domain/services/textWidth';
import { cellPadding, faces, inks } from './pageStyle';
import { rowStrips, titled, type Run, type TextColumn } from './rowStrips';
import { leadingInto, type Strip } from './Strip';
import type { BlockOf } from './textBlocks';

const runOf = (cell: TableCell = ''): Run =>
  typeof cell === 'string' ? [cell, faces.body] : [cell.text, faces.strong];
const total = (lengths: number[]): number => lengths.reduce((sum, length) => sum + length, 0);

/** By weight, except that a column of figures widens, at the widest column's cost, to keep each whole. */
function columnWidths({ columns, rows }: BlockOf<'table'>, width: number): number[] {
  const shares = columns.map(
    ({ weight }) => (width * weight) / total(columns.map(column => column.weight)),
  );
  const widest = Math.max(...shares);
  const wanted = columns.map(({ align }, index) => {
    const figures = align === 'right' ? rows.map(row => runOf(row[index])) : [];
    const needed = Math.max(
      0,
      ...figures.map(([text, face]) => textWidth(text, face.size, face.bold)),
    );
    return Math.max(0, needed + 2 * cellPadding + 0.1 - (shares[index] ?? 0));
  });
  const given = Math.min(total(wanted), widest * 0.6);
  return shares.map(
    (share, index) =>
      share +
      (given && (given * (wanted[index] ?? 0)) / total(wanted)) -
      (index === shares.indexOf(widest) ? given : 0),
  );
}

export function omitEmptyOptionalColumns(table: BlockOf<'table'>): BlockOf<'table'> {
  const isVisible = table.columns.map(
    (column, index) => !column.optional || table.rows.some(row => runOf(row[index])[0].trim()),
  );
  return {
    ...table,
    columns: table.columns.filter((_, index) => isVisible[index]),
    rows: table.rows.map(row => row.filter((_, index) => isVisible[index])),
  };
}

export function tableStrips(block: BlockOf<'table'>, width: number, locale: Locale): Strip[] {
  const widths = columnWidths(block, width);
  const cells = (runs: Run[]): TextColumn[] =>
    runs.map((run, index) => ({
      x: total(widths.slice(0, index)) + cellPadding,
      width: (widths[index] ?? 0) - 2 * cellPadding,
      align: block.columns[index]?.align,
      runs: [run],
    }));
  const headings = rowStrips(cells(block.columns.map(({ heading }) => [heading, faces.caption])), {
    padding: 4.5,
    dress: (pen, { height, last }) => {
      pen.shade(0, 0, width, height);
      if (last) {
        pen.rule(0, height, width, 0);
      }
    },
  });
  const body = block.rows.flatMap(row =>
    rowStrips(cells(block.columns.map((_, index) => runOf(row[index]))), {
      padding: 4,
      dress: (pen, { height, last }) => last && pen.rule(0, height, width, 0, inks.hairline),
    }),
  );
  return titled(block.title, width, body, locale, headings);
}

export function totalsStrips({ rows }: BlockOf<'totals'>, width: number): Strip[] {
  const figures = Math.min(
    width / 2,
    Math.max(80, ...rows.map(({ value }) => textWidth(value, faces.lead.size, true) + 1)),
  );
  const labels = 170;
  const left = width - figures - labels - 3 * cellPadding;
  return rows.flatMap(({ label, value }, index) => {
    const isTotal = index === rows.length - 1;
    const face = isTotal ? faces.lead : faces.body;
    const columns: TextColumn[] = [
      { x: left + cellPadding, width: labels, runs: [[label, face]] },
      { x: width - cellPadding - figures, width: figures, align: 'right', runs: [[value, face]] },
    ];
    return isTotal
      ? rowStrips(columns, {
          padding: 5,
          dress: (pen, { height, first }) => {
            pen.shade(left, 0, width - left, height);
            if (first) {
              pen.rule(left, 0, width - left, 0, inks.text, 1);
            }
          },
        })
      : leadingInto(rowStrips(columns, { padding: 2.5 }));
  });
}
