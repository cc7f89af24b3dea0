import { deleteFormToken } from '../../../forms/application/DeleteFormUseCase';
import { createBackupToken } from '../../application/backupTokens';
import { cloneDevice, createDevice } from '../support/testDevice';

let device;
let form;

beforeEach(async () => {
  device = createDevice();
  await device.setCompany('Northline');
  form = await device.createSentForm();
});

const corruptValue = key => device.phone.values.set(key, '{"version":1,"val');

test.each([
  ['a damaged form record', () => corruptValue(`form/${form.id}`)],
  ['a damaged form record and index', () => [`form/${form.id}`, 'forms'].forEach(corruptValue)],
  ['a lost form record that is still indexed', () => device.phone.values.delete(`form/${form.id}`)],
  ['a damaged project record', () => corruptValue(`project/${form.projectId}`)],
  ['a damaged company record', () => corruptValue('company')],
  ['damaged counters', () => corruptValue('counters')],
  ['a deleted form', () => device.services(deleteFormToken).execute(form.id)],
  ['a missing signature image', () => device.phone.files.remove(form.signatures[0].imageUri)],
  [
    'a truncated sent PDF',
    async () => {
      await device.phone.files.remove(form.sentCopies[0].pdfUri);
      await device.phone.files.writeText(form.sentCopies[0].pdfUri, '%PDF');
    },
  ],
])('a restore recovers %s', async (_name, injectDamage) => {
  const expectedState = await device.readState();
  const zip = await device.createBackup();
  await injectDamage();

  const restarted = createDevice(device.phone);
  await restarted.restoreBackup(zip);

  expect(await restarted.readState()).toEqual(expectedState);
});

test('a restore does not overwrite a record in a newer format', async () => {
  const zip = await device.createBackup();
  const newerRecord = JSON.stringify({ version: 99, value: {} });
  device.phone.values.set(`form/${form.id}`, newerRecord);

  const plan = await device.restoreBackup(zip);

  expect(plan.forms).toMatchObject([{ outcome: 'skipped' }]);
  expect(device.phone.values.get(`form/${form.id}`)).toBe(newerRecord);
});

test('a backup omits and reports an unreadable form', async () => {
  await device.start('workOrder');
  corruptValue(`form/${form.id}`);
  expect(await device.services(createBackupToken).execute('save')).toMatchObject({
    unreadableCount: 1,
    manifest: { forms: [expect.stringContaining('WO-0002')] },
  });
});

test('a form whose image is missing is still backed up', async () => {
  await device.phone.files.remove(form.signatures[0].imageUri);
  expect(await (await cloneDevice(device)).formStore.get(form.id)).toEqual(form);
});

test('a damaged version record does not invalidate later backups', async () => {
  await device.edit(form.id, { jobDesc: 'Edited' });
  const [{ recordUri }] = (await device.formStore.get(form.id)).versions;
  await device.phone.files.remove(recordUri);
  await device.phone.files.writeText(recordUri, '{');

  expect(await (await cloneDevice(device)).readState()).toEqual(await device.readState());
});

test('a project that the backup omits is rebuilt from its signed form', async () => {
  corruptValue(`project/${form.projectId}`);
  const { projectStore } = await cloneDevice(device);
  expect(await projectStore.get(form.projectId)).toMatchObject({ name: 'Harbour View' });
});
