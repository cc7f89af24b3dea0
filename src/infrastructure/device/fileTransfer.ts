import { moveFile, readDir, unlink } from '@dr.pogodin/react-native-fs';
import dayjs from 'dayjs';
import { v4 as uuid } from 'uuid';
import { temporaryPath } from '../../application/keptFiles';
import { temporaryFolder } from '../../application/ports/FileVault';
import { createExclusiveFile, deviceFileVault } from './deviceFileVault';
import { parseNativeLocation, toAbsolutePath, toFileUri } from './nativePaths';

const exportDirectory = `${temporaryFolder}/exports`;

/** Moves a file that a native library wrote into the vault, and returns its temporary path. */
export async function importNativeFile(location: string): Promise<string> {
  const source = parseNativeLocation(location);
  // iOS's image loader appends ".png" to a path that has no extension.
  const extension = /\.(\w+)$/.exec(source)?.[1] ?? 'bin';
  const path = temporaryPath({ newId: uuid }, extension);
  await createExclusiveFile(path, target => moveFile(source, target));
  return path;
}

/** A receiving app may read an export after the share sheet closes, so exports last for a day. */
async function removeExpiredExports(): Promise<void> {
  const cutoff = dayjs().subtract(24, 'hour');
  const directories = await readDir(toAbsolutePath(exportDirectory));
  await Promise.allSettled(
    directories.filter(({ mtime }) => cutoff.isAfter(mtime)).map(({ path }) => unlink(path)),
  );
}

/**
 * Copies a vault file to the cache under `fileName`, and returns the copy's URI. Other apps show
 * the name on disk, and react-native-share's Android file provider serves only the cache.
 */
export async function exportNamedCopy(path: string, fileName: string): Promise<string> {
  const copyPath = `${exportDirectory}/${uuid()}/${fileName.replaceAll('/', '-')}`;
  await deviceFileVault.copy(path, copyPath);
  await removeExpiredExports();
  return toFileUri(copyPath);
}
