import { z } from 'zod';

/** A value with no exact decimal form, such as 1/3 or 1:20 h. It is shown as it was typed. */
const ratioSchema = z.object({
  numerator: z.int(),
  denominator: z.int().positive().max(64),
  notation: z.enum(['fraction', 'minutes']),
});
export type Ratio = z.infer<typeof ratioSchema>;

const exactValueSchema = z.union([z.number(), z.null(), ratioSchema]);
/** Blank is `null`, never 0. */
export type ExactValue = z.infer<typeof exactValueSchema>;

const numberProblemSchema = z.enum([
  'notNumber',
  'ambiguousFraction',
  'severalValues',
  'negative',
  'notInteger',
  'notPositive',
  'overPercentLimit',
  'tooManyDecimals',
  'overInchLimit',
  'overMillimetreLimit',
  'angleOutOfRange',
  'overAmountLimit',
]);
export type NumberProblem = z.infer<typeof numberProblemSchema>;

/** Text that is no valid number, kept as typed with the value held before the typing began. */
const invalidInputSchema = z.object({
  typed: z.string(),
  problem: numberProblemSchema,
  held: exactValueSchema,
});
type InvalidInput = z.infer<typeof invalidInputSchema>;

/** What a number field stores. */
export const numericInputSchema = z.union([exactValueSchema, invalidInputSchema]);
export type NumericInput = z.infer<typeof numericInputSchema>;

export const isInvalidInput = (value: unknown): value is InvalidInput =>
  typeof value === 'object' && value !== null && 'typed' in value && 'problem' in value;

export const isRatio = (value: ExactValue): value is Ratio =>
  typeof value === 'object' && value !== null;

export const getExactValue = (input: NumericInput): ExactValue =>
  isInvalidInput(input) ? input.held : input;

/** The nearest double. Money is computed from `getExactValue` instead. */
export function getNumericValue(input: NumericInput): number | null {
  const value = getExactValue(input);
  return isRatio(value) ? value.numerator / value.denominator : value;
}
