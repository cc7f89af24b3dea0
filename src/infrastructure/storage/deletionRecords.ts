import { deletionRecordSchema, type DeletionRecord } from '../../domain/entities/DeletionRecord';
import { serializeRecord } from '../../domain/format/codec';
import { tombstone, type CollectionSpec } from './CollectionSpec';
import type { Disk, Entries } from './Disk';
import { decodeIfValid } from './quarantine';

const deletionFormat = { schema: deletionRecordSchema };
const unreadableDeletion: DeletionRecord = { versionVector: {}, retiredRevisions: [] };

export const deletionKeyPrefix = 'deleted/';

export async function readDeletionRecord(
  disk: Disk,
  recordKey: string,
): Promise<DeletionRecord | null> {
  return decodeIfValid(await disk.read(deletionKeyPrefix + recordKey), deletionFormat);
}

/** The entries that delete the record at `recordKey`. Rejects with NewerDataError if it is newer. */
export async function buildDeletionEntries<Item>(
  disk: Disk,
  recordKey: string,
  spec: CollectionSpec<Item, unknown>,
): Promise<Entries> {
  const entries = { [recordKey]: tombstone };
  await disk.forEachValue([recordKey], (_key, text) => {
    const item = decodeIfValid(text, spec);
    entries[deletionKeyPrefix + recordKey] = serializeRecord(
      item ? spec.buildDeletionRecord(item) : unreadableDeletion,
    );
  });
  return entries;
}
