import type { OpenedForm } from '../domain/OpenedForm';
import type { Core } from './Core';

export type FormOpenDeps = Pick<Core, 'formStore' | 'projectStore' | 'companyStore' | 'catalog'>;

/** Reads a form as it is stored. Its session may hold newer changes. */
export async function openForm(
  { formStore, projectStore, companyStore, catalog }: FormOpenDeps,
  formId: string,
): Promise<OpenedForm> {
  const [form, company] = await Promise.all([formStore.get(formId), companyStore.get()]);
  return {
    form,
    company,
    definition: catalog.of(form.type),
    project: await projectStore.get(form.projectId),
  };
}
