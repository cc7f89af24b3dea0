import { msg } from '@lingui/core/macro';
import dayjs from 'dayjs';
import type { FieldForm } from '../../../../domain/entities/FieldForm';
import type { ProjectListing } from '../../../../domain/entities/JobProject';
import { formatCalendarDate, type Message } from '../../../../domain/locale';
import { daysAfter } from '../../../../domain/services/calendar';
import { normalizeName } from '../../../../domain/services/signing';
import { oneLine } from '../../../../domain/services/text';
import type { DailyReportData, WorkerHours } from './DailyReportData';
import { hasHours } from './workerHours';

export const daysPerWeek = 7;

/** One worker's row of one report. */
export interface HourEntry extends WorkerHours {
  report: Pick<FieldForm, 'number' | 'date' | 'status'>;
}

/** One worker on one project. */
export interface WeeklyHoursRow {
  key: string;
  workerName: string;
  project: Pick<ProjectListing, 'name' | 'jobNumber'>;
  entries: HourEntry[];
}

export interface WeeklyHours {
  /** Seven `YYYY-MM-DD` dates. */
  dates: string[];
  rows: WeeklyHoursRow[];
  /** What may make a total wrong. */
  warnings: Message[];
}

/** The first date of the week that contains `date`. `firstWeekday` is 0 for Sunday. */
export const getWeekStart = (date: string, firstWeekday: number): string =>
  daysAfter(date, -((dayjs(date).day() - firstWeekday + daysPerWeek) % daysPerWeek));

export const listWeekDates = (weekStart: string): string[] =>
  Array.from({ length: daysPerWeek }, (_, index) => daysAfter(weekStart, index));

/** Sorted by worker, then by project. Names that differ only in case, accents or spacing are one worker's. */
export function groupHours(
  reports: FieldForm<DailyReportData>[],
  projects: ProjectListing[],
): WeeklyHoursRow[] {
  const rowsByKey = new Map<string, WeeklyHoursRow>();
  for (const { number, date, status, projectId, data } of reports) {
    const project = projects.find(({ id }) => id === projectId) ?? { name: '', jobNumber: '' };
    for (const worker of data.workers.filter(hasHours)) {
      const key = [normalizeName(worker.name), normalizeName(project.name), projectId].join('\n');
      const row = rowsByKey.get(key) ?? {
        key,
        workerName: oneLine(worker.name),
        project,
        entries: [],
      };
      row.entries.push({ ...worker, report: { number, date, status } });
      rowsByKey.set(key, row);
    }
  }
  return [...rowsByKey.values()].sort((first, second) => (first.key < second.key ? -1 : 1));
}

/** Two foremen may each have listed the same worker. Both entries count, since either may be right. */
export function listRepeatWarnings(
  { workerName, entries }: WeeklyHoursRow,
  dates: string[],
): Message[] {
  return dates.flatMap((date): Message[] => {
    const numbers = entries
      .filter(({ report }) => report.date === date)
      .map(({ report }) => report.number);
    const formNumbers = [...new Set(numbers)].join(', ');
    return workerName && numbers.length > 1
      ? [
          locale =>
            msg`${workerName} is counted more than once on ${{ date: formatCalendarDate(date, locale) }} (${formNumbers}).`,
        ]
      : [];
  });
}
