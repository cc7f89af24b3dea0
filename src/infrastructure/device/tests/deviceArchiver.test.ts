import { DeviceEventEmitter } from 'react-native';
import { cachesDirectory } from '../../../../test/standIns/nativeFileSystem';
import { describeOnBothPlatforms, nativeModules } from '../../../../test/standIns/nativeModules';
import { deviceArchiver } from '../deviceArchiver';
import { deviceFileVault } from '../deviceFileVault';

const { RNZipArchive } = nativeModules;
const absoluteZipPath = `${cachesDirectory}/tmp/a.zip`;
const absoluteStagingPath = `${cachesDirectory}/tmp/staging`;

function emitProgress(progress: number) {
  DeviceEventEmitter.emit('zipArchiveProgressEvent', { progress, filePath: '' });
}

describeOnBothPlatforms(() => {
  test('packs between absolute paths at compression level 1', async () => {
    await deviceArchiver.pack('tmp/staging', 'tmp/a.zip', jest.fn());
    expect(RNZipArchive.zipFolder).toHaveBeenCalledWith(absoluteStagingPath, absoluteZipPath, 1);
  });

  test('does not pack into an existing zip', async () => {
    await deviceFileVault.writeText('tmp/a.zip', 'existing');
    await expect(deviceArchiver.pack('tmp/staging', 'tmp/a.zip', jest.fn())).rejects.toThrow(
      'EEXIST',
    );
  });

  test('lists the entries of a zip', async () => {
    const entries = [{ path: 'a.json', size: 2, isDirectory: false, isEncrypted: false }];
    RNZipArchive.listContents.mockResolvedValueOnce(entries);
    expect(await deviceArchiver.listEntries('tmp/a.zip')).toEqual(entries);
    expect(RNZipArchive.listContents).toHaveBeenCalledWith(absoluteZipPath, 'UTF-8');
  });

  test('unpacks between absolute paths', async () => {
    await deviceArchiver.unpack('tmp/a.zip', 'tmp/staging', jest.fn());
    expect(RNZipArchive.unzip).toHaveBeenCalledWith(
      absoluteZipPath,
      absoluteStagingPath,
      'UTF-8',
      null,
    );
  });

  test('reports progress only while the operation runs', async () => {
    const onProgress = jest.fn();
    RNZipArchive.zipFolder.mockImplementationOnce(async () => emitProgress(0.5));
    await deviceArchiver.pack('tmp/staging', 'tmp/a.zip', onProgress);
    emitProgress(0.9);
    expect(onProgress.mock.calls).toEqual([[0.5]]);
  });

  test('rejects when extraction fails', async () => {
    RNZipArchive.unzip.mockRejectedValueOnce(new Error('Zip headers not found'));
    await expect(deviceArchiver.unpack('tmp/a.zip', 'tmp/staging', jest.fn())).rejects.toThrow(
      'Zip headers not found',
    );
  });
});
