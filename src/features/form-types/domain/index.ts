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
export { commonHazards, findCommonHazard, type HazardName } from '../commonHazards';
export { findLastAssessment, listAssessments } from '../hazard/domain/assessmentRows';
export { listSiteFacts } from '../hazard/domain/buildHazardBlocks';
export {
  listAllHazards,
  riskNames,
  risksDescending,
  unratedRiskName,
  type HazardData,
} from '../hazard/domain/HazardData';
export { hazardDefinition } from '../hazard/domain/hazardDefinition';
export { planTopicChange } from '../toolbox/domain/planTopicChange';
export { talkVocabulary } from '../toolbox/domain/talks';
export type { ToolboxData } from '../toolbox/domain/ToolboxData';
export { toolboxDefinition } from '../toolbox/domain/toolboxDefinition';
