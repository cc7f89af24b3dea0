import { useQuery } from '@tanstack/react-query';
import { suggestionIndexToken } from '../../application/SuggestionIndex';
import { matchSuggestions } from '../../domain/services/matchSuggestions';
import type { Suggestion, SuggestionCategory } from '../../domain/Suggestion';
import { cacheKeys, useService } from '../../hooks';
import { useEditorScope } from '../editorScope';

/** Matches for `query` from the other forms. Empty while they load, and if they cannot be read. */
export function useSuggestions(
  category: SuggestionCategory,
  query: string,
  cellNames: readonly string[],
  isExcluded?: (text: string) => boolean,
): Suggestion[] {
  const { formId } = useEditorScope();
  const index = useService(suggestionIndexToken);
  const { data: candidates = [] } = useQuery({
    queryKey: cacheKeys.suggestions(category, formId),
    queryFn: () => index.listSuggestions(category, formId),
    gcTime: 0,
    structuralSharing: false,
  });
  return matchSuggestions(candidates, query, cellNames, isExcluded);
}
