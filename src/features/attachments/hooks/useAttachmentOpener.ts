import { msg } from '@lingui/core/macro';
import { useRef } from 'react';
import { useAskUser, useAttempt } from '../../../components';
import type { AttachedFile } from '../../../domain/entities/AttachedFile';
import { useLocale, useService } from '../../../hooks';
import { openAttachmentToken } from '../application/OpenAttachmentUseCase';

/** The viewer reports that it is open before it covers the screen, so a second tap can still arrive. */
const viewerTransitionMs = 600;

export function useAttachmentOpener(file: AttachedFile): () => void {
  const { t } = useLocale();
  const openAttachment = useService(openAttachmentToken);
  const ask = useAskUser();
  const { attempt } = useAttempt();
  const isOpening = useRef(false);

  const confirmShare = (): Promise<boolean> =>
    ask({
      title: t(msg`Could not open this file`),
      message: t(
        msg`This device has no viewer for ${{ name: file.name }}. It still goes out with the form, and you can share it to another app.`,
      ),
      yes: t(msg`Share`),
    });

  return async () => {
    if (isOpening.current) {
      return;
    }
    isOpening.current = true;
    await attempt(t(msg`Could not open this file`), () =>
      openAttachment.execute(file, confirmShare),
    );
    setTimeout(() => {
      isOpening.current = false;
    }, viewerTransitionMs);
  };
}
