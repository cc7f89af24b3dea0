import type { Core } from '../../../application/Core';
import { readJsonFile } from '../../../application/jsonFiles';
import { openForm, type FormOpenDeps, type OpenedForm } from '../../../application/openForm';
import type { PdfBuilder } from '../../../application/ports/PdfBuilder';
import type { FieldForm, OtherVersion, SentCopy } from '../../../domain/entities/FieldForm';
import { createVersionRecordSchema } from '../../../domain/entities/VersionRecord';
import { DamagedDataError, MissingRecordError, Refusal } from '../../../domain/errors';
import { dayOf } from '../../../domain/services/calendar';
import { pdfFileName, revisedNumber, safeFileName } from '../../../domain/services/numbering';
import {
  describeOtherVersion,
  describeSentCopy,
  type HistoryEntry,
} from '../domain/historyEntries';

export interface HistoryPdf {
  entry: HistoryEntry;
  path: string;
  fileName: string;
  pageCount: number;
}

/** Opens and shares a form's sent copies and superseded versions. It never changes the form. */
export class FormHistoryUseCase {
  constructor(
    private readonly deps: FormOpenDeps & Pick<Core, 'files' | 'shareSheet'>,
    private readonly pdfBuilder: PdfBuilder,
  ) {}

  async openEntry(formId: string, entryId: string): Promise<HistoryPdf> {
    const form = await this.deps.formStore.get(formId);
    const copy = form.sentCopies.find(({ id }) => id === entryId);
    if (copy) {
      return this.openSentCopy(form, copy);
    }
    const version = form.otherVersions.find(({ id }) => id === entryId);
    if (version) {
      return this.renderVersion(await openForm(this.deps, formId), version);
    }
    throw new MissingRecordError('copy');
  }

  async shareEntry(formId: string, entryId: string): Promise<void> {
    const { path, fileName } = await this.openEntry(formId, entryId);
    await this.deps.shareSheet.share({ path, name: fileName, mimeType: 'application/pdf' });
  }

  private async openSentCopy(form: FieldForm, copy: SentCopy): Promise<HistoryPdf> {
    await this.assertFileExists(copy.pdfUri);
    return {
      entry: describeSentCopy(form, copy),
      path: copy.pdfUri,
      fileName: pdfFileName({ number: form.number, revision: copy.revision }),
      pageCount: copy.pages,
    };
  }

  private async renderVersion(current: OpenedForm, version: OtherVersion): Promise<HistoryPdf> {
    const form = await this.readVersion(version);
    const project = await this.deps.projectStore.get(form.projectId).catch(error => {
      // The form may have been moved, and its previous project deleted.
      if (error instanceof MissingRecordError) {
        return current.project;
      }
      throw error;
    });
    const pdf = await this.pdfBuilder.build(form, current.company, {
      project,
      onProgress: () => undefined,
    });
    return {
      entry: describeOtherVersion(version),
      path: pdf.uri,
      fileName: safeFileName(`${revisedNumber(form)} as of ${dayOf(version.updatedAt)}`, 'pdf'),
      pageCount: pdf.pages,
    };
  }

  private async readVersion({ recordUri }: OtherVersion): Promise<FieldForm> {
    const { files, catalog } = this.deps;
    await this.assertFileExists(recordUri);
    try {
      return createVersionRecordSchema(catalog).parse(await readJsonFile(files, recordUri)).form;
    } catch {
      throw new DamagedDataError('version');
    }
  }

  private async assertFileExists(path: string): Promise<void> {
    if (!(await this.deps.files.exists(path))) {
      throw new Refusal(
        'This copy is missing from this device. Restore a backup to bring it back.',
      );
    }
  }
}
