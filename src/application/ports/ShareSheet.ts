export interface OutgoingFile {
  /** In the vault. The file stays where it is. */
  path: string;
  /** The name that the receiver sees. */
  name: string;
  mimeType: string;
}

export interface ShareSheetOptions {
  /** Shared after the main file, in order. */
  additionalFiles?: OutgoingFile[];
  subject?: string;
  /** Omitted on iOS unless `isMailFallback` is set. */
  body?: string;
  /** The share replaces a mail, because the device has no mail account. */
  isMailFallback?: boolean;
}

export interface ShareSheet {
  /** Resolves `dismissed` only where the system says so; Android never does. */
  share(file: OutgoingFile, options?: ShareSheetOptions): Promise<'shared' | 'dismissed'>;
}
