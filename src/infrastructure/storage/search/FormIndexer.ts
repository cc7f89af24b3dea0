import { TurnQueue } from '../../../application/TurnQueue';
import type { FieldForm } from '../../../domain/entities/FieldForm';
import type { FormRow } from '../../../domain/entities/FormRow';
import type { FormCatalog } from '../../../domain/FormCatalog';
import { decodeRecord } from '../../../domain/format/codec';
import {
  groupRowsByBlock,
  isStoredBlock,
  oversizedFormBlock,
} from '../../../domain/repositories/FormSearchIndex';
import {
  buildRowSearchEntry,
  buildSearchEntry,
  type SearchEntry,
} from '../../../domain/search/SearchEntry';
import type { CollectionSpec } from '../CollectionSpec';
import type { Disk, Entries } from '../Disk';
import {
  blockLimits,
  countEntryBytes,
  type SearchBlocks,
  type SearchManifest,
} from './SearchBlocks';

interface FormIndexerDeps {
  disk: Disk;
  catalog: FormCatalog;
  spec: CollectionSpec<FieldForm, FormRow>;
  blocks: SearchBlocks;
  listRows(): Promise<FormRow[]>;
  /** Passes the latest rows of `ids` to `plan`, and writes its result with no write in between. */
  updateRows(
    ids: string[],
    plan: (rows: FormRow[]) => Promise<{ rows: FormRow[]; entries: Entries }>,
  ): Promise<void>;
}

interface IndexedForm {
  row: FormRow;
  entry: SearchEntry;
}

const listIds = (rows: FormRow[] = []): string[] => rows.map(({ id }) => id);

/** A block that is half full by bytes takes no more, so that a pass does not try it again and again. */
const countFreeEntries = ({ entryCount, byteCount } = { entryCount: 0, byteCount: 0 }): number =>
  byteCount < blockLimits.byteCount / 2 ? blockLimits.entryCount - entryCount : 0;

/**
 * The background pass. A row's `searchBlock` is written in one transaction with that block, and
 * any save, restore or migration gives a row without it, so the rows alone say what is left to do.
 */
export class FormIndexer {
  private readonly passes = new TurnQueue();

  constructor(private readonly deps: FormIndexerDeps) {}

  /** Resolves whether it wrote anything. */
  runPass(): Promise<boolean> {
    return this.passes.run(async () => {
      const { blocks, listRows } = this.deps;
      const rowsByBlock = groupRowsByBlock(await listRows());
      const manifest = await blocks.readManifest();
      const damagedBlocks = blocks.takeDamagedBlocks();
      const pendingIds = listIds(rowsByBlock.get(undefined));
      const outdatedBlocks = [
        ...new Set([...Object.keys(manifest).map(Number), ...rowsByBlock.keys()]),
      ]
        .filter(isStoredBlock)
        .filter(block => {
          const rows = rowsByBlock.get(block) ?? [];
          return (
            damagedBlocks.includes(block) ||
            manifest[block]?.entryCount !== rows.length ||
            rows.some(row => row.isStale)
          );
        });
      const hasWork = pendingIds.length + outdatedBlocks.length > 0;

      for (const block of outdatedBlocks) {
        pendingIds.push(
          ...(await this.rewriteBlock(block, listIds(rowsByBlock.get(block)), manifest)),
        );
      }
      for (let block = 1; pendingIds.length > 0; block++) {
        const batchIds = pendingIds.splice(0, countFreeEntries(manifest[block]));
        if (batchIds.length > 0) {
          pendingIds.unshift(...(await this.rewriteBlock(block, batchIds, manifest)));
        }
      }
      return hasWork;
    });
  }

  /** Drops the outdated entries of `block` and adds `formIds`. Returns those that did not fit. */
  private async rewriteBlock(
    block: number,
    formIds: string[],
    manifest: SearchManifest,
  ): Promise<string[]> {
    const { blocks, updateRows } = this.deps;
    const storedEntries = await blocks.readBlock(block);
    const ids = new Set([...storedEntries.map(({ formId }) => formId), ...formIds]);
    let overflowRows: FormRow[] = [];
    await updateRows([...ids], async latestRows => {
      const keptEntries = storedEntries.filter(({ formId }) =>
        latestRows.some(row => row.id === formId && row.searchBlock === block && !row.isStale),
      );
      const pendingRows = latestRows.filter(
        ({ id }) => formIds.includes(id) && !keptEntries.some(({ formId }) => formId === id),
      );
      const forms = await this.indexForms(pendingRows, block, countEntryBytes(keptEntries));
      const addedEntries = forms
        .filter(({ row }) => row.searchBlock === block)
        .map(({ entry }) => entry);
      overflowRows = pendingRows
        .slice(forms.length)
        .map(row => ({ ...row, searchBlock: undefined }));
      return {
        rows: [...forms.map(({ row }) => row), ...overflowRows],
        entries: await blocks.buildWrites(block, [...keptEntries, ...addedEntries], manifest),
      };
    });
    return listIds(overflowRows);
  }

  /** Indexes `rows` in order, until the next would not fit in `block`. */
  private async indexForms(
    rows: FormRow[],
    block: number,
    usedByteCount: number,
  ): Promise<IndexedForm[]> {
    const { disk, spec } = this.deps;
    const getRecordKey = ({ id }: FormRow): string => `${spec.recordType}/${id}`;
    const texts = new Map<string, string>();
    await disk.forEachValue(rows.map(getRecordKey), (key, text) => texts.set(key, text));
    const forms: IndexedForm[] = [];
    let freeByteCount = blockLimits.byteCount - usedByteCount;
    for (const oldRow of rows) {
      const { row, entry } = this.indexForm(oldRow, texts.get(getRecordKey(oldRow)) ?? '');
      const byteCount = countEntryBytes([entry]);
      const isOversized = byteCount > blockLimits.byteCount - countEntryBytes([]);
      freeByteCount -= isOversized ? 0 : byteCount;
      if (freeByteCount < 0) {
        break;
      }
      forms.push({ row: { ...row, searchBlock: isOversized ? oversizedFormBlock : block }, entry });
    }
    return forms;
  }

  /** An unreadable form keeps its row, and is still found by what the row holds. */
  private indexForm(oldRow: FormRow, recordText: string): IndexedForm {
    const { spec, catalog } = this.deps;
    try {
      const form = decodeRecord(recordText, spec);
      return { row: spec.rowOf(form), entry: buildSearchEntry(form, catalog.of(form.type)) };
    } catch {
      return {
        row: { ...oldRow, isStale: undefined, damaged: true },
        entry: buildRowSearchEntry(oldRow, catalog.of(oldRow.type)),
      };
    }
  }
}
