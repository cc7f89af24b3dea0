import { msg } from '@lingui/core/macro';
import { getNumericValue, type NumericInput } from '../../../../domain/entities/NumericInput';
import type { FieldProblem } from '../../../../domain/FormDefinition';
import type { WorkOrderData } from './WorkOrderData';

const isOnlyBlank = (blank: NumericInput, other: NumericInput): boolean =>
  blank === null && Boolean(getNumericValue(other));

/** Names each half-filled line, which adds nothing to the total. */
export function listIncompleteLines({ items, labour }: WorkOrderData): FieldProblem[] {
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
