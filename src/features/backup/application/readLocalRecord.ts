import { DamagedDataError, MissingRecordError, NewerDataError } from '../../../domain/errors';

export type LocalRecord<Value> =
  { state: 'readable'; value: Value } | { state: 'missing' | 'damaged' | 'newerFormat' };

/** Converts a store's typed errors to states. I/O errors still reject. */
export async function readLocalRecord<Value>(read: Promise<Value>): Promise<LocalRecord<Value>> {
  try {
    return { state: 'readable', value: await read };
  } catch (error) {
    if (error instanceof MissingRecordError) {
      return { state: 'missing' };
    }
    if (error instanceof DamagedDataError) {
      return { state: 'damaged' };
    }
    if (error instanceof NewerDataError) {
      return { state: 'newerFormat' };
    }
    throw error;
  }
}
