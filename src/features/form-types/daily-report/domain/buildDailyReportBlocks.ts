import { msg } from '@lingui/core/macro';
import type { FormDefinition, PrintContext } from '../../../../domain/FormDefinition';
import { formatDecimal, type Locale } from '../../../../domain/locale';
import type { PdfBlock, TableCell } from '../../../../domain/PdfBlock';
import { formatNumericInput } from '../../../../domain/services/formatNumericInput';
import { getKindName } from '../../../../domain/services/presentation';
import { isBlankRow } from '../../../../domain/services/text';
import {
  noteFields,
  temperatureSymbols,
  type DailyReportData,
  type FormReference,
  type WorkerHours,
} from './DailyReportData';
import { hasHours, listHourFacts, sumHours } from './workerHours';

export type DefinitionLookup = (type: string) => FormDefinition;

/** The unit follows only a bare number, so "12°F" and "Below freezing" print as typed. */
export function formatTemperature({ temperature, temperatureUnit }: DailyReportData): string {
  const text = temperature.trim();
  return temperatureUnit
    ? text.replace(/(\d)\s*°?$/, `$1 ${temperatureSymbols[temperatureUnit]}`)
    : text;
}

function buildWorkerTable(workers: WorkerHours[], locale: Locale): PdfBlock {
  const { t } = locale;
  const workerRows = workers
    .filter(worker => !isBlankRow(worker))
    .map(worker => [
      worker.name,
      formatNumericInput(worker.regularHours, locale),
      formatNumericInput(worker.overtimeHours, locale),
      hasHours(worker) ? formatDecimal(sumHours([worker]).total, locale) : '',
    ]);
  const totals = [t(msg`Total hours`), ...listHourFacts(workers, locale).map(({ value }) => value)];
  const totalRow = totals.map((text): TableCell => ({ text, bold: true }));
  return {
    kind: 'table',
    title: t(msg`Workers`),
    columns: [
      { heading: t(msg`Name`), weight: 46 },
      { heading: t(msg`Regular hours`), weight: 20, align: 'right' },
      { heading: t(msg`Overtime hours`), weight: 20, align: 'right' },
      { heading: t(msg`Total`), weight: 14, align: 'right' },
    ],
    rows: workers.some(hasHours) ? [...workerRows, totalRow] : workerRows,
  };
}

/** "HA-0001 (Hazard Assessment)". */
export const formatFormReference = (
  { number, type, kind }: FormReference,
  getDefinition: DefinitionLookup,
  locale: Locale,
): string => `${number} (${getKindName(getDefinition(type), kind ?? undefined, locale)})`;

export function buildDailyReportBlocks(
  data: DailyReportData,
  { locale, resolveText }: PrintContext,
  getDefinition: DefinitionLookup,
): PdfBlock[] {
  const { t } = locale;
  return [
    {
      kind: 'facts',
      facts: [
        { label: t(msg`Weather`), value: resolveText(data.weather) },
        { label: t(msg`Temperature`), value: formatTemperature(data) },
      ],
    },
    buildWorkerTable(data.workers, locale),
    {
      kind: 'table',
      title: t(msg`Work done`),
      columns: [
        { heading: t(msg`Location`), weight: 28, optional: true },
        { heading: t(msg`Description`), weight: 72 },
      ],
      rows: data.work
        .filter(entry => !isBlankRow(entry))
        .map(({ location, description }) => [location, description]),
    },
    ...noteFields.map(({ name, label }): PdfBlock => ({
      kind: 'text',
      title: t(label),
      text: data[name],
    })),
    {
      kind: 'text',
      title: t(msg`Other forms of this day`),
      text: data.otherForms
        .map(reference => formatFormReference(reference, getDefinition, locale))
        .join(', '),
    },
  ];
}
