import { z } from 'zod';
import { serializeRecord } from '../../domain/format/codec';
import type { LoggedChange } from '../../domain/repositories/RecordStore';
import type { Disk, Entries } from './Disk';
import { decodeIfValid } from './quarantine';

const pageSize = 100;
const changesSchema = z.array(z.object({ id: z.string(), issuedAt: z.string().optional() }));
const pageFormat = { schema: changesSchema.length(pageSize) };
const headFormat = {
  schema: z.object({ pageNumber: z.int().nonnegative(), changes: changesSchema }),
};
type LogHead = z.infer<typeof headFormat.schema>;

const getChangeKey = ({ id, issuedAt }: LoggedChange): string => `${id}:${issuedAt !== undefined}`;

/**
 * An append-only list of the records that a collection saved, so that finding the changes since a
 * cursor costs nothing for older records. Call its methods in the disk's queue.
 */
export class ChangeLog {
  /** Those logged since a cursor was last read. Repeated saves of one record need one entry. */
  private readonly loggedKeys = new Set<string>();

  /** `key` holds the last, partial page, and `<key>/<n>` each full one. */
  constructor(
    private readonly disk: Disk,
    private readonly key: string,
  ) {}

  async getCursor(): Promise<number> {
    const { pageNumber, changes } = await this.readHead();
    this.loggedKeys.clear();
    return pageNumber * pageSize + changes.length;
  }

  async listChanges(cursor: number, maxCount = Infinity): Promise<LoggedChange[] | null> {
    const head = await this.readHead();
    if (cursor > head.pageNumber * pageSize + head.changes.length) {
      return null;
    }
    const offset = cursor % pageSize;
    const changes: LoggedChange[] = [];
    for (
      let page = Math.floor(cursor / pageSize);
      page <= head.pageNumber && changes.length < offset + maxCount;
      page++
    ) {
      const pageChanges =
        page === head.pageNumber
          ? head.changes
          : decodeIfValid(await this.disk.read(`${this.key}/${page}`), pageFormat);
      if (!pageChanges) {
        return null;
      }
      changes.push(...pageChanges);
    }
    return changes.slice(offset, offset + maxCount);
  }

  /** Calls `commit` with the entries that log `newChanges`, to write in the records' transaction. */
  async appendChanges(
    newChanges: LoggedChange[],
    commit: (entries: Entries) => Promise<void>,
  ): Promise<void> {
    const unlogged = newChanges.filter(change => !this.loggedKeys.has(getChangeKey(change)));
    await commit(unlogged.length > 0 ? this.buildEntries(await this.readHead(), unlogged) : {});
    unlogged.forEach(change => this.loggedKeys.add(getChangeKey(change)));
  }

  private buildEntries(head: LogHead, newChanges: LoggedChange[]): Entries {
    const entries: Entries = {};
    const changes = [...head.changes, ...newChanges];
    let { pageNumber } = head;
    while (changes.length >= pageSize) {
      entries[`${this.key}/${pageNumber++}`] = serializeRecord(changes.splice(0, pageSize));
    }
    return { ...entries, [this.key]: serializeRecord({ pageNumber, changes }) };
  }

  private async readHead(): Promise<LogHead> {
    const text = await this.disk.read(this.key);
    const head = text === null ? { pageNumber: 0, changes: [] } : decodeIfValid(text, headFormat);
    if (head) {
      return head;
    }
    // Skips the lost page, so that `listChanges` reports the loss to every earlier cursor.
    const pageKeys = await this.disk.listKeys(`${this.key}/`);
    const pageNumbers = pageKeys.map(pageKey => Number(pageKey.slice(this.key.length + 1)));
    return { pageNumber: Math.max(-1, ...pageNumbers) + 2, changes: [] };
  }
}
