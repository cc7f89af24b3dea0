import Big from 'big.js';
import {
  getExactValue,
  isRatio,
  type ExactValue,
  type NumberProblem,
  type NumericInput,
  type Ratio,
} from '../entities/NumericInput';
import { limits } from '../limits';
import {
  hasAmbiguousFraction,
  hasSeveralValues,
  numberMarks,
  plainNumberText,
  readDecimal,
  readDuration,
  readFeet,
  readFraction,
  toBig,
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
  notation?: (text: string) => Big | Ratio | undefined;
  /** Keeps a value with no exact decimal form as a ratio. Other kinds round it to six decimals. */
  keepsRatio?: boolean;
  problem?: (value: Big) => NumberProblem | false;
}

export const numberProblemMessages: Record<NumberProblem, string> = {
  notNumber: 'Not a number',
  ambiguousFraction: 'Enter one number, or a fraction like 1 1/2',
  severalValues: 'Enter one value. Add a reading for each of the others.',
  negative: 'Cannot be negative',
  notInteger: 'Enter a whole number',
  notPositive: 'Must be over 0',
  overPercentLimit: 'Cannot be over 100',
  tooManyDecimals: 'Use at most three decimals',
  overInchLimit: 'Cannot be over 200 in',
  angleOutOfRange: 'Must be from 1 to 180°',
  overAmountLimit: 'Over the limit of 999,999,999.99',
};

const kinds: Record<NumberKind, KindRules> = {
  // The cent sign is a currency symbol too, but dropping it would multiply the amount by 100.
  amount: { unit: /^[A-Z]{0,3}(?!¢)\p{Sc}|(?!¢)\p{Sc} ?[A-Z]{0,3}$/u },
  quantity: { keepsRatio: true },
  count: { problem: value => !value.round().eq(value) && 'notInteger' },
  hours: { unit: /h(ours?|rs?)?\.?$/i, small: true, notation: readDuration, keepsRatio: true },
  reading: { signed: true, keepsRatio: true },
  percent: {
    unit: /%$/,
    small: true,
    problem: value =>
      value.gt(100) ? 'overPercentLimit' : !value.round(3).eq(value) && 'tooManyDecimals',
  },
  inches: {
    unit: /("|in(ch(es)?)?\.?)$/i,
    small: true,
    notation: readFeet,
    problem: value => (value.gt(200) ? 'overInchLimit' : value.eq(0) && 'notPositive'),
  },
  degrees: {
    unit: /(°|o|deg(rees?)?\.?)$/i,
    small: true,
    problem: value => (value.lt(1) || value.gt(180)) && 'angleOutOfRange',
  },
};

const deviceMarks = numberMarks();

export type NumberReading = { value: ExactValue } | { problem: NumberProblem };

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
  const { unit = '', small, signed, notation, keepsRatio, problem } = kinds[kind];
  const plain = plainNumberText(typed);
  if (!plain) {
    return { value: null };
  }
  // The sign may stand on either side of a currency symbol.
  const [, before = '', sign, after = plain] = /^([^\d.,+-]*)([+-])(.*)$/.exec(plain) ?? [];
  const text = withoutAffix((before + after).trim(), currency)
    .replace(unit, '')
    .trim();
  if (kind === 'reading' && hasSeveralValues(text)) {
    return { problem: 'severalValues' };
  }
  const parsed =
    notation?.(text) ?? readFraction(text) ?? readDecimal(text, small ? '' : marks.group);
  if (!parsed) {
    return { problem: 'notNumber' };
  }
  const magnitude = toBig(parsed).round(6);
  const factor = sign === '-' && magnitude.gt(0) ? -1 : 1;
  const violation =
    (hasAmbiguousFraction(text) && 'ambiguousFraction') ||
    (factor < 0 && !signed && 'negative') ||
    problem?.(magnitude) ||
    (magnitude.gt(limits.amount) && 'overAmountLimit');
  if (violation) {
    return { problem: violation };
  }
  return keepsRatio && !(parsed instanceof Big) && !magnitude.eq(toBig(parsed))
    ? { value: { ...parsed, numerator: factor * parsed.numerator } }
    : { value: factor * magnitude.toNumber() };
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

/** "1:20", "1/3" or "2-1/3", whose hyphen keeps it from being read as 21/3. */
function formatRatio({ numerator, denominator, notation }: Ratio): string {
  const sign = numerator < 0 ? '-' : '';
  const whole = Math.floor(Math.abs(numerator) / denominator);
  const remainder = Math.abs(numerator) % denominator;
  return notation === 'minutes'
    ? `${sign}${whole}:${String(remainder).padStart(2, '0')}`
    : `${sign}${whole > 0 ? `${whole}-` : ''}${remainder}/${denominator}`;
}

/** A number field's value as it prints. Blank stays blank. */
export function formatNumericInput(input: NumericInput): string {
  const value = getExactValue(input);
  if (isRatio(value)) {
    return formatRatio(value);
  }
  return value === null ? '' : decimalText(value);
}

/** What a field shows for a value, written so that reading it gives the same value. */
export function formatFieldValue(
  value: ExactValue,
  kind: NumberKind,
  marks: NumberMarks = deviceMarks,
): string {
  if (value === null) {
    return '';
  }
  if (isRatio(value)) {
    return formatRatio(value);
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
