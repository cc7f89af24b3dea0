import { createCanvas, loadImage } from '@napi-rs/canvas';
import { mkdirSync, writeFileSync } from 'node:fs';

const outputDirectory = 'docs/images';
const imageHeight = 1170;
const gap = 32;

/** Scales `images` to one height and writes them side by side to `<fileName>.webp`. */
export async function saveImageRow(fileName: string, images: Buffer[]): Promise<void> {
  const decodedImages = await Promise.all(images.map(image => loadImage(image)));
  const widths = decodedImages.map(image => Math.round((image.width * imageHeight) / image.height));
  const totalWidth = widths.reduce((sum, width) => sum + width + gap, gap);
  const canvas = createCanvas(totalWidth, imageHeight + 2 * gap);
  const context = canvas.getContext('2d');
  context.imageSmoothingQuality = 'high';
  context.fillStyle = '#cbd5e1';
  context.fillRect(0, 0, canvas.width, canvas.height);
  let left = gap;
  decodedImages.forEach((image, index) => {
    context.drawImage(image, left, gap, widths[index], imageHeight);
    left += widths[index] + gap;
  });
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(`${outputDirectory}/${fileName}.webp`, await canvas.encode('webp', 85));
}
