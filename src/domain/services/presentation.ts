import { letterheadOf, type Letterhead } from '../entities/Company';
import type { FieldForm } from '../entities/FieldForm';
import { resolveContact, type ProjectHeading, type SiteContact } from '../entities/JobProject';
import type { FormDefinition } from '../FormDefinition';
import type { Fact, PdfBlock } from '../PdfBlock';
import { dayText, stampText } from './calendar';
import type { Surroundings } from './lifecycle';
import { revisedNumber } from './numbering';
import { crewRulesOf, signingProgress, slotsOf } from './signing';
import { joinParts } from './text';

/** What a form says of itself, on the PDF, in the e-mail and on the signature pad alike. */
export interface FormHeading {
  name: string;
  /** With its revision. */
  number: string;
  date: string;
  letterhead: Letterhead;
  project: ProjectHeading;
  to: SiteContact | null;
  from: string;
  keyDetails: Fact[];
}

export const documentNameOf = (form: FieldForm, definition: FormDefinition): string =>
  definition.documentName?.(form.data) ?? definition.name;

export function letterheadFor({ frozen }: FieldForm, company: Surroundings['company']): Letterhead {
  if (!frozen) {
    return letterheadOf(company);
  }
  return frozen.letterhead.name
    ? frozen.letterhead
    : (company.firstLetterhead ?? frozen.letterhead);
}

export function headingOf(
  form: FieldForm,
  definition: FormDefinition,
  { company, project }: Surroundings,
): FormHeading {
  const letterhead = letterheadFor(form, company);
  return {
    name: documentNameOf(form, definition),
    number: revisedNumber(form),
    date: dayText(form.date),
    letterhead,
    project: form.frozen?.project ?? project,
    to: form.frozen?.to ?? resolveContact(form.to, project),
    from: form.from,
    keyDetails: definition
      .keyDetails(form.data, { currency: letterhead.currency, date: form.date })
      .filter(({ value }) => value.trim()),
  };
}

/** The type's blocks, then the signatures. */
export function blocksOf(
  form: FieldForm,
  definition: FormDefinition,
  currency: string,
): PdfBlock[] {
  const boxes = slotsOf(form, definition)
    .filter(({ slot, signature }) => signature || !slot.optional)
    .map(({ slot, signature }) => ({
      role: slot.role,
      name: signature?.signerName ?? slot.name ?? '',
      detail: slot.detail ?? '',
      signed: signature
        ? { imagePath: signature.imageUri, time: stampText(signature.signedAt) }
        : null,
    }));
  const title = joinParts([
    crewRulesOf(definition)?.title ?? 'Signature',
    signingProgress(form, definition),
  ]);
  return [
    ...definition.blocks(form.data, { currency, date: form.date }),
    { kind: 'signatures', title, boxes },
  ];
}
