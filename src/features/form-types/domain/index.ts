export {
  findSentInvoice,
  getQuoteOutcome,
  isBillingTracked,
  summarizeBilling,
  summarizeCopy,
} from '../work-order/domain/billingSummary';
export { billingVocabulary } from '../work-order/domain/billingVocabulary';
export { getPrintedDueDate, termsVocabulary } from '../work-order/domain/paymentTerms';
export {
  describePayment,
  formatPaymentMethod,
  paymentMethodNames,
  receivedPaymentSchema,
  type ReceivedPayment,
} from '../work-order/domain/ReceivedPayment';
export { computeDeposit, computeTotals, listTaxRates } from '../work-order/domain/totals';
export {
  isWorkOrderForm,
  kindNames,
  workOrderTypeKey,
  type CreditLine,
  type WorkOrderData,
  type WorkOrderForm,
} from '../work-order/domain/WorkOrderData';
export {
  applyKind,
  createBlankWorkOrder,
  omitSourceId,
} from '../work-order/domain/workOrderDefaults';
export { formatSources } from '../work-order/domain/workOrderFacts';
