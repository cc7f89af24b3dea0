import type { Suggestion } from '../Suggestion';
import { foldText, oneLine } from './text';

const minQueryLength = 2;
const maxMatchCount = 3;

export interface IndexedSuggestion extends Suggestion {
  /** `buildSearchKey(text)`, computed once so that a keystroke only compares strings. */
  searchKey: string;
}

/** Normalizes case, accents and separators, and puts a space before every word. */
export const buildSearchKey = (text: string): string =>
  ` ${oneLine(foldText(text).replace(/[-,()]/g, ' '))}`;

/** Keeps the non-blank cells that are named in `cellNames`. */
function selectCells({ text, cells }: Suggestion, cellNames: readonly string[]): Suggestion {
  const entries = Object.entries(cells).filter(
    ([name, value]) => cellNames.includes(name) && value !== null && value !== '',
  );
  return { text, cells: Object.fromEntries(entries) };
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
  const queryKey = buildSearchKey(query);
  if (queryKey.trim().length < minQueryLength) {
    return [];
  }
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
  return [
    ...matches.filter(({ searchKey }) => searchKey.startsWith(queryKey)),
    ...matches.filter(({ searchKey }) => !searchKey.startsWith(queryKey)),
  ]
    .slice(0, maxMatchCount)
    .map(match => selectCells(match, cellNames))
    .filter(({ text, cells }) => text !== query.trim() || Object.keys(cells).length > 0);
}
