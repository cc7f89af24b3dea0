import { msg } from '@lingui/core/macro';
import type { Core } from '../../../application/Core';
import { discardFiles } from '../../../application/keptFiles';
import type { PickedFile } from '../../../application/ports/FileChooser';
import { createServiceToken } from '../../../application/ServiceToken';
import type { ChangePrompts, FormSession } from '../../../application/sessions/FormSession';
import { editFields } from '../../../domain/commands/editCommands';
import type { AttachedFile } from '../../../domain/entities/AttachedFile';
import { DomainError } from '../../../domain/errors';
import { limits } from '../../../domain/limits';
import type { AttachmentList } from '../domain/AttachmentList';
import type { RejectedFile } from '../domain/attachmentText';
import { normalizeFileMetadata } from '../domain/normalizeFileMetadata';
import { storePickedFile } from './storePickedFile';

/** Stores files before the record, so a crash never leaves a record without its file. */
export class AttachFilesUseCase {
  constructor(
    private readonly deps: Pick<Core, 'sessions' | 'files' | 'fileChooser' | 'locales' | 'newId'>,
  ) {}

  /** Opens the picker, and adds the acceptable files to `list` as one change. Resolves the others. */
  attachFiles(
    formId: string,
    list: AttachmentList,
    prompts: ChangePrompts,
  ): Promise<RejectedFile[]> {
    const { sessions, fileChooser } = this.deps;
    return sessions.runInSession(formId, async session => {
      if (list.listFiles(session.getState().form).length >= limits.attachments) {
        throw new DomainError(
          msg`Up to ${{ maxFileCount: limits.attachments }} files can be attached. Remove one to attach another.`,
        );
      }
      // Android may kill the process while the picker's activity is in the foreground.
      await sessions.saveChanges();
      const pickedFiles = await fileChooser.pickFiles({ allowMultiple: true });
      try {
        return await session.runTask(() =>
          this.addPickedFiles(session, list, pickedFiles, prompts),
        );
      } finally {
        await Promise.all(pickedFiles.map(picked => picked.discard()));
      }
    });
  }

  /** The session deletes the file, once no version or sent copy refers to it. */
  async removeFile(
    formId: string,
    list: AttachmentList,
    file: AttachedFile,
    prompts: ChangePrompts,
  ): Promise<void> {
    await this.deps.sessions.runInSession(formId, session =>
      session.requestChange(opened => editFields(list.planRemoval(opened, file))(opened), prompts),
    );
    await this.deps.sessions.flushChanges();
  }

  private async addPickedFiles(
    session: FormSession,
    list: AttachmentList,
    pickedFiles: PickedFile[],
    prompts: ChangePrompts,
  ): Promise<RejectedFile[]> {
    const { sessions, files, locales } = this.deps;
    const defaultStem = (await locales.getScreenLocale()).t(msg`File`);
    const storedFiles: AttachedFile[] = [];
    const rejectedFiles: RejectedFile[] = [];
    let isAdded = false;
    try {
      for (const picked of pickedFiles) {
        const result = await storePickedFile(
          this.deps,
          { ...picked, ...normalizeFileMetadata(picked, defaultStem) },
          [...list.listFiles(session.getState().form), ...storedFiles],
        );
        if ('reason' in result) {
          rejectedFiles.push(result);
        } else {
          storedFiles.push(result);
        }
      }
      if (storedFiles.length > 0) {
        isAdded = await session.requestChange(
          opened => editFields(list.planAddition(opened, storedFiles))(opened),
          prompts,
        );
      }
      return rejectedFiles;
    } finally {
      await (isAdded
        ? sessions.flushChanges()
        : discardFiles(
            files,
            storedFiles.map(({ path }) => path),
          ));
    }
  }
}

export const attachFilesToken = createServiceToken(
  'attachFiles',
  core => new AttachFilesUseCase(core),
);
