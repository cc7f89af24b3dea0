import type { FormRow } from '../entities/FormRow';

/** By the id of each billed form, the invoices among `rows` that bill it, in the order of `rows`. */
export function indexInvoicesBySource(rows: FormRow[]): Map<string, FormRow[]> {
  const invoicesBySource = new Map<string, FormRow[]>();
  for (const row of rows) {
    for (const sourceId of row.billing?.sourceIds ?? []) {
      invoicesBySource.set(sourceId, [...(invoicesBySource.get(sourceId) ?? []), row]);
    }
  }
  return invoicesBySource;
}
