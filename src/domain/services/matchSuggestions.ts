import type { Suggestion } from '../Suggestion';
import { foldText, oneLine } from './text';

const minQueryLength = 2;
/** From each of the price list and the earlier forms. */
export const maxMatchCount = 3;

export interface IndexedSuggestion extends Suggestion {
  /** `buildSearchKey(text)`, computed once so that a keystroke only compares strings. */
  searchKey: string;
}

/** Normalizes case, accents and separators, and puts a space before every word. */
export const buildSearchKey = (text: string): string =>
  ` ${oneLine(foldText(text).replace(/[-,()]/g, ' '))}`;

export const isSearchableQuery = (query: string): boolean =>
  buildSearchKey(query).trim().length >= minQueryLength;

/** Keeps the non-blank cells that are named in `cellNames`, and drops a match that adds nothing to `query`. */
export function selectUsefulCells(
  matches: Suggestion[],
  query: string,
  cellNames: readonly string[],
): Suggestion[] {
  return matches
    .map(({ text, cells, priceCode }) => {
      const entries = Object.entries(cells).filter(
        ([name, value]) => cellNames.includes(name) && value !== null && value !== '',
      );
      return { text, cells: Object.fromEntries(entries), priceCode };
    })
    .filter(({ text, cells }) => text !== query.trim() || Object.keys(cells).length > 0);
}

/**
 * Returns the best few `candidates` (newest first) in which each word of `query` starts a word.
 * Among equal texts the newest that has all of `cellNames` wins, so cells never mix two rows.
 */
export function matchSuggestions(
  candidates: readonly IndexedSuggestion[],
  query: string,
  cellNames: readonly string[],
  isExcluded?: (text: string) => boolean,
): Suggestion[] {
  if (!isSearchableQuery(query)) {
    return [];
  }
  const queryKey = buildSearchKey(query);
  const words = queryKey.trim().split(' ');
  const hasAllCells = ({ cells }: Suggestion): boolean => cellNames.every(name => name in cells);

  const matchesByKey = new Map<string, IndexedSuggestion>();
  for (const candidate of candidates) {
    if (words.every(word => candidate.searchKey.includes(` ${word}`))) {
      const newer = matchesByKey.get(candidate.searchKey);
      if (!newer || (!hasAllCells(newer) && hasAllCells(candidate))) {
        matchesByKey.set(candidate.searchKey, candidate);
      }
    }
  }

  const matches = [...matchesByKey.values()].filter(({ text }) => !isExcluded?.(text));
  const rankedMatches = [
    ...matches.filter(({ searchKey }) => searchKey.startsWith(queryKey)),
    ...matches.filter(({ searchKey }) => !searchKey.startsWith(queryKey)),
  ];
  return selectUsefulCells(rankedMatches.slice(0, maxMatchCount), query, cellNames);
}

/**
 * Puts `priceMatches` first, and drops a form's older price for the same text. One match from the
 * forms always fits, since a long price list matches almost any query.
 */
export function combineSuggestions(
  priceMatches: Suggestion[],
  formMatches: Suggestion[],
): Suggestion[] {
  const listedKeys = priceMatches.map(({ text }) => buildSearchKey(text));
  const unlistedMatches = formMatches.filter(
    ({ text }) => !listedKeys.includes(buildSearchKey(text)),
  );
  return [...priceMatches, ...unlistedMatches].slice(0, maxMatchCount + 1);
}
