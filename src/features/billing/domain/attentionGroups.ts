import { msg } from '@lingui/core/macro';
import type { FormRow } from '../../../domain/entities/FormRow';
import type { FormListFilter } from '../../../domain/FormListFilter';
import { formatMoney, type Locale, type Message } from '../../../domain/locale';
import { getFollowUpState } from '../../../domain/services/followUp';
import { sumMoney } from '../../../domain/services/money';
import { getBillingStatus } from './billingStatus';
import { findInvoices, listUnbilledRows } from './invoiceLinks';

type AmountName = 'total' | 'balance';

export interface AttentionFilter extends FormListFilter {
  label: Message;
  isUrgent?: boolean;
  /** The amount that a money count adds up. */
  amountName?: AmountName;
}

/** A source's PDF goes out with its invoice. */
const isOnSentInvoice = (rows: FormRow[], row: FormRow): boolean =>
  findInvoices(rows, row).some(
    ({ status, billing }) => status === 'sent' || billing?.stage === 'owed',
  );

const attentionFilters: AttentionFilter[] = [
  {
    id: 'overdueRfis',
    label: msg`Overdue RFIs`,
    isUrgent: true,
    selectRows: (rows, today) =>
      rows.filter(({ followUp }) => followUp && getFollowUpState(followUp, today) === 'overdue'),
  },
  {
    id: 'unsent',
    label: msg`Signed, not sent`,
    selectRows: (rows, today) =>
      rows.filter(
        row => row.signedOn && row.signedOn < today && !row.isVoid && !isOnSentInvoice(rows, row),
      ),
  },
  {
    id: 'unbilled',
    label: msg`Signed, not billed`,
    amountName: 'total',
    selectRows: listUnbilledRows,
  },
  {
    // Its sources are no longer unbilled and it is not yet owed, so no other count holds that work.
    id: 'unsentInvoices',
    label: msg`Invoices not sent`,
    selectRows: (rows, today) =>
      rows.filter(
        ({ billing, status, date }) =>
          billing?.sourceIds && billing.stage === 'open' && status === 'draft' && date < today,
      ),
  },
  {
    id: 'owed',
    label: msg`Owed`,
    amountName: 'balance',
    selectRows: rows => rows.filter(({ billing }) => billing?.stage === 'owed'),
  },
  {
    id: 'overdueInvoices',
    label: msg`Overdue invoices`,
    isUrgent: true,
    amountName: 'balance',
    selectRows: (rows, today) => rows.filter(row => getBillingStatus(row, today) === 'overdue'),
  },
];

/** "$1,200.00", or "$1,200.00 + €80.00", since currencies are never added together. */
export function formatRowAmounts(rows: FormRow[], amountName: AmountName, locale: Locale): string {
  const amounts = rows.flatMap(({ billing }) => billing?.amounts ?? []);
  return [...new Set(amounts.map(({ currency }) => currency))]
    .map(currency => {
      const values = amounts
        .filter(each => each.currency === currency)
        .map(each => each[amountName]);
      return formatMoney(sumMoney(values), currency, locale);
    })
    .join(' + ');
}

export interface AttentionGroup {
  filter: AttentionFilter;
  rowCount: number;
  /** Blank unless it is a money count. */
  amount: string;
}

/** The counts that are not zero. Money counts wait for the first invoice or T&M ticket. */
export function listAttentionGroups(
  rows: FormRow[],
  today: string,
  locale: Locale,
): AttentionGroup[] {
  const usesBilling = rows.some(
    ({ kind, billing }) => billing && (kind === 'invoice' || kind === 'ticket'),
  );
  return attentionFilters
    .filter(({ amountName }) => usesBilling || !amountName)
    .map(filter => {
      const matches = filter.selectRows(rows, today);
      const amount = filter.amountName ? formatRowAmounts(matches, filter.amountName, locale) : '';
      return { filter, rowCount: matches.length, amount };
    })
    .filter(({ rowCount }) => rowCount > 0);
}
