import type { FileVault } from '../../../application/ports/FileVault';
import { readRecordFile } from '../../../application/recordFiles';
import { NewerDataError } from '../../../domain/errors';
import { getFormFormat } from '../../../domain/format/valueFormats';
import type { BackupDeps } from './backupDeps';
import type { BackupReader } from './BackupReader';

/** No clean-up or backup looks here. */
const displacedDirectory = 'damaged';

/** Storage faults typically leave zeros, with which no image or PDF starts. */
async function isZeroed(files: FileVault, path: string): Promise<boolean> {
  return /^A*=*$/.test(await files.readBase64(path, { start: 0, length: 48 }));
}

/** A backup copies a damaged file as faithfully as a good one, so a difference alone proves nothing. */
async function shouldReplace(
  { files, catalog }: BackupDeps,
  path: string,
  stagedPath: string,
): Promise<boolean> {
  if ((await files.hashFile(path)) === (await files.hashFile(stagedPath))) {
    return false;
  }
  if (path.startsWith('versions/')) {
    // Two phones can write the same version with different tracking.
    return readRecordFile(files, path, getFormFormat(catalog)).then(
      () => false,
      error => !(error instanceof NewerDataError),
    );
  }
  return (
    (await files.sizeOf(stagedPath)) >= (await files.sizeOf(path)) &&
    !(await isZeroed(files, stagedPath))
  );
}

/** Moves each intact file among `paths` out of the backup, unless the device's copy is as good. */
export async function installFiles(
  deps: BackupDeps,
  reader: BackupReader,
  paths: string[],
): Promise<void> {
  const { files, newId } = deps;
  for (const path of paths) {
    const stagedPath = reader.staging.entries.get(path)?.path;
    if (!stagedPath || !(await reader.isIntact(path))) {
      continue;
    }
    if (await files.exists(path)) {
      const isInstalled = !(await files.exists(stagedPath));
      if (isInstalled || !(await shouldReplace(deps, path, stagedPath))) {
        continue;
      }
      const isTruncated = (await files.sizeOf(path)) < (await files.sizeOf(stagedPath));
      // Otherwise either copy could be the good one, so the device's is kept.
      await (isTruncated || (await isZeroed(files, path))
        ? files.remove(path)
        : files.move(path, `${displacedDirectory}/${newId()}/${path}`));
    }
    await files.move(stagedPath, path);
  }
}
