import { deleteFormToken } from '../../../forms/application/DeleteFormUseCase';
import { backupStatusToken } from '../../application/backupTokens';
import { cloneDevice, createDevice } from '../support/testDevice';

let device, form;

beforeEach(async () => {
  device = createDevice();
  form = await device.start('workOrder');
});

const getStatus = (target = device) => target.services(backupStatusToken).getStatus();

async function isReminderDueAfter(dayCount) {
  device.advanceDays(dayCount);
  return (await getStatus()).isReminderDue;
}

describe.each([
  ['before the first backup', () => undefined],
  ['after a backup', () => device.createBackup()],
])('%s', (_name, backUp) => {
  beforeEach(async () => {
    await backUp();
  });

  test.each([
    [6, false],
    [8, true],
  ])('%i days after a signature, the reminder is due: %s', async (dayCount, expected) => {
    await device.sign(form.id);
    expect(await isReminderDueAfter(dayCount)).toBe(expected);
  });

  test('a draft raises no reminder', async () => {
    await device.edit(form.id, { jobDesc: 'Edited' });
    expect(await isReminderDueAfter(30)).toBe(false);
  });

  test('a deleted form raises no reminder', async () => {
    await device.sign(form.id);
    await device.services(deleteFormToken).execute(form.id);
    expect(await isReminderDueAfter(30)).toBe(false);
  });
});

test.each([
  ['everything', false],
  ['newWork', false],
  ['project', true],
])('after a backup of %s, the reminder is due: %s', async (scope, expected) => {
  await device.createBackup();
  await device.sign(form.id);
  await device.createBackup({ scope, projectId: form.projectId });
  expect(await isReminderDueAfter(30)).toBe(expected);
});

test('a backup made with the clock a year ahead does not postpone the reminder', async () => {
  device.advanceDays(365);
  await device.createBackup();
  device.advanceDays(-364);
  await device.sign(form.id);
  expect(await isReminderDueAfter(8)).toBe(true);
});

test('a backup restored on a new device counts as its last backup', async () => {
  expect(await getStatus(await cloneDevice(device))).toMatchObject({
    lastBackupAt: device.phone.time.toISOString(),
    hasFullBackup: true,
  });
});

test('a backup restored beside local forms does not count as the last backup', async () => {
  await device.restoreFrom(createDevice());
  expect((await getStatus()).lastBackupAt).toBeNull();
});
