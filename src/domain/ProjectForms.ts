import type { FieldForm } from './entities/FieldForm';
import type { FormRow } from './entities/FormRow';
import type { FormDefinition } from './FormDefinition';

/** The forms of one project, for a form type that takes data from them. */
export interface ProjectForms {
  /** The date of the form that takes the data, `YYYY-MM-DD`. */
  date: string;
  /** Newest first. That form itself, and void, damaged and confidential ones, are left out. */
  rows: FormRow[];
  getDefinition(type: string): FormDefinition;
  /** Resolves `undefined` for a record that is missing, damaged or from a newer release. */
  readForm(formId: string): Promise<FieldForm | undefined>;
}
