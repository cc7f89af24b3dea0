// Regenerates docs/images from the sample data: npm run screenshots
import type { Page } from '@playwright/test';
import { expect, test } from '../../test/e2e/support/app';
import { saveImageRow } from './saveImageRow';

/** Lets images decode and lists finish measuring. */
const settleDelayMs = 1000;

async function captureScreen(page: Page): Promise<Buffer> {
  await page.waitForTimeout(settleDelayMs);
  return page.screenshot();
}

async function scrollToHeading(page: Page, name: string): Promise<void> {
  await page.getByRole('heading', { name }).evaluate(node => {
    node.style.scrollMarginTop = '16px';
    node.scrollIntoView();
  });
}

test.beforeEach(async ({ app, page }) => {
  await app.loadSampleData();
  await page.setViewportSize({ width: 390, height: 780 });
  await expect(app.text(/^\d+ forms$/)).toBeVisible();
});

test('overview', async ({ app, page }) => {
  const formList = await captureScreen(page);
  await app.openForm('WO-0001');
  const pdfPage = await (await app.sharedPdf()).pages[0].picture();
  await app.tap('Back');
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.tap('New form');
  await saveImageRow('overview', [
    formList,
    await captureScreen(page),
    pdfPage.toBuffer('image/png'),
  ]);
});

test('safety', async ({ app, page }) => {
  await app.openForm('HA-0001');
  await app.tap('More');
  const menu = await captureScreen(page);
  await app.tap('Duplicate');
  await expect(app.byId('form-number')).toHaveText('HA-0002');
  await scrollToHeading(page, 'Hazards');
  const hazards = await captureScreen(page);
  await app.tap('Signatures');
  await app.scribble();
  await saveImageRow('safety', [menu, hazards, await captureScreen(page)]);
});

test('rfi', async ({ app, page }) => {
  await app.fill({ 'Search forms': 'RFI' });
  const results = await captureScreen(page);
  await app.openForm('RFI-0001');
  await scrollToHeading(page, 'Photos');
  const photos = await captureScreen(page);
  const pdfPage = await (await app.sharedPdf()).pages.at(-1).picture();
  await saveImageRow('rfi', [photos, results, pdfPage.toBuffer('image/png')]);
});

test('order', async ({ app, page }) => {
  await app.openForm('ORD-0001');
  const pdfPage = await (await app.sharedPdf()).pages.at(-1).picture();
  await app.tap('Not sent');
  await app.tap('Grid Line', 'tab');
  const sketch = await captureScreen(page);
  await app.tap('HVAC', 'tab');
  await page.getByText(/Rectangular elbow/).click();
  await saveImageRow('order', [sketch, await captureScreen(page), pdfPage.toBuffer('image/png')]);
});

test('office', async ({ app, page }) => {
  await app.openForm('WO-0001');
  await scrollToHeading(page, 'Totals');
  const totals = await captureScreen(page);
  await app.tap('Back');
  await app.tap('Projects', 'tab');
  await page.getByRole('button', { name: /^Harbour View Clinic/ }).click();
  const project = await captureScreen(page);
  await app.tap('Back');
  await app.tap('Settings', 'tab');
  await saveImageRow('office', [totals, project, await captureScreen(page)]);
});
