import { posix } from 'node:path';
import type { FakeDevice } from './fakeDevice';
import { parseFileUri } from './MemoryFileSystem';
import { createNativeError, defineAsyncMethods } from './nativeCalls';

/** Quick Look goes by the extension, and Android's intent resolution by the MIME type. */
const viewableTypes = { '.pdf': 'application/pdf', '.jpg': 'image/jpeg', '.txt': 'text/plain' };

/** @react-native-documents/viewer: RNDocumentViewer.mm and RNDocumentViewerModule.kt. */
export function createDocumentViewerModule(device: FakeDevice) {
  const { fileSystem, directories, isIos } = device;

  return defineAsyncMethods(device, {
    viewDocument(uri, permissions, mimeType) {
      // Both platforms decode anything but a URI as a bookmark.
      const path = parseFileUri(uri);
      const providerRoots = [directories.documents, directories.caches];
      if (!isIos && !providerRoots.some(root => path.startsWith(`${root}/`))) {
        throw createNativeError('RNDocumentViewer:viewDocument', `No root contains "${path}"`);
      }
      const isViewable = isIos
        ? posix.extname(path).toLowerCase() in viewableTypes && fileSystem.exists(path)
        : Object.values(viewableTypes).includes(mimeType);
      if (!isViewable) {
        throw createNativeError('UNABLE_TO_OPEN_FILE_TYPE', `No viewer for "${path}"`);
      }
      device.viewedDocuments.push({
        name: posix.basename(path),
        bytes: fileSystem.readFile(path),
        permissions,
      });
      return null;
    },
  });
}
