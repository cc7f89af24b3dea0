import { setupI18n, type I18n, type MessageDescriptor, type Messages } from '@lingui/core';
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

// eslint-disable-next-line lingui/no-unlocalized-strings -- An escape sequence.
const escapedBackslash = '\\x5c';

const instances: Partial<Record<Language, I18n>> = {};

function createI18n(language: Language): I18n {
  const i18n = setupI18n({
    locale: language,
    messages: { [language]: catalogLoaders[language]() },
  });
  // Lets a release build, too, fall back to the English of a message that is not in the catalogue.
  return i18n.setMessagesCompiler(compileMessage);
}

/** Lingui decodes `\uXXXX` and `\xXX` in its result, so a backslash in a value must be escaped. */
function escapeValues(values: Record<string, unknown>): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      typeof value === 'string' ? value.replaceAll('\\', escapedBackslash) : value,
    ]),
  );
}

/** Prefer `Locale.t`. This is for code that has a language and no region. */
export function translateMessage(descriptor: MessageDescriptor, language: Language): string {
  const i18n = (instances[language] ??= createI18n(language));
  const { values } = descriptor;
  const escapedDescriptor = values ? { ...descriptor, values: escapeValues(values) } : descriptor;
  return i18n._(escapedDescriptor);
}
