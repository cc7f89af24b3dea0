import type { QueryClient } from '@tanstack/react-query';
import type { Stores } from '../application/Core';
import type { RecordStore } from '../domain/repositories/RecordStore';

export type Collection = 'forms' | 'projects';

/** What is cached. `followStores` says what each change replaces or makes stale. */
export const cacheKeys = {
  company: ['company'],
  counters: ['counters'],
  record: (collection: Collection, id: string) => [collection, 'record', id] as const,
  rows: (collection: Collection) => [collection, 'rows'] as const,
  /** Something made for one visit to a screen, such as a preview, and never shown again. */
  visit: (id: string) => ['visit', id] as const,
  /** Cached only while a field that offers them has the focus. */
  suggestions: (category: string, formId: string) => ['suggestions', category, formId] as const,
  fileUri: (path: string) => ['fileUri', path] as const,
} as const;

/** Keeps the cache in step with the stores, so that no use case or screen has to. */
export function followStores(cache: QueryClient, stores: Stores): () => void {
  const follow = <Item extends { id: string }, Row>(
    collection: Collection,
    store: RecordStore<Item, Row>,
  ): (() => void) =>
    store.subscribe(({ saved, removed, rowsChanged }) => {
      for (const item of saved) {
        const key = cacheKeys.record(collection, item.id);
        if (cache.getQueryState(key)) {
          cache.setQueryData(key, item);
        }
      }
      for (const id of removed) {
        cache.invalidateQueries({
          queryKey: cacheKeys.record(collection, id),
          refetchType: 'none',
        });
      }
      if (rowsChanged) {
        cache.invalidateQueries({ queryKey: cacheKeys.rows(collection) });
      }
    });

  const stops = [
    follow('forms', stores.formStore),
    follow('projects', stores.projectStore),
    stores.companyStore.subscribe(company => cache.setQueryData(cacheKeys.company, company)),
  ];
  return () => stops.forEach(stop => stop());
}
