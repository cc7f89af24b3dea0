import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderApp } from '../../../../../test/renderApp';
import { backupStatusToken } from '../../application/backupTokens';
import { createDevice } from '../support/testDevice';

let device;

beforeEach(async () => {
  device = createDevice();
  await device.start('workOrder');
});

afterEach(() => {
  Platform.OS = 'ios';
});

async function openBackupScreen() {
  const { tap } = renderApp(device.phone);
  await tap('Settings', 'tab');
  await tap('Backup and restore');
  return tap;
}

async function chooseOtherBackup() {
  const source = createDevice();
  await source.createSentForm('From the old phone');
  device.phone.nextFile = await source.createBackup();
  const tap = await openBackupScreen();
  await tap('Choose a backup');
  await screen.findByText('1 form, 1 project, 1 image, 1 sent PDF');
  return tap;
}

test('Settings shows the date of a saved backup', async () => {
  const tap = await openBackupScreen();
  await tap('Save backup');
  await screen.findByText(/^Backed up 1 form/);
  await tap('Back');
  expect(await screen.findByText(/^Last backup Mar 1\d, 2027$/)).toBeOnTheScreen();
});

test('the reminder on the Forms tab leads to a backup, which ends it', async () => {
  await device.createSentForm();
  device.advanceDays(8);
  const { tap } = renderApp(device.phone);
  await tap('Back up now');
  await tap('Save backup');
  await screen.findByText(/^Backed up/);
  await tap('Back');
  await screen.findAllByTestId('form-row');
  await waitFor(() => expect(screen.queryByText(/no backup for a week/)).toBeNull());
});

test('a cancelled save is not recorded as a backup', async () => {
  const save = jest.spyOn(device.phone.ports.fileChooser, 'save').mockResolvedValue('cancelled');
  const tap = await openBackupScreen();
  await tap('Save backup');
  await waitFor(() => expect(save).toHaveBeenCalled());
  await waitFor(() => expect(screen.queryByRole('progressbar')).toBeNull());
  expect((await device.services(backupStatusToken).getStatus()).lastBackupAt).toBeNull();
});

test('on Android, a shared backup is recorded only once the user confirms it', async () => {
  const tap = await openBackupScreen();
  device.phone.ports.shareSheet.share = async () => {
    Platform.OS = 'android';
    return 'shared';
  };
  await tap('Share backup');
  await screen.findByText('Did you share the backup?');
  expect((await device.services(backupStatusToken).getStatus()).lastBackupAt).toBeNull();

  await tap('Yes');

  expect(await screen.findByText(/^Last backup/)).toBeOnTheScreen();
});

test('Back is ignored while a backup is in progress', async () => {
  device.phone.ports.archiver.pack = () => new Promise(() => {});
  const tap = await openBackupScreen();
  await tap('Save backup');
  await tap('Back');
  expect(screen.getByRole('progressbar', { name: 'Making the backup…' })).toBeOnTheScreen();
});

test('restored forms appear in the list', async () => {
  const tap = await chooseOtherBackup();
  await tap('Restore');
  await tap('Show forms');
  expect(await screen.findByText('From the old phone')).toBeOnTheScreen();
});

test('duplicate numbers are shown before the restore', async () => {
  await chooseOtherBackup();
  expect(screen.getByRole('heading', { name: 'Number used twice' })).toBeOnTheScreen();
  expect(screen.getByText('WO-0001')).toBeOnTheScreen();
});

test.each(['Cancel', 'Back'])('%s removes the staging directory', async buttonName => {
  const tap = await chooseOtherBackup();
  await tap(buttonName);
  await waitFor(() => expect([...device.phone.stored.keys()]).toEqual([]));
});

test('a refused file shows the reason', async () => {
  device.phone.nextFile = Buffer.from('Shopping list');
  const tap = await openBackupScreen();
  await tap('Choose a backup');
  expect(await screen.findByText(/not a Triplicate backup/)).toBeOnTheScreen();
});
