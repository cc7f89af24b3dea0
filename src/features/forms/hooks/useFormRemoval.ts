import { useCallback } from 'react';
import { useAskUser, useAttempt } from '../../../components';
import type { FieldForm } from '../../../domain/entities/FieldForm';
import { countText, joinParts } from '../../../domain/services/text';
import { useService } from '../../../hooks';

function lossNote({ signatures, sentCopies, otherVersions }: FieldForm): string {
  const copies = sentCopies.length + otherVersions.length;
  return joinParts(
    [
      signatures.length > 0
        ? 'This form is signed. It will be deleted with its signatures and images.'
        : 'The form and its images will be deleted.',
      copies > 0 &&
        `The ${countText(copies, 'signed or sent copy', 'signed or sent copies')} in its History will go too.`,
      'This cannot be undone.',
    ],
    ' ',
  );
}

/** Asks, then deletes a form. Resolves whether it is gone. */
export function useFormRemoval(): (formId: string) => Promise<boolean | undefined> {
  const { formStore } = useService('core');
  const { remove, drafts } = useService('forms');
  const ask = useAskUser();
  const { attempt } = useAttempt();
  return useCallback(
    formId =>
      attempt('Could not delete', async () => {
        const form = await formStore.get(formId);
        const wanted = await ask({
          title: `Delete ${form.number}?`,
          message: lossNote(form),
          yes: 'Delete',
          destructive: true,
        });
        if (wanted) {
          await remove.execute(formId);
          await drafts.flush();
        }
        return wanted;
      }),
    [ask, attempt, drafts, formStore, remove],
  );
}
