import { z } from 'zod';
import type { FormRow } from '../../../domain/entities/FormRow';
import { decodeRecord, serializeRecord } from '../../../domain/format/codec';
import { byteLength } from '../../../domain/limits';
import {
  groupRowsByBlock,
  isStoredBlock,
  type FormSearchIndex,
} from '../../../domain/repositories/FormSearchIndex';
import { searchEntrySchema, type SearchEntry } from '../../../domain/search/SearchEntry';
import {
  matchesCondition,
  serializeTerms,
  type SearchCondition,
} from '../../../domain/search/searchTerms';
import type { Disk, Entries } from '../Disk';

/** A block is one transaction's work, so it is small enough that an autosave never waits long. */
export const blockLimits = { entryCount: 32, byteCount: 32_000 } as const;

/** Even if all their terms start with one letter, that many blocks make a term list under 0.8 MB. */
const blocksPerTermList = 24;

/** With this modulus no two letters of a-z share a term list, and no two digits do. */
const initialModulus = 29;

const manifestKey = 'search';

const blockSchema = z.array(searchEntrySchema);

/** By block, its serialized terms that have one initial. */
const termListSchema = z.record(z.string(), z.string());

const manifestSchema = z.record(z.string(), z.object({ entryCount: z.int(), byteCount: z.int() }));

/** By block, how full it is. */
export type SearchManifest = z.infer<typeof manifestSchema>;

const getInitial = (term: string): number => term.trimStart().charCodeAt(0) % initialModulus;

const getBlockKey = (block: number): string => `search/block/${block}`;

const getTermListKey = (block: number, initial: number): string =>
  `search/terms/${Math.floor(block / blocksPerTermList)}/${initial}`;

export const countEntryBytes = (entries: SearchEntry[]): number =>
  byteLength(JSON.stringify(entries));

function splitTermsByInitial(entries: SearchEntry[]): string[][] {
  const termsByInitial = Array.from({ length: initialModulus }, (): string[] => []);
  const text = entries.map(({ headingTerms, bodyTerms }) => headingTerms + bodyTerms).join('');
  for (const term of new Set(text.split(' ').filter(Boolean))) {
    termsByInitial[getInitial(term)]?.push(term);
  }
  return termsByInitial;
}

/** The values of the search index. All are derived, so a damaged one reads as absent. */
export class SearchBlocks implements FormSearchIndex {
  private readonly damagedBlocks = new Set<number>();

  /** `onDamage` is called once a search has found something for `takeDamagedBlocks` to return. */
  constructor(
    private readonly disk: Disk,
    private readonly onDamage: () => void,
  ) {}

  takeDamagedBlocks(): number[] {
    const blocks = [...this.damagedBlocks];
    this.damagedBlocks.clear();
    return blocks;
  }

  async findCandidateBlocks(blocks: number[], condition: SearchCondition): Promise<number[]> {
    const initials = [...new Set(condition.flat().map(getInitial))];
    const keysByBlock = blocks.map(block =>
      initials.map(initial => getTermListKey(block, initial)),
    );
    const termLists = await this.readValues([...new Set(keysByBlock.flat())], termListSchema);
    return blocks.filter((block, index) => {
      const terms = keysByBlock[index]?.map(key => termLists.get(key)?.[block]) ?? [];
      if (terms.includes(undefined)) {
        this.reportDamage(block);
        return true;
      }
      return matchesCondition(terms.join(''), condition);
    });
  }

  async readEntries(rows: FormRow[]): Promise<Map<string, SearchEntry>> {
    const rowsByBlock = groupRowsByBlock(rows);
    const blocks = [...rowsByBlock.keys()].filter(isStoredBlock);
    const storedBlocks = await this.readValues(blocks.map(getBlockKey), blockSchema);
    const entries = new Map<string, SearchEntry>();
    for (const block of blocks) {
      const blockEntries = new Map(
        storedBlocks.get(getBlockKey(block))?.map(entry => [entry.formId, entry]),
      );
      for (const { id } of rowsByBlock.get(block) ?? []) {
        const entry = blockEntries.get(id);
        if (entry) {
          entries.set(id, entry);
        } else {
          this.reportDamage(block);
        }
      }
    }
    return entries;
  }

  /** Includes the outdated entries of forms that were saved or deleted since. */
  async readBlock(block: number): Promise<SearchEntry[]> {
    const key = getBlockKey(block);
    return (await this.readValues([key], blockSchema)).get(key) ?? [];
  }

  async readManifest(): Promise<SearchManifest> {
    return (await this.readValues([manifestKey], manifestSchema)).get(manifestKey) ?? {};
  }

  /** The writes that make `entries` the whole of `block`. Updates `manifest` to match them. */
  async buildWrites(
    block: number,
    entries: SearchEntry[],
    manifest: SearchManifest,
  ): Promise<Entries> {
    manifest[block] = { entryCount: entries.length, byteCount: countEntryBytes(entries) };
    const writes: Entries = {
      [manifestKey]: serializeRecord(manifest),
      [getBlockKey(block)]: serializeRecord(entries),
    };
    const termsByKey = new Map(
      splitTermsByInitial(entries).map((terms, initial) => [getTermListKey(block, initial), terms]),
    );
    const termLists = await this.readValues([...termsByKey.keys()], termListSchema);
    for (const [key, terms] of termsByKey) {
      writes[key] = serializeRecord({ ...termLists.get(key), [block]: serializeTerms(terms) });
    }
    return writes;
  }

  private reportDamage(block: number): void {
    const isFirstReport = this.damagedBlocks.size === 0;
    this.damagedBlocks.add(block);
    if (isFirstReport) {
      this.onDamage();
    }
  }

  private async readValues<Value>(
    keys: string[],
    schema: z.ZodType<Value>,
  ): Promise<Map<string, Value>> {
    const values = new Map<string, Value>();
    await this.disk.forEachValue(keys, (key, text) => {
      try {
        values.set(key, decodeRecord(text, { schema }));
      } catch {
        // The callers treat an absent value as damage.
      }
    });
    return values;
  }
}
