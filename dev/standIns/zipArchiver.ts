import { unzipSync, zipSync } from 'fflate';
import type { Archiver } from '../../src/application/ports/Archiver';
import type { ByteVault } from './ByteVault';

export const zipArchiver = (files: ByteVault): Archiver => ({
  pack: async (folder, zipPath, onProgress) => {
    const listed = await files.list(folder);
    const entries: Record<string, Uint8Array> = {};
    for (const [index, { path }] of listed.entries()) {
      entries[path.slice(folder.length + 1)] = await files.readBytes(path);
      onProgress((index + 1) / listed.length);
    }
    await files.writeBytes(zipPath, zipSync(entries, { level: 1 }));
  },
  unpack: async (zipPath, folder, onProgress) => {
    const entries = Object.entries(unzipSync(await files.readBytes(zipPath))).filter(
      ([name]) => !name.endsWith('/'),
    );
    for (const [index, [name, bytes]] of entries.entries()) {
      await files.writeBytes(`${folder}/${name}`, bytes);
      onProgress((index + 1) / entries.length);
    }
  },
});
