import type { OpenedForm } from '../../../domain/OpenedForm';
import {
  buildHeading,
  formatReference,
  type FormHeading,
} from '../../../domain/services/presentation';
import { joinParts, oneLine, shorten } from '../../../domain/services/text';

const maxProjectNameLength = 200;

const joinDistinct = (parts: string[], separator: string): string =>
  joinParts([...new Set(parts)], separator);

function buildSummary(heading: FormHeading): string {
  const { name, number, date, project, to, notices, keyDetails } = heading;
  const facts = [
    { label: 'Type', value: name },
    { label: 'Number', value: number },
    { label: 'Project', value: project.name },
    { label: 'Job number', value: project.jobNumber },
    { label: 'Date', value: date },
    { label: 'To', value: to?.name ?? '' },
    ...keyDetails,
  ];
  return joinParts(
    [
      ...notices.map(oneLine),
      `${formatReference(heading)} is attached as a PDF.`,
      joinParts(
        facts.map(({ label, value }) => value && `${label}: ${oneLine(value)}`),
        '\n',
      ),
    ],
    '\n\n',
  );
}

const buildSignOff = ({ from, letterhead }: FormHeading): string =>
  joinParts([from, letterhead.name, letterhead.phone].map(oneLine), '\n');

/** The e-mail for one or more forms. The body stands on its own, since some apps drop a subject. */
export function buildMessage(forms: OpenedForm[]): { subject: string; body: string } {
  const headings = forms.map(opened => ({
    ...buildHeading(opened),
    baseNumber: opened.form.number,
  }));
  const references = headings.map(({ name, baseNumber }) => `${name} ${baseNumber}`).join(', ');
  const projectNames = joinDistinct(
    headings.map(({ project }) => project.name),
    ', ',
  );
  return {
    subject: oneLine(`${references} – ${shorten(projectNames, maxProjectNameLength)}`),
    body: joinParts(
      [...headings.map(buildSummary), joinDistinct(headings.map(buildSignOff), '\n\n')],
      '\n\n',
    ),
  };
}
