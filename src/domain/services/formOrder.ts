import type { FormRow } from '../entities/FormRow';
import { getFormCounterKey } from './numberSeries';

/**
 * The rows of one form type, last issued first. It goes by number, since a clock can be wrong.
 * Different phones' numbers do not compare, so their series keep the order that they have in `rows`.
 */
export function sortByIssueOrder(rows: FormRow[]): FormRow[] {
  return [...new Set(rows.map(getFormCounterKey))].flatMap(counterKey =>
    rows
      .filter(row => getFormCounterKey(row) === counterKey)
      .sort((first, second) => second.sequence - first.sequence),
  );
}

/** A draft with no title was opened and left, so it does not count as the last of its type. */
export const isAbandonedDraft = ({ status, title }: FormRow): boolean =>
  status === 'draft' && title === '';
