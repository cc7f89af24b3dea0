import { createCanvas } from '@napi-rs/canvas';

/** Opens a PDF with pdf.js, for its text and its rendered pixels. */
export async function readPdf(bytes) {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes), stopAtErrors: true }).promise;
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const [, , width, height] = page.view;
    const { items } = await page.getTextContent();
    const runs = items
      .filter(item => item.str.trim())
      .map(item => ({
        text: item.str,
        x: item.transform[4],
        y: height - item.transform[5],
        width: item.width,
        height: item.height,
      }));
    pages.push({
      width,
      height,
      /** In points from the top left. `y` is the baseline. */
      runs,
      text: runs
        .map(run => run.text)
        .join(' ')
        .replace(/\s+/g, ' '),
      /** The page at two pixels to the point. */
      async picture() {
        const viewport = page.getViewport({ scale: 2 });
        const canvas = createCanvas(Math.round(viewport.width), Math.round(viewport.height));
        await page.render({ canvas, viewport }).promise;
        return canvas;
      },
    });
  }
  return {
    bytes,
    pages,
    text: pages.map(page => page.text).join(' '),
    info: (await pdf.getMetadata()).info,
  };
}
