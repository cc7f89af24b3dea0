import type { OpenedForm } from '../../../application/openForm';
import { useAskUser, useAttempt } from '../../../components';
import { DamagedDataError } from '../../../domain/errors';
import { useOpenedForm, useService, type Loadable } from '../../../hooks';
import { useStack } from '../../../navigation';

export interface FormEditorScreenModel {
  opened: Loadable<OpenedForm>;
  /** True if the form's own record is damaged, as opposed to its project or the company. */
  isDamaged: boolean;
  openBackup(): void;
  deleteDamagedForm(): void;
  goBack(): void;
}

export function useFormEditorScreen(formId: string): FormEditorScreenModel {
  const stack = useStack();
  const { remove, drafts } = useService('forms');
  const opened = useOpenedForm(formId);
  const ask = useAskUser();
  const { attempt } = useAttempt();

  const deleteAfterConfirmation = async (): Promise<void> => {
    const isConfirmed = await ask({
      title: 'Delete the unreadable form?',
      message: 'Its signatures, images and sent copies will go too. This cannot be undone.',
      yes: 'Delete',
      destructive: true,
    });
    if (isConfirmed) {
      await remove.execute(formId);
      await drafts.flush();
      stack.goBack();
    }
  };

  return {
    opened,
    isDamaged: opened.error instanceof DamagedDataError && opened.error.noun === 'form',
    openBackup: () => stack.navigate('Backup'),
    deleteDamagedForm: () => attempt('Could not delete', deleteAfterConfirmation),
    goBack: stack.goBack,
  };
}
