import equal from 'fast-deep-equal';
import type { FieldForm } from '../entities/FieldForm';
import type { Signature } from '../entities/Signature';
import type { OpenedForm } from '../OpenedForm';
import { getRevisionContent, getSignedContent } from '../services/formParts';
import { getPrintedDetails, getPrintedTo } from '../services/printedDetails';
import { findSection } from '../services/signedSections';
import { listValidSignatures } from '../services/signing';
import type { ChangeLoss, FormChange } from './FormCommand';

/** This state of the form has not gone out, so it is Signed, or Draft with its details thawed. */
export function setSignatures(form: FieldForm, signatures: Signature[]): FieldForm {
  const isSigned = signatures.length > 0;
  return {
    ...form,
    signatures,
    status: isSigned ? 'signed' : 'draft',
    frozen: isSigned ? form.frozen : null,
    signedWording: isSigned ? form.signedWording : {},
    sentAt: null,
    sentTo: [],
  };
}

function hasSameContent(before: OpenedForm, after: OpenedForm): boolean {
  const previousTo = getPrintedTo(getPrintedDetails(before));
  return (
    equal(getSignedContent(before), getSignedContent(after)) &&
    (previousTo === null || equal(previousTo, getPrintedTo(getPrintedDetails(after))))
  );
}

function describeLoss(
  { form, definition }: OpenedForm,
  changed: FieldForm,
  signatures: Signature[],
): ChangeLoss {
  const [previousSection, section] = [form, changed].map(({ data }) =>
    findSection(data, definition, signatures[0]?.sectionId),
  );
  if (section && !equal(section.content, previousSection?.content)) {
    return { reason: 'edited', signatures, sectionTitle: section.title };
  }
  const isRemoval = changed.signatures.length < form.signatures.length;
  return { reason: isRemoval ? 'signatureRemoved' : 'signatureReplaced', signatures };
}

function planAddition(before: OpenedForm, proposed: FieldForm): FormChange {
  const { data, signatures } = before.form;
  const kept = listValidSignatures({ ...proposed, data }, proposed, before.definition);
  const lost = signatures.filter(signature => !kept.includes(signature));
  const form = setSignatures(proposed, kept);
  return { form, loss: lost.length > 0 ? describeLoss(before, form, lost) : undefined };
}

/** Classifies `proposed` as content, an addition or tracking, and applies that kind's status rule. */
export function planChange(before: OpenedForm, proposed: FieldForm): FormChange {
  if (before.form.status === 'draft') {
    return { form: proposed };
  }
  const after = { ...before, form: proposed };
  if (!hasSameContent(before, after)) {
    return {
      form: setSignatures(proposed, []),
      loss: { reason: 'edited', signatures: before.form.signatures },
    };
  }
  return equal(getRevisionContent(before), getRevisionContent(after))
    ? { form: proposed }
    : planAddition(before, proposed);
}
