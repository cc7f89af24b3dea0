import type Big from 'big.js';
import { statusNames, type FieldForm } from '../../../domain/entities/FieldForm';
import type { FormRow } from '../../../domain/entities/FormRow';
import type { FormDefinition } from '../../../domain/FormDefinition';
import { isAnswerOverdue, isAwaitingAnswer } from '../../../domain/services/followUp';
import type { Surroundings } from '../../../domain/services/lifecycle';
import { formRowOf } from '../../../domain/services/listing';
import { headingOf } from '../../../domain/services/presentation';
import { joinParts } from '../../../domain/services/text';
import { encodeCsv, type CsvCell } from './csv';

/** The same for every project, so that registers can be pasted under one another. */
const registerColumns = [
  'Number',
  'Revision',
  'Type',
  'Date',
  'Project',
  'Title',
  'Status',
  'To',
  'From',
  'Signed by',
  'Sent on',
  'Sent to',
  'Follow-up',
  'Currency',
  'Subtotal',
  'Discount',
  'Tax',
  'Second tax',
  'Total',
  'Details',
] as const;

export type RegisterEntry = Partial<Record<(typeof registerColumns)[number], CsvCell>>;

const buildAmountCell = (amount: Big | undefined): CsvCell => (amount ? { amount } : '');

const buildRowEntry = (row: FormRow): RegisterEntry => ({
  Number: row.number,
  Revision: String(row.revision),
  Type: row.name,
  Date: { isoDate: row.date },
  Title: row.title,
  Status: statusNames[row.status],
});

function describeFollowUp(row: FormRow, definition: FormDefinition, today: string): string {
  if (isAwaitingAnswer(row)) {
    return isAnswerOverdue(row, today) ? 'Overdue' : 'Open';
  }
  return definition.awaiting && !row.awaiting ? 'Answered' : '';
}

export function buildRegisterEntry(
  form: FieldForm,
  definition: FormDefinition,
  context: Surroundings & { today: string },
): RegisterEntry {
  const row = formRowOf(form, definition);
  const heading = headingOf(form, definition, context);
  const amounts = definition.computeAmounts?.(form.data);
  return {
    ...buildRowEntry(row),
    Project: context.project.name,
    Title: definition.listTitle(form.data),
    To: heading.to?.name,
    From: heading.from,
    'Signed by': form.signatures.map(({ signerName }) => signerName).join(', '),
    'Sent on': form.sentAt ? { isoDate: form.sentAt.slice(0, 10) } : '',
    'Sent to': form.sentTo.join(', '),
    'Follow-up': describeFollowUp(row, definition, context.today),
    Currency: amounts && heading.letterhead.currency,
    Subtotal: buildAmountCell(amounts?.subtotal),
    Discount: buildAmountCell(amounts?.discount),
    Tax: buildAmountCell(amounts?.taxes[0]?.amount),
    'Second tax': buildAmountCell(amounts?.taxes[1]?.amount),
    Total: buildAmountCell(amounts?.total),
    Details: joinParts(heading.keyDetails.map(({ label, value }) => `${label}: ${value}`)),
  };
}

/** Lists a form whose record cannot be parsed, so that its number leaves no gap. */
export const buildUnreadableEntry = (row: FormRow): RegisterEntry => ({
  ...buildRowEntry(row),
  Details: 'This form could not be read on the device.',
});

export function encodeRegister(entries: RegisterEntry[], decimalMark: string): string {
  const rows = entries.map(entry => registerColumns.map(column => entry[column] ?? ''));
  return encodeCsv([[...registerColumns], ...rows], decimalMark);
}
