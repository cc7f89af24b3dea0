import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../renderApp';
import { launchApp } from './support/launchApp';

const waitOptions = { timeout: 20_000 };
const findText = text => screen.findByText(text, {}, waitOptions);
const createItems = (count, desc = 'Filter') =>
  Array(count).fill({ desc, qty: 1, unit: 'ea', rate: 5 });

/** About 970 kB, which leaves less room than one full notes field. */
const largeItems = createItems(475, 'x'.repeat(2000));

async function openWorkOrder(data) {
  const app = launchApp();
  await app.actions.start('workOrder', data);
  const rendered = renderApp(app.phone);
  await rendered.tap(/WO-0001/);
  return rendered;
}

test('a list accepts row 500 and refuses row 501', async () => {
  const { tap } = await openWorkOrder({ items: createItems(499) });

  await tap('Add item');
  await tap('Add item');

  expect(await findText('A list can hold up to 500 rows.')).toBeOnTheScreen();
  await tap('OK');
  expect(await findText('Show all 500')).toBeOnTheScreen();
});

test.each([
  ['Item 1 description', 2000, '2,000'],
  ['Job description', 20_000, '20,000'],
])('%s accepts %i characters and refuses one more', async (label, limit, limitText) => {
  const { fill } = await openWorkOrder({ items: createItems(1) });

  await fill(label, 'a'.repeat(limit));
  fireEvent.changeText(screen.getByLabelText(label), 'b'.repeat(limit + 1));

  expect(screen.getByLabelText(label)).toHaveDisplayValue('a'.repeat(limit));
  expect(
    screen.getByText(`That would pass the limit of ${limitText} characters`),
  ).toBeOnTheScreen();
});

test('an amount accepts 999,999,999.99 and refuses one cent more', async () => {
  const { fill } = await openWorkOrder({ items: createItems(1) });

  await fill('Item 1 rate', '999999999.99');
  await fill('Item 1 rate', '1000000000');

  expect(await findText('Over the limit of 999,999,999.99')).toBeOnTheScreen();
  expect(screen.getByTestId('total')).toHaveTextContent('$999,999,999.99');
});

test('the editor refuses a change that would take the record past 1 MB', async () => {
  const { fill, tap } = await openWorkOrder({ jobDesc: 'Retrofit', items: largeItems });

  await fill('Job description', 'é'.repeat(20_000));
  await findText(/A form can hold up to 1 MB/);
  await tap('OK');

  await waitFor(
    () => expect(screen.getByLabelText('Job description').props.value).toBe('Retrofit'),
    waitOptions,
  );
});

test('a session measures the 1 MB limit in UTF-8 bytes', async () => {
  const { actions, formStore } = launchApp();
  const form = await actions.start('workOrder');

  await expect(
    actions.edit(form.id, { items: createItems(170, '管'.repeat(2000)) }),
  ).rejects.toThrow('up to 1 MB');

  expect(await formStore.get(form.id)).toEqual(form);
});

test('a form near the 1 MB limit can still be signed', async () => {
  const { actions } = launchApp();
  const { id } = await actions.start('workOrder', { items: largeItems });

  expect((await actions.sign(id)).status).toBe('signed');
});
