import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { completeSceneLayout } from '../../../../../test/renderApp';
import { drawStroke, emitStroke, layOutPad, openEditor, waitForPadToClose } from '../padActions';

async function openWorkOrderPad(signerName = 'Dana Whitfield') {
  const items = [{ desc: 'Filter rack', qty: 2, unit: 'ea', rate: 50 }];
  const app = await openEditor(actions => actions.start('workOrder', { items, taxPct: 5 }));
  await app.tap('Signatures');
  await app.fill('Signer name', signerName);
  return app;
}

const getDoneButton = () => screen.getByRole('button', { name: 'Done' });

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
afterEach(() => addBackListener.mockClear());

/** Calls the listeners as Android does: newest first, until one returns true. */
const pressBack = () =>
  act(async () => addBackListener.mock.calls.findLast(([, listener]) => listener()));

test('the pad shows the type, number and total being signed', async () => {
  await openWorkOrderPad();
  expect(screen.getByRole('heading', { name: 'Work Order' })).toBeOnTheScreen();
  expect(screen.getByText(/^WO-0001 · /)).toBeOnTheScreen();
  expect(screen.getByText('Total: $105.00')).toBeOnTheScreen();
});

test('Done is disabled after a single tap on the pad', async () => {
  await openWorkOrderPad();
  await drawStroke([
    { x: 100, y: 100 },
    { x: 102, y: 101 },
  ]);
  expect(getDoneButton()).toBeDisabled();
});

test('Done is disabled after Clear', async () => {
  const { tap } = await openWorkOrderPad();
  await drawStroke();
  expect(getDoneButton()).toBeEnabled();
  await tap('Clear');
  expect(getDoneButton()).toBeDisabled();
});

test('a signature without a name shows an error and cannot be saved', async () => {
  await openWorkOrderPad('  ');
  await drawStroke();
  expect(screen.getByText('Enter your name')).toBeOnTheScreen();
  expect(getDoneButton()).toBeDisabled();
});

test('a stroke is kept when a dot follows it before the next render', async () => {
  await openWorkOrderPad();
  await layOutPad();
  act(() => {
    emitStroke();
    emitStroke([{ x: 100, y: 100 }]);
  });
  expect(getDoneButton()).toBeEnabled();
});

test('Done saves the signature and closes the pad without a prompt', async () => {
  const { signPad, readForm } = await openWorkOrderPad();
  await signPad();
  await waitForPadToClose();
  expect(await readForm()).toMatchObject({
    status: 'signed',
    signatures: [{ role: 'customer', signerName: 'Dana Whitfield' }],
  });
});

test('Retry saves the same strokes after a failed write', async () => {
  const { phone, tap, readForm } = await openWorkOrderPad();
  phone.beforeWrite = () => {
    throw new Error('ENOSPC');
  };
  await drawStroke();
  await tap('Done');
  await completeSceneLayout();
  await screen.findByText('Could not save');
  phone.beforeWrite = () => {};
  await tap('Retry');
  await completeSceneLayout();
  await screen.findByLabelText('Signature of Dana Whitfield');
  expect((await readForm()).signatures).toHaveLength(1);
});

test('Android Back closes a blank pad without a prompt', async () => {
  await openWorkOrderPad();
  await pressBack();
  await waitForPadToClose();
  expect(screen.getByTestId('form-number')).toBeOnTheScreen();
});

test('Android Back prompts, and Keep signing keeps the strokes', async () => {
  const { tap } = await openWorkOrderPad();
  await drawStroke();
  await pressBack();
  await tap('Keep signing');
  expect(getDoneButton()).toBeEnabled();
});

test('Android Back prompts, and Discard closes the pad unsigned', async () => {
  const { tap, readForm } = await openWorkOrderPad();
  await drawStroke();
  await pressBack();
  await tap('Discard');
  await waitForPadToClose();
  expect((await readForm()).signatures).toEqual([]);
});

test('Cancel prompts once before it discards strokes', async () => {
  const { tap } = await openWorkOrderPad();
  await drawStroke();
  await tap('Cancel');
  await tap('Discard');
  await waitForPadToClose();
  expect(screen.getByTestId('form-status')).toHaveTextContent('Draft');
});

test('a transmittal’s pad names the role that the PDF prints', async () => {
  const { tap } = await openEditor(actions => actions.start('transmittal', { remarks: 'By hand' }));
  await tap('Signatures');
  expect(await screen.findByText('Signing as: Received by')).toBeOnTheScreen();
});

test('Read shows the form’s lines, with no input for them', async () => {
  const { tap } = await openWorkOrderPad();
  await tap('Read');
  expect(await screen.findByText(/Filter rack/)).toBeOnTheScreen();
  expect(screen.queryByDisplayValue('Filter rack')).toBeNull();
});

describe('signing a form that is already signed', () => {
  let app;

  beforeEach(async () => {
    app = await openEditor(async actions =>
      actions.sign((await actions.start('workOrder', { jobDesc: 'Service' })).id),
    );
    await app.tap('Signatures');
    await app.fill('Signer name', 'Lee Park');
    await drawStroke();
    await app.tap('Done');
    await completeSceneLayout();
    await screen.findByText('Replace the signature of Dana Whitfield?');
  });

  test('changes nothing until the question is answered', async () => {
    expect((await app.readForm()).signatures).toMatchObject([{ signerName: 'Dana Whitfield' }]);
  });

  test('keeps the replaced signature in History', async () => {
    await app.tap('Replace');
    await screen.findByLabelText('Signature of Lee Park');
    expect(await app.readForm()).toMatchObject({
      signatures: [{ signerName: 'Lee Park' }],
      versions: [{ reason: 'signatureReplaced', signerNames: ['Dana Whitfield'] }],
    });
  });
});
