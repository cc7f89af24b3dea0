import { msg } from '@lingui/core/macro';
import { formatFact, type Locale } from '../../../domain/locale';
import type { OpenedForm } from '../../../domain/OpenedForm';
import { listOutgoingAttachments } from '../../../domain/services/attachments';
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
  const { locale, name, number, date, project, to, notices, keyDetails } = heading;
  const { t } = locale;
  const facts = [
    { label: t(msg`Type`), value: name },
    { label: t(msg`Number`), value: number },
    { label: t(msg`Project`), value: project.name },
    { label: t(msg`Job number`), value: project.jobNumber },
    { label: t(msg`Date`), value: date },
    { label: t(msg`To`), value: to?.name ?? '' },
    ...keyDetails,
  ];
  return joinParts(
    [
      ...notices.map(oneLine),
      t(msg`${{ reference: formatReference(heading) }} is attached as a PDF.`),
      joinParts(
        facts.map(
          ({ label, value }) => value && formatFact({ label, value: oneLine(value) }, locale),
        ),
        '\n',
      ),
    ],
    '\n\n',
  );
}

export const buildSignOff = ({ from, letterhead }: FormHeading): string =>
  joinParts([from, letterhead.name, letterhead.phone].map(oneLine), '\n');

/** On a confidential form, the sender's name or a file's name could say who was hurt. */
function buildMailHeading(opened: OpenedForm, locale: Locale): FormHeading {
  const heading = buildHeading(opened, locale);
  if (opened.definition.isConfidential) {
    return { ...heading, from: '' };
  }
  const fileNames = listOutgoingAttachments(opened.form, opened.definition).map(({ name }) => name);
  const filesFact = { label: locale.t(msg`Attached files`), value: fileNames.join(', ') };
  return { ...heading, keyDetails: [...heading.keyDetails, filesFact] };
}

/** The e-mail for one or more forms. The body stands on its own, since some apps drop a subject. */
export function buildMessage(forms: (OpenedForm & { locale: Locale })[]): {
  subject: string;
  body: string;
} {
  const headings = forms.map(opened => ({
    ...buildMailHeading(opened, opened.locale),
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
