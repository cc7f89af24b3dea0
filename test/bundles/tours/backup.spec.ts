import { readFileSync } from 'node:fs';
import { createForm, signPad } from './support/steps';
import { expect, test } from './support/test';

async function openBackupScreen(app) {
  await app.tap('Settings', 'tab');
  await app.tap('Backup and restore');
}

async function restoreBackup(app, bytes) {
  app.device.user.pickedDocuments = [{ name: 'backup.zip', mimeType: 'application/zip', bytes }];
  await openBackupScreen(app);
  await app.tap('Choose a backup');
  await app.tap('Restore');
  await app.tap('Show forms');
}

test('a backup carries a signed form to a new phone', async ({ app, launch }) => {
  await createForm(app, 'Work Order');
  await app.fill({ 'Job description': 'Nguyễn, Łukasz, 23⅝” duct' });
  await app.tap('Signatures');
  await signPad(app);
  await app.tap('Back');
  await openBackupScreen(app);
  await app.tap('Save backup');

  const newPhone = await launch();
  await restoreBackup(newPhone, app.device.savedDocuments[0].bytes);
  await newPhone.tap(/^WO-0001/);

  expect(newPhone.getValue('Job description')).toBe('Nguyễn, Łukasz, 23⅝” duct');
  expect(newPhone.listNames()).toContain('Signed');
  expect(newPhone.hasElement(/is missing$/)).toBe(false);
});

test('a backup in format 1 is restored', async ({ app }) => {
  await restoreBackup(app, readFileSync('test/fixtures/v1/backup.zip'));
  await app.fill({ 'Search forms': 'WO-0001' });

  expect(app.hasElement(/^WO-0001/, 'button')).toBe(true);
});
