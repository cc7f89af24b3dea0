import type { ArchiveEntry } from '../../../application/ports/Archiver';
import {
  EncryptedBackupError,
  ForeignFileError,
  MultipleBackupsError,
  UnsafePathError,
} from './backupErrors';
import { manifestPath } from './backupFormat';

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
  const [root, ...otherRoots] = entries
    .map(({ path }) => splitPath(path))
    .filter(segments => segments.at(-1) === manifestPath)
    .map(segments => segments.slice(0, -1).join('/'));
  if (root === undefined) {
    throw new ForeignFileError();
  }
  if (otherRoots.length > 0) {
    throw new MultipleBackupsError(otherRoots.length + 1);
  }
  if (entries.some(entry => entry.isEncrypted)) {
    throw new EncryptedBackupError();
  }
  return root;
}
