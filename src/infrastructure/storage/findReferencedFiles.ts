import { findKeptPaths } from '../../domain/entities/primitives';
import type { Disk } from './Disk';

/**
 * Returns every file path that occurs in a stored value other than `excludedKey`. It searches the
 * raw text, so it also covers quarantined values and keys that features own.
 */
export async function findReferencedFiles(disk: Disk, excludedKey: string): Promise<Set<string>> {
  const paths = new Set<string>();
  const keys = (await disk.port.getAllKeys()).filter(key => key !== excludedKey);
  await disk.forEachValue(keys, (_key, text) => {
    findKeptPaths(text).forEach(path => paths.add(path));
  });
  return paths;
}
