import type { FileReferences, Stores } from '../../application/Core';
import { findKeptPaths } from '../../domain/entities/primitives';
import { DomainError } from '../../domain/errors';
import { deletionKeyPrefix } from './deletionRecords';
import type { Disk } from './Disk';

/** These values grow with the store, and hold no file path. */
const skippedKeyPrefixes = ['forms/', 'changes/', 'search/', 'prices/', deletionKeyPrefix];

/**
 * Finds every file path in a stored value other than `excludedKey`, reading each record once. It
 * searches the other values' raw text, so it also covers quarantined values and keys that features own.
 */
export async function findReferencedFiles(
  disk: Disk,
  {
    formStore,
    projectStore,
    companyStore,
  }: Pick<Stores, 'formStore' | 'projectStore' | 'companyStore'>,
  excludedKey: string,
): Promise<FileReferences> {
  const result = { referencedPaths: new Set<string>(), recordCount: 0, isComplete: true };
  const visitedKeys = new Set([excludedKey]);
  const addPaths = (key: string, text: string): void => {
    visitedKeys.add(key);
    findKeptPaths(text).forEach(path => result.referencedPaths.add(path));
  };
  // Continues after damage, because each read also marks a damaged record in the index.
  const visitRecord = async (key: string, read: Promise<unknown>): Promise<void> => {
    result.recordCount++;
    try {
      addPaths(key, JSON.stringify(await read));
    } catch (error) {
      if (!(error instanceof DomainError)) {
        throw error;
      }
      result.isComplete = false;
    }
  };

  await visitRecord('company', companyStore.get());
  for (const [recordType, store] of Object.entries({ form: formStore, project: projectStore })) {
    for (const { id } of await store.allRows()) {
      await visitRecord(`${recordType}/${id}`, store.get(id));
    }
  }
  const otherKeys = (await disk.port.getAllKeys()).filter(
    key => !visitedKeys.has(key) && !skippedKeyPrefixes.some(prefix => key.startsWith(prefix)),
  );
  await disk.forEachValue(otherKeys, addPaths);
  return result;
}
