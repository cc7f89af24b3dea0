import equal from 'fast-deep-equal';
import { letterheadOf, type Company } from '../entities/Company';
import { editsOf, type FieldForm, type FormEdits, type SentCopy } from '../entities/FieldForm';
import { projectHeadingSchema, resolveContact, type JobProject } from '../entities/JobProject';
import type { Signature } from '../entities/Signature';
import type { FormDefinition } from '../FormDefinition';
import { crewRulesOf, slotsOf } from './signing';

/** The details that a form freezes when it is first signed or sent. */
export interface Surroundings {
  company: Company;
  project: JobProject;
}

function vouchedPart({ date, from, data }: FormEdits, definition: FormDefinition): unknown {
  const withoutCrew = crewRulesOf(definition)?.write(data, []) ?? data;
  return { date, from, data: definition.vouched?.(withoutCrew) ?? withoutCrew };
}

/** Whether these edits change what was signed or sent, and so return the form to Draft. */
export const wouldReopen = (
  form: FieldForm,
  edits: FormEdits,
  definition: FormDefinition,
): boolean =>
  form.status !== 'draft' && !equal(vouchedPart(form, definition), vouchedPart(edits, definition));

/** A To that was blank when the form froze is frozen by the next signature or send. */
function freezeDetails(form: FieldForm, { company, project }: Surroundings): FieldForm['frozen'] {
  return {
    letterhead: form.frozen?.letterhead ?? letterheadOf(company),
    project: form.frozen?.project ?? projectHeadingSchema.parse(project),
    to: form.frozen?.to ?? resolveContact(form.to, project),
  };
}

/** A copy with other signatures has not gone out, so the form is Signed or Draft again. */
function withSignatures(form: FieldForm, signatures: Signature[]): FieldForm {
  const signed = signatures.length > 0;
  return {
    ...form,
    signatures,
    status: signed ? 'signed' : 'draft',
    frozen: signed ? form.frozen : null,
    sentAt: null,
    sentTo: [],
    sharedAt: null,
  };
}

/** Merges the editor's fields onto the latest record, and applies the status rules. */
export function withEdits(
  form: FieldForm,
  edits: FormEdits,
  definition: FormDefinition,
): FieldForm {
  if (equal(editsOf(form), editsOf(edits))) {
    return form;
  }
  const printsTheSame = equal(editsOf(form), editsOf({ ...edits, copyTo: form.copyTo }));
  const edited: FieldForm = {
    ...form,
    ...editsOf(edits),
    sharedAt: printsTheSame ? form.sharedAt : null,
  };
  if (!equal(vouchedPart(form, definition), vouchedPart(edits, definition))) {
    const wentOut = form.sentCopies.some(copy => copy.revision >= form.revision);
    const revision = wentOut
      ? Math.max(...form.sentCopies.map(copy => copy.revision)) + 1
      : form.revision;
    return withSignatures({ ...edited, revision }, []);
  }
  const stillListed = slotsOf(edited, definition).flatMap(({ signature }) => signature ?? []);
  return stillListed.length === form.signatures.length
    ? edited
    : withSignatures(edited, stillListed);
}

/** Adds a signature in place of any that its slot held. A crew member is listed under the name signed. */
export function withSignature(
  form: FieldForm,
  signature: Signature,
  definition: FormDefinition,
  surroundings: Surroundings,
): FieldForm {
  const frozen = freezeDetails(form, surroundings);
  const rules = crewRulesOf(definition);
  if (!rules) {
    return withSignatures({ ...form, frozen }, [signature]);
  }
  const { id: signatureId, signerName: name } = signature;
  const listed = rules.read(form.data);
  const crew = listed.some(member => member.signatureId === signatureId)
    ? listed.map(member => (member.signatureId === signatureId ? { ...member, name } : member))
    : [...listed, { signatureId, name, company: '' }];
  const others = form.signatures.filter(({ id }) => id !== signatureId);
  return withSignatures({ ...form, frozen, data: rules.write(form.data, crew) }, [
    ...others,
    signature,
  ]);
}

export function withSentCopy(
  form: FieldForm,
  copy: SentCopy,
  surroundings: Surroundings,
): FieldForm {
  return {
    ...form,
    status: 'sent',
    frozen: freezeDetails(form, surroundings),
    sentAt: copy.sentAt,
    sentTo: copy.sentTo,
    sentCopies: [...form.sentCopies, copy],
  };
}

/** Clears the recipients. A frozen form still prints the project and the To that it had. */
export function movedTo(form: FieldForm, projectId: string): FieldForm {
  if (form.projectId === projectId) {
    return form;
  }
  const moved = { ...form, projectId, to: null, copyTo: [] };
  return form.frozen
    ? { ...moved, frozen: { ...form.frozen, to: form.frozen.to ?? form.to } }
    : { ...moved, sharedAt: null };
}
