import { createHash } from 'node:crypto';
import { posix } from 'node:path';
import type { FakeDevice } from './fakeDevice';
import { createNativeError, defineAsyncMethods } from './nativeCalls';
import { isPatchApplied } from './patches';

const iosSourcePath = '@dr.pogodin/react-native-fs/ios/ReactNativeFs.mm';
const hashAlgorithms = ['md5', 'sha1', 'sha224', 'sha256', 'sha384', 'sha512'];

/** @dr.pogodin/react-native-fs: ReactNativeFs.mm and ReactNativeFsModule.kt. */
export function createFileSystemModule(device: FakeDevice) {
  const { fileSystem, directories, isIos } = device;

  function statPath(path: string) {
    const { size, modifiedAtMs, isDirectory } = fileSystem.stat(path);
    const seconds = modifiedAtMs / 1000;
    return { size, ctime: seconds, mtime: seconds, type: isDirectory ? 'directory' : 'file' };
  }

  /** Android overwrites the target of a copy or move. */
  function assertTargetIsAllowed(path: string) {
    if (isIos && fileSystem.exists(path)) {
      throw createNativeError('NSCocoaErrorDomain:516', `An item already exists at "${path}"`);
    }
  }

  function getFreeSpace() {
    const omitsPurgeableSpace =
      isIos && !isPatchApplied(iosSourcePath, 'NSURLVolumeAvailableCapacityForImportantUsageKey');
    return fileSystem.availableBytes - (omitsPurgeableSpace ? fileSystem.purgeableBytes : 0);
  }

  return {
    getConstants: () => ({
      DocumentDirectoryPath: directories.documents,
      CachesDirectoryPath: directories.caches,
      TemporaryDirectoryPath: isIos ? `${directories.temporary}/` : directories.temporary,
      FileTypeRegular: 'file',
      FileTypeDirectory: 'directory',
    }),
    ...defineAsyncMethods(device, {
      exists: path => fileSystem.exists(path),
      stat: statPath,
      mkdir: path => fileSystem.createDirectory(path),
      readDir: directory =>
        fileSystem
          .listChildren(directory)
          .map(path => ({ path, name: posix.basename(path), ...statPath(path) })),
      readFile: path => fileSystem.readFile(path).toString('base64'),
      read(path, length, position) {
        const bytes = fileSystem.readFile(path);
        if (!isIos && length > 0 && position >= bytes.length) {
          throw createNativeError('RNFS', `position ${position} is past the end of "${path}"`);
        }
        const end = isIos && length <= 0 ? bytes.length : position + length;
        return bytes.subarray(position, end).toString('base64');
      },
      hash(path, algorithm) {
        if (!hashAlgorithms.includes(algorithm)) {
          throw createNativeError('RNFS', `Invalid hash algorithm "${algorithm}"`);
        }
        return createHash(algorithm).update(fileSystem.readFile(path)).digest('hex');
      },
      writeFile: (path, base64) => fileSystem.writeFile(path, Buffer.from(base64, 'base64')),
      appendFile: (path, base64) => fileSystem.appendFile(path, Buffer.from(base64, 'base64')),
      copyFile(from, to) {
        assertTargetIsAllowed(to);
        fileSystem.writeFile(to, fileSystem.readFile(from));
      },
      moveFile(from, to) {
        assertTargetIsAllowed(to);
        fileSystem.moveFile(from, to);
      },
      unlink: path => fileSystem.remove(path),
      getFSInfo: () => ({ totalSpace: 64e9, freeSpace: getFreeSpace() }),
    }),
  };
}
