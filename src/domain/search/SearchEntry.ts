import { z } from 'zod';
import { formShellSchema, type FieldForm } from '../entities/FieldForm';
import type { FormRow, TitlePart } from '../entities/FormRow';
import { isBuiltInText, type FormText } from '../entities/FormText';
import type { FormDefinition } from '../FormDefinition';
import { baseLanguages, deriveLocale, sourceLocale, type Locale } from '../locale';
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

const listTermsInEachLanguage = (formatText: (locale: Locale) => string): string[] =>
  baseLanguages.flatMap(language => extractTerms(formatText(deriveLocale(sourceLocale, language))));

const listTitleTerms = (part: TitlePart, definition: FormDefinition): string[] =>
  typeof part === 'string' || isBuiltInText(part)
    ? listTextTerms(part)
    : listTermsInEachLanguage(locale => definition.formatTitleData?.(part.data, locale) ?? '');

/** "WO-MK-0007" also has the term of "wo 7", which omits the phone's initials. */
function listNumberTerms(number: string): string[] {
  const tokens = splitIntoTokens(number);
  const outerTokens = tokens.filter((_, index) => index === 0 || index === tokens.length - 1);
  return [buildNumberTerm(tokens), buildNumberTerm(outerTokens), ...extractTerms(number)];
}

/** Without `recordTerms`, the entry finds a form by its number, title, type and project only. */
export function buildRowSearchEntry(
  { id, type, kind = '', number, projectId, title }: FormRow,
  definition: FormDefinition,
  recordTerms: string[] = [],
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
      ...recordTerms,
    ]),
  };
}

export function buildSearchEntry(form: FieldForm, definition: FormDefinition): SearchEntry {
  const { data, from, to, frozen, signatures, attachments, photos } = form;
  const texts = [
    from,
    ...[to, frozen?.to, frozen?.project].flatMap(named => named?.name ?? []),
    ...signatures.map(({ signerName }) => signerName),
    ...attachments.map(({ name }) => name),
    ...listFormTexts(photos, formShellSchema.shape.photos),
    ...listFormTexts(data, definition.schema),
  ];
  const labels = [...new Set(definition.listSearchLabels?.(data))];
  return buildRowSearchEntry(buildFormRow(form, definition), definition, [
    ...texts.flatMap(listTextTerms),
    ...labels.flatMap(label => listTermsInEachLanguage(({ t }) => t(label))),
  ]);
}
