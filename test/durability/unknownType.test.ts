import { cleanUpFilesToken } from '../../src/application/maintenanceTokens';
import { createBackup, restoreBackup } from '../backupActions';
import { advanceDays, launchApp } from './support/launchApp';

const scanPath = 'images/permit-scan.jpg';
let app, key, expectedText;

beforeEach(async () => {
  app = launchApp();
  await app.services(cleanUpFilesToken).execute();
  const form = await app.actions.sign((await app.actions.start('workOrder')).id);
  await app.files.writeText(scanPath, 'scan');
  await app.formStore.put([
    { ...form, type: 'permit', data: { zones: [{ name: '', scanUri: scanPath }] } },
  ]);
  key = `form/${form.id}`;
  expectedText = app.phone.values.get(key);
});

test('a form of an unknown type passes through a backup with its files', async () => {
  const { phone, services } = launchApp();

  await restoreBackup(phone, services, await createBackup(app.phone, app.services));

  expect(phone.values.get(key)).toBe(expectedText);
  expect(await phone.files.readText(scanPath)).toBe('scan');
});

test('a restore over a form of an unknown type leaves it untouched', async () => {
  await restoreBackup(app.phone, app.services, await createBackup(app.phone, app.services));

  expect(app.phone.values.get(key)).toBe(expectedText);
});

test('the clean-up leaves a form of an unknown type and its files untouched', async () => {
  const expectedPaths = [...app.phone.stored.keys()];
  await app.files.writeText('images/orphan.jpg', 'orphan');

  for (let day = 0; day < 2; day++) {
    advanceDays(app.phone, 1);
    await launchApp(app.phone).services(cleanUpFilesToken).execute();
  }

  expect(app.phone.values.get(key)).toBe(expectedText);
  expect([...app.phone.stored.keys()]).toEqual(expectedPaths);
});
