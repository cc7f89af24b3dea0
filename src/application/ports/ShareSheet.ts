export interface OutgoingFile {
  /** In the vault. The file stays where it is. */
  path: string;
  /** The name that the receiver sees. */
  name: string;
  mimeType: string;
}

export interface ShareSheet {
  /** Resolves `dismissed` only where the system says so; Android never does. */
  share(
    file: OutgoingFile,
    note?: { subject: string; body: string },
  ): Promise<'shared' | 'dismissed'>;
}
