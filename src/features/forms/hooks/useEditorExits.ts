import { useCallback, useEffect, useMemo, useState } from 'react';
import type { EditorScope } from '../../../components';
import { useService } from '../../../hooks';
import { useStack } from '../../../navigation';
import type { EditGate } from '../application/EditGate';

interface EditorExits {
  scope: EditorScope;
  /** Finishes the sections' jobs and saves. Resolves whether all is saved. */
  settle(): Promise<boolean>;
}

/** Sees that nothing is left unsaved on any way out of the editor. */
export function useEditorExits(formId: string, currency: string, gate: EditGate): EditorExits {
  const stack = useStack();
  const { drafts } = useService('forms');
  const [jobs] = useState(() => new Set<() => Promise<void>>());

  const scope = useMemo<EditorScope>(
    () => ({
      formId,
      currency,
      saveNow: async () => {
        await gate.fieldsChanged();
        await drafts.flush();
        return !drafts.held(formId);
      },
      beforeLeaving: job => {
        jobs.add(job);
        return () => {
          jobs.delete(job);
        };
      },
    }),
    [currency, drafts, formId, gate, jobs],
  );

  const settle = useCallback(async () => {
    await Promise.allSettled([scope.saveNow(), ...[...jobs].map(job => job())]);
    return scope.saveNow();
  }, [jobs, scope]);

  useEffect(() => stack.addListener('beforeRemove', settle), [settle, stack]);

  return { scope, settle };
}
