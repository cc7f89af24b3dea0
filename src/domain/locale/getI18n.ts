import { setupI18n, type I18n, type Messages } from '@lingui/core';
import { compileMessage } from '@lingui/message-utils/compileMessage';
import { messages as canadianMessages } from '../../locales/en';
import { messages as usMessages } from '../../locales/en-US';
import { messages as spanishMessages } from '../../locales/es';
import { messages as frenchMessages } from '../../locales/fr';
import type { Language } from './Language';

/** Metro inlines each import at its use, so a catalogue is parsed only when its loader runs. */
const catalogLoaders: Record<Language, () => Messages> = {
  en: () => canadianMessages,
  'en-US': () => usMessages,
  es: () => spanishMessages,
  fr: () => frenchMessages,
};

const instances: Partial<Record<Language, I18n>> = {};

function createI18n(language: Language): I18n {
  const i18n = setupI18n({
    locale: language,
    messages: { [language]: catalogLoaders[language]() },
  });
  // Lets a release build, too, fall back to the English of a message that is not in the catalogue.
  return i18n.setMessagesCompiler(compileMessage);
}

/** Returns the shared instance for `language`. Never activate another language on it. */
export function getI18n(language: Language): I18n {
  return (instances[language] ??= createI18n(language));
}
