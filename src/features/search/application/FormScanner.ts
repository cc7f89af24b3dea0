import type { Core } from '../../../application/Core';
import type { FormRow } from '../../../domain/entities/FormRow';
import { CancelledError } from '../../../domain/errors';
import {
  groupRowsByBlock,
  isStoredBlock,
  oversizedFormBlock,
} from '../../../domain/repositories/FormSearchIndex';
import type { SearchEntry } from '../../../domain/search/SearchEntry';
import { matchesCondition, type SearchCondition } from '../../../domain/search/searchTerms';
import { splitIntoChunks } from '../../../domain/services/splitIntoChunks';
import type { SearchCache } from './SearchCache';

/** How many forms that are not indexed a search reads: more than a day's work. */
export const maxRecordReadCount = 40;

/** In rows. The first batch is small, so that a screenful of results shows early. */
const firstBatchSize = 32;
const batchSize = 500;

const yieldToEventLoop = (): Promise<void> => new Promise(resolve => setTimeout(resolve, 0));

/** Finds the entries of one list of rows that meet a condition, newest forms first. */
export class FormScanner {
  /** True once a form has been searched by its row alone. */
  isIncomplete = false;
  private readonly rowsByBlock: Map<number | undefined, FormRow[]>;
  private readonly recordReadIds = new Set<string>();

  constructor(
    private readonly deps: Pick<Core, 'formStore'>,
    private readonly cache: SearchCache,
    rows: FormRow[],
    private readonly signal: AbortSignal | undefined,
  ) {
    this.rowsByBlock = groupRowsByBlock(rows);
  }

  /** Calls `onMatches` for each batch that has any. Rejects with CancelledError once aborted. */
  async scanForms(
    condition: SearchCondition,
    onMatches: (entries: SearchEntry[]) => void,
  ): Promise<void> {
    const { searchIndex } = this.deps.formStore;
    for (const [index, rows] of (await this.listBatches(condition)).entries()) {
      if (index > 0) {
        await yieldToEventLoop();
      }
      const storedEntries = await searchIndex.readEntries(rows);
      const otherEntries = await Promise.all(
        rows.filter(({ id }) => !storedEntries.has(id)).map(row => this.buildEntry(row)),
      );
      if (this.signal?.aborted) {
        throw new CancelledError();
      }
      const matches = [...storedEntries.values(), ...otherEntries].filter(
        ({ headingTerms, bodyTerms }) => matchesCondition(headingTerms + bodyTerms, condition),
      );
      if (matches.length > 0) {
        onMatches(matches);
      }
    }
  }

  private async listBatches(condition: SearchCondition): Promise<FormRow[][]> {
    const getRows = (block: number | undefined): FormRow[] => this.rowsByBlock.get(block) ?? [];
    const candidateBlocks = await this.deps.formStore.searchIndex.findCandidateBlocks(
      [...this.rowsByBlock.keys()].filter(isStoredBlock),
      condition,
    );
    const unindexedRows = getRows(undefined);
    const rows = [
      unindexedRows.slice(0, maxRecordReadCount),
      ...candidateBlocks.map(getRows),
      getRows(oversizedFormBlock),
      unindexedRows.slice(maxRecordReadCount),
    ].flat();
    return [
      rows.slice(0, firstBatchSize),
      ...splitIntoChunks(batchSize, rows.slice(firstBatchSize)),
    ];
  }

  private buildEntry(row: FormRow): SearchEntry | Promise<SearchEntry> {
    if (this.recordReadIds.size < maxRecordReadCount) {
      this.recordReadIds.add(row.id);
    }
    if (this.recordReadIds.has(row.id) || row.searchBlock === oversizedFormBlock) {
      return this.cache.readRecordEntry(row);
    }
    this.isIncomplete = true;
    return this.cache.getRowEntry(row);
  }
}
