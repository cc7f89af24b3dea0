import dayjs from 'dayjs';
import { describeOnBothPlatforms, device } from '../../../../test/standIns/nativeModules';
import { deviceFileVault } from '../deviceFileVault';
import { deviceShareSheet } from '../deviceShareSheet';

const file = { path: 'sent/copy.pdf', name: 'Nº #7 Rev 1.pdf', mimeType: 'application/pdf' };

describeOnBothPlatforms(platform => {
  beforeEach(() => deviceFileVault.writeText(file.path, '%PDF'));

  test('passes the subject and body', async () => {
    await deviceShareSheet.share(file, { subject: 'Subject', body: 'Body' });
    expect(device.shares).toMatchObject([{ subject: 'Subject', body: 'Body' }]);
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
