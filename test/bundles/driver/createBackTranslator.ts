import { messages as englishMessages } from '../../../src/locales/en';
import { messages as spanishMessages } from '../../../src/locales/es';
import { messages as frenchMessages } from '../../../src/locales/fr';

const catalogs = { es: spanishMessages, fr: frenchMessages };
export type TranslatedLanguage = keyof typeof catalogs;

/** A compiled message is a list of literals, `[placeholder]` and `[placeholder, 'plural', cases]`. */
function selectPluralCase(tokens, pluralCase) {
  return [tokens]
    .flat()
    .flatMap(token =>
      Array.isArray(token) && token[1] === 'plural'
        ? [token[2][pluralCase]].flat().map(inner => (inner === '#' ? [token[0]] : inner))
        : [token],
    );
}

const escapeLiteral = (text: string): string => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

function createRule(englishTokens, translatedTokens) {
  const source = translatedTokens
    .map(token => (Array.isArray(token) ? `(?<${token[0]}>.+?)` : escapeLiteral(token)))
    .join('');
  const literalLength = translatedTokens.filter(token => !Array.isArray(token)).join('').length;
  return { englishTokens, literalLength, pattern: new RegExp(`^${source}$`) };
}

/** Returns a function from displayed text to each English text that it may translate, likeliest first. */
export function createBackTranslator(language: TranslatedLanguage): (text: string) => string[] {
  const rules = Object.keys(englishMessages)
    .flatMap(id =>
      ['one', 'other'].map(pluralCase =>
        createRule(
          selectPluralCase(englishMessages[id], pluralCase),
          selectPluralCase(catalogs[language][id], pluralCase),
        ),
      ),
    )
    .sort((first, second) => second.literalLength - first.literalLength);
  const cache = new Map<string, string[]>();

  function findCandidates(text: string): string[] {
    const wholeMatches = rules.flatMap(({ pattern, englishTokens }) => {
      const match = pattern.exec(text);
      return match
        ? englishTokens
            .map(token => (Array.isArray(token) ? translateBack(match.groups[token[0]])[0] : token))
            .join('')
        : [];
    });
    const parts = text.split(/( · |\n|^\d+\. )/).filter(Boolean);
    const joinedParts =
      parts.length > 1 ? parts.map(part => translateBack(part)[0]).join('') : text;
    return [...new Set([...wholeMatches, joinedParts, text])];
  }

  function translateBack(text: string): string[] {
    if (!cache.has(text)) {
      cache.set(text, findCandidates(text));
    }
    return cache.get(text);
  }
  return translateBack;
}
