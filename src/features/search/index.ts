export { rankMatches, type SearchResults } from './domain/SearchResults';
export { useFormSearch } from './hooks/useFormSearch';
