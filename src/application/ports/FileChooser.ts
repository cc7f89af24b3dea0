import type { OutgoingFile } from './ShareSheet';

/** The system's Files dialogs. */
export interface FileChooser {
  /** Copies the file that the user picks to a temporary path in the vault. `null` on cancel. */
  open(): Promise<string | null>;
  save(file: OutgoingFile): Promise<'saved' | 'cancelled'>;
}
