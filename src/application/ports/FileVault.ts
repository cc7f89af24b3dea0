/** Paths under this folder live in the system's cache, which it may empty at any time. */
export const temporaryFolder = 'tmp';

export interface VaultEntry {
  path: string;
  bytes: number;
}

/**
 * The app's files, by path relative to its documents folder. Names are write-once: writing,
 * copying or moving onto a file that exists rejects. Parent folders are made as needed.
 */
export interface FileVault {
  /** A URI that `Image` can load. Rejects when the file is missing. */
  uriOf(path: string): Promise<string>;
  exists(path: string): Promise<boolean>;
  sizeOf(path: string): Promise<number>;
  /** The SHA-256 digest in lowercase hexadecimal. The file does not pass through JavaScript. */
  hashFile(path: string): Promise<string>;
  /** A range that passes the end of the file is cut short. */
  readBase64(path: string, range?: { start: number; length: number }): Promise<string>;
  writeBase64(path: string, base64: string): Promise<void>;
  /** Adds to a file that exists. Each chunk is decoded by itself, so it may end in padding. */
  appendBase64(path: string, base64: string): Promise<void>;
  /** UTF-8. */
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  copy(from: string, to: string): Promise<void>;
  move(from: string, to: string): Promise<void>;
  /** Removes a file, or a folder with all in it. A missing one is no error. */
  remove(path: string): Promise<void>;
  /** Every file under a folder, at any depth. A missing folder is empty. */
  list(folder: string): Promise<VaultEntry[]>;
  freeBytes(): Promise<number>;
}
