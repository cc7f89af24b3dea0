import { figureValue, type Figure } from '../../../../domain/entities/Figure';
import type { FieldProblem, FormDefinition } from '../../../../domain/FormDefinition';
import { limits } from '../../../../domain/limits';
import { moneyText } from '../../../../domain/services/money';
import { getMissingQuantityNotice } from './missingQuantityNotice';
import { getTotals } from './totals';
import { workOrderBlocks } from './workOrderBlocks';
import { kindNames, workOrderSchema, type WorkOrderData } from './WorkOrderData';
import { workOrderSuggestions } from './workOrderSuggestions';

function lineProblem(path: string, count: Figure, rate: Figure): FieldProblem[] {
  const tooLarge = (figureValue(count) ?? 0) * (figureValue(rate) ?? 0) > limits.amount + 0.005;
  return tooLarge
    ? [{ path: `${path}.rate`, message: 'This line comes to over the limit of 999,999,999.99' }]
    : [];
}

export const workOrderDefinition: FormDefinition<WorkOrderData> = {
  type: 'workOrder',
  name: 'Work Order',
  purpose: 'Work done, an invoice or a quote',
  defaultPrefix: 'WO-',
  firstCopyTo: 'nobody',
  schema: workOrderSchema,
  signedBy: { role: 'Customer', signer: 'to' },
  suggestions: workOrderSuggestions,

  blank: ({ defaultTaxPct, taxName, taxOnLabour, secondTax }) => ({
    kind: 'workOrder',
    jobDesc: '',
    items: [],
    labour: [],
    discount: null,
    taxPct: defaultTaxPct,
    taxName,
    taxOnLabour,
    secondTax: secondTax && {
      name: secondTax.name,
      pct: secondTax.pct,
      onLabour: secondTax.onLabour,
    },
    billTo: '',
    po: '',
    terms: '',
    source: '',
  }),
  needsSignature: ({ kind }, company) => kind === 'workOrder' || company.pricesNeedSignature,
  documentName: ({ kind }) => kindNames[kind],
  listTitle: ({ jobDesc, items }) => jobDesc.trim() || (items[0]?.desc ?? ''),
  keyDetails: (data, { currency }) => [
    { label: 'Total', value: moneyText(getTotals(data).total, currency) },
    { label: 'PO number', value: data.po },
    { label: 'Based on', value: data.source },
  ],
  blocks: workOrderBlocks,
  computeAmounts: getTotals,
  problems: data => [
    ...data.items.flatMap(({ qty, rate }, index) => lineProblem(`items.${index}`, qty, rate)),
    ...data.labour.flatMap(({ hours, rate }, index) => lineProblem(`labour.${index}`, hours, rate)),
    ...(figureValue(data.discount) && getTotals(data).discountTooLarge
      ? [{ path: 'discount', message: 'Cannot be more than the subtotal' }]
      : []),
  ],
  sendNotice: getMissingQuantityNotice,
  duplicate: data => ({ ...data, source: '' }),
  followOn: (data, sourceNumber) =>
    data.kind === 'invoice'
      ? undefined
      : {
          label: 'Create invoice',
          data: { ...data, kind: 'invoice', source: `${kindNames[data.kind]} ${sourceNumber}` },
        },
};
