import { randomUUID } from 'node:crypto';
import { posix } from 'node:path';
import type { FakeDevice } from './fakeDevice';
import { encodeImage } from './images';
import { formatFileUri, parseFileUri } from './MemoryFileSystem';
import { createNativeError, defineAsyncMethods } from './nativeCalls';

/** react-native-view-shot: RNViewShot.mm and RNViewShotModule.java. */
export function createViewShotModule(device: FakeDevice) {
  const { fileSystem, directories, isIos } = device;
  const directory = isIos ? `${directories.temporary}/ReactNative` : directories.caches;

  return {
    releaseCapture(location: string) {
      const path = isIos ? location : parseFileUri(location);
      if (posix.dirname(path) === directory && fileSystem.exists(path)) {
        fileSystem.remove(path);
      }
    },
    ...defineAsyncMethods(device, {
      /** Resolves a bare path on iOS and a URI on Android. */
      captureRef(tag, options) {
        const size = device.measureView(tag);
        if (!size) {
          throw createNativeError('EUNSPECIFIED', `No view found with reactTag: ${tag}`);
        }
        if (!(size.width >= 1 && size.height >= 1)) {
          throw createNativeError('EUNSPECIFIED', `View ${tag} is ${size.width}x${size.height}`);
        }
        const path = `${directory}/${randomUUID()}.${options.format}`;
        fileSystem.createDirectory(directory);
        fileSystem.writeFile(path, encodeImage(options.format, size));
        device.captures.push({ ...size, options });
        return isIos ? path : formatFileUri(path);
      },
    }),
  };
}
