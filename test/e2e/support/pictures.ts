import { createCanvas, loadImage } from '@napi-rs/canvas';

/** A file for a chooser. `paint` is a colour, or a function that draws on a 2D context. */
export function imageFile(name, width, height, paint) {
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  if (typeof paint === 'string') {
    context.fillStyle = paint;
    context.fillRect(0, 0, width, height);
  } else {
    paint(context);
  }
  const mimeType = `image/${/\.(png|webp)$/.exec(name)?.[1] ?? 'jpeg'}`;
  return { name, mimeType, buffer: canvas.toBuffer(mimeType) };
}

const tiffTypes = { ascii: 2, short: 3, long: 4, rational: 5 };

function encodeUint32(...values) {
  const bytes = Buffer.alloc(values.length * 4);
  values.forEach((value, index) => bytes.writeUInt32BE(value, index * 4));
  return bytes;
}

/** A big-endian TIFF directory. Each entry is `[tag, type, count, left-aligned value or offset]`. */
function encodeTiffDirectory(entries) {
  return Buffer.concat([
    Buffer.from([0, entries.length]),
    ...entries.map(([tag, type, count, value]) => encodeUint32(tag * 0x10000 + type, count, value)),
    encodeUint32(0),
  ]);
}

/** 49° 17' 12.34" as three EXIF rationals. */
export const gpsLatitudeBytes = encodeUint32(49, 1, 17, 1, 1234, 100);

/** Adds a camera's EXIF segment to a JPEG from `imageFile`: `orientation` and a GPS latitude. */
export function addExifSegment(file, orientation = 1) {
  const gpsDirectoryOffset = 38;
  const latitudeOffset = 68;
  const payload = Buffer.concat([
    Buffer.from('Exif\0\0MM\0*\0\0\0\x08', 'latin1'),
    encodeTiffDirectory([
      [0x0112, tiffTypes.short, 1, orientation * 0x10000],
      [0x8825, tiffTypes.long, 1, gpsDirectoryOffset],
    ]),
    encodeTiffDirectory([
      [0x0001, tiffTypes.ascii, 2, 'N'.charCodeAt(0) * 0x1000000],
      [0x0002, tiffTypes.rational, 3, latitudeOffset],
    ]),
    gpsLatitudeBytes,
  ]);
  const header = Buffer.from([0xff, 0xe1, 0, payload.length + 2]);
  const [startMarker, segments] = [file.buffer.subarray(0, 2), file.buffer.subarray(2)];
  return { ...file, buffer: Buffer.concat([startMarker, header, payload, segments]) };
}

/** What an element shows on screen. */
export async function pictureOf(locator) {
  const image = await loadImage(await locator.screenshot());
  const canvas = createCanvas(image.width, image.height);
  canvas.getContext('2d').drawImage(image, 0, 0);
  return canvas;
}

/** The count and bounds, in pixels, of those near `[r, g, b]`, in all of a picture or in one area. */
export function pixelsNear(
  canvas,
  colour,
  area = { x: 0, y: 0, width: canvas.width, height: canvas.height },
) {
  const { data, width } = canvas
    .getContext('2d')
    .getImageData(...[area.x, area.y, area.width, area.height].map(Math.round));
  const found = { count: 0, left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (let pixel = 0; pixel < data.length / 4; pixel++) {
    if (colour.every((channel, index) => Math.abs(data[pixel * 4 + index] - channel) < 50)) {
      const [x, y] = [area.x + (pixel % width), area.y + Math.floor(pixel / width)];
      found.count++;
      found.left = Math.min(found.left, x);
      found.right = Math.max(found.right, x + 1);
      found.top = Math.min(found.top, y);
      found.bottom = Math.max(found.bottom, y + 1);
    }
  }
  return { ...found, width: found.right - found.left, height: found.bottom - found.top };
}
