import type { FormRow } from '../../../domain/entities/FormRow';
import type { OpenedForm } from '../../../domain/OpenedForm';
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

/** The other invoices that bill a source of the void invoice `form`. */
export function findReplacementInvoices(
  rows: FormRow[],
  { form, definition }: OpenedForm,
): FormRow[] {
  const sourceIds = definition.summarizeBilling?.({ ...form, voidedOn: null })?.sourceIds ?? [];
  return rows.filter(
    row => row.id !== form.id && row.billing?.sourceIds?.some(id => sourceIds.includes(id)),
  );
}

/** Signed or accepted work that is on no invoice. */
export const listUnbilledRows = (rows: FormRow[]): FormRow[] =>
  rows.filter(
    row =>
      (row.billing?.stage === 'unbilled' || row.billing?.stage === 'accepted') &&
      findInvoices(rows, row).length === 0,
  );
