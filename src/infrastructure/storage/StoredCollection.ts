import type { DeletionRecord } from '../../domain/entities/DeletionRecord';
import {
  DamagedDataError,
  MissingRecordError,
  RecordSizeError,
  RepairableDataError,
} from '../../domain/errors';
import { exceedsBytes } from '../../domain/limits';
import {
  minRecentRowCount,
  type LoggedChange,
  type RecordStore,
  type RestoreOrder,
  type StoreChange,
} from '../../domain/repositories/RecordStore';
import type { UpdateOptions } from '../../domain/repositories/ValueStore';
import { Signal } from '../../domain/Signal';
import { decodeRecord, serializeRecord } from '../../domain/format/codec';
import { ChangeLog } from './ChangeLog';
import { tombstone, type CollectionSpec } from './CollectionSpec';
import { buildDeletionEntries, readDeletionRecord } from './deletionRecords';
import type { Disk, Entries } from './Disk';
import { PagedIndex, precedesRestoredRow, type IndexRow } from './PagedIndex';
import { buildQuarantineEntries, isDamagedValue } from './quarantine';
import { rebuildRows } from './rebuildRows';

/** Each record under its own key, written in one transaction with the page that lists it. */
export class StoredCollection<
  Item extends { id: string },
  Row extends IndexRow,
