import { randomBytes } from 'node:crypto';
import { describeOnBothPlatforms, device } from '../../../../test/standIns/nativeModules';
import { deviceArchiver } from '../deviceArchiver';
import { deviceFileVault } from '../deviceFileVault';

const packStaging = (onProgress = jest.fn()) =>
  deviceArchiver.pack('tmp/staging', 'tmp/a.zip', onProgress);

describeOnBothPlatforms(() => {
  beforeEach(() => deviceFileVault.writeText('tmp/staging/records/a.json', '{}'));

  test('names entries relative to the packed directory', async () => {
    await packStaging();
    expect(await deviceArchiver.listEntries('tmp/a.zip')).toContainEqual({
      path: 'records/a.json',
      size: 2,
      isDirectory: false,
      isEncrypted: false,
    });
  });

  test('unpacks what it packed', async () => {
    await packStaging();
    await deviceArchiver.unpack('tmp/a.zip', 'tmp/output', jest.fn());
    expect(await deviceFileVault.readText('tmp/output/records/a.json')).toBe('{}');
  });

  test('does not pack into an existing zip', async () => {
    await deviceFileVault.writeText('tmp/a.zip', 'existing');
    await expect(packStaging()).rejects.toThrow('EEXIST');
  });

  describe('packing a directory of photos that take a second each', () => {
    beforeEach(async () => {
      for (let index = 0; index < 10; index++) {
        const base64 = randomBytes(20_000).toString('base64');
        await deviceFileVault.writeBase64(`tmp/staging/images/${index}.jpg`, base64);
      }
      device.zipEntryDurationMs = 1000;
      jest.useFakeTimers();
    });

    afterEach(() => jest.useRealTimers());

    async function recordPackProgress() {
      const fractions = [0];
      await Promise.all([
        packStaging(fraction => fractions.push(fraction)),
        jest.advanceTimersByTimeAsync(20_000),
      ]);
      return fractions;
    }

    test('advances by about a tenth at most', async () => {
      const fractions = await recordPackProgress();
      const increments = fractions.slice(1).map((fraction, index) => fraction - fractions[index]);
      expect(Math.max(...increments)).toBeCloseTo(0.1, 1);
    });

    test('ends at 1', async () => {
      expect((await recordPackProgress()).at(-1)).toBe(1);
    });

    test('leaves no timer running', async () => {
      await recordPackProgress();
      expect(jest.getTimerCount()).toBe(0);
    });
  });

  test('reports the progress of an extraction up to 1', async () => {
    const onProgress = jest.fn();
    await packStaging();
    await deviceArchiver.unpack('tmp/a.zip', 'tmp/output', onProgress);
    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  test("does not report a later extraction's progress", async () => {
    const onProgress = jest.fn();
    await packStaging();
    await deviceArchiver.unpack('tmp/a.zip', 'tmp/first', onProgress);
    onProgress.mockClear();
    await deviceArchiver.unpack('tmp/a.zip', 'tmp/second', jest.fn());
    expect(onProgress).not.toHaveBeenCalled();
  });

  test('rejects the extraction of a file that is not a zip', async () => {
    await deviceFileVault.writeText('tmp/a.zip', 'text');
    await expect(deviceArchiver.unpack('tmp/a.zip', 'tmp/output', jest.fn())).rejects.toThrow(
      'No end of central directory',
    );
  });
});
