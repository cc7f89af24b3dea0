import type { FormRow } from '../../../domain/entities/FormRow';

export interface SearchResults {
  /** By the id of each form that matches. A lower rank comes first. */
  ranks: ReadonlyMap<string, number>;
  state:
    /** More matches may follow at once. */
    | 'searching'
    /** Some forms were searched only by their rows, and more matches may follow once they are indexed. */
    | 'indexing'
    | 'complete';
}

/** The matches among `rows`, best first. Rows of one rank keep their order. */
export function rankMatches(rows: FormRow[], { ranks }: SearchResults): FormRow[] {
  const getRank = ({ id }: FormRow): number => ranks.get(id) ?? 0;
  return rows
    .filter(({ id }) => ranks.has(id))
    .sort((first, second) => getRank(first) - getRank(second));
}
