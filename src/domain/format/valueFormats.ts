import { companySchema, type Company } from '../entities/Company';
import type { FieldForm } from '../entities/FieldForm';
import { projectSchema, type JobProject } from '../entities/JobProject';
import type { FormCatalog } from '../FormCatalog';
import type { ValueFormat } from './codec';

export const companyFormat: ValueFormat<Company> = {
  noun: 'company profile',
  kind: 'company',
  schema: companySchema,
};

export const projectFormat: ValueFormat<JobProject> = {
  noun: 'project',
  kind: 'project',
  schema: projectSchema,
};

export const getFormFormat = (catalog: FormCatalog): ValueFormat<FieldForm> => ({
  noun: 'form',
  kind: 'form',
  schema: catalog.formSchema,
});
