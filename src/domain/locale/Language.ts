import { z } from 'zod';
import { usCountries } from './countries';
import type { LocalePreferences } from './LocalePreferences';

/** `en` is Canadian English, the source language. */
export const languages = ['en', 'en-US', 'es', 'fr'] as const;

export type Language = (typeof languages)[number];

/** The language of a PDF or a signer. English spelling is regional, so it is not part of that choice. */
export const baseLanguages = ['en', 'es', 'fr'] as const;
export const baseLanguageSchema = z.enum(baseLanguages);
export type BaseLanguage = z.infer<typeof baseLanguageSchema>;

export const getBaseLanguage = (language: Language): BaseLanguage =>
  language === 'en-US' ? 'en' : language;

/* eslint-disable lingui/no-unlocalized-strings -- Each name is shown in its own language. */
export const languageNames: Record<Language, string> = {
  en: 'English (Canada)',
  'en-US': 'English (US)',
  es: 'Español',
  fr: 'Français',
};

export const baseLanguageNames: Record<BaseLanguage, string> = {
  en: 'English',
  es: languageNames.es,
  fr: languageNames.fr,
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
