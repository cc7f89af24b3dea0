import { BEST_SPEED, listContents, subscribe, unzip, zip } from 'react-native-zip-archive';
import type { Archiver } from '../../application/ports/Archiver';
import { createExclusiveFile } from './deviceFileVault';
import { toAbsolutePath } from './nativePaths';

async function runWithProgress(
  operation: () => Promise<unknown>,
  onProgress: (fraction: number) => void,
): Promise<void> {
  // Events are not filtered by `filePath`, which is the archive on Android and an entry on iOS.
  const subscription = subscribe(({ progress }) => onProgress(progress));
  try {
    await operation();
  } finally {
    subscription.remove();
  }
}

export const deviceArchiver: Archiver = {
  pack: (directory, zipPath, onProgress) =>
    createExclusiveFile(zipPath, target =>
      // Most of the input is JPEG data, which a higher compression level does not shrink.
      runWithProgress(() => zip(toAbsolutePath(directory), target, BEST_SPEED), onProgress),
    ),
  listEntries: async zipPath => listContents(toAbsolutePath(zipPath)),
  unpack: (zipPath, directory, onProgress) =>
    runWithProgress(() => unzip(toAbsolutePath(zipPath), toAbsolutePath(directory)), onProgress),
};
