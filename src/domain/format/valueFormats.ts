import { companySchema, type Company } from '../entities/Company';
import type { FieldForm } from '../entities/FieldForm';
import { projectSchema, type JobProject } from '../entities/JobProject';
import type { CollectionType } from '../errors';
import type { FormCatalog } from '../FormCatalog';
import type { ValueFormat } from './codec';

export const companyFormat: ValueFormat<Company> = {
  recordType: 'company',
  kind: 'company',
  schema: companySchema,
};

export interface RecordFormat<Item> extends ValueFormat<Item> {
  recordType: CollectionType;
}

export const projectFormat: RecordFormat<JobProject> = {
  recordType: 'project',
  kind: 'project',
  schema: projectSchema,
};

export const getFormFormat = (catalog: FormCatalog): RecordFormat<FieldForm> => ({
  recordType: 'form',
  kind: 'form',
  schema: catalog.formSchema,
});
