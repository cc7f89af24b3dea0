import equal from 'fast-deep-equal';
import type { Company } from '../../../../domain/entities/Company';
import type { FormText } from '../../../../domain/entities/FormText';
import type { JobProject } from '../../../../domain/entities/JobProject';
import { getExactValue } from '../../../../domain/entities/NumericInput';
import { joinParts } from '../../../../domain/services/text';
import { billingVocabulary } from './billingVocabulary';
import { findNewerTaxes, getCompanyTaxes } from './companyTaxes';
import { workOrderSchema, type WorkOrderData, type WorkOrderKind } from './WorkOrderData';

const statements: Record<WorkOrderKind, FormText> = {
  workOrder: '',
  invoice: '',
  quote: billingVocabulary.entries.quoteStatement,
  ticket: billingVocabulary.entries.ticketStatement,
};

export const createBlankWorkOrder = (company: Company, project?: JobProject): WorkOrderData =>
  workOrderSchema.parse({
    kind: 'workOrder',
    jobDesc: '',
    items: [],
    labour: [],
    itemMarkupPct: company.itemMarkupPct,
    labourMarkupPct: company.labourMarkupPct,
    discount: null,
    ...getCompanyTaxes(company),
    billTo: joinParts([project?.clientCompany, project?.billingAddress], '\n'),
    po: project?.po ?? '',
    terms: '',
    source: '',
  });

/** `data` as another kind. The defaults in Settings follow the kind, and nothing typed is lost. */
export function applyKind(
  data: WorkOrderData,
  kind: WorkOrderKind,
  company: Company,
): WorkOrderData {
  const selectText = <Text extends FormText>(
    text: Text,
    defaultText: Text,
    ownerKind: WorkOrderKind,
  ): Text | '' => {
    if (kind === ownerKind) {
      return text || defaultText;
    }
    return data.kind === ownerKind && equal(text, defaultText) ? '' : text;
  };
  return {
    ...data,
    kind,
    statement: statements[kind],
    terms: selectText(data.terms, company.defaultTerms, 'invoice'),
    paymentInstructions: selectText(
      data.paymentInstructions,
      company.paymentInstructions,
      'invoice',
    ),
    quoteNotes: selectText(data.quoteNotes, company.quoteNotes, 'quote'),
    // Invalid text in a field that is no longer shown would block the form.
    depositPct: getExactValue(data.depositPct),
    depositAmount: getExactValue(data.depositAmount),
  };
}

export function omitSourceId<Row extends { sourceId?: string }>(row: Row): Row {
  const copy = { ...row };
  delete copy.sourceId;
  return copy;
}

export const duplicateWorkOrder = (data: WorkOrderData, company: Company): WorkOrderData => ({
  ...data,
  ...findNewerTaxes(data, company),
  items: data.items.map(omitSourceId),
  labour: data.labour.map(omitSourceId),
  credits: data.credits.map(omitSourceId),
  statement: statements[data.kind],
  workedFrom: null,
  workedTo: null,
  showPrices: false,
  validUntil: null,
  dueDate: null,
  sources: [],
  source: '',
  payments: [],
  outcome: null,
  isBilledElsewhere: false,
  isUntracked: false,
});
