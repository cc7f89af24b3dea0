import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { coreToken } from '../../../../../../dev/coreToken';
import { createRfi, openRfiEditor } from '../../../../../../test/rfiEditor';
import { dayOf } from '../../../../../domain/services/calendar';

afterEach(() => jest.restoreAllMocks());

async function openSentRfi() {
  const rfi = await createRfi({ data: { subject: 'Duct clash', neededBy: '2027-03-05' } });
  await rfi.actions.sign(rfi.formId);
  const sentForm = await rfi.actions.send(rfi.formId);
  const app = await openRfiEditor(rfi.phone);
  const saveAnswer = async text => {
    await app.fill('Answer', text);
    await waitFor(async () => expect((await rfi.readForm()).data.answer).toBe(text));
    return rfi.readForm();
  };
  return { ...app, sentForm, saveAnswer };
}

test('an RFI that has not gone out has no answer field', async () => {
  await openRfiEditor((await createRfi()).phone);
  expect(screen.queryByLabelText('Answer')).toBeNull();
});

test('recording the answer keeps the status, revision and signature', async () => {
  const { sentForm, saveAnswer } = await openSentRfi();
  expect(await saveAnswer('Flatten it.')).toMatchObject({
    status: 'sent',
    revision: 0,
    signatures: sentForm.signatures,
  });
});

test('an answered RFI’s list row is marked as answered', async () => {
  const { phone, saveAnswer } = await openSentRfi();
  const readRow = async () => (await phone.launch()(coreToken).formStore.allRows())[0];
  expect((await readRow()).followUp).toEqual({ isAnswered: false, neededBy: '2027-03-05' });
  await saveAnswer('Flatten it.');
  expect((await readRow()).followUp.isAnswered).toBe(true);
});

test('the answer’s date defaults to today', async () => {
  const { phone, saveAnswer } = await openSentRfi();
  expect((await saveAnswer('Flatten it.')).data.answeredOn).toBe(dayOf(phone.time));
});

test('typing the answer keeps a date that was picked first', async () => {
  const { tap, saveAnswer } = await openSentRfi();
  await tap('Answered on');
  fireEvent.changeText(screen.getByLabelText('Calendar'), '2027-03-08');
  expect((await saveAnswer('Flatten it.')).data.answeredOn).toBe('2027-03-08');
});

test('clearing the answer clears its default date', async () => {
  const { saveAnswer } = await openSentRfi();
  await saveAnswer('x');
  expect((await saveAnswer('')).data.answeredOn).toBeNull();
});

test('a sent, overdue RFI is still overdue after an edit', async () => {
  const { fill, tap } = await openSentRfi();
  await fill('Subject', 'Duct clash at C4');
  await tap('Edit anyway');
  await waitFor(() => expect(screen.getByTestId('form-status')).toHaveTextContent('Draft'));
  expect(screen.getByText('Overdue')).toBeOnTheScreen();
});

test('deleting an answer that was stored earlier reopens the RFI', async () => {
  const { phone, actions, formId } = await createRfi({ data: { subject: 'Duct clash' } });
  await actions.send(formId);
  await actions.edit(formId, { answer: 'Flatten it.', answeredOn: '2027-03-08' });
  const { fill } = await openRfiEditor(phone);
  await screen.findByText('Answered');
  await fill('Answer', '');
  expect(await screen.findByText('Open')).toBeOnTheScreen();
});
