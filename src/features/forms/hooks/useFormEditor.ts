import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { OpenedForm } from '../../../application/openForm';
import {
  FocusRequests,
  useAttempt,
  type EditorScope,
  type FormTypeModule,
} from '../../../components';
import type { FormEdits } from '../../../domain/entities/FieldForm';
import { letterheadFor } from '../../../domain/services/presentation';
import { problemsOf } from '../../../domain/services/problems';
import { useService } from '../../../hooks';
import { useStack } from '../../../navigation';
import { useDelivery, type Delivery } from '../../delivery';
import { useEditorExits } from './useEditorExits';
import { useEditorFields } from './useEditorFields';
import { useEditorMenu, type EditorMenu, type Guard } from './useEditorMenu';

export interface FormEditorModel {
  fields: UseFormReturn<FormEdits>;
  focus: FocusRequests;
  scope: EditorScope;
  Section: FormTypeModule['Section'] | undefined;
  delivery: Delivery;
  menu: EditorMenu;
  sign(signatureId?: string): void;
  preview(): void;
  email(): void;
  goBack(): void;
}

export function useFormEditor(opened: OpenedForm): FormEditorModel {
  const { form, definition, company } = opened;
  const stack = useStack();
  const { drafts } = useService('forms');
  const { attempt } = useAttempt();
  const [focus] = useState(() => new FocusRequests());
  const { fields, gate } = useEditorFields(opened);
  const { scope, settle } = useEditorExits(form.id, letterheadFor(form, company).currency, gate);
  const delivery = useDelivery(form.id);

  const onceSaved: Guard = action => () =>
    attempt('Could not save', async () => {
      if (!(await settle())) {
        throw new Error(drafts.failure());
      }
      action();
    });

  const onceValid: Guard = action =>
    onceSaved(() => {
      const [first] = problemsOf(fields.getValues('data'), definition);
      return first ? focus.request(`data.${first.path}`) : action();
    });

  return {
    fields,
    focus,
    scope,
    Section: useService('formTypes').find(module => module.definition === definition)?.Section,
    delivery,
    menu: useEditorMenu(opened, delivery, onceSaved, onceValid),
    sign: signatureId =>
      onceValid(() => stack.navigate('Sign', { formId: form.id, signatureId }))(),
    preview: onceValid(delivery.preview),
    email: onceValid(delivery.email),
    goBack: stack.goBack,
  };
}
