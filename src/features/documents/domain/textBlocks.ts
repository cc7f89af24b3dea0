import type { Locale } from '../../../domain/locale';
import type { Fact, PdfBlock } from '../../../domain/PdfBlock';
import { splitIntoChunks } from '../../../domain/services/splitIntoChunks';
import type { PagePen } from './PagePen';
import { cellPadding, faces, inks } from './pageStyle';
import { rowStrips, titled, type RowSlice, type Run } from './rowStrips';
import type { Strip } from './Strip';

export type BlockOf<Kind extends PdfBlock['kind']> = Extract<PdfBlock, { kind: Kind }>;

function ruleBoxes(
  pen: PagePen,
  { height, first, last }: RowSlice,
  width: number,
  cells: number,
  stroke?: string,
  weight?: number,
): void {
  for (let edge = 0; edge <= cells; edge++) {
    pen.rule((edge * width) / cells, 0, 0, height, stroke, weight);
  }
  if (first) {
    pen.rule(0, 0, width, 0, stroke, weight);
  }
  if (last) {
    pen.rule(0, height, width, 0, stroke, weight);
  }
}

/** Ruled boxes of equal width. */
export function boxedRow(cells: Run[][], width: number): Strip[] {
  const each = width / cells.length;
  return rowStrips(
    cells.map((runs, index) => ({
      x: index * each + cellPadding,
      width: each - 2 * cellPadding,
      runs,
    })),
    { padding: 6, dress: (pen, slice) => ruleBoxes(pen, slice, width, cells.length) },
  );
}

export function factStrips(
  { title = '', facts }: BlockOf<'facts'>,
  width: number,
  locale: Locale,
): Strip[] {
  const filled = facts.filter(({ value }) => value.trim());
  const cell = ({ label, value }: Fact): Run[] => [
    [label, faces.caption],
    [value, faces.body],
  ];
  return titled(
    title,
    width,
    splitIntoChunks(filled.length === 4 ? 4 : 3, filled).flatMap(row =>
      boxedRow(row.map(cell), width),
    ),
    locale,
  );
}

export const paragraphStrips = (
  { title, text }: BlockOf<'text'>,
  width: number,
  locale: Locale,
): Strip[] =>
  titled(title, width, rowStrips([{ x: 0, width, runs: [[text, faces.body]] }]), locale);

export const noticeStrips = ({ text }: BlockOf<'notice'>, width: number): Strip[] =>
  rowStrips([{ x: 10, width: width - 20, runs: [[text, faces.lead]] }], {
    padding: 8,
    dress: (pen, slice) => {
      pen.shade(0, 0, width, slice.height);
      ruleBoxes(pen, slice, width, 1, inks.text, 1.5);
    },
  });

const responseHeight = 72;
const responseLabelHeight = 32;

export function buildResponseBoxStrips(
  { title, labels }: BlockOf<'responseBox'>,
  width: number,
  locale: Locale,
): Strip[] {
  const response: Strip = {
    height: responseHeight,
    keepWithNext: true,
    draw: pen => ruleBoxes(pen, { height: responseHeight, first: true, last: false }, width, 1),
  };
  const labelledBoxes: Strip = {
    height: responseLabelHeight,
    draw: pen => {
      ruleBoxes(
        pen,
        { height: responseLabelHeight, first: true, last: true },
        width,
        labels.length,
      );
      labels.forEach((label, index) =>
        pen.text(label, (index * width) / labels.length + cellPadding, 3, faces.caption),
      );
    },
  };
  return titled(title, width, [response, labelledBoxes], locale);
}

const tickBox = { d: 'M0.5 0.5h9v9h-9z', stroke: inks.muted, width: 0.7 };
const tickMark = { d: 'M2.3 5.2l2 2.2l3.6-5', stroke: inks.text, width: 1.5, round: true };

export function checklistStrips(
  { title, items }: BlockOf<'checklist'>,
  width: number,
  locale: Locale,
): Strip[] {
  const abreast = items.length === 4 ? 4 : 3;
  const each = width / abreast;
  const rows = splitIntoChunks(abreast, items).flatMap(row =>
    rowStrips(
      row.map(({ label, ticked }, index) => ({
        x: index * each + 15,
        width: each - 20,
        // Right-aligned, a label would stand beside the next item's checkbox.
        align: 'left',
        runs: [[label, ticked ? faces.strong : faces.body]],
      })),
      {
        padding: 2,
        dress: (pen, { first }) =>
          first &&
          row.forEach(({ ticked }, index) =>
            pen.drawing(
              { paths: ticked ? [tickBox, tickMark] : [tickBox], labels: [] },
              index * each,
              3.7,
              1,
            ),
          ),
      },
    ),
  );
  return titled(title, width, rows, locale);
}
