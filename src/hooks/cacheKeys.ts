import type { QueryClient } from '@tanstack/react-query';
import type { RecordQueries } from '../application/RecordQueries';
import type { StoreChange } from '../domain/repositories/RecordStore';

export type Collection = 'forms' | 'projects';

/** What is cached. `followStores` says what each change replaces or makes stale. */
export const cacheKeys = {
  company: ['company'],
  counters: ['counters'],
  screenLanguage: ['screenLanguage'],
  record: (collection: Collection, id: string) => [collection, 'record', id] as const,
  rows: (collection: Collection) => [collection, 'rows'] as const,
  /** Something made for one visit to a screen, such as a preview, and never shown again. */
  visit: (id: string) => ['visit', id] as const,
  /** Cached only while a field that offers them has the focus. */
  suggestions: (category: string, formId: string) => ['suggestions', category, formId] as const,
  fileUri: (path: string) => ['fileUri', path] as const,
} as const;

/** Keeps the cache in step with the stores, so that no use case or screen has to. */
export function followStores(cache: QueryClient, queries: RecordQueries): () => void {
  const updateCache = (
    collection: Collection,
    { saved, removed, rowsChanged }: StoreChange<{ id: string }>,
  ): void => {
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
  };
  const stops = [
    queries.subscribeToForms(change => updateCache('forms', change)),
    queries.subscribeToProjects(change => updateCache('projects', change)),
    queries.subscribeToCompany(company => cache.setQueryData(cacheKeys.company, company)),
    queries.subscribeToScreenLanguage(language =>
      cache.setQueryData(cacheKeys.screenLanguage, language),
    ),
  ];
  return () => stops.forEach(stop => stop());
}
