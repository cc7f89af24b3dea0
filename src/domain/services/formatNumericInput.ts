import { getExactValue, isRatio, type NumericInput, type Ratio } from '../entities/NumericInput';
import { formatDecimal, type Locale } from '../locale';
import { toMillimetres } from './lengthUnits';
import type { NumberKind } from './numbers';

/** "1:20", "1/3" or "2-1/3", whose hyphen keeps it from being read as 21/3. */
function formatRatio({ numerator, denominator, notation }: Ratio): string {
  const sign = numerator < 0 ? '-' : '';
  const whole = Math.floor(Math.abs(numerator) / denominator);
  const remainder = Math.abs(numerator) % denominator;
  return notation === 'minutes'
    ? `${sign}${whole}:${String(remainder).padStart(2, '0')}`
    : `${sign}${whole > 0 ? `${whole}-` : ''}${remainder}/${denominator}`;
}

/** "23-5/8", or `undefined` unless `inches` ends in exact thirty-seconds. */
function formatInchFraction(inches: number): string | undefined {
  const denominator = [1, 2, 4, 8, 16, 32].find(candidate => Number.isInteger(inches * candidate));
  return denominator && denominator > 1
    ? formatRatio({ numerator: inches * denominator, denominator, notation: 'fraction' })
    : undefined;
}

/** A value as its field shows it and as it prints. `parseNumber` reads it back unchanged. */
export function formatNumericInput(input: NumericInput, locale: Locale, kind?: NumberKind): string {
  const value = getExactValue(input);
  if (value === null) {
    return '';
  }
  if (isRatio(value)) {
    return formatRatio(value);
  }
  if (kind === 'millimetres') {
    return formatDecimal(toMillimetres(value), locale, { useGrouping: false });
  }
  const fraction = kind === 'inches' ? formatInchFraction(value) : undefined;
  const minimumFractionDigits = kind === 'amount' ? 2 : 0;
  return fraction ?? formatDecimal(value, locale, { minimumFractionDigits, useGrouping: false });
}
