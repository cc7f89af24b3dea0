import type { BillingSummary } from '../../../../domain/entities/BillingSummary';
import type { SentCopy } from '../../../../domain/entities/SentCopy';
import { listCopies } from '../../../../domain/services/revisions';
import { getEffectiveDueDate, getPrintedDueDate } from './paymentTerms';
import { computeTotals } from './totals';
import type { WorkOrderData, WorkOrderForm } from './WorkOrderData';

/** What a reminder needs to know of a copy, since the form may change after it has gone out. */
export const summarizeCopy = ({ data, date }: WorkOrderForm): NonNullable<SentCopy['summary']> => ({
  kind: data.kind,
  ...(data.kind === 'invoice' && {
    total: computeTotals(data).total.toFixed(2),
    dueDate: getPrintedDueDate(data, date) ?? '',
  }),
});

/** The confirmed invoice of the highest revision. A copy from format 1 has no summary. */
export const findSentInvoice = (form: WorkOrderForm): SentCopy | undefined =>
  listCopies(form, 'confirmed')
    .filter(({ summary }) => (summary?.kind ?? form.data.kind) === 'invoice')
    .sort((first, second) => first.revision - second.revision)
    .at(-1);

export const isBillingTracked = ({ isUntracked, payments }: WorkOrderData): boolean =>
  !isUntracked || payments.length > 0;

export function getQuoteOutcome({
  data,
  signatures,
}: WorkOrderForm): 'accepted' | 'declined' | undefined {
  const isSignedSinceMark = signatures.some(({ id }) => id !== data.outcome?.signatureId);
  return isSignedSinceMark ? 'accepted' : data.outcome?.value;
}

function getBillingStage(form: WorkOrderForm): BillingSummary['stage'] {
  const { data } = form;
  const isSettled = (): boolean => computeTotals(data).balance.lte(0);
  if (form.voidedOn) {
    return 'open';
  }
  if (data.kind === 'invoice' && findSentInvoice(form)) {
    return isSettled() ? 'paid' : 'owed';
  }
  if (data.kind !== 'invoice' && data.isBilledElsewhere) {
    return 'billedElsewhere';
  }
  if (data.kind === 'quote') {
    return getQuoteOutcome(form) ?? 'open';
  }
  // A ticket's total may not be final, so a payment does not settle it.
  if (data.kind !== 'ticket' && data.payments.length > 0 && isSettled()) {
    return 'paid';
  }
  return data.kind !== 'invoice' && form.signatures.length > 0 ? 'unbilled' : 'open';
}

function summarizeAmounts({ data, currency }: WorkOrderForm): BillingSummary['amounts'] {
  const { total, balance } = computeTotals(data);
  return { currency: currency ?? '', total: total.toFixed(2), balance: balance.toFixed(2) };
}

export function summarizeBilling(form: WorkOrderForm): BillingSummary | undefined {
  const { data } = form;
  if (!isBillingTracked(data)) {
    return undefined;
  }
  const stage = getBillingStage(form);
  const billsSources = data.kind === 'invoice' && !form.voidedOn && data.sources.length > 0;
  return {
    stage,
    ...(stage !== 'open' && { amounts: summarizeAmounts(form) }),
    ...(stage === 'owed' && { dueDate: getEffectiveDueDate(data, form.date) }),
    ...(billsSources && { sourceIds: data.sources.map(({ formId }) => formId) }),
    ...(data.payments.length > 0 && {
      paymentIds: data.payments.map(({ id }) => id),
      paymentDates: data.payments.map(({ date }) => date),
    }),
  };
}
