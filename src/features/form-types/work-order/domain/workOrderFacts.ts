import { msg } from '@lingui/core/macro';
import { getNumericValue } from '../../../../domain/entities/NumericInput';
import type { PrintContext } from '../../../../domain/FormDefinition';
import {
  formatCalendarDate,
  formatDecimal,
  formatMoney,
  formatPercentage,
  type Locale,
} from '../../../../domain/locale';
import type { Fact } from '../../../../domain/PdfBlock';
import { sumAmounts, toDecimal, toExactAmount } from '../../../../domain/services/ExactAmount';
import { joinParts } from '../../../../domain/services/text';
import { billingVocabulary } from './billingVocabulary';
import { getPrintedDueDate } from './paymentTerms';
import { arePricesHidden, isBlankLine, omitTicketPrices } from './ticketPrices';
import { listBalanceLines } from './totalLines';
import { computeDeposit, computeTotals } from './totals';
import { kindNames, type InvoiceSource, type WorkOrderData } from './WorkOrderData';

const formatOptionalDate = (day: string | null, locale: Locale): string =>
  day ? formatCalendarDate(day, locale) : '';

/** "T&M Ticket WO-0006 (CO-12)". */
export const formatSource = (
  { kind, number, changeReference }: InvoiceSource,
  { t }: Locale,
): string =>
  joinParts([t(kindNames[kind]), number, changeReference && `(${changeReference})`], ' ');

export function formatSources({ source, sources }: WorkOrderData, locale: Locale): string {
  const unlinkedSource =
    typeof source === 'string' ? source : `${locale.t(kindNames[source.kind])} ${source.number}`;
  return joinParts([unlinkedSource, ...sources.map(each => formatSource(each, locale))], ', ');
}

function formatDatesWorked({ workedFrom, workedTo }: WorkOrderData, locale: Locale): string {
  const days = [...new Set([workedFrom, workedTo])].sort();
  return joinParts(
    days.map(day => formatOptionalDate(day, locale)),
    ' – ',
  );
}

export function formatDeposit(data: WorkOrderData, currency: string, locale: Locale): string {
  const deposit = computeDeposit(data);
  const percentage = !data.depositAmount && getNumericValue(data.depositPct);
  const amount = deposit.eq(0) ? '' : formatMoney(deposit, currency, locale);
  return amount && percentage ? `${amount} (${formatPercentage(percentage, locale)})` : amount;
}

/** What only this kind of document states. */
export function listKindFacts(
  data: WorkOrderData,
  { locale, currency, date }: PrintContext,
): Fact[] {
  const { t } = locale;
  switch (data.kind) {
    case 'workOrder':
      return [];
    case 'ticket':
      return [
        { label: t(msg`Directed by`), value: data.directedBy },
        { label: t(msg`Change reference`), value: data.changeReference },
        { label: t(msg`Dates worked`), value: formatDatesWorked(data, locale) },
      ];
    case 'quote':
      return [
        { label: t(msg`Valid until`), value: formatOptionalDate(data.validUntil, locale) },
        { label: t(msg`Deposit requested`), value: formatDeposit(data, currency, locale) },
      ];
    case 'invoice':
      return [
        {
          label: t(msg`Payment due`),
          value: formatOptionalDate(getPrintedDueDate(data, date), locale),
        },
      ];
  }
}

/** Two facts that are never blank, since the first two key details describe what was signed. */
function listTicketQuantities(data: WorkOrderData, locale: Locale): Fact[] {
  const { items, labour } = omitTicketPrices(data);
  const hourSum = toDecimal(sumAmounts(labour.map(({ hours }) => toExactAmount(hours))));
  return [
    { label: locale.t(msg`Hours`), value: formatDecimal(hourSum.round(2), locale) },
    { label: locale.t(msg`Items`), value: String(items.filter(item => !isBlankLine(item)).length) },
  ];
}

function listAmountFacts(data: WorkOrderData, context: PrintContext): Fact[] {
  const { locale, currency } = context;
  const balanceLines = data.payments.length > 0 ? listBalanceLines(data, context).slice(-1) : [];
  return [
    {
      label: locale.t(msg`Total`),
      value: formatMoney(computeTotals(data).total, currency, locale),
    },
    ...balanceLines.map(({ label, value }) => ({ label, value })),
  ];
}

export function listKeyDetails(data: WorkOrderData, context: PrintContext): Fact[] {
  const { locale } = context;
  return [
    ...(data.kind === 'ticket' ? listTicketQuantities(data, locale) : []),
    ...(arePricesHidden(data) ? [] : listAmountFacts(data, context)),
    { label: locale.t(msg`PO number`), value: data.po },
    { label: locale.t(msg`Based on`), value: formatSources(data, locale) },
    ...listKindFacts(data, context),
  ];
}

/** A quote from format 1 has none, since its signer saw none. */
export const getSignatureStatement = (
  { kind, statement }: WorkOrderData,
  { resolveText }: PrintContext,
): string =>
  resolveText(statement || (kind === 'ticket' ? billingVocabulary.entries.ticketStatement : ''));
