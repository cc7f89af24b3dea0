import { screen } from '@testing-library/react-native';
import { createBackup } from '../../../../../test/backupActions';
import { launchTestApp } from '../../../../../test/launchTestApp';
import { pressFormRow, renderApp } from '../../../../../test/renderApp';

test('a restore does not start while a draft cannot be saved', async () => {
  const { phone, actions } = launchTestApp();
  const form = await actions.start('transmittal');
  const source = launchTestApp();
  const backedUpForm = await source.actions.start('rfi');
  phone.nextFile = await createBackup(source.phone, source.services);
  phone.beforeWrite = description => {
    if (description.includes(`form/${form.id}`)) {
      throw new Error('ENOSPC');
    }
  };
  const { tap, fill } = renderApp(phone);
  await pressFormRow(await screen.findByTestId('form-row'));
  await fill('Remarks', 'Unsaved remark');
  await tap('Back');
  await tap('Settings', 'tab');
  await tap('Backup and restore');
  await tap('Choose a backup');

  await tap('Restore');

  expect(await screen.findByRole('heading', { name: 'Could not save' })).toBeOnTheScreen();
  expect(phone.values.has(`form/${backedUpForm.id}`)).toBe(false);
});
