import type { Core } from '../../../application/Core';
import { createServiceToken } from '../../../application/ServiceToken';
import type { Locale } from '../../../domain/locale';
import { matchesCondition } from '../../../domain/search/searchTerms';
import { buildNumberCondition, buildTextCondition } from '../domain/searchConditions';
import type { SearchResults } from '../domain/SearchResults';
import { FormScanner } from './FormScanner';
import { SearchCache } from './SearchCache';

const exactNumberRank = -1;

interface SearchOptions {
  /** Once aborted, the search rejects with CancelledError. */
  signal?: AbortSignal;
  /** Called once, with the newest matches, before older forms are searched. */
  onFirstResults?(results: SearchResults): void;
}

/** Finds forms by the start of any word on them, by their project or by their type's name. */
export class SearchFormsUseCase {
  private readonly cache: SearchCache;

  constructor(private readonly deps: Pick<Core, 'formStore' | 'projectStore' | 'catalog'>) {
    this.cache = new SearchCache(deps);
  }

  async execute(
    text: string,
    locale: Locale,
    { signal, onFirstResults }: SearchOptions = {},
  ): Promise<SearchResults> {
    const { formStore, projectStore } = this.deps;
    const [rows, projects] = await Promise.all([formStore.allRows(), projectStore.allRows()]);
    const scanner = new FormScanner(this.deps, this.cache, rows, signal);
    const ranks = new Map<string, number>();
    const addRanks = (newRanks: [formId: string, rank: number][]): void => {
      const isFirst = ranks.size === 0;
      newRanks.forEach(([formId, rank]) => ranks.set(formId, ranks.get(formId) ?? rank));
      if (isFirst) {
        onFirstResults?.({ ranks: new Map(ranks), state: 'searching' });
      }
    };

    const numberCondition = buildNumberCondition(text);
    if (numberCondition) {
      await scanner.scanForms(numberCondition, entries =>
        addRanks(entries.map(({ formId }) => [formId, exactNumberRank])),
      );
    }

    // A form's number is one word. As two, "rfi 2" would find every RFI of job 2614.
    const words = ranks.size > 0 ? text.replace(/\s/g, '') : text;
    const condition = buildTextCondition(words, this.cache.listLabels(projects, locale));
    const countMissingWords = (terms: string): number =>
      condition.filter(patterns => !matchesCondition(terms, [patterns])).length;
    await scanner.scanForms(condition, entries =>
      addRanks(
        entries.map(({ formId, headingTerms }) => [formId, countMissingWords(headingTerms)]),
      ),
    );
    return { ranks, state: scanner.isIncomplete ? 'indexing' : 'complete' };
  }
}

export const searchFormsToken = createServiceToken(
  'searchForms',
  core => new SearchFormsUseCase(core),
);
