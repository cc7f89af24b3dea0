import { msg } from '@lingui/core/macro';
import { catalogToken } from '../../../application/sharedTokens';
import { useAttempt, type EditPlan } from '../../../components';
import type { Company } from '../../../domain/entities/Company';
import type { NumericInput } from '../../../domain/entities/NumericInput';
import type { SeriesDefinition } from '../../../domain/FormDefinition';
import { getSeriesPrefix, listNumberSeries } from '../../../domain/services/numberSeries';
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

interface NumberingPageModel {
  plan: Loadable<EditPlan<NumberingEntry<NumericInput>, NumberingEntry>>;
  activeSeries: SeriesDefinition[];
  hasOwnSeries: boolean;
  /** Saves at once. */
  setHasOwnSeries(hasOwnSeries: boolean): void;
}

export function useNumberingPage(): NumberingPageModel {
  const locale = useLocale();
  const catalog = useService(catalogToken);
  const settings = useService(saveSettingsToken);
  const { attempt } = useAttempt();
  const { data, ...state } = together({
    company: useCompany(),
    counters: useCounters(),
    rows: useFormRows(),
  });
  const listSeries = (company: Company): SeriesDefinition[] =>
    catalog.all.flatMap(definition => listNumberSeries(definition, company));
  const activeSeries = data ? listSeries(data.company) : [];

  const plan = data && {
    // The fields of a series that is off are filled in too, since it can be turned on here.
    initial: Object.fromEntries(
      listSeries({ ...data.company, hasOwnSeries: true }).map(series => [
        series.key,
        {
          prefix: getSeriesPrefix(series, data.company),
          next: Math.max(
            data.counters[series.key] ?? 1,
            data.company.startingNumbers[series.key] ?? 1,
          ),
        },
      ]),
    ),
    schema: createNumberingEntrySchema(activeSeries, data.counters, data.rows, locale),
    save: (entry: NumberingEntry) => settings.saveNumbering(entry),
  };

  return {
    plan: { ...state, data: plan },
    activeSeries,
    hasOwnSeries: data?.company.hasOwnSeries === true,
    setHasOwnSeries: hasOwnSeries =>
      attempt(locale.t(msg`Could not save`), () => settings.saveCompany({ hasOwnSeries })),
  };
}
