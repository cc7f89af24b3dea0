import { BEST_SPEED, listContents, subscribe, unzip, zip } from 'react-native-zip-archive';
import type { Archiver } from '../../application/ports/Archiver';
import { createExclusiveFile, deviceFileVault } from './deviceFileVault';
import { toAbsolutePath } from './nativePaths';

const pollIntervalMs = 250;

/** Reports the size of `path`, 0 while it does not exist, until the returned function is called. */
function pollFileSize(path: string, onSize: (byteCount: number) => void): () => void {
  let isPolling = true;
  const timer = setInterval(async () => {
    const byteCount = await deviceFileVault.sizeOf(path).catch(() => 0);
    if (isPolling) {
      onSize(byteCount);
    }
  }, pollIntervalMs);
  return () => {
    isPolling = false;
    clearInterval(timer);
  };
}

export const deviceArchiver: Archiver = {
  pack: async (directory, zipPath, onProgress) => {
    const sources = await deviceFileVault.list(directory);
    const sourceBytes = sources.reduce((sum, { bytes }) => sum + bytes, 0);
    // Android emits one progress event for each top-level entry, so one for all of `images/`. The
    // zip's size is a closer measure, since most of the input is JPEG data, which does not shrink.
    const stopPolling = pollFileSize(zipPath, zipBytes => {
      if (zipBytes < sourceBytes) {
        onProgress(zipBytes / sourceBytes);
      }
    });
    await createExclusiveFile(zipPath, target =>
      zip(toAbsolutePath(directory), target, BEST_SPEED),
    ).finally(stopPolling);
    onProgress(1);
  },
  listEntries: async zipPath => listContents(toAbsolutePath(zipPath)),
  unpack: async (zipPath, directory, onProgress, selection) => {
    // Events are not filtered by `filePath`, which is the archive on Android and an entry on iOS.
    const subscription = subscribe(({ progress }) => onProgress(progress));
    try {
      await unzip(toAbsolutePath(zipPath), toAbsolutePath(directory), { entries: selection });
    } finally {
      subscription.remove();
    }
  },
};
