import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Company } from '../domain/entities/Company';
import type { FieldForm } from '../domain/entities/FieldForm';
import type { FormRow } from '../domain/entities/FormRow';
import type { JobProject, ProjectListing } from '../domain/entities/JobProject';
import type { Counters } from '../domain/repositories/FormStore';
import { cacheKeys } from './cacheKeys';
import type { Loadable } from './Loadable';
import { useService } from './useService';

export function useCompany(): UseQueryResult<Company> {
  const { companyStore } = useService('core');
  return useQuery({ queryKey: cacheKeys.company, queryFn: () => companyStore.get() });
}

/** Read afresh by each screen that shows them. */
export function useCounters(): UseQueryResult<Counters> {
  const { formStore } = useService('core');
  return useQuery({ queryKey: cacheKeys.counters, queryFn: () => formStore.counters(), gcTime: 0 });
}

export function useStoredForm(id: string): UseQueryResult<FieldForm> {
  const { formStore } = useService('core');
  return useQuery({ queryKey: cacheKeys.record('forms', id), queryFn: () => formStore.get(id) });
}

export function useStoredProject(id: string | undefined): UseQueryResult<JobProject> {
  const { projectStore } = useService('core');
  return useQuery({
    queryKey: cacheKeys.record('projects', id ?? ''),
    queryFn: id ? () => projectStore.get(id) : skipToken,
  });
}

/** Every project, newest first, archived ones included. */
export function useProjectDirectory(): UseQueryResult<ProjectListing[]> {
  const { projectStore } = useService('core');
  return useQuery({
    queryKey: cacheKeys.rows('projects'),
    queryFn: () => projectStore.allRows(),
    structuralSharing: false,
  });
}

export interface FormRows extends Loadable<FormRow[]> {
  /** False while only the newest rows have been read. */
  complete: boolean;
}

/** Newest first: a screenful at once, then all. A covered screen waits until it shows again. */
export function useFormRows(): FormRows {
  const { formStore } = useService('core');
  const options = { subscribed: useIsFocused(), structuralSharing: false };
  const recent = useQuery({
    ...options,
    queryKey: [...cacheKeys.rows('forms'), 'recent'],
    queryFn: () => formStore.recentRows(),
  });
  const all = useQuery({
    ...options,
    queryKey: [...cacheKeys.rows('forms'), 'all'],
    queryFn: () => formStore.allRows(),
    enabled: recent.isSuccess,
  });
  const error = recent.error ?? all.error;
  return {
    data: error ? undefined : (all.data ?? recent.data),
    complete: all.data !== undefined,
    error,
    refetch: (recent.error ? recent : all).refetch,
  };
}
