import { z } from 'zod';
import { formShellSchema, type FieldForm } from './entities/FieldForm';
import { NewerDataError } from './errors';
import type { FormDefinition } from './FormDefinition';

/** The registered form types, in the order that New Form shows them. */
export class FormCatalog {
  /** Checks a whole form, its type's data included. */
  readonly formSchema: z.ZodType<FieldForm>;

  constructor(readonly all: readonly FormDefinition[]) {
    this.formSchema = formShellSchema.transform((form, context) => {
      const data = all.find(({ type }) => type === form.type)?.schema.safeParse(form.data);
      if (data?.success) {
        return { ...form, data: data.data };
      }
      context.addIssue({
        code: 'custom',
        path: ['data'],
        message: data?.error.message ?? 'Unknown form type',
      });
      return z.NEVER;
    });
  }

  of(type: string): FormDefinition {
    const definition = this.all.find(candidate => candidate.type === type);
    if (!definition) {
      throw new NewerDataError();
    }
    return definition;
  }
}
