import type { FieldForm } from '../entities/FieldForm';
import { isBuiltInText, type FormText, type SignedWording } from '../entities/FormText';
import type { FormDefinition } from '../FormDefinition';
import { languages, translateMessage, type Language } from '../locale';

/** Returns the words to show for typed or built-in text. */
export type TextResolver = (text: FormText) => string;

type VocabularySource = Pick<FormDefinition, 'vocabularies'>;

/** `signedWording` takes precedence over the catalogue. A key that neither has is shown as it is. */
export function createTextResolver(
  { vocabularies = [] }: VocabularySource,
  language: Language,
  signedWording: SignedWording = {},
): TextResolver {
  return text => {
    if (typeof text === 'string') {
      return text;
    }
    const { key } = text;
    const message = vocabularies.find(({ messages }) => messages.has(key))?.messages.get(key);
    return signedWording[key]?.[language] ?? (message ? translateMessage(message, language) : key);
  };
}

function listBuiltInKeys(value: unknown): string[] {
  if (isBuiltInText(value)) {
    return [value.key];
  }
  return typeof value === 'object' && value !== null
    ? Object.values(value).flatMap(listBuiltInKeys)
    : [];
}

/** Every built-in text in the form's data, in every language. Wording that is already signed stays. */
export function captureWording(
  { data, signedWording }: Pick<FieldForm, 'data' | 'signedWording'>,
  definition: VocabularySource,
): SignedWording {
  const wording: SignedWording = {};
  const keys = new Set(listBuiltInKeys(data));
  for (const language of languages) {
    const resolveText = createTextResolver(definition, language, signedWording);
    for (const key of keys) {
      wording[key] = { ...wording[key], [language]: resolveText({ key }) };
    }
  }
  return wording;
}
