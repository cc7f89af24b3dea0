import { expect } from './app';
import { pixelsNear } from './pictures';

export const inkColour = [15, 23, 42];

/** Lists `names` on an open form with an empty crew. `noun` is "Worker" or "Attendee". */
export async function addCrew(app, noun, names) {
  for (const [index, name] of names.entries()) {
    await app.tap(`Add ${noun.toLowerCase()}`);
    await app.fill({ [`${noun} ${index + 1} name`]: name });
  }
}

/** Signs on the open pad as each of `names`, which it must offer in that order. */
export async function signAsCrew(app, names) {
  for (const [index, name] of names.entries()) {
    await expect(app.field('Signer name')).toHaveValue(name);
    await app.scribble(index);
    await app.tap('Done');
  }
}

/** Counts the ink pixels in the signature box above `name`, excluding its rule. */
export async function countSignaturePixels(pdfPage, name) {
  const { x, y } = pdfPage.runs.find(({ text }) => text === name);
  const box = { x: x * 2, y: (y - 57) * 2, width: 252, height: 80 };
  return pixelsNear(await pdfPage.picture(), inkColour, box).count;
}
