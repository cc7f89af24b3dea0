export { rankMatches, type SearchResults } from './domain/SearchResults';
export { useBacklogIndexing } from './hooks/useBacklogIndexing';
export { useFormSearch } from './hooks/useFormSearch';
