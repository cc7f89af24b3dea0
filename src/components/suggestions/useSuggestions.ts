import { skipToken, useQuery } from '@tanstack/react-query';
import { priceSuggestionsToken, suggestionIndexToken } from '../../application/SuggestionIndex';
import {
  combineSuggestions,
  isSearchableQuery,
  matchSuggestions,
  maxMatchCount,
  selectUsefulCells,
} from '../../domain/services/matchSuggestions';
import type { Suggestion, SuggestionCategory } from '../../domain/Suggestion';
import { cacheKeys, useService } from '../../hooks';
import { useEditorScope } from '../editorScope';

const noSuggestions: Suggestion[] = [];

/** The previous matches stay while the next are read, so that the list does not flicker. */
function usePriceMatches(category: SuggestionCategory, query: string): Suggestion[] {
  const { formId } = useEditorScope();
  const source = useService(priceSuggestionsToken);
  const isEnabled = category !== 'crew' && isSearchableQuery(query);
  const { data = noSuggestions } = useQuery<Suggestion[]>({
    queryKey: [...cacheKeys.suggestions(category, formId), query],
    queryFn: isEnabled ? () => source.findSuggestions(category, query, maxMatchCount) : skipToken,
    placeholderData: previous => previous ?? noSuggestions,
    select: matches => (matches.length > 0 ? matches : noSuggestions),
    gcTime: 0,
  });
  return isEnabled ? data : noSuggestions;
}

/** Matches for `query` from the price list, then the other forms. A source that fails gives none. */
export function useSuggestions(
  category: SuggestionCategory,
  query: string,
  cellNames: readonly string[],
  isExcluded?: (text: string) => boolean,
): Suggestion[] {
  const { formId } = useEditorScope();
  const index = useService(suggestionIndexToken);
  const priceMatches = usePriceMatches(category, query);
  const { data: candidates = [] } = useQuery({
    queryKey: cacheKeys.suggestions(category, formId),
    queryFn: () => index.listSuggestions(category, formId),
    gcTime: 0,
    structuralSharing: false,
  });
  return combineSuggestions(
    selectUsefulCells(priceMatches, query, cellNames),
    matchSuggestions(candidates, query, cellNames, isExcluded),
  );
}
