import { fileURLToPath } from 'node:url';
import {
  describeOnBothPlatforms,
  nativeModules,
  writeNativeFile,
} from '../../../../test/standIns/nativeModules';
import { deviceFileVault } from '../deviceFileVault';
import { devicePdfPageImages } from '../devicePdfPageImages';
import { deviceViewCapture } from '../deviceViewCapture';

const { PdfThumbnail, RNViewShot } = nativeModules;
const view = {};
const viewTag = 42;

jest.spyOn(require('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => viewTag);

describeOnBothPlatforms(platform => {
  describe('view capture', () => {
    let location: string;

    beforeEach(() => {
      const uri = writeNativeFile('snapshot.jpg', 'pixels');
      location = platform === 'ios' ? fileURLToPath(uri) : uri;
      RNViewShot.captureRef.mockResolvedValue(location);
    });

    test.each([{ format: 'jpg', quality: 0.8 }, { format: 'png' }] as const)(
      'captures to a $format file',
      async format => {
        await deviceViewCapture.capture(view, format);
        expect(RNViewShot.captureRef).toHaveBeenCalledWith(
          viewTag,
          expect.objectContaining({ ...format, result: 'tmpfile', useRenderInContext: true }),
        );
      },
    );

    test('moves the capture into the vault', async () => {
      const path = await deviceViewCapture.capture(view, { format: 'png' });
      expect(await deviceFileVault.readText(path)).toBe('pixels');
    });

    test('releases a capture that cannot be moved', async () => {
      jest
        .spyOn(nativeModules.ReactNativeFs, 'moveFile')
        .mockRejectedValueOnce(new Error('ENOSPC'));
      await expect(deviceViewCapture.capture(view, { format: 'png' })).rejects.toThrow('ENOSPC');
      expect(RNViewShot.releaseCapture).toHaveBeenCalledWith(location);
    });
  });

  describe('PDF page images', () => {
    beforeEach(async () => {
      await deviceFileVault.writeText('sent/a.pdf', '%PDF');
      const uri = writeNativeFile('thumbnail.jpg', 'page');
      PdfThumbnail.generate.mockResolvedValue({ uri, width: 1836, height: 2376 });
    });

    test('passes a file URI, the page index and the quality', async () => {
      await devicePdfPageImages.render('sent/a.pdf', 2);
      expect(PdfThumbnail.generate).toHaveBeenCalledWith(
        await deviceFileVault.uriOf('sent/a.pdf'),
        2,
        90,
      );
    });

    test('returns the image in the vault with its size', async () => {
      const { path, ...size } = await devicePdfPageImages.render('sent/a.pdf', 0);
      expect(await deviceFileVault.readText(path)).toBe('page');
      expect(size).toEqual({ width: 1836, height: 2376 });
    });

    test('rejects when the page cannot be rendered', async () => {
      PdfThumbnail.generate.mockRejectedValue(new Error('Page number 9 is invalid'));
      await expect(devicePdfPageImages.render('sent/a.pdf', 9)).rejects.toThrow('Page number 9');
    });
  });
});
