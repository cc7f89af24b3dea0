import { msg } from '@lingui/core/macro';
import { z } from 'zod';
import {
  isInvalidInput,
  numericInputSchema,
  type NumericInput,
} from '../../../domain/entities/NumericInput';
import type { Locale, Message } from '../../../domain/locale';
import { numberProblemMessages } from '../../../domain/services/numbers';
import { lineSchema } from '../../../domain/services/text';
import { getMatchKey, priceFieldsSchema, type PriceEntry, type PriceFields } from './PriceList';

/** A price as it is typed. */
export type PriceInput = Omit<PriceFields, 'rate'> & { rate: NumericInput };

/** Checks that giving `fields` to the entry with `id`, or to a new one, creates no duplicate. */
export function findDuplicateProblem(
  entries: PriceEntry[],
  id: string | undefined,
  fields: PriceFields,
): { fieldName: 'code' | 'description'; message: Message } | undefined {
  const matchKey = getMatchKey(fields);
  const matches = entries.filter(entry => getMatchKey(entry) === matchKey);
  if (matches.length === 0 || matches.some(entry => entry.id === id)) {
    return undefined;
  }
  return fields.code
    ? { fieldName: 'code', message: msg`Another price has this code.` }
    : {
        fieldName: 'description',
        message: msg`Another price has this description. Change it, or add a code.`,
      };
}

export const createPriceInputSchema = (
  entries: PriceEntry[],
  id: string | undefined,
  { t }: Locale,
): z.ZodType<PriceFields, PriceInput> =>
  z
    .object({
      kind: priceFieldsSchema.shape.kind,
      description: lineSchema.refine(Boolean, t(msg`Enter a description`)),
      rate: numericInputSchema.pipe(
        z.custom<number>(rate => typeof rate === 'number', {
          error: ({ input }) =>
            t(isInvalidInput(input) ? numberProblemMessages[input.problem] : msg`Enter a price`),
        }),
      ),
      unit: lineSchema,
      code: lineSchema,
    })
    .superRefine((fields, context) => {
      const problem = findDuplicateProblem(entries, id, fields);
      if (problem) {
        context.addIssue({
          code: 'custom',
          path: [problem.fieldName],
          message: t(problem.message),
        });
      }
    });
