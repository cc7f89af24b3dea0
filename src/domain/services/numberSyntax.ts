import Big from 'big.js';

/** How a locale writes numbers. */
export interface NumberMarks {
  group: string;
  decimal: string;
}

/** Read from a formatted sample, since Hermes on iOS has no `formatToParts`. */
export function numberMarks(locale?: string): NumberMarks {
  const marks = new Intl.NumberFormat(locale).format(1234567.5).match(/[.,]/g) ?? [];
  return { group: marks.length > 1 ? (marks[0] ?? '') : '', decimal: marks.at(-1) ?? '.' };
}

/** Brings keyboards' and word processors' variants of digits, signs and quotes down to ASCII. */
export function plainNumberText(typed: string): string {
  return typed
    .replace(/[¼-¾⅐-⅞]|[⁰¹²³⁴-⁹]+(?=[⁄/])/g, ' $&')
    .replace(/[⁰¹²³⁴-⁹]+(?![⁰¹²³⁴-⁹⁄/])/g, '^')
    .replace(/[“”″]|['’′]{2}/g, '"')
    .replace(/[‘’′]/g, "'")
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, digit => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, '.')
    .replace(/[\u200b-\u200f\u202a-\u202e\ufeff]/g, '')
    .replace(/[−‐-—]/g, '-')
    .replace(/\s+/g, ' ')
    .replace(/ ?[⁄/] ?/g, '/')
    .trim();
}

/** Digits in groups of three (or two, as in India), then perhaps a decimal part. */
const grouped = /^([1-9]\d{0,2}([., '])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;

/** `groupMark` is the one mark that groups thousands when it stands alone before three digits. */
export function readDecimal(text: string, groupMark: string): Big | undefined {
  const [, whole, mark, decimals] = grouped.exec(text) ?? [];
  const plain = /^(\d+[.,]?\d*|[.,]\d+)$/.test(text);
  if (whole && (!plain || mark === groupMark)) {
    return new Big(`${whole.replace(/\D/g, '')}.${decimals ?? ''}0`);
  }
  return plain ? new Big(text.replace(',', '.')) : undefined;
}

/** "5/8", "23 5/8" or "23-5/8". */
export function readFraction(text: string): Big | undefined {
  const [, whole = '0', top, bottom] = /^(?:(\d+)(?: ?- ?| ))?(\d+)\/(\d+)$/.exec(text) ?? [];
  return top && bottom && Number(bottom) > 0 ? new Big(top).div(bottom).plus(whole) : undefined;
}

const isTradeDenominator = (denominator: number): boolean =>
  denominator <= 16 || denominator === 32 || denominator === 64;

/** Whether `text` has a pair of values ("208/230") or a mixed number with no space ("235/8"). */
export function hasAmbiguousFraction(text: string): boolean {
  const [, numerator = 0, denominator = 1] = /(\d+)\/(\d+)/.exec(text)?.map(Number) ?? [];
  return !isTradeDenominator(denominator) || (numerator >= 10 && numerator >= denominator);
}

/** "1:30", "1h30", "1 h 30 min" or "45 min". */
export function readDuration(text: string): Big | undefined {
  const [, hours, minutes] =
    /^(\d*):([0-5]\d)$/.exec(text) ??
    /^(\d+) ?h(?:ours?|rs?)? ?([0-5]?\d) ?(?:m|mins?)?$/i.exec(text) ??
    /^()(\d+) ?(?:m|mins?)$/i.exec(text) ??
    [];
  return minutes ? new Big(minutes).div(60).plus(hours || 0) : undefined;
}

/** `2'`, `2' 6` or `2'-6 1/2`, in inches. */
export function readFeet(text: string): Big | undefined {
  const [, feetText = '', inchText = ''] =
    /^(.+?) ?(?:'|ft\.?|feet|foot) ?-? ?(.*)$/i.exec(text) ?? [];
  const [feet, inches] = [feetText, inchText || '0'].map(
    part => readFraction(part) ?? readDecimal(part, ''),
  );
  return feet && inches && feet.times(12).plus(inches);
}
