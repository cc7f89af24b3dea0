import type { OutgoingFile } from './ShareSheet';

/** Shows a file read-only, in Quick Look on iOS and in another app on Android. */
export interface FileViewer {
  /** Resolves once the viewer has opened, or with `unsupported` if the device has none for its type. */
  viewFile(file: OutgoingFile): Promise<'opened' | 'unsupported'>;
}
