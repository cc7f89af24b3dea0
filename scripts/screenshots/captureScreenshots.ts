// Regenerates docs/images from the sample data: npm run screenshots
import type { Page } from '@playwright/test';
import { expect, test, type AppDriver } from '../../test/e2e/support/app';
import { openBackupScreen } from '../../test/e2e/support/backups';
import { saveImageRow } from './saveImageRow';

/** Lets images decode and lists finish measuring. */
const settleDelayMs = 1000;
const pdfBuildTimeoutMs = 120_000;

async function captureScreen(page: Page): Promise<Buffer> {
  await page.waitForTimeout(settleDelayMs);
  return page.screenshot();
}

/** Shares the open form, and renders the first page of its PDF that contains `pageText`. */
async function capturePdfPage(app: AppDriver, pageText: string): Promise<Buffer> {
  const { pages } = await app.sharedPdf();
  const pdfPage = pages.find(({ text }) => text.includes(pageText));
  if (!pdfPage) {
    throw new Error(`No PDF page contains pageText="${pageText}"`);
  }
  return (await pdfPage.picture()).toBuffer('image/png');
}

async function scrollToHeading(page: Page, name: string): Promise<void> {
  await page
    .getByRole('heading', { name })
    .last()
    .evaluate(node => {
      node.style.scrollMarginTop = '16px';
      node.scrollIntoView();
    });
}

/** Searches first, because the list mounts only the rows near the viewport. */
async function searchAndOpenForm(app: AppDriver, formNumber: string): Promise<void> {
  await app.fill({ 'Search forms': formNumber });
  await app.openForm(formNumber);
}

async function returnToFormList(app: AppDriver): Promise<void> {
  await app.tap('Back');
  await app.fill({ 'Search forms': '' });
  await app.field('Search forms').blur();
}

test.beforeEach(async ({ app, page }) => {
  await app.loadSampleData();
  // The sample data is a week old, so the Forms tab shows a reminder until it is backed up.
  await openBackupScreen(app);
  await app.download(() => app.tap('Save backup'));
  await app.tap('Back');
  await app.tap('Forms', 'tab');
  await page.setViewportSize({ width: 390, height: 780 });
});

test('overview', async ({ app, page }) => {
  const formList = await captureScreen(page);
  await searchAndOpenForm(app, 'WO-0001');
  const pdfPage = await capturePdfPage(app, 'WO-0001');
  await returnToFormList(app);
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.tap('New form');
  await saveImageRow('overview', [formList, await captureScreen(page), pdfPage]);
});

test('safety', async ({ app, page }) => {
  await app.tap('Start the day');
  await expect(app.control('Sign both')).toBeVisible();
  const review = await captureScreen(page);
  await scrollToHeading(page, 'Tool Box Meeting');
  const talk = await captureScreen(page);
  await app.tap('Sign both');
  await app.scribble();
  await saveImageRow('safety', [review, talk, await captureScreen(page)]);
});

test('rfi', async ({ app, page }) => {
  await app.fill({ 'Search forms': 'beam' });
  const results = await captureScreen(page);
  await app.openForm('RFI-0001');
  await scrollToHeading(page, 'Photos');
  const photos = await captureScreen(page);
  await saveImageRow('rfi', [photos, results, await capturePdfPage(app, 'Looking east at C4')]);
});

test('site', async ({ app, page }) => {
  await searchAndOpenForm(app, 'CL-0001');
  await scrollToHeading(page, 'Checks');
  const checks = await captureScreen(page);
  await returnToFormList(app);
  await searchAndOpenForm(app, 'DR-0001');
  await scrollToHeading(page, 'Workers');
  const hours = await captureScreen(page);
  await saveImageRow('site', [hours, checks, await capturePdfPage(app, 'DR-0001')]);
});

test('order', async ({ app, page }) => {
  await searchAndOpenForm(app, 'ORD-0001');
  const pdfPage = await capturePdfPage(app, 'Round elbow');
  await app.tap('Not sent');
  await app.tap(/^Grid Line/, 'tab');
  const sketch = await captureScreen(page);
  await app.tap(/^HVAC/, 'tab');
  await page.getByText(/Rectangular elbow/).click();
  await saveImageRow('order', [sketch, await captureScreen(page), pdfPage]);
});

test('billing', async ({ app, page }) => {
  await searchAndOpenForm(app, 'WO-0001');
  await app.tap('More');
  await app.tap('Create invoice');
  await app.tap('Use separate numbers');
  await expect(app.text(/INV-0001/).first()).toBeVisible({ timeout: pdfBuildTimeoutMs });
  await app.tap('E-mail');
  await app.tap('Send quotes and invoices unsigned');
  await app.mail();
  await app.tap('Send');
  await app.tap('Record payment');
  await app.fill({ 'Payment amount': '500', 'Payment reference': '1042' });
  await app.tap('Cheque', 'radio');
  await app.tap('Save');
  const invoice = await captureScreen(page);
  const pdfPage = await capturePdfPage(app, 'INV-0001');
  await returnToFormList(app);
  await app.tap(/^Owed/, 'checkbox');
  await saveImageRow('billing', [await captureScreen(page), invoice, pdfPage]);
});

test('office', async ({ app, page }) => {
  await app.tap('Projects', 'tab');
  await app.tap(/^Harbour View Clinic/);
  const project = await captureScreen(page);
  await app.tap('More');
  await app.tap('Export records');
  const exportOptions = await captureScreen(page);
  await app.tap('Back');
  await app.tap('Back');
  await app.tap('Settings', 'tab');
  await app.tap(/^Backup and restore/);
  await saveImageRow('office', [project, exportOptions, await captureScreen(page)]);
});
