import type { FormRow } from '../../../domain/entities/FormRow';
import { indexInvoicesBySource } from '../../../domain/services/indexInvoicesBySource';

const linkCache = new WeakMap<FormRow[], Map<string, FormRow[]>>();

/**
 * The invoices that bill `source`, newest first. Only an invoice stores the link, so voiding or
 * deleting it frees its sources with no second write.
 */
export function findInvoices(rows: FormRow[], source: Pick<FormRow, 'id' | 'kind'>): FormRow[] {
  const invoicesBySource = linkCache.get(rows) ?? indexInvoicesBySource(rows);
  linkCache.set(rows, invoicesBySource);
  return source.kind === 'invoice' ? [] : (invoicesBySource.get(source.id) ?? []);
}

/** Signed or accepted work that is on no invoice. */
export const listUnbilledRows = (rows: FormRow[]): FormRow[] =>
  rows.filter(
    row =>
      (row.billing?.stage === 'unbilled' || row.billing?.stage === 'accepted') &&
      findInvoices(rows, row).length === 0,
  );
