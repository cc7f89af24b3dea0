import { joinParts } from '../../../../domain/services/text';
import type { WorkOrderData } from './WorkOrderData';

/** Names each line that has a rate but contributes nothing to the total. */
export function getMissingQuantityNotice({ items, labour }: WorkOrderData): string | undefined {
  const descriptions = joinParts(
    [
      ...items.map(
        ({ qty, rate }, index) =>
          Boolean(rate) && qty === null && `Item ${index + 1} has no quantity.`,
      ),
      ...labour.map(
        ({ hours, rate }, index) =>
          Boolean(rate) && hours === null && `Labour ${index + 1} has no hours.`,
      ),
    ],
    ' ',
  );
  return descriptions ? `${descriptions} A rate alone adds nothing to the total.` : undefined;
}
