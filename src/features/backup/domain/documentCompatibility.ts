import equal from 'fast-deep-equal';
import type { FieldForm } from '../../../domain/entities/FieldForm';
import type { Signature } from '../../../domain/entities/Signature';
import type { FormDefinition } from '../../../domain/FormDefinition';
import { getContentData } from '../../../domain/services/formParts';
import { crewRulesOf, getSignerRowId, listValidSignatures } from '../../../domain/services/signing';

function getContent(
  { date, from, currency, photos, attachments, data }: FieldForm,
  definition: FormDefinition,
): object {
  return { date, from, currency, photos, attachments, data: getContentData(data, definition) };
}

/** Whether `form` was signed or sent with a To that `other` does not print. A blank To may be filled in. */
export function hasOtherTo(form: FieldForm, other: FieldForm): boolean {
  const [to, otherFrozenTo] = [form.frozen?.to, other.frozen?.to];
  if (to && otherFrozenTo) {
    return (['id', 'name', 'role'] as const).some(field => to[field] !== otherFrozenTo[field]);
  }
  return Boolean(to && other.to && to.id !== other.to.id);
}

/** Whether the signers of either form saw the content of the other. */
export function hasIdenticalContent(
  first: FieldForm,
  second: FieldForm,
  definition: FormDefinition,
): boolean {
  return (
    equal(getContent(first, definition), getContent(second, definition)) &&
    (!first.frozen || !second.frozen || equal(first.frozen.project, second.frozen.project)) &&
    !hasOtherTo(first, second) &&
    !hasOtherTo(second, first) &&
    Object.entries(first.signedWording).every(([key, wording]) =>
      equal(wording, second.signedWording[key] ?? wording),
    )
  );
}

/** Lists again each person whom one side removed while they signed on the other. */
export function relistSigners(
  merged: FieldForm,
  sides: FieldForm[],
  definition: FormDefinition,
): FieldForm {
  const crewRules = crewRulesOf(definition);
  if (!crewRules) {
    return merged;
  }
  const crew = [...crewRules.read(merged.data)];
  for (const member of sides.flatMap(side => crewRules.read(side.data))) {
    const { signatureId } = member;
    if (
      merged.signatures.map(getSignerRowId).includes(signatureId) &&
      !crew.some(listed => listed.signatureId === signatureId)
    ) {
      crew.push(member);
    }
  }
  return { ...merged, data: crewRules.write(merged.data, crew) };
}

/** Whether each signature of `merged` has the name and the section that it has on one of `sides`. */
export function areSignaturesValid(
  merged: FieldForm,
  sides: FieldForm[],
  definition: FormDefinition,
): boolean {
  const getListedName = (form: FieldForm, signature: Signature): string | undefined =>
    crewRulesOf(definition)
      ?.read(form.data)
      .find(member => member.signatureId === getSignerRowId(signature))?.name;
  const validSignatures = sides.flatMap(side =>
    listValidSignatures(side, merged, definition).filter(
      signature => getListedName(side, signature) === getListedName(merged, signature),
    ),
  );
  return merged.signatures.every(signature =>
    validSignatures.some(valid => equal(valid, signature)),
  );
}
