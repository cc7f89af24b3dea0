import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { coreToken } from '../../../../../../dev/coreToken';
import { formActions } from '../../../../../../test/formActions';
import { completeSceneLayout, renderApp } from '../../../../../../test/renderApp';
import { testPhone } from '../../../../../../test/standIns/testPhone';
import { createFitting } from '../../../../fittings';

const storedStroke = { kind: 'pen', colour: 'blue', points: '200,200 300,200' };
const drawnStroke = { kind: 'pen', colour: 'black', points: '20,20 80,80' };
const line = { qty: 3, unit: 'box', desc: 'Flex duct' };

/** Stores an order, runs `prepare(actions, form)` and opens the order in the editor. */
async function openOrder(data = {}, prepare = async () => {}) {
  const phone = testPhone();
  const actions = formActions(phone.launch());
  const form = await actions.start('order', data);
  await prepare(actions, form);
  const app = renderApp(phone);
  await app.tap(/ORD-0001/);
  await screen.findByRole('tab', { name: 'Grid Line' });
  const readForm = () => phone.launch()(coreToken).formStore.get(form.id);
  const expectStored = expected =>
    waitFor(async () => expect(await readForm()).toMatchObject(expected));
  return { ...app, readForm, expectStored };
}

/** Lays the canvas out at half size, so touch coordinates differ from sheet coordinates. */
async function openSketch(app) {
  await app.tap('Grid Line', 'tab');
  fireEvent(screen.getByTestId('canvas-area'), 'layout', {
    nativeEvent: { layout: { width: 180, height: 220 } },
  });
}

const drawStroke = () =>
  act(async () =>
    fireGestureHandler(getByGestureTestId('Sketch sheet'), [
      { x: 10, y: 10 },
      { x: 25, y: 25 },
      { x: 40, y: 40 },
    ]),
  );

const withThumbnail = { data: { sketchUri: expect.stringMatching(/^images\/.+\.png$/) } };

describe('Quantity/Description', () => {
  test('Next on the last cell adds a row', async () => {
    await openOrder({ lines: [line] });
    await act(async () => fireEvent(screen.getByLabelText('Item 1 unit'), 'submitEditing'));
    expect(await screen.findByLabelText('Item 2 description')).toBeOnTheScreen();
  });

  test('a suggestion keeps a quantity and unit that were already typed', async () => {
    const app = await openOrder(
      { lines: [{ qty: 3, unit: 'box', desc: '' }] },
      (actions, { projectId }) =>
        actions.start('order', { lines: [{ ...line, unit: 'roll' }] }, projectId),
    );
    await app.user.type(screen.getByLabelText('Item 1 description'), 'fle', { skipBlur: true });
    await app.tap(/^Use Flex duct/);
    await app.expectStored({ data: { lines: [{ qty: 3, unit: 'box', desc: 'Flex duct' }] } });
  });

  test('a suggested description brings its last unit', async () => {
    const app = await openOrder({}, (actions, { projectId }) =>
      actions.start('order', { lines: [line] }, projectId),
    );
    await app.tap('Add item');
    await app.user.type(screen.getByLabelText('Item 1 description'), 'fle', { skipBlur: true });
    await app.tap(/^Use Flex duct/);
    expect(screen.getByLabelText('Item 1 unit')).toHaveDisplayValue('box');
  });
});

