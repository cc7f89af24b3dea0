import { msg } from '@lingui/core/macro';
import { useAttempt, useCancellableTask, type TaskContext } from '../../../components';
import { useLocale, useService } from '../../../hooks';
import { sendFormsToken, useSendPrompts, type SendOverlayState } from '../../delivery';
import { useExportForms } from '../../export';
import type { FormSelection } from './useFormSelection';

interface SelectionActions extends SendOverlayState {
  emailForms(): void;
  shareForms(): void;
  exportForms(): void;
  cancelTask(): void;
}

/** Each action ends selection mode once every form has been handed over, and otherwise keeps it. */
export function useSelectionActions({
  selectedRows,
  stopSelecting,
}: FormSelection): SelectionActions {
  const { t } = useLocale();
  const sendForms = useService(sendFormsToken);
  const exportForms = useExportForms();
  const { prompts, recipientQuestion } = useSendPrompts();
  const { attempt } = useAttempt();
  const { progress, runTask, cancelTask } = useCancellableTask();
  const formIds = selectedRows.map(({ id }) => id);

  const runAction = async (
    failureTitle: string,
    action: (task: TaskContext) => Promise<boolean>,
  ): Promise<void> => {
    if (await attempt(failureTitle, () => runTask(action))) {
      stopSelecting();
    }
  };

  return {
    progress,
    recipientQuestion,
    cancelTask,
    emailForms: () =>
      runAction(t(msg`Could not send`), task =>
        sendForms.emailForms(formIds, { ...prompts, ...task }),
      ),
    shareForms: () =>
      runAction(t(msg`Could not share`), task =>
        sendForms.shareForms(formIds, { ...prompts, ...task }),
      ),
    exportForms: () => runAction(t(msg`Could not export`), task => exportForms(selectedRows, task)),
  };
}
