import type { FileVault } from '../../../application/ports/FileVault';
import { InsufficientSpaceError } from '../domain/backupErrors';

/** Covers file system overhead, and leaves space for autosave. */
const reservedBytes = 20_000_000;

export async function assertFreeSpace(files: FileVault, byteCount: number): Promise<void> {
  const freeBytes = await files.freeBytes();
  if (byteCount + reservedBytes > freeBytes) {
    throw new InsufficientSpaceError(byteCount + reservedBytes, freeBytes);
  }
}

export const sumSizes = (sizes: number[]): number => sizes.reduce((sum, size) => sum + size, 0);
