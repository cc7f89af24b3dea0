import { msg } from '@lingui/core/macro';
import { getNumericValue } from '../../../../domain/entities/NumericInput';
import type { PrintContext } from '../../../../domain/FormDefinition';
import { formatCalendarDate, formatMoney } from '../../../../domain/locale';
import type { PdfBlock, TableColumn } from '../../../../domain/PdfBlock';
import { formatNumericInput } from '../../../../domain/services/formatNumericInput';
import { joinParts } from '../../../../domain/services/text';
import { getLineCount } from './lineSums';
import { formatPaymentMethod } from './ReceivedPayment';
import { arePricesHidden, isBlankLine, omitHiddenPrices } from './ticketPrices';
import { formatLineAmount, listBalanceLines, listTotalLines } from './totalLines';
import type { InvoiceSource, PricedLine, WorkOrderData } from './WorkOrderData';
import { formatSource, formatSources, listKindFacts } from './workOrderFacts';

/** The items and the labour that came from `source`, or without it those typed on this form. */
function buildLineTables(
  data: WorkOrderData,
  source: InvoiceSource | undefined,
  { locale, resolveText, currency }: PrintContext,
): PdfBlock[] {
  const { t } = locale;
  const hasPrices = !arePricesHidden(data);
  const sourceName = source && formatSource(source, locale);
  const priceColumns: TableColumn[] = hasPrices
    ? [
        { heading: t(msg`Rate`), weight: 17, align: 'right' },
        { heading: t(msg`Amount`), weight: 19, align: 'right' },
      ]
    : [];
  const isListed = (line: PricedLine): boolean =>
    line.sourceId === source?.formId && !isBlankLine(line);
  const buildCells = (line: PricedLine, ...unitCells: string[]): string[] => {
    const rate = getNumericValue(line.rate);
    const priceCells = [
      rate === null ? '' : formatMoney(rate, currency, locale),
      formatLineAmount(getLineCount(line), line.rate, currency, locale),
    ];
    return [
      line.isUntaxed ? t(msg`${{ description: line.desc }} (no tax)`) : line.desc,
      formatNumericInput(getLineCount(line), locale),
      ...unitCells,
      ...(hasPrices ? priceCells : []),
    ];
  };

  return [
    {
      kind: 'table',
      title: joinParts([sourceName, t(msg`Items`)]),
      columns: [
        { heading: t(msg`Description`), weight: 43 },
        { heading: t(msg`Qty`), weight: 11, align: 'right' },
        { heading: t(msg`Unit`), weight: 10 },
        ...priceColumns,
      ],
      rows: data.items.filter(isListed).map(item => buildCells(item, resolveText(item.unit))),
    },
    {
      kind: 'table',
      title: joinParts([sourceName, t(msg`Labour`)]),
      columns: [
        { heading: t(msg`Description`), weight: 50 },
        { heading: t(msg`Hours`), weight: 14, align: 'right' },
        ...priceColumns,
      ],
      rows: data.labour.filter(isListed).map(line => buildCells(line)),
    },
  ];
}

function buildPaymentBlocks(data: WorkOrderData, context: PrintContext): PdfBlock[] {
  const { locale, currency } = context;
  const { t } = locale;
  return [
    {
      kind: 'table',
      title: t(msg`Payments received`),
      columns: [
        { heading: t(msg`Date`), weight: 22 },
        { heading: t(msg`Method`), weight: 20, optional: true },
        { heading: t(msg`Reference`), weight: 39, optional: true },
        { heading: t(msg`Amount`), weight: 19, align: 'right' },
      ],
      rows: data.payments.map(payment => [
        formatCalendarDate(payment.date, locale),
        formatPaymentMethod(payment, locale),
        payment.reference,
        formatMoney(payment.amount, currency, locale),
      ]),
    },
    { kind: 'totals', rows: listBalanceLines(data, context) },
  ];
}

export function buildWorkOrderBlocks(storedData: WorkOrderData, context: PrintContext): PdfBlock[] {
  const { locale, resolveText } = context;
  const { t } = locale;
  const data = omitHiddenPrices(storedData);
  const blocks: (PdfBlock | false)[] = [
    {
      kind: 'facts',
      facts: [
        { label: t(msg`Bill to`), value: data.billTo },
        { label: t(msg`PO number`), value: data.po },
        { label: t(msg`Terms`), value: resolveText(data.terms) },
        ...listKindFacts(data, context),
        { label: t(msg`Based on`), value: formatSources(data, locale) },
      ],
    },
    { kind: 'text', title: t(msg`Job description`), text: data.jobDesc },
    data.kind === 'ticket' &&
      data.showPrices && {
        kind: 'notice',
        text: t(msg`The prices below were not part of what was signed.`),
      },
    ...[...data.sources, undefined].flatMap(source => buildLineTables(data, source, context)),
    !arePricesHidden(data) && { kind: 'totals', rows: listTotalLines(data, context) },
    ...(data.payments.length > 0 ? buildPaymentBlocks(data, context) : []),
    data.kind === 'quote' && { kind: 'text', title: t(msg`Exclusions`), text: data.exclusions },
    data.kind === 'quote' && { kind: 'text', title: t(msg`Notes`), text: data.quoteNotes },
    data.kind === 'invoice' && {
      kind: 'text',
      title: t(msg`How to pay`),
      text: data.paymentInstructions,
    },
  ];
  return blocks.filter(block => block !== false);
}
