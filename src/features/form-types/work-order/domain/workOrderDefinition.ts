import { getNumericValue, type NumericInput } from '../../../../domain/entities/NumericInput';
import type { FieldProblem, FormDefinition } from '../../../../domain/FormDefinition';
import { limits } from '../../../../domain/limits';
import { moneyText } from '../../../../domain/services/money';
import { findNewerTaxes, getCompanyTaxes } from './companyTaxes';
import { listIncompleteLines } from './reviewLines';
import { computeTotals } from './totals';
import { workOrderBlocks } from './workOrderBlocks';
import { kindNames, workOrderSchema, type WorkOrderData } from './WorkOrderData';
import { workOrderSuggestions } from './workOrderSuggestions';

function lineProblem(path: string, count: NumericInput, rate: NumericInput): FieldProblem[] {
  const tooLarge =
    (getNumericValue(count) ?? 0) * (getNumericValue(rate) ?? 0) > limits.amount + 0.005;
  return tooLarge
    ? [{ path: `${path}.rate`, message: 'This line comes to over the limit of 999,999,999.99' }]
    : [];
}

export const workOrderDefinition: FormDefinition<WorkOrderData> = {
  type: 'workOrder',
  name: 'Work Order',
  purpose: 'Work done, an invoice or a quote',
  defaultPrefix: 'WO-',
  schema: workOrderSchema,
  signedBy: { role: 'customer', roleName: 'Customer', signer: 'to' },
  suggestions: workOrderSuggestions,

  blank: company => ({
    kind: 'workOrder',
    jobDesc: '',
    items: [],
    labour: [],
    discount: null,
    ...getCompanyTaxes(company),
    billTo: '',
    po: '',
    terms: '',
    source: '',
  }),
  needsSignature: ({ kind }, company) => kind === 'workOrder' || company.pricesNeedSignature,
  kinds: { names: kindNames, getKind: ({ kind }) => kind },
  listTitle: ({ jobDesc, items }) => jobDesc.trim() || (items[0]?.desc ?? ''),
  keyDetails: (data, { currency }) => [
    { label: 'Total', value: moneyText(computeTotals(data).total, currency) },
    { label: 'PO number', value: data.po },
    { label: 'Based on', value: data.source },
  ],
  blocks: workOrderBlocks,
  computeAmounts: computeTotals,
  problems: data => [
    ...data.items.flatMap(({ qty, rate }, index) => lineProblem(`items.${index}`, qty, rate)),
    ...data.labour.flatMap(({ hours, rate }, index) => lineProblem(`labour.${index}`, hours, rate)),
    ...(getNumericValue(data.discount) && computeTotals(data).discountTooLarge
      ? [{ path: 'discount', message: 'Cannot be more than the subtotal' }]
      : []),
  ],
  listReviewItems: listIncompleteLines,
  duplicate: (data, company) => ({ ...data, ...findNewerTaxes(data, company), source: '' }),
  followOn: (data, sourceNumber) =>
    data.kind === 'invoice'
      ? undefined
      : {
          label: 'Create invoice',
          data: { ...data, kind: 'invoice', source: `${kindNames[data.kind]} ${sourceNumber}` },
        },
};
