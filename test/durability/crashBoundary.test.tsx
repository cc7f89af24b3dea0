import { act, fireEvent, screen } from '@testing-library/react-native';
import { crashLogToken } from '../../src/features/crash-reports/application/CrashLog';
import { renderApp } from '../renderApp';
import { launchApp } from './support/launchApp';
import { allowAllWrites, failAllWrites } from './support/storageFaults';

const findText = text => screen.findByText(text, {}, { timeout: 10_000 });

let app, formId, tap;

beforeEach(async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  app = launchApp();
  formId = (await app.actions.start('workOrder')).id;
  app.phone.ports.dayPicker.Calendar = () => {
    throw new TypeError('render failure');
  };
  const rendered = renderApp(app.phone);
  tap = rendered.tap;
  await tap(/WO-0001/);
  await screen.findByLabelText('Job description', {}, { timeout: 10_000 });
});
afterEach(() => console.error.mockRestore());

const typeDescription = () =>
  fireEvent.changeText(screen.getByLabelText('Job description'), 'Replace fan motor');
const triggerRenderError = () => tap('Date');
const readStoredDescription = async () => (await app.formStore.get(formId)).data.jobDesc;

test('a render error saves the pending edits', async () => {
  typeDescription();

  await triggerRenderError();

  await findText(/latest edits to them are saved/);
  expect(await readStoredDescription()).toBe('Replace fan motor');
});

test('the crash screen leads back to the forms list', async () => {
  await triggerRenderError();

  await tap('Back to forms');

  expect(await screen.findByTestId('form-row', {}, { timeout: 10_000 })).toBeOnTheScreen();
});

test('edits that cannot be saved after a render error are retained for Retry', async () => {
  failAllWrites(app.phone);
  typeDescription();
  await triggerRenderError();
  await findText(/not saved yet/);
  allowAllWrites(app.phone);

  await tap('Retry');

  await findText(/latest edits to them are saved/);
  expect(await readStoredDescription()).toBe('Replace fan motor');
});

test('a render error is recorded', async () => {
  await triggerRenderError();

  await findText(/latest edits to them are saved/);
  expect(await app.services(crashLogToken).listReports()).toMatchObject([
    { errorName: 'TypeError', isFatal: false },
  ]);
});

test('a fatal error saves the pending edits before the app terminates', async () => {
  typeDescription();

  await act(() => app.phone.fatalErrorListener(new Error('uncaught')));

  expect(await readStoredDescription()).toBe('Replace fan motor');
});

test('a fatal error is recorded', async () => {
  await act(() => app.phone.fatalErrorListener(new RangeError('uncaught')));

  expect(await app.services(crashLogToken).listReports()).toMatchObject([
    { errorName: 'RangeError', isFatal: true },
  ]);
});
