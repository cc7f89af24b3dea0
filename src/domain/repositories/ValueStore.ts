import type { z } from 'zod';

/** One value under one key. */
export interface ValueStore<Value> {
  get(): Promise<Value>;
  update(change: (latest: Value) => Value): Promise<Value>;
  subscribe(listener: (value: Value) => void): () => void;
}

export interface ValueSpec<Value> {
  key: string;
  /** What an error message calls it. */
  noun: string;
  schema: z.ZodType<Value>;
  blank: Value;
  /** A convenience that the user never typed, so damage reads as blank. */
  disposable?: boolean;
  /** If present, the user may reset a damaged value to `blank` after reading this warning. */
  repairWarning?: string;
}

/** Gives a feature a key of its own. */
export type OpenValue = <Value>(spec: ValueSpec<Value>) => ValueStore<Value>;
