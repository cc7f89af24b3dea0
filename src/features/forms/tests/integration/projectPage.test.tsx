import { screen, waitFor } from '@testing-library/react-native';
import { formActions } from '../../../../../test/formActions';
import { renderApp } from '../../../../../test/renderApp';
import { testPhone } from '../../../../../test/standIns/testPhone';

let phone, tap;

beforeEach(async () => {
  phone = testPhone();
  phone.time = new Date(2027, 2, 10, 9);
  const actions = formActions(phone.launch());
  const project = await actions.addProject();
  const addForm = async (type, date, data = {}) =>
    actions.edit((await actions.start(type, data, project.id)).id, {}, { date });

  await addForm('workOrder', '2027-03-10');
  await actions.sign((await addForm('workOrder', '2027-03-09')).id);
  await actions.send((await addForm('rfi', '2027-03-01', { neededBy: '2027-03-05' })).id);
  await actions.send((await addForm('rfi', '2027-03-01', { answer: 'Approved' })).id);
  await addForm('rfi', '2027-03-10');
  await actions.start('workOrder', {}, (await actions.addProject({ name: 'Mill Street' })).id);

  ({ tap } = renderApp(phone));
  await tap('Projects', 'tab');
  await tap('Harbour View');
  await screen.findByRole('radio', { name: '5 forms' });
});

const getTexts = pattern => screen.getAllByText(pattern).map(text => text.props.children);

test('groups forms by their date, latest first', () => {
  expect(getTexts(/^[A-Z]+-\d{4}$| 2027$/)).toEqual([
    'Today, Mar 10, 2027',
    'RFI-0003',
    'WO-0001',
    'Yesterday, Mar 9, 2027',
    'WO-0002',
    'Mon, Mar 1, 2027',
    'RFI-0002',
    'RFI-0001',
  ]);
});

test('the unsent count lists draft and signed forms', async () => {
  await tap('3 unsent', 'radio');
  expect(getTexts(/^[A-Z]+-\d{4}$/).sort()).toEqual(['RFI-0003', 'WO-0001', 'WO-0002']);
});

test('the open RFI count lists those that are sent and unanswered', async () => {
  await tap('1 open RFI', 'radio');
  expect(getTexts(/^[A-Z]+-\d{4}$/)).toEqual(['RFI-0001']);
});

test('marks an overdue RFI', () => {
  expect(screen.getByText('Overdue')).toBeOnTheScreen();
});

test('"Share register" shares a CSV file named for the project', async () => {
  await tap('Share register');
  await waitFor(() =>
    expect(phone.shared).toMatchObject([
      { name: 'Register 2027-03-10 2614 Harbour View.csv', mimeType: 'text/csv' },
    ]),
  );
});

test('a register that cannot be written is reported', async () => {
  phone.beforeWrite = () => {
    throw new Error('No space left on device');
  };
  await tap('Share register');
  expect(await screen.findByText('Could not share the register')).toBeOnTheScreen();
});
