import { msg } from '@lingui/core/macro';
import dayjs, { type Dayjs } from 'dayjs';
import { dayOf, daysAfter } from './calendar';

/** Local `YYYY-MM-DD` dates, both inclusive. `null` leaves that end open. */
export interface DateRange {
  start: string | null;
  end: string | null;
}

export const datePresetNames = {
  anyDate: msg`Any date`,
  today: msg`Today`,
  last7Days: msg`Last 7 days`,
  thisMonth: msg`This month`,
  lastMonth: msg`Last month`,
  lastQuarter: msg`Last quarter`,
  thisYear: msg`This year`,
  lastYear: msg`Last year`,
};
export type DatePreset = keyof typeof datePresetNames;

/** A preset, which follows the calendar, or dates that the user picked. */
export type DateSelection = DatePreset | DateRange;

const monthsPerQuarter = 3;

const buildMonthRange = (firstDay: Dayjs, monthCount: number): DateRange => ({
  start: dayOf(firstDay.toDate()),
  end: dayOf(firstDay.add(monthCount, 'month').subtract(1, 'day').toDate()),
});

/** `today` is a local `YYYY-MM-DD` date. Dates that were picked in reverse order are swapped. */
export function resolveDateRange(selection: DateSelection, today: string): DateRange {
  if (typeof selection !== 'string') {
    const { start, end } = selection;
    return start && end && start > end ? { start: end, end: start } : selection;
  }
  const month = dayjs(today).startOf('month');
  const quarter = month.subtract(month.month() % monthsPerQuarter, 'month');
  const year = month.startOf('year');
  switch (selection) {
    case 'anyDate':
      return { start: null, end: null };
    case 'today':
      return { start: today, end: today };
    case 'last7Days':
      return { start: daysAfter(today, -6), end: today };
    case 'thisMonth':
      return buildMonthRange(month, 1);
    case 'lastMonth':
      return buildMonthRange(month.subtract(1, 'month'), 1);
    case 'lastQuarter':
      return buildMonthRange(quarter.subtract(monthsPerQuarter, 'month'), monthsPerQuarter);
    case 'thisYear':
      return buildMonthRange(year, 12);
    case 'lastYear':
      return buildMonthRange(year.subtract(1, 'year'), 12);
  }
}

export const isInDateRange = (day: string, { start, end }: DateRange): boolean =>
  (start === null || day >= start) && (end === null || day <= end);
