import type { MessageDescriptor } from '@lingui/core';
import {
  getBaseLanguage,
  selectEnglishVariant,
  selectLanguage,
  type BaseLanguage,
  type Language,
} from './Language';
import type { LocalePreferences } from './LocalePreferences';
import { resolveRegionFormat, type RegionFormat } from './RegionFormat';
import { translateMessage } from './translateMessage';

/** A `msg`, or a function that returns one whose values are formatted for the reader's region. */
export type Message = MessageDescriptor | ((locale: Locale) => MessageDescriptor);

/** Words follow `language`. Separators, the currency's position and the clock follow `region`. */
export interface Locale {
  language: Language;
  region: RegionFormat;
  /** Translates `message` into `language`. */
  t: (message: Message) => string;
}

export function createLocale(language: Language, region: RegionFormat): Locale {
  const locale: Locale = {
    language,
    region,
    t: message =>
      translateMessage(typeof message === 'function' ? message(locale) : message, language),
  };
  return locale;
}

/** `chosenLanguage` is the one in Settings, or `null` to follow the phone. */
export function createScreenLocale(
  preferences: LocalePreferences,
  chosenLanguage: Language | null,
): Locale {
  return createLocale(
    chosenLanguage ?? selectLanguage(preferences),
    resolveRegionFormat(preferences),
  );
}

/** The same region in `language`. English keeps the spelling of `locale`, or takes the region's. */
export function deriveLocale(locale: Locale, language: BaseLanguage): Locale {
  if (getBaseLanguage(locale.language) === language) {
    return locale;
  }
  const { region } = locale;
  return createLocale(language === 'en' ? selectEnglishVariant(region.country) : language, region);
}
