import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { catalogToken } from '../../../application/sharedTokens';
import type { EditPlan } from '../../../components';
import type { Company } from '../../../domain/entities/Company';
import type { NumericInput } from '../../../domain/entities/NumericInput';
import { prefixOf } from '../../../domain/services/numbering';
import {
  together,
  useCompany,
  useCounters,
  useFormRows,
  useLocale,
  useService,
  type Loadable,
} from '../../../hooks';
import { saveSettingsToken } from '../application/SaveSettingsUseCase';
import { createNumberingEntrySchema, type NumberingEntry } from '../domain/numberingEntry';

/** A page that edits the part of the company that `schema` covers. */
export function useCompanyPage<Typed extends FieldValues>(
  schema: z.ZodType<Partial<Company>, Typed>,
  asTyped: (company: Company) => NoInfer<Typed>,
): Loadable<EditPlan<Typed, Partial<Company>>> {
  const settings = useService(saveSettingsToken);
  const { data, error, refetch } = useCompany();
  return {
    error,
    refetch,
    data: data && { initial: asTyped(data), schema, save: change => settings.saveCompany(change) },
  };
}

export function useNumberingPage(): Loadable<
  EditPlan<NumberingEntry<NumericInput>, NumberingEntry>
> {
  const locale = useLocale();
  const catalog = useService(catalogToken);
  const settings = useService(saveSettingsToken);
  const { data, ...state } = together({
    company: useCompany(),
    counters: useCounters(),
    rows: useFormRows(),
  });
  return {
    ...state,
    data: data && {
      initial: Object.fromEntries(
        catalog.all.map(definition => [
          definition.type,
          {
            prefix: prefixOf(definition, data.company),
            next: Math.max(
              data.counters[definition.type] ?? 1,
              data.company.startingNumbers[definition.type] ?? 1,
            ),
          },
        ]),
      ),
      schema: createNumberingEntrySchema(data.counters, data.rows, locale),
      save: entry => settings.saveNumbering(entry),
    },
  };
}
