import { fromByteArray, toByteArray } from 'base64-js';
import { v4 as uuid } from 'uuid';
import {
  temporaryFolder,
  type FileVault,
  type VaultEntry,
} from '../../src/application/ports/FileVault';

export type Bytes = Uint8Array<ArrayBuffer>;

export interface ShelvedFile {
  chunks: Bytes[];
}

/** Where a ByteVault keeps its files: IndexedDB in a browser, a Map in tests. */
export interface Shelf {
  get(path: string): Promise<ShelvedFile | undefined>;
  has(path: string): Promise<boolean>;
  /** Adds a chunk to a file, making the file if need be. */
  append(path: string, chunk: Bytes): Promise<void>;
  delete(path: string): Promise<void>;
  paths(): Promise<string[]>;
  freeBytes(): Promise<number>;
}

const sizeOf = ({ chunks }: ShelvedFile): number =>
  chunks.reduce((total, chunk) => total + chunk.length, 0);

/** A file vault as strict as the stricter of the two phones. */
export class ByteVault implements FileVault {
  private readonly uris = new Map<string, string>();

  constructor(private readonly shelf: Shelf) {}

  async readBytes(path: string): Promise<Bytes> {
    const file = await this.find(path);
    const bytes = new Uint8Array(sizeOf(file));
    file.chunks.reduce((offset, chunk) => {
      bytes.set(chunk, offset);
      return offset + chunk.length;
    }, 0);
    return bytes;
  }

  async writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    if (await this.shelf.has(path)) {
      throw new Error(`EEXIST: ${path} already exists`);
    }
    await this.shelf.append(path, new Uint8Array(bytes));
  }

  /** Gives a browser's blob a temporary path, as a native library's result gets. */
  async takeIn(blob: Blob, extension: string): Promise<string> {
    const path = `${temporaryFolder}/${uuid()}.${extension}`;
    await this.writeBytes(path, new Uint8Array(await blob.arrayBuffer()));
    return path;
  }

  async uriOf(path: string): Promise<string> {
    const { chunks } = await this.find(path);
    const uri = this.uris.get(path) ?? URL.createObjectURL(new Blob(chunks));
    this.uris.set(path, uri);
    return uri;
  }

  exists(path: string): Promise<boolean> {
    return this.shelf.has(path);
  }

  async sizeOf(path: string): Promise<number> {
    return sizeOf(await this.find(path));
  }

  async hashFile(path: string): Promise<string> {
    const digest = await crypto.subtle.digest('SHA-256', await this.readBytes(path));
    return Array.from(new Uint8Array(digest), byte => byte.toString(16).padStart(2, '0')).join('');
  }

  async readBase64(path: string, range?: { start: number; length: number }): Promise<string> {
    const bytes = await this.readBytes(path);
    return fromByteArray(range ? bytes.subarray(range.start, range.start + range.length) : bytes);
  }

  writeBase64(path: string, base64: string): Promise<void> {
    return this.writeBytes(path, toByteArray(base64));
  }

  async appendBase64(path: string, base64: string): Promise<void> {
    if (!(await this.shelf.has(path))) {
      throw missing(path);
    }
    await this.shelf.append(path, new Uint8Array(toByteArray(base64)));
  }

  async readText(path: string): Promise<string> {
    return new TextDecoder('utf-8', { fatal: true, ignoreBOM: true }).decode(
      await this.readBytes(path),
    );
  }

  writeText(path: string, text: string): Promise<void> {
    return this.writeBytes(path, new TextEncoder().encode(text));
  }

  async copy(from: string, to: string): Promise<void> {
    await this.writeBytes(to, await this.readBytes(from));
  }

  async move(from: string, to: string): Promise<void> {
    await this.copy(from, to);
    await this.remove(from);
  }

  async remove(path: string): Promise<void> {
    for (const file of (await this.shelf.has(path)) ? [path] : await this.pathsUnder(path)) {
      await this.shelf.delete(file);
      const uri = this.uris.get(file);
      if (uri && this.uris.delete(file)) {
        URL.revokeObjectURL(uri);
      }
    }
  }

  async list(folder: string): Promise<VaultEntry[]> {
    const entries: VaultEntry[] = [];
    for (const path of await this.pathsUnder(folder)) {
      const file = await this.shelf.get(path);
      if (file) {
        entries.push({ path, bytes: sizeOf(file) });
      }
    }
    return entries;
  }

  freeBytes(): Promise<number> {
    return this.shelf.freeBytes();
  }

  private async pathsUnder(folder: string): Promise<string[]> {
    return (await this.shelf.paths()).filter(path => path.startsWith(`${folder}/`));
  }

  private async find(path: string): Promise<ShelvedFile> {
    const file = await this.shelf.get(path);
    if (!file) {
      throw missing(path);
    }
    return file;
  }
}

const missing = (path: string): Error => new Error(`ENOENT: no such file, ${path}`);
