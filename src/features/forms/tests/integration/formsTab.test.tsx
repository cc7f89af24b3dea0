import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { formActions } from '../../../../../test/formActions';
import { renderApp } from '../../../../../test/renderApp';
import { testPhone } from '../../../../../test/standIns/testPhone';

let phone, actions, signedForm, rfi;

beforeEach(async () => {
  phone = testPhone();
  phone.time = new Date(2027, 2, 10, 9);
  actions = formActions(phone.launch());
  const harbour = await actions.addProject();
  const depot = await actions.addProject({ name: 'Łódź Depot', jobNumber: '77' });
  await actions.start('workOrder', { jobDesc: 'Replace fan motor' }, harbour.id);
  const boiler = await actions.start('workOrder', { jobDesc: 'Service boiler' }, depot.id);
  signedForm = await actions.sign(boiler.id);
  rfi = await actions.start('rfi', { subject: 'Fan clash', neededBy: '2027-03-12' }, depot.id);
  await actions.send(rfi.id);
});

const getListedNumbers = () =>
  screen.queryAllByText(/^[A-Z]+-\d{4}$/).map(text => text.props.children);

const expectListedNumbers = expected => waitFor(() => expect(getListedNumbers()).toEqual(expected));

async function openFormsTab() {
  const app = renderApp(phone);
  await screen.findByText('3 forms');
  return app;
}

test('lists forms newest first', async () => {
  await openFormsTab();
  await expectListedNumbers(['RFI-0001', 'WO-0002', 'WO-0001']);
});

describe('filters', () => {
  test.each([
    ['Draft', 'WO-0001'],
    ['Signed', 'WO-0002'],
    ['Sent', 'RFI-0001'],
  ])('status %s shows only %s', async (status, expectedNumber) => {
    const { tap } = await openFormsTab();
    await tap(status, 'checkbox');
    await expectListedNumbers([expectedNumber]);
  });

  test('a type shows only its forms', async () => {
    const { tap } = await openFormsTab();
    await tap('Form type');
    await tap('Work Order', 'radio');
    await expectListedNumbers(['WO-0002', 'WO-0001']);
  });

  test('a date preset shows only the forms dated in it', async () => {
    const { id } = await actions.start('transmittal', {}, rfi.projectId);
    await actions.edit(id, {}, { date: '2027-02-28' });
    const { tap } = renderApp(phone);
    await tap('Dates');
    await tap('Last month', 'radio');
    await expectListedNumbers(['TR-0001']);
  });

  test('"Show all forms" clears a combination that matches nothing', async () => {
    const { tap, fill } = await openFormsTab();
    await tap('Sent', 'checkbox');
    await fill('Search forms', 'boiler');
    await tap('Show all forms');
    await expectListedNumbers(['RFI-0001', 'WO-0002', 'WO-0001']);
  });
});

test.each([
  ['a number', 'wo-0002', ['WO-0002']],
  ['a project, ignoring accents', 'lodz', ['RFI-0001', 'WO-0002']],
  ['a title, ignoring case', 'FAN', ['RFI-0001', 'WO-0001']],
  ['words from both title and project', ' fan  harbour ', ['WO-0001']],
])('search finds %s', async (_description, query, expectedNumbers) => {
  const { fill } = await openFormsTab();
  await fill('Search forms', query);
  await expectListedNumbers(expectedNumbers);
});

describe('deleting the form that a long press selected', () => {
  async function answerDeletePrompt(answer) {
    const { tap, user } = await openFormsTab();
    await user.longPress(screen.getByText('Service boiler'));
    await tap('Delete form');
    await tap(answer);
  }

  test('removes the row once confirmed', async () => {
    await answerDeletePrompt('Delete');
    await expectListedNumbers(['RFI-0001', 'WO-0001']);
  });

  test('removes the signature image', async () => {
    await answerDeletePrompt('Delete');
    const { imageUri } = signedForm.signatures[0];
    await waitFor(async () => expect(await phone.files.exists(imageUri)).toBe(false));
  });

  test('keeps the form on Cancel', async () => {
    await answerDeletePrompt('Cancel');
    await expectListedNumbers(['RFI-0001', 'WO-0002', 'WO-0001']);
  });
});

describe('Overdue', () => {
  const dayAfterDeadline = new Date(2027, 2, 13, 0, 5);

  test('shows on a sent RFI from the day after its deadline', async () => {
    phone.time = dayAfterDeadline;
    await openFormsTab();
    expect(screen.getByText('Overdue')).toBeOnTheScreen();
  });

  test('does not show late on the day of the deadline', async () => {
    phone.time = new Date(2027, 2, 12, 23, 55);
    await openFormsTab();
    expect(screen.queryByText('Overdue')).toBeNull();
  });

  test('does not show on an RFI that is answered', async () => {
    phone.time = dayAfterDeadline;
    await actions.edit(rfi.id, { answer: 'Route it below the beam' });
    await openFormsTab();
    expect(screen.queryByText('Overdue')).toBeNull();
  });

  test('still shows on a sent RFI that is back in Draft', async () => {
    phone.time = dayAfterDeadline;
    await actions.edit(rfi.id, { question: 'Reworded' });
    await openFormsTab();
    expect(screen.getByText('Overdue')).toBeOnTheScreen();
  });

  test('appears when the app returns to the foreground on a later day', async () => {
    AppState.addEventListener.mockClear();
    await openFormsTab();
    phone.time = dayAfterDeadline;
    await act(async () =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
    );
    expect(screen.getByText('Overdue')).toBeOnTheScreen();
  });
});
