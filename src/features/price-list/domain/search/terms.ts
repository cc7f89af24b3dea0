import { buildSearchKey } from '../../../../domain/services/matchSuggestions';
import type { PriceFields, PriceKind } from '../PriceList';

/** These bound the size of the index. The rest of a description or a word is not matched. */
const maxTextLength = 200;
const maxWordLength = 20;

/** A term is one of these markers, then the initial of a PriceKind, then text. */
const markers = { wholeText: '=', wholeWord: '.', firstWordPrefix: '^', wordPrefix: '*' } as const;

const buildTerm = (marker: string, kind: PriceKind, text: string): string =>
  marker + kind[0] + text;

function hashText(text: string): number {
  let hash = 0;
  for (let index = 0; index < text.length; index++) {
    hash = (hash * 8191 + text.charCodeAt(index)) % 2_147_483_629;
  }
  return hash;
}

const splitWords = (text: string): string[] =>
  buildSearchKey(text.slice(0, maxTextLength))
    .split(' ')
    .filter(Boolean)
    .map(word => word.slice(0, maxWordLength));

const buildWholeTextTerm = (kind: PriceKind, words: string[]): string =>
  buildTerm(markers.wholeText, kind, hashText(words.join(' ')).toString(36));

/** Ignores the marker, so that all the terms of one typed word are in one bucket. */
export const getBucketIndex = (term: string, bucketCount: number): number =>
  hashText(term.slice(1)) % bucketCount;

/** Every term under which an entry is found. A term may occur twice. */
export function listEntryTerms({ kind, description, code }: PriceFields): string[] {
  const terms: string[] = [];
  for (const words of [description, code].filter(Boolean).map(splitWords)) {
    terms.push(buildWholeTextTerm(kind, words));
    words.forEach((word, wordIndex) => {
      terms.push(buildTerm(markers.wholeWord, kind, word));
      for (let length = 1; length <= word.length; length++) {
        const prefix = word.slice(0, length);
        terms.push(buildTerm(markers.wordPrefix, kind, prefix));
        if (wordIndex === 0) {
          terms.push(buildTerm(markers.firstWordPrefix, kind, prefix));
        }
      }
    });
  }
  return terms;
}

/**
 * The groups of terms that match `query`, best first. An entry matches a group if it has all of its
 * terms. Whole words rank above prefixes, so that "duct 1" is not hidden behind "duct 10".
 */
export function listQueryTermGroups(kind: PriceKind, query: string): string[][] {
  const words = splitWords(query);
  const wholeWords = words.map(word => buildTerm(markers.wholeWord, kind, word));
  const prefixes = words.map(word => buildTerm(markers.wordPrefix, kind, word));
  const firstWordPrefix = buildTerm(markers.firstWordPrefix, kind, words[0] ?? '');
  return [
    [buildWholeTextTerm(kind, words), ...wholeWords],
    [firstWordPrefix, ...wholeWords],
    [firstWordPrefix, ...prefixes.slice(1)],
    wholeWords,
    prefixes,
  ];
}
