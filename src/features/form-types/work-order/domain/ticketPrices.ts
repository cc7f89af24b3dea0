import { isBlankRow } from '../../../../domain/services/text';
import type { PricedLine, WorkOrderData } from './WorkOrderData';

export const arePricesHidden = ({ kind, showPrices }: WorkOrderData): boolean =>
  kind === 'ticket' && !showPrices;

/** Such a line is not printed. */
export const isBlankLine = (line: PricedLine): boolean =>
  isBlankRow({ ...line, isUntaxed: null, sourceId: null });

const omitLinePrice = <Line extends PricedLine>(line: Line): Line => ({
  ...line,
  rate: null,
  isUntaxed: false,
});

/** A ticket as its signer sees it, whatever "Show prices" says. Other kinds are returned as they are. */
export const omitTicketPrices = (data: WorkOrderData): WorkOrderData =>
  data.kind === 'ticket'
    ? {
        ...data,
        items: data.items.map(omitLinePrice),
        labour: data.labour.map(omitLinePrice),
        itemMarkupPct: null,
        labourMarkupPct: null,
        discount: null,
        credits: [],
        taxPct: null,
        taxName: '',
        taxOnLabour: false,
        secondTax: null,
        payments: [],
        showPrices: false,
      }
    : data;

export const omitHiddenPrices = (data: WorkOrderData): WorkOrderData =>
  arePricesHidden(data) ? omitTicketPrices(data) : data;
