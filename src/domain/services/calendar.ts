import dayjs from 'dayjs';

/** The local calendar day, `YYYY-MM-DD`. */
export const dayOf = (moment: Date | string): string => dayjs(moment).format('YYYY-MM-DD');

/** Noon survives any shift for daylight saving. */
export const noonOf = (day: string): Date => dayjs(day).hour(12).toDate();

export const daysAfter = (day: string, days: number): string =>
  dayOf(dayjs(day).add(days, 'day').toDate());

export const dayText = (day: string): string => dayjs(day).format('D MMM YYYY');

/** Local time with its offset from UTC. */
export const stampOf = (moment: Date | string): string => dayjs(moment).format();

/** Prints a stamp as the clock read where it was made, wherever the phone is now. */
export function stampText(stamp: string): string {
  const offset = /[+-]\d\d:\d\d$/.exec(stamp)?.[0] ?? '+00:00';
  return `${dayText(stamp.slice(0, 10))}, ${stamp.slice(11, 16)} UTC${offset}`;
}
