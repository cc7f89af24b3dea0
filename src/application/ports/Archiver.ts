export interface ArchiveEntry {
  /** The name as stored, unvalidated: it may be absolute or contain `..` or backslashes. */
  path: string;
  /** The uncompressed size in bytes, as the central directory declares it. */
  size: number;
  isDirectory: boolean;
  isEncrypted: boolean;
}

/** Zips and unzips between paths in the vault, outside JavaScript's memory. Progress is 0 to 1. */
export interface Archiver {
  /** Entries are named relative to `directory`. `zipPath` must not exist. */
  pack(directory: string, zipPath: string, onProgress: (fraction: number) => void): Promise<void>;
  /**
   * Reads the central directory and extracts nothing. Rejects if the file is not a zip. iOS stops
   * silently at a damaged directory record, so the result may be incomplete.
   */
  listEntries(zipPath: string): Promise<ArchiveEntry[]>;
  /**
   * Rejects on a CRC mismatch, an encrypted entry or a path outside `directory`, and may leave
   * partial output. A backslash in a name is a separator on Android and a literal on iOS. Entries are
   * extracted in the zip's order. `selection` limits them to those names, or the directories so named.
   */
  unpack(
    zipPath: string,
    directory: string,
    onProgress: (fraction: number) => void,
    selection?: string[],
  ): Promise<void>;
}
