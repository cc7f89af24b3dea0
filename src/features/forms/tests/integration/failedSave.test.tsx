import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import {
  allowAllWrites,
  failAllWrites,
} from '../../../../../test/durability/support/storageFaults';
import { launchTestApp } from '../../../../../test/launchTestApp';
import { renderApp } from '../../../../../test/renderApp';

const waitOptions = { timeout: 10_000 };

let phone, tap, fill, readStoredDescription;

beforeEach(async () => {
  const app = launchTestApp();
  const { id } = await app.actions.start('workOrder');
  readStoredDescription = async () => (await app.core.formStore.get(id)).data.jobDesc;
  AppState.addEventListener.mockClear();
  ({ phone, tap, fill } = renderApp(app.phone));
  await tap(/WO-0001/);
  failAllWrites(phone);
  await fill('Job description', 'Replace fan motor');
  await screen.findByText('Could not save', {}, waitOptions);
});

const waitForBannerRemoval = () =>
  waitFor(() => expect(screen.queryAllByText('Could not save').length).toBe(0), waitOptions);

test('Retry saves the edits', async () => {
  allowAllWrites(phone);

  await tap('Retry');

  await waitForBannerRemoval();
  expect(await readStoredDescription()).toBe('Replace fan motor');
});

test('the next edit retries the save', async () => {
  allowAllWrites(phone);

  await fill('From', 'Sam Okafor');

  await waitForBannerRemoval();
  expect(await readStoredDescription()).toBe('Replace fan motor');
});

test('going to the background retries the save', async () => {
  allowAllWrites(phone);

  await act(() =>
    Promise.all(AppState.addEventListener.mock.calls.map(([, listener]) => listener('background'))),
  );

  expect(await readStoredDescription()).toBe('Replace fan motor');
});

test('the reopened editor shows the unsaved edits', async () => {
  await tap('Back');
  await tap(/WO-0001/);

  expect(await screen.findByDisplayValue('Replace fan motor', {}, waitOptions)).toBeOnTheScreen();
});

test('Retry saves the edits after the editor has closed', async () => {
  await tap('Back');
  await screen.findByTestId('form-row', {}, waitOptions);
  allowAllWrites(phone);

  await tap('Retry');

  await waitForBannerRemoval();
  expect(await readStoredDescription()).toBe('Replace fan motor');
});
