import dayjs from 'dayjs';

/** The local calendar day, `YYYY-MM-DD`. */
export const dayOf = (moment: Date | string): string => dayjs(moment).format('YYYY-MM-DD');

/** Noon survives any shift for daylight saving. */
export const noonOf = (day: string): Date => dayjs(day).hour(12).toDate();

export const daysAfter = (day: string, days: number): string =>
  dayOf(dayjs(day).add(days, 'day').toDate());

/** Local time with its offset from UTC. */
export const stampOf = (moment: Date | string): string => dayjs(moment).format();
