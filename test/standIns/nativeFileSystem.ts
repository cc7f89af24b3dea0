import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Platform } from 'react-native';

/** The space makes a missing percent-encoding or percent-decoding step fail. */
export const sandboxDirectory = fs.mkdtempSync(join(tmpdir(), 'triplicate sandbox-'));
export const documentsDirectory = join(sandboxDirectory, 'Documents');
export const cachesDirectory = join(sandboxDirectory, 'Caches');

export function removeSandbox() {
  fs.rmSync(sandboxDirectory, { recursive: true, force: true });
}

function statPath(path: string) {
  const stats = fs.statSync(path);
  const type = stats.isDirectory() ? 'directory' : 'file';
  return { path, type, size: stats.size, mtime: stats.mtimeMs / 1000 };
}

function copyPath(from: string, to: string) {
  fs.copyFileSync(from, to, Platform.OS === 'ios' ? fs.constants.COPYFILE_EXCL : 0);
}

/** react-native-fs's native module over a temporary directory, with each platform's differences. */
export const nativeFileSystem = {
  getConstants: () => ({
    DocumentDirectoryPath: documentsDirectory,
    CachesDirectoryPath: cachesDirectory,
    FileTypeRegular: 'file',
    FileTypeDirectory: 'directory',
  }),
  exists: async (path: string) => fs.existsSync(path),
  stat: async (path: string) => statPath(path),
  mkdir: async (path: string) => fs.mkdirSync(path, { recursive: true }),
  readDir: async (path: string) =>
    fs.readdirSync(path).map(name => ({ name, ...statPath(join(path, name)) })),
  readFile: async (path: string) => fs.readFileSync(path, 'base64'),
  read: async (path: string, length: number, position: number) => {
    const bytes = fs.readFileSync(path);
    if (Platform.OS === 'android' && length > 0 && position >= bytes.length) {
      throw new Error(`position ${position} is past the end of the file`);
    }
    const end = Platform.OS === 'ios' && length <= 0 ? bytes.length : position + length;
    return bytes.subarray(position, end).toString('base64');
  },
  writeFile: async (path: string, base64: string) => fs.writeFileSync(path, base64, 'base64'),
  appendFile: async (path: string, base64: string) => fs.appendFileSync(path, base64, 'base64'),
  copyFile: async (from: string, to: string) => copyPath(from, to),
  moveFile: async (from: string, to: string) => {
    copyPath(from, to);
    fs.rmSync(from);
  },
  unlink: async (path: string) => fs.rmSync(path, { recursive: true }),
  getFSInfo: async () => ({ totalSpace: 64e9, freeSpace: 5e9, freeSpaceEx: 9e9 }),
};
