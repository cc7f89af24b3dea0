import isEqual from 'fast-deep-equal';
import { AppState } from 'react-native';
import {
  getCountry,
  getLocales,
  getNumberFormatSettings,
  uses24HourClock,
} from 'react-native-localize';
import type { LocalePreferenceSource } from '../../application/ports/LocalePreferenceSource';
import type { LocalePreferences } from '../../domain/locale';

/** On both platforms the library replaces the region `419`, Latin America, with `UN`. */
function restoreRegionCode(tagOrCountry: string): string {
  return tagOrCountry.replace(/\bUN$/, '419');
}

function readPreferences(): LocalePreferences {
  return {
    languageTags: getLocales().map(({ languageTag }) => restoreRegionCode(languageTag)),
    country: restoreRegionCode(getCountry()),
    ...getNumberFormatSettings(),
    uses24HourClock: uses24HourClock(),
  };
}

let cachedPreferences: LocalePreferences | undefined;

export const deviceLocalePreferences: LocalePreferenceSource = {
  getPreferences() {
    const preferences = readPreferences();
    if (!cachedPreferences || !isEqual(preferences, cachedPreferences)) {
      cachedPreferences = preferences;
    }
    return cachedPreferences;
  },

  // The library has no change event. The settings change while the app is in the background.
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  },
};
