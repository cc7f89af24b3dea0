import type { FormRow } from '../entities/FormRow';

/** The rows of one form type, last issued first. It goes by number, since a clock can be wrong. */
export const sortByIssueOrder = (rows: FormRow[]): FormRow[] =>
  [...rows].sort((first, second) => second.sequence - first.sequence);
