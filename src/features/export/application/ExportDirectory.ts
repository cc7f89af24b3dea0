import { msg } from '@lingui/core/macro';
import type { Core } from '../../../application/Core';
import type { FormRow } from '../../../domain/entities/FormRow';
import { CancelledError, describeError, DomainError } from '../../../domain/errors';
import type { Locale } from '../../../domain/locale';
import type { OpenedForm } from '../../../domain/OpenedForm';
import { dayOf } from '../../../domain/services/calendar';
import { encodeCsv } from '../../../domain/services/csv';
import { revisedNumber } from '../../../domain/services/numbering';
import {
  buildRegisterEntry,
  buildRegisterTable,
  buildUnreadableEntry,
  type RegisterEntry,
} from '../../../domain/services/register';
import { joinParts } from '../../../domain/services/text';
import {
  listOutgoingFiles,
  type PrepareDeps,
  type PreparedDocument,
  type PrepareOptions,
} from '../../delivery/application';
import { FileNameAllocator } from '../domain/FileNameAllocator';
import { needsExportRecord, prepareExportDocuments, type ExportDocuments } from './exportDocuments';
import type { ExportProblem } from './ExportPrompts';

export type ExportDirectoryDeps = PrepareDeps & Pick<Core, 'catalog'>;

interface IndexLine {
  entry: RegisterEntry;
  fileNames: string[];
  errors: unknown[];
}

/** Stages the files of an export in one temporary directory. It changes no form. */
export class ExportDirectory {
  readonly problems: ExportProblem[] = [];
  /** The staged PDFs that must be in History before the export leaves the phone. */
  readonly unrecordedDocuments: PreparedDocument[] = [];
  private readonly indexLines: IndexLine[] = [];
  private readonly names = new FileNameAllocator();

  /** `locale` is that of the index. */
  constructor(
    private readonly deps: ExportDirectoryDeps,
    private readonly path: string,
    private readonly locale: Locale,
  ) {}

  hasDocuments(): boolean {
    return this.indexLines.some(({ fileNames }) => fileNames.length > 0);
  }

  /** A form that cannot be read or printed becomes one of `problems`, and is listed in the index. */
  async addForm(
    row: FormRow,
    readForm: () => Promise<OpenedForm>,
    options: PrepareOptions,
  ): Promise<void> {
    let documents: ExportDocuments;
    try {
      documents = await prepareExportDocuments(this.deps, await readForm(), options);
    } catch (error) {
      if (error instanceof CancelledError) {
        throw error;
      }
      const entry = buildUnreadableEntry(row, this.deps.catalog.of(row.type), this.locale);
      this.addIndexLine(row, { entry: { ...entry, details: '' }, fileNames: [], errors: [error] });
      return;
    }
    this.addIndexLine(row, await this.copyDocuments(documents));
  }

  /** The register's columns, then each form's files and what it lacks. */
  async writeIndex(): Promise<void> {
    const { locale, indexLines } = this;
    const { t, region } = locale;
    const extraCells = [
      [t(msg`File`), t(msg`Other files`), t(msg`Not exported`)],
      ...indexLines.map(({ fileNames: [pdfName = '', ...otherNames], errors }) => [
        pdfName,
        joinParts(otherNames),
        joinParts(
          errors.map(error => describeError(error, locale)),
          ' ',
        ),
      ]),
    ];
    const table = buildRegisterTable(
      indexLines.map(({ entry }) => entry),
      locale,
    ).map((cells, index) => [...cells, ...(extraCells[index] ?? [])]);
    const name = this.names.allocateName(t(msg`Index`), 'csv');
    await this.deps.files.writeText(
      `${this.path}/${name}`,
      encodeCsv(table, region.decimalSeparator),
    );
  }

  private addIndexLine(row: FormRow, line: IndexLine): void {
    this.indexLines.push(line);
    this.problems.push(...line.errors.map(error => ({ row, error })));
  }

  private async copyDocuments({ current, sentPdfPath }: ExportDocuments): Promise<IndexLine> {
    const { files, now } = this.deps;
    const { form, project, pdf } = current;
    const line: IndexLine = {
      entry: buildRegisterEntry(current, dayOf(now()), this.locale),
      fileNames: [],
      errors: [],
    };
    const copyFile = async (sourcePath: string, name: string): Promise<string> => {
      await files.copy(sourcePath, `${this.path}/${name}`);
      line.fileNames.push(name);
      return `${this.path}/${name}`;
    };
    const prefix = `${form.date} ${revisedNumber(form)}`;

    const uri = await copyFile(
      pdf.uri,
      this.names.allocateName(`${prefix} ${project.name}`, 'pdf'),
    );
    if (needsExportRecord(current)) {
      this.unrecordedDocuments.push({ ...current, pdf: { ...pdf, uri } });
    }
    if (sentPdfPath) {
      const baseName = `${prefix} ${this.locale.t(msg`(as sent)`)} ${project.name}`;
      await copyFile(sentPdfPath, this.names.allocateName(baseName, 'pdf'));
    }
    const [, ...attachments] = listOutgoingFiles(current, pdf.uri);
    for (const { path, name } of attachments) {
      if (await files.exists(path)) {
        await copyFile(path, this.names.allocatePrefixedName(prefix, name));
      } else {
        line.errors.push(new DomainError(msg`The attachment ${name} is missing.`));
      }
    }
    return line;
  }
}
