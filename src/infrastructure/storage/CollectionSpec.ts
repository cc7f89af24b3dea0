import type { ValueFormat } from '../../domain/format/codec';

/** Each record's key is `<noun>/<id>`. */
export interface CollectionSpec<Item, Row> extends ValueFormat<Item> {
  /** Holds the list of pages. */
  key: string;
  pageFormat: ValueFormat<Row[]>;
  maxStoredBytes: number;
  rowOf(item: Item): Row;
  damagedRow(id: string): Row;
  /** If present, the user may replace a damaged record with one rebuilt from its index row. */
  repair?: { warning: string; rebuildItem(row: Row): Item };
}

/** Replaces a record in the transaction that unlists it, since a removal cannot join one. */
export const tombstone = '"deleted"';
