import { foldText } from '../services/text';

/** Terms and query words are both cut to this length, so a longer word still matches. */
const maxTermLength = 24;

/** Digits or letters. Thai, Lao, Japanese and Chinese have no spaces, so each character is a token. */
const tokenPattern = /[\u0e00-\u0eff\u3040-\u30ff\u3400-\u9fff]|\p{N}+|[\p{L}\p{M}]+/gu;

/** A space beside a digit does not end a phrase, so "RTU 2", "RTU-2" and "RTU2" are the same. */
const phraseSeparatorPattern = /(?<!\d)\s+(?!\d)/;

const normalizeText = (text: string): string => foldText(text).replaceAll('×', 'x');

const matchTokens = (normalizedText: string): string[] => normalizedText.match(tokenPattern) ?? [];

const stripLeadingZeros = (token: string): string => token.replace(/^0+(?=\d)/, '');

/** The runs of letters and of digits in `text`, without case or accents. */
export const splitIntoTokens = (text: string): string[] => matchTokens(normalizeText(text));

export const joinTokens = (tokens: string[]): string => tokens.join('').slice(0, maxTermLength);

/** Gives `sn48a`, `48a` and `a` for "SN-48A", so that a search can start at any token. */
function listSuffixes(tokens: string[]): string[] {
  const phrase = tokens.join('');
  let offset = 0;
  return tokens.map(token => {
    const suffix = phrase.slice(offset, offset + maxTermLength);
    offset += token.length;
    return suffix;
  });
}

/** A query word matches `text` if it starts one of these terms. They may repeat. */
export function extractTerms(text: string): string[] {
  return normalizeText(text)
    .split(phraseSeparatorPattern)
    .flatMap(phrase => {
      const tokens = matchTokens(phrase);
      return phrase.includes('0')
        ? [...listSuffixes(tokens), ...listSuffixes(tokens.map(stripLeadingZeros))]
        : listSuffixes(tokens);
    });
}

/** A term that stands for a key or an id, whose words are looked up when a search runs. */
export const buildTagTerm = (category: 'project' | 'type' | 'text', ...keys: string[]): string =>
  `@${[category, ...keys].join(':')}`;

/** The same term for "RFI-0002", "rfi 2" and "RFI2". */
export const buildNumberTerm = (tokens: string[]): string =>
  `#${tokens.map(stripLeadingZeros).join('')}`;

/** Each distinct term between spaces, so that `includes` tests a prefix or a whole term. */
export const serializeTerms = (terms: string[]): string => ` ${[...new Set(terms)].join(' ')} `;

/** For each word of a query, the substrings of which serialized terms must hold at least one. */
export type SearchCondition = string[][];

export const buildPrefixPattern = (prefix: string): string => ` ${prefix}`;

export const buildExactPattern = (term: string): string => ` ${term} `;

export const matchesCondition = (serializedTerms: string, condition: SearchCondition): boolean =>
  condition.every(patterns => patterns.some(pattern => serializedTerms.includes(pattern)));
