import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from './support/app';
import { imageFile } from './support/pictures';

async function openBackupScreen(app) {
  await app.tap('Settings', 'tab');
  await app.tap('Backup and restore');
}

async function saveBackup(app) {
  await openBackupScreen(app);
  const download = await app.download(() => app.tap('Save backup'));
  await expect(app.text('Backed up 1 form, 1 project, 2 images, 1 sent PDF.')).toBeVisible();
  return download;
}

/** All entries of a backup, without its creation time. */
function readBackupContents(zip) {
  const { 'triplicate-backup.json': manifest, ...entries } = unzipSync(zip);
  return { manifest: { ...JSON.parse(strFromU8(manifest)), createdAt: null }, entries };
}

async function eraseEverything({ page }) {
  // The development panel is visible only in a wide window.
  await page.setViewportSize({ width: 1200, height: 900 });
  await page.getByRole('button', { name: 'Erase everything' }).click();
  await expect(page.getByText('No forms yet.')).toBeVisible();
}

test('backup, erase and restore gives identical forms and files', async ({ app }) => {
  await app.setCompany({}, imageFile('logo.png', 300, 100, '#d97706'));
  await app.newForm('Work Order');
  await app.fill({ 'Job description': 'Nguyễn, Łukasz, 23⅝” duct' });
  await app.tap('E-mail');
  await app.tap('Sign now');
  await app.sign();
  await app.mail();
  await app.tap('Send');
  await expect(app.byId('form-status')).toHaveText('Sent');
  await app.tap('Back');
  const backup = await saveBackup(app);

  await eraseEverything(app);
  await openBackupScreen(app);
  await app.upload('Choose a backup', {
    name: backup.name,
    mimeType: 'application/zip',
    buffer: backup.bytes,
  });
  await app.tap('Restore');
  await app.tap('Show forms');

  await expect(app.byId('form-row')).toContainText('Nguyễn, Łukasz, 23⅝” duct');
  const secondBackup = await saveBackup(app);
  expect(readBackupContents(secondBackup.bytes)).toEqual(readBackupContents(backup.bytes));
});
