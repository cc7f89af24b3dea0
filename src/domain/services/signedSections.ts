import type { FormDefinition, PrintContext } from '../FormDefinition';
import type { Message } from '../locale';
import type { OpenedForm } from '../OpenedForm';
import type { Fact } from '../PdfBlock';
import type { SignedSection } from '../SignedSection';

export const listSections = (data: unknown, { sections }: FormDefinition): SignedSection[] =>
  sections?.listSections(data) ?? [];

export const findSection = (
  data: unknown,
  definition: FormDefinition,
  sectionId: string | undefined,
): SignedSection | undefined => listSections(data, definition).find(({ id }) => id === sectionId);

/** The `sectionId` of each part that is signed, starting with the main part's `undefined`. */
export const listPartIds = (data: unknown, definition: FormDefinition): (string | undefined)[] => [
  undefined,
  ...listSections(data, definition).map(({ id }) => id),
];

/** `undefined` for a form with no section, whose one part needs no name. */
export function getPartTitle(
  { form, definition }: OpenedForm,
  sectionId: string | undefined,
): Message | undefined {
  const sections = listSections(form.data, definition);
  return sections.length > 0
    ? (sections.find(({ id }) => id === sectionId)?.title ?? definition.sections?.mainTitle)
    : undefined;
}

/** The form as the signers of its main part see it. */
export function omitSections(opened: OpenedForm): OpenedForm {
  const { form, definition } = opened;
  return definition.sections
    ? { ...opened, form: { ...form, data: definition.sections.omitSections(form.data) } }
    : opened;
}

/** The key details of one part, which say nothing of the others. */
export function listPartDetails(
  opened: OpenedForm,
  sectionId: string | undefined,
  context: PrintContext,
): Fact[] {
  const { form, definition } = opened;
  const details =
    findSection(form.data, definition, sectionId)?.listKeyDetails(context) ??
    definition.keyDetails(omitSections(opened).form.data, context);
  return details.filter(({ value }) => value.trim());
}
