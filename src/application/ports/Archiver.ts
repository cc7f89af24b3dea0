/** Zips and unzips between paths in the vault, outside JavaScript's memory. Progress is 0 to 1. */
export interface Archiver {
  /** Entries are named relative to `folder`. */
  pack(folder: string, zipPath: string, onProgress: (done: number) => void): Promise<void>;
  unpack(zipPath: string, folder: string, onProgress: (done: number) => void): Promise<void>;
}
