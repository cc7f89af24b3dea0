import type { LocalePreferences } from '../../src/domain/locale';

/** Returns the default settings, according to `Intl`, of a phone set to `languageTags`. */
export function deriveLocalePreferences(languageTags: readonly string[]): LocalePreferences {
  const [primaryTag = 'en-CA'] = languageTags;
  const numberParts = new Intl.NumberFormat(primaryTag).formatToParts(1234567.5);
  const timeFormat = new Intl.DateTimeFormat(primaryTag, { hour: 'numeric' });
  return {
    languageTags: [...languageTags],
    country: new Intl.Locale(primaryTag).maximize().region ?? 'US',
    decimalSeparator: numberParts.find(({ type }) => type === 'decimal')?.value ?? '.',
    groupingSeparator: numberParts.find(({ type }) => type === 'group')?.value ?? '',
    uses24HourClock: !timeFormat.resolvedOptions().hour12,
  };
}
