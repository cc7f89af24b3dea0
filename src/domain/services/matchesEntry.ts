import type { BuiltInText, FormText } from '../entities/FormText';
import { languages } from '../locale';
import type { Vocabulary } from '../Vocabulary';
import { createTextResolver } from './builtInText';
import { foldText, oneLine } from './text';

/** Whether `text` is `entry`, or was typed with its words in any language, case and accents aside. */
export function matchesEntry(text: FormText, entry: BuiltInText, vocabulary: Vocabulary): boolean {
  if (typeof text !== 'string') {
    return text.key === entry.key;
  }
  const foldedText = foldText(oneLine(text));
  return languages.some(
    language =>
      foldText(createTextResolver({ vocabularies: [vocabulary] }, language)(entry)) === foldedText,
  );
}
