import type { Core } from '../../../application/Core';
import type { BuiltPdf, PdfBuildOptions } from '../../../application/ports/PdfBuilder';
import type { OutgoingFile } from '../../../application/ports/ShareSheet';
import { CancelledError } from '../../../domain/errors';
import type { Locale } from '../../../domain/locale';
import type { OpenedForm } from '../../../domain/OpenedForm';
import { listAttachments, listOutgoingAttachments } from '../../../domain/services/attachments';
import { dayOf } from '../../../domain/services/calendar';
import { pdfFileName } from '../../../domain/services/numbering';
import { planCopy, type CopyPlan } from '../../../domain/services/revisions';
import type { SendPrompts } from './SendPrompts';

/** A form as it was read, with the PDF that would go out for it. */
export interface PreparedDocument extends OpenedForm {
  /** That of the PDF and its e-mail. */
  locale: Locale;
  plan: CopyPlan;
  pdf: BuiltPdf;
}

export type PrepareDeps = Pick<Core, 'pdfBuilder' | 'files' | 'now' | 'locales'>;
export type PrepareOptions = Pick<PdfBuildOptions, 'onProgress' | 'signal'>;

/** Takes the stored copy if it prints the form as it is now, and otherwise builds a PDF. */
export async function prepareDocument(
  { pdfBuilder, files, now, locales }: PrepareDeps,
  opened: OpenedForm,
  options: PrepareOptions = {},
): Promise<PreparedDocument> {
  const locale = await locales.getDocumentLocale(opened);
  const plan = planCopy(opened);
  const form = { ...opened.form, revision: plan.revision };
  const { storedCopy } = plan;
  if (storedCopy?.pdfUri && (await files.exists(storedCopy.pdfUri))) {
    const bytes = await files.sizeOf(storedCopy.pdfUri);
    return {
      ...opened,
      form,
      locale,
      plan,
      pdf: { uri: storedCopy.pdfUri, pages: storedCopy.pages, bytes },
    };
  }
  const pdf = await pdfBuilder.build(form, opened.company, {
    ...options,
    project: opened.project,
    asOfDate: plan.needsAsOfDate ? dayOf(now()) : undefined,
  });
  return { ...opened, form, locale, plan: { ...plan, storedCopy: undefined }, pdf };
}

/** Prepares each form in turn, with progress. Rejects with CancelledError once `signal` is aborted. */
export async function prepareDocuments(
  deps: PrepareDeps,
  forms: OpenedForm[],
  { signal, showProgress }: Pick<SendPrompts, 'signal' | 'showProgress'>,
): Promise<PreparedDocument[]> {
  const documents: PreparedDocument[] = [];
  const onProgress = (fraction: number): void =>
    showProgress((documents.length + fraction) / forms.length);
  try {
    for (const opened of forms) {
      onProgress(0);
      documents.push(await prepareDocument(deps, opened, { signal, onProgress }));
    }
  } finally {
    showProgress(undefined);
  }
  if (signal?.aborted) {
    throw new CancelledError();
  }
  return documents;
}

/** The PDF at `pdfPath`, then the form's attachments. */
export const listOutgoingFiles = (
  { form, definition }: PreparedDocument,
  pdfPath: string,
): OutgoingFile[] => [
  { path: pdfPath, name: pdfFileName(form), mimeType: 'application/pdf' },
  ...listOutgoingAttachments(form, definition),
];

export const countOutgoingBytes = (documents: PreparedDocument[]): number =>
  documents
    .flatMap(({ pdf, form, definition }) => [pdf, ...listAttachments(form, definition)])
    .reduce((sum, { bytes }) => sum + bytes, 0);
