import { msg } from '@lingui/core/macro';
import { getNumericValue, type NumericInput } from '../../../../domain/entities/NumericInput';
import type { FieldProblem } from '../../../../domain/FormDefinition';
import { isBlankCell } from '../../../../domain/services/text';
import { arePricesHidden, isBlankLine, omitTicketPrices } from './ticketPrices';
import type { WorkOrderData } from './WorkOrderData';

const isOnlyBlank = (blank: NumericInput, other: NumericInput): boolean =>
  blank === null && Boolean(getNumericValue(other));

/** Names each half-filled line, which adds nothing to the total. */
function listIncompleteLines({ items, labour }: WorkOrderData): FieldProblem[] {
  return [
    ...items.flatMap(({ qty, rate }, index) => [
      isOnlyBlank(qty, rate) && {
        path: `items.${index}.qty`,
        message: msg`Item ${{ rowNumber: index + 1 }} has no quantity, so it adds nothing to the total.`,
      },
      isOnlyBlank(rate, qty) && {
        path: `items.${index}.rate`,
        message: msg`Item ${{ rowNumber: index + 1 }} has no rate, so it adds nothing to the total.`,
      },
    ]),
    ...labour.flatMap(({ hours, rate }, index) => [
      isOnlyBlank(hours, rate) && {
        path: `labour.${index}.hours`,
        message: msg`Labour ${{ rowNumber: index + 1 }} has no hours, so it adds nothing to the total.`,
      },
      isOnlyBlank(rate, hours) && {
        path: `labour.${index}.rate`,
        message: msg`Labour ${{ rowNumber: index + 1 }} has no rate, so it adds nothing to the total.`,
      },
    ]),
  ].filter(item => item !== false);
}

const listIncompleteCredits = ({ credits }: WorkOrderData): FieldProblem[] =>
  credits
    .flatMap(({ desc, amount }, index) => [
      isBlankCell(desc) &&
        amount !== null && {
          path: `credits.${index}.desc`,
          message: msg`Credit ${{ rowNumber: index + 1 }} has no description.`,
        },
      !isBlankCell(desc) &&
        !getNumericValue(amount) && {
          path: `credits.${index}.amount`,
          message: msg`Credit ${{ rowNumber: index + 1 }} has no amount.`,
        },
    ])
    .filter(item => item !== false);

/** Says nothing of rates or totals. */
const listMissingQuantities = ({ items, labour }: WorkOrderData): FieldProblem[] =>
  [
    ...items.map(
      (item, index) =>
        item.qty === null &&
        !isBlankLine(item) && {
          path: `items.${index}.qty`,
          message: msg`Item ${{ rowNumber: index + 1 }} has no quantity.`,
        },
    ),
    ...labour.map(
      (line, index) =>
        line.hours === null &&
        !isBlankLine(line) && {
          path: `labour.${index}.hours`,
          message: msg`Labour ${{ rowNumber: index + 1 }} has no hours.`,
        },
    ),
  ].filter(item => item !== false);

export const listWorkOrderReviewItems = (data: WorkOrderData): FieldProblem[] =>
  arePricesHidden(data)
    ? listMissingQuantities(omitTicketPrices(data))
    : [...listIncompleteLines(data), ...listIncompleteCredits(data)];
