/** The language and region settings, as the system reports them. */
export interface LocalePreferences {
  /** BCP 47 tags, most preferred first. */
  languageTags: string[];
  /** An ISO 3166 code, or `419` for Latin America with no country. */
  country: string;
  decimalSeparator: string;
  groupingSeparator: string;
  uses24HourClock: boolean;
}
