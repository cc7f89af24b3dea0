import type { Company } from '../entities/Company';
import type { FieldForm } from '../entities/FieldForm';
import type { FormDefinition, SeriesDefinition } from '../FormDefinition';
import type { Counters, NumberSeries } from '../repositories/FormStore';

const initialsSeparator = '@';

/** Each phone has its own counter for a series, so no phone's counter advances another's. */
const getCounterKey = (seriesKey: string, initials: string): string =>
  initials ? seriesKey + initialsSeparator + initials : seriesKey;

export const getFormCounterKey = ({ type, series }: { type: string; series?: string }): string =>
  series || type;

/** The key of the series that a form or its row was numbered in, on any phone. */
export const getSeriesKey = (form: { type: string; series?: string }): string | undefined =>
  getFormCounterKey(form).split(initialsSeparator)[0];

const getDefaultSeries = ({ type, name, defaultPrefix }: FormDefinition): SeriesDefinition => ({
  key: type,
  name,
  defaultPrefix,
  includesForm: () => true,
});

/** The series that `definition` has under the company's settings, its default one first. */
export const listNumberSeries = (
  definition: FormDefinition,
  company: Company,
): SeriesDefinition[] => [
  getDefaultSeries(definition),
  ...(definition.listExtraSeries?.(company) ?? []),
];

/** As typed in Settings, without this phone's initials. */
export const getSeriesPrefix = (
  { key, defaultPrefix }: SeriesDefinition,
  company: Company,
): string => company.prefixes[key] ?? defaultPrefix;

/** `series` as this phone issues it: `WO-MK-0001` with the initials MK. */
export function resolveNumberSeries(series: SeriesDefinition, company: Company): NumberSeries {
  const { initials, startingNumbers } = company;
  return {
    counterKey: getCounterKey(series.key, initials),
    prefix: getSeriesPrefix(series, company) + (initials && `${initials}-`),
    startingNumber: startingNumbers[series.key] ?? 1,
  };
}

/** The series in which this phone numbers a form with `data`. */
export function getNumberSeries(
  definition: FormDefinition,
  data: unknown,
  company: Company,
): NumberSeries {
  const extraSeries = definition
    .listExtraSeries?.(company)
    .find(series => series.includesForm(data));
  return resolveNumberSeries(extraSeries ?? getDefaultSeries(definition), company);
}

/** Whether `form` was numbered in `series`, on this phone or on another. */
export function isInSeries(form: FieldForm, { counterKey }: NumberSeries): boolean {
  return getSeriesKey(form) === counterKey.split(initialsSeparator)[0];
}

/** The initials of the phone that numbered a form or its row. They may be blank. */
export const getIssuerInitials = (form: { type: string; series?: string }): string =>
  getFormCounterKey(form).split(initialsSeparator)[1] ?? '';

/** The counters of the phone with these `initials`, by series key. */
export function selectOwnCounters(counters: Counters, initials: string): Counters {
  return Object.fromEntries(
    Object.entries(counters).flatMap(([counterKey, nextSequence]) => {
      const [seriesKey, counterInitials = ''] = counterKey.split(initialsSeparator);
      return counterInitials === initials ? [[seriesKey, nextSequence]] : [];
    }),
  );
}

/** A stored PDF prints the number, so a form that has one keeps its number. */
export const canRenumber = (form: FieldForm): boolean =>
  form.sentCopies.length === 0 && form.retiredRevisions.length === 0;

/** The initials of each phone that has issued a number. */
export const listCounterInitials = (counters: Counters): string[] =>
  Object.keys(counters).flatMap(counterKey => counterKey.split(initialsSeparator).slice(1));

/** The numbers that more than one of `forms` has. */
export function findDuplicateNumbers(forms: Iterable<{ number: string }>): Set<string> {
  const seenNumbers = new Set<string>();
  const duplicateNumbers = new Set<string>();
  for (const { number } of forms) {
    (number && seenNumbers.has(number) ? duplicateNumbers : seenNumbers).add(number);
  }
  return duplicateNumbers;
}
