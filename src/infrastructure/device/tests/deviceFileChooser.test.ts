import { readdirSync } from 'node:fs';
import { cachesDirectory } from '../../../../test/standIns/nativeFileSystem';
import {
  describeOnBothPlatforms,
  nativeModules,
  simulatePlatform,
  writeNativeFile,
} from '../../../../test/standIns/nativeModules';
import { deviceFileChooser } from '../deviceFileChooser';
import { deviceFileVault } from '../deviceFileVault';

const { RNDocumentPicker: picker } = nativeModules;
const backup = { path: 'tmp/packed.zip', name: 'Backup 1.zip', mimeType: 'application/zip' };
const cancellation = Object.assign(new Error('canceled'), { code: 'OPERATION_CANCELED' });

beforeEach(async () => {
  picker.pick.mockResolvedValue([{ uri: 'content://picked', type: 'application/zip' }]);
  picker.keepLocalCopy.mockImplementation(async ({ files: [{ fileName }] }) => [
    { status: 'success', localUri: writeNativeFile(`unique/${fileName}`, 'picked zip') },
  ]);
  picker.saveDocument.mockResolvedValue({ uri: 'content://target' });
  picker.writeDocuments.mockResolvedValue([{ uri: 'content://target', error: null }]);
  await deviceFileVault.writeText(backup.path, 'backup zip');
});

describeOnBothPlatforms(platform => {
  test('open offers zip files', async () => {
    await deviceFileChooser.open();
    expect(picker.pick.mock.calls[0][0].type).toContain(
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
    expect(readdirSync(cachesDirectory)).toEqual(['tmp']);
  });

  test('open returns null on cancel', async () => {
    picker.pick.mockRejectedValue(cancellation);
    expect(await deviceFileChooser.open()).toBeNull();
  });

  test('open rejects when the copy fails', async () => {
    picker.keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space left' }]);
    await expect(deviceFileChooser.open()).rejects.toThrow('No space left');
  });

  test('save resolves saved once the file is written', async () => {
    expect(await deviceFileChooser.save(backup)).toBe('saved');
  });

  test('save resolves cancelled on cancel', async () => {
    const dialog = platform === 'ios' ? picker.writeDocuments : picker.saveDocument;
    dialog.mockRejectedValue(cancellation);
    expect(await deviceFileChooser.save(backup)).toBe('cancelled');
  });

  test('save rejects when the reply contains an error', async () => {
    picker.writeDocuments.mockResolvedValue([{ error: 'No data was copied' }]);
    await expect(deviceFileChooser.save(backup)).rejects.toThrow('No data was copied');
  });
});

describe('only on ios', () => {
  simulatePlatform('ios');

  test('save exports a copy that has the display name', async () => {
    await deviceFileChooser.save(backup);
    expect(picker.writeDocuments).toHaveBeenCalledWith({
      sourceUris: [expect.stringMatching(/^file:.*\/Backup%201\.zip$/)],
      copy: true,
    });
  });
});

describe('only on android', () => {
  simulatePlatform('android');

  test('save suggests the display name for the original file', async () => {
    await deviceFileChooser.save(backup);
    expect(picker.saveDocument).toHaveBeenCalledWith({
      sourceUris: [await deviceFileVault.uriOf(backup.path)],
      fileName: 'Backup 1.zip',
      mimeType: 'application/zip',
    });
  });
});
