import { msg } from '@lingui/core/macro';
import type { Company } from '../entities/Company';
import type { FieldForm } from '../entities/FieldForm';
import type { FormRow } from '../entities/FormRow';
import type { CrewMember, Signature, SignatureSlot } from '../entities/Signature';
import type { CrewRules, FormDefinition } from '../FormDefinition';
import type { Locale } from '../locale';
import type { Suggestion } from '../Suggestion';
import { foldText, oneLine } from './text';

/** Names that differ only in case, accents or spacing are one person's. */
export const normalizeName = (name: string): string => foldText(oneLine(name));

export const crewRulesOf = <Data>({
  signedBy,
}: FormDefinition<Data>): CrewRules<Data> | undefined =>
  'read' in signedBy ? signedBy : undefined;

export interface SlotState {
  slot: SignatureSlot;
  signature: Signature | undefined;
}

type Signable = Pick<FieldForm, 'data' | 'signatures'>;

const isBlankMember = ({ name, company }: CrewMember): boolean => !name.trim() && !company.trim();

const findMemberSignature = (form: Signable, member: CrewMember): Signature | undefined =>
  form.signatures.find(({ id }) => id === member.signatureId);

/**
 * Pairs each slot with its signature. Blank, unsigned crew rows are omitted, and an empty crew has
 * one unnamed slot so that its PDF prints "Not signed".
 */
export function slotsOf(form: Signable, { signedBy }: FormDefinition): SlotState[] {
  const { role, roleName } = signedBy;
  if (!('read' in signedBy)) {
    return [
      { slot: signedBy, signature: form.signatures.find(signature => signature.role === role) },
    ];
  }
  const crewSlots = signedBy.read(form.data).flatMap(member => {
    const signature = findMemberSignature(form, member);
    const { signatureId, name, company } = member;
    const slot = { role, roleName, signatureId, name: name.trim(), detail: company.trim() };
    return signature || !isBlankMember(member) ? [{ slot, signature }] : [];
  });
  return crewSlots.length > 0 ? crewSlots : [{ slot: { role, roleName }, signature: undefined }];
}

/** In list order, without blank rows. Empty for a form type with a single signer. */
export function listUnsignedMembers(form: Signable, definition: FormDefinition): CrewMember[] {
  const members = crewRulesOf(definition)?.read(form.data) ?? [];
  return members.filter(member => !isBlankMember(member) && !findMemberSignature(form, member));
}

export const listCrewSuggestions = (members: CrewMember[]): Suggestion[] =>
  members.map(({ name, company }) => ({ text: name, cells: { company } }));

export const lacksSignature = (
  form: Signable,
  definition: FormDefinition,
  company: Company,
): boolean => form.signatures.length === 0 && definition.needsSignature(form.data, company);

/** Present once a crew has begun to sign. */
export const getSigningProgress = (
  form: Signable,
  definition: FormDefinition,
): FormRow['progress'] =>
  crewRulesOf(definition) && form.signatures.length > 0
    ? { signedCount: form.signatures.length, slotCount: slotsOf(form, definition).length }
    : undefined;

export const formatSigningProgress = (
  progress: FormRow['progress'],
  { t }: Locale,
): string | undefined =>
  progress &&
  t(msg`${{ signedCount: progress.signedCount }} of ${{ slotCount: progress.slotCount }} signed`);
