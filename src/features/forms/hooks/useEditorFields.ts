import { useEffect, useState } from 'react';
import { set, useForm, type FieldErrors, type Resolver, type UseFormReturn } from 'react-hook-form';
import type { OpenedForm } from '../../../application/openForm';
import { useAskUser } from '../../../components';
import { editsOf, type FieldForm, type FormEdits } from '../../../domain/entities/FieldForm';
import type { FormDefinition } from '../../../domain/FormDefinition';
import { recordLimitMessage } from '../../../domain/limits';
import { problemsOf } from '../../../domain/services/problems';
import { joinParts } from '../../../domain/services/text';
import { useService } from '../../../hooks';
import { waitForModalDismissal } from '../../../infrastructure/waitForModalDismissal';
import { EditGate } from '../application/EditGate';

const resolverFor =
  (definition: FormDefinition): Resolver<FormEdits> =>
  values => {
    const errors: FieldErrors<FormEdits> = {};
    for (const { path, message } of problemsOf(values.data, definition)) {
      set(errors, `data.${path}`, { type: 'validate', message });
    }
    return errors.data ? { values: {}, errors } : { values, errors: {} };
  };

const reopeningNote = ({ status, signatures }: FieldForm): string =>
  joinParts(
    [
      `Editing it puts it back to Draft${signatures.length > 0 ? ' and clears its signatures' : ''}.`,
      status === 'sent' && 'The copy that went out stays in History.',
    ],
    ' ',
  );

/** The editor's react-hook-form, with every change validated and passed through the gate. */
export function useEditorFields({ form, definition }: OpenedForm): {
  fields: UseFormReturn<FormEdits>;
  gate: EditGate;
} {
  const { formStore } = useService('core');
  const { drafts } = useService('forms');
  const ask = useAskUser();
  const fields = useForm<FormEdits>({
    defaultValues: (drafts.held(form.id) ?? editsOf(form)) as FormEdits<object>,
    resolver: resolverFor(definition),
  });
  const [gate] = useState(
    () =>
      new EditGate(form, definition, drafts, {
        read: () => editsOf(fields.getValues()),
        show: edits => fields.reset(edits, { keepErrors: true }),
        confirmReopening: async latest => {
          // A dropdown reports its change while its own modal is still presented.
          await waitForModalDismissal({ animated: false });
          return ask({
            title: `This form has been ${latest.status}`,
            message: reopeningNote(latest),
            yes: 'Edit anyway',
            destructive: true,
          });
        },
        sayTooLarge: () => ask({ title: 'This form is full', message: recordLimitMessage('form') }),
      }),
  );

  useEffect(() => {
    let shown = '[]';
    // Validating makes every field look at its error, so it runs only when the errors differ.
    const validate = (): void => {
      const problems = JSON.stringify(problemsOf(fields.getValues('data'), definition));
      if (problems !== shown) {
        shown = problems;
        fields.trigger();
      }
    };
    validate();
    return fields.subscribe({
      formState: { values: true },
      callback: () => {
        gate.fieldsChanged();
        validate();
      },
    });
  }, [definition, fields, gate]);

  useEffect(
    () =>
      formStore.subscribe(({ saved }) =>
        saved.filter(({ id }) => id === form.id).forEach(latest => gate.recordChanged(latest)),
      ),
    [form.id, formStore, gate],
  );

  return { fields, gate };
}
