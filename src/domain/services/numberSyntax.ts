import Big from 'big.js';
import type { Ratio } from '../entities/NumericInput';
import { toInches, type LengthUnit } from './lengthUnits';

/** Unicode encodes each script's digits in order, with 0 at offset 6 in the Indic blocks. */
function toAsciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  const isIndic = codePoint >= 0x0966 && codePoint <= 0x0def;
  return String((codePoint - (isIndic ? 6 : 0)) % 16);
}

/** Brings keyboards' and word processors' variants of digits, signs and quotes down to ASCII. */
export function plainNumberText(typed: string): string {
  return typed
    .replace(/[¼-¾⅐-⅞]|[⁰¹²³⁴-⁹]+(?=[⁄/])/g, ' $&')
    .replace(/[⁰¹²³⁴-⁹]+(?![⁰¹²³⁴-⁹⁄/])/g, '^')
    .replace(/[“”″]|['’′]{2}/g, '"')
    .replace(/[‘’′]/g, "'")
    .normalize('NFKC')
    .replace(/(?!\d)\p{Nd}/gu, toAsciiDigit)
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
export function readFraction(text: string): Ratio | undefined {
  const [, whole = '0', top, bottom] = /^(?:(\d+)(?: ?- ?| ))?(\d+)\/(\d+)$/.exec(text) ?? [];
  const denominator = Number(bottom);
  return denominator > 0
    ? { numerator: Number(whole) * denominator + Number(top), denominator, notation: 'fraction' }
    : undefined;
}

const isTradeDenominator = (denominator: number): boolean =>
  denominator <= 16 || denominator === 32 || denominator === 64;

/** Whether `text` has a pair of values ("208/230") or a mixed number with no space ("235/8"). */
export function hasAmbiguousFraction(text: string): boolean {
  const [, numerator = 0, denominator = 1] = /(\d+)\/(\d+)/.exec(text)?.map(Number) ?? [];
  return !isTradeDenominator(denominator) || (numerator >= 10 && numerator >= denominator);
}

/** Whether `text` lists readings, such as three legs' volts, that would parse as one number. */
export const hasSeveralValues = (text: string): boolean =>
  /\d([., ;/]) ?\d+\1 ?\d|^\d{3} \d{3}$/.test(text);

/** "1:30", "1h30", "1 h 30 min" or "45 min". */
export function readDuration(text: string): Ratio | undefined {
  const [, hours, minutes] =
    /^(\d*):([0-5]\d)$/.exec(text) ??
    /^(\d+) ?h(?:ours?|oras?|eures?|rs?)? ?([0-5]?\d) ?(?:m|mins?)?$/i.exec(text) ??
    /^()(\d+) ?(?:m|mins?)$/i.exec(text) ??
    [];
  return minutes
    ? { numerator: Number(hours) * 60 + Number(minutes), denominator: 60, notation: 'minutes' }
    : undefined;
}

/** A term too long for a double is clamped, so that the range checks reject it. */
export function toBig(value: Big | Ratio): Big {
  return value instanceof Big
    ? value
    : new Big(Math.min(value.numerator, Number.MAX_VALUE) || 0).div(
        Math.min(value.denominator, Number.MAX_VALUE),
      );
}

/** `2'`, `2' 6` or `2'-6 1/2`, in inches. */
function readFeet(text: string): Big | undefined {
  const [, feetText = '', inchText = ''] =
    /^(.+?) ?(?:'|ft\.?|feet|foot|pieds?|pies?|pi) ?-? ?(.*)$/i.exec(text) ?? [];
  const [feet, inches] = [feetText, inchText || '0'].map(
    part => readFraction(part) ?? readDecimal(part, ''),
  );
  return feet && inches && toBig(feet).times(12).plus(toBig(inches));
}

const inchSuffix = / ?("|(in(ch(es)?)?|po(uces?)?|pulg(adas?)?|plg)\.?)$/i;

const metricSuffixes = [
  { suffix: / ?(mm|mill?[ií]m[eè]t(re|er|ro)s?)\.?$/i, millimetres: 1 },
  { suffix: / ?(cm|cent[ií]m[eè]t(re|er|ro)s?)\.?$/i, millimetres: 10 },
  { suffix: / ?(m|m[eè]t(re|er|ro)s?)\.?$/i, millimetres: 1000 },
];

/** In inches. A number with no unit is in `fieldUnit`. Only millimetres group thousands. */
export function readLength(
  text: string,
  fieldUnit: LengthUnit,
  groupMark: string,
): Big | Ratio | undefined {
  const { suffix = inchSuffix, millimetres } =
    metricSuffixes.find(metric => metric.suffix.test(text)) ?? {};
  const digits = text.replace(suffix, '');
  const isMetric =
    millimetres !== undefined ||
    (fieldUnit === 'millimetres' && digits === text && !readFeet(text));
  if (!isMetric) {
    return readFeet(digits) ?? readFraction(digits) ?? readDecimal(digits, '');
  }
  const factor = millimetres ?? 1;
  const value = readFraction(digits) ?? readDecimal(digits, factor === 1 ? groupMark : '');
  return value && toInches(toBig(value).times(factor), fieldUnit);
}
