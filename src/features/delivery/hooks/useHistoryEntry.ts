import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { useAttempt, useFormPrompts } from '../../../components';
import { cacheKeys, useService, type Loadable } from '../../../hooks';
import { useStack } from '../../../navigation';
import { formHistoryToken, type HistoryPdf } from '../application/FormHistoryUseCase';

interface HistoryEntryModel {
  pdf: Loadable<HistoryPdf>;
  isBusy: boolean;
  shareCopy(): void;
  restoreVersion(): void;
  goBack(): void;
}

export function useHistoryEntry(formId: string, entryId: string): HistoryEntryModel {
  const stack = useStack();
  const history = useService(formHistoryToken);
  const prompts = useFormPrompts();
  const { attempt, busy } = useAttempt();
  const pdf = useQuery({
    queryKey: cacheKeys.visit(useId()),
    queryFn: ({ signal }) => history.openEntry(formId, entryId, signal),
  });
  return {
    pdf,
    isBusy: busy,
    shareCopy: () => attempt('Could not share', () => history.shareCopy(formId, entryId)),
    restoreVersion: () =>
      attempt('Could not restore this version', async () => {
        if (await history.restoreVersion(formId, entryId, prompts)) {
          stack.popTo('FormEditor', { formId });
        }
      }),
    goBack: stack.goBack,
  };
}
