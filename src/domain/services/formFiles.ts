import type { FieldForm } from '../entities/FieldForm';
import type { FormDefinition } from '../FormDefinition';

/** The files that belong to this form alone, and go when it stops referring to them. */
export function listOwnedFiles(form: FieldForm, definition: FormDefinition): string[] {
  return [
    ...form.signatures.map(signature => signature.imageUri),
    ...form.photos.map(photo => photo.uri),
    ...[form, ...form.sentCopies].flatMap(({ attachments }) => attachments.map(({ path }) => path)),
    ...(definition.files?.(form.data) ?? []),
    ...form.sentCopies.flatMap(copy => copy.pdfUri ?? []),
    ...form.versions.flatMap(version => [version.recordUri, ...version.files]),
  ];
}

/** The files that other records may need too, such as a frozen logo. */
export function listSharedFiles(form: FieldForm): string[] {
  const logoUri = form.frozen?.letterhead.logoUri;
  return [...form.versions.flatMap(version => version.sharedFiles), ...(logoUri ? [logoUri] : [])];
}

export const listRequiredFiles = (form: FieldForm, definition: FormDefinition): string[] => [
  ...new Set([...listOwnedFiles(form, definition), ...listSharedFiles(form)]),
];
