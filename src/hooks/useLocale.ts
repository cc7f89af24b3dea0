import { createContext, useContext } from 'react';
import type { Locale } from '../domain/locale';

/** The app provides the screens' locale, and the signature pad its signer's. */
export const LocaleContext = createContext<Locale | null>(null);

/** The one way from UI code to translations and regional formats. */
export function useLocale(): Locale {
  const locale = useContext(LocaleContext);
  if (!locale) {
    throw new Error('useLocale needs a LocaleContext above it');
  }
  return locale;
}
