import { msg } from '@lingui/core/macro';
import type Big from 'big.js';
import { getNumericValue, type NumericInput } from '../../../../domain/entities/NumericInput';
import type { PrintContext } from '../../../../domain/FormDefinition';
import { formatMoney, formatPercentage, type Locale } from '../../../../domain/locale';
import type { Fact } from '../../../../domain/PdfBlock';
import { joinParts } from '../../../../domain/services/text';
import { computeLineAmount, roundToCents } from './lineSums';
import { computeTotals, type ComputedCredit, type ComputedTax } from './totals';
import type { WorkOrderData } from './WorkOrderData';

export interface TotalLine extends Fact {
  id: string;
}

type TotalsContext = Omit<PrintContext, 'date'>;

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

function formatTaxLabel({ name, percentage, excludesLabour }: ComputedTax, locale: Locale): string {
  const taxName = name || locale.t(msg`Tax`);
  const rate = formatPercentage(percentage, locale);
  return excludesLabour
    ? locale.t(msg`${taxName} (${rate}, not on labour)`)
    : `${taxName} (${rate})`;
}

function formatMarkupLabel(data: WorkOrderData, locale: Locale): string {
  const { t } = locale;
  const itemPct = data.items.length > 0 && getNumericValue(data.itemMarkupPct);
  const labourPct = data.labour.length > 0 && getNumericValue(data.labourMarkupPct);
  const rates = joinParts(
    [
      itemPct ? t(msg`items ${{ rate: formatPercentage(itemPct, locale) }}`) : '',
      labourPct ? t(msg`labour ${{ rate: formatPercentage(labourPct, locale) }}`) : '',
    ],
    ', ',
  );
  return t(msg`Markup (${rates})`);
}

const formatCreditLabel = (
  { desc, sourceId }: ComputedCredit,
  { sources }: WorkOrderData,
  { locale, resolveText }: TotalsContext,
): string =>
  joinParts([
    sources.find(({ formId }) => formId === sourceId)?.number,
    resolveText(desc).trim() || locale.t(msg`Credit`),
  ]);

const createLineBuilder =
  ({ currency, locale }: TotalsContext) =>
  (id: string, label: string, amount: Big): TotalLine => ({
    id,
    label,
    value: formatMoney(amount, currency, locale),
  });

/** The lines under the tables, in the editor and on the PDF alike. The last is the total. */
export function listTotalLines(data: WorkOrderData, context: TotalsContext): TotalLine[] {
  const { locale } = context;
  const { t } = locale;
  const { rounding, markup, subtotal, discount, credits, taxes, total } = computeTotals(data);
  const buildLine = createLineBuilder(context);
  return [
    ...(rounding.eq(0) ? [] : [buildLine('rounding', t(msg`Rounding`), rounding)]),
    ...(markup.eq(0) ? [] : [buildLine('markup', formatMarkupLabel(data, locale), markup)]),
    buildLine('subtotal', t(msg`Subtotal`), subtotal),
    ...(discount.eq(0) ? [] : [buildLine('discount', t(msg`Discount`), discount.neg())]),
    ...credits.map((credit, index) =>
      buildLine(`credit-${index}`, formatCreditLabel(credit, data, context), credit.amount.neg()),
    ),
    ...taxes.map((tax, index) =>
      buildLine(index === 0 ? 'tax' : 'second-tax', formatTaxLabel(tax, locale), tax.amount),
    ),
    buildLine('total', t(msg`Total`), total),
  ];
}

/** The lines that follow the total. The last is the balance. */
export function listBalanceLines(data: WorkOrderData, context: TotalsContext): TotalLine[] {
  const { t } = context.locale;
  const { paid, balance } = computeTotals(data);
  const buildLine = createLineBuilder(context);
  const unpaidLabel = data.kind === 'invoice' ? msg`Balance due` : msg`Balance`;
  return [
    ...(paid.eq(0) ? [] : [buildLine('paid', t(msg`Payments received`), paid.neg())]),
    buildLine('balance', t(balance.lt(0) ? msg`Credit balance` : unpaidLabel), balance),
  ];
}
