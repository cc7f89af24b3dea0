import { msg } from '@lingui/core/macro';
import equal from 'fast-deep-equal';
import type { Company } from '../entities/Company';
import type { FieldForm } from '../entities/FieldForm';
import type { FormRow } from '../entities/FormRow';
import type { CrewMember, Signature, SignatureSlot } from '../entities/Signature';
import type { CrewRules, FormDefinition } from '../FormDefinition';
import type { Locale } from '../locale';
import type { Suggestion } from '../Suggestion';
import { findSection, listPartIds } from './signedSections';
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

const getIdSuffix = (sectionId: string | undefined): string => (sectionId ? `_${sectionId}` : '');

/** The same on every phone, so a merge can tell that two signatures fill one slot. */
export const getMemberSignatureId = (member: CrewMember, sectionId: string | undefined): string =>
  member.signatureId + getIdSuffix(sectionId);

/** The `signatureId` of the crew row that a signature belongs to. */
export const getSignerRowId = ({ id, sectionId }: Signature): string =>
  id.slice(0, id.length - getIdSuffix(sectionId).length);

export function findMemberSignature(
  form: Signable,
  member: CrewMember,
  sectionId: string | undefined,
): Signature | undefined {
  const signatureId = getMemberSignatureId(member, sectionId);
  return form.signatures.find(({ id }) => id === signatureId);
}

/** Names each person once, however many parts of the form they signed. */
export function listSignerNames(signatures: Signature[]): string[] {
  const namesByMemberId = new Map(
    signatures.map(signature => [getSignerRowId(signature), signature.signerName]),
  );
  return [...namesByMemberId.values()];
}

/**
 * Pairs each slot of the main part, or of the section `sectionId`, with its signature. Blank,
 * unsigned crew rows are omitted, and an empty crew has one unnamed slot so that its PDF prints
 * "Not signed".
 */
export function listSlotStates(
  form: Signable,
  { signedBy }: FormDefinition,
  sectionId?: string,
): SlotState[] {
  const { role, roleName } = signedBy;
  if (!('read' in signedBy)) {
    return [
      { slot: signedBy, signature: form.signatures.find(signature => signature.role === role) },
    ];
  }
  const crewSlots = signedBy.read(form.data).flatMap(member => {
    const signature = findMemberSignature(form, member, sectionId);
    const { signatureId, name, company } = member;
    const slot = { role, roleName, signatureId, name: name.trim(), detail: company.trim() };
    return signature || !isBlankMember(member) ? [{ slot, signature }] : [];
  });
  return crewSlots.length > 0 ? crewSlots : [{ slot: { role, roleName }, signature: undefined }];
}

/** The slots of the main part, then those of each section. */
export const listAllSlots = (form: Signable, definition: FormDefinition): SlotState[] =>
  listPartIds(form.data, definition).flatMap(sectionId =>
    listSlotStates(form, definition, sectionId),
  );

/**
 * The signatures of `signed` that still have a slot in `changed`, and whose section is the same
 * there. The caller compares the main part's content.
 */
export function listValidSignatures(
  signed: Signable,
  changed: Pick<FieldForm, 'data'>,
  definition: FormDefinition,
): Signature[] {
  const isUnchanged = (sectionId: string | undefined): boolean =>
    equal(
      findSection(signed.data, definition, sectionId)?.content,
      findSection(changed.data, definition, sectionId)?.content,
    );
  const candidate = { data: changed.data, signatures: signed.signatures };
  return listPartIds(changed.data, definition)
    .filter(isUnchanged)
    .flatMap(sectionId => listSlotStates(candidate, definition, sectionId))
    .flatMap(({ signature }) => signature ?? []);
}

/** Those with any part left to sign, in list order. Empty for a form type with a single signer. */
export function listUnsignedMembers(form: Signable, definition: FormDefinition): CrewMember[] {
  const members = crewRulesOf(definition)?.read(form.data) ?? [];
  const partIds = listPartIds(form.data, definition);
  return members.filter(
    member =>
      !isBlankMember(member) &&
      partIds.some(sectionId => !findMemberSignature(form, member, sectionId)),
  );
}

export const listCrewSuggestions = (members: CrewMember[]): Suggestion[] =>
  members.map(({ name, company }) => ({ text: name, cells: { company } }));

export const lacksSignature = (
  form: Signable,
  definition: FormDefinition,
  company: Company,
): boolean =>
  form.signatures.every(({ sectionId }) => sectionId) &&
  definition.needsSignature(form.data, company);

/** Counts the slots of every part. Present once a crew has begun to sign. */
export const getSigningProgress = (
  form: Signable,
  definition: FormDefinition,
): FormRow['progress'] =>
  crewRulesOf(definition) && form.signatures.length > 0
    ? { signedCount: form.signatures.length, slotCount: listAllSlots(form, definition).length }
    : undefined;

/** Like `getSigningProgress`, for the main part or the section `sectionId` alone. */
export function getPartProgress(
  form: Signable,
  definition: FormDefinition,
  sectionId: string | undefined,
): FormRow['progress'] {
  const slots = listSlotStates(form, definition, sectionId);
  const signedCount = slots.filter(({ signature }) => signature).length;
  return crewRulesOf(definition) && signedCount > 0
    ? { signedCount, slotCount: slots.length }
    : undefined;
}

export const formatSigningProgress = (
  progress: FormRow['progress'],
  { t }: Locale,
): string | undefined =>
  progress &&
  t(msg`${{ signedCount: progress.signedCount }} of ${{ slotCount: progress.slotCount }} signed`);
