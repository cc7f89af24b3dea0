import Big from 'big.js';
import { getExactValue, isRatio, type NumericInput } from '../entities/NumericInput';

/** A decimal over an integer, so that thirds and minutes add up with no rounding error. */
export interface ExactAmount {
  numerator: Big;
  denominator: number;
}

const getGreatestCommonDivisor = (a: number, b: number): number =>
  b === 0 ? a : getGreatestCommonDivisor(b, a % b);

/** Blank counts as 0. */
export function toExactAmount(input: NumericInput): ExactAmount {
  const value = getExactValue(input);
  return isRatio(value)
    ? { numerator: new Big(value.numerator), denominator: value.denominator }
    : { numerator: new Big(value ?? 0), denominator: 1 };
}

export const multiplyAmounts = (a: ExactAmount, b: ExactAmount): ExactAmount => ({
  numerator: a.numerator.times(b.numerator),
  denominator: a.denominator * b.denominator,
});

function addAmounts(a: ExactAmount, b: ExactAmount): ExactAmount {
  if (a.denominator === b.denominator) {
    return { numerator: a.numerator.plus(b.numerator), denominator: a.denominator };
  }
  const denominator =
    (a.denominator / getGreatestCommonDivisor(a.denominator, b.denominator)) * b.denominator;
  return {
    numerator: a.numerator
      .times(denominator / a.denominator)
      .plus(b.numerator.times(denominator / b.denominator)),
    denominator,
  };
}

export const sumAmounts = (amounts: ExactAmount[]): ExactAmount =>
  amounts.reduce(addAmounts, toExactAmount(0));

/** Exact where the quotient terminates, as half a cent does, and otherwise to 20 decimals. */
export const toDecimal = ({ numerator, denominator }: ExactAmount): Big =>
  denominator === 1 ? numerator : numerator.div(denominator);
