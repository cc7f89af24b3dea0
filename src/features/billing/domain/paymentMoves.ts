import type { FormCommand } from '../../../domain/commands/FormCommand';
import { editFields } from '../../../domain/commands/editCommands';
import type { FieldForm } from '../../../domain/entities/FieldForm';
import type { FormRow } from '../../../domain/entities/FormRow';
import { getTrackingPath } from '../../../domain/merge/formTree';
import { getParentPath, joinPath, orderKey } from '../../../domain/merge/RecordTree';
import type { ReceivedPayment, WorkOrderData } from '../../form-types/domain';
import { findInvoices } from './invoiceLinks';

const movedIdPattern = /^(.*)_(\d+)$/;

/**
 * A payment's id is its `receiptId`, followed by `_<moveCount>` once it has moved. A merge thus
 * never takes a payment that came back for one that was removed.
 */
function parsePaymentId(paymentId: string): { receiptId: string; moveCount: number } {
  const [, receiptId = paymentId, moveCount = 0] = movedIdPattern.exec(paymentId) ?? [];
  return { receiptId, moveCount: Number(moveCount) };
}

/** `payment` as the next form holds it. It supersedes `payment` wherever that is still stored. */
export function toMovedPayment(payment: ReceivedPayment): ReceivedPayment {
  const { receiptId, moveCount } = parsePaymentId(payment.id);
  return { ...payment, id: `${receiptId}_${moveCount + 1}` };
}

/** Payments are tracking, so this costs no signature or status. It starts tracking the form. */
export const changePayments =
  (change: (payments: ReceivedPayment[]) => ReceivedPayment[]): FormCommand =>
  opened =>
    editFields({
      'data.payments': change((opened.form.data as WorkOrderData).payments),
      'data.isUntracked': false,
    })(opened);

/** The receipts that `form` once held and no longer does, from the stamps of their removals. */
export function listRemovedReceiptIds({ changeStamps, data }: FieldForm): string[] {
  const paymentsPath = joinPath(getTrackingPath('data'), 'payments');
  return Object.keys(changeStamps)
    .filter(path => getParentPath(path) === paymentsPath)
    .map(path => path.slice(paymentsPath.length + 1))
    .filter(
      key => key !== orderKey && !(data as WorkOrderData).payments.some(({ id }) => id === key),
    )
    .map(paymentId => parsePaymentId(paymentId).receiptId);
}

export const findReceiptHolders = (rows: FormRow[], receiptIds: string[]): FormRow[] =>
  rows.filter(row =>
    row.billing?.paymentIds?.some(id => receiptIds.includes(parsePaymentId(id).receiptId)),
  );

export interface PaymentMove {
  formId: string;
  paymentId: string;
  /** The form that takes the payment. `null` removes it. */
  targetId: string | null;
}

/**
 * The moves that leave each payment on one form, and on the invoice if that form has one. Of
 * several entries for one receipt the most moved stays, and ties break by form id, so that two
 * phones never remove each other's.
 */
export function planPaymentMoves(rows: FormRow[]): PaymentMove[] {
  const entries = rows
    .filter(row => row.billing?.paymentIds && !row.damaged)
    .flatMap(row =>
      (row.billing?.paymentIds ?? []).map(paymentId => ({
        row,
        paymentId,
        ...parsePaymentId(paymentId),
      })),
    );
  const currentEntries = new Map<string, (typeof entries)[number]>();
  for (const entry of entries) {
    const other = currentEntries.get(entry.receiptId);
    const isCurrent =
      !other ||
      entry.moveCount > other.moveCount ||
      (entry.moveCount === other.moveCount && entry.row.id > other.row.id);
    if (isCurrent) {
      currentEntries.set(entry.receiptId, entry);
    }
  }

  return entries.flatMap((entry): PaymentMove[] => {
    const { row, paymentId, receiptId } = entry;
    if (currentEntries.get(receiptId) !== entry) {
      return [{ formId: row.id, paymentId, targetId: null }];
    }
    const invoice = findInvoices(rows, row).find(({ damaged }) => !damaged);
    return invoice ? [{ formId: row.id, paymentId, targetId: invoice.id }] : [];
  });
}
