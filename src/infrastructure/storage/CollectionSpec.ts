import type { z } from 'zod';

export interface CollectionSpec<Item, Row> {
  /** Holds the list of pages. */
  key: string;
  /** What a message calls one record. Each record's key is `<noun>/<id>`. */
  noun: string;
  schema: z.ZodType<Item>;
  pageSchema: z.ZodType<Row[]>;
  rowOf(item: Item): Row;
  damagedRow(id: string): Row;
  /** If present, the user may replace a damaged record with one rebuilt from its index row. */
  repair?: { warning: string; rebuildItem(row: Row): Item };
}

/** Replaces a record in the transaction that unlists it, since a removal cannot join one. */
export const tombstone = '"deleted"';
