import { msg } from '@lingui/core/macro';
import Big from 'big.js';
import { getNumericValue, type NumericInput } from '../../../../domain/entities/NumericInput';
import { formatMoney, formatPercentage, type Locale } from '../../../../domain/locale';
import type { Fact } from '../../../../domain/PdfBlock';
import {
  multiplyAmounts,
  sumAmounts,
  toDecimal,
  toExactAmount,
  type ExactAmount,
} from '../../../../domain/services/ExactAmount';
import { toCents } from '../../../../domain/services/money';
import type { WorkOrderData } from './WorkOrderData';

const zero = new Big(0);
const exact = (input: NumericInput): Big => toDecimal(toExactAmount(input));
const computeLineAmount = (count: NumericInput, rate: NumericInput): ExactAmount =>
  multiplyAmounts(toExactAmount(count), toExactAmount(rate));
const roundToCents = (amount: ExactAmount): Big => toCents(toDecimal(amount));
const sum = (amounts: Big[]): Big => amounts.reduce((total, amount) => total.plus(amount), zero);

/** A line's printed amount. It is blank until both figures are there. */
export const formatLineAmount = (
  count: NumericInput,
  rate: NumericInput,
  currency: string,
  locale: Locale,
): string =>
  getNumericValue(count) === null || getNumericValue(rate) === null
    ? ''
    : formatMoney(roundToCents(computeLineAmount(count, rate)), currency, locale);

export interface ComputedTax {
  /** As typed. It may be blank. */
  name: string;
  percentage: Big;
  excludesLabour: boolean;
  amount: Big;
}

export interface OrderTotals {
  /** The subtotal less the sum of the printed line amounts. */
  rounding: Big;
  subtotal: Big;
  /** 0 while the one typed exceeds the subtotal. */
  discount: Big;
  discountTooLarge: boolean;
  taxes: ComputedTax[];
  total: Big;
}

/** Exact decimal arithmetic, rounded half up: the subtotal once, and each tax once. */
export function computeTotals(data: WorkOrderData): OrderTotals {
  const items = data.items.map(({ qty, rate }) => computeLineAmount(qty, rate));
  const labour = data.labour.map(({ hours, rate }) => computeLineAmount(hours, rate));
  const exactItemSum = sumAmounts(items);
  const itemSubtotal = roundToCents(exactItemSum);
  const subtotal = roundToCents(sumAmounts([exactItemSum, ...labour]));
  const typedDiscount = toCents(exact(data.discount));
  const discountTooLarge = typedDiscount.gt(subtotal);
  const discount = discountTooLarge ? zero : typedDiscount;
  const net = subtotal.minus(discount);

  const rates = [
    { name: data.taxName, pct: data.taxPct, onLabour: data.taxOnLabour },
    ...(data.secondTax ? [data.secondTax] : []),
  ];
  const taxes = rates.map(({ name, pct, onLabour }) => {
    const taxOnNet = net.times(exact(pct)).times('0.01');
    // Taxing the items' share of `net` splits the discount pro rata. Both terms of the share are
    // rounded like `net`, so without a discount the taxed amount is exactly `itemSubtotal`.
    const excludesLabour = !onLabour && subtotal.gt(itemSubtotal);
    return {
      name,
      percentage: exact(pct),
      excludesLabour,
      amount: toCents(excludesLabour ? taxOnNet.times(itemSubtotal).div(subtotal) : taxOnNet),
    };
  });

  return {
    rounding: subtotal.minus(sum([...items, ...labour].map(roundToCents))),
    subtotal,
    discount,
    discountTooLarge,
    taxes,
    total: net.plus(sum(taxes.map(({ amount }) => amount))),
  };
}

function formatTaxLabel({ name, percentage, excludesLabour }: ComputedTax, locale: Locale): string {
  const taxName = name || locale.t(msg`Tax`);
  const rate = formatPercentage(percentage, locale);
  return excludesLabour
    ? locale.t(msg`${taxName} (${rate}, not on labour)`)
    : `${taxName} (${rate})`;
}

export interface TotalLine extends Fact {
  id: string;
}

/** The lines under the tables, in the editor and on the PDF alike. The last is the total. */
export function listTotalLines(
  { rounding, subtotal, discount, taxes, total }: OrderTotals,
  currency: string,
  locale: Locale,
): TotalLine[] {
  const { t } = locale;
  const line = (id: string, label: string, amount: Big): TotalLine => ({
    id,
    label,
    value: formatMoney(amount, currency, locale),
  });
  return [
    ...(rounding.eq(0) ? [] : [line('rounding', t(msg`Rounding`), rounding)]),
    line('subtotal', t(msg`Subtotal`), subtotal),
    ...(discount.eq(0) ? [] : [line('discount', t(msg`Discount`), discount.neg())]),
    ...taxes.map((tax, index) =>
      line(index === 0 ? 'tax' : 'second-tax', formatTaxLabel(tax, locale), tax.amount),
    ),
    line('total', t(msg`Total`), total),
  ];
}
