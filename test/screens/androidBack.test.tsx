import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { coreToken } from '../../dev/coreToken';
import { createFitting } from '../../src/features/fittings';
import { listOpenModals, setUpAndroidBack } from '../androidBack';
import { launchTestApp } from '../launchTestApp';
import { renderApp } from '../renderApp';
import { createRfi, openRfiEditor } from '../rfiEditor';

const pressBack = setUpAndroidBack();

async function openEditor(type, data = {}, prepareForm = async () => {}) {
  const { phone, actions } = launchTestApp();
  const form = await actions.start(type, data);
  await prepareForm(actions, form.id);
  const app = renderApp(phone);
  await app.tap(new RegExp(form.number));
  await screen.findByTestId('form-number');
  return { ...app, readForm: () => phone.launch()(coreToken).formStore.get(form.id) };
}

/** Presses Back once for each open sheet, and once more for the editor. */
async function leaveEditor(sheetCount = 0) {
  for (let openCount = sheetCount; openCount >= 0; openCount--) {
    expect(listOpenModals()).toHaveLength(openCount);
    await pressBack();
  }
  await waitFor(() => expect(screen.queryByTestId('form-number')).toBeNull());
}

async function dragOnCanvas(canvasName) {
  fireEvent(screen.getByTestId('canvas-area'), 'layout', {
    nativeEvent: { layout: { width: 360, height: 440 } },
  });
  const points = [20, 60, 100].map(offset => ({ x: offset, y: offset }));
  await act(async () => fireGestureHandler(getByGestureTestId(canvasName), points));
}

test.each([
  ['More menu', ['More']],
  ['Move sheet', ['More', 'Move']],
  ['Delete dialog', ['More', 'Delete']],
  ['contact sheet', ['Add contact']],
  ['dropdown', ['To']],
  ['signature dialog', ['E-mail']],
])('Back closes the %s and keeps an earlier edit', async (_sheetName, buttonNames) => {
  const app = await openEditor('workOrder');
  await app.fill('Job description', 'Replace fan motor');
  for (const buttonName of buttonNames) {
    await app.tap(buttonName);
  }

  await leaveEditor(1);

  expect((await app.readForm()).data.jobDesc).toBe('Replace fan motor');
});

test('Back saves an edit that autosave has not reached', async () => {
  const app = await openEditor('workOrder');
  fireEvent.changeText(screen.getByLabelText('Job description'), 'Replace fan motor');

  await leaveEditor();

  expect((await app.readForm()).data.jobDesc).toBe('Replace fan motor');
});

test('Back declines to reopen a signed form', async () => {
  const app = await openEditor('workOrder', { jobDesc: 'As signed' }, (actions, formId) =>
    actions.sign(formId),
  );
  await app.fill('Job description', 'Changed');

  await leaveEditor(1);

  expect(await app.readForm()).toMatchObject({ status: 'signed', data: { jobDesc: 'As signed' } });
});

test('Back closes a row and then Show all, and keeps the edit to the row', async () => {
  const lines = Array.from({ length: 21 }, () => ({ qty: 1, unit: 'ea', desc: 'Duct' }));
  const app = await openEditor('order', { lines });
  await app.tap('Show all');
  await app.tap(/^Item 1:/);
  await app.fill('Item 1 quantity', '7');

  await leaveEditor(2);

  expect((await app.readForm()).data.lines[0].qty).toBe(7);
});

test('Back closes the fitting chooser and adds no fitting', async () => {
  const app = await openEditor('order');
  await app.tap('HVAC', 'tab');
  await app.tap('Add fitting');

  await leaveEditor(1);

  expect((await app.readForm()).data.fittings).toEqual([]);
});

test('Back closes the fitting editor and keeps its sizes', async () => {
  const app = await openEditor('order', {
    fittings: [createFitting('roundElbow', { widthIn: 8 })],
  });
  await app.tap('HVAC', 'tab');
  await app.tap('Edit fitting 1');
  await app.fill('Diameter', '14');

  await leaveEditor(1);

  expect((await app.readForm()).data.fittings[0].widthIn).toBe(14);
});

test('Back closes the hazard list and adds no hazard', async () => {
  const app = await openEditor('hazard');
  await app.tap('Pick hazards');
  await app.tap('Sharp metal', 'checkbox');

  await leaveEditor(1);

  expect((await app.readForm()).data.hazards).toEqual([]);
});

test('Back closes the contact sheet, which reopens with the typed text', async () => {
  const app = await openEditor('workOrder');
  await app.tap('Add contact');
  await app.fill('Contact name', 'Priya Raman');

  await pressBack();
  await app.tap('Add contact');

  expect(screen.getByLabelText('Contact name')).toHaveDisplayValue('Priya Raman');
});

test('Back closes the recipient sheet and sends nothing', async () => {
  const app = await openEditor('workOrder', { jobDesc: 'Service' }, (actions, formId) =>
    actions.sign(formId),
  );
  await app.tap('E-mail');
  await app.tap('Not now');
  await screen.findByText('Who gets this e-mail?');

  await leaveEditor(1);

  expect(app.phone.mailed).toEqual([]);
});

test('Back closes the photo viewer and keeps the caption', async () => {
  const { phone, readForm } = await createRfi({ captions: [''] });
  const app = await openRfiEditor(phone);
  await app.fill('Photo 1 caption', 'Duct clash');
  await app.tap('View photo 1');

  await leaveEditor(1);

  expect((await readForm()).photos[0].caption).toBe('Duct clash');
});

test('Back closes the photo markup and keeps its marks', async () => {
  const { phone, readForm } = await createRfi({ captions: [''] });
  const app = await openRfiEditor(phone);
  await app.tap('Mark up photo 1');
  await dragOnCanvas('Photo markup');

  await leaveEditor(1);

  expect((await readForm()).photos[0].marks).toMatchObject([{ kind: 'arrow' }]);
});

test('Back closes the label sheet and keeps its text', async () => {
  const { phone, readForm } = await createRfi({ captions: [''] });
  const app = await openRfiEditor(phone);
  await app.tap('Mark up photo 1');
  await app.tap('Label', 'radio');
  await dragOnCanvas('Photo markup');
  await app.fill('Label text', '6 in');

  await leaveEditor(2);

  expect((await readForm()).photos[0].marks).toMatchObject([{ kind: 'label', text: '6 in' }]);
});

test('Back closes the type filter and leaves the list unfiltered', async () => {
  const app = await openEditor('workOrder');
  await leaveEditor();
  await app.tap('Form type');

  await pressBack();

  expect(listOpenModals()).toHaveLength(0);
  expect(screen.getByText('WO-0001')).toBeOnTheScreen();
});

test('Back saves a page of Settings', async () => {
  const app = renderApp();
  await app.tap('Settings', 'tab');
  await app.tap('Company');
  await app.fill('Company name', 'Northline Mechanical');

  await pressBack();

  const { companyStore } = app.phone.launch()(coreToken);
  expect((await companyStore.get()).name).toBe('Northline Mechanical');
});

test('Back on an invalid project asks, and a second Back returns to the typed text', async () => {
  const app = renderApp();
  await app.tap('Projects', 'tab');
  await app.tap('New project');
  await app.fill('Job number', '2614');

  await pressBack();
  await screen.findByText('Discard your changes?');
  await pressBack();

  expect(listOpenModals()).toHaveLength(0);
  expect(screen.getByLabelText('Job number')).toHaveDisplayValue('2614');
});
