import type { CrewMember } from '../../../domain/entities/Signature';
import type { OpenedForm } from '../../../domain/OpenedForm';
import { normalizeName } from '../../../domain/services/signing';
import { excludeListedMembers, listPeople, type ListedPerson } from '../../signatures/domain';

export interface RosterEntry {
  key: string;
  name: string;
  /** `undefined` for someone from an earlier day who is not listed today. */
  person: ListedPerson | undefined;
  /** The forms among those given whose main part they have signed. */
  signedForms: OpenedForm[];
}

/** Today's crew and the recent people who are not on it. It is sorted by name, so a tick moves no row. */
export function buildRoster(forms: OpenedForm[], recentPeople: CrewMember[]): RosterEntry[] {
  const people = listPeople(forms);
  const absentees = excludeListedMembers(
    recentPeople,
    people.map(({ name }) => name),
  );
  const entries = [
    ...people.map(person => ({
      name: person.name || person.company,
      person,
      signedForms: forms.filter(({ form }) =>
        form.signatures.some(({ id }) => id === person.rowIds[form.id]),
      ),
    })),
    ...absentees.map(({ name }) => ({ name: name.trim(), person: undefined, signedForms: [] })),
  ];
  return entries
    .sort((first, second) => normalizeName(first.name).localeCompare(normalizeName(second.name)))
    .map((entry, index) => ({ ...entry, key: `${index}/${entry.name}` }));
}
