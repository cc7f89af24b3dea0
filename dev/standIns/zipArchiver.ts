import { zipSync } from 'fflate';
import type { Archiver } from '../../src/application/ports/Archiver';
import type { ByteVault } from './ByteVault';
import { computeCrc, readZipDirectory, readZipEntry, selectZipEntries } from './zipDirectory';

/** Rejects what either platform rejects, and keeps backslashes in names literal, as iOS does. */
export const zipArchiver = (files: ByteVault): Archiver => ({
  pack: async (directory, zipPath, onProgress) => {
    const sources = await files.list(directory);
    const entries: Record<string, Uint8Array> = {};
    for (const [index, { path }] of sources.entries()) {
      entries[path.slice(directory.length + 1)] = await files.readBytes(path);
      onProgress((index + 1) / sources.length);
    }
    await files.writeBytes(zipPath, zipSync(entries, { level: 1 }));
  },
  listEntries: async zipPath => readZipDirectory(await files.readBytes(zipPath)),
  unpack: async (zipPath, directory, onProgress, selection) => {
    const zip = await files.readBytes(zipPath);
    const entries = selectZipEntries(readZipDirectory(zip), selection);
    for (const [index, entry] of entries.entries()) {
      const { path, crc, isDirectory, isEncrypted } = entry;
      // Android also rejects an entry for the directory itself, such as `./`.
      if (path.split(/[/\\]/).includes('..') || /^\.?\/$/.test(path)) {
        throw new Error(`Entry "${path}" does not resolve inside directory "${directory}"`);
      }
      if (isDirectory) {
        continue;
      }
      // Both platforms write an entry before they check its CRC.
      const bytes = readZipEntry(zip, entry);
      await files.writeBytes(`${directory}/${path}`, bytes);
      if (isEncrypted || computeCrc(bytes) !== crc) {
        throw new Error(`Entry "${path}" is encrypted or fails its CRC check`);
      }
      onProgress((index + 1) / entries.length);
    }
  },
});
