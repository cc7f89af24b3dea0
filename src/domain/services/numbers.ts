import Big from 'big.js';
import { figureValue, type Figure } from '../entities/Figure';
import { limits } from '../limits';
import {
  hasAmbiguousFraction,
  numberMarks,
  plainNumberText,
  readDecimal,
  readDuration,
  readFeet,
  readFraction,
  type NumberMarks,
} from './numberSyntax';

export type NumberKind =
  'amount' | 'percent' | 'quantity' | 'count' | 'hours' | 'inches' | 'degrees' | 'reading';

interface KindRules {
  /** A unit that people type along with the number. */
  unit?: RegExp;
  /** Values never reach a thousand, so a lone mark is always the decimal one. */
  small?: boolean;
  signed?: boolean;
  /** A notation of the kind's own, tried first. */
  notation?: (text: string) => Big | undefined;
  problem?: (value: Big) => string | false;
}

const kinds: Record<NumberKind, KindRules> = {
  // The cent sign is a currency symbol too, but dropping it would multiply the amount by 100.
  amount: { unit: /^[A-Z]{0,3}(?!¢)\p{Sc}|(?!¢)\p{Sc} ?[A-Z]{0,3}$/u },
  quantity: {},
  count: { problem: value => !value.round().eq(value) && 'Enter a whole number' },
  hours: { unit: /h(ours?|rs?)?\.?$/i, small: true, notation: readDuration },
  reading: { signed: true },
  percent: {
    unit: /%$/,
    small: true,
    problem: value =>
      value.gt(100)
        ? 'Cannot be over 100'
        : !value.round(3).eq(value) && 'Use at most three decimals',
  },
  inches: {
    unit: /("|in(ch(es)?)?\.?)$/i,
    small: true,
    notation: readFeet,
    problem: value => (value.gt(200) ? 'Cannot be over 200 in' : value.eq(0) && 'Must be over 0'),
  },
  degrees: {
    unit: /(°|o|deg(rees?)?\.?)$/i,
    small: true,
    problem: value => (value.lt(1) || value.gt(180)) && 'Must be from 1 to 180°',
  },
};

const deviceMarks = numberMarks();

export type NumberReading = { value: number | null } | { problem: string };

interface ReadOptions {
  marks?: NumberMarks;
  /** The company's symbol, which may be letters such as "kr". */
  currency?: string;
}

/** The one parser behind every number field. Six decimals below the limit fit a double exactly. */
export function readNumber(
  typed: string,
  kind: NumberKind,
  { marks = deviceMarks, currency = '' }: ReadOptions = {},
): NumberReading {
  const { unit = '', small, signed, notation, problem } = kinds[kind];
  const plain = plainNumberText(typed);
  if (!plain) {
    return { value: null };
  }
  // The sign may stand on either side of a currency symbol.
  const [, before = '', sign, after = plain] = /^([^\d.,+-]*)([+-])(.*)$/.exec(plain) ?? [];
  const text = withoutAffix((before + after).trim(), currency)
    .replace(unit, '')
    .trim();
  const size = (
    notation?.(text) ??
    readFraction(text) ??
    readDecimal(text, small ? '' : marks.group)
  )?.round(6);
  if (!size) {
    return { problem: 'Not a number' };
  }
  const negative = sign === '-' && size.gt(0);
  const refusal =
    (hasAmbiguousFraction(text) && 'Enter one number, or a fraction like 1 1/2') ||
    (negative && !signed && 'Cannot be negative') ||
    problem?.(size) ||
    (size.gt(limits.amount) && 'Over the limit of 999,999,999.99');
  return refusal ? { problem: refusal } : { value: (negative ? size.neg() : size).toNumber() };
}

function withoutAffix(text: string, affix: string): string {
  const [lowerText, lowerAffix] = [text.toLowerCase(), affix.toLowerCase()];
  if (lowerText.startsWith(lowerAffix)) {
    return text.slice(affix.length);
  }
  return lowerText.endsWith(lowerAffix) ? text.slice(0, -affix.length) : text;
}

/** Every decimal that the value has, and at least `fewest`. */
export function decimalText(value: Big | number, fewest = 0): string {
  const exact = new Big(value);
  return exact.round(fewest).eq(exact) ? exact.toFixed(fewest) : exact.toFixed();
}

/** A figure as it prints. Blank stays blank. */
export function figureText(figure: Figure): string {
  const value = figureValue(figure);
  return value === null ? '' : decimalText(value);
}

/** What a field shows for a value, written so that reading it gives the same value. */
export function fieldText(
  value: number | null,
  kind: NumberKind,
  marks: NumberMarks = deviceMarks,
): string {
  if (value === null) {
    return '';
  }
  const text = kind === 'inches' ? inchText(value) : decimalText(value, kind === 'amount' ? 2 : 0);
  return text.replace('.', marks.decimal);
}

/** Exact sixteenths as a fraction ("23 5/8"), anything else as a decimal. */
export function inchText(inches: number): string {
  const whole = Math.floor(inches);
  const bottom = [1, 2, 4, 8, 16].find(parts => Number.isInteger(inches * parts));
  return bottom && bottom > 1
    ? `${whole || ''} ${(inches - whole) * bottom}/${bottom}`.trim()
    : decimalText(inches);
}
