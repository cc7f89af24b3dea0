import type { Company } from '../../../domain/entities/Company';
import type { JobProject } from '../../../domain/entities/JobProject';
import { limits } from '../../../domain/limits';
import { revisedNumber } from '../../../domain/services/numbering';
import { joinParts, shorten } from '../../../domain/services/text';
import {
  applyKind,
  billingVocabulary,
  createBlankWorkOrder,
  omitSourceId,
  type CreditLine,
  type WorkOrderData,
  type WorkOrderForm,
} from '../../form-types/domain';
import { toMovedPayment } from './paymentMoves';

type InvoiceBody = Pick<WorkOrderData, 'jobDesc' | 'items' | 'labour' | 'discount' | 'credits'>;

/** Leaves room for a number beside the description of each of the most sources. */
const maxDescriptionLength = limits.notesCharacters / limits.attachments - 100;

const copyBody = ({ jobDesc, items, labour, discount, credits }: WorkOrderData): InvoiceBody => ({
  jobDesc,
  items: items.map(omitSourceId),
  labour: labour.map(omitSourceId),
  discount,
  credits: credits.map(omitSourceId),
});

/** A discount becomes a credit, so that it stays under its source's number. */
const listDeductions = ({ discount, credits }: WorkOrderData): CreditLine[] =>
  discount ? [{ desc: billingVocabulary.entries.discount, amount: discount }, ...credits] : credits;

function combineBodies(sources: WorkOrderForm[]): InvoiceBody {
  const collectRows = <Row>(listRows: (data: WorkOrderData) => Row[]): Row[] =>
    sources.flatMap(({ id, data }) => listRows(data).map(row => ({ ...row, sourceId: id })));
  return {
    jobDesc: joinParts(
      sources.map(
        ({ number, data }) =>
          data.jobDesc.trim() && `${shorten(data.jobDesc, maxDescriptionLength)} (${number})`,
      ),
      '\n',
    ),
    items: collectRows(({ items }) => items),
    labour: collectRows(({ labour }) => labour),
    discount: null,
    credits: collectRows(listDeductions),
  };
}

/** `sources` must have passed `assertBillable`, and each must hold the revision to cite. */
export function buildInvoiceData(
  sources: [WorkOrderForm, ...WorkOrderForm[]],
  company: Company,
  project: JobProject,
): WorkOrderData {
  const blank = applyKind(createBlankWorkOrder(company, project), 'invoice', company);
  const allData = sources.map(({ data }) => data);
  const firstData = sources[0].data;
  const { taxName, taxPct, taxOnLabour, secondTax } = firstData;
  return {
    ...blank,
    ...(sources.length === 1 ? copyBody(firstData) : combineBodies(sources)),
    itemMarkupPct: (allData.find(({ items }) => items.length > 0) ?? firstData).itemMarkupPct,
    labourMarkupPct: (allData.find(({ labour }) => labour.length > 0) ?? firstData).labourMarkupPct,
    taxName,
    taxPct,
    taxOnLabour,
    secondTax,
    billTo: (allData.find(({ billTo }) => billTo.trim()) ?? blank).billTo,
    po: joinParts([...new Set(allData.map(({ po }) => po.trim()))], ', ') || blank.po,
    // A quote's terms are those of the offer.
    terms: (allData.find(({ kind, terms }) => kind !== 'quote' && terms) ?? blank).terms,
    sources: sources.map(form => ({
      formId: form.id,
      kind: form.data.kind,
      number: revisedNumber(form),
      changeReference: form.data.kind === 'ticket' ? form.data.changeReference.trim() : '',
    })),
    payments: allData.flatMap(({ payments }) => payments.map(toMovedPayment)),
  };
}
