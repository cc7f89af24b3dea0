export const photoLongEdge = 1600;
export const photoQuality = 0.7;

export type PhotoPick =
  /**
   * Temporary paths in the vault, resized to `photoLongEdge`. Only the bytes tell the format: a
   * PNG stays a PNG, a JPEG may carry an EXIF rotation, and a file may be no image at all.
   * `failedCount` is the number of picked photos that the system could not load.
   */
  | { outcome: 'picked'; paths: string[]; failedCount: number }
  | { outcome: 'cancelled' | 'denied' | 'unavailable' };

export interface LibraryOptions {
  /** Skips the resize, in which Android turns a WebP or GIF into a JPEG and its transparency black. */
  keepOriginal?: boolean;
}

export interface PhotoSource {
  fromCamera(): Promise<PhotoPick>;
  /** `maxCount` is at least 1. An Android device without the system photo picker may exceed it. */
  fromLibrary(maxCount: number, options?: LibraryOptions): Promise<PhotoPick>;
  /** Opens the app's page in the system's settings. */
  openSettings(): Promise<void>;
}
