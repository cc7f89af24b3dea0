import type { FieldForm } from '../entities/FieldForm';
import type { FormDefinition } from '../FormDefinition';

/** The files that belong to this form alone, and go when it stops referring to them. */
export function ownedFiles(form: FieldForm, definition: FormDefinition): string[] {
  return [
    ...form.signatures.map(signature => signature.imageUri),
    ...(definition.files?.(form.data) ?? []),
    ...form.sentCopies.map(copy => copy.pdfUri),
    ...form.otherVersions.map(version => version.recordUri),
  ];
}

/** Every file that the form needs, with those it may share, such as a frozen logo. */
export function referencedFiles(form: FieldForm, definition: FormDefinition): string[] {
  const logo = form.frozen?.letterhead.logoUri;
  return [
    ...ownedFiles(form, definition),
    ...form.otherVersions.flatMap(version => version.files),
    ...(logo ? [logo] : []),
  ];
}
