import type { FormRow } from '../entities/FormRow';
import type { SearchEntry } from '../search/SearchEntry';
import type { SearchCondition } from '../search/searchTerms';

/** The `searchBlock` of a form with more terms than a block holds. A search reads its record. */
export const oversizedFormBlock = 0;

/** The stored search entries, in numbered blocks. A row's `searchBlock` says which holds its entry. */
export interface FormSearchIndex {
  /** Those of `blocks` that may hold a match, in the same order. It reads none of them. */
  findCandidateBlocks(blocks: number[], condition: SearchCondition): Promise<number[]>;
  /** By form id. A row that is not indexed, or whose block is damaged, has no entry. */
  readEntries(rows: FormRow[]): Promise<Map<string, SearchEntry>>;
}

/** Rows that are not indexed are under `undefined`. The keys and each list keep the order of `rows`. */
export function groupRowsByBlock(rows: FormRow[]): Map<number | undefined, FormRow[]> {
  const rowsByBlock = new Map<number | undefined, FormRow[]>();
  for (const row of rows) {
    const blockRows = rowsByBlock.get(row.searchBlock);
    if (blockRows) {
      blockRows.push(row);
    } else {
      rowsByBlock.set(row.searchBlock, [row]);
    }
  }
  return rowsByBlock;
}

export const isStoredBlock = (block: number | undefined): block is number =>
  block !== undefined && block !== oversizedFormBlock;
