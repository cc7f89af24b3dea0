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
  update(id: string, change: (latest: Item) => Item): Promise<Item>;
  /**
   * Adds or replaces records in one transaction. A damaged record is quarantined, and one from a
   * newer format version rejects the call with NewerDataError.
   */
  put(items: Item[]): Promise<void>;
  remove(id: string): Promise<void>;
  /** Listeners hear of a write before its promise resolves. */
  subscribe(listener: (change: StoreChange<Item>) => void): () => void;
}
