import { CachesDirectoryPath, readDir, unlink } from '@dr.pogodin/react-native-fs';
import { msg } from '@lingui/core/macro';
import { Linking, Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import {
  photoLongEdge,
  photoQuality,
  type PhotoPick,
  type PhotoSource,
} from '../../application/ports/PhotoSource';
import { LocalizedError } from '../../domain/errors';
import { importNativeFile } from './fileTransfer';
import { waitForModalDismissal } from '../waitForModalDismissal';

const resizeOptions: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: photoLongEdge,
  maxHeight: photoLongEdge,
  quality: photoQuality,
};

/** The picker re-encodes an image unless its size is unlimited and its quality is 1. */
const originalOptions: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: 0,
  maxHeight: 0,
  quality: 1,
};

/** Android's picker leaves a full-size copy of each library photo, with its GPS data, in the cache. */
async function removePickerCopies(): Promise<void> {
  const entries = await readDir(CachesDirectoryPath);
  await Promise.allSettled(
    entries
      .filter(({ name }) => name.startsWith('rn_image_picker_lib_temp_'))
      .map(({ path }) => unlink(path)),
  );
}

async function readPickerResponse(response: ImagePickerResponse): Promise<PhotoPick> {
  if (response.didCancel) {
    return { outcome: 'cancelled' };
  }
  if (response.errorCode === 'permission') {
    return { outcome: 'denied' };
  }
  if (response.errorCode === 'camera_unavailable') {
    return { outcome: 'unavailable' };
  }
  if (response.errorCode) {
    throw response.errorMessage
      ? new Error(response.errorMessage)
      : new LocalizedError(msg`The photo could not be opened.`);
  }
  const assets = response.assets ?? [];
  // A cloud photo that fails to download has a URI, but no file on iOS and an empty one on Android.
  const uris = assets.flatMap(({ uri, fileSize }) => (uri && fileSize ? uri : []));
  const paths = await Promise.all(uris.map(importNativeFile));
  return { outcome: 'picked', paths, failedCount: assets.length - paths.length };
}

export const devicePhotoSource: PhotoSource = {
  fromCamera: async () => {
    // The picker never asks. Without permission it fails on Android and shows black on iOS.
    const status = await request(
      Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA,
    );
    if (status !== RESULTS.GRANTED) {
      return { outcome: status === RESULTS.UNAVAILABLE ? 'unavailable' : 'denied' };
    }
    // iOS's camera supports only full screen, and the library's default is a page sheet.
    const response = await launchCamera({ ...resizeOptions, presentationStyle: 'fullScreen' });
    return readPickerResponse(response);
  },
  // The system's photo picker runs out of process and needs no permission.
  fromLibrary: async (maxCount, { keepOriginal } = {}) => {
    const options = keepOriginal ? originalOptions : resizeOptions;
    const response = await launchImageLibrary({ ...options, selectionLimit: maxCount });
    // On iOS this picker replies during its dismissal. The camera replies after its own.
    await waitForModalDismissal();
    return readPickerResponse(response).finally(removePickerCopies);
  },
  openSettings: () => Linking.openSettings(),
};
