import type { FormText } from './entities/FormText';

/** Form types that contribute to the same category share their suggestions. */
export type SuggestionCategory = 'item' | 'labour' | 'crew';

/** Text from the price list or an earlier form, offered as the completion of a text field. */
export interface Suggestion {
  text: string;
  /** Values of the other cells in its row, by cell name. */
  cells: Record<string, FormText | number | null>;
  /** Present if it is from the price list, and blank if that price has no code. */
  priceCode?: string;
}

/** What a form type contributes to one category. */
export interface SuggestionSource<Data> {
  category: SuggestionCategory;
  /** In row order. Entries with blank `text` are ignored; omit rows that look unfinished. */
  listSuggestions(data: Data): Suggestion[];
}

export interface PriceSuggestionSource {
  /** The best matches, in which each word of `query` starts a word of the description or code. */
  findSuggestions(
    category: 'item' | 'labour',
    query: string,
    maxCount: number,
  ): Promise<Suggestion[]>;
}
