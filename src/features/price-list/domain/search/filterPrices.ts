import { buildSearchKey } from '../../../../domain/services/matchSuggestions';
import type { PriceEntry, PriceKind } from '../PriceList';

export interface SearchablePrice {
  entry: PriceEntry;
  searchKey: string;
  sortKey: string;
}

/** An edit replaces one entry, so the keys of the others are reused. */
const searchableByEntry = new WeakMap<PriceEntry, SearchablePrice>();

function getSearchablePrice(entry: PriceEntry): SearchablePrice {
  let searchable = searchableByEntry.get(entry);
  if (!searchable) {
    const searchKey = buildSearchKey(`${entry.description} ${entry.code}`);
    searchable = {
      entry,
      searchKey,
      sortKey: searchKey.replace(/\d+/g, digits => digits.padStart(6, '0')),
    };
    searchableByEntry.set(entry, searchable);
  }
  return searchable;
}

/** By description, with "Duct 6" before "Duct 10". */
export const sortPrices = (entries: PriceEntry[]): SearchablePrice[] =>
  entries
    .map(getSearchablePrice)
    .sort(
      (first, second) =>
        Number(first.sortKey > second.sortKey) - Number(first.sortKey < second.sortKey),
    );

/** Keeps the entries of `kind` whose description or code contains every word of `query`. */
export function filterPrices(
  prices: SearchablePrice[],
  query: string,
  kind: PriceKind | 'all',
): PriceEntry[] {
  const words = buildSearchKey(query).split(' ').filter(Boolean);
  return prices
    .filter(
      ({ entry, searchKey }) =>
        (kind === 'all' || entry.kind === kind) && words.every(word => searchKey.includes(word)),
    )
    .map(({ entry }) => entry);
}
