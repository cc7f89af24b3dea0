import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { recordQueriesToken } from '../application/RecordQueries';
import type { Company } from '../domain/entities/Company';
import type { FormRow } from '../domain/entities/FormRow';
import type { JobProject, ProjectListing } from '../domain/entities/JobProject';
import type { Language } from '../domain/locale';
import type { Counters } from '../domain/repositories/FormStore';
import { minRecentRowCount } from '../domain/repositories/RecordStore';
import { cacheKeys } from './cacheKeys';
import type { Loadable } from './Loadable';
import { useService } from './useService';

export function useCompany(): UseQueryResult<Company> {
  const queries = useService(recordQueriesToken);
  return useQuery({ queryKey: cacheKeys.company, queryFn: queries.getCompany });
}

/** The language chosen in Settings, or `null` to follow the phone. */
export function useScreenLanguage(): UseQueryResult<Language | null> {
  const queries = useService(recordQueriesToken);
  return useQuery({ queryKey: cacheKeys.screenLanguage, queryFn: queries.getScreenLanguage });
}

/** Read afresh by each screen that shows them. */
export function useCounters(): UseQueryResult<Counters> {
  const queries = useService(recordQueriesToken);
  return useQuery({ queryKey: cacheKeys.counters, queryFn: queries.getCounters, gcTime: 0 });
}

export function useStoredProject(id: string | undefined): UseQueryResult<JobProject> {
  const queries = useService(recordQueriesToken);
  return useQuery({
    queryKey: cacheKeys.record('projects', id ?? ''),
    queryFn: id ? () => queries.getProject(id) : skipToken,
  });
}

/** Every project, newest first, archived ones included. */
export function useProjectDirectory(): UseQueryResult<ProjectListing[]> {
  const queries = useService(recordQueriesToken);
  return useQuery({
    queryKey: cacheKeys.rows('projects'),
    queryFn: queries.listProjectRows,
    structuralSharing: false,
  });
}

export interface FormRows extends Loadable<FormRow[]> {
  /** False while only the newest rows have been read. */
  complete: boolean;
}

/**
 * Newest first: a screenful at once, then all. A covered screen waits until it shows again.
 * While `defersOlderRows` is true no older page is read, so that none delays the first draw.
 */
export function useFormRows({ defersOlderRows = false } = {}): FormRows {
  const queries = useService(recordQueriesToken);
  const options = { subscribed: useIsFocused(), structuralSharing: false };
  const recent = useQuery({
    ...options,
    queryKey: [...cacheKeys.rows('forms'), 'recent'],
    queryFn: queries.listRecentFormRows,
  });
  const all = useQuery({
    ...options,
    queryKey: [...cacheKeys.rows('forms'), 'all'],
    queryFn: queries.listFormRows,
    enabled: recent.isSuccess && (!defersOlderRows || recent.data.length < minRecentRowCount),
  });
  const error = recent.error ?? all.error;
  return {
    data: error ? undefined : (all.data ?? recent.data),
    complete: all.data !== undefined,
    error,
    refetch: (recent.error ? recent : all).refetch,
  };
}
