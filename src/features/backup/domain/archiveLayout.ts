import type { ArchiveEntry } from '../../../application/ports/Archiver';
import {
  EncryptedBackupError,
  ForeignFileError,
  MultipleBackupsError,
  UnsafePathError,
} from './backupErrors';
import { manifestPaths } from './backupFormat';

/** Some Windows zip tools write backslashes as separators. */
const splitPath = (path: string): string[] =>
  path.split(/[/\\]/).filter(segment => segment !== '' && segment !== '.');

export const normalizeEntryPath = (path: string): string => splitPath(path).join('/');

const isUnsafePath = (path: string): boolean =>
  /^([/\\]|[a-z]:)/i.test(path) || splitPath(path).includes('..');

/**
 * Validates a zip's entries and returns the directory of the manifest, `''` at the top level.
 * Zipping an extracted backup again usually nests it in a directory.
 */
export function findBackupRoot(entries: ArchiveEntry[]): string {
  const unsafeEntry = entries.find(({ path }) => isUnsafePath(path));
  if (unsafeEntry) {
    throw new UnsafePathError(unsafeEntry.path);
  }
  const manifestEntries = entries.filter(({ path }) =>
    manifestPaths.some(name => name === splitPath(path).at(-1)),
  );
  const [root, ...otherRoots] = new Set(
    manifestEntries.map(({ path }) => splitPath(path).slice(0, -1).join('/')),
  );
  if (root === undefined) {
    throw new ForeignFileError();
  }
  if (otherRoots.length > 0) {
    throw new MultipleBackupsError(otherRoots.length + 1);
  }
  if (manifestEntries.every(entry => entry.isEncrypted)) {
    throw new EncryptedBackupError();
  }
  return root;
}
