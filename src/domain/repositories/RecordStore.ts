import type { DeletionRecord } from '../entities/DeletionRecord';
import type { UpdateOptions } from './ValueStore';

/** An entry of a store's change log. */
export interface LoggedChange {
  id: string;
  /** Present if the record was signed or sent when saved. It is this phone's time, which may be wrong. */
  issuedAt?: string;
}

/** Positions restored records in the list, by their own times where those are plausible. */
export interface RestoreOrder {
  now: string;
  /** The record that preceded them on the phone that they come from. */
  previousId: string | undefined;
}
/** A screenful. `recentRows` gives fewer only if there are no more. */
export const minRecentRowCount = 30;

export interface StoreChange<Item> {
  saved: Item[];
  removed: string[];
  rowsChanged: boolean;
}

/** Records by id, each with a light row for lists. A promise resolves once the write is durable. */
export interface RecordStore<Item, Row> {
  /** Rejects with MissingRecordError, DamagedDataError or NewerDataError. Damage marks the row. */
  get(id: string): Promise<Item>;
  /** At least a screenful of the newest rows, at a cost that does not grow with the store. */
  recentRows(): Promise<Row[]>;
  /** Newest first. */
  allRows(): Promise<Row[]>;
  /** Applies `change` to the latest record with no write in between. Returning it writes nothing. */
  update(id: string, change: (latest: Item) => Item, options?: UpdateOptions): Promise<Item>;
  /**
   * Adds or replaces records in one transaction. A damaged record is quarantined, and one from a
   * newer format version rejects the call with NewerDataError. Without `order`, new records are
   * listed as the newest.
   */
  put(items: Item[], order?: RestoreOrder): Promise<void>;
  /** Also stores a deletion record. */
  remove(id: string): Promise<void>;
  /** Resolves `null` if the record was never deleted on this phone. */
  getDeletion(id: string): Promise<DeletionRecord | null>;
  /** The end of the change log. Every later save is listed at or after it. */
  getChangeCursor(): Promise<number>;
  /** The saves from `cursor` on, oldest first, or `null` if part of the log is lost. */
  listChanges(cursor: number, maxCount?: number): Promise<LoggedChange[] | null>;
  /** Listeners hear of a write before its promise resolves. */
  subscribe(listener: (change: StoreChange<Item>) => void): () => void;
}
