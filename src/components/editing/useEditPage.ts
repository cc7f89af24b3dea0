import { zodResolver } from '@hookform/resolvers/zod';
import { msg } from '@lingui/core/macro';
import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useLocale } from '../../hooks';
import { useStack } from '../../navigation';
import { FocusRequests } from '../inputs/focusRequests';
import { useAskUser } from '../overlays/DialogHost';
import { useAttempt } from '../overlays/useAttempt';

/** A page of fields that are checked and saved together. */
export interface EditPlan<Typed extends FieldValues, Clean> {
  initial: Typed;
  schema: z.ZodType<Clean, Typed>;
  save(values: Clean): Promise<unknown>;
}

interface EditPageModel<Typed extends FieldValues, Clean> {
  fields: UseFormReturn<Typed, unknown, Clean>;
  focus: FocusRequests;
  busy: boolean;
  saveAndLeave(): void;
}

/** Going back saves too. Changes that cannot be saved are dropped only after a question. */
export function useEditPage<Typed extends FieldValues, Clean>({
  initial,
  schema,
  save,
}: EditPlan<Typed, Clean>): EditPageModel<Typed, Clean> {
  const { t } = useLocale();
  const stack = useStack();
  const ask = useAskUser();
  const { attempt, busy } = useAttempt();
  const [focus] = useState(() => new FocusRequests());
  const saved = useRef(false);
  const fields = useForm<Typed, unknown, Clean>({
    defaultValues: initial as DefaultValues<Typed>,
    resolver: zodResolver(schema),
  });

  const submit = fields.handleSubmit(
    values =>
      attempt(t(msg`Could not save`), async () => {
        await save(values);
        saved.current = true;
      }),
    () =>
      focus.request(schema.safeParse(fields.getValues()).error?.issues[0]?.path.join('.') ?? ''),
  );

  const { isDirty, isSubmitting } = fields.formState;
  usePreventRemove(isDirty, async ({ data }) => {
    if (!saved.current) {
      // A second tap on Back: the submit in progress leaves the screen when it succeeds.
      if (isSubmitting) {
        return;
      }
      await submit();
    }
    if (
      saved.current ||
      (await ask({
        title: t(msg`Discard your changes?`),
        message: t(msg`They cannot be saved as they are.`),
        yes: t(msg`Discard`),
        no: t(msg`Keep editing`),
        destructive: true,
      }))
    ) {
      stack.dispatch(data.action);
    }
  });

  const saveAndLeave = async (): Promise<void> => {
    await submit();
    if (saved.current && stack.isFocused()) {
      stack.goBack();
    }
  };
  return { fields, focus, busy, saveAndLeave };
}
