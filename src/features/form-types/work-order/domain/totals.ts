import Big from 'big.js';
import type { NumericInput } from '../../../../domain/entities/NumericInput';
import {
  multiplyAmounts,
  sumAmounts,
  toDecimal,
  toExactAmount,
  type ExactAmount,
} from '../../../../domain/services/ExactAmount';
import { sumMoney, toCents } from '../../../../domain/services/money';
import { isBlankCell } from '../../../../domain/services/text';
import { roundToCents, sumLines } from './lineSums';
import type { CreditLine, WorkOrderData } from './WorkOrderData';

const zero = new Big(0);
const onePercent = toExactAmount(0.01);

export interface ComputedTax {
  /** As typed. It may be blank. */
  name: string;
  percentage: Big;
  excludesLabour: boolean;
  amount: Big;
}

export interface ComputedCredit extends Omit<CreditLine, 'amount'> {
  amount: Big;
}

interface Deductions {
  discount: Big;
  /** Without blank rows. */
  credits: ComputedCredit[];
  /** The paths of the fields that exceed what is left of the subtotal. Each counts as 0. */
  excessPaths: string[];
  net: Big;
}

export interface OrderTotals extends Deductions {
  /** The rounded sum of the lines less the sum of their printed amounts. */
  rounding: Big;
  markup: Big;
  subtotal: Big;
  taxes: ComputedTax[];
  total: Big;
  paid: Big;
  /** Negative after an overpayment. */
  balance: Big;
  hasOversizedLine: boolean;
}

const toMoney = (input: NumericInput): Big => roundToCents(toExactAmount(input));

const applyPercentage = (amount: ExactAmount, percentage: NumericInput): ExactAmount =>
  multiplyAmounts(multiplyAmounts(amount, toExactAmount(percentage)), onePercent);

/** The lines and their markup are each rounded once. */
function computeSubtotal(
  itemSum: ExactAmount,
  labourSum: ExactAmount,
  { itemMarkupPct, labourMarkupPct }: WorkOrderData,
): { markup: Big; subtotal: Big } {
  const markup = roundToCents(
    sumAmounts([
      applyPercentage(itemSum, itemMarkupPct),
      applyPercentage(labourSum, labourMarkupPct),
    ]),
  );
  return { markup, subtotal: roundToCents(sumAmounts([itemSum, labourSum])).plus(markup) };
}

/** Takes off the discount and then each credit, so that `net` is never negative. */
function applyDeductions(subtotal: Big, data: WorkOrderData): Deductions {
  const excessPaths: string[] = [];
  let net = subtotal;
  const deductAmount = (input: NumericInput, path: string): Big => {
    const amount = toMoney(input);
    if (amount.gt(net)) {
      excessPaths.push(path);
      return zero;
    }
    net = net.minus(amount);
    return amount;
  };
  const discount = deductAmount(data.discount, 'discount');
  const credits = data.credits
    .map((credit, index) => ({
      ...credit,
      amount: deductAmount(credit.amount, `credits.${index}.amount`),
    }))
    .filter(({ desc, amount }) => amount.gt(0) || !isBlankCell(desc));
  return { discount, credits, excessPaths, net };
}

export const listTaxRates = ({
  taxName,
  taxPct,
  taxOnLabour,
  secondTax,
}: WorkOrderData): NonNullable<WorkOrderData['secondTax']>[] => [
  { name: taxName, pct: taxPct, onLabour: taxOnLabour },
  ...(secondTax ? [secondTax] : []),
];

function computeUncachedTotals(data: WorkOrderData): OrderTotals {
  const items = sumLines(data.items);
  const labour = sumLines(data.labour);
  const { markup, subtotal } = computeSubtotal(items.exact, labour.exact, data);
  const deductions = applyDeductions(subtotal, data);
  const taxableLines = computeSubtotal(items.taxable, labour.taxable, data).subtotal;
  const taxableItems = computeSubtotal(items.taxable, toExactAmount(0), data).subtotal;

  const taxes = listTaxRates(data).map(({ name, pct, onLabour }) => {
    const percentage = toDecimal(toExactAmount(pct));
    // Taxing the taxable share of `net` splits the discount and the credits pro rata.
    const taxable = onLabour ? taxableLines : taxableItems;
    return {
      name,
      percentage,
      excludesLabour: taxable.lt(taxableLines),
      amount: subtotal.eq(0)
        ? zero
        : toCents(deductions.net.times(percentage).times(taxable).div(subtotal.times(100))),
    };
  });
  const total = deductions.net.plus(sumMoney(taxes.map(({ amount }) => amount)));
  const paid = sumMoney(data.payments.map(({ amount }) => amount));

  return {
    ...deductions,
    rounding: subtotal.minus(markup).minus(items.printed).minus(labour.printed),
    markup,
    subtotal,
    taxes,
    total,
    paid,
    balance: total.minus(paid),
    hasOversizedLine: items.hasOversizedLine || labour.hasOversizedLine,
  };
}

const totalsCache = new WeakMap<WorkOrderData, OrderTotals>();

/** The one source of every figure. It is exact, and rounds half up. `data` must be immutable. */
export function computeTotals(data: WorkOrderData): OrderTotals {
  const totals = totalsCache.get(data) ?? computeUncachedTotals(data);
  totalsCache.set(data, totals);
  return totals;
}

/** The deposit that a quote requests. It is never deducted. */
export const computeDeposit = (data: WorkOrderData): Big =>
  data.depositAmount
    ? toMoney(data.depositAmount)
    : roundToCents(
        applyPercentage({ numerator: computeTotals(data).total, denominator: 1 }, data.depositPct),
      );
