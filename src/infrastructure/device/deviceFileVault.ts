import * as fs from '@dr.pogodin/react-native-fs';
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import type { FileVault, VaultEntry } from '../../application/ports/FileVault';
import { getParentDirectory, toAbsolutePath, toFileUri } from './nativePaths';

async function assertFileExists(path: string): Promise<void> {
  if (!(await fs.exists(toAbsolutePath(path)))) {
    throw new Error(`ENOENT: path "${path}" does not exist`);
  }
}

async function getFileSize(path: string): Promise<number> {
  return (await fs.stat(toAbsolutePath(path))).size;
}

async function removePath(path: string): Promise<void> {
  const absolutePath = toAbsolutePath(path);
  try {
    await fs.unlink(absolutePath);
  } catch (error) {
    // `unlink` rejects on a missing path, with a different error code on each platform.
    if (await fs.exists(absolutePath)) {
      throw error;
    }
  }
}

/**
 * Runs `write` to create the file at `path`. Rejects if the file exists, which Android would
 * overwrite, and leaves no partial file if `write` fails.
 */
export async function createExclusiveFile(
  path: string,
  write: (absolutePath: string) => Promise<unknown>,
): Promise<void> {
  const absolutePath = toAbsolutePath(path);
  if (await fs.exists(absolutePath)) {
    throw new Error(`EEXIST: path "${path}" already exists`);
  }
  await fs.mkdir(getParentDirectory(absolutePath));
  try {
    await write(absolutePath);
  } catch (error) {
    await removePath(path);
    throw error;
  }
}

async function readBase64Range(path: string, start: number, length: number): Promise<string> {
  // Android rejects a read past the end, and iOS reads to the end when the length is 0.
  const clampedLength = Math.min(length, (await getFileSize(path)) - start);
  return clampedLength > 0 ? fs.read(toAbsolutePath(path), clampedLength, start, 'base64') : '';
}

async function listFilesRecursively(directory: string): Promise<VaultEntry[]> {
  const children = await fs.readDir(toAbsolutePath(directory));
  const files = children
    .filter(child => child.isFile())
    .map(({ name, size }) => ({
      path: `${directory}/${name}`,
      bytes: size,
    }));
  const nestedFiles = await Promise.all(
    children
      .filter(child => child.isDirectory())
      .map(({ name }) => listFilesRecursively(`${directory}/${name}`)),
  );
  return files.concat(nestedFiles.flat());
}

export const deviceFileVault: FileVault = {
  uriOf: async path => {
    await assertFileExists(path);
    return toFileUri(path);
  },
  exists: async path => fs.exists(toAbsolutePath(path)),
  sizeOf: getFileSize,
  hashFile: async path => fs.hash(toAbsolutePath(path), 'sha256'),
  readBase64: async (path, range) =>
    range
      ? readBase64Range(path, range.start, range.length)
      : fs.readFile(toAbsolutePath(path), 'base64'),
  writeBase64: (path, base64) =>
    createExclusiveFile(path, target => fs.writeFile(target, base64, 'base64')),
  appendBase64: async (path, base64) => {
    // `appendFile` would recreate a file that the system evicted from the cache, without its start.
    await assertFileExists(path);
    await fs.appendFile(toAbsolutePath(path), base64, 'base64');
  },
  // The library's own 'utf8' converts byte by byte in JavaScript.
  readText: async path =>
    utf8toStringLoose(fromBase64(await fs.readFile(toAbsolutePath(path), 'base64'))),
  writeText: (path, text) =>
    createExclusiveFile(path, target =>
      fs.writeFile(target, toBase64(utf8fromStringLoose(text)), 'base64'),
    ),
  copy: (from, to) => createExclusiveFile(to, target => fs.copyFile(toAbsolutePath(from), target)),
  move: (from, to) => createExclusiveFile(to, target => fs.moveFile(toAbsolutePath(from), target)),
  remove: removePath,
  list: async directory =>
    (await fs.exists(toAbsolutePath(directory))) ? listFilesRecursively(directory) : [],
  freeBytes: async () => (await fs.getFSInfo()).freeSpace,
};
