import type { FormRow } from '../../../domain/entities/FormRow';
import { indexInvoicesBySource } from '../../../domain/services/indexInvoicesBySource';

/** A form that several invoices bill. */
export interface DoubleBilling {
  /** `undefined` if the form itself was deleted. */
  sourceNumber: string | undefined;
  invoiceNumbers: string[];
}

/** The forms that are invoiced in `localRows`, and on more invoices in `mergedRows`. */
export function listDoubleBillings(localRows: FormRow[], mergedRows: FormRow[]): DoubleBilling[] {
  const mergedInvoices = indexInvoicesBySource(mergedRows);
  return [...indexInvoicesBySource(localRows)].flatMap(([sourceId, localInvoices]) => {
    const invoiceNumbers = (mergedInvoices.get(sourceId) ?? []).map(({ number }) => number).sort();
    return invoiceNumbers.length > localInvoices.length
      ? { sourceNumber: mergedRows.find(({ id }) => id === sourceId)?.number, invoiceNumbers }
      : [];
  });
}

/** Such a payment lowers no balance. */
export const hasPaymentWhileVoid = ({ isVoid, billing }: FormRow): boolean =>
  Boolean(isVoid && billing?.paymentIds);
