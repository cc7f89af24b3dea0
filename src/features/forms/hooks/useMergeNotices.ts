import { msg } from '@lingui/core/macro';
import { useAttempt, useFormPrompts } from '../../../components';
import type { FieldForm } from '../../../domain/entities/FieldForm';
import type { FormConflict } from '../../../domain/entities/FormConflict';
import { useLocale, useService } from '../../../hooks';
import { useStack } from '../../../navigation';
import { resolveMergeToken } from '../application/ResolveMergeUseCase';

interface MergeNoticesModel {
  viewOtherVersion(conflict: FormConflict): void;
  takeOtherVersion(conflict: FormConflict): void;
  keepCurrentVersion(conflict: FormConflict): void;
  renumberForm(): void;
  acceptDuplicateNumber(): void;
}

export function useMergeNotices({ id: formId, number }: FieldForm): MergeNoticesModel {
  const { t } = useLocale();
  const stack = useStack();
  const resolveMerge = useService(resolveMergeToken);
  const prompts = useFormPrompts();
  const { attempt } = useAttempt();
  const saveChoice = (job: () => Promise<void>): Promise<void> =>
    attempt(t(msg`Could not save`), job);
  return {
    viewOtherVersion: ({ versionId }) =>
      stack.navigate('HistoryEntry', { formId, entryId: versionId }),
    takeOtherVersion: conflict =>
      saveChoice(() => resolveMerge.takeOtherVersion(formId, conflict, prompts)),
    keepCurrentVersion: conflict =>
      saveChoice(() => resolveMerge.keepCurrentVersion(formId, conflict)),
    renumberForm: () => saveChoice(() => resolveMerge.renumberForm(formId)),
    acceptDuplicateNumber: () => saveChoice(() => resolveMerge.acceptDuplicateNumber(number)),
  };
}
