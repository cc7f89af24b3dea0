import {
  describeOnBothPlatforms,
  device,
  nativeModules,
  simulatePlatform,
} from '../../../../test/standIns/nativeModules';
import { deviceFileChooser } from '../deviceFileChooser';
import { deviceFileVault } from '../deviceFileVault';

const backup = { path: 'tmp/packed.zip', name: 'Backup 1.zip', mimeType: 'application/zip' };
const pickedZip = { name: 'a.zip', mimeType: 'application/zip', bytes: Buffer.from('picked zip') };

describeOnBothPlatforms(platform => {
  beforeEach(async () => {
    device.user.pickedDocuments = [pickedZip];
    await deviceFileVault.writeText(backup.path, 'backup zip');
  });

  test('open offers zip files', async () => {
    const pick = jest.spyOn(nativeModules.RNDocumentPicker, 'pick');
    await deviceFileChooser.open();
    expect(pick.mock.calls[0][0].type).toContain(
      platform === 'ios' ? 'public.zip-archive' : 'application/zip',
    );
  });

  test('open returns a temporary copy of the picked file', async () => {
    const path = await deviceFileChooser.open();
    expect(path).toMatch(/^tmp\/[\w-]+\.zip$/);
    expect(await deviceFileVault.readText(path!)).toBe('picked zip');
  });

  test('open leaves nothing outside the vault', async () => {
    await deviceFileChooser.open();
    const { caches } = device.directories;
    expect(device.fileSystem.listChildren(caches)).toEqual([`${caches}/tmp`]);
  });

  test('open returns null on cancel', async () => {
    device.user.pickedDocuments = [];
    expect(await deviceFileChooser.open()).toBeNull();
  });

  test('save resolves saved once the file is written', async () => {
    expect(await deviceFileChooser.save(backup)).toBe('saved');
  });

  test('save writes the file under its display name', async () => {
    await deviceFileChooser.save(backup);
    expect(device.savedDocuments).toMatchObject([
      { name: 'Backup 1.zip', bytes: Buffer.from('backup zip') },
    ]);
  });

  test('save leaves the source file in place', async () => {
    await deviceFileChooser.save(backup);
    expect(await deviceFileVault.exists(backup.path)).toBe(true);
  });

  test('a cancelled save leaves no copy in the cache', async () => {
    device.user.saveResult = 'cancelled';
    await deviceFileChooser.save(backup);
    expect(await deviceFileVault.list('tmp/exports')).toEqual([]);
  });

  test('save resolves cancelled on cancel', async () => {
    device.user.saveResult = 'cancelled';
    expect(await deviceFileChooser.save(backup)).toBe('cancelled');
  });
});

describe('only on android', () => {
  simulatePlatform('android');

  test('open rejects when the copy fails', async () => {
    device.user.pickedDocuments = [pickedZip];
    device.fileSystem.availableBytes = 0;
    await expect(deviceFileChooser.open()).rejects.toThrow('ENOSPC');
  });

  test('save rejects when the reply contains an error', async () => {
    await deviceFileVault.writeText(backup.path, '');
    await expect(deviceFileChooser.save(backup)).rejects.toThrow('No data was copied');
  });
});
