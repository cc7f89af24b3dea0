import { expect } from './app';

export async function openBackupScreen(app) {
  await app.tap('Settings', 'tab');
  await app.tap(/^Backup and restore/);
}

/** From any tab. `download` is a result of `app.download`. */
export async function chooseFile(app, rowName, { name, bytes }) {
  await openBackupScreen(app);
  await app.upload(rowName, { name, mimeType: 'application/zip', buffer: bytes });
  await expect(app.control('What will change', 'heading')).toBeAttached();
}

export async function eraseEverything({ page }) {
  // The development panel is visible only in a wide window.
  await page.setViewportSize({ width: 1200, height: 900 });
  await Promise.all([
    page.waitForEvent('load'),
    page.getByRole('button', { name: 'Erase everything' }).click(),
  ]);
  await expect(page.getByText('No forms yet.')).toBeVisible();
}
