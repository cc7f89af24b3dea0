export { assertBillable } from './assertBillable';
export { formatRowAmounts } from './attentionGroups';
export { buildInvoiceData } from './buildInvoiceData';
export { findInvoices, listUnbilledRows } from './invoiceLinks';
export { findReceiptHolders, listRemovedReceiptIds } from './paymentMoves';
