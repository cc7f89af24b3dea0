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
import { importNativeFile } from './fileTransfer';
import { waitForModalDismissal } from '../waitForModalDismissal';

const resizeOptions: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: photoLongEdge,
  maxHeight: photoLongEdge,
  quality: photoQuality,
};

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
    throw new Error(response.errorMessage ?? 'The photo could not be opened.');
  }
  const uris = (response.assets ?? []).flatMap(({ uri }) => uri ?? []);
  return { outcome: 'picked', paths: await Promise.all(uris.map(importNativeFile)) };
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
    return readPickerResponse(await launchCamera(resizeOptions));
  },
  // The system's photo picker runs out of process and needs no permission.
  fromLibrary: async maxCount => {
    const response = await launchImageLibrary({ ...resizeOptions, selectionLimit: maxCount });
    // On iOS this picker replies during its dismissal. The camera replies after its own.
    await waitForModalDismissal();
    return readPickerResponse(response);
  },
  openSettings: () => Linking.openSettings(),
};
