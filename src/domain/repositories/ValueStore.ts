import type { RepairMessages } from '../errors';
import type { ValueFormat } from '../format/codec';

/** One value under one key. */
export interface ValueStore<Value> {
  get(): Promise<Value>;
  update(change: (latest: Value) => Value): Promise<Value>;
  subscribe(listener: (value: Value) => void): () => void;
}

export interface ValueSpec<Value> extends ValueFormat<Value> {
  key: string;
  blank: Value;
  /** A convenience that the user never typed, so damage reads as blank. */
  disposable?: boolean;
  /** If present, the user may reset a damaged value to `blank` after reading its warning. */
  repairMessages?: RepairMessages;
}

/** Gives a feature a key of its own. */
export type OpenValue = <Value>(spec: ValueSpec<Value>) => ValueStore<Value>;
