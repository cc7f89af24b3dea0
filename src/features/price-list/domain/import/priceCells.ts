import type { NumberProblem } from '../../../../domain/entities/NumericInput';
import { sourceLocale, type Locale } from '../../../../domain/locale';
import { parseNumber } from '../../../../domain/services/numbers';
import { plainNumberText } from '../../../../domain/services/numberSyntax';
import type { SheetCell } from './Sheet';

export type DecimalMark = '.' | ',';

/** `null` is a blank cell. */
export type PriceReading = number | null | NumberProblem;

const createNumberLocale = (groupingSeparator: DecimalMark): Locale => ({
  ...sourceLocale,
  region: { ...sourceLocale.region, groupingSeparator },
});
const localesByDecimalMark = { '.': createNumberLocale(','), ',': createNumberLocale('.') };

const currencyCodePattern = /CAD|USD|MXN|EUR|GBP|AUD|NZD|CHF/i;
const exponentPattern = /^\d([.,]\d+)?e[+-]\d\d?$/i;

/** `decimalMark` decides only a value such as "1,250". `currency` is the company's symbol. */
export function parsePriceCell(
  cell: SheetCell,
  decimalMark: DecimalMark,
  currency = '',
): PriceReading {
  if (typeof cell === 'number') {
    return parsePriceCell(cell.toFixed(6), '.');
  }
  const text = cell.replace(currencyCodePattern, '').trim();
  if (exponentPattern.test(text)) {
    return parsePriceCell(Math.min(Number(text.replace(',', '.')), Number.MAX_SAFE_INTEGER), '.');
  }
  // In a price column "5/10" is a price per ten or a date, never a fraction.
  if (text.includes('/')) {
    return 'notNumber';
  }
  const reading = parseNumber(text, 'amount', localesByDecimalMark[decimalMark], currency);
  return 'problem' in reading ? reading.problem : (reading.value as number | null);
}

export const isPriceCell = (cell: SheetCell = '', currency = ''): boolean =>
  typeof parsePriceCell(cell, '.', currency) === 'number';

/** The decimal mark that `text` proves, if it has any mark. */
function detectDecimalMark(text: string): DecimalMark | 'ambiguous' | undefined {
  const digitsAndMarks = /[.,]?\d([\d.,' ]*\d)?/.exec(plainNumberText(text))?.[0] ?? '';
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(digitsAndMarks)) {
    return 'ambiguous';
  }
  const marks = digitsAndMarks.replace(/[^.,]/g, '');
  if (marks.endsWith(',,') || marks.endsWith('..')) {
    return marks.endsWith(',') ? '.' : ',';
  }
  return marks.at(-1) as DecimalMark | undefined;
}

/**
 * Infers the decimal mark of a column from its unambiguous prices. If they prove none or both, and
 * a price depends on it, returns the index of the first such cell instead.
 */
export function inferDecimalMark(
  cells: SheetCell[],
  currency: string,
): { decimalMark: DecimalMark } | { ambiguousIndex: number } {
  const marks = cells.map(cell => (typeof cell === 'string' ? detectDecimalMark(cell) : undefined));
  const findPriceIndex = (expected: (typeof marks)[number]): number =>
    marks.findIndex((mark, index) => mark === expected && isPriceCell(cells[index], currency));
  const ambiguousIndex = findPriceIndex('ambiguous');
  const hasComma = findPriceIndex(',') >= 0;
  const hasPoint = findPriceIndex('.') >= 0;
  return ambiguousIndex >= 0 && hasComma === hasPoint
    ? { ambiguousIndex }
    : { decimalMark: hasComma ? ',' : '.' };
}
