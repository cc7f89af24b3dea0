import { msg } from '@lingui/core/macro';
import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { useAttempt, useFormPrompts } from '../../../components';
import { cacheKeys, useLocale, useService, type Loadable } from '../../../hooks';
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
  const { t } = useLocale();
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
    shareCopy: () => attempt(t(msg`Could not share`), () => history.shareCopy(formId, entryId)),
    restoreVersion: () =>
      attempt(t(msg`Could not restore this version`), async () => {
        if (await history.restoreVersion(formId, entryId, prompts)) {
          stack.popTo('FormEditor', { formId });
        }
      }),
    goBack: stack.goBack,
  };
}
