import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchTestApp } from '../../../../../../test/launchTestApp';
import { renderApp } from '../../../../../../test/renderApp';

const checks = [
  { label: 'Belts', result: 'fail' },
  { label: 'Filters', result: null },
  { label: 'Economizer', result: 'na' },
];
const createReading = (param, value = null) => ({ param, value, unit: '°F', rated: null });

async function openReport(data) {
  const { phone, actions } = launchTestApp();
  const { id } = await actions.start('startup', data);
  const app = renderApp(phone);
  await app.tap(/SR-0001/);
  const expectStored = expected =>
    waitFor(async () =>
      expect((await launchTestApp(phone).core.formStore.get(id)).data).toMatchObject(expected),
    );
  return { ...app, expectStored };
}

test('"Pass the rest" changes only the unanswered checks', async () => {
  const app = await openReport({ checks });

  await app.tap('Pass the rest');

  await app.expectStored({ checks: [{ result: 'fail' }, { result: 'pass' }, { result: 'na' }] });
});

test('tapping a label renames its row', async () => {
  const app = await openReport({ checks });

  await app.tap('Filters');
  await app.fill('Check 2 label', 'MERV 13 filters');
  await app.tap('Done');

  expect(screen.getByRole('button', { name: 'MERV 13 filters' })).toBeOnTheScreen();
});

test('removing a row closes its sheet and keeps the other answers', async () => {
  const app = await openReport({ checks });

  await app.tap('Belts');
  await app.tap('Remove check 1');
  await app.tap('Remove');

  await app.expectStored({ checks: checks.slice(1) });
  expect(screen.queryByLabelText('Check 1 label')).toBeNull();
});

test('a double tap on "Add reading" adds one row', async () => {
  const app = await openReport({});
  const button = await screen.findByRole('button', { name: 'Add reading' });

  fireEvent.press(button);
  fireEvent.press(button);
  await app.fill('Reading 1 parameter', 'Oil pressure');

  await app.expectStored({ readings: [{ param: 'Oil pressure' }] });
});

test('a new row that is closed blank is discarded', async () => {
  const app = await openReport({});

  await app.tap('Add reading');
  await app.tap('Done');

  await waitFor(() => expect(screen.queryByLabelText('Reading 1 value')).toBeNull());
});

test('the temperature split follows its readings', async () => {
  const app = await openReport({
    readings: [createReading('Return air', 75), createReading('Supply air')],
  });

  await app.fill('Reading 2 value', '56.5');

  expect(await screen.findByText('Temperature split: 18.5 °F')).toBeOnTheScreen();
});

test('Preview reaches an invalid reading past the first 50', async () => {
  const invalidReading = createReading('Coil', { typed: 'x', problem: 'notNumber', held: null });
  const app = await openReport({
    readings: [...Array(50).fill(createReading('Zone', 70)), invalidReading],
  });
  await screen.findByLabelText('Show all');

  await app.tap('Preview PDF');

  expect(await screen.findByLabelText('Reading 51 value')).toHaveDisplayValue('x');
});
