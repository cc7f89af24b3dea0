import { msg } from '@lingui/core/macro';
import { assertAttachmentsExist } from '../../../application/assertAttachmentsExist';
import type { Core } from '../../../application/Core';
import { readRecordFile } from '../../../application/recordFiles';
import { createServiceToken } from '../../../application/ServiceToken';
import type { ChangePrompts } from '../../../application/sessions/FormSession';
import { resolveAttempts } from '../../../domain/commands/deliveryCommands';
import { restoreVersion } from '../../../domain/commands/restoreVersion';
import type { AttachedFile } from '../../../domain/entities/AttachedFile';
import type { FieldForm } from '../../../domain/entities/FieldForm';
import type { FormVersion } from '../../../domain/entities/FormVersion';
import type { SentCopy } from '../../../domain/entities/SentCopy';
import { DomainError, MissingCopyFileError, MissingRecordError } from '../../../domain/errors';
import { getFormFormat } from '../../../domain/format/valueFormats';
import type { OpenedForm } from '../../../domain/OpenedForm';
import { listAttachments } from '../../../domain/services/attachments';
import { pdfFileName } from '../../../domain/services/numbering';
import { describeCopy, describeVersion, type HistoryEntry } from '../domain/historyEntries';

export interface HistoryPdf {
  entry: HistoryEntry;
  path: string;
  pageCount: number;
  attachments: AttachedFile[];
}

function findEntry<Entry extends { id: string }>(entries: Entry[], entryId: string): Entry {
  const entry = entries.find(({ id }) => id === entryId);
  if (!entry) {
    throw new MissingRecordError('copy');
  }
  return entry;
}

/** Opens a form's stored copies and earlier versions, and acts on them. */
export class FormHistoryUseCase {
  constructor(
    private readonly deps: Pick<
      Core,
      'sessions' | 'files' | 'projectStore' | 'catalog' | 'shareSheet' | 'pdfBuilder' | 'locales'
    >,
  ) {}

  async openEntry(formId: string, entryId: string, signal?: AbortSignal): Promise<HistoryPdf> {
    const opened = await this.deps.sessions.readForm(formId);
    const { form } = opened;
    const copy = form.sentCopies.find(({ id }) => id === entryId);
    return copy
      ? {
          entry: describeCopy(form, copy, await this.deps.locales.getScreenLocale()),
          path: await this.locateFile(copy.pdfUri),
          pageCount: copy.pages,
          attachments: copy.attachments,
        }
      : this.renderVersion(opened, findEntry(form.versions, entryId), signal);
  }

  /** Only a confirmed copy is offered, since any other's revision may be given to other content. */
  async shareCopy(formId: string, copyId: string): Promise<void> {
    const { form } = await this.deps.sessions.readForm(formId);
    const { pdfUri, revision, attachments } = findEntry(form.sentCopies, copyId);
    await assertAttachmentsExist(this.deps.files, attachments);
    await this.deps.shareSheet.share(
      {
        path: await this.locateFile(pdfUri),
        name: pdfFileName({ number: form.number, revision }),
        mimeType: 'application/pdf',
      },
      { additionalFiles: attachments },
    );
  }

  /** Records the user's word on whether a pending copy went out. */
  resolveCopy(
    formId: string,
    { attempts }: SentCopy,
    state: 'confirmed' | 'withdrawn',
  ): Promise<void> {
    return this.deps.sessions.runCommand(
      formId,
      resolveAttempts(
        attempts.map(({ id }) => id),
        state,
      ),
    );
  }

  /** Resolves whether the user went on. */
  restoreVersion(formId: string, versionId: string, prompts: ChangePrompts): Promise<boolean> {
    return this.deps.sessions.runInIdleSession(formId, async session => {
      const record = await this.readVersion(findEntry(session.getState().form.versions, versionId));
      const isRestored = await session.requestChange(restoreVersion(record), prompts);
      await this.deps.sessions.flushChanges();
      return isRestored;
    });
  }

  private async renderVersion(
    current: OpenedForm,
    version: FormVersion,
    signal: AbortSignal | undefined,
  ): Promise<HistoryPdf> {
    const form = await this.readVersion(version);
    const project = await this.deps.projectStore.get(form.projectId).catch(error => {
      // The form may have been moved, and its previous project deleted.
      if (error instanceof MissingRecordError) {
        return current.project;
      }
      throw error;
    });
    const pdf = await this.deps.pdfBuilder.build(form, current.company, { project, signal });
    const entry = describeVersion(version, await this.deps.locales.getScreenLocale());
    return {
      entry,
      path: pdf.uri,
      pageCount: pdf.pages,
      attachments: listAttachments(form, current.definition),
    };
  }

  private async readVersion({ recordUri }: FormVersion): Promise<FieldForm> {
    const { sessions, files, catalog } = this.deps;
    // A version's file is written by the save that first lists it.
    await sessions.flushChanges();
    return readRecordFile(files, await this.locateFile(recordUri), {
      ...getFormFormat(catalog),
      recordType: 'version',
    });
  }

  private async locateFile(path: string | null): Promise<string> {
    if (path === null) {
      throw new DomainError(
        msg`This copy was shared with an earlier version of Triplicate, which did not keep the PDF.`,
      );
    }
    if (!(await this.deps.files.exists(path))) {
      throw new MissingCopyFileError();
    }
    return path;
  }
}

export const formHistoryToken = createServiceToken(
  'formHistory',
  core => new FormHistoryUseCase(core),
);
