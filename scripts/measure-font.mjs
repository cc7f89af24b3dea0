// Writes Inter's advance widths, from which lines are broken the same way on every device.
import { readFileSync, writeFileSync } from 'node:fs';
import opentype from 'opentype.js';

/** Runs of consecutive code points: the first one, then each width in thousandths of an em. */
function runsOf(name) {
  const font = opentype.parse(new Uint8Array(readFileSync(`assets/fonts/${name}.ttf`)).buffer);
  const runs = [];
  for (const [key, glyph] of Object.entries(font.tables.cmap.glyphIndexMap)) {
    const width = Math.ceil((font.glyphs.get(glyph).advanceWidth * 1000) / font.unitsPerEm);
    const run = runs.at(-1);
    if (run && run[0] + run.length - 1 === Number(key)) {
      run.push(width);
    } else {
      runs.push([Number(key), width]);
    }
  }
  return runs;
}

const table = { regular: runsOf('Inter-Regular'), bold: runsOf('Inter-Bold') };
writeFileSync('src/domain/services/interWidths.json', `${JSON.stringify(table)}\n`);
