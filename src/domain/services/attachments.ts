import type { AttachedFile } from '../entities/AttachedFile';
import type { FieldForm } from '../entities/FieldForm';
import type { FormDefinition } from '../FormDefinition';
import { byteLength } from '../limits';
import { pdfFileName } from './numbering';

/** Leaves room for an extension and a suffix within a file system's 255 bytes. */
const maxStemBytes = 200;

/** `extension` includes its dot. It needs a letter, so that "Rev 1.2" has none. */
export function splitFileName(name: string): { stem: string; extension: string } {
  const extension = /\.(?=\d*[a-z])[a-z\d]{1,8}$/i.exec(name)?.[0] ?? '';
  return { stem: name.slice(0, name.length - extension.length), extension };
}

/** Makes `name` valid in any file system, and puts `suffix` before its extension. */
export function sanitizeFileName(name: string, suffix = ''): string {
  const { stem, extension } = splitFileName(name);
  const characters = [...stem.replace(/[\\/:*?"<>|\p{Cc}\p{Cs}]/gu, '-')].slice(0, maxStemBytes);
  while (byteLength(characters.join('')) > maxStemBytes) {
    characters.pop();
  }
  return (characters.join('').replace(/^[. ]+|[. ]+$/g, '') || '_') + suffix + extension;
}

/** The form's own attachments, then those in its data. */
export const listAttachments = (form: FieldForm, definition: FormDefinition): AttachedFile[] => [
  ...form.attachments,
  ...(definition.listAttachments?.(form.data) ?? []),
];

/** The files that go out after the PDF, under names that are distinct and safe in any file system. */
export function listOutgoingAttachments(
  form: FieldForm,
  definition: FormDefinition,
): AttachedFile[] {
  const usedNames = new Set([pdfFileName(form).toLowerCase()]);
  return listAttachments(form, definition).map(({ path, name, mimeType, bytes }) => {
    let safeName = sanitizeFileName(name);
    for (let copyNumber = 2; usedNames.has(safeName.toLowerCase()); copyNumber++) {
      safeName = sanitizeFileName(name, ` (${copyNumber})`);
    }
    usedNames.add(safeName.toLowerCase());
    return { path, name: safeName, mimeType, bytes };
  });
}
