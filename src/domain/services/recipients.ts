import type { FieldForm } from '../entities/FieldForm';
import type { JobProject, SiteContact } from '../entities/JobProject';
import type { OpenedForm } from '../OpenedForm';

/** The contacts among `contactIds` that the project still lists, in that order. */
export const findContacts = (
  project: JobProject,
  contactIds: (string | undefined)[],
): SiteContact[] =>
  [...new Set(contactIds)].flatMap(id => project.contacts.find(contact => contact.id === id) ?? []);

/** The first of `contactIds` is the To, and the others get a copy. */
export function assignRecipients(
  project: JobProject,
  contactIds: string[] = [],
): Pick<FieldForm, 'to' | 'copyTo'> {
  const [to = null, ...others] = findContacts(project, contactIds);
  return { to, copyTo: others.map(({ id }) => id) };
}

/** The addresses of the To, of those ticked on the form and of the office, each once. */
export function listAddresses({ form, project, company }: OpenedForm): string[] {
  const addresses = [
    ...findContacts(project, [form.to?.id, ...form.copyTo]).map(({ email }) => email),
    company.officeEmail,
  ].filter(Boolean);
  return addresses.filter(
    (address, index) =>
      addresses.findIndex(other => other.toLowerCase() === address.toLowerCase()) === index,
  );
}
