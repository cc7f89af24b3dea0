import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import type { EditPlan } from '../../../components';
import type { Company } from '../../../domain/entities/Company';
import type { Figure } from '../../../domain/entities/Figure';
import { prefixOf } from '../../../domain/services/numbering';
import {
  together,
  useCompany,
  useCounters,
  useFormRows,
  useService,
  type Loadable,
} from '../../../hooks';
import { numberingEntrySchema, type NumberingEntry } from '../domain/numberingEntry';

/** A page that edits the part of the company that `schema` covers. */
export function useCompanyPage<Typed extends FieldValues>(
  schema: z.ZodType<Partial<Company>, Typed>,
  asTyped: (company: Company) => NoInfer<Typed>,
): Loadable<EditPlan<Typed, Partial<Company>>> {
  const settings = useService('settings');
  const { data, error, refetch } = useCompany();
  return {
    error,
    refetch,
    data: data && { initial: asTyped(data), schema, save: change => settings.company(change) },
  };
}

export function useNumberingPage(): Loadable<EditPlan<NumberingEntry<Figure>, NumberingEntry>> {
  const { catalog } = useService('core');
  const settings = useService('settings');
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
          { prefix: prefixOf(definition, data.company), next: data.counters[definition.type] ?? 1 },
        ]),
      ),
      schema: numberingEntrySchema(data.counters, data.rows),
      save: entry => settings.numbering(entry),
    },
  };
}
