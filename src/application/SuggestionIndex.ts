import { buildSearchKey, type IndexedSuggestion } from '../domain/services/matchSuggestions';
import { splitIntoChunks } from '../domain/services/splitIntoChunks';
import { oneLine } from '../domain/services/text';
import type {
  PriceSuggestionSource,
  SuggestionCategory,
  SuggestionSource,
} from '../domain/Suggestion';
import type { Core } from './Core';
import { createServiceToken } from './ServiceToken';

/** Per category: how many of the newest forms are read, and how many suggestions are kept. */
export const suggestionLimits = { formCount: 300, suggestionCount: 2000 } as const;

const readBatchSize = 20;

type FormCache = Map<string, Promise<IndexedSuggestion[]>>;

/**
 * Derives suggestions from the newest stored forms, on demand. It persists nothing, so it adds no
 * work to start-up or autosave, and it follows every edit, deletion and restore.
 */
export class SuggestionIndex {
  private readonly caches = new Map<SuggestionCategory, FormCache>();

  constructor(private readonly deps: Pick<Core, 'formStore' | 'catalog'>) {
    deps.formStore.subscribe(({ saved, removed }) =>
      [...saved.map(form => form.id), ...removed].forEach(formId => this.evictForm(formId)),
    );
  }

  /** Newest first. `openFormId` is excluded, because its autosaves hold half-typed text. */
  async listSuggestions(
    category: SuggestionCategory,
    openFormId: string,
  ): Promise<IndexedSuggestion[]> {
    const formIds = await this.listFormIds(category, openFormId);
    const cache = this.pruneCache(category, formIds);
    const distinct = new Map<string, IndexedSuggestion>();

    for (const batchIds of splitIntoChunks(readBatchSize, formIds)) {
      const batch = batchIds.map(formId => {
        const suggestions = cache.get(formId) ?? this.readSuggestions(category, formId);
        cache.set(formId, suggestions);
        return suggestions;
      });
      for (const suggestion of (await Promise.all(batch)).flat()) {
        const key = `${Object.keys(suggestion.cells)}:${suggestion.searchKey}`;
        distinct.set(key, distinct.get(key) ?? suggestion);
      }
      if (distinct.size >= suggestionLimits.suggestionCount) {
        break;
      }
    }
    return [...distinct.values()].slice(0, suggestionLimits.suggestionCount);
  }

  private findSource(
    category: SuggestionCategory,
    type: string,
  ): SuggestionSource<unknown> | undefined {
    return this.deps.catalog.of(type).suggestions?.find(source => source.category === category);
  }

  private async listFormIds(category: SuggestionCategory, openFormId: string): Promise<string[]> {
    const types = this.deps.catalog.all
      .map(({ type }) => type)
      .filter(type => this.findSource(category, type));
    return (await this.deps.formStore.allRows())
      .filter(row => types.includes(row.type) && row.id !== openFormId)
      .slice(0, suggestionLimits.formCount)
      .map(row => row.id);
  }

  private async readSuggestions(
    category: SuggestionCategory,
    formId: string,
  ): Promise<IndexedSuggestion[]> {
    // An unreadable form contributes nothing, and is read again on the next call.
    const form = await this.deps.formStore.get(formId).catch(() => this.evictForm(formId));
    if (!form) {
      return [];
    }
    return (this.findSource(category, form.type)?.listSuggestions(form.data) ?? [])
      .map(({ text, cells }) => ({ text: oneLine(text), cells, searchKey: buildSearchKey(text) }))
      .filter(({ text }) => text)
      .reverse();
  }

  private pruneCache(category: SuggestionCategory, formIds: string[]): FormCache {
    const entries = [...(this.caches.get(category) ?? [])];
    const cache = new Map(entries.filter(([formId]) => formIds.includes(formId)));
    this.caches.set(category, cache);
    return cache;
  }

  private evictForm(formId: string): void {
    this.caches.forEach(cache => cache.delete(formId));
  }
}

export const suggestionIndexToken = createServiceToken(
  'suggestionIndex',
  core => new SuggestionIndex(core),
);

/** The app's wiring provides it, from the price list. */
export const priceSuggestionsToken = createServiceToken<PriceSuggestionSource>('priceSuggestions');
