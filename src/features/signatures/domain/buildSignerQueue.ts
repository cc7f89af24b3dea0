import type { FieldForm } from '../../../domain/entities/FieldForm';
import type { FormDefinition } from '../../../domain/FormDefinition';
import { crewRulesOf, listUnsignedMembers, slotsOf } from '../../../domain/services/signing';

export interface Signer {
  /** The id that the signature is saved under. */
  signatureId: string;
  name: string;
  /** False for a crew member who joins the list by signing, and for a single signer. */
  isListed: boolean;
}

export const createUnlistedSigner = (signatureId: string, name = ''): Signer => ({
  signatureId,
  name,
  isListed: false,
});

interface SignerQueueOptions {
  /** The crew member who signs first. Those listed before them sign last. */
  firstSignatureId: string | undefined;
  newId(): string;
}

/** The current signer, followed by those who are waiting. */
export type SignerQueue = [Signer, ...Signer[]];

function getSingleSignerName(form: FieldForm, definition: FormDefinition): string | undefined {
  const [state] = slotsOf(form, definition);
  return (
    state?.signature?.signerName ?? (state?.slot.signer === 'from' ? form.from : form.to?.name)
  );
}

/** Orders the people who sign next. A crew with nobody unsigned gets one unlisted signer. */
export function buildSignerQueue(
  form: FieldForm,
  definition: FormDefinition,
  { firstSignatureId, newId }: SignerQueueOptions,
): SignerQueue {
  if (!crewRulesOf(definition)) {
    return [createUnlistedSigner(newId(), getSingleSignerName(form, definition))];
  }
  const signers = listUnsignedMembers(form, definition).map(({ signatureId, name }) => ({
    signatureId,
    name,
    isListed: true,
  }));
  const startIndex = Math.max(
    0,
    signers.findIndex(({ signatureId }) => signatureId === firstSignatureId),
  );
  const [first = createUnlistedSigner(newId()), ...rest] = [
    ...signers.slice(startIndex),
    ...signers.slice(0, startIndex),
  ];
  return [first, ...rest];
}
