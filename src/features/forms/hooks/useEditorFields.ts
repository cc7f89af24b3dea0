import { msg } from '@lingui/core/macro';
import equal from 'fast-deep-equal';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { get, set, useForm, type FieldErrors, type FieldValues } from 'react-hook-form';
import type { FormSession } from '../../../application/sessions/FormSession';
import { useAskUser, useFormPrompts, type FieldStore } from '../../../components';
import { describeError } from '../../../domain/errors';
import { listFieldProblems } from '../../../domain/services/problems';
import { useLocale } from '../../../hooks';
import { PathSubscriptions } from '../domain/PathSubscriptions';

interface TranslatedProblem {
  path: string;
  message: string;
}

interface InlineValidation extends Pick<FieldStore, 'getError' | 'subscribeToErrors'> {
  validateFields(): void;
}

function toFieldErrors(problems: TranslatedProblem[]): FieldErrors {
  const errors: FieldErrors = {};
  for (const { path, message } of problems) {
    set(errors, `data.${path}`, { type: 'validate', message });
  }
  return errors;
}

/** react-hook-form holds the errors but no values, since it clones all of those on each change. */
function useInlineValidation(session: FormSession): InlineValidation {
  const { t } = useLocale();
  const problems = useRef<TranslatedProblem[]>([]);
  const { getFieldState, subscribe, trigger } = useForm<FieldValues>({
    resolver: () => ({ values: {}, errors: toFieldErrors(problems.current) }),
  });

  return useMemo(
    () => ({
      getError: name => getFieldState(name).error?.message,
      subscribeToErrors: callback => subscribe({ formState: { errors: true }, callback }),
      validateFields() {
        const { form, definition } = session.getState();
        const currentProblems = listFieldProblems(form.data, definition).map(
          ({ path, message }) => ({ path, message: t(message) }),
        );
        // `trigger` makes every field read its error, so it runs only when the errors differ.
        if (!equal(currentProblems, problems.current)) {
          problems.current = currentProblems;
          trigger();
        }
      },
    }),
    [getFieldState, session, subscribe, t, trigger],
  );
}

/** Binds the editor's fields to `session`. They show only what it has accepted. */
export function useEditorFields(session: FormSession): FieldStore {
  const locale = useLocale();
  const ask = useAskUser();
  const prompts = useFormPrompts();
  const { getError, subscribeToErrors, validateFields } = useInlineValidation(session);
  const [subscriptions] = useState(() => new PathSubscriptions());
  const publishedForm = useRef(session.getState().form);

  const publishForm = useCallback(() => {
    const previousForm = publishedForm.current;
    publishedForm.current = session.getState().form;
    subscriptions.notifyChanges(previousForm, publishedForm.current);
    validateFields();
  }, [session, subscriptions, validateFields]);

  useEffect(() => {
    publishForm();
    return session.subscribe(publishForm);
  }, [publishForm, session]);

  return useMemo(
    () => ({
      getValue: name => get(session.getState().form, name),
      subscribeToValue: (name, listener) => subscriptions.subscribe(name.split('.'), listener),
      getError,
      subscribeToErrors,
      writeFields: (changes, onApplied) =>
        session
          .requestEdit(changes, prompts, () => {
            publishForm();
            onApplied?.();
          })
          .catch(error =>
            ask({
              title: locale.t(msg`Could not make that change`),
              message: describeError(error, locale),
            }),
          ),
    }),
    [ask, getError, locale, prompts, publishForm, session, subscribeToErrors, subscriptions],
  );
}
