import type { LocalePreferenceSource } from '../../src/application/ports/LocalePreferenceSource';
import type { LocalePreferences } from '../../src/domain/locale';
import { deriveLocalePreferences } from './deriveLocalePreferences';

function readPreferences(): LocalePreferences {
  // Under the C locale Chromium reports `en-US@posix`, which `Intl` rejects.
  return deriveLocalePreferences(navigator.languages.map(tag => tag.replace(/@.*/, '')));
}

let preferences = readPreferences();
window.addEventListener('languagechange', () => {
  preferences = readPreferences();
});

export const browserLocalePreferences: LocalePreferenceSource = {
  getPreferences: () => preferences,
  subscribe(listener) {
    window.addEventListener('languagechange', listener);
    return () => window.removeEventListener('languagechange', listener);
  },
};
