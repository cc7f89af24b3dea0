import { launchTestApp, renderPdfText } from '../../../../../../test/launchTestApp';
import { translateItems } from '../../../../../../test/standIns/testLocale';
import { listReviewItems } from '../../../../../domain/services/review';
import { copyFormToken } from '../../../../forms/application/CopyFormUseCase';

const items = [
  { heading: 'Outside', label: 'Tires', result: 'pass', note: '' },
  { heading: 'Outside', label: 'Lights', result: 'fail', note: 'Left brake light' },
  { heading: 'Inside', label: 'Horn', result: null, note: '' },
];
let phone, services, core, actions, formId;

beforeEach(async () => {
  ({ phone, services, core, actions } = launchTestApp());
  formId = (await actions.start('checklist', { name: 'Van', subject: 'Unit 4', items })).id;
});

test('failures lead the PDF', async () => {
  expect(await renderPdfText(phone, formId)).toMatch(
    /1 failed check: Lights Checklist What was inspected/,
  );
});

test('failures lead the e-mail', async () => {
  await actions.sign(formId);

  await actions.send(formId);

  expect(phone.mailed[0].body).toMatch(/^1 failed check: Lights/);
});

test('the PDF prints each check under its heading, with its result and note', async () => {
  expect(await renderPdfText(phone, formId)).toContain(
    'Outside Check Result Note Tires Pass Lights FAIL Left brake light Inside Check Result Horn Not checked',
  );
});

test('it is not e-mailed without the inspector’s signature', async () => {
  await actions.send(formId);

  expect(phone.mailed).toEqual([]);
});

test('the review leads to the first unanswered check', async () => {
  expect(translateItems(listReviewItems(await core.sessions.readForm(formId)))).toMatchObject([
    { message: '1 check has no answer.', fieldName: 'data.items.2.result' },
  ]);
});

test('Duplicate keeps the checks and drops their results and notes', async () => {
  const { data } = await services(copyFormToken).duplicateForm(formId);

  expect(data.items).toEqual(items.map(item => ({ ...item, result: null, note: '' })));
});
