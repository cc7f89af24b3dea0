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

/** Returns `null` if `text` is absent or damaged. Throws NewerDataError if its format version is newer. */
export function decodeIfValid<Value>(
  text: string | null,
  format: ValueFormat<Value>,
): Value | null {
  try {
    return text === null ? null : decodeRecord(text, format);
  } catch (error) {
    if (error instanceof DamagedDataError) {
      return null;
    }
    throw error;
  }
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
