import { discardFiles } from '../../../application/keptFiles';
import { temporaryFolder, type FileVault } from '../../../application/ports/FileVault';
import { InsufficientSpaceError } from '../domain/backupErrors';
import { isBackupFilePath } from '../domain/backupFormat';

/** Covers file system overhead, and leaves space for autosave. */
const reservedBytes = 20_000_000;

export const sumSizes = (sizes: number[]): number => sizes.reduce((sum, size) => sum + size, 0);

/**
 * The share sheet leaves a copy of each backup in the cache, which another app may still be reading.
 * Those go only if `byteCount` more bytes do not fit: by default, another backup of their size.
 */
export async function reclaimSpace(files: FileVault, byteCount?: number): Promise<void> {
  const copies = (await files.list(temporaryFolder)).filter(({ path }) => isBackupFilePath(path));
  const requiredBytes = byteCount ?? sumSizes(copies.map(({ bytes }) => bytes));
  if (requiredBytes + reservedBytes > (await files.freeBytes())) {
    await discardFiles(
      files,
      copies.map(({ path }) => path),
    );
  }
}

export async function assertFreeSpace(files: FileVault, byteCount: number): Promise<void> {
  await reclaimSpace(files, byteCount);
  const freeBytes = await files.freeBytes();
  if (byteCount + reservedBytes > freeBytes) {
    throw new InsufficientSpaceError(byteCount + reservedBytes, freeBytes);
  }
}
