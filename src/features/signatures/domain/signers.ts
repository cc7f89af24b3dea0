import type { CrewMember } from '../../../domain/entities/Signature';
import type { OpenedForm } from '../../../domain/OpenedForm';
import { getPrintedDetails } from '../../../domain/services/printedDetails';
import { crewRulesOf, listUnsignedMembers, slotsOf } from '../../../domain/services/signing';

/** Whom the pad shows. */
export interface Signer {
  /** The selected crew row. Absent for someone who is not listed, and for a single signer. */
  signatureId?: string;
  name: string;
}

export const unlistedSigner: Signer = { name: '' };

/** The unsigned crew in signing order: from the row `startId` to the end, then from the top. */
export function listWaitingMembers(
  { form, definition }: OpenedForm,
  startId: string | undefined,
  skippedIds: readonly string[] = [],
): CrewMember[] {
  const crew = crewRulesOf(definition)?.read(form.data) ?? [];
  const unsigned = listUnsignedMembers(form, definition);
  const startIndex = Math.max(
    0,
    crew.findIndex(({ signatureId }) => signatureId === startId),
  );
  return [...crew.slice(startIndex), ...crew.slice(0, startIndex)].filter(
    member => unsigned.includes(member) && !skippedIds.includes(member.signatureId),
  );
}

export function getFirstSigner(opened: OpenedForm, firstSignatureId: string | undefined): Signer {
  const { form, definition } = opened;
  if (crewRulesOf(definition)) {
    return listWaitingMembers(opened, firstSignatureId)[0] ?? unlistedSigner;
  }
  const [state] = slotsOf(form, definition);
  const defaultName =
    state?.slot.signer === 'from' ? form.from : getPrintedDetails(opened).to?.name;
  return { name: state?.signature?.signerName ?? defaultName ?? '' };
}
