import { readFileSync } from 'node:fs';
import { createForm, createInvoice, setCompany, signPad } from './support/steps';
import { expect, test } from './support/test';

async function openBackupScreen(app) {
  await app.tap('Settings', 'tab');
  await app.tap('Backup and restore');
}

/** Picks the file that `source` saved last, or else `bytes`. */
async function chooseFile(
  app,
  rowName,
  { source, bytes = source.device.savedDocuments.at(-1).bytes },
) {
  app.device.user.pickedDocuments = [{ name: 'backup.zip', mimeType: 'application/zip', bytes }];
  await openBackupScreen(app);
  await app.tap(rowName);
}

async function replacePhone(app, file) {
  await chooseFile(app, 'Choose a backup', file);
  await app.tap('It replaces that phone', 'radio');
  await app.tap('Restore');
  await app.tap('Show forms');
}

async function saveBackup(app) {
  await openBackupScreen(app);
  await app.tap('Save backup');
  await app.tap('Back');
  await app.tap('Forms', 'tab');
}

async function createSignedForm(app) {
  await createForm(app, 'Work Order');
  await app.fill({ 'Job description': 'Nguyễn, Łukasz, 23⅝” duct' });
  await app.tap('Signatures');
  await signPad(app);
  await app.tap('Back');
}

test('a backup carries a signed form to a new phone', async ({ app, launch }) => {
  await createSignedForm(app);
  await saveBackup(app);

  const newPhone = await launch();
  await replacePhone(newPhone, { source: app });
  await newPhone.tap(/^WO-0001/);

  expect(newPhone.getValue('Job description')).toBe('Nguyễn, Łukasz, 23⅝” duct');
  expect(newPhone.listNames()).toContain('Signed');
  expect(newPhone.hasElement(/is missing$/)).toBe(false);
});

test('a backup in format 1 is restored', async ({ app }) => {
  await replacePhone(app, { bytes: readFileSync('test/fixtures/v1/backup.zip') });
  await app.fill({ 'Search forms': 'WO-0001' });

  expect(app.hasElement(/^WO-0001/, 'button')).toBe(true);
});

test('a setup file gives a new phone its own series', async ({ app, launch }) => {
  await createForm(app, 'RFI');
  await app.tap('Back');
  await openBackupScreen(app);
  await app.tap('Set up another phone');
  await app.tap('Save setup file');

  const crew = await launch();
  await chooseFile(crew, 'Import a setup file', { source: app });
  await crew.tap('Set up');
  await crew.fill({ 'Your name': 'Maria Kowalski', 'Your initials': 'm.k.' });
  await crew.tap('Set up');
  await crew.tap('Show forms');
  await createForm(crew, 'Work Order');

  expect(crew.listNames()).toContain('WO-MK-0001');
});

test('initials can be added under This phone', async ({ app }) => {
  await openBackupScreen(app);
  await app.tap('This phone');
  await app.fill({ 'Your initials': 'jl' });
  await app.tap('Save');
  await app.tap('Back');
  await app.tap('Forms', 'tab');
  await createForm(app, 'RFI');

  expect(app.listNames()).toContain('RFI-JL-0001');
});

test('the marks that a restore leaves are settled in the editor', async ({ app, launch }) => {
  await createForm(app, 'Work Order');
  await app.tap('Back');
  await saveBackup(app);
  const other = await launch();
  await replacePhone(other, { source: app });
  for (const [text, phone] of Object.entries({ First: app, Second: other })) {
    await setCompany(phone, text);
    await phone.tap(/^WO-0001/);
    await phone.fill({ 'Job description': text });
    await phone.tap('Back');
    await createForm(phone, 'RFI');
    await phone.fill({ Subject: text });
    await phone.tap('Back');
  }
  await saveBackup(other);
  await chooseFile(app, 'Choose a backup', { source: other });
  await app.tap('Second', 'checkbox');
  await app.tap('Restore');
  await app.tap('Show forms');

  await app.tap(/^RFI-0001.*Second/);
  await app.tap('Renumber');
  expect(app.listNames()).toContain('RFI-0002');
  await app.tap('Back');

  await app.fill({ 'Search forms': 'WO-0001' });
  await app.tap(/^WO-0001/, 'button');
  const firstText = app.getValue('Job description');
  await app.tap('View the other version');
  await app.tap('Back');
  await app.tap('Use the other');
  await app.tap('Restore');
  expect([firstText, app.getValue('Job description')].sort()).toEqual(['First', 'Second']);
  expect(app.hasElement('Keep this one', 'button')).toBe(false);
});

test('a restore names the work that two phones invoiced', async ({ app, launch }) => {
  await createForm(app, 'Work Order');
  await app.tap('Back');
  await saveBackup(app);
  const other = await launch();
  await replacePhone(other, { source: app });
  for (const phone of [app, other]) {
    await phone.tap(/^WO-0001/);
    await createInvoice(phone);
    await phone.tap('Back');
  }
  await saveBackup(other);
  await chooseFile(app, 'Choose a backup', { source: other });

  expect(app.hasElement('Invoiced twice', 'heading')).toBe(true);
});

test('the Forms tab asks for a backup after a week, and a project’s does not count', async ({
  app,
  relaunch,
}) => {
  await createSignedForm(app);
  const later = await relaunch(app, { startTime: app.host.clock.now + 8 * 86_400_000 });
  await later.tap('Back up now');
  await later.tap('One project', 'radio');
  await later.tap('Save backup');
  await later.tap('Back');

  expect(later.hasElement('Back up now', 'button')).toBe(true);
});
