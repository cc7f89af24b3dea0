import dayjs from 'dayjs';
import {
  describeOnBothPlatforms,
  device,
  nativeModules,
} from '../../../../test/standIns/nativeModules';
import { deviceFileVault } from '../deviceFileVault';
import { deviceShareSheet } from '../deviceShareSheet';

const file = { path: 'sent/copy.pdf', name: 'Nº #7 Rev 1.pdf', mimeType: 'application/pdf' };

describeOnBothPlatforms(platform => {
  beforeEach(() => deviceFileVault.writeText(file.path, '%PDF'));

  test('passes the body only on Android, where it does not displace the file', async () => {
    await deviceShareSheet.share(file, { subject: 'Subject', body: 'Body' });
    expect(device.shares).toMatchObject([
      { subject: 'Subject', body: platform === 'android' ? 'Body' : undefined },
    ]);
  });

  test('passes the body when the share replaces a mail', async () => {
    await deviceShareSheet.share(file, { subject: 'Subject', body: 'Body', isMailFallback: true });
    expect(device.shares).toMatchObject([{ subject: 'Subject', body: 'Body' }]);
  });

  test('shares several files in order, even under one name', async () => {
    await deviceFileVault.writeText('sent/other.pdf', 'other');
    await deviceShareSheet.share(file, { additionalFiles: [{ ...file, path: 'sent/other.pdf' }] });
    expect(device.shares[0].attachments).toEqual([
      { name: file.name, bytes: Buffer.from('%PDF') },
      { name: file.name, bytes: Buffer.from('other') },
    ]);
  });

  test('reads no file into JavaScript', async () => {
    const readFile = jest.spyOn(nativeModules.ReactNativeFs, 'readFile');
    await deviceShareSheet.share(file, { additionalFiles: [file] });
    expect(readFile).not.toHaveBeenCalled();
  });

  test('replaces the slashes in a display name', async () => {
    await deviceShareSheet.share({ ...file, name: 'Duct 3/4 to 1/2.pdf' });
    expect(device.shares[0].attachments[0].name).toBe('Duct 3-4 to 1-2.pdf');
  });

  test('shares a permanent file under its display name', async () => {
    await deviceShareSheet.share(file);
    expect(device.shares[0].attachments).toEqual([{ name: file.name, bytes: Buffer.from('%PDF') }]);
  });

  test.each([
    { ageHours: 23, exists: true },
    { ageHours: 25, exists: false },
  ])('after a share, a copy $ageHours hours old exists: $exists', async ({ ageHours, exists }) => {
    await deviceShareSheet.share(file);
    const { fileSystem, directories } = device;
    const [earlierDirectory] = fileSystem.listChildren(`${directories.caches}/tmp/exports`);
    fileSystem.setModifiedTime(earlierDirectory, dayjs().subtract(ageHours, 'hour').valueOf());

    await deviceShareSheet.share(file);
    expect(fileSystem.exists(earlierDirectory)).toBe(exists);
  });

  test('reads a successful reply as shared', async () => {
    expect(await deviceShareSheet.share(file)).toBe('shared');
  });

  test('reads an unsuccessful reply as dismissed only on iOS', async () => {
    device.user.shareResult = 'dismissed';
    expect(await deviceShareSheet.share(file)).toBe(platform === 'ios' ? 'dismissed' : 'shared');
  });

  test('rejects when the share sheet fails', async () => {
    device.user.shareResult = 'failed';
    await expect(deviceShareSheet.share(file)).rejects.toMatchObject({ code: 'error' });
  });
});
