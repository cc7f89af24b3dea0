import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';

const fontDirectory = 'assets/fonts';
const referenceFontSize = 1000;

/** Inter's ascent plus descent, in ems. */
export const defaultLineHeight = 1.21;

export const bundledFontFamilies = readdirSync(fontDirectory)
  .filter(fileName => fileName.endsWith('.ttf'))
  .map(fileName => basename(fileName, '.ttf'));

for (const family of bundledFontFamilies) {
  GlobalFonts.registerFromPath(join(fontDirectory, `${family}.ttf`), family);
}

const canvasContext = createCanvas(1, 1).getContext('2d');
const advanceWidths = new Map<string, number>();

/** The advance width of `character` in ems. Sums of these ignore kerning, which narrows text. */
export function getAdvanceWidth(character: string, fontFamily = 'Inter-Regular'): number {
  const key = fontFamily + character;
  let width = advanceWidths.get(key);
  if (width === undefined) {
    canvasContext.font = `${referenceFontSize}px "${fontFamily}"`;
    width = canvasContext.measureText(character).width / referenceFontSize;
    advanceWidths.set(key, width);
  }
  return width;
}
