import { parseFileUri } from '../../../../test/nativeModules/MemoryFileSystem';
import {
  describeOnBothPlatforms,
  device,
  nativeModules,
} from '../../../../test/standIns/nativeModules';
import { memoryVault } from '../../../../test/standIns/memoryVault';
import { deviceFileVault as files } from '../deviceFileVault';

const readNativeText = (path: string) => device.fileSystem.readFile(path).toString();

describeOnBothPlatforms(() => {
  test('stores a permanent file under the documents directory', async () => {
    await files.writeText('images/a.txt', 'permanent');
    expect(readNativeText(`${device.directories.documents}/images/a.txt`)).toBe('permanent');
  });

  test('stores a temporary file under the cache directory', async () => {
    await files.writeText('tmp/nested/a.txt', 'temporary');
    expect(readNativeText(`${device.directories.caches}/tmp/nested/a.txt`)).toBe('temporary');
  });

  test('round-trips UTF-8 text', async () => {
    await files.writeText('tmp/a.json', 'Nguyễn 23⅝” 🔧');
    expect(await files.readText('tmp/a.json')).toBe('Nguyễn 23⅝” 🔧');
  });

  test('returns a URI that resolves to the file', async () => {
    await files.writeText('images/#1 100%.png', 'image');
    expect(readNativeText(parseFileUri(await files.uriOf('images/#1 100%.png')))).toBe('image');
  });

  test('rejects the URI of a missing file', async () => {
    await expect(files.uriOf('images/a.png')).rejects.toThrow('ENOENT');
  });

  test.each(['', '/images/a.png', '../a.png', 'tmp/../a.png'])(
    'rejects the path "%s"',
    async path => {
      await expect(files.exists(path)).rejects.toThrow('path must be relative and normalized');
    },
  );

  test.each([
    ['writeText', () => files.writeText('images/a.txt', 'new')],
    ['writeBase64', () => files.writeBase64('images/a.txt', btoa('new'))],
    ['copy', () => files.copy('tmp/b.txt', 'images/a.txt')],
    ['move', () => files.move('tmp/b.txt', 'images/a.txt')],
  ])('%s does not overwrite a file', async (_method, overwrite) => {
    await files.writeText('images/a.txt', 'original');
    await files.writeText('tmp/b.txt', 'new');
    await expect(overwrite()).rejects.toThrow('EEXIST');
    expect(await files.readText('images/a.txt')).toBe('original');
  });

  test('removes the partial file of a failed write', async () => {
    device.fileSystem.availableBytes = 4;
    await expect(files.writeText('images/a.txt', 'partial')).rejects.toThrow('ENOSPC');
    expect(await files.exists('images/a.txt')).toBe(false);
  });

  test('moves a file from the cache to the documents directory', async () => {
    await files.writeText('tmp/a.txt', 'moved');
    await files.move('tmp/a.txt', 'images/a.txt');
    expect(await files.readText('images/a.txt')).toBe('moved');
    expect(await files.exists('tmp/a.txt')).toBe(false);
  });

  test('appends padded base64 chunks', async () => {
    await files.writeBase64('tmp/a.pdf', btoa('a'));
    await files.appendBase64('tmp/a.pdf', btoa('bc'));
    expect(await files.readBase64('tmp/a.pdf')).toBe(btoa('abc'));
  });

  test('rejects an append to a missing file', async () => {
    await files.writeText('tmp/other.txt', '');
    await expect(files.appendBase64('tmp/a.pdf', btoa('a'))).rejects.toThrow('ENOENT');
  });

  test.each([
    { start: 1, length: 2, expected: 'bc' },
    { start: 3, length: 9, expected: 'de' },
    { start: 5, length: 1, expected: '' },
    { start: 9, length: 1, expected: '' },
    { start: 1, length: 0, expected: '' },
  ])('reads $length bytes at offset $start of 5', async ({ start, length, expected }) => {
    await files.writeText('tmp/a.txt', 'abcde');
    expect(await files.readBase64('tmp/a.txt', { start, length })).toBe(btoa(expected));
  });

  test('removes a directory recursively', async () => {
    await files.writeText('tmp/staging/images/a.txt', 'a');
    await files.remove('tmp/staging');
    expect(await files.list('tmp')).toEqual([]);
  });

  test('ignores the removal of a missing file', async () => {
    await expect(files.remove('images/a.png')).resolves.toBeUndefined();
  });

  test('rejects a removal that leaves the file in place', async () => {
    await files.writeText('images/a.txt', 'a');
    jest.spyOn(nativeModules.ReactNativeFs, 'unlink').mockRejectedValueOnce(new Error('EACCES'));
    await expect(files.remove('images/a.txt')).rejects.toThrow('EACCES');
  });

  test('lists nested files with their size', async () => {
    await files.writeText('images/nested/a.txt', 'abc');
    expect(await files.list('images')).toEqual([{ path: 'images/nested/a.txt', bytes: 3 }]);
  });

  test('lists a missing directory as empty', async () => {
    expect(await files.list('sent')).toEqual([]);
  });

  test('counts purgeable space as free', async () => {
    Object.assign(device.fileSystem, { availableBytes: 9e9, purgeableBytes: 8e9 });
    expect(await files.freeBytes()).toBe(9e9);
  });

  test.each([
    ['the adapter', () => files],
    ['the stand-in', memoryVault],
  ])('%s hashes a file with SHA-256', async (_name, getVault) => {
    const vault = getVault();
    await vault.writeText('sent/a.pdf', 'abc');
    expect(await vault.hashFile('sent/a.pdf')).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
  });

  test('rejects the hash of a missing file', async () => {
    await expect(files.hashFile('sent/a.pdf')).rejects.toThrow('ENOENT');
  });
});
