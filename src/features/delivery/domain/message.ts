import type { OpenedForm } from '../../../application/openForm';
import type { SiteContact } from '../../../domain/entities/JobProject';
import { headingOf } from '../../../domain/services/presentation';
import { lacksSignature } from '../../../domain/services/signing';
import { joinParts, oneLine, shorten } from '../../../domain/services/text';

/** The form's To and those ticked, as the project lists them now. */
export function recipientsOf({ form, project }: OpenedForm): SiteContact[] {
  return [...new Set([form.to?.id, ...form.copyTo])].flatMap(
    id => project.contacts.find(contact => contact.id === id && contact.email) ?? [],
  );
}

/** The recipients and the office, each once. */
export function addressesOf(opened: OpenedForm): string[] {
  const addresses = [
    ...recipientsOf(opened).map(({ email }) => email),
    opened.company.officeEmail,
  ].filter(Boolean);
  return addresses.filter(
    (address, index) =>
      addresses.findIndex(other => other.toLowerCase() === address.toLowerCase()) === index,
  );
}

function listNotices({ form, definition }: OpenedForm, currency: string): string[] {
  return definition
    .blocks(form.data, { currency, date: form.date })
    .flatMap(block => (block.kind === 'notice' ? [oneLine(block.text)] : []));
}

/** The body stands on its own, since some apps drop a shared subject. */
export function messageOf(opened: OpenedForm): { subject: string; body: string } {
  const { name, number, date, project, to, from, letterhead, keyDetails } = headingOf(
    opened.form,
    opened.definition,
    opened,
  );
  const facts = [
    { label: 'Type', value: name },
    { label: 'Number', value: number },
    { label: 'Project', value: project.name },
    { label: 'Job number', value: project.jobNumber },
    { label: 'Date', value: date },
    { label: 'To', value: to?.name ?? '' },
    ...keyDetails,
  ];
  return {
    subject: oneLine(`${name} ${opened.form.number} – ${shorten(project.name, 200)}`),
    body: joinParts(
      [
        ...listNotices(opened, letterhead.currency),
        `${name} ${number} is attached as a PDF.`,
        joinParts(
          facts.map(({ label, value }) => value && `${label}: ${oneLine(value)}`),
          '\n',
        ),
        joinParts([from, letterhead.name, letterhead.phone].map(oneLine), '\n'),
      ],
      '\n\n',
    ),
  };
}

/** For phones where no composer can report: shared as it now stands, and lacking no signature. */
export const canMarkAsSent = ({ form, definition, company }: OpenedForm): boolean =>
  form.status !== 'sent' && form.sharedAt !== null && !lacksSignature(form, definition, company);
