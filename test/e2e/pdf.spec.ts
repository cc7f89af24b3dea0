import { expect, test } from './support/app';
import { imageFile, pixelsNear } from './support/pictures';

test('accents, symbols, a line break and an emoji print and extract', async ({ app }) => {
  const firstLine = 'Nguyễn, Łukasz, 23⅝”, ΔT 20°F (a\\b)';
  await app.setCompany();
  await app.newForm('Work Order');
  await app.fill({ 'Job description': `${firstLine}\nDone 👍` });

  const pdf = await app.sharedPdf();

  expect(pdf.text).toContain(`${firstLine} Done 👍`);
  const { x, y, width } = pdf.pages[0].runs.find(run => run.text.startsWith('Nguyễn'));
  const lineArea = { x: x * 2, y: (y - 10) * 2, width: width * 2, height: 24 };
  expect(pixelsNear(await pdf.pages[0].picture(), [15, 23, 42], lineArea).count).toBeGreaterThan(
    200,
  );
});

for (const fileName of ['banner.png', 'banner.webp']) {
  test.describe(`the transparent 2000×100 logo ${fileName}`, () => {
    let page, pageImage, logoBounds;

    test.beforeEach(async ({ app }) => {
      const logo = imageFile(fileName, 2000, 100, context => {
        context.fillStyle = '#e02020';
        context.fillRect(0, 0, 400, 100);
        context.fillRect(1600, 0, 400, 100);
      });
      await app.setCompany({}, logo);
      await app.newForm('Work Order');
      [page] = (await app.sharedPdf({ acceptReview: true })).pages;
      pageImage = await page.picture();
      logoBounds = pixelsNear(pageImage, [224, 32, 32]);
    });

    test('has a white background', () => {
      const area = { x: logoBounds.left + 150, y: logoBounds.top + 4, width: 100, height: 10 };
      expect(pixelsNear(pageImage, [255, 255, 255], area).count).toBe(1000);
    });

    test('is scaled in proportion, clear of the title', () => {
      expect(Math.abs(logoBounds.height - logoBounds.width / 20)).toBeLessThan(2.5);
      expect(logoBounds.right / 2).toBeLessThan(page.runs.find(run => run.text === 'Work Order').x);
    });
  });
}

test('the PDF metadata has the title and author', async ({ app }) => {
  await app.setCompany({ 'Company name': 'Côté (2019) \\ Fils' });
  await app.newForm('Work Order');

  expect((await app.sharedPdf({ acceptReview: true })).info).toMatchObject({
    Title: 'Work Order WO-0001',
    Author: 'Côté (2019) \\ Fils',
  });
});
