import { createCanvas } from '@napi-rs/canvas';

export type ImageFormat = 'jpg' | 'png' | 'webp';

export interface ImageSize {
  width: number;
  height: number;
}

/** Encodes a uniformly grey image. */
export function encodeImage(format: ImageFormat, { width, height }: ImageSize): Buffer {
  const canvas = createCanvas(Math.round(width), Math.round(height));
  const context = canvas.getContext('2d');
  context.fillStyle = 'silver';
  context.fillRect(0, 0, canvas.width, canvas.height);
  return format === 'jpg' ? canvas.encodeSync('jpeg', 50) : canvas.encodeSync(format);
}

/** Reads the size from a PNG or JPEG header. Returns undefined for any other data. */
export function readImageSize(bytes: Buffer): ImageSize | undefined {
  if (bytes.toString('latin1', 1, 4) === 'PNG') {
    return { width: bytes.readUInt32BE(16), height: bytes.readUInt32BE(20) };
  }
  if (bytes.toString('hex', 0, 2) !== 'ffd8') {
    return undefined;
  }
  const frameMarkers = [0xffc0, 0xffc1, 0xffc2];
  for (let offset = 2; offset + 9 <= bytes.length; offset += 2 + bytes.readUInt16BE(offset + 2)) {
    if (frameMarkers.includes(bytes.readUInt16BE(offset))) {
      return { width: bytes.readUInt16BE(offset + 7), height: bytes.readUInt16BE(offset + 5) };
    }
  }
  return undefined;
}
