import { readImageSize } from '../../../../test/nativeModules/images';
import {
  describeOnBothPlatforms,
  device,
  nativeModules,
} from '../../../../test/standIns/nativeModules';
import { deviceFileVault } from '../deviceFileVault';
import { devicePdfPageImages } from '../devicePdfPageImages';
import { deviceViewCapture } from '../deviceViewCapture';

const view = {};
const viewTag = 42;
const portraitThenLandscapePdf = '%PDF-1.4 /MediaBox[0 0 612 792] /MediaBox[0 0 792 612] %%EOF';

jest.spyOn(require('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => viewTag);

async function measureImage(path: string) {
  return readImageSize(Buffer.from(await deviceFileVault.readBase64(path), 'base64'));
}

describeOnBothPlatforms(() => {
  describe('view capture', () => {
    test.each([{ format: 'jpg', quality: 0.8 }, { format: 'png' }] as const)(
      'captures to a $format file',
      async format => {
        await deviceViewCapture.capture(view, format);
        expect(device.captures).toMatchObject([
          { options: { ...format, result: 'tmpfile', useRenderInContext: true } },
        ]);
      },
    );

    test("moves the view's image into the vault", async () => {
      device.measureView = tag => (tag === viewTag ? { width: 30, height: 20 } : undefined);
      const path = await deviceViewCapture.capture(view, { format: 'png' });
      expect(await measureImage(path)).toEqual({ width: 30, height: 20 });
    });

    test('releases a capture that cannot be moved', async () => {
      jest.spyOn(nativeModules.ReactNativeFs, 'moveFile').mockRejectedValue(new Error('ENOSPC'));
      await expect(deviceViewCapture.capture(view, { format: 'png' })).rejects.toThrow('ENOSPC');
      expect(device.fileSystem.listFiles()).toEqual([]);
    });
  });

  describe('PDF page images', () => {
    beforeEach(() => deviceFileVault.writeText('sent/a.pdf', portraitThenLandscapePdf));

    test('returns the size of the page at the index', async () => {
      expect(await devicePdfPageImages.render('sent/a.pdf', 1)).toMatchObject({
        width: 2376,
        height: 1836,
      });
    });

    test('moves the image into the vault', async () => {
      const { path } = await devicePdfPageImages.render('sent/a.pdf', 0);
      expect(await measureImage(path)).toEqual({ width: 1836, height: 2376 });
    });

    test('rejects when the page cannot be rendered', async () => {
      await expect(devicePdfPageImages.render('sent/a.pdf', 9)).rejects.toThrow('Page number 9');
    });
  });
});
