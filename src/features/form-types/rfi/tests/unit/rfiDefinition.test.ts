import { coreToken } from '../../../../../../dev/coreToken';
import { renderPdfText } from '../../../../../../test/launchTestApp';
import { createRfi } from '../../../../../../test/rfiEditor';
import { copyFormToken } from '../../../../forms/application/CopyFormUseCase';
import { rfiDefinition } from '../../domain/rfiDefinition';

const createData = overrides => ({ ...rfiDefinition.blank(), ...overrides });

test('the list title is the subject', () => {
  const data = createData({ subject: 'Duct clash', question: 'May it drop?' });
  expect(rfiDefinition.listTitle(data)).toBe('Duct clash');
});

test('the list title falls back to the question', () => {
  const data = createData({ subject: ' ', question: 'May it drop?' });
  expect(rfiDefinition.listTitle(data)).toBe('May it drop?');
});

test.each([
  [{}, { isAnswered: false, neededBy: null }],
  [
    { neededBy: '2027-03-12', answer: ' \n' },
    { isAnswered: false, neededBy: '2027-03-12' },
  ],
  [{ answer: 'Yes' }, { isAnswered: true }],
  [{ answeredOn: '2027-03-11' }, { isAnswered: true }],
])('with %j, a sent RFI’s follow-up is %j', async (data, expected) => {
  const { services, actions, formId } = await createRfi({ data });
  await actions.send(formId);
  expect(await services(coreToken).formStore.allRows()).toMatchObject([{ followUp: expected }]);
});

test('Duplicate keeps the request and drops the photos, the deadline and the answer', async () => {
  const request = {
    subject: 'Duct clash',
    question: 'May it drop?',
    costImpact: true,
    drawing: 'M-201',
  };
  const { services, formId } = await createRfi({
    data: { ...request, neededBy: '2027-03-12', answer: 'Yes', answeredOn: '2027-03-11' },
    captions: ['North'],
  });
  expect(await services(copyFormToken).duplicateForm(formId)).toMatchObject({
    data: createData(request),
    photos: [],
  });
});

test('the PDF prints the answer and its date', async () => {
  const { phone, formId } = await createRfi({
    data: { answer: 'Flatten it.', answeredOn: '2027-03-11' },
  });
  expect(await renderPdfText(phone, formId)).toContain(
    'Answer received Flatten it. Answered on Mar 11, 2027',
  );
});
