import type { OutgoingFile } from './ShareSheet';

/** A file that the user picked. Call `importFile` or `discard`. */
export interface PickedFile {
  /** As the provider reports it, unvalidated: it may be blank or contain slashes. */
  name: string;
  mimeType: string | null;
  /** `null` if the provider does not know it before the copy. */
  bytes: number | null;
  /** Copies it, outside JavaScript, to a temporary path in the vault. Android rejects an empty file. */
  importFile(): Promise<string>;
  /** Deletes any copy that the system made. It never touches the user's file, and never rejects. */
  discard(): Promise<void>;
}

/** The system's Files dialogs. */
export interface FileChooser {
  /** Copies the file that the user picks to a temporary path in the vault. `null` on cancel. */
  open(): Promise<string | null>;
  /** Files of any type, in the order picked. Empty on cancel. */
  pickFiles(options: { allowMultiple: boolean }): Promise<PickedFile[]>;
  save(file: OutgoingFile): Promise<'saved' | 'cancelled'>;
}
