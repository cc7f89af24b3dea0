import type { LocalePreferences } from '../../domain/locale';

/** The phone's language and region settings. Its members suit `useSyncExternalStore`. */
export interface LocalePreferenceSource {
  /** Returns the same object until a setting changes. */
  getPreferences: () => LocalePreferences;
  /** Calls `listener` whenever a setting may have changed. Returns a function that unsubscribes. */
  subscribe: (listener: () => void) => () => void;
}
