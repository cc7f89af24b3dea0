import type { Company } from '../domain/entities/Company';
import type { FieldForm } from '../domain/entities/FieldForm';
import type { JobProject } from '../domain/entities/JobProject';
import type { FormDefinition } from '../domain/FormDefinition';
import type { Core } from './Core';

/** A form with all that it takes to show, sign or send it. */
export interface OpenedForm {
  form: FieldForm;
  definition: FormDefinition;
  project: JobProject;
  company: Company;
}

export type FormOpenDeps = Pick<Core, 'formStore' | 'projectStore' | 'companyStore' | 'catalog'>;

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
