import type { FormRow } from '../../../domain/entities/FormRow';
import { useFormRows } from '../../../hooks';
import { findInvoices } from '../domain/invoiceLinks';

/** The invoices that bill `source`. */
export function useSourceInvoices(source: Pick<FormRow, 'id' | 'kind'>): FormRow[] {
  const { data: rows } = useFormRows();
  return rows ? findInvoices(rows, source) : [];
}
