import { msg } from '@lingui/core/macro';
import type { Company } from '../../../../domain/entities/Company';
import type {
  FormAmounts,
  FormDefinition,
  SeriesDefinition,
} from '../../../../domain/FormDefinition';
import { unitVocabulary } from '../../units';
import { summarizeBilling, summarizeCopy } from './billingSummary';
import { billingVocabulary } from './billingVocabulary';
import { termsVocabulary } from './paymentTerms';
import { listWorkOrderReviewItems } from './reviewLines';
import { arePricesHidden, omitHiddenPrices, omitTicketPrices } from './ticketPrices';
import { computeTotals } from './totals';
import { buildWorkOrderBlocks } from './workOrderBlocks';
import {
  kindNames,
  workOrderSchema,
  workOrderTypeKey,
  type WorkOrderData,
  type WorkOrderForm,
} from './WorkOrderData';
import { applyKind, createBlankWorkOrder, duplicateWorkOrder } from './workOrderDefaults';
import { getSignatureStatement, listKeyDetails } from './workOrderFacts';
import { listWorkOrderProblems } from './workOrderProblems';
import { workOrderSuggestions } from './workOrderSuggestions';

const ownSeries: SeriesDefinition<WorkOrderData>[] = [
  {
    key: 'quote',
    name: kindNames.quote,
    defaultPrefix: 'Q-',
    includesForm: ({ kind }) => kind === 'quote',
  },
  {
    key: 'invoice',
    name: kindNames.invoice,
    defaultPrefix: 'INV-',
    includesForm: ({ kind }) => kind === 'invoice',
  },
];

const needsSignature = ({ kind }: WorkOrderData, company: Company): boolean =>
  kind === 'workOrder' || kind === 'ticket' || company.pricesNeedSignature;

/** `discount` includes the credits, so that a register's columns add up. */
function computeAmounts(data: WorkOrderData): FormAmounts | undefined {
  const { subtotal, net, taxes, total } = computeTotals(data);
  return arePricesHidden(data)
    ? undefined
    : { subtotal, discount: subtotal.minus(net), taxes, total };
}

const renumberSource = (data: WorkOrderData, source: WorkOrderForm): WorkOrderData => ({
  ...data,
  sources: data.sources.map(cited =>
    cited.formId === source.id
      ? { ...cited, kind: source.data.kind, number: source.number }
      : cited,
  ),
});

export const workOrderDefinition: FormDefinition<WorkOrderData> = {
  type: workOrderTypeKey,
  name: msg`Work Order`,
  purpose: msg`Work done, an invoice or a quote`,
  standingRecipientsLabel: msg`Use for every Work Order on this project`,
  defaultPrefix: 'WO-',
  schema: workOrderSchema,
  vocabularies: [unitVocabulary, termsVocabulary, billingVocabulary],
  signedBy: { role: 'customer', roleName: msg`Customer`, signer: 'to' },
  suggestions: workOrderSuggestions,
  fieldKinds: {
    payments: 'printedTracking',
    outcome: 'tracking',
    isBilledElsewhere: 'tracking',
    isUntracked: 'tracking',
  },
  kinds: { names: kindNames, getKind: ({ kind }) => kind, applyKind },

  listExtraSeries: company => (company.hasOwnSeries ? ownSeries : []),
  blank: createBlankWorkOrder,
  projectFields: ['billTo', 'po'],
  needsSignature,
  getUnsignedBox(data, company) {
    if (needsSignature(data, company)) {
      return 'labelled';
    }
    return data.kind === 'invoice' ? 'omitted' : 'empty';
  },
  getSignatureStatement,
  omitAdditions: omitTicketPrices,
  getSignerData: omitTicketPrices,
  omitUnprinted: omitHiddenPrices,
  listTitle: ({ jobDesc, items }) => jobDesc.trim() || (items[0]?.desc ?? ''),
  keyDetails: listKeyDetails,
  blocks: buildWorkOrderBlocks,
  computeAmounts,
  summarizeBilling,
  renumberSource,
  summarizeCopy,
  problems: listWorkOrderProblems,
  listReviewItems: listWorkOrderReviewItems,
  duplicate: duplicateWorkOrder,
};
