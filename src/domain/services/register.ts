import { msg } from '@lingui/core/macro';
import type Big from 'big.js';
import { statusNames } from '../entities/FieldForm';
import type { FormRow } from '../entities/FormRow';
import type { FormDefinition } from '../FormDefinition';
import { formatFact, type Locale } from '../locale';
import type { OpenedForm } from '../OpenedForm';
import { followUpNames, getFollowUpState } from './followUp';
import { buildFormRow, formatListTitle } from './listing';
import { buildHeading, getKindName } from './presentation';
import { listSignerNames } from './signing';
import { joinParts } from './text';
import type { CsvCell } from './csv';

/** The same for every project, so that registers can be pasted under one another. */
const columnHeadings = {
  number: msg`Number`,
  revision: msg`Revision`,
  type: msg`Type`,
  date: msg`Date`,
  project: msg`Project`,
  title: msg`Title`,
  status: msg`Status`,
  to: msg`To`,
  from: msg`From`,
  signedBy: msg`Signed by`,
  sentOn: msg`Sent on`,
  sentTo: msg`Sent to`,
  followUp: msg`Follow-up`,
  currency: msg`Currency`,
  subtotal: msg`Subtotal`,
  discount: msg`Discount`,
  tax: msg`Tax`,
  secondTax: msg`Second tax`,
  total: msg`Total`,
  details: msg`Details`,
};

type RegisterColumn = keyof typeof columnHeadings;
export type RegisterEntry = Partial<Record<RegisterColumn, CsvCell>>;

const buildAmountCell = (amount: Big | undefined): CsvCell => (amount ? { amount } : '');

const buildRowEntry = (
  row: FormRow,
  definition: FormDefinition,
  locale: Locale,
): RegisterEntry => ({
  number: row.number,
  revision: String(row.revision),
  type: getKindName(definition, row.kind, locale),
  date: { isoDate: row.date },
  title: formatListTitle(row.title, definition, locale),
  status: locale.t(
    row.isVoid ? msg({ message: 'Void', context: 'status' }) : statusNames[row.status],
  ),
});

export function buildRegisterEntry(
  opened: OpenedForm,
  today: string,
  locale: Locale,
): RegisterEntry {
  const { form, definition, project } = opened;
  const row = buildFormRow(form, definition);
  const heading = buildHeading(opened, locale);
  const amounts = row.isVoid ? undefined : definition.computeAmounts?.(form.data);
  return {
    ...buildRowEntry(row, definition, locale),
    project: project.name,
    title: formatListTitle(definition.listTitle(form.data), definition, locale, form.signedWording),
    ...(!definition.isConfidential && {
      to: heading.to?.name,
      from: heading.from,
      signedBy: listSignerNames(form.signatures).join(', '),
      sentTo: form.sentTo.join(', '),
    }),
    sentOn: form.sentAt ? { isoDate: form.sentAt.slice(0, 10) } : '',
    followUp: row.followUp && locale.t(followUpNames[getFollowUpState(row.followUp, today)]),
    currency: amounts && heading.letterhead.currency,
    subtotal: buildAmountCell(amounts?.subtotal),
    discount: buildAmountCell(amounts?.discount),
    tax: buildAmountCell(amounts?.taxes[0]?.amount),
    secondTax: buildAmountCell(amounts?.taxes[1]?.amount),
    total: buildAmountCell(amounts?.total),
    details: joinParts(heading.keyDetails.map(fact => formatFact(fact, locale))),
  };
}

/** Lists a form whose record cannot be parsed, so that its number leaves no gap. */
export const buildUnreadableEntry = (
  row: FormRow,
  definition: FormDefinition,
  locale: Locale,
): RegisterEntry => ({
  ...buildRowEntry(row, definition, locale),
  details: locale.t(msg`This form could not be read on the device.`),
});

/** The row of headings, then a row for each entry. */
export function buildRegisterTable(entries: RegisterEntry[], { t }: Locale): CsvCell[][] {
  const columns = Object.keys(columnHeadings) as RegisterColumn[];
  const headings = columns.map(column => t(columnHeadings[column]));
  const rows = entries.map(entry => columns.map(column => entry[column] ?? ''));
  return [headings, ...rows];
}
