import { useMemo } from 'react';
import type { OpenedForm } from '../application/openForm';
import { together, type Loadable } from './Loadable';
import { useCompany, useStoredForm, useStoredProject } from './storeQueries';
import { useService } from './useService';

/** A form as stored, with its definition, project and company, kept up to date. */
export function useOpenedForm(formId: string): Loadable<OpenedForm> {
  const { catalog } = useService('core');
  const stored = useStoredForm(formId);
  const parts = together({
    form: stored,
    project: useStoredProject(stored.data?.projectId),
    company: useCompany(),
  });
  const { form, project, company } = parts.data ?? {};
  const data = useMemo(
    () =>
      form && project && company && { form, project, company, definition: catalog.of(form.type) },
    [catalog, company, form, project],
  );
  return { ...parts, data };
}
