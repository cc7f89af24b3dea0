import { msg } from '@lingui/core/macro';
import { z } from 'zod';
import type { NumericInput } from '../../../domain/entities/NumericInput';
import type { FormRow } from '../../../domain/entities/FormRow';
import type { SeriesDefinition } from '../../../domain/FormDefinition';
import type { Locale } from '../../../domain/locale';
import type { Counters } from '../../../domain/repositories/FormStore';
import { formNumber } from '../../../domain/services/numbering';
import { getSeriesKey } from '../../../domain/services/numberSeries';
import { lineSchema } from '../../../domain/services/text';
import { createValidNumberSchema } from './companyEntries';

/** By series key. */
export type NumberingEntry<Next = number> = Record<string, { prefix: string; next: Next }>;

/** No number may come up twice: a counter never goes back, and no two series share a prefix. */
export function createNumberingEntrySchema(
  activeSeries: SeriesDefinition[],
  counters: Counters,
  rows: FormRow[],
  locale: Locale,
): z.ZodType<NumberingEntry, NumberingEntry<NumericInput>> {
  const { t } = locale;
  return z
    .record(z.string(), z.object({ prefix: lineSchema, next: createValidNumberSchema(locale) }))
    .transform(entry =>
      Object.fromEntries(
        Object.entries(entry).filter(([key]) => activeSeries.some(series => series.key === key)),
      ),
    )
    .superRefine((entry, context) => {
      const series = Object.entries(entry);
      for (const [key, { prefix, next }] of series) {
        const floor = counters[key] ?? 1;
        if (next < floor) {
          context.addIssue({
            code: 'custom',
            path: [key, 'next'],
            message: t(msg`Cannot go below ${floor}`),
          });
        }
        const lower = prefix.toLowerCase();
        const taken =
          series.some(
            ([other, theirs]) => other !== key && theirs.prefix.toLowerCase() === lower,
          ) ||
          rows.some(
            row =>
              getSeriesKey(row) !== key &&
              row.sequence >= next &&
              row.number.toLowerCase() === formNumber(lower, row.sequence),
          );
        if (taken) {
          context.addIssue({
            code: 'custom',
            path: [key, 'prefix'],
            message: t(msg`Another form type uses this prefix`),
          });
        }
      }
    });
}
