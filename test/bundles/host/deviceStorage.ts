import { posix } from 'node:path';
import type { FakeDevice } from '../../nativeModules';
import { readImageSize } from '../../nativeModules/images';
import { parseFileUri } from '../../nativeModules/MemoryFileSystem';
import type { Size } from '../layout/geometry';

/** What survives a restart. The caches and temporary directories do not. */
export interface StorageSnapshot {
  /** AsyncStorage's entries. */
  values: Record<string, string>;
  /** Base64 by path, relative to the documents directory. */
  files: Record<string, string>;
}

export function writeStorage(device: FakeDevice, { values, files }: StorageSnapshot): void {
  Object.entries(values).forEach(([key, value]) => device.getDatabase().set(key, value));
  for (const [relativePath, base64] of Object.entries(files)) {
    const path = posix.join(device.directories.documents, relativePath);
    device.fileSystem.createDirectory(posix.dirname(path));
    device.fileSystem.writeFile(path, Buffer.from(base64, 'base64'));
  }
}

export function readStorage({ getDatabase, fileSystem, directories }: FakeDevice): StorageSnapshot {
  const files = fileSystem
    .listFiles(directories.documents)
    .map(path => [
      posix.relative(directories.documents, path),
      fileSystem.readFile(path).toString('base64'),
    ]);
  return { values: Object.fromEntries(getDatabase()), files: Object.fromEntries(files) };
}

/** Returns `undefined` if the file at `uri` is missing or is not an image. */
export function getImageSize({ fileSystem }: FakeDevice, uri: string): Size | undefined {
  const path = parseFileUri(uri);
  return fileSystem.exists(path) ? readImageSize(fileSystem.readFile(path)) : undefined;
}
