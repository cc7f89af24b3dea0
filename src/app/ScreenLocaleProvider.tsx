import { useMemo, useSyncExternalStore, type ReactNode } from 'react';
import { localePreferencesToken } from '../application/sharedTokens';
import { createScreenLocale } from '../domain/locale';
import { LocaleContext, useScreenLanguage, useService } from '../hooks';

/** Renders nothing until the stored language is read, so that no screen starts in another one. */
export function ScreenLocaleProvider({ children }: { children: ReactNode }): ReactNode {
  const { subscribe, getPreferences } = useService(localePreferencesToken);
  const preferences = useSyncExternalStore(subscribe, getPreferences);
  const { data: chosenLanguage = null, isPending } = useScreenLanguage();
  const locale = useMemo(
    () => createScreenLocale(preferences, chosenLanguage),
    [chosenLanguage, preferences],
  );

  return !isPending && <LocaleContext.Provider value={locale}>{children}</LocaleContext.Provider>;
}
