import { msg } from '@lingui/core/macro';
import type { Core } from '../../../application/Core';
import { hasZipSignature } from '../../../application/hasZipSignature';
import type { ArchiveEntry } from '../../../application/ports/Archiver';
import { findBackupRoot } from '../domain/archiveLayout';
import { DamagedBackupError, ForeignFileError } from '../domain/backupErrors';
import { assertFreeSpace, sumSizes } from './assertFreeSpace';
import type { ProgressListener } from './progress';
import { salvageEntries } from './salvageEntries';
import { StagingDirectory } from './StagingDirectory';

type ExtractDeps = Pick<Core, 'files' | 'archiver' | 'newId'>;

async function listZipEntries(
  { files, archiver }: ExtractDeps,
  zipPath: string,
): Promise<ArchiveEntry[]> {
  try {
    return await archiver.listEntries(zipPath);
  } catch {
    throw (await hasZipSignature(files, zipPath))
      ? new DamagedBackupError(msg`This backup is damaged: the zip is incomplete.`)
      : new ForeignFileError();
  }
}

/** Checks a zip's paths and declared size, then extracts it to `directory`. */
export async function extractBackup(
  deps: ExtractDeps,
  zipPath: string,
  directory: string,
  onProgress: ProgressListener,
): Promise<StagingDirectory> {
  const { files, archiver } = deps;
  const entries = await listZipEntries(deps, zipPath);
  const root = findBackupRoot(entries);
  // Images and PDFs are moved out of the staging directory, but records are copied to the store.
  const requiredBytes = sumSizes(
    entries.map(({ path, size }) => (path.endsWith('.json') ? 2 * size : size)),
  );
  await assertFreeSpace(files, requiredBytes);
  try {
    await archiver.unpack(zipPath, directory, onProgress);
  } catch {
    // The library reports a full disk and corrupt data with the same error code.
    await assertFreeSpace(files, 0);
    await salvageEntries(deps, zipPath, directory, entries);
  }
  return StagingDirectory.open(deps, directory, root);
}
