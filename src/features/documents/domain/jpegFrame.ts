import type { Extent } from '../../../domain/Scene';

export interface JpegFrame extends Extent {
  grey: boolean;
}

/** Reads a JPEG's frame header, decoding only the few bytes at the start of each segment. */
export function jpegFrame(base64: string): JpegFrame {
  const bytesAt = (offset: number): number[] => {
    const start = Math.floor(offset / 3) * 4;
    return [...atob(base64.slice(start, start + 16)).slice(offset % 3)].map(byte =>
      byte.charCodeAt(0),
    );
  };
  for (let offset = 2; ;) {
    const bytes = bytesAt(offset);
    const word = (at: number): number => (bytes[at] ?? 0) * 256 + (bytes[at + 1] ?? 0);
    if (bytes[0] !== 0xff) {
      throw new Error('A page was not captured as a JPEG.');
    }
    if (word(0) >= 0xffc0 && word(0) <= 0xffc2) {
      return { height: word(5), width: word(7), grey: bytes[9] === 1 };
    }
    offset += 2 + word(2);
  }
}
