import { msg } from '@lingui/core/macro';
import equal from 'fast-deep-equal';
import { useCallback, useEffect, useRef } from 'react';
import {
  get,
  set,
  useForm,
  type FieldErrors,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { FormSession } from '../../../application/sessions/FormSession';
import { useAskUser, useFormPrompts, type ChangeHandler } from '../../../components';
import { getFormEdits } from '../../../domain/entities/FieldForm';
import { describeError } from '../../../domain/errors';
import { listFieldProblems } from '../../../domain/services/problems';
import { useLocale } from '../../../hooks';

export interface EditorFields {
  fields: UseFormReturn;
  handleChanges: ChangeHandler;
}

interface TranslatedProblem {
  path: string;
  message: string;
}

function toFieldErrors(problems: TranslatedProblem[]): FieldErrors {
  const errors: FieldErrors = {};
  for (const { path, message } of problems) {
    set(errors, `data.${path}`, { type: 'validate', message });
  }
  return errors;
}

/** Sets only the fields that differ, so that the one being typed in keeps its focus. */
function showSessionState(fields: UseFormReturn, session: FormSession): void {
  const { form } = session.getState();
  const { data, ...header } = getFormEdits(form);
  const names = [...Object.keys(header), ...Object.keys(data as object).map(key => `data.${key}`)];
  for (const name of names) {
    if (!equal(fields.getValues(name), get(form, name))) {
      fields.setValue(name, get(form, name));
    }
  }
}

/** The react-hook-form that shows a session. It holds only what the session has accepted. */
export function useEditorFields(session: FormSession): EditorFields {
  const locale = useLocale();
  const { t } = locale;
  const ask = useAskUser();
  const prompts = useFormPrompts();
  const problems = useRef<TranslatedProblem[]>([]);
  const fields = useForm<FieldValues>({
    defaultValues: getFormEdits(session.getState().form),
    resolver: values =>
      problems.current.length > 0
        ? { values: {}, errors: toFieldErrors(problems.current) }
        : { values, errors: {} },
  });

  // `trigger` makes every field look at its error, so it runs only when the errors differ.
  const validateFields = useCallback(() => {
    const { form, definition } = session.getState();
    const currentProblems = listFieldProblems(form.data, definition).map(({ path, message }) => ({
      path,
      message: t(message),
    }));
    if (!equal(currentProblems, problems.current)) {
      problems.current = currentProblems;
      fields.trigger();
    }
  }, [fields, session, t]);

  useEffect(() => {
    const showState = (): void => {
      showSessionState(fields, session);
      validateFields();
    };
    showState();
    return session.subscribe(showState);
  }, [fields, session, validateFields]);

  const handleChanges = useCallback<ChangeHandler>(
    (changes, showChanges) =>
      session
        // A copy, because react-hook-form mutates the objects that it holds.
        .requestEdit(JSON.parse(JSON.stringify(changes)), prompts, () => {
          showChanges();
          validateFields();
        })
        .catch(error =>
          ask({ title: t(msg`Could not make that change`), message: describeError(error, locale) }),
        ),
    [ask, prompts, session, validateFields, locale, t],
  );

  return { fields, handleChanges };
}
