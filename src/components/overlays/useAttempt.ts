import { useCallback, useRef, useState } from 'react';
import { CancelledError, reasonOf, Refusal, UnsavedChangesError } from '../../domain/errors';
import { useAskUser } from './DialogHost';

export interface Attempt {
  /**
   * Runs a job for the user. A failure shows under `failureTitle`, with Retry unless it is a
   * Refusal. Resolves `undefined` if the job did not succeed, or if another is still running, so a
   * double tap acts once.
   */
  attempt<Result>(failureTitle: string, job: () => Promise<Result>): Promise<Result | undefined>;
  busy: boolean;
}

export function useAttempt(): Attempt {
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
              title: error instanceof UnsavedChangesError ? 'Could not save' : title,
              message: reasonOf(error),
              yes: error instanceof Refusal ? undefined : 'Retry',
            }));
        } finally {
          running.current = false;
          setBusy(false);
        }
      }
      return undefined;
    },
    [ask],
  );
  return { attempt, busy };
}
