import { msg } from '@lingui/core/macro';
import Big from 'big.js';
import type { ExactValue, NumberProblem, Ratio } from '../entities/NumericInput';
import { limits } from '../limits';
import { formatDecimal, type Locale, type Message } from '../locale';
import { toMillimetres, type LengthUnit } from './lengthUnits';
import {
  hasAmbiguousFraction,
  hasSeveralValues,
  plainNumberText,
  readDecimal,
  readDuration,
  readFraction,
  readLength,
  toBig,
} from './numberSyntax';

export type NumberKind =
  'amount' | 'percent' | 'quantity' | 'count' | 'hours' | LengthUnit | 'degrees' | 'reading';

const maxInches = 200;

interface KindRules {
  /** A unit that people type along with the number. */
  unit?: RegExp;
  /** Values never reach a thousand, so a lone mark is always the decimal one. */
  small?: boolean;
  signed?: boolean;
  /** A notation of the kind's own, tried first. */
  notation?: (text: string, groupMark: string) => Big | Ratio | undefined;
  /** Keeps a value with no exact decimal form as a ratio. Other kinds round it to six decimals. */
  keepsRatio?: boolean;
  problem?: (value: Big) => NumberProblem | false;
}

export const numberProblemMessages: Record<NumberProblem, Message> = {
  notNumber: msg`Not a number`,
  ambiguousFraction: msg`Enter one number, or a fraction like 1 1/2`,
  severalValues: msg`Enter one value. Add a reading for each of the others.`,
  negative: msg`Cannot be negative`,
  notInteger: msg`Enter a whole number`,
  notPositive: msg`Must be over 0`,
  overPercentLimit: msg`Cannot be over 100`,
  tooManyDecimals: msg`Use at most three decimals`,
  overInchLimit: msg`Cannot be over 200 in`,
  overMillimetreLimit: locale =>
    msg`Cannot be over ${{ limit: formatDecimal(toMillimetres(maxInches), locale) }} mm`,
  angleOutOfRange: msg`Must be from 1 to 180°`,
  overAmountLimit: locale =>
    msg`Over the limit of ${{ limit: formatDecimal(limits.amount, locale) }}`,
};

const kinds: Record<NumberKind, KindRules> = {
  // The cent sign is a currency symbol too, but dropping it would multiply the amount by 100.
  amount: { unit: /^[A-Z]{0,3}(?!¢)\p{Sc}|(?!¢)\p{Sc} ?[A-Z]{0,3}$/u },
  quantity: { keepsRatio: true },
  count: { problem: value => !value.round().eq(value) && 'notInteger' },
  hours: {
    unit: /h(ours?|oras?|eures?|rs?)?\.?$/i,
    small: true,
    notation: readDuration,
    keepsRatio: true,
  },
  reading: { signed: true, keepsRatio: true },
  percent: {
    unit: /%$/,
    small: true,
    problem: value =>
      value.gt(100) ? 'overPercentLimit' : !value.round(3).eq(value) && 'tooManyDecimals',
  },
  inches: {
    notation: (text, groupMark) => readLength(text, 'inches', groupMark),
    problem: value => (value.gt(maxInches) ? 'overInchLimit' : value.eq(0) && 'notPositive'),
  },
  millimetres: {
    notation: (text, groupMark) => readLength(text, 'millimetres', groupMark),
    problem: value => (value.gt(maxInches) ? 'overMillimetreLimit' : value.eq(0) && 'notPositive'),
  },
  degrees: {
    unit: /(°|o|deg(rees?|r[eé]s?)?\.?|grados?)$/i,
    small: true,
    problem: value => (value.lt(1) || value.gt(180)) && 'angleOutOfRange',
  },
};

export type NumberReading = { value: ExactValue } | { problem: NumberProblem };

/**
 * The one parser behind every number field. Six decimals below the limit fit a double exactly.
 * `currency` is the form's symbol, which may be letters such as "kr". A length's value is in inches.
 */
export function parseNumber(
  typed: string,
  kind: NumberKind,
  { region }: Locale,
  currency = '',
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
    notation?.(text, region.groupingSeparator) ??
    readFraction(text) ??
    readDecimal(text, small ? '' : region.groupingSeparator);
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
