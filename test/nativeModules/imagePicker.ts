import { randomUUID } from 'node:crypto';
import type { FakeDevice, PickedPhoto } from './fakeDevice';
import { encodeImage } from './images';
import { formatFileUri } from './MemoryFileSystem';
import { hasCameraPermission } from './permissions';

/** A limit of 0 means no limit. */
function constrainSize({ width, height }: PickedPhoto, { maxWidth, maxHeight }) {
  const scale = Math.min(1, maxWidth / width, maxHeight / height) || 1;
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

/** react-native-image-picker: ImagePickerManager.mm, ImagePickerModuleImpl.java and Utils.java. */
export function createImagePickerModule(device: FakeDevice) {
  const { fileSystem, directories, user, isIos } = device;

  function createPath({ format }: PickedPhoto) {
    const prefix = isIos ? '' : 'rn_image_picker_lib_temp_';
    return `${directories.temporary}/${prefix}${randomUUID()}.${format}`;
  }

  /** Both platforms re-encode a WebP as a JPEG. */
  function getOutputFormat(photo: PickedPhoto, options) {
    const isReencoded = options.quality < 1 || constrainSize(photo, options).width < photo.width;
    return isReencoded && photo.format !== 'png' ? 'jpg' : photo.format;
  }

  /** Neither platform reports a failed download: iOS writes no file, and Android an empty one. */
  function createAsset(photo: PickedPhoto, options) {
    const path = createPath(photo);
    const size = photo.isUnavailable ? { width: 0, height: 0 } : constrainSize(photo, options);
    const asset = { uri: formatFileUri(path), ...size };
    if (photo.isUnavailable && isIos) {
      return asset;
    }
    fileSystem.writeFile(
      path,
      photo.isUnavailable ? '' : encodeImage(getOutputFormat(photo, options), size),
    );
    return { ...asset, fileSize: fileSystem.stat(path).size };
  }

  function buildResponse(photos: PickedPhoto[], options) {
    return photos.length > 0
      ? { assets: photos.map(photo => createAsset(photo, options)) }
      : { didCancel: true };
  }

  function takePhoto(options) {
    if (user.cameraPermission === 'unavailable') {
      return { errorCode: 'camera_unavailable' };
    }
    if (!hasCameraPermission(device)) {
      // iOS shows a black viewfinder, which the user can only cancel.
      return isIos ? { didCancel: true } : { errorCode: 'others', errorMessage: 'No permission' };
    }
    return buildResponse(user.pickedPhotos.slice(0, 1), options);
  }

  function pickPhotos(options) {
    const photos = user.pickedPhotos.slice(0, options.selectionLimit || undefined);
    if (!isIos) {
      // `getOriginalFilePath` makes a second copy of each original and discards its URI.
      photos.forEach(photo => fileSystem.writeFile(createPath(photo), 'original with GPS data'));
    }
    return buildResponse(photos, options);
  }

  const createLauncher = (source, getResponse) => (options, callback) => {
    device.photoPickerLaunches.push({ source, options });
    device.schedule(() => callback(getResponse(options)), 0);
  };

  return {
    launchCamera: createLauncher('camera', takePhoto),
    launchImageLibrary: createLauncher('library', pickPhotos),
  };
}
