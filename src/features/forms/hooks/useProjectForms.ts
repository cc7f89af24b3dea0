import { useMemo } from 'react';
import type { FormRow } from '../../../domain/entities/FormRow';
import type { JobProject } from '../../../domain/entities/JobProject';
import { together, useFormRows, useStoredProject, type Loadable } from '../../../hooks';
import { useStack } from '../../../navigation';
import { useFormRemoval } from './useFormRemoval';

export interface ProjectFormsModel {
  page: Loadable<{ project: JobProject; rows: FormRow[] }>;
  startForm(): void;
  openForm(formId: string): void;
  deleteForm(formId: string): void;
  goBack(): void;
}

export function useProjectForms(projectId: string): ProjectFormsModel {
  const stack = useStack();
  const all = useFormRows();
  const rows = useMemo(
    () => (all.complete ? all.data?.filter(row => row.projectId === projectId) : undefined),
    [all.complete, all.data, projectId],
  );
  return {
    page: together({ project: useStoredProject(projectId), rows: { ...all, data: rows } }),
    startForm: () => stack.navigate('NewForm', { projectId }),
    openForm: formId => stack.navigate('FormEditor', { formId }),
    deleteForm: useFormRemoval(),
    goBack: stack.goBack,
  };
}
