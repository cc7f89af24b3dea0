import type { ValueFormat } from '../format/codec';

export type ReadResult<Value> = Value | 'missing' | 'damaged';

/** For a feature whose data spans several keys. It must order its own reads and writes. */
export interface BatchStore {
  /** In the order of `keys`, at most 500. Rejects with NewerDataError on a newer format version. */
  readValues<Value extends object>(
    keys: string[],
    format: ValueFormat<Value>,
  ): Promise<ReadResult<Value>[]>;
  /** One transaction of at most 500 values, each of at most 1 MB. */
  writeValues(valuesByKey: Map<string, object>): Promise<void>;
  /** Copies each damaged value to an unused key, so that `keys` can be overwritten. */
  quarantineValues(keys: string[], format: ValueFormat<unknown>): Promise<void>;
  /** Removes keys that nothing refers to. It never rejects. */
  discardValues(keys: string[]): Promise<void>;
}
