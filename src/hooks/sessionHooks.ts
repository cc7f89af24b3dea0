import { useQuery } from '@tanstack/react-query';
import { useEffect, useId, useSyncExternalStore } from 'react';
import type { FormSession } from '../application/sessions/FormSession';
import { formSessionsToken } from '../application/sharedTokens';
import { NewerDataError, type UnsavedChangesError } from '../domain/errors';
import type { OpenedForm } from '../domain/OpenedForm';
import { unknownDefinition } from '../domain/unknownDefinition';
import { cacheKeys } from './cacheKeys';
import type { Loadable } from './Loadable';
import { useService } from './useService';

/** Holds the form's session while the component is mounted, and saves when it unmounts. */
export function useFormSession(formId: string): Loadable<FormSession> {
  const sessions = useService(formSessionsToken);
  useEffect(() => {
    const releaseSession = sessions.retainSession(formId);
    return () => {
      releaseSession();
      sessions.flushChanges();
    };
  }, [formId, sessions]);

  return useQuery({
    queryKey: [...cacheKeys.visit(useId()), formId],
    queryFn: async () => {
      const session = await sessions.openSession(formId);
      if (session.getState().definition === unknownDefinition) {
        throw new NewerDataError();
      }
      return session;
    },
    gcTime: 0,
  });
}

/** The form as of its last save or command. Keystrokes do not render the caller again. */
export const useOpenedForm = (session: FormSession): OpenedForm =>
  useSyncExternalStore(session.subscribe, session.getSnapshot);

/** Why changes are still unsaved, if the last save failed. */
export function useSaveFailure(): UnsavedChangesError | undefined {
  const sessions = useService(formSessionsToken);
  return useSyncExternalStore(sessions.subscribeToSaveFailure, sessions.getSaveFailure);
}
