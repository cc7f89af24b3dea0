import { useIsFocused } from '@react-navigation/native';
import { useEffect, useReducer, useState } from 'react';
import { rebuildIndexToken } from '../../../application/maintenanceTokens';
import { recordQueriesToken } from '../../../application/RecordQueries';
import { useLocale, useService, type Loadable } from '../../../hooks';
import { searchFormsToken } from '../application/SearchFormsUseCase';
import type { SearchResults } from '../domain/SearchResults';

type SearchOutcome = Omit<Loadable<SearchResults>, 'refetch'>;

const noOutcome: SearchOutcome = { data: undefined, error: null };

/**
 * Searches for `text`, and again whenever a form changes. The results of the previous text stay
 * until the next arrive. A blank `text` has none.
 */
export function useFormSearch(text: string): Loadable<SearchResults> {
  const locale = useLocale();
  const searchForms = useService(searchFormsToken);
  const rebuildIndex = useService(rebuildIndexToken);
  const { subscribeToForms } = useService(recordQueriesToken);
  const [outcome, setOutcome] = useState(noOutcome);
  const [runCount, refetch] = useReducer((count: number) => count + 1, 0);
  const isBlank = text.trim() === '';
  const isActive = useIsFocused() && !isBlank;
  if (isBlank && outcome !== noOutcome) {
    setOutcome(noOutcome);
  }

  useEffect(() => (isActive ? subscribeToForms(refetch) : undefined), [isActive, subscribeToForms]);

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const controller = new AbortController();
    const { signal } = controller;
    const showResults = (data: SearchResults): unknown =>
      signal.aborted || setOutcome({ data, error: null });
    searchForms
      .execute(text, locale, { signal, onFirstResults: showResults })
      .then(showResults, error => signal.aborted || setOutcome({ data: undefined, error }));
    return () => controller.abort();
  }, [isActive, locale, runCount, searchForms, text]);

  useEffect(() => {
    if (outcome.data?.state === 'indexing') {
      // The store announces the end of the pass, which repeats the search. If the pass fails, the
      // notice stays and the next launch resumes it.
      rebuildIndex.execute().catch(() => undefined);
    }
  }, [outcome, rebuildIndex]);

  return { ...outcome, refetch };
}
