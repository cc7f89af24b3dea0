import type { FieldForm } from '../entities/FieldForm';
import type { FormVersion } from '../entities/FormVersion';
import type { FormDefinition } from '../FormDefinition';
import { computeDigest } from './digest';
import { listOwnedFiles, listSharedFiles } from './formFiles';
import { listSignerNames } from './signing';

export interface VersionSnapshot {
  entry: FormVersion;
  /** Write it to `entry.recordUri` before saving a form that lists `entry`. */
  record: FieldForm;
}

/** The id is a digest of what the version shows, so one state is listed once. */
export function createVersion(
  form: FieldForm,
  definition: FormDefinition,
  reason: FormVersion['reason'],
): VersionSnapshot {
  const record = { ...form, sentCopies: [], versions: [] };
  const { id: formId, date, to, from, data, photos, attachments, signatures, frozen } = form;
  const id = computeDigest({
    formId,
    date,
    to,
    from,
    data,
    photos,
    attachments,
    signatures,
    frozen,
  });
  return {
    record,
    entry: {
      id,
      reason,
      updatedAt: form.updatedAt,
      signerNames: listSignerNames(signatures),
      recordUri: `versions/${id}.json`,
      files: listOwnedFiles(record, definition),
      sharedFiles: listSharedFiles(record),
    },
  };
}

export const addVersion = (form: FieldForm, entry: FormVersion): FieldForm =>
  form.versions.some(({ id }) => id === entry.id)
    ? form
    : { ...form, versions: [...form.versions, entry] };
