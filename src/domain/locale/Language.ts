import { usCountries } from './countries';
import type { LocalePreferences } from './LocalePreferences';

/** `en` is Canadian English, the source language. */
export const languages = ['en', 'en-US', 'es', 'fr'] as const;

export type Language = (typeof languages)[number];

/* eslint-disable lingui/no-unlocalized-strings -- Each name is shown in its own language. */
export const languageNames: Record<Language, string> = {
  en: 'English (Canada)',
  'en-US': 'English (US)',
  es: 'Español',
  fr: 'Français',
};
/* eslint-enable lingui/no-unlocalized-strings */

/** Returns the variant of English that is written in `country`. */
export function selectEnglishVariant(country: string): Language {
  return usCountries.includes(country) ? 'en-US' : 'en';
}

/** Returns the first supported language of `languageTags`, or else the English of `country`. */
export function selectLanguage({
  languageTags,
  country,
}: Pick<LocalePreferences, 'languageTags' | 'country'>): Language {
  for (const languageTag of languageTags) {
    const [languageCode, ...subtags] = languageTag.split('-');
    if (languageCode === 'en') {
      return selectEnglishVariant(subtags.find(subtag => /^[A-Z]{2}$/.test(subtag)) ?? country);
    }
    if (languageCode === 'es' || languageCode === 'fr') {
      return languageCode;
    }
  }
  return selectEnglishVariant(country);
}
