import {
  describeOnBothPlatforms,
  nativeModules,
  writeNativeFile,
} from '../../../../test/standIns/nativeModules';
import { Linking } from 'react-native';
import { request } from 'react-native-permissions';
import { deviceFileVault } from '../deviceFileVault';
import { devicePhotoSource } from '../devicePhotoSource';

const { launchCamera, launchImageLibrary } = nativeModules.ImagePicker;
const expectedOptions = {
  mediaType: 'photo',
  maxWidth: 1600,
  maxHeight: 1600,
  quality: 0.7,
  includeExtra: false,
  saveToPhotos: false,
};

function setPickerReply(reply: object) {
  launchCamera.mockImplementation((_options, callback) => callback(reply));
  launchImageLibrary.mockImplementation((_options, callback) => callback(reply));
}

describeOnBothPlatforms(platform => {
  beforeEach(() => {
    jest.mocked(request).mockResolvedValue('granted');
    setPickerReply({ didCancel: true });
  });

  test("requests the platform's camera permission", async () => {
    await devicePhotoSource.fromCamera();
    expect(request).toHaveBeenCalledWith(`${platform}.permission.CAMERA`);
  });

  test.each([
    ['denied', 'denied'],
    ['blocked', 'denied'],
    ['unavailable', 'unavailable'],
  ] as const)(
    'reads permission status %s as %s without opening the camera',
    async (status, outcome) => {
      jest.mocked(request).mockResolvedValue(status);
      expect(await devicePhotoSource.fromCamera()).toEqual({ outcome });
      expect(launchCamera).not.toHaveBeenCalled();
    },
  );

  test('opens the camera with the resize options', async () => {
    await devicePhotoSource.fromCamera();
    expect(launchCamera.mock.calls[0][0]).toMatchObject(expectedOptions);
  });

  test('opens the library with the resize options and a selection limit', async () => {
    await devicePhotoSource.fromLibrary(4);
    expect(launchImageLibrary.mock.calls[0][0]).toMatchObject({
      ...expectedOptions,
      selectionLimit: 4,
    });
  });

  test('requests no permission for the library', async () => {
    await devicePhotoSource.fromLibrary(1);
    expect(request).not.toHaveBeenCalled();
  });

  test('moves picked photos into the vault in order', async () => {
    setPickerReply({
      assets: [
        { uri: writeNativeFile('b.jpg', 'first') },
        { uri: writeNativeFile('a.png', 'second') },
      ],
    });
    const { paths } = await devicePhotoSource.fromLibrary(2);
    expect(await Promise.all(paths.map(deviceFileVault.readText))).toEqual(['first', 'second']);
  });

  test('returns a camera photo as a temporary path with its extension', async () => {
    setPickerReply({ assets: [{ uri: writeNativeFile('photo.jpg', 'photo') }] });
    expect(await devicePhotoSource.fromCamera()).toEqual({
      outcome: 'picked',
      paths: [expect.stringMatching(/^tmp\/[\w-]+\.jpg$/)],
    });
  });

  test.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'permission' }, 'denied'],
    [{ errorCode: 'camera_unavailable' }, 'unavailable'],
  ])('reads the reply %j as %s', async (reply, outcome) => {
    setPickerReply(reply);
    expect(await devicePhotoSource.fromCamera()).toEqual({ outcome });
  });

  test.each([
    [{ errorCode: 'others', errorMessage: 'Unsupported file type' }, 'Unsupported file type'],
    [{ errorCode: 'others' }, 'The photo could not be opened.'],
  ])('rejects on the reply %j', async (reply, expectedMessage) => {
    setPickerReply(reply);
    await expect(devicePhotoSource.fromLibrary(1)).rejects.toThrow(expectedMessage);
  });

  test("opens the app's system settings", async () => {
    await devicePhotoSource.openSettings();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
