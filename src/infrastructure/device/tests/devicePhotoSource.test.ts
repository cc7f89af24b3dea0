import { Linking } from 'react-native';
import { readImageSize } from '../../../../test/nativeModules/images';
import {
  describeOnBothPlatforms,
  device,
  nativeModules,
} from '../../../../test/standIns/nativeModules';
import { deviceFileVault } from '../deviceFileVault';
import { devicePhotoSource } from '../devicePhotoSource';

const expectedOptions = {
  mediaType: 'photo',
  maxWidth: 1600,
  maxHeight: 1600,
  quality: 0.7,
  includeExtra: false,
  saveToPhotos: false,
};

function setCameraReply(reply: object) {
  nativeModules.ImagePicker.launchCamera = (_options, callback) => callback(reply);
}

async function measurePhoto(path: string) {
  return readImageSize(Buffer.from(await deviceFileVault.readBase64(path), 'base64'));
}

describeOnBothPlatforms(platform => {
  test("requests the platform's camera permission", async () => {
    await devicePhotoSource.fromCamera();
    expect(device.permissionRequests).toEqual([`${platform}.permission.CAMERA`]);
  });

  test.each([
    ['denied', 'denied'],
    ['blocked', 'denied'],
    ['unavailable', 'unavailable'],
  ] as const)(
    'reads permission status %s as %s without opening the camera',
    async (status, outcome) => {
      device.user.cameraPermission = status;
      expect(await devicePhotoSource.fromCamera()).toEqual({ outcome });
      expect(device.photoPickerLaunches).toEqual([]);
    },
  );

  test('opens the camera with the resize options', async () => {
    await devicePhotoSource.fromCamera();
    expect(device.photoPickerLaunches[0].options).toMatchObject(expectedOptions);
  });

  test('opens the camera full screen', async () => {
    await devicePhotoSource.fromCamera();
    expect(device.photoPickerLaunches[0].options.presentationStyle).toBe('fullScreen');
  });

  test('opens the library with the resize options and a selection limit', async () => {
    await devicePhotoSource.fromLibrary(4);
    expect(device.photoPickerLaunches[0].options).toMatchObject({
      ...expectedOptions,
      selectionLimit: 4,
    });
  });

  test('with keepOriginal, a 2000 px WebP is not converted to a JPEG', async () => {
    device.user.pickedPhotos = [{ format: 'webp', width: 2000, height: 500 }];
    const { paths } = await devicePhotoSource.fromLibrary(1, { keepOriginal: true });
    expect(atob(await deviceFileVault.readBase64(paths[0])).slice(8, 12)).toBe('WEBP');
  });

  test('requests no permission for the library', async () => {
    await devicePhotoSource.fromLibrary(1);
    expect(device.permissionRequests).toEqual([]);
  });

  test('moves picked photos into the vault in order', async () => {
    device.user.pickedPhotos = [
      { format: 'jpg', width: 4000, height: 3000 },
      { format: 'png', width: 30, height: 40 },
    ];
    const { paths } = await devicePhotoSource.fromLibrary(2);
    expect(await Promise.all(paths.map(measurePhoto))).toEqual([
      { width: 1600, height: 1200 },
      { width: 30, height: 40 },
    ]);
  });

  test('keeps the other photos and counts one that cannot be downloaded', async () => {
    const photo = { format: 'jpg', width: 40, height: 30 } as const;
    device.user.pickedPhotos = [photo, { ...photo, isUnavailable: true }, photo];
    expect(await devicePhotoSource.fromLibrary(3)).toEqual({
      outcome: 'picked',
      paths: [expect.any(String), expect.any(String)],
      failedCount: 1,
    });
  });

  test('leaves no full-size copy of a library photo', async () => {
    const { paths } = await devicePhotoSource.fromLibrary(1);
    expect(device.fileSystem.listFiles()).toEqual([`${device.directories.caches}/${paths[0]}`]);
  });

  test("does not delete another library's cache file", async () => {
    const path = `${device.directories.caches}/thumbnail.jpg`;
    device.fileSystem.writeFile(path, 'page');
    await devicePhotoSource.fromLibrary(1);
    expect(device.fileSystem.exists(path)).toBe(true);
  });

  test('returns a camera photo as a temporary path with its extension', async () => {
    expect(await devicePhotoSource.fromCamera()).toEqual({
      outcome: 'picked',
      paths: [expect.stringMatching(/^tmp\/[\w-]+\.jpg$/)],
      failedCount: 0,
    });
  });

  test.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'permission' }, 'denied'],
    [{ errorCode: 'camera_unavailable' }, 'unavailable'],
  ])('reads the reply %j as %s', async (reply, outcome) => {
    setCameraReply(reply);
    expect(await devicePhotoSource.fromCamera()).toEqual({ outcome });
  });

  test.each([
    [{ errorCode: 'others', errorMessage: 'Unsupported file type' }, 'Unsupported file type'],
    [{ errorCode: 'others' }, 'The photo could not be opened.'],
  ])('rejects on the reply %j', async (reply, expectedMessage) => {
    setCameraReply(reply);
    await expect(devicePhotoSource.fromCamera()).rejects.toThrow(expectedMessage);
  });

  test("opens the app's system settings", async () => {
    await devicePhotoSource.openSettings();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
