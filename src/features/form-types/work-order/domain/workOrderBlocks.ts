import { getNumericValue, type NumericInput } from '../../../../domain/entities/NumericInput';
import type { PrintContext } from '../../../../domain/FormDefinition';
import type { PdfBlock, TableColumn } from '../../../../domain/PdfBlock';
import { daysAfter, dayText } from '../../../../domain/services/calendar';
import { moneyText } from '../../../../domain/services/money';
import { formatNumericInput } from '../../../../domain/services/numbers';
import { isBlankRow } from '../../../../domain/services/text';
import { lineAmountText, totalLines } from './totals';
import type { WorkOrderData } from './WorkOrderData';

const priceColumns: TableColumn[] = [
  { heading: 'Rate', weight: 17, align: 'right' },
  { heading: 'Amount', weight: 19, align: 'right' },
];

function dueText({ kind, terms }: WorkOrderData, date: string): string {
  const days = /^\s*net[\s-]*(\d{1,3})(\s*days)?\s*$/i.exec(terms)?.[1];
  return kind === 'invoice' && days ? dayText(daysAfter(date, Number(days))) : '';
}

export function workOrderBlocks(data: WorkOrderData, { currency, date }: PrintContext): PdfBlock[] {
  const prices = (count: NumericInput, rate: NumericInput): string[] => {
    const value = getNumericValue(rate);
    return [
      value === null ? '' : moneyText(value, currency),
      lineAmountText(count, rate, currency),
    ];
  };
  return [
    {
      kind: 'facts',
      facts: [
        { label: 'Bill to', value: data.billTo },
        { label: 'PO number', value: data.po },
        { label: 'Terms', value: data.terms },
        { label: 'Payment due', value: dueText(data, date) },
        { label: 'Based on', value: data.source },
      ],
    },
    { kind: 'text', title: 'Job description', text: data.jobDesc },
    {
      kind: 'table',
      title: 'Items',
      columns: [
        { heading: 'Description', weight: 43 },
        { heading: 'Qty', weight: 11, align: 'right' },
        { heading: 'Unit', weight: 10 },
        ...priceColumns,
      ],
      rows: data.items
        .filter(item => !isBlankRow(item))
        .map(({ desc, qty, unit, rate }) => [
          desc,
          formatNumericInput(qty),
          unit,
          ...prices(qty, rate),
        ]),
    },
    {
      kind: 'table',
      title: 'Labour',
      columns: [
        { heading: 'Description', weight: 50 },
        { heading: 'Hours', weight: 14, align: 'right' },
        ...priceColumns,
      ],
      rows: data.labour
        .filter(line => !isBlankRow(line))
        .map(({ desc, hours, rate }) => [desc, formatNumericInput(hours), ...prices(hours, rate)]),
    },
    { kind: 'totals', rows: totalLines(data, currency) },
  ];
}
