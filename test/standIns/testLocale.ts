import { deriveLocalePreferences } from '../../dev/standIns/deriveLocalePreferences';
import {
  createLocale,
  resolveRegionFormat,
  selectLanguage,
  type Language,
  type LocalePreferences,
} from '../../src/domain/locale';

/** Returns the locale of a phone set to `languageTag`, optionally in another `language`. */
export function createTestLocale(languageTag = 'en-CA', language?: Language) {
  const preferences = deriveLocalePreferences([languageTag]);
  return createLocale(language ?? selectLanguage(preferences), resolveRegionFormat(preferences));
}

/** That of a new test phone. */
export const testLocale = createTestLocale();

/** Replaces the `message` of each field problem or review item with its English. */
export const translateItems = items =>
  items.map(item => ({ ...item, message: testLocale.t(item.message) }));

/** A `LocalePreferenceSource` that starts in Canadian English. */
export function createMemoryLocalePreferences() {
  const listeners = new Set<() => void>();
  let preferences = deriveLocalePreferences(['en-CA']);
  return {
    getPreferences: () => preferences,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setLocale(languageTag: string, overrides: Partial<LocalePreferences> = {}) {
      preferences = { ...deriveLocalePreferences([languageTag]), ...overrides };
      listeners.forEach(listener => listener());
    },
  };
}
