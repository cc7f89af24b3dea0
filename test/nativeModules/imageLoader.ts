import type { FakeDevice } from './fakeDevice';
import { readImageSize } from './images';
import { parseFileUri } from './MemoryFileSystem';
import { createNativeError, defineAsyncMethods } from './nativeCalls';

/** React Native's own module behind `Image.getSize`, which reads the same files. */
export function createImageLoaderModule(device: FakeDevice) {
  return defineAsyncMethods(device, {
    getSize(uri) {
      const size = readImageSize(device.fileSystem.readFile(parseFileUri(uri)));
      if (!size) {
        throw createNativeError('E_GET_SIZE_FAILURE', `Failed to getSize of ${uri}`);
      }
      return device.isIos ? [size.width, size.height] : size;
    },
  });
}
