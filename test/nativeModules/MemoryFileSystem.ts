import { posix } from 'node:path';
import { createNativeError } from './nativeCalls';

const { basename, dirname } = posix;

interface Entry {
  modifiedAtMs: number;
  size: number;
  /** Set for a file. */
  chunks?: Buffer[];
  /** Set for a directory. */
  childNames?: Set<string>;
}

export function formatFileUri(path: string) {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

/** Throws on a URI that `NSURL` or `Uri.parse` would reject or truncate. */
export function parseFileUri(uri: string) {
  if (!/^file:\/\/\/[^\s#?]+$/.test(uri)) {
    throw new Error(`uri must be a percent-encoded file URI, received "${uri}"`);
  }
  return decodeURIComponent(uri.slice('file://'.length));
}

function createFileError(code: string, path: string) {
  return createNativeError(code, `${code}: "${path}"`);
}

/** A POSIX file system in memory, addressed by absolute path. */
export class MemoryFileSystem {
  /** How much more can be written. */
  availableBytes = 5e9;
  /** The part of `availableBytes` that iOS frees on demand, which `NSFileSystemFreeSize` omits. */
  purgeableBytes = 0;
  /** The phone's clock, in milliseconds since the epoch. */
  getTime = () => Date.now();

  private readonly entries = new Map<string, Entry>([
    ['/', { modifiedAtMs: 0, size: 0, childNames: new Set() }],
  ]);

  exists(path: string) {
    return this.entries.has(path);
  }

  stat(path: string) {
    const { size, modifiedAtMs, childNames } = this.getEntry(path);
    return { size, modifiedAtMs, isDirectory: childNames !== undefined };
  }

  setModifiedTime(path: string, modifiedAtMs: number) {
    this.getEntry(path).modifiedAtMs = modifiedAtMs;
  }

  /** Returns the paths of the direct children of `directory`. */
  listChildren(directory: string) {
    return [...this.getChildNames(directory)].map(name => posix.join(directory, name));
  }

  /** Returns the paths of the files at or under `path`. */
  listFiles(path = '/'): string[] {
    return this.stat(path).isDirectory
      ? this.listChildren(path).flatMap(child => this.listFiles(child))
      : [path];
  }

  /** Also creates missing parent directories. */
  createDirectory(path: string) {
    if (!this.exists(path)) {
      this.createDirectory(dirname(path));
      this.addEntry(path, { modifiedAtMs: this.getTime(), size: 0, childNames: new Set() });
    }
  }

  readFile(path: string) {
    return Buffer.concat(this.getChunks(path));
  }

  /** Replaces an existing file. The parent directory must exist. */
  writeFile(path: string, bytes: Uint8Array | string) {
    if (this.exists(path) && !this.stat(path).isDirectory) {
      this.remove(path);
    }
    this.appendFile(path, bytes);
  }

  /** Creates a missing file, which stays behind empty if `bytes` do not fit. */
  appendFile(path: string, bytes: Uint8Array | string) {
    if (!this.exists(path)) {
      this.addEntry(path, { modifiedAtMs: this.getTime(), size: 0, chunks: [] });
    }
    const chunk = Buffer.from(bytes);
    if (chunk.length > this.availableBytes) {
      throw createFileError('ENOSPC', path);
    }
    this.getChunks(path).push(chunk);
    this.getEntry(path).size += chunk.length;
    this.setModifiedTime(path, this.getTime());
    this.availableBytes -= chunk.length;
  }

  /** Renames a file, and replaces one at `to`. */
  moveFile(from: string, to: string) {
    const entry = { ...this.getEntry(from), chunks: this.getChunks(from) };
    this.writeFile(to, '');
    this.entries.set(to, entry);
    this.deleteEntry(from);
  }

  /** Removes a file, or a directory recursively. */
  remove(path: string) {
    const { size, isDirectory } = this.stat(path);
    if (isDirectory) {
      this.listChildren(path).forEach(child => this.remove(child));
    }
    this.deleteEntry(path);
    this.availableBytes += size;
  }

  private addEntry(path: string, entry: Entry) {
    if (Buffer.byteLength(basename(path)) > 255) {
      throw createFileError('ENAMETOOLONG', path);
    }
    this.getChildNames(dirname(path)).add(basename(path));
    this.entries.set(path, entry);
  }

  private deleteEntry(path: string) {
    this.getChildNames(dirname(path)).delete(basename(path));
    this.entries.delete(path);
  }

  private getEntry(path: string) {
    const entry = this.entries.get(path);
    if (!entry) {
      throw createFileError('ENOENT', path);
    }
    return entry;
  }

  private getChunks(path: string) {
    const { chunks } = this.getEntry(path);
    if (!chunks) {
      throw createFileError('EISDIR', path);
    }
    return chunks;
  }

  private getChildNames(path: string) {
    const { childNames } = this.getEntry(path);
    if (!childNames) {
      throw createFileError('ENOTDIR', path);
    }
    return childNames;
  }
}
