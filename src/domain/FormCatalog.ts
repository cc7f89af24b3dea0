import { z } from 'zod';
import { formShellSchema, type FieldForm } from './entities/FieldForm';
import type { FormDefinition } from './FormDefinition';
import { unknownDefinition } from './unknownDefinition';

/** The registered form types, in the order that New Form shows them. */
export class FormCatalog {
  /** Checks a whole form, its type's data included. */
  readonly formSchema: z.ZodType<FieldForm>;

  constructor(readonly all: readonly FormDefinition[]) {
    this.formSchema = formShellSchema.transform((form, context) => {
      const data = this.of(form.type).schema.safeParse(form.data);
      if (data.success) {
        return { ...form, data: data.data };
      }
      context.addIssue({ code: 'custom', path: ['data'], message: data.error.message });
      return z.NEVER;
    });
  }

  of(type: string): FormDefinition {
    return this.all.find(candidate => candidate.type === type) ?? unknownDefinition;
  }
}
