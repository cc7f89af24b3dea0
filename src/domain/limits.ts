export const limits = {
  rows: 500,
  cellCharacters: 2_000,
  notesCharacters: 20_000,
  amount: 999_999_999.99,
  photos: 30,
  attachments: 20,
  attachmentBytes: 100_000_000,
  /** What typing may fill. */
  recordBytes: 1_000_000,
  /** Leaves a full form room for signatures and History, below the 2 MB that Android can read. */
  storedFormBytes: 1_500_000,
} as const;

export const byteLength = (text: string): number => new TextEncoder().encode(text).length;

/** No UTF-16 unit takes over three bytes, so short text is never encoded just to be measured. */
export const exceedsBytes = (text: string, most: number): boolean =>
  text.length * 3 > most && byteLength(text) > most;