> implements RecordStore<Item, Row> {
  private index: PagedIndex<Row> | undefined;
  private readonly changeLog: ChangeLog;
  private readonly changes = new Signal<StoreChange<Item>>();
  readonly subscribe = this.changes.subscribe;

  constructor(
    protected readonly disk: Disk,
    protected readonly spec: CollectionSpec<Item, Row>,
  ) {
    this.changeLog = new ChangeLog(disk, `changes/${spec.key}`);
  }

  async get(id: string): Promise<Item> {
    try {
      return await this.readRecord(id);
    } catch (error) {
      const isListedButAbsent =
        error instanceof MissingRecordError &&
        (await this.inTurn(index => this.findDamagedRow(index, id))) !== undefined;
      if (!(error instanceof DamagedDataError || isListedButAbsent)) {
        throw error;
      }
      // The damage is reported even if the index cannot be written.
      await this.markRowDamaged(id).catch(() => undefined);
      const { recordType, repair } = this.spec;
      throw repair
        ? new RepairableDataError(recordType, repair.messages, () =>
            this.repairRecord(id, repair.rebuildItem),
          )
        : new DamagedDataError(recordType);
    }
  }

  recentRows(): Promise<Row[]> {
    return this.inTurn(index => index.newest(minRecentRowCount));
  }

  async allRows(): Promise<Row[]> {
    // A turn for each page, so that a save never waits for the whole list.
    let more = true;
    while (more) {
      more = await this.inTurn(index => index.readAnother());
    }
    return this.inTurn(index => index.newest(Infinity));
  }

  update(
    id: string,
    change: (latest: Item) => Item,
    { isMerged }: UpdateOptions = {},
  ): Promise<Item> {
    return this.inTurn(async index => {
      const latest = await this.readRecord(id);
      const changed = change(latest);
      if (changed === latest) {
        return latest;
      }
      const item = isMerged ? changed : this.spec.stampChange(latest, changed);
      const [saved = latest] = await this.save(index, [item]);
      return saved;
    });
  }

  async put(items: Item[], order?: RestoreOrder): Promise<void> {
    await this.inTurn(index => this.replaceRecords(index, items, {}, order));
  }

  remove(id: string): Promise<void> {
    return this.inTurn(async index => {
      const entries = await buildDeletionEntries(this.disk, this.keyOf(id), this.spec);
      await this.commit(index, entries, () => index.delete(id));
      this.changes.emit({ saved: [], removed: [id], rowsChanged: true });
      await this.disk.tidy([this.keyOf(id)]);
    });
  }

  getDeletion(id: string): Promise<DeletionRecord | null> {
    return readDeletionRecord(this.disk, this.keyOf(id));
  }

  getChangeCursor(): Promise<number> {
    return this.disk.queue.run(() => this.changeLog.getCursor());
  }

  listChanges(cursor: number, maxCount?: number): Promise<LoggedChange[] | null> {
    return this.disk.queue.run(() => this.changeLog.listChanges(cursor, maxCount));
  }

  /** Runs a job in the queue. If the index proves broken, it is rebuilt and the job runs again. */
  protected inTurn<Result>(job: (index: PagedIndex<Row>) => Promise<Result>): Promise<Result> {
    const { key, pageFormat } = this.spec;
    return this.disk.queue.run(async () => {
      try {
        this.index ??= await PagedIndex.open(this.disk, key, pageFormat);
        return await job(this.index);
      } catch (error) {
        if (!(error instanceof DamagedDataError && error.recordType === 'index')) {
          throw error;
        }
        // The rebuilt pages are written with the next save, so reading works on a full disk.
        this.index = await PagedIndex.of(
          this.disk,
          key,
          pageFormat,
          await rebuildRows(this.disk, this.spec),
        );
        return job(this.index);
      }
    });
  }

  /** Saves `items` over records that were not read first, quarantining any that are damaged. */
  protected async replaceRecords(
    index: PagedIndex<Row>,
    items: Item[],
    extraEntries: Entries = {},
    order?: RestoreOrder,
  ): Promise<void> {
    const keys = items.map(item => this.keyOf(item.id));
    const quarantineEntries = await buildQuarantineEntries(this.disk, keys, this.spec);
    await this.save(index, items, { also: { ...quarantineEntries, ...extraEntries }, order });
  }

  /** Writes only what will read back. `isNew` spares the search for rows that cannot exist yet. */
  protected async save(
    index: PagedIndex<Row>,
    items: Item[],
    {
      also = {},
      isNew = false,
      order,
    }: { also?: Entries; isNew?: boolean; order?: RestoreOrder } = {},
  ): Promise<Item[]> {
    const saved = items.map(item => this.spec.schema.parse(item));
    const records = Object.fromEntries(
      saved.map(item => [this.keyOf(item.id), serializeRecord(item)]),
    );
    if (Object.values(records).some(text => exceedsBytes(text, this.spec.maxStoredBytes))) {
      throw new RecordSizeError(this.spec.recordType);
    }
    let rowsChanged = isNew;
    const changeRows = async (): Promise<void> => {
      let previousId = order?.previousId;
      for (const row of saved.map(item => this.spec.rowOf(item))) {
        const rowOrder = order && { ...order, previousId };
        if (isNew) {
          await index.insert(row);
        } else if (
          await index.set(row, rowOrder && (listed => precedesRestoredRow(listed, row, rowOrder)))
        ) {
          rowsChanged = true;
        }
        previousId = row.id;
      }
    };
    await this.changeLog.appendChanges(saved.map(this.spec.buildLogEntry), logEntries =>
      this.commit(index, { ...records, ...also, ...logEntries }, changeRows),
    );
    this.changes.emit({ saved, removed: [], rowsChanged });
    return saved;
  }

  /** Passes the listed rows of `ids` to `plan`, and writes its result with no write in between. */
  protected updateRows(
    ids: string[],
    plan: (rows: Row[]) => Promise<{ rows: Row[]; entries: Entries }>,
  ): Promise<void> {
    return this.inTurn(async index => {
      const listedRows: (Row | undefined)[] = [];
      for (const id of ids) {
        listedRows.push(await index.find(id));
      }
      const { rows, entries } = await plan(listedRows.filter(row => row !== undefined));
      await this.commit(index, entries, async () => {
        for (const row of rows) {
          await index.set(row);
        }
      });
    });
  }

  protected emitRowsChanged(): void {
    this.changes.emit({ saved: [], removed: [], rowsChanged: true });
  }

  private async commit(
    index: PagedIndex<Row>,
    records: Entries,
    changeRows: () => Promise<unknown>,
  ): Promise<void> {
    try {
      await changeRows();
      const { entries, emptied } = index.takeWrites();
      await this.disk.port.setMany({ ...entries, ...records });
      await this.disk.tidy(emptied);
    } catch (error) {
      // The rows in memory are now ahead of the disk.
      this.index = undefined;
      throw error;
    }
  }

  private async readRecord(id: string): Promise<Item> {
    const text = await this.disk.read(this.keyOf(id));
    if (text === null || text === tombstone) {
      throw new MissingRecordError(this.spec.recordType);
    }
    return decodeRecord(text, this.spec);
  }

  /** Returns the index row of record `id` only if that record is still damaged or absent. */
  private async findDamagedRow(index: PagedIndex<Row>, id: string): Promise<Row | undefined> {
    const text = await this.disk.read(this.keyOf(id));
    return text === null || isDamagedValue(text, this.spec) ? index.find(id) : undefined;
  }

  private markRowDamaged(id: string): Promise<void> {
    return this.inTurn(async index => {
      const row = await this.findDamagedRow(index, id);
      if (row && !row.damaged) {
        await this.commit(index, {}, () => index.set({ ...row, damaged: true }));
        this.emitRowsChanged();
      }
    });
  }

  private repairRecord(id: string, rebuildItem: (row: Row) => Item): Promise<void> {
    return this.inTurn(async index => {
      const row = await this.findDamagedRow(index, id);
      if (row) {
        await this.replaceRecords(index, [rebuildItem(row)]);
      }
    });
  }

  private keyOf(id: string): string {
    return `${this.spec.recordType}/${id}`;
  }
}
