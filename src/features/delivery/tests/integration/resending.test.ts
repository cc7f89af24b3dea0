import { getLastPageText, launchTestApp } from '../../../../../test/launchTestApp';

let phone, actions, formId;

beforeEach(async () => {
  ({ phone, actions } = launchTestApp());
  formId = (await actions.start('rfi', { subject: 'Duct clash' })).id;
  await actions.send(formId);
  phone.time = new Date(2027, 2, 15, 9);
});

describe('a form with no printed change', () => {
  test('sends its stored bytes again after a restart, with no rebuild', async () => {
    await launchTestApp(phone).actions.send(formId);
    expect(phone.mailed[1].bytes).toEqual(phone.mailed[0].bytes);
    expect(phone.painted).toHaveLength(1);
  });

  test('records a second attempt, and no second file', async () => {
    expect((await actions.send(formId)).sentCopies).toMatchObject([
      { attempts: [{ state: 'confirmed' }, { state: 'confirmed' }] },
    ]);
    expect(await phone.files.list('sent')).toHaveLength(1);
  });

  test('keeps its revision when the paper changes', async () => {
    await actions.saveCompany({ paper: 'a4' });
    await actions.send(formId);
    expect(phone.mailed[1].attachmentName).toBe('RFI-0001.pdf');
  });

  test('is rebuilt under the same revision if its stored file is missing', async () => {
    await phone.files.remove('sent');
    await actions.send(formId);
    expect(phone.mailed[1].attachmentName).toBe('RFI-0001.pdf');
  });
});

test('a first copy has no "As of" date', () => {
  expect(getLastPageText(phone)).not.toContain('As of');
});

describe.each([
  ['an answer', () => actions.edit(formId, { answer: 'Flatten it.' })],
  ['Void', () => actions.setVoid(formId)],
])('after %s, the next PDF', (_change, applyChange) => {
  beforeEach(() => applyChange());

  test('is a new copy under the same revision', async () => {
    expect((await actions.send(formId)).sentCopies).toMatchObject([
      { revision: 0 },
      { revision: 0 },
    ]);
  });

  test('is stamped "As of" its date', async () => {
    await actions.send(formId);
    expect(getLastPageText(phone)).toContain('As of Mar 15, 2027');
  });
});

test('undoing a Void that went out makes a newly dated copy', async () => {
  await actions.setVoid(formId);
  await actions.send(formId);
  await actions.setVoid(formId, false);
  phone.time = new Date(2027, 2, 16, 9);
  await actions.send(formId);
  expect(getLastPageText(phone)).toContain('As of Mar 16, 2027');
});

test('choosing a To after sending with none sends Rev 1', async () => {
  await actions.send(formId, {
    chooseRecipients: async ({ project }) => ({
      contactIds: [project.contacts[0].id],
      isStanding: false,
    }),
  });
  expect(phone.mailed[1].attachmentName).toBe('RFI-0001 Rev 1.pdf');
});