describe('Grid Line', () => {
  test('a stroke is autosaved in sheet coordinates', async () => {
    const app = await openOrder();
    await openSketch(app);
    await drawStroke();
    await app.expectStored({ data: { sketchStrokes: [drawnStroke] } });
  });

  test('Clear can be undone after a visit to another tab', async () => {
    const app = await openOrder();
    await openSketch(app);
    await drawStroke();
    await app.tap('Clear');
    await app.tap('Clear all');
    await screen.findByRole('button', { name: 'Clear', disabled: true });

    await app.tap('HVAC', 'tab');
    await openSketch(app);
    await app.tap('Undo');
    await app.expectStored({ data: { sketchStrokes: [drawnStroke] } });
  });

  test('Clear asks first, and Cancel keeps the sketch', async () => {
    const app = await openOrder();
    await openSketch(app);
    await drawStroke();
    await app.tap('Clear');
    await screen.findByText('Clear the drawing?');
    await app.tap('Cancel');
    await app.expectStored({ data: { sketchStrokes: [drawnStroke] } });
  });

  test('label text is kept when its sheet is dismissed without Done', async () => {
    const app = await openOrder();
    await openSketch(app);
    await app.tap('Label', 'radio');
    await drawStroke();
    await app.fill('Label text', '23 5/8');
    await app.tap('Close');
    await app.expectStored({ data: { sketchStrokes: [{ kind: 'label', text: '23 5/8' }] } });
  });

  test('swipe-back is disabled only while the sketch is open', async () => {
    const isSwipeBackDisabled = () =>
      screen.UNSAFE_queryAllByProps({ gestureEnabled: false }).length > 0;
    const app = await openOrder();
    await openSketch(app);
    expect(isSwipeBackDisabled()).toBe(true);
    await app.tap('HVAC', 'tab');
    expect(isSwipeBackDisabled()).toBe(false);
  });

  test('Cancel on a sent order discards the stroke', async () => {
    const app = await openOrder({}, (actions, { id }) => actions.send(id));
    await openSketch(app);
    await drawStroke();
    await app.tap('Cancel');
    await waitFor(() => expect(screen.getByRole('button', { name: 'Clear' })).toBeDisabled());
    await app.expectStored({ status: 'sent', data: { sketchStrokes: [] } });
  });
});

describe('sketch thumbnail', () => {
  test.each([
    ['HVAC', 'tab'],
    ['Back', 'button'],
  ])('is saved on leaving the sketch by %s', async (name, role) => {
    const app = await openOrder();
    await openSketch(app);
    await drawStroke();
    await app.tap(name, role);
    await completeSceneLayout();
    await app.expectStored(withThumbnail);
  });

  test('does not reopen a signed order', async () => {
    const app = await openOrder({ sketchStrokes: [storedStroke] }, (actions, { id }) =>
      actions.sign(id),
    );
    await completeSceneLayout();
    await app.expectStored({ ...withThumbnail, status: 'signed' });
  });

  test('is deleted when the sketch changes', async () => {
    const app = await openOrder({ sketchStrokes: [storedStroke] });
    await completeSceneLayout();
    await app.expectStored(withThumbnail);
    const { sketchUri } = (await app.readForm()).data;
    expect(app.phone.stored.has(sketchUri)).toBe(true);

    await openSketch(app);
    await drawStroke();
    await waitFor(() => expect(app.phone.stored.has(sketchUri)).toBe(false));
  });

  test('does not overwrite edits made in a reopened editor when it finishes late', async () => {
    const app = await openOrder({ lines: [line] });
    await openSketch(app);
    await drawStroke();
    await app.tap('Back');
    await app.tap(/ORD-0001/);
    await app.fill('Item 1 quantity', '9');
    await app.expectStored({ data: { lines: [{ qty: 9 }] } });

    await completeSceneLayout();
    await app.expectStored({ data: { ...withThumbnail.data, lines: [{ qty: 9 }] } });
  });
});

test.each([
  [
    'Quantity/Description',
    { lines: [{ ...line, qty: { typed: 'x', problem: 'notNumber', held: 3 } }] },
  ],
  ['HVAC', { fittings: [createFitting('transition', { widthIn: 24 })] }],
])('Preview opens the %s tab when it has an invalid field', async (name, data) => {
  const app = await openOrder(data);
  await openSketch(app);
  await app.tap('Preview PDF');
  expect(await screen.findByRole('tab', { name, selected: true })).toBeOnTheScreen();
});

test('an order with only fittings opens on their tab, which counts them', async () => {
  await openOrder({ fittings: Array(2).fill(createFitting('roundElbow', { widthIn: 8 })) });

  expect(screen.getByRole('tab', { selected: true })).toHaveTextContent('HVAC 2 fittings');
});
