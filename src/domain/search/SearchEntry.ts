import { z } from 'zod';
import { formShellSchema, type FieldForm } from '../entities/FieldForm';
import type { FormRow, TitlePart } from '../entities/FormRow';
import { isBuiltInText, type FormText } from '../entities/FormText';
import type { FormDefinition } from '../FormDefinition';
import { baseLanguages, deriveLocale, sourceLocale } from '../locale';
import { buildFormRow } from '../services/listing';
import { listFormTexts } from './listFormTexts';
import {
  buildNumberTerm,
  buildTagTerm,
  extractTerms,
  serializeTerms,
  splitIntoTokens,
} from './searchTerms';

/** A form's serialized search terms. They depend on no setting, and on nothing but the form. */
export const searchEntrySchema = z.object({
  formId: z.string(),
  /** From the number and the title, which rank first. */
  headingTerms: z.string(),
  bodyTerms: z.string(),
});
export type SearchEntry = z.infer<typeof searchEntrySchema>;

const listTextTerms = (text: FormText): string[] =>
  typeof text === 'string' ? extractTerms(text) : [buildTagTerm('text', text.key)];

function listTitleTerms(part: TitlePart, definition: FormDefinition): string[] {
  if (typeof part === 'string' || isBuiltInText(part)) {
    return listTextTerms(part);
  }
  return baseLanguages.flatMap(language =>
    extractTerms(
      definition.formatTitleData?.(part.data, deriveLocale(sourceLocale, language)) ?? '',
    ),
  );
}

/** "WO-MK-0007" also has the term of "wo 7", which omits the phone's initials. */
function listNumberTerms(number: string): string[] {
  const tokens = splitIntoTokens(number);
  const outerTokens = tokens.filter((_, index) => index === 0 || index === tokens.length - 1);
  return [buildNumberTerm(tokens), buildNumberTerm(outerTokens), ...extractTerms(number)];
}

/** Without `bodyTexts`, the entry finds a form by its number, title, type and project only. */
export function buildRowSearchEntry(
  { id, type, kind = '', number, projectId, title }: FormRow,
  definition: FormDefinition,
  bodyTexts: FormText[] = [],
): SearchEntry {
  return {
    formId: id,
    headingTerms: serializeTerms([
      ...listNumberTerms(number),
      ...[title].flat().flatMap(part => listTitleTerms(part, definition)),
    ]),
    bodyTerms: serializeTerms([
      buildTagTerm('type', type, kind),
      buildTagTerm('project', projectId),
      ...bodyTexts.flatMap(listTextTerms),
    ]),
  };
}

export function buildSearchEntry(form: FieldForm, definition: FormDefinition): SearchEntry {
  const { data, from, to, frozen, signatures, attachments, photos } = form;
  return buildRowSearchEntry(buildFormRow(form, definition), definition, [
    from,
    ...[to, frozen?.to, frozen?.project].flatMap(named => named?.name ?? []),
    ...signatures.map(({ signerName }) => signerName),
    ...attachments.map(({ name }) => name),
    ...listFormTexts(photos, formShellSchema.shape.photos),
    ...listFormTexts(data, definition.schema),
  ]);
}
