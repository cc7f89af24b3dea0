import type { Stores } from '../../application/Core';
import { findKeptPaths } from '../../domain/entities/primitives';
import { DomainError, MissingRecordError } from '../../domain/errors';
import type {
  RecordScan,
  ScanRequest,
  ScanStep,
} from '../../domain/repositories/FileReferenceScan';
import type { RecordStore } from '../../domain/repositories/RecordStore';
import { deletionKeyPrefix } from './deletionRecords';
import type { Disk } from './Disk';

type Collection = RecordStore<unknown, { id: string }>;

const recordTypes = ['form', 'project'] as const;

/** These values grow with the store, and hold no file path. */
const skippedKeyPrefixes = ['forms/', 'changes/', 'search/', 'prices/', deletionKeyPrefix];

async function listPendingRecords(
  store: Collection,
  scan: RecordScan | undefined,
): Promise<RecordScan> {
  const changeCursor = await store.getChangeCursor();
  // If part of the change log is lost, any record may have changed.
  const records = (scan && (await store.listChanges(scan.changeCursor))) ?? (await store.allRows());
  return {
    changeCursor,
    pendingIds: [...new Set([...(scan?.pendingIds ?? []), ...records.map(({ id }) => id)])],
  };
}

/** Quarantined values, records that no index lists, and keys that features own. */
async function listOtherKeys(
  disk: Disk,
  stores: Record<string, Collection>,
  excludedKey: string,
): Promise<string[]> {
  const keys = new Set(await disk.port.getAllKeys());
  keys.delete(excludedKey);
  for (const [recordType, store] of Object.entries(stores)) {
    (await store.allRows()).forEach(({ id }) => keys.delete(`${recordType}/${id}`));
  }
  return [...keys].filter(key => !skippedKeyPrefixes.some(prefix => key.startsWith(prefix)));
}

/** Reads the next forms and projects. After the last one, it searches the text of every other value. */
export async function scanFileReferences(
  disk: Disk,
  {
    formStore,
    projectStore,
    companyStore,
  }: Pick<Stores, 'formStore' | 'projectStore' | 'companyStore'>,
  { position: lastPosition, maxRecordCount, excludedKey }: ScanRequest,
): Promise<ScanStep> {
  const stores = { form: formStore, project: projectStore };
  const step = { referencedPaths: new Set<string>(), hasUnreadableRecord: false };
  const addPaths = (text: string): void =>
    findKeptPaths(text).forEach(path => step.referencedPaths.add(path));
  // Continues after damage, because each read also marks a damaged record in the index.
  const visitRecord = async (read: Promise<unknown>): Promise<void> => {
    try {
      addPaths(JSON.stringify(await read));
    } catch (error) {
      if (!(error instanceof DomainError)) {
        throw error;
      }
      // A missing record was deleted during the scan.
      step.hasUnreadableRecord ||= !(error instanceof MissingRecordError);
    }
  };

  const position = {
    form: await listPendingRecords(formStore, lastPosition?.form),
    project: await listPendingRecords(projectStore, lastPosition?.project),
  };
  let remainingCount = maxRecordCount;
  for (const recordType of recordTypes) {
    const ids = position[recordType].pendingIds.splice(0, remainingCount);
    remainingCount -= ids.length;
    for (const id of ids) {
      await visitRecord(stores[recordType].get(id));
    }
  }
  if (recordTypes.some(recordType => position[recordType].pendingIds.length > 0)) {
    return { ...step, position };
  }

  await visitRecord(companyStore.get());
  await disk.forEachValue(await listOtherKeys(disk, stores, excludedKey), (_key, text) =>
    addPaths(text),
  );
  return { ...step, position: null };
}
