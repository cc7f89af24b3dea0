import {
  describeOnBothPlatforms,
  device,
  nativeModules,
} from '../../../../test/standIns/nativeModules';
import { deviceFileChooser } from '../deviceFileChooser';
import { deviceFileVault } from '../deviceFileVault';
import { deviceFileViewer } from '../deviceFileViewer';

const drawing = {
  name: 'Duct 3/4 🔧.pdf',
  mimeType: 'application/pdf',
  bytes: Buffer.from('drawing'),
};
const storedFile = {
  path: 'attachments/a.pdf',
  name: 'RFI #12 🔧.pdf',
  mimeType: 'application/pdf',
};
const pickFiles = () => deviceFileChooser.pickFiles({ allowMultiple: true });

describeOnBothPlatforms(() => {
  describe('the picker', () => {
    beforeEach(() => {
      device.user.pickedDocuments = [drawing];
    });

    test('reports each file’s name, type and size', async () => {
      device.user.pickedDocuments.push({ name: 'M-201.dwg', bytes: Buffer.from('cad') });

      expect(await pickFiles()).toMatchObject([
        { name: drawing.name, mimeType: 'application/pdf', bytes: 7 },
        { name: 'M-201.dwg', mimeType: null, bytes: 3 },
      ]);
    });

    test('returns no files on cancel', async () => {
      device.user.pickedDocuments = [];

      expect(await pickFiles()).toEqual([]);
    });

    test('uses import mode, since iOS would move the user’s original in open mode', async () => {
      const pick = jest.spyOn(nativeModules.RNDocumentPicker, 'pick');

      await pickFiles();

      expect(pick.mock.calls[0][0].mode).toBe('import');
    });

    test('imports a file without reading it in JavaScript', async () => {
      const readFile = jest.spyOn(nativeModules.ReactNativeFs, 'readFile');
      const [picked] = await pickFiles();

      const path = await picked.importFile();

      expect(readFile).not.toHaveBeenCalled();
      expect(await deviceFileVault.readText(path)).toBe('drawing');
    });

    test('leaves no copy of a discarded file', async () => {
      const [picked] = await pickFiles();

      await picked.discard();

      expect(device.fileSystem.listFiles()).toEqual([]);
    });
  });

  describe('the viewer', () => {
    beforeEach(() => deviceFileVault.writeText(storedFile.path, 'drawing'));

    test('gets the file read-only under its display name', async () => {
      await deviceFileViewer.viewFile(storedFile);

      expect(device.viewedDocuments).toEqual([
        { name: storedFile.name, bytes: drawing.bytes, permissions: 'read' },
      ]);
    });

    test('reports a type that it cannot show', async () => {
      expect(
        await deviceFileViewer.viewFile({
          ...storedFile,
          name: 'M-201.dwg',
          mimeType: 'image/vnd.dwg',
        }),
      ).toBe('unsupported');
    });
  });
});
