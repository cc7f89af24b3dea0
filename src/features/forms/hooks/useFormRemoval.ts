import { useCallback } from 'react';
import { useAttempt, useShowDialog } from '../../../components';
import type { FieldForm } from '../../../domain/entities/FieldForm';
import { useService } from '../../../hooks';
import { deleteFormToken } from '../application/DeleteFormUseCase';
import { voidFormToken } from '../application/VoidFormUseCase';

const wasSignedOrSent = ({ status, sentCopies, versions }: FieldForm): boolean =>
  status !== 'draft' || sentCopies.length + versions.length > 0;

function describeDeletion(form: FieldForm): string {
  if (!wasSignedOrSent(form)) {
    return 'The form and its images will be deleted. This cannot be undone.';
  }
  return form.voidedOn
    ? 'Its signatures, images and History will be deleted too. This cannot be undone.'
    : 'This form has been signed or sent. Void keeps it in your records, marked VOID. Delete removes it with its signatures, images and History, and cannot be undone.';
}

/** Asks, then deletes or voids a form. Resolves whether it is gone. */
export function useFormRemoval(): (formId: string) => Promise<boolean | undefined> {
  const deleteForm = useService(deleteFormToken);
  const voidForm = useService(voidFormToken);
  const showDialog = useShowDialog();
  const { attempt } = useAttempt();

  return useCallback(
    formId =>
      attempt('Could not delete', async () => {
        const form = await deleteForm.readForm(formId);
        const canVoid = wasSignedOrSent(form) && !form.voidedOn;
        const answer = await showDialog({
          title: `Delete ${form.number}?`,
          message: describeDeletion(form),
          buttons: [
            ...(canVoid ? [{ label: 'Void', answer: 'void' }] : []),
            { label: 'Delete', answer: 'delete', destructive: true },
          ],
        });
        if (answer === 'void') {
          await voidForm.execute(formId, true);
        } else if (answer === 'delete') {
          await deleteForm.execute(formId);
        }
        return answer === 'delete';
      }),
    [attempt, deleteForm, showDialog, voidForm],
  );
}
