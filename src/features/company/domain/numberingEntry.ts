import { msg } from '@lingui/core/macro';
import { z } from 'zod';
import type { NumericInput } from '../../../domain/entities/NumericInput';
import type { FormRow } from '../../../domain/entities/FormRow';
import type { Locale } from '../../../domain/locale';
import type { Counters } from '../../../domain/repositories/FormStore';
import { formNumber } from '../../../domain/services/numbering';
import { lineSchema } from '../../../domain/services/text';
import { createValidNumberSchema } from './companyEntries';

/** By form type. */
export type NumberingEntry<Next = number> = Record<string, { prefix: string; next: Next }>;

/** No number may come up twice: a counter never goes back, and no two types share a prefix. */
export function createNumberingEntrySchema(
  counters: Counters,
  rows: FormRow[],
  locale: Locale,
): z.ZodType<NumberingEntry, NumberingEntry<NumericInput>> {
  const { t } = locale;
  return z
    .record(z.string(), z.object({ prefix: lineSchema, next: createValidNumberSchema(locale) }))
    .superRefine((entry, context) => {
      const types = Object.entries(entry);
      for (const [type, { prefix, next }] of types) {
        const floor = counters[type] ?? 1;
        if (next < floor) {
          context.addIssue({
            code: 'custom',
            path: [type, 'next'],
            message: t(msg`Cannot go below ${floor}`),
          });
        }
        const lower = prefix.toLowerCase();
        const taken =
          types.some(
            ([other, theirs]) => other !== type && theirs.prefix.toLowerCase() === lower,
          ) ||
          rows.some(
            row =>
              row.type !== type &&
              row.sequence >= next &&
              row.number.toLowerCase() === formNumber(lower, row.sequence),
          );
        if (taken) {
          context.addIssue({
            code: 'custom',
            path: [type, 'prefix'],
            message: t(msg`Another form type uses this prefix`),
          });
        }
      }
    });
}
