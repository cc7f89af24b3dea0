import { msg } from '@lingui/core/macro';
import { DomainError, NewerDataError } from '../../../domain/errors';
import type { OpenedForm } from '../../../domain/OpenedForm';
import { listFieldProblems } from '../../../domain/services/problems';
import { listCopies } from '../../../domain/services/revisions';
import { unknownDefinition } from '../../../domain/unknownDefinition';
import {
  prepareDocument,
  type PrepareDeps,
  type PreparedDocument,
  type PrepareOptions,
} from '../../delivery/application';

export interface ExportDocuments {
  /** The form as it is now: its stored copy, if that prints the same. */
  current: PreparedDocument;
  /** The PDF that a Sent form went out as, if a payment, an answer or Void has changed it since. */
  sentPdfPath: string | undefined;
}

/** Rejects with a DomainError for a form that cannot be printed. */
export async function prepareExportDocuments(
  deps: PrepareDeps,
  opened: OpenedForm,
  options: PrepareOptions,
): Promise<ExportDocuments> {
  const { form, definition } = opened;
  if (definition === unknownDefinition) {
    throw new NewerDataError();
  }
  if (listFieldProblems(form.data, definition).length > 0) {
    throw new DomainError(msg`A field is marked in red. Open the form and correct it.`);
  }
  const current = await prepareDocument(deps, opened, options);
  const sentCopy = listCopies(form, 'confirmed')
    .filter(({ revisionDigest }) => revisionDigest === current.plan.revisionDigest)
    .at(-1);
  const path = sentCopy?.trackingDigest === current.plan.trackingDigest ? null : sentCopy?.pdfUri;
  return { current, sentPdfPath: path && (await deps.files.exists(path)) ? path : undefined };
}

/** A confirmed or enclosed copy already holds its revision for good, so it needs no further record. */
export const needsExportRecord = ({ plan }: PreparedDocument): boolean =>
  !plan.storedCopy?.attempts.some(({ state }) => state === 'confirmed' || state === 'enclosed');
