import type { I18n } from '@lingui/core';
import { getI18n } from './getI18n';
import type { Language } from './Language';
import type { RegionFormat } from './RegionFormat';

/** Words follow `language`. Separators, the currency's position and the clock follow `region`. */
export interface Locale {
  language: Language;
  i18n: I18n;
  region: RegionFormat;
}

export function createLocale(language: Language, region: RegionFormat): Locale {
  return { language, i18n: getI18n(language), region };
}
