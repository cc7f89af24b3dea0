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
  const mimeType = name.endsWith('.png') ? 'image/png' : 'image/jpeg';
  return { name, mimeType, buffer: canvas.toBuffer(mimeType) };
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
