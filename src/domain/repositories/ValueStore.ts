import type { RepairMessages } from '../errors';
import type { ValueFormat } from '../format/codec';

export interface UpdateOptions {
  /** True for the result of a merge, which carries its own change history. */
  isMerged?: boolean;
}

/** One value under one key. */
export interface ValueStore<Value> {
  get(): Promise<Value>;
  update(change: (latest: Value) => Value, options?: UpdateOptions): Promise<Value>;
  subscribe(listener: (value: Value) => void): () => void;
}

export interface ValueSpec<Value> extends ValueFormat<Value> {
  key: string;
  blank: Value;
  /** A convenience that the user never typed, so damage reads as blank. */
  disposable?: boolean;
  /** If present, the user may reset a damaged value to `blank` after reading its warning. */
  repairMessages?: RepairMessages;
  /** The fields that `schema` keeps are also stored under `key`, and survive that reset. */
  replica?: ValueFormat<Partial<Value>> & { key: string };
  /** Records a local change in the value's change history. */
  stampChange?(latest: Value, changed: Value): Value;
}

/** Gives a feature a key of its own. */
export type OpenValue = <Value>(spec: ValueSpec<Value>) => ValueStore<Value>;
