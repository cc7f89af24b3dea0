import { msg } from '@lingui/core/macro';
import type Big from 'big.js';
import type { FormRow } from '../../../domain/entities/FormRow';
import { formatPercentage, type Locale, type Message } from '../../../domain/locale';
import type { OpenedForm } from '../../../domain/OpenedForm';
import type { CsvCell } from '../../../domain/services/csv';
import { sumMoney } from '../../../domain/services/money';
import {
  computeTotals,
  formatSources,
  getPrintedDueDate,
  type WorkOrderForm,
} from '../../form-types/domain';
import { billingStatusNames, getBillingStatus } from './billingStatus';
import { buildFormCells, formHeadings, selectCells, translateHeadings } from './tableCells';

const leadingHeadings = {
  ...formHeadings,
  date: msg`Date`,
  dueDate: msg`Due date`,
  po: msg`PO number`,
  sources: msg`Based on`,
  status: msg`Status`,
  currency: msg`Currency`,
  subtotal: msg`Subtotal`,
  deductions: msg`Discount and credits`,
  net: msg`Before tax`,
};
const trailingHeadings = { total: msg`Total`, paid: msg`Payments received`, balance: msg`Balance` };

export interface InvoiceEntry {
  cells: Partial<Record<keyof typeof leadingHeadings | keyof typeof trailingHeadings, CsvCell>>;
  /** `heading` names the tax and its rate. */
  taxes: { heading: string; amount: Big }[];
}

/** An invoice, or a work order that was paid in full and so stands for one. */
export const isSaleRow = ({ kind, billing }: FormRow): boolean =>
  kind === 'invoice' || billing?.stage === 'paid';

/** `isCounted` is false for a void invoice, and for a draft that was never sent or paid. */
function describeStatus(row: FormRow, today: string): { label: Message; isCounted: boolean } {
  const status = getBillingStatus(row, today);
  if (row.isVoid) {
    return { label: msg({ message: 'Void', context: 'status' }), isCounted: false };
  }
  if (!row.billing) {
    return { label: msg`Not tracked`, isCounted: true };
  }
  if (status) {
    return { label: billingStatusNames[status], isCounted: true };
  }
  return row.status === 'draft'
    ? { label: msg`Draft`, isCounted: false }
    : { label: msg`Signed, not sent`, isCounted: true };
}

export function buildInvoiceEntry(
  row: FormRow,
  opened: OpenedForm,
  today: string,
  locale: Locale,
): InvoiceEntry {
  const { data, date } = opened.form as WorkOrderForm;
  const { label, isCounted } = describeStatus(row, today);
  const dueDate = getPrintedDueDate(data, date);
  const cells = {
    ...buildFormCells(opened, locale),
    date: { isoDate: date },
    dueDate: dueDate ? { isoDate: dueDate } : '',
    po: data.po,
    sources: formatSources(data, locale),
    status: locale.t(label),
  };
  if (!isCounted) {
    return { cells, taxes: [] };
  }
  const { subtotal, net, taxes, total, paid, balance } = computeTotals(data);
  return {
    cells: {
      ...cells,
      subtotal: { amount: subtotal },
      deductions: { amount: subtotal.minus(net) },
      net: { amount: net },
      total: { amount: total },
      ...(row.billing && { paid: { amount: paid }, balance: { amount: balance } }),
    },
    taxes: taxes
      .filter(({ percentage }) => percentage.gt(0))
      .map(({ name, percentage, amount }) => ({
        heading: `${name || locale.t(msg`Tax`)} ${formatPercentage(percentage, locale)}`,
        amount,
      })),
  };
}

/** Each tax, by name and rate, has a column of its own. */
export function buildInvoiceTable(entries: InvoiceEntry[], locale: Locale): CsvCell[][] {
  const taxHeadings = [
    ...new Set(entries.flatMap(({ taxes }) => taxes.map(tax => tax.heading))),
  ].sort();
  const buildRow = ({ cells, taxes }: InvoiceEntry): CsvCell[] => [
    ...selectCells(leadingHeadings, cells),
    ...taxHeadings.map(heading => {
      const amounts = taxes.filter(tax => tax.heading === heading).map(({ amount }) => amount);
      return amounts.length > 0 ? { amount: sumMoney(amounts) } : '';
    }),
    ...selectCells(trailingHeadings, cells),
  ];
  return [
    [
      ...translateHeadings(leadingHeadings, locale),
      ...taxHeadings,
      ...translateHeadings(trailingHeadings, locale),
    ],
    ...entries.map(buildRow),
  ];
}
