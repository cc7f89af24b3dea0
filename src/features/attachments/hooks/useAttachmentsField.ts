import { msg, plural } from '@lingui/core/macro';
import { useAskUser, useAttempt, useEditorScope, useFormPrompts } from '../../../components';
import type { AttachedFile } from '../../../domain/entities/AttachedFile';
import { useLocale, useOpenedForm, useService } from '../../../hooks';
import { attachFilesToken } from '../application/AttachFilesUseCase';
import type { AttachmentList } from '../domain/AttachmentList';
import { describeRejection } from '../domain/attachmentText';

interface AttachmentsFieldModel {
  files: AttachedFile[];
  isAttaching: boolean;
  attachFiles(): void;
  confirmRemoval(file: AttachedFile): void;
}

export function useAttachmentsField(list: AttachmentList): AttachmentsFieldModel {
  const locale = useLocale();
  const { t } = locale;
  const { formId, session } = useEditorScope();
  const useCase = useService(attachFilesToken);
  const prompts = useFormPrompts();
  const ask = useAskUser();
  const attaching = useAttempt();
  const removal = useAttempt();

  return {
    files: list.listFiles(useOpenedForm(session).form),
    isAttaching: attaching.busy,
    attachFiles: async () => {
      const rejectedFiles =
        (await attaching.attempt(t(msg`Could not attach a file`), () =>
          useCase.attachFiles(formId, list, prompts),
        )) ?? [];
      const fileCount = rejectedFiles.length;
      if (fileCount > 0) {
        await ask({
          title: t(
            msg`${plural(fileCount, { one: '# file was not attached', other: '# files were not attached' })}`,
          ),
          message: rejectedFiles.map(file => describeRejection(file, locale)).join('\n\n'),
        });
      }
    },
    confirmRemoval: file =>
      removal.attempt(t(msg`Could not save`), async () => {
        if (
          await ask({
            title: t(msg`Remove this file?`),
            message: file.name,
            yes: t(msg`Remove`),
            destructive: true,
          })
        ) {
          await useCase.removeFile(formId, list, file, prompts);
        }
      }),
  };
}
