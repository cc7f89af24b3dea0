import type { Company } from '../entities/Company';
import type { FieldForm } from '../entities/FieldForm';
import type { Signature, SignatureSlot } from '../entities/Signature';
import type { CrewRules, FormDefinition } from '../FormDefinition';

export const crewRulesOf = <Data>({
  signedBy,
}: FormDefinition<Data>): CrewRules<Data> | undefined =>
  'read' in signedBy ? signedBy : undefined;

export const fillsSlot = (signature: Signature, slot: SignatureSlot): boolean =>
  slot.signatureId ? signature.id === slot.signatureId : signature.role === slot.role;

export interface SlotState {
  slot: SignatureSlot;
  signature: Signature | undefined;
}

type Signable = Pick<FieldForm, 'data' | 'signatures'>;

/** Each place to sign, with its signature. A crew row that is blank and unsigned is nobody. */
export function slotsOf(form: Signable, { signedBy }: FormDefinition): SlotState[] {
  const slots: SignatureSlot[] =
    'read' in signedBy
      ? signedBy.read(form.data).map(({ signatureId, name, company }) => ({
          role: signedBy.role,
          signatureId,
          name: name.trim(),
          detail: company.trim(),
        }))
      : [signedBy];
  return slots
    .map(slot => ({
      slot,
      signature: form.signatures.find(signature => fillsSlot(signature, slot)),
    }))
    .filter(({ slot, signature }) => signature || !slot.signatureId || slot.name || slot.detail);
}

export const lacksSignature = (
  form: Signable,
  definition: FormDefinition,
  company: Company,
): boolean => form.signatures.length === 0 && definition.needsSignature(form.data, company);

/** "2 of 3 signed", once a crew has begun to sign. */
export const signingProgress = (form: Signable, definition: FormDefinition): string | undefined =>
  crewRulesOf(definition) && form.signatures.length > 0
    ? `${form.signatures.length} of ${slotsOf(form, definition).length} signed`
    : undefined;
