import type Big from 'big.js';
import { shorten } from './text';

/** A string is always text. Dates and amounts are tagged, so that Excel can sort and sum them. */
export type CsvCell = string | { isoDate: string } | { amount: Big };

/** Without it, Excel decodes the file in the system's legacy code page. */
const byteOrderMark = '\ufeff';

/** In code points. Excel's limit is 32,767 UTF-16 units per cell. */
const maxCellLength = 16_000;

const formulaPattern = /^[=+\-@＝＋－＠]/;
const plainIntegerPattern = /^(0|[1-9]\d{0,10})$/;
/** Excel reads month abbreviations in its own language: here English, Spanish and French. */
const monthPattern =
  /janv?|feb|mars?|apr|may|jun|jul|aug|sept?|oct|nov|dec|ene|abr|ago|dic|févr|avr|mai|juin|juil|août|déc/;
const numberOrDatePattern = new RegExp(
  `^(?=.*\\d)([\\d\\s.,:/%$()e-]|${monthPattern.source})+$`,
  'i',
);

/** Whether Excel would evaluate `text`, or convert it as it does "0042", "3/4" and "1E5". */
const needsTextPrefix = (text: string): boolean =>
  formulaPattern.test(text) || (numberOrDatePattern.test(text) && !plainIntegerPattern.test(text));

function encodeCell(cell: CsvCell, decimalMark: string): string {
  if (typeof cell !== 'string') {
    return 'isoDate' in cell ? cell.isoDate : cell.amount.toFixed(2).replace('.', decimalMark);
  }
  const text = shorten(cell, maxCellLength);
  return text && `"${needsTextPrefix(text) ? "'" : ''}${text.replace(/"/g, '""')}"`;
}

/** Encodes `rows` for Excel, which expects semicolons in locales whose `decimalMark` is a comma. */
export function encodeCsv(rows: CsvCell[][], decimalMark: string): string {
  const delimiter = decimalMark === ',' ? ';' : ',';
  const lines = rows.map(row => row.map(cell => encodeCell(cell, decimalMark)).join(delimiter));
  return `${byteOrderMark}${lines.join('\r\n')}\r\n`;
}
