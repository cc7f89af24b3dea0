import { msg } from '@lingui/core/macro';
import { getNumericValue, type NumericInput } from '../../../../domain/entities/NumericInput';
import type { PrintContext } from '../../../../domain/FormDefinition';
import { formatCalendarDate, formatMoney, type Locale } from '../../../../domain/locale';
import type { PdfBlock, TableColumn } from '../../../../domain/PdfBlock';
import { daysAfter } from '../../../../domain/services/calendar';
import { formatNumericInput } from '../../../../domain/services/formatNumericInput';
import { isBlankRow } from '../../../../domain/services/text';
import { getNetDays } from './paymentTerms';
import { computeTotals, formatLineAmount, listTotalLines } from './totals';
import { kindNames, type WorkOrderData } from './WorkOrderData';

function formatDueDate({ kind, terms }: WorkOrderData, date: string, locale: Locale): string {
  const netDays = kind === 'invoice' ? getNetDays(terms) : undefined;
  return netDays === undefined ? '' : formatCalendarDate(daysAfter(date, netDays), locale);
}

/** "Quote WO-0006". */
export const formatSource = ({ source }: WorkOrderData, { t }: Locale): string =>
  typeof source === 'string' ? source : `${t(kindNames[source.kind])} ${source.number}`;

export function buildWorkOrderBlocks(
  data: WorkOrderData,
  { locale, resolveText, currency, date }: PrintContext,
): PdfBlock[] {
  const { t } = locale;
  const priceColumns: TableColumn[] = [
    { heading: t(msg`Rate`), weight: 17, align: 'right' },
    { heading: t(msg`Amount`), weight: 19, align: 'right' },
  ];
  const prices = (count: NumericInput, rate: NumericInput): string[] => {
    const value = getNumericValue(rate);
    return [
      value === null ? '' : formatMoney(value, currency, locale),
      formatLineAmount(count, rate, currency, locale),
    ];
  };
  return [
    {
      kind: 'facts',
      facts: [
        { label: t(msg`Bill to`), value: data.billTo },
        { label: t(msg`PO number`), value: data.po },
        { label: t(msg`Terms`), value: resolveText(data.terms) },
        { label: t(msg`Payment due`), value: formatDueDate(data, date, locale) },
        { label: t(msg`Based on`), value: formatSource(data, locale) },
      ],
    },
    { kind: 'text', title: t(msg`Job description`), text: data.jobDesc },
    {
      kind: 'table',
      title: t(msg`Items`),
      columns: [
        { heading: t(msg`Description`), weight: 43 },
        { heading: t(msg`Qty`), weight: 11, align: 'right' },
        { heading: t(msg`Unit`), weight: 10 },
        ...priceColumns,
      ],
      rows: data.items
        .filter(item => !isBlankRow(item))
        .map(({ desc, qty, unit, rate }) => [
          desc,
          formatNumericInput(qty, locale),
          resolveText(unit),
          ...prices(qty, rate),
        ]),
    },
    {
      kind: 'table',
      title: t(msg`Labour`),
      columns: [
        { heading: t(msg`Description`), weight: 50 },
        { heading: t(msg`Hours`), weight: 14, align: 'right' },
        ...priceColumns,
      ],
      rows: data.labour
        .filter(line => !isBlankRow(line))
        .map(({ desc, hours, rate }) => [
          desc,
          formatNumericInput(hours, locale),
          ...prices(hours, rate),
        ]),
    },
    { kind: 'totals', rows: listTotalLines(computeTotals(data), currency, locale) },
  ];
}
