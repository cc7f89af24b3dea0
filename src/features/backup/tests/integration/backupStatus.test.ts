import { backupStatusToken } from '../../application/backupTokens';
import { cloneDevice, createDevice } from '../support/testDevice';

let device;
let formId;

beforeEach(async () => {
  device = createDevice();
  formId = (await device.start('workOrder')).id;
  device.advanceDays(1);
});

const getStatus = (target = device) => target.services(backupStatusToken).getStatus();
const recordBackup = () =>
  device.services(backupStatusToken).recordBackup(device.phone.time.toISOString());

test.each([
  [20, false],
  [31, true],
])('with no backup after %i days, the reminder is due: %s', async (dayCount, expected) => {
  device.advanceDays(dayCount);
  expect(await getStatus()).toEqual({ lastBackupAt: null, isReminderDue: expected });
});

test.each([
  ['a new form', 31, true, () => device.start('workOrder')],
  ['an edit', 31, true, () => device.edit(formId, { jobDesc: 'Edited' })],
  ['a new form', 20, false, () => device.start('workOrder')],
  ['no new work', 90, false, () => undefined],
])(
  'with %s %i days after a backup, the reminder is due: %s',
  async (_name, dayCount, expected, doWork) => {
    await recordBackup();
    device.advanceDays(dayCount);
    await doWork();
    expect((await getStatus()).isReminderDue).toBe(expected);
  },
);

test('a backup restored on a new device counts as its last backup', async () => {
  const { lastBackupAt } = await getStatus(await cloneDevice(device));
  expect(lastBackupAt).toBe(device.phone.time.toISOString());
});

test('a restored backup that lacks a local form does not count as the last backup', async () => {
  await device.restoreBackup(await createDevice().createBackup());
  expect((await getStatus()).lastBackupAt).toBeNull();
});
