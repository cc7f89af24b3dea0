import { spawnSync } from 'node:child_process';
import samples from '../cases/scripts.json';
import { expect, test } from './support/app';
import { pixelsNear } from './support/pictures';

const textColor = [15, 23, 42];
const removeSpaces = text => text.replace(/\s/g, '');

async function printWorkOrder(app, description, company = {}) {
  await app.setCompany(company);
  await app.newForm('Work Order');
  await app.fill({ 'Job description': description });
  return app.sharedPdf();
}

for (const [pageDirection, repeatCount] of [
  ['left-to-right', 1],
  ['right-to-left', 10],
]) {
  test.describe(`Hebrew and Arabic on a mostly ${pageDirection} page`, () => {
    const description = `${samples.hebrew}\n${samples.arabic}\n`.repeat(repeatCount);

    test('extract in logical order with pdf.js', async ({ app }) => {
      const pdf = await printWorkOrder(app, description);
      expect(removeSpaces(pdf.text)).toContain(removeSpaces(description));
    });

    test('extract in logical order with pdftotext', async ({ app }) => {
      test.skip(Boolean(spawnSync('pdftotext', ['-v']).error), 'pdftotext is not installed');
      const { bytes } = await printWorkOrder(app, description);
      const { stdout } = spawnSync('pdftotext', ['-', '-'], { input: bytes, encoding: 'utf8' });
      expect(stdout.replace(/\p{Cf}/gu, '')).toContain(description);
    });
  });
}

test('an Arabic From prints in its own box', async ({ app }) => {
  const pdf = await printWorkOrder(app, 'Service', { 'Company name': samples.arabicName });
  const [page] = pdf.pages;
  const caption = page.runs.find(run => run.text === 'From');
  const boxWidth = page.width - caption.x;
  const area = {
    x: Math.round(caption.x * 2),
    y: Math.round(caption.y + 3) * 2,
    width: Math.floor(boxWidth * 2),
    height: 28,
  };
  const ink = pixelsNear(await page.picture(), textColor, area);
  expect(ink.count).toBeGreaterThan(100);
});
