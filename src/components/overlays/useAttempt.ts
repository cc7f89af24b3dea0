import { msg } from '@lingui/core/macro';
import { useCallback, useRef, useState } from 'react';
import {
  CancelledError,
  describeError,
  DomainError,
  UnsavedChangesError,
} from '../../domain/errors';
import { useLocale } from '../../hooks';
import { useAskUser } from './DialogHost';

export interface Attempt {
  /**
   * Runs a job for the user. A failure shows under `failureTitle`, with Retry unless it is a
   * DomainError. Resolves `undefined` if the job did not succeed, or if another is still running, so a
   * double tap acts once.
   */
  attempt<Result>(failureTitle: string, job: () => Promise<Result>): Promise<Result | undefined>;
  busy: boolean;
}

export function useAttempt(): Attempt {
  const locale = useLocale();
  const { t } = locale;
  const ask = useAskUser();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  const attempt = useCallback<Attempt['attempt']>(
    async (title, job) => {
      let shouldRun = !running.current;
      while (shouldRun) {
        running.current = true;
        setBusy(true);
        try {
          return await job();
        } catch (error) {
          shouldRun =
            !(error instanceof CancelledError) &&
            (await ask({
              title: error instanceof UnsavedChangesError ? t(msg`Could not save`) : title,
              message: describeError(error, locale),
              yes: error instanceof DomainError ? undefined : t(msg`Retry`),
            }));
        } finally {
          running.current = false;
          setBusy(false);
        }
      }
      return undefined;
    },
    [ask, locale, t],
  );
  return { attempt, busy };
}
