import { msg } from '@lingui/core/macro';
import { getNumericValue, type NumericInput } from '../../../../domain/entities/NumericInput';
import type { FieldProblem, FormDefinition } from '../../../../domain/FormDefinition';
import { limits } from '../../../../domain/limits';
import { formatDecimal, formatMoney, type Message } from '../../../../domain/locale';
import { unitVocabulary } from '../../units';
import { findNewerTaxes, getCompanyTaxes } from './companyTaxes';
import { termsVocabulary } from './paymentTerms';
import { listIncompleteLines } from './reviewLines';
import { computeTotals } from './totals';
import { buildWorkOrderBlocks, formatSource } from './workOrderBlocks';
import { kindNames, workOrderSchema, type WorkOrderData } from './WorkOrderData';
import { workOrderSuggestions } from './workOrderSuggestions';

const lineLimitMessage: Message = locale =>
  msg`This line comes to over the limit of ${{ limit: formatDecimal(limits.amount, locale) }}`;

function lineProblem(path: string, count: NumericInput, rate: NumericInput): FieldProblem[] {
  const tooLarge =
    (getNumericValue(count) ?? 0) * (getNumericValue(rate) ?? 0) > limits.amount + 0.005;
  return tooLarge ? [{ path: `${path}.rate`, message: lineLimitMessage }] : [];
}

export const workOrderDefinition: FormDefinition<WorkOrderData> = {
  type: 'workOrder',
  name: msg`Work Order`,
  purpose: msg`Work done, an invoice or a quote`,
  standingRecipientsLabel: msg`Use for every Work Order on this project`,
  defaultPrefix: 'WO-',
  schema: workOrderSchema,
  vocabularies: [unitVocabulary, termsVocabulary],
  signedBy: { role: 'customer', roleName: msg`Customer`, signer: 'to' },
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
  keyDetails: (data, { currency, locale }) => [
    {
      label: locale.t(msg`Total`),
      value: formatMoney(computeTotals(data).total, currency, locale),
    },
    { label: locale.t(msg`PO number`), value: data.po },
    { label: locale.t(msg`Based on`), value: formatSource(data, locale) },
  ],
  blocks: buildWorkOrderBlocks,
  computeAmounts: computeTotals,
  problems: data => [
    ...data.items.flatMap(({ qty, rate }, index) => lineProblem(`items.${index}`, qty, rate)),
    ...data.labour.flatMap(({ hours, rate }, index) => lineProblem(`labour.${index}`, hours, rate)),
    ...(getNumericValue(data.discount) && computeTotals(data).discountTooLarge
      ? [{ path: 'discount', message: msg`Cannot be more than the subtotal` }]
      : []),
  ],
  listReviewItems: listIncompleteLines,
  duplicate: (data, company) => ({ ...data, ...findNewerTaxes(data, company), source: '' }),
  followOn: (data, sourceNumber) =>
    data.kind === 'invoice'
      ? undefined
      : {
          label: msg`Create invoice`,
          data: { ...data, kind: 'invoice', source: { kind: data.kind, number: sourceNumber } },
        },
};
