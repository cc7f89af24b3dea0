import { screen } from '@testing-library/react-native';
import { renderApp } from '../renderApp';
import { launchApp } from './support/launchApp';
import { damageValue, failReadsOfKey, markValueAsNewer } from './support/storageFaults';

const findText = text => screen.findByText(text, {}, { timeout: 10_000 });

let phone, actions, form;

beforeEach(async () => {
  ({ phone, actions } = launchApp());
  form = await actions.start('workOrder', { jobDesc: 'Replace fan motor' });
});

test('a failed read of the list shows an error instead of the empty state', async () => {
  failReadsOfKey(phone, 'forms');

  renderApp(phone);

  expect(await findText('Could not open your forms')).toBeOnTheScreen();
  expect(screen.queryByText(/No forms yet/)).toBeNull();
});

test('a damaged form is listed as unreadable once it has failed to open', async () => {
  damageValue(phone, `form/${form.id}`);
  const { tap } = renderApp(phone);

  await tap(/WO-0001/);
  await findText('This form is unreadable');
  await tap('Back');

  expect(await findText('Unreadable')).toBeOnTheScreen();
});

test('a damaged form can be deleted after a confirmation', async () => {
  damageValue(phone, `form/${form.id}`);
  const { tap } = renderApp(phone);

  await tap(/WO-0001/);
  await tap('Delete form');
  await screen.findByRole('button', { name: 'Delete', disabled: false }, { timeout: 10_000 });
  await tap('Delete');

  expect(await findText(/No forms yet/)).toBeOnTheScreen();
});

test('a form from a newer version asks for an update and cannot be deleted', async () => {
  markValueAsNewer(phone, `form/${form.id}`);

  await renderApp(phone).tap(/WO-0001/);

  expect(await findText(/Update the app/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete form' })).toBeNull();
});

test.each([
  ['company profile', () => 'company'],
  ['project', () => `project/${form.projectId}`],
])('a form opens after its damaged %s is repaired', async (noun, getKey) => {
  await actions.saveCompany({ name: 'Northline Mechanical' });
  damageValue(phone, getKey());
  const { tap } = renderApp(phone);

  await tap(/WO-0001/);
  await tap(`Repair ${noun}`);
  await tap('Repair');

  expect(
    await screen.findByDisplayValue('Replace fan motor', {}, { timeout: 10_000 }),
  ).toBeOnTheScreen();
});

test('a missing signature image shows as missing', async () => {
  const { signatures } = await actions.sign(form.id);
  phone.stored.delete(signatures[0].imageUri);

  await renderApp(phone).tap(/WO-0001/);

  expect(await findText('Missing')).toBeOnTheScreen();
});
