import type { PriceEntry } from '../PriceList';
import type { ColumnRole } from './headings';
import { planPriceImport, type PriceImportPlan } from './planPriceImport';
import type { PriceTable } from './PriceTable';
import { readPriceRows, type ImportOptions, type PriceRows } from './readPriceRows';

export interface ImportPreview extends PriceRows, PriceImportPlan {}

/** What an import would do. `undefined` until the description and price have columns of their own. */
export function previewImport(
  table: PriceTable,
  options: ImportOptions,
  entries: PriceEntry[],
  currency: string,
): ImportPreview | undefined {
  const { description, price } = options.mapping;
  if (description === undefined || price === undefined) {
    return undefined;
  }
  const priceRows = readPriceRows(table, options, currency);
  const plan = planPriceImport(entries, priceRows.rows);
  const skippedRows = [...priceRows.skippedRows, ...plan.skippedRows].sort(
    (first, second) => first.rowNumber - second.rowNumber,
  );
  return { ...priceRows, ...plan, skippedRows };
}

/** Gives `role` the column at `columnIndex`, or none. A column has at most one role. */
export function assignColumn(
  options: ImportOptions,
  role: ColumnRole,
  columnIndex: number | undefined,
): ImportOptions {
  const otherRoles = Object.entries(options.mapping).filter(([, index]) => index !== columnIndex);
  return {
    ...options,
    mapping: { ...Object.fromEntries(otherRoles), [role]: columnIndex },
    decimalMark: role === 'price' ? undefined : options.decimalMark,
  };
}
