import { Zip, ZipDeflate } from 'fflate';
import { posix } from 'node:path';
import {
  computeCrc,
  readZipDirectory,
  readZipEntry,
  selectZipEntries,
} from '../../dev/standIns/zipDirectory';
import type { FakeDevice } from './fakeDevice';
import { createNativeError, defineAsyncMethods, waitForNativeThread } from './nativeCalls';

/** react-native-zip-archive: RNZipArchive.mm and RNZipArchiveModule.java. */
export function createZipArchiveModule(device: FakeDevice) {
  const { fileSystem, isIos } = device;
  let listenerCount = 0;

  function emitProgress(progress: number, zipPath: string, entryName = '') {
    if (!isIos || listenerCount > 0) {
      const filePath = isIos ? entryName : zipPath;
      device.emitEvent('zipArchiveProgressEvent', { progress, filePath });
    }
  }

  function listWithDirectories(path: string): string[] {
    return fileSystem.stat(path).isDirectory
      ? [`${path}/`, ...fileSystem.listChildren(path).flatMap(listWithDirectories)]
      : [path];
  }

  /**
   * Groups paths by the progress event that follows them. iOS reports each file. Android reports
   * each direct child of `directory`, and also writes an entry for each directory.
   */
  function groupByProgressEvent(directory: string) {
    return isIos
      ? fileSystem.listFiles(directory).map(path => [path])
      : fileSystem.listChildren(directory).map(listWithDirectories);
  }

  async function zipFolder(directory: string, zipPath: string, level: number) {
    const groups = groupByProgressEvent(directory);
    const pendingChunks: Uint8Array[] = [];
    const zip = new Zip((_error, chunk) => pendingChunks.push(chunk));
    const flushChunks = () =>
      fileSystem.appendFile(zipPath, Buffer.concat(pendingChunks.splice(0)));
    emitProgress(0, zipPath);
    for (const [index, paths] of groups.entries()) {
      for (const path of paths) {
        await waitForNativeThread(device, device.zipEntryDurationMs);
        const entry = new ZipDeflate(path.slice(directory.length + 1), level < 0 ? {} : { level });
        zip.add(entry);
        entry.push(path.endsWith('/') ? new Uint8Array() : fileSystem.readFile(path), true);
        flushChunks();
      }
      emitProgress((index + 1) / groups.length, zipPath);
    }
    zip.end();
    flushChunks();
    emitProgress(1, zipPath);
    return zipPath;
  }

  function extractEntry({ path: name, crc, isDirectory, isEncrypted }, bytes, directory: string) {
    const path = posix.join(directory, isIos ? name : name.replaceAll('\\', '/'));
    if (!path.startsWith(`${directory}/`)) {
      throw createNativeError('ERR_UNSAFE_PATH', `Entry "${name}" is outside "${directory}"`);
    }
    if (isDirectory) {
      return;
    }
    fileSystem.createDirectory(posix.dirname(path));
    fileSystem.writeFile(path, bytes);
    if (isEncrypted || computeCrc(bytes) !== crc) {
      throw createNativeError('ERR_CORRUPT_ARCHIVE', `Entry "${name}" is encrypted or corrupt`);
    }
  }

  function unzip(zipPath: string, directory: string, _charset: string, selection: string[] | null) {
    const zip = fileSystem.readFile(zipPath);
    const entries = selectZipEntries(readZipDirectory(zip), selection);
    const totalBytes = entries.reduce((sum, { size }) => sum + size, 0) || 1;
    let extractedBytes = 0;
    fileSystem.createDirectory(directory);
    emitProgress(0, zipPath);
    for (const entry of entries) {
      extractEntry(entry, readZipEntry(zip, entry), directory);
      extractedBytes += entry.size;
      emitProgress(extractedBytes / totalBytes, zipPath, entry.path);
    }
    emitProgress(1, zipPath);
    return directory;
  }

  function listContents(zipPath: string) {
    return readZipDirectory(fileSystem.readFile(zipPath)).map(
      ({ path, size, isDirectory, isEncrypted }) => ({ path, size, isDirectory, isEncrypted }),
    );
  }

  return {
    addListener() {
      listenerCount++;
    },
    removeListeners(count: number) {
      listenerCount -= count;
    },
    ...defineAsyncMethods(device, { zipFolder, unzip, listContents }),
  };
}
