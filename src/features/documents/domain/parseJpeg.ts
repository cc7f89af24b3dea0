import type { Extent } from '../../../domain/Scene';

/** A JPEG without its EXIF data. Its bytes are `prefix` followed by `base64`. */
export interface ParsedJpeg extends Extent {
  isGreyscale: boolean;
  /** One byte in each character. */
  prefix: string;
  base64: string;
}

const markers = {
  startOfImage: 0xffd8,
  endOfImage: 0xffd9,
  jfif: 0xffe0,
  exif: 0xffe1,
  baselineFrame: 0xffc0,
  progressiveFrame: 0xffc2,
};

export const getDecodedLength = (base64: string): number =>
  (base64.length / 4) * 3 - (base64.endsWith('==') ? 2 : base64.endsWith('=') ? 1 : 0);

/** Decodes only the base64 groups that hold the requested bytes. */
function readBytes(base64: string, offset: number, length: number): string {
  const groups = base64.slice(Math.floor(offset / 3) * 4, Math.ceil((offset + length) / 3) * 4);
  return atob(groups).slice(offset % 3, (offset % 3) + length);
}

/** Returns NaN past the end of the data. */
function readUint16(base64: string, offset: number): number {
  const bytes = readBytes(base64, offset, 2);
  return bytes.charCodeAt(0) * 256 + bytes.charCodeAt(1);
}

const getSegmentEnd = (base64: string, offset: number): number =>
  offset + 2 + readUint16(base64, offset + 2);

/** iOS's encoder writes an EXIF segment of its own, after the optional JFIF segment. */
function removeExif(base64: string): Pick<ParsedJpeg, 'prefix' | 'base64'> {
  const start = readUint16(base64, 2) === markers.jfif ? getSegmentEnd(base64, 2) : 2;
  if (readUint16(base64, start) !== markers.exif) {
    return { prefix: '', base64 };
  }
  const end = getSegmentEnd(base64, start);
  const groupIndex = Math.ceil(end / 3);
  return {
    prefix: readBytes(base64, 0, start) + readBytes(base64, end, groupIndex * 3 - end),
    base64: base64.slice(groupIndex * 4),
  };
}

/** Reads only segment headers. Returns `undefined` if `base64` is not a JPEG or is truncated. */
export function parseJpeg(base64: string): ParsedJpeg | undefined {
  const byteCount = getDecodedLength(base64);
  if (
    readUint16(base64, 0) !== markers.startOfImage ||
    readUint16(base64, byteCount - 2) !== markers.endOfImage
  ) {
    return undefined;
  }
  for (let offset = 2; offset < byteCount; offset = getSegmentEnd(base64, offset)) {
    const marker = readUint16(base64, offset);
    if (marker >= markers.baselineFrame && marker <= markers.progressiveFrame) {
      return {
        height: readUint16(base64, offset + 5),
        width: readUint16(base64, offset + 7),
        isGreyscale: readBytes(base64, offset + 9, 1).charCodeAt(0) === 1,
        ...removeExif(base64),
      };
    }
  }
  return undefined;
}
