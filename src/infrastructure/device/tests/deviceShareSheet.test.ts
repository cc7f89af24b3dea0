import dayjs from 'dayjs';
import { existsSync, utimesSync } from 'node:fs';
import { basename, dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { cachesDirectory } from '../../../../test/standIns/nativeFileSystem';
import {
  describeOnBothPlatforms,
  nativeModules,
  readFileUri,
} from '../../../../test/standIns/nativeModules';
import { deviceFileVault } from '../deviceFileVault';
import { deviceShareSheet } from '../deviceShareSheet';

const { RNShare } = nativeModules;
const file = { path: 'sent/copy.pdf', name: 'Nº #7 Rev 1.pdf', mimeType: 'application/pdf' };

describeOnBothPlatforms(platform => {
  function getSharedUri() {
    const [options] = RNShare.open.mock.lastCall;
    return platform === 'ios' ? options.urls[0] : options.url;
  }

  beforeEach(async () => {
    RNShare.open.mockResolvedValue({ success: true, message: '' });
    await deviceFileVault.writeText(file.path, '%PDF');
  });

  test('passes the MIME type, subject and body', async () => {
    await deviceShareSheet.share(file, { subject: 'Subject', body: 'Body' });
    expect(RNShare.open).toHaveBeenCalledWith(
      expect.objectContaining({ type: 'application/pdf', subject: 'Subject', message: 'Body' }),
    );
  });

  test('shares the file under its display name', async () => {
    await deviceShareSheet.share(file);
    expect(basename(fileURLToPath(getSharedUri()))).toBe(file.name);
  });

  test('shares a copy in the cache directory', async () => {
    await deviceShareSheet.share(file);
    expect(fileURLToPath(getSharedUri())).toContain(cachesDirectory);
    expect(readFileUri(getSharedUri())).toBe(await deviceFileVault.readText(file.path));
  });

  test.each([
    { ageHours: 23, exists: true },
    { ageHours: 25, exists: false },
  ])('after a share, a copy $ageHours hours old exists: $exists', async ({ ageHours, exists }) => {
    await deviceShareSheet.share(file);
    const earlierDirectory = dirname(fileURLToPath(getSharedUri()));
    const sharedAt = dayjs().subtract(ageHours, 'hour').unix();
    utimesSync(earlierDirectory, sharedAt, sharedAt);

    await deviceShareSheet.share(file);
    expect(existsSync(earlierDirectory)).toBe(exists);
  });

  test('reads a successful reply as shared', async () => {
    expect(await deviceShareSheet.share(file)).toBe('shared');
  });

  test('reads an unsuccessful reply as dismissed only on iOS', async () => {
    RNShare.open.mockResolvedValue({ success: false, message: '' });
    expect(await deviceShareSheet.share(file)).toBe(platform === 'ios' ? 'dismissed' : 'shared');
  });

  test('rejects when the share sheet fails', async () => {
    RNShare.open.mockRejectedValue(new Error('activityError'));
    await expect(deviceShareSheet.share(file)).rejects.toThrow('activityError');
  });
});
