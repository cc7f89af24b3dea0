import { randomUUID } from 'node:crypto';
import { posix } from 'node:path';
import type { FakeDevice } from './fakeDevice';
import { formatFileUri, parseFileUri } from './MemoryFileSystem';
import { createNativeError, defineAsyncMethods } from './nativeCalls';

function createCancellation() {
  return createNativeError('OPERATION_CANCELED', 'user canceled the document picker');
}

/** @react-native-documents/picker: ios/swift, RNDocumentPickerModule.kt and FileOperations.kt. */
export function createDocumentPickerModule(device: FakeDevice) {
  const { fileSystem, directories, user, isIos } = device;
  const bytesByContentUri = new Map<string, Buffer>();
  let pendingAndroidSave;

  function createUniqueDirectory(parent: string) {
    const directory = `${parent}/${randomUUID()}`;
    fileSystem.createDirectory(directory);
    return directory;
  }

  /** iOS copies a file into the app in `import` mode, and gives the original in `open` mode. */
  function createPickedUri({ name, bytes }, mode: string) {
    if (!isIos) {
      const uri = `content://documents/${randomUUID()}`;
      bytesByContentUri.set(uri, bytes);
      return uri;
    }
    const directory = createUniqueDirectory(mode === 'open' ? '/iCloud' : directories.temporary);
    // The Files app stores a slash in a name as a colon.
    const path = `${directory}/${name.replaceAll('/', ':')}`;
    fileSystem.writeFile(path, bytes);
    return formatFileUri(path);
  }

  /** iOS moves the source, even if it is the user's original. */
  function transferPickedFile(uri: string, path: string) {
    if (isIos) {
      fileSystem.moveFile(parseFileUri(uri), path);
      return;
    }
    fileSystem.writeFile(path, bytesByContentUri.get(uri) ?? '');
    if (fileSystem.stat(path).size === 0) {
      throw new Error('No data was copied to the destination file');
    }
  }

  function presentSaveDialog() {
    if (user.saveResult === 'cancelled') {
      throw createCancellation();
    }
  }

  function exportOnIos({ sourceUris, copy }) {
    presentSaveDialog();
    return sourceUris.map(parseFileUri).map(path => {
      const name = posix.basename(path);
      device.savedDocuments.push({ name, bytes: fileSystem.readFile(path) });
      if (!copy) {
        fileSystem.remove(path);
      }
      return { uri: formatFileUri(`/iCloud/${name}`), name, error: null };
    });
  }

  function writeOnAndroid({ uri }) {
    if (!uri || uri !== pendingAndroidSave?.uri) {
      throw createNativeError('EUNSPECIFIED', 'The provided URI is not known');
    }
    const { sourceUris, fileName: name, mimeType } = pendingAndroidSave;
    const bytes = fileSystem.readFile(parseFileUri(sourceUris[0]));
    device.savedDocuments.push({ name, mimeType, bytes });
    const error = bytes.length === 0 ? 'No data was copied to the destination file' : null;
    return [{ uri, name, error }];
  }

  return defineAsyncMethods(device, {
    pick({ mode, type, allowMultiSelection }) {
      // iOS takes uniform type identifiers, and Android takes MIME types.
      if (type.some(identifier => identifier.includes('/') === isIos)) {
        throw new Error(`type "${type}" matches no file on this platform`);
      }
      if (user.pickedDocuments.length === 0) {
        throw createCancellation();
      }
      return user.pickedDocuments.slice(0, allowMultiSelection ? undefined : 1).map(file => ({
        uri: createPickedUri(file, mode),
        name: file.name,
        type: file.mimeType ?? null,
        size: file.bytes.length,
        error: null,
      }));
    },
    keepLocalCopy({ files, destination }) {
      const directory = createUniqueDirectory(
        destination === 'documentDirectory' ? directories.documents : directories.caches,
      );
      return files.map(({ uri, fileName }) => {
        const path = `${directory}/${fileName}`;
        try {
          transferPickedFile(uri, path);
          return { status: 'success', sourceUri: uri, localUri: formatFileUri(path) };
        } catch (error) {
          return { status: 'error', sourceUri: uri, copyError: error.message };
        }
      });
    },
    saveDocument(options) {
      presentSaveDialog();
      pendingAndroidSave = { ...options, uri: `content://documents/${randomUUID()}` };
      return { uri: pendingAndroidSave.uri };
    },
    writeDocuments: isIos ? exportOnIos : writeOnAndroid,
  });
}
