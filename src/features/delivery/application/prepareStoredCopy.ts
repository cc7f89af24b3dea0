import type { SentCopy } from '../../../domain/entities/SentCopy';
import { MissingCopyFileError } from '../../../domain/errors';
import type { OpenedForm } from '../../../domain/OpenedForm';
import type { PrepareDeps, PreparedDocument } from './prepareDocument';

/** `copy` with its own revision and attachments. It is never rebuilt, since the form may have changed. */
export async function prepareStoredCopy(
  { files, locales }: PrepareDeps,
  opened: OpenedForm,
  copy: SentCopy,
): Promise<PreparedDocument> {
  const { pdfUri, pages, attachments, revision, revisionDigest, trackingDigest } = copy;
  if (!pdfUri || !(await files.exists(pdfUri))) {
    throw new MissingCopyFileError();
  }
  return {
    ...opened,
    form: { ...opened.form, revision, attachments },
    locale: await locales.getDocumentLocale(opened),
    plan: { revision, revisionDigest, trackingDigest, storedCopy: copy, needsAsOfDate: false },
    pdf: { uri: pdfUri, pages, bytes: await files.sizeOf(pdfUri) },
  };
}
