import { msg } from '@lingui/core/macro';
import { statusNames } from '../../../../domain/entities/FieldForm';
import { formatWeekday, type Locale } from '../../../../domain/locale';
import type { CsvCell } from '../../../../domain/services/csv';
import { formatProjectName } from '../../../../domain/services/listing';
import type { HourEntry, WeeklyHours, WeeklyHoursRow } from './weeklyHours';
import { sumHours } from './workerHours';

export const formatWorkerName = ({ workerName }: WeeklyHoursRow, { t }: Locale): string =>
  workerName || t(msg`No name`);

function buildDayCells(entries: HourEntry[], date: string): CsvCell[] {
  const dayEntries = entries.filter(({ report }) => report.date === date);
  const { regular, overtime } = sumHours(dayEntries);
  return dayEntries.length > 0 ? [{ amount: regular }, { amount: overtime }] : ['', ''];
}

function formatReportList(entries: HourEntry[], { t }: Locale): string {
  const references = entries.map(({ report: { number, status } }) =>
    status === 'draft' ? `${number} (${t(statusNames.draft)})` : number,
  );
  return [...new Set(references)].join(', ');
}

/** The headings, a row for each worker and project, and then any warnings. */
export function buildHoursTable(
  { dates, rows, warnings }: WeeklyHours,
  locale: Locale,
): CsvCell[][] {
  const { t } = locale;
  const headings = [
    t(msg`Worker`),
    t(msg`Project`),
    t(msg`Job number`),
    t(msg`Regular hours`),
    t(msg`Overtime hours`),
    t(msg`Total hours`),
    ...dates
      .map(date => `${formatWeekday(date, locale, 'short')} ${date}`)
      .flatMap(day => [t(msg`${day} regular`), t(msg`${day} overtime`)]),
    t(msg`Daily Reports`),
  ];
  const hourRows = rows.map((row): CsvCell[] => {
    const { regular, overtime, total } = sumHours(row.entries);
    return [
      formatWorkerName(row, locale),
      formatProjectName(row.project, locale),
      row.project.jobNumber,
      { amount: regular },
      { amount: overtime },
      { amount: total },
      ...dates.flatMap(date => buildDayCells(row.entries, date)),
      formatReportList(row.entries, locale),
    ];
  });
  return [headings, ...hourRows, ...warnings.map(warning => [t(warning)])];
}
