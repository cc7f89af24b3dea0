import { LocaleContext } from '../../src/hooks';
import { testLocale } from './testLocale';

/** For a component that is rendered outside the app. */
export function TestLocaleProvider({ children }) {
  return <LocaleContext.Provider value={testLocale}>{children}</LocaleContext.Provider>;
}
