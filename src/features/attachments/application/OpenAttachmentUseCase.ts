import { assertAttachmentsExist } from '../../../application/assertAttachmentsExist';
import type { Core } from '../../../application/Core';
import { createServiceToken } from '../../../application/ServiceToken';
import type { AttachedFile } from '../../../domain/entities/AttachedFile';
import { sanitizeFileName } from '../../../domain/services/attachments';

export class OpenAttachmentUseCase {
  constructor(private readonly deps: Pick<Core, 'files' | 'fileViewer' | 'shareSheet'>) {}

  /** `confirmShare` is asked if the system has no viewer, since another app may still take the file. */
  async execute(attachment: AttachedFile, confirmShare: () => Promise<boolean>): Promise<void> {
    const { files, fileViewer, shareSheet } = this.deps;
    await assertAttachmentsExist(files, [attachment]);
    const file = { ...attachment, name: sanitizeFileName(attachment.name) };
    if ((await fileViewer.viewFile(file)) === 'unsupported' && (await confirmShare())) {
      await shareSheet.share(file);
    }
  }
}

export const openAttachmentToken = createServiceToken(
  'openAttachment',
  core => new OpenAttachmentUseCase(core),
);
