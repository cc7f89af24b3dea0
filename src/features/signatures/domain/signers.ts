import type { CrewMember } from '../../../domain/entities/Signature';
import type { OpenedForm } from '../../../domain/OpenedForm';
import { getPrintedDetails } from '../../../domain/services/printedDetails';
import {
  crewRulesOf,
  listUnsignedMembers,
  normalizeName,
  listSlotStates,
} from '../../../domain/services/signing';

/** Whom the pad shows. */
export interface Signer {
  /** The selected crew row. Absent for someone who is not listed, and for a single signer. */
  signatureId?: string;
  name: string;
}

export const unlistedSigner: Signer = { name: '' };

/** Someone on the crew of one or more forms. `signatureId` is that of their first row. */
export interface ListedPerson extends CrewMember {
  /** By form id, the `signatureId` of their row. */
  rowIds: Record<string, string>;
  /** Whether a form that lists them has a part that they have not signed. */
  isWaiting: boolean;
}

/** Unites the crews of `forms` by name. People who share a name are paired in list order. */
export function listPeople(forms: OpenedForm[]): ListedPerson[] {
  const people: ListedPerson[] = [];
  const peopleByName = new Map<string, ListedPerson[]>();
  for (const { form, definition } of forms) {
    const waitingIds = new Set(listUnsignedMembers(form, definition).map(row => row.signatureId));
    for (const { slot } of listSlotStates(form, definition)) {
      const { signatureId, name = '', detail: company = '' } = slot;
      if (signatureId === undefined) {
        continue;
      }
      const nameKey = normalizeName(name) || signatureId;
      const namesakes = peopleByName.get(nameKey) ?? [];
      let person = namesakes.find(({ rowIds }) => !(form.id in rowIds));
      if (!person) {
        person = { signatureId, name, company, rowIds: {}, isWaiting: false };
        people.push(person);
        peopleByName.set(nameKey, [...namesakes, person]);
      }
      person.rowIds[form.id] = signatureId;
      person.company ||= company;
      person.isWaiting ||= waitingIds.has(signatureId);
    }
  }
  return people;
}

export const hasRow = ({ rowIds }: ListedPerson, signatureId: string | undefined): boolean =>
  signatureId !== undefined && Object.values(rowIds).includes(signatureId);

/** The person who has just signed as `signer`, whose name may have been typed over another's. */
export function findPerson(forms: OpenedForm[], signer: Signer): ListedPerson | undefined {
  const nameKey = normalizeName(signer.name);
  const namesakes = listPeople(forms).filter(({ name }) => normalizeName(name) === nameKey);
  return namesakes.find(person => hasRow(person, signer.signatureId)) ?? namesakes[0];
}

/** Those still to sign, in signing order: from the row `startId` to the end, then from the top. */
export function listWaitingPeople(
  forms: OpenedForm[],
  startId: string | undefined,
  skippedIds: readonly string[] = [],
): ListedPerson[] {
  const people = listPeople(forms);
  const startIndex = Math.max(
    0,
    people.findIndex(person => hasRow(person, startId)),
  );
  return [...people.slice(startIndex), ...people.slice(0, startIndex)].filter(
    person => person.isWaiting && !skippedIds.some(id => hasRow(person, id)),
  );
}

export function getFirstSigner(forms: OpenedForm[], firstSignatureId: string | undefined): Signer {
  const [opened] = forms;
  if (!opened || crewRulesOf(opened.definition)) {
    return listWaitingPeople(forms, firstSignatureId)[0] ?? unlistedSigner;
  }
  const { form, definition } = opened;
  const [state] = listSlotStates(form, definition);
  const defaultName =
    state?.slot.signer === 'from' ? form.from : getPrintedDetails(opened).to?.name;
  return { name: state?.signature?.signerName ?? defaultName ?? '' };
}
