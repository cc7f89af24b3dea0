import dayjs from 'dayjs';
// Node's ES module loader, which runs the benchmarks, needs the extensions.
import 'dayjs/locale/es.js';
import 'dayjs/locale/fr-ca.js';
import { monthFirstCountries } from './countries';
import type { Language } from './Language';
import type { Locale } from './Locale';

const dayjsLocales: Record<Language, string> = { en: 'en', 'en-US': 'en', es: 'es', fr: 'fr-ca' };

function isMonthFirst({ language, region }: Locale): boolean {
  return language.startsWith('en') && monthFirstCountries.includes(region.country);
}

/** `date` is `YYYY-MM-DD`: "Jan 8, 2027" or "8 janv. 2027". */
export function formatCalendarDate(date: string, locale: Locale): string {
  const pattern = isMonthFirst(locale) ? 'MMM D, YYYY' : 'D MMM YYYY';
  return dayjs(date).locale(dayjsLocales[locale.language]).format(pattern);
}

/** `date` is `YYYY-MM-DD`: "Friday", or "Fri" when `width` is `short`. */
export function formatWeekday(
  date: string,
  { language }: Locale,
  width: 'long' | 'short' = 'long',
): string {
  const pattern = width === 'long' ? 'dddd' : 'ddd';
  return dayjs(date).locale(dayjsLocales[language]).format(pattern);
}

function formatDayPeriod(hour: number, language: Language): string {
  const period = hour < 12 ? 'a.m.' : 'p.m.';
  return language === 'en-US' ? period.replace(/\./g, '').toUpperCase() : period;
}

/**
 * `time` is `HH:mm`: "3:05 PM", "15:05" or "15 h 05". French always uses 24 hours.
 * It avoids `Date`, which would shift a time that daylight saving skips in the phone's zone.
 */
export function formatTimeOfDay(time: string, { language, region }: Locale): string {
  const hour = Number(time.slice(0, 2));
  const minutes = time.slice(3, 5);
  if (language === 'fr') {
    return `${hour} h ${minutes}`;
  }
  return region.uses24HourClock
    ? time
    : `${hour % 12 || 12}:${minutes} ${formatDayPeriod(hour, language)}`;
}

/** Formats the ISO 8601 `timestamp` at its own offset: "Jan 8, 2027, 3:05 PM UTC-05:00". */
export function formatTimestampWithOffset(timestamp: string, locale: Locale): string {
  const offset = /[+-]\d\d:\d\d$/.exec(timestamp)?.[0] ?? '+00:00';
  const date = formatCalendarDate(timestamp.slice(0, 10), locale);
  const dateTime = `${date}, ${formatTimeOfDay(timestamp.slice(11, 16), locale)}`;
  return `${dateTime} UTC${offset}`;
}
