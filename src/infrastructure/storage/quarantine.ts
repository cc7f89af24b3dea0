import { z } from 'zod';
import { DamagedDataError } from '../../domain/errors';
import { decodeRecord, type ValueFormat } from '../../domain/format/codec';
import type { Disk, Entries } from './Disk';

const quarantinePrefix = 'damaged/';

/** Returns whether `text` fails validation. Throws NewerDataError if its format version is newer. */
export function isDamagedValue(text: string, format: ValueFormat<unknown>): boolean {
  try {
    decodeRecord(text, format);
    return false;
  } catch (error) {
    if (error instanceof DamagedDataError) {
      return true;
    }
    throw error;
  }
}

/** Throws NewerDataError if `text` is from a newer format version. Damaged text passes. */
export function assertNotNewer(text: string): void {
  isDamagedValue(text, { schema: z.unknown() });
}

/**
 * Call before overwriting `keys`, and write the result in the same transaction: it holds a copy of
 * each damaged value under an unused key. Rejects with NewerDataError if any value is newer.
 */
export async function buildQuarantineEntries(
  disk: Disk,
  keys: string[],
  format: ValueFormat<unknown>,
): Promise<Entries> {
  const damagedEntries: [key: string, text: string][] = [];
  await disk.forEachValue(keys, (key, text) => {
    if (isDamagedValue(text, format)) {
      damagedEntries.push([key, text]);
    }
  });
  if (damagedEntries.length === 0) {
    return {};
  }
  const serialNumber = (await disk.listKeys(quarantinePrefix)).length + 1;
  return Object.fromEntries(
    damagedEntries.map(([key, text]) => [`${quarantinePrefix}${serialNumber}/${key}`, text]),
  );
}
