import type { NumericInput } from '../../../../domain/entities/NumericInput';
import type { Suggestion, SuggestionSource } from '../../../../domain/Suggestion';
import type { WorkOrderData } from './WorkOrderData';

/** An unpriced line has no `rate` cell, so an older line with a price is preferred to it. */
const buildRateCell = (rate: NumericInput): Suggestion['cells'] =>
  typeof rate === 'number' ? { rate } : {};

/** A line with no figure yet may have been abandoned in mid-word. */
const hasAnyFigure = (...figures: NumericInput[]): boolean =>
  figures.some(figure => figure !== null);

export const workOrderSuggestions: SuggestionSource<WorkOrderData>[] = [
  {
    category: 'item',
    listSuggestions: ({ items }) =>
      items
        .filter(({ qty, rate }) => hasAnyFigure(qty, rate))
        .map(({ desc, unit, rate }) => ({ text: desc, cells: { unit, ...buildRateCell(rate) } })),
  },
  {
    category: 'labour',
    listSuggestions: ({ labour }) =>
      labour
        .filter(({ hours, rate }) => hasAnyFigure(hours, rate))
        .map(({ desc, rate }) => ({ text: desc, cells: buildRateCell(rate) })),
  },
];
