import type { Company } from './entities/Company';
import type { FieldForm } from './entities/FieldForm';
import type { JobProject } from './entities/JobProject';
import type { FormDefinition } from './FormDefinition';

/** A form with all that it takes to show, sign or send it. */
export interface OpenedForm {
  form: FieldForm;
  definition: FormDefinition;
  project: JobProject;
  company: Company;
}
