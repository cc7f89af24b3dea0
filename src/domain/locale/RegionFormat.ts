import { currencyPrefixCountries, inchCountries, letterPaperCountries } from './countries';
import type { LocalePreferences } from './LocalePreferences';

export const noBreakSpace = '\u00a0';

/** The conventions of a region, whichever language is in use. */
export interface RegionFormat {
  country: string;
  decimalSeparator: '.' | ',';
  /** Never equal to `decimalSeparator`. */
  groupingSeparator: ',' | '.' | '’' | typeof noBreakSpace;
  currencyPosition: 'prefix' | 'suffix';
  uses24HourClock: boolean;
  defaultPaperSize: 'letter' | 'a4';
  defaultLengthUnit: 'in' | 'mm';
}

/** Maps the system's separator to one that Inter has and that suits ASCII digits. */
function normalizeGroupingSeparator(
  separator: string,
  decimalSeparator: RegionFormat['decimalSeparator'],
): RegionFormat['groupingSeparator'] {
  if (/^\s*$/.test(separator)) {
    return noBreakSpace;
  }
  if (/^['’]$/.test(separator)) {
    return '’';
  }
  return decimalSeparator === ',' ? '.' : ',';
}

export function resolveRegionFormat(preferences: LocalePreferences): RegionFormat {
  const { country, groupingSeparator, uses24HourClock } = preferences;
  const decimalSeparator = preferences.decimalSeparator === ',' ? ',' : '.';
  const hasCurrencyPrefix = decimalSeparator === '.' || currencyPrefixCountries.includes(country);
  return {
    country,
    decimalSeparator,
    groupingSeparator: normalizeGroupingSeparator(groupingSeparator, decimalSeparator),
    currencyPosition: hasCurrencyPrefix ? 'prefix' : 'suffix',
    uses24HourClock,
    defaultPaperSize: letterPaperCountries.includes(country) ? 'letter' : 'a4',
    defaultLengthUnit: inchCountries.includes(country) ? 'in' : 'mm',
  };
}
