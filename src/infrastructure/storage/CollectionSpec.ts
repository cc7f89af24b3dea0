import type { DeletionRecord } from '../../domain/entities/DeletionRecord';
import type { RepairMessages } from '../../domain/errors';
import type { ValueFormat } from '../../domain/format/codec';
import type { RecordFormat } from '../../domain/format/valueFormats';
import type { LoggedChange } from '../../domain/repositories/RecordStore';

/** Each record's key is `<recordType>/<id>`. */
export interface CollectionSpec<Item, Row> extends RecordFormat<Item> {
  /** Holds the list of pages. */
  key: string;
  pageFormat: ValueFormat<Row[]>;
  maxStoredBytes: number;
  rowOf(item: Item): Row;
  damagedRow(id: string): Row;
  buildLogEntry(item: Item): LoggedChange;
  buildDeletionRecord(item: Item): DeletionRecord;
  /** Records a local change in the item's change history. */
  stampChange(latest: Item, changed: Item): Item;
  /** If present, the user may replace a damaged record with one rebuilt from its index row. */
  repair?: { messages: RepairMessages; rebuildItem(row: Row): Item };
}

/** Replaces a record in the transaction that unlists it, since a removal cannot join one. */
// eslint-disable-next-line lingui/no-unlocalized-strings -- A stored JSON value.
export const tombstone = '"deleted"';
