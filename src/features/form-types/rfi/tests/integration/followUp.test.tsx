import { fireEvent, screen, waitFor } from '@testing-library/react-native';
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

test('an answered RFI’s list row is no longer awaiting', async () => {
  const { phone, saveAnswer } = await openSentRfi();
  const readRow = async () => (await phone.launch()('core').formStore.allRows())[0];
  expect((await readRow()).awaiting).toEqual({ by: '2027-03-05' });
  await saveAnswer('Flatten it.');
  expect((await readRow()).awaiting).toBeUndefined();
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
