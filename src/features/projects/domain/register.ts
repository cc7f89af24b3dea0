import type Big from 'big.js';
import { statusNames } from '../../../domain/entities/FieldForm';
import type { FormRow } from '../../../domain/entities/FormRow';
import type { FormDefinition } from '../../../domain/FormDefinition';
import type { OpenedForm } from '../../../domain/OpenedForm';
import { followUpNames, getFollowUpState } from '../../../domain/services/followUp';
import { buildFormRow } from '../../../domain/services/listing';
import { buildHeading, getKindName } from '../../../domain/services/presentation';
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

const buildRowEntry = (row: FormRow, definition: FormDefinition): RegisterEntry => ({
  Number: row.number,
  Revision: String(row.revision),
  Type: getKindName(definition, row.kind),
  Date: { isoDate: row.date },
  Title: row.title,
  Status: row.isVoid ? 'Void' : statusNames[row.status],
});

export function buildRegisterEntry(opened: OpenedForm, today: string): RegisterEntry {
  const { form, definition, project } = opened;
  const row = buildFormRow(form, definition);
  const heading = buildHeading(opened);
  const amounts = row.isVoid ? undefined : definition.computeAmounts?.(form.data);
  return {
    ...buildRowEntry(row, definition),
    Project: project.name,
    Title: definition.listTitle(form.data),
    To: heading.to?.name,
    From: heading.from,
    'Signed by': form.signatures.map(({ signerName }) => signerName).join(', '),
    'Sent on': form.sentAt ? { isoDate: form.sentAt.slice(0, 10) } : '',
    'Sent to': form.sentTo.join(', '),
    'Follow-up': row.followUp && followUpNames[getFollowUpState(row.followUp, today)],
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
export const buildUnreadableEntry = (row: FormRow, definition: FormDefinition): RegisterEntry => ({
  ...buildRowEntry(row, definition),
  Details: 'This form could not be read on the device.',
});

export function encodeRegister(entries: RegisterEntry[], decimalMark: string): string {
  const rows = entries.map(entry => registerColumns.map(column => entry[column] ?? ''));
  return encodeCsv([[...registerColumns], ...rows], decimalMark);
}
