import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from './support/app';
import { chooseFile, eraseEverything, openBackupScreen } from './support/backups';
import { imageFile } from './support/pictures';
import { startTapCounter } from './support/tapCounter';

async function saveBackup(app) {
  await openBackupScreen(app);
  const download = await app.download(() => app.tap('Save backup'));
  await expect(app.text('Backed up 1 form, 1 project, 2 images, 1 sent PDF.')).toBeVisible();
  return download;
}

/** All entries of a backup, without its creation time. */
function readBackupContents(zip) {
  const { 'triplicate-backup.json': manifest, ...entries } = unzipSync(zip);
  delete entries['triplicate-backup.copy.json'];
  return { manifest: { ...JSON.parse(strFromU8(manifest)).value, createdAt: null }, entries };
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
  await chooseFile(app, 'Choose a backup', backup);
  await app.tap('It replaces that phone', 'radio');
  await app.tap('Restore');
  await app.tap('Show forms');

  await expect(app.byId('form-row')).toContainText('Nguyễn, Łukasz, 23⅝” duct');
  const secondBackup = await saveBackup(app);
  expect(readBackupContents(secondBackup.bytes)).toEqual(readBackupContents(backup.bytes));
});

test('a setup file makes a new phone ready for its first form in 5 taps', async ({ app }) => {
  await app.setCompany();
  await app.addProject();
  await openBackupScreen(app);
  await app.tap('Set up another phone');
  const setupFile = await app.download(() => app.tap('Save setup file'));
  await eraseEverything(app);

  const getTapCount = await startTapCounter(app.page);
  await chooseFile(app, 'Import a setup file', setupFile);
  await app.fill({ 'Your name': 'Maria Kowalski', 'Your initials': 'mk' });
  await app.tap('Set up');
  await app.tap('Show forms');
  expect(await getTapCount()).toBeLessThanOrEqual(5);

  await app.tap('New form');
  await app.tap('Work Order');
  await expect(app.byId('form-number')).toHaveText('WO-MK-0001');
});
