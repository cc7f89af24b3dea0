// Writes the advance widths from which lines are broken the same way on every device.
// Usage: node scripts/measure-font.mjs <directory of Noto Sans .ttf files>
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import opentype from 'opentype.js';

const notoDirectory = process.argv[2];
const fallbackScripts = `Arabic Armenian Bengali Devanagari Ethiopic Georgian Gujarati Gurmukhi
  Hebrew Kannada Khmer Lao Malayalam Myanmar Oriya Sinhala Tamil Telugu Thai`.split(/\s+/);
/** The system chooses the font for these scripts, and it may be wider than Noto Sans. */
const fallbackScale = 1.08;

/** Returns pairs of a code point and its width in thousandths of an em. */
function readWidths(path, scale = 1) {
  const font = opentype.parse(new Uint8Array(readFileSync(path)).buffer);
  return Object.entries(font.tables.cmap.glyphIndexMap).map(([codePoint, glyphIndex]) => [
    Number(codePoint),
    Math.ceil((font.glyphs.get(glyphIndex).advanceWidth * 1000 * scale) / font.unitsPerEm),
  ]);
}

function readFallbackWidths(script, weight) {
  const scriptPattern = new RegExp(`\\p{Script_Extensions=${script}}`, 'u');
  return readWidths(join(notoDirectory, `NotoSans${script}-${weight}.ttf`), fallbackScale).filter(
    ([codePoint]) => scriptPattern.test(String.fromCodePoint(codePoint)),
  );
}

/** Returns runs of consecutive code points: the first code point, then each width. */
function measureWeight(weight) {
  const widths = new Map([
    ...fallbackScripts.flatMap(script => readFallbackWidths(script, weight)),
    ...readWidths(`assets/fonts/Inter-${weight}.ttf`),
  ]);
  const runs = [];
  for (const [codePoint, width] of [...widths].sort(([first], [second]) => first - second)) {
    const run = runs.at(-1);
    if (run && run[0] + run.length - 1 === codePoint) {
      run.push(width);
    } else {
      runs.push([codePoint, width]);
    }
  }
  return runs;
}

const table = { regular: measureWeight('Regular'), bold: measureWeight('Bold') };
writeFileSync('src/domain/services/advanceWidths.json', `${JSON.stringify(table)}\n`);
