/* eslint-disable no-bitwise */
import { gzipSync, inflateSync, strFromU8 } from 'fflate';
import type { ArchiveEntry } from '../../src/application/ports/Archiver';

const endRecordSignature = 0x06054b50;
const endRecordLength = 22;
const entryRecordSignature = 0x02014b50;
const entryRecordLength = 46;

const localHeaderSignature = 0x04034b50;
const localHeaderLength = 30;

export interface ZipEntry extends ArchiveEntry {
  crc: number;
  isDeflated: boolean;
  compressedSize: number;
  headerOffset: number;
}

const createView = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

/** Parses a zip's central directory, since fflate exposes neither the CRC nor the encryption flag. */
export function readZipDirectory(zip: Uint8Array): ZipEntry[] {
  const view = createView(zip);
  let endOffset = zip.length - endRecordLength;
  while (endOffset >= 0 && view.getUint32(endOffset, true) !== endRecordSignature) {
    endOffset--;
  }
  if (endOffset < 0) {
    throw new Error(`No end of central directory record in ${zip.length} bytes`);
  }
  const entries = [];
  let offset = view.getUint32(endOffset + 16, true);
  while (view.getUint32(offset, true) === entryRecordSignature) {
    const nameEnd = offset + entryRecordLength + view.getUint16(offset + 28, true);
    const path = strFromU8(zip.subarray(offset + entryRecordLength, nameEnd));
    entries.push({
      path,
      size: view.getUint32(offset + 24, true),
      crc: view.getUint32(offset + 16, true),
      isDeflated: view.getUint16(offset + 10, true) !== 0,
      compressedSize: view.getUint32(offset + 20, true),
      headerOffset: view.getUint32(offset + 42, true),
      isDirectory: /[/\\]$/.test(path),
      isEncrypted: (view.getUint16(offset + 8, true) & 1) === 1,
    });
    offset = nameEnd + view.getUint16(offset + 30, true) + view.getUint16(offset + 32, true);
  }
  return entries;
}

/** fflate does not export its CRC-32, but writes it to the 8-byte trailer of a gzip stream. */
export function computeCrc(bytes: Uint8Array): number {
  const gzip = gzipSync(bytes, { level: 0 });
  return createView(gzip).getUint32(gzip.length - 8, true);
}

/** Reads one entry, as the native libraries do, so that a corrupt entry does not affect the others. */
export function readZipEntry(zip: Uint8Array, entry: ZipEntry): Uint8Array {
  const view = createView(zip);
  const { path, headerOffset, compressedSize } = entry;
  if (view.getUint32(headerOffset, true) !== localHeaderSignature) {
    throw new Error(`Entry "${path}" has no local header at offset ${headerOffset}`);
  }
  const start =
    headerOffset +
    localHeaderLength +
    view.getUint16(headerOffset + 26, true) +
    view.getUint16(headerOffset + 28, true);
  const bytes = zip.subarray(start, start + compressedSize);
  return entry.isDeflated ? inflateSync(bytes) : bytes;
}

/** Each name in `selection` matches that entry, or every entry inside that directory. */
export function selectZipEntries(entries: ZipEntry[], selection?: string[] | null): ZipEntry[] {
  const toPrefix = (path: string): string => path.replaceAll('\\', '/').replace(/\/*$/, '/');
  const selected = entries.filter(
    ({ path }) => selection?.some(name => toPrefix(path).startsWith(toPrefix(name))) ?? true,
  );
  if (selection && selected.length === 0) {
    throw new Error('None of the requested entries were found in the archive');
  }
  return selected;
}
