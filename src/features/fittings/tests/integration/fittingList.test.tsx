import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { coreToken } from '../../../../../dev/coreToken';
import { formActions } from '../../../../../test/formActions';
import { renderApp } from '../../../../../test/renderApp';
import { testPhone } from '../../../../../test/standIns/testPhone';
import { createFitting } from '../../domain/Fitting';

const endCap = createFitting('endCap', { widthIn: 24, heightIn: 12, lengthIn: 1, tag: 'C1' });
const roundElbow = createFitting('roundElbow', { widthIn: 8 });

/** Stores an order with `fittings` and opens its HVAC tab. */
async function openFittings(fittings = [], { isSent = false, ...orderFields } = {}) {
  const phone = testPhone();
  const actions = formActions(phone.launch());
  const form = await actions.start('order', { fittings, ...orderFields });
  if (isSent) {
    await actions.send(form.id);
  }
  const app = renderApp(phone);
  await app.tap(/ORD-0001/);
  await app.tap('HVAC', 'tab');
  const readForm = () => phone.launch()(coreToken).formStore.get(form.id);
  const expectStoredFittings = expected =>
    waitFor(async () => expect((await readForm()).data.fittings).toEqual(expected));
  return { ...app, readForm, expectStoredFittings };
}

test('a size typed as a fraction is drawn as that fraction', async () => {
  const app = await openFittings([endCap]);
  await app.tap('Edit fitting 1');
  await app.fill('Width', '23-5/8"');
  expect(within(screen.getByTestId('fitting-diagram')).getByText('23-5/8')).toBeOnTheScreen();
});

test('a size out of range shows its error and no diagram', async () => {
  const app = await openFittings([endCap]);
  await app.tap('Edit fitting 1');
  await app.fill('Width', '250');
  expect(await screen.findByText('Cannot be over 200 in')).toBeOnTheScreen();
  expect(screen.queryByTestId('fitting-diagram')).toBeNull();
});

test('a new fitting shows no error on a field that has not been reached', async () => {
  const app = await openFittings();
  await app.tap('Add fitting');
  await app.tap('Transition');
  await app.fill('Width', '24');
  expect(await screen.findByText('Enter the height to see the drawing.')).toBeOnTheScreen();
  expect(screen.queryByText('Required')).toBeNull();
});

test('a new fitting that is closed blank is discarded, though it has the order’s gauge', async () => {
  const app = await openFittings([], { defaultGauge: '24' });
  await app.tap('Add fitting');
  await app.tap('Tee');
  await app.tap('Done');
  expect(screen.queryByRole('button', { name: 'Edit fitting 1' })).toBeNull();
});

test('editing a duplicate leaves the original unchanged', async () => {
  const app = await openFittings([endCap]);
  await app.tap('Duplicate fitting 1');
  await app.fill('Width', '30');
  await app.expectStoredFittings([endCap, { ...endCap, widthIn: 30, tag: '' }]);
});

test('removing a fitting keeps the next one intact', async () => {
  const app = await openFittings([endCap, roundElbow]);
  await app.tap('Edit fitting 2');
  await app.tap('Done');
  await app.tap('Remove fitting 1');
  await app.tap('Remove');
  expect(await screen.findByText('1. Round elbow')).toBeOnTheScreen();
  await app.expectStoredFittings([roundElbow]);
});

test('invalid text is reverted when a change of shape hides its field', async () => {
  const app = await openFittings([endCap]);
  await app.tap('Edit fitting 1');
  await app.fill('Height', 'abc');
  await app.tap('Round', 'radio');
  await app.expectStoredFittings([{ ...endCap, shape: 'round' }]);
});

test('Preview opens the fitting that has an invalid field', async () => {
  const app = await openFittings([endCap, createFitting('reducer', { widthIn: 14 })]);
  await app.tap('Preview PDF');
  expect(await screen.findByLabelText('Outlet diameter')).toBeOnTheScreen();
  expect(screen.getByText('Required')).toBeOnTheScreen();
});

test('cancelling the addition of a fitting to a sent order leaves it unchanged', async () => {
  const app = await openFittings([endCap], { isSent: true });
  await app.tap('Add fitting');
  await app.tap('Tee');
  await app.tap('Cancel');
  await waitFor(() => expect(screen.queryAllByText('This form has been sent').length).toBe(0));

  expect(screen.getByText('Choose a fitting')).toBeOnTheScreen();
  expect(screen.getByTestId('form-status')).toHaveTextContent('Sent');
  expect(await app.readForm()).toMatchObject({ status: 'sent', data: { fittings: [endCap] } });
});

test('"Show all" reaches fittings before the last 20', async () => {
  const app = await openFittings([endCap, ...Array(20).fill(roundElbow)]);
  expect(screen.queryByText('1. End cap · C1')).toBeNull();
  await app.tap('Show all');
  expect(await screen.findByText('1. End cap · C1')).toBeOnTheScreen();
});

test('a double tap on Duplicate adds one copy', async () => {
  const app = await openFittings([roundElbow]);
  const button = await screen.findByRole('button', { name: 'Duplicate fitting 1' });
  fireEvent.press(button);
  fireEvent.press(button);
  await app.expectStoredFittings([roundElbow, roundElbow]);
});

test('a next piece that needs no typing is kept', async () => {
  const app = await openFittings([roundElbow]);

  await app.tap('Next piece');
  await app.tap('Round elbow');
  await app.tap('Done');

  await app.expectStoredFittings([roundElbow, roundElbow]);
});

test('"Next piece" opens the last fitting if it is invalid', async () => {
  const app = await openFittings([createFitting('reducer', { widthIn: 14 })]);

  await app.tap('Next piece');

  expect(await screen.findByText('Required')).toBeOnTheScreen();
});

test.each([
  ['Convert the sizes', 'Millimetres', 'Ø 203.2, 90°'],
  ['Keep the numbers', 'Millimetres', 'Ø 8, 90°'],
  ['Cancel', 'Inches', 'Ø 8, 90°'],
])('answering a switch of unit with "%s" leaves %s and %s', async (answer, unit, sizes) => {
  const app = await openFittings([roundElbow]);
  await app.tap('More details for all fittings');

  await app.tap('Millimetres', 'radio');
  await app.tap(answer);

  expect(await screen.findByRole('radio', { name: unit, checked: true })).toBeOnTheScreen();
  expect(screen.getByText(sizes)).toBeOnTheScreen();
});
