import { screen, waitFor } from '@testing-library/react-native';
import { cleanUpFilesToken } from '../../src/application/maintenanceTokens';
import { missingRecordsToken } from '../../src/features/backup/application/backupTokens';
import { createBackup, restoreBackup } from '../backupActions';
import { renderApp } from '../renderApp';
import { testPhone } from '../standIns/testPhone';
import { readVerifiedState } from './support/invariants';
import { advanceDays, clonePhone, launchApp } from './support/launchApp';
import { damageValue } from './support/storageFaults';

const noticeTitle = 'Your forms did not reach this phone';

let phone, form, zipBytes, transferredPaths;

// An iCloud restore that brings the documents directory without AsyncStorage's database.
beforeEach(async () => {
  const { actions, services, phone: oldPhone } = launchApp();
  const { id } = await actions.start('workOrder');
  await actions.sign(id);
  form = await actions.send(id);
  zipBytes = await createBackup(oldPhone, services);
  phone = clonePhone(oldPhone);
  phone.values.clear();
  await phone.files.remove('tmp');
  transferredPaths = [...phone.stored.keys()];
  advanceDays(phone, 1);
});

const listRemainingPaths = () => transferredPaths.filter(path => phone.stored.has(path));

async function runDailyCleanUps(dayCount) {
  for (let day = 0; day < dayCount; day++) {
    advanceDays(phone, 1);
    await launchApp(phone).services(cleanUpFilesToken).execute();
  }
}

describe('the clean-up', () => {
  test('deletes no transferred file', async () => {
    await runDailyCleanUps(4);

    expect(listRemainingPaths()).toEqual(transferredPaths);
  });

  test.each([0, 1])(
    'deletes no transferred file if a form is made after %i runs',
    async runCount => {
      await runDailyCleanUps(runCount);
      await launchApp(phone).actions.start('rfi');

      await runDailyCleanUps(4);

      expect(listRemainingPaths()).toEqual(transferredPaths);
    },
  );

  test('deletes no transferred file after its own state is damaged', async () => {
    await runDailyCleanUps(1);
    damageValue(phone, 'fileCleanUp');

    await runDailyCleanUps(4);

    expect(listRemainingPaths()).toEqual(transferredPaths);
  });

  test('deletes no transferred file after its first run could not write', async () => {
    jest.spyOn(phone.files, 'writeText').mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(runDailyCleanUps(1)).rejects.toThrow('ENOSPC');

    await runDailyCleanUps(4);

    expect(listRemainingPaths()).toEqual(transferredPaths);
  });

  test('deletes no file of either phone after a second transfer', async () => {
    await runDailyCleanUps(1);
    await phone.files.writeText('images/second-phone.png', 'signature');
    transferredPaths.push('images/second-phone.png');
    phone.values.clear();

    await runDailyCleanUps(4);

    expect(listRemainingPaths()).toEqual(transferredPaths);
  });

  test('deletes a file that is orphaned later', async () => {
    await runDailyCleanUps(1);
    await phone.files.writeText('images/orphan.png', 'orphan');

    await runDailyCleanUps(2);

    expect(phone.stored.has('images/orphan.png')).toBe(false);
  });
});

test('a restore over the transferred files brings the form back whole', async () => {
  await runDailyCleanUps(2);
  const app = launchApp(phone);

  await restoreBackup(phone, app.services, zipBytes);

  expect((await readVerifiedState(app)).forms).toEqual([form]);
});

describe('the notice', () => {
  const isNoticeDue = (device = phone) =>
    launchApp(device).services(missingRecordsToken).isNoticeDue();

  test('is not due on a fresh install', async () => {
    expect(await isNoticeDue(testPhone())).toBe(false);
  });

  test('is not due for a file that is orphaned after the first launch', async () => {
    const freshPhone = testPhone();
    await isNoticeDue(freshPhone);
    await freshPhone.files.writeText('images/discarded-logo.png', 'logo');

    expect(await isNoticeDue(freshPhone)).toBe(false);
  });

  test('is not due on a phone that has its records', async () => {
    await restoreBackup(phone, launchApp(phone).services, zipBytes);

    expect(await isNoticeDue()).toBe(false);
  });

  test('is still due after the user has made a form', async () => {
    await isNoticeDue();
    await launchApp(phone).actions.start('rfi');

    expect(await isNoticeDue()).toBe(true);
  });

  test('leads to Restore, and is gone after a restore', async () => {
    phone.nextFile = zipBytes;
    const { tap } = renderApp(phone);

    await tap('Restore a backup');
    await tap('Choose a backup');
    await tap('It replaces that phone', 'radio');
    await tap('Restore');
    await tap('Show forms');

    await screen.findByTestId('form-row');
    await waitFor(() => expect(screen.queryByText(noticeTitle)).not.toBeOnTheScreen());
  });

  test('stays dismissed after a restart', async () => {
    await renderApp(phone).tap('Dismiss');
    await waitFor(() => expect(screen.queryByText(noticeTitle)).not.toBeOnTheScreen());

    expect(await isNoticeDue()).toBe(false);
  });
});
