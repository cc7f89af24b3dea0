import { msg } from '@lingui/core/macro';
import type { FormSession } from '../../../application/sessions/FormSession';
import { useAskUser, useAttempt } from '../../../components';
import { DamagedDataError } from '../../../domain/errors';
import { useFormSession, useLocale, useService, type Loadable } from '../../../hooks';
import { useStack } from '../../../navigation';
import { deleteFormToken } from '../application/DeleteFormUseCase';

export interface FormEditorScreenModel {
  session: Loadable<FormSession>;
  /** True if the form's own record is damaged, as opposed to its project or the company. */
  isDamaged: boolean;
  openBackup(): void;
  deleteDamagedForm(): void;
  goBack(): void;
}

export function useFormEditorScreen(formId: string): FormEditorScreenModel {
  const { t } = useLocale();
  const stack = useStack();
  const deleteForm = useService(deleteFormToken);
  const session = useFormSession(formId);
  const ask = useAskUser();
  const { attempt } = useAttempt();

  const deleteAfterConfirmation = async (): Promise<void> => {
    const isConfirmed = await ask({
      title: t(msg`Delete the unreadable form?`),
      message: t(msg`Its signatures, images and sent copies will go too. This cannot be undone.`),
      yes: t(msg`Delete`),
      destructive: true,
    });
    if (isConfirmed) {
      await deleteForm.execute(formId);
      stack.goBack();
    }
  };

  return {
    session,
    isDamaged: session.error instanceof DamagedDataError && session.error.recordType === 'form',
    openBackup: () => stack.navigate('Backup'),
    deleteDamagedForm: () => attempt(t(msg`Could not delete`), deleteAfterConfirmation),
    goBack: stack.goBack,
  };
}
