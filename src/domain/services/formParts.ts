import type { FieldKind, FormDefinition } from '../FormDefinition';
import type { OpenedForm } from '../OpenedForm';
import { computeDigest } from './digest';
import { getDocumentLanguage } from './documentLanguage';
import { getPrintedDetails, getPrintedTo } from './printedDetails';
import { crewRulesOf, listAllSlots } from './signing';

/** The top-level fields of `data` whose kind is one of `kinds`. */
export function selectFields(
  data: unknown,
  { fieldKinds }: FormDefinition,
  ...kinds: FieldKind[]
): object {
  return Object.fromEntries(
    Object.entries(data as object).filter(([key]) =>
      kinds.includes(fieldKinds?.[key] ?? 'content'),
    ),
  );
}

const omitCrew = (data: unknown, definition: FormDefinition): unknown =>
  crewRulesOf(definition)?.write(data, []) ?? data;

/** `data` without its additions and tracking. */
export const getContentData = (data: unknown, definition: FormDefinition): object =>
  selectFields(
    omitCrew(definition.omitAdditions?.(data) ?? data, definition),
    definition,
    'content',
  );

const getPrintedData = ({ form, definition }: OpenedForm): unknown =>
  definition.omitUnprinted?.(form.data) ?? form.data;

/** What a signer agrees to, apart from the To, which may be filled in later. */
export function getSignedContent(opened: OpenedForm): object {
  const { date, from, photos, attachments, data } = opened.form;
  const { project, letterhead } = getPrintedDetails(opened);
  return {
    date,
    from,
    project,
    currency: letterhead.currency,
    photos,
    attachments,
    data: getContentData(data, opened.definition),
  };
}

/** The content and the additions: all that one revision prints. */
export function getRevisionContent(opened: OpenedForm): object {
  const { form, definition } = opened;
  const details = getPrintedDetails(opened);
  return {
    ...getSignedContent(opened),
    data: selectFields(
      omitCrew(getPrintedData(opened), definition),
      definition,
      'content',
      'addition',
    ),
    letterhead: details.letterhead,
    to: getPrintedTo(details),
    signers: listAllSlots(form, definition).map(({ slot, signature }) => ({
      name: slot.name,
      company: slot.detail,
      signature,
    })),
  };
}

export const getRevisionDigest = (opened: OpenedForm): string =>
  computeDigest(getRevisionContent(opened));

/** Identifies the tracking that a PDF of the form would print. `''` for an English one with none. */
export function getTrackingDigest(opened: OpenedForm): string {
  const { form, definition } = opened;
  const language = getDocumentLanguage(opened);
  return computeDigest({
    voidedOn: form.voidedOn,
    language: language === 'en' ? null : language,
    data: selectFields(getPrintedData(opened), definition, 'printedTracking'),
  });
}
