import { msg } from '@lingui/core/macro';
import type { Core } from '../../../application/Core';
import { discardFiles, temporaryPath } from '../../../application/keptFiles';
import { packDirectory } from '../../../application/packDirectory';
import type { OutgoingFile } from '../../../application/ports/ShareSheet';
import { refreshDraft } from '../../../application/readProjectForms';
import { createServiceToken } from '../../../application/ServiceToken';
import type { FormRow } from '../../../domain/entities/FormRow';
import { CancelledError } from '../../../domain/errors';
import type { Locale } from '../../../domain/locale';
import type { OpenedForm } from '../../../domain/OpenedForm';
import { safeFileName } from '../../../domain/services/numbering';
import { splitIntoChunks } from '../../../domain/services/splitIntoChunks';
import { joinParts } from '../../../domain/services/text';
import {
  documentLanguageToken,
  PendingDelivery,
  type DocumentLanguageUseCase,
  type PreparedDocument,
} from '../../delivery/application';
import { ExportDirectory, type ExportDirectoryDeps } from './ExportDirectory';
import type { ExportPrompts } from './ExportPrompts';

/** The share of the progress bar that the PDFs take. The zip takes the rest. */
const stagingFraction = 0.9;

/** Forms per transaction. */
const recordBatchSize = 25;

const compareRows = (first: FormRow, second: FormRow): number =>
  `${first.date} ${first.number}` < `${second.date} ${second.number}` ? -1 : 1;

function throwIfCancelled({ signal }: ExportPrompts): void {
  if (signal?.aborted) {
    throw new CancelledError();
  }
}

/** Shares forms as one zip of PDFs and attachments, with a CSV index. */
export class ExportFormsUseCase {
  constructor(
    private readonly deps: ExportDirectoryDeps &
      Pick<
        Core,
        | 'sessions'
        | 'formStore'
        | 'companyStore'
        | 'projectStore'
        | 'archiver'
        | 'shareSheet'
        | 'newId'
      >,
    private readonly documentLanguage: DocumentLanguageUseCase,
  ) {}

  /** Resolves whether the zip was shared. */
  async execute(unsortedRows: FormRow[], prompts: ExportPrompts): Promise<boolean> {
    await this.deps.sessions.saveChanges();
    const rows = [...unsortedRows].sort(compareRows);
    const locale = await this.getIndexLocale();
    const directoryPath = temporaryPath(this.deps, 'export');
    const zipPath = temporaryPath(this.deps, 'zip');
    const directory = new ExportDirectory(this.deps, directoryPath, locale);
    try {
      await this.stageForms(directory, rows, prompts);
      const { problems } = directory;
      if (problems[0] && !directory.hasDocuments()) {
        throw problems[0].error;
      }
      if (problems.length > 0 && !(await prompts.confirmProblems(problems))) {
        return false;
      }
      await directory.writeIndex();
      await packDirectory(this.deps, directoryPath, zipPath, fraction =>
        prompts.showProgress(stagingFraction + fraction * (1 - stagingFraction)),
      );
      const zip = {
        path: zipPath,
        name: await this.buildZipName(rows, locale),
        mimeType: 'application/zip',
      };
      return await this.shareZip(zip, directory.unrecordedDocuments, prompts);
    } finally {
      await discardFiles(this.deps.files, [directoryPath, zipPath]);
    }
  }

  private async stageForms(
    directory: ExportDirectory,
    rows: FormRow[],
    prompts: ExportPrompts,
  ): Promise<void> {
    for (const [index, row] of rows.entries()) {
      const onProgress = (fraction: number): void =>
        prompts.showProgress(((index + fraction) / rows.length) * stagingFraction);
      onProgress(0);
      await directory.addForm(row, () => this.readCheckedForm(row.id, prompts), {
        signal: prompts.signal,
        onProgress,
      });
      throwIfCancelled(prompts);
    }
  }

  /** Reads the form as sending would print it, so that both give the same PDF. */
  private readCheckedForm(formId: string, prompts: ExportPrompts): Promise<OpenedForm> {
    return this.deps.sessions.runInIdleSession(formId, async session => {
      if (!(await this.documentLanguage.checkLanguage(session, prompts))) {
        throw new CancelledError();
      }
      await refreshDraft(this.deps, session);
      return session.getState();
    });
  }

  /** Puts `documents` in History first, and takes them out again if the zip certainly did not leave. */
  private async shareZip(
    zip: OutgoingFile,
    documents: PreparedDocument[],
    prompts: ExportPrompts,
  ): Promise<boolean> {
    const deliveries: PendingDelivery[] = [];
    let isShared = false;
    try {
      for (const batch of splitIntoChunks(recordBatchSize, documents)) {
        throwIfCancelled(prompts);
        deliveries.push(
          await PendingDelivery.store(
            this.deps,
            batch,
            { channel: 'export', recipients: [] },
            'enclosed',
          ),
        );
      }
      throwIfCancelled(prompts);
      isShared = (await this.deps.shareSheet.share(zip)) === 'shared';
      return isShared;
    } finally {
      for (const delivery of isShared ? [] : deliveries) {
        await delivery.cancel();
      }
    }
  }

  private async getIndexLocale(): Promise<Locale> {
    const { language } = await this.deps.companyStore.get();
    return this.deps.locales.getReportLocale(language);
  }

  /** The first and last date of `rows`, and their project if they have only one. */
  private async buildZipName(rows: FormRow[], { t }: Locale): Promise<string> {
    const projects = await this.deps.projectStore.allRows();
    const onlyProject = projects.find(({ id }) => rows.every(({ projectId }) => projectId === id));
    const dates = new Set([rows[0]?.date, rows.at(-1)?.date]);
    return safeFileName(joinParts([t(msg`Records`), ...dates, onlyProject?.name], ' '), 'zip');
  }
}

export const exportFormsToken = createServiceToken(
  'exportForms',
  (core, resolve) => new ExportFormsUseCase(core, resolve(documentLanguageToken)),
);
