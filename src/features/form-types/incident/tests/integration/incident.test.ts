import { createAttachmentActions, createPdfFile } from '../../../../../../test/attachmentActions';
import { launchTestApp, renderPdfText } from '../../../../../../test/launchTestApp';
import { suggestionIndexToken } from '../../../../../application/SuggestionIndex';
import { copyFormToken } from '../../../../forms/application/CopyFormUseCase';
import { shareRegisterToken } from '../../../../projects/application/ShareRegisterUseCase';

const personalDetailPattern = /Ortega|Tanaka|forearm|injury|first aid/i;
let phone, services, core, actions, project, formId;

beforeEach(async () => {
  ({ phone, services, core, actions } = launchTestApp());
  await actions.saveCompany({
    name: 'Northline',
    yourName: 'José Ortega',
    officeEmail: 'office@northline.example',
  });
  project = await actions.addProject();
  const data = {
    kind: 'injury',
    occurredOn: '2027-03-09',
    location: 'Ortega’s bench',
    people: 'José Ortega',
    description: 'Cut his forearm',
    injury: 'Left forearm',
    treatment: { key: 'treatment.firstAid' },
    witnesses: 'Mei Tanaka',
    actions: [{ action: 'Strap the carts', owner: 'Mei Tanaka', dueOn: '2027-03-12' }],
  };
  formId = (await actions.start('incident', data, project.id)).id;
  await createAttachmentActions({ phone, services }).attachFiles(formId, [
    createPdfFile('Ortega first aid.pdf'),
  ]);
  await actions.sign(formId, 'José Ortega');
});

test('the PDF prints the corrective actions', async () => {
  expect(await renderPdfText(phone, formId)).toContain('Strap the carts Mei Tanaka Mar 12, 2027');
});

test('the PDF says that it does not replace a regulator’s form', async () => {
  expect(await renderPdfText(phone, formId)).toContain('does not replace a regulator’s own form');
});

test.each([
  ['the list row', async () => JSON.stringify(await core.formStore.allRows())],
  [
    'the e-mail',
    async () => {
      await actions.send(formId);
      return phone.mailed[0].subject + phone.mailed[0].body;
    },
  ],
  [
    'the register',
    async () => {
      await services(shareRegisterToken).execute(project.id);
      return Buffer.from(phone.shared[0].bytes).toString();
    },
  ],
])('%s names no person or injury', async (_name, readText) => {
  const text = await readText();

  expect(text).toContain('IR-0001');
  expect(text).not.toMatch(personalDetailPattern);
});

test('nobody on it is suggested on other forms', async () => {
  expect(await services(suggestionIndexToken).listSuggestions('crew', 'other-form')).toEqual([]);
});

test('that day’s Daily Report takes nothing from it', async () => {
  const report = await actions.send((await actions.start('dailyReport', {}, project.id)).id);

  expect(report.data).toMatchObject({ workers: [], otherForms: [] });
});

test('it is e-mailed to the office alone if nobody is chosen', async () => {
  await actions.send(formId);

  expect(phone.mailed[0].to).toEqual(['office@northline.example']);
});

describe('a chosen recipient', () => {
  beforeEach(() =>
    actions.send(formId, {
      chooseRecipients: async () => ({ contactIds: [project.contacts[0].id], isStanding: true }),
    }),
  );

  test('gets the e-mail', () => {
    expect(phone.mailed[0].to).toEqual(['dana@client.example', 'office@northline.example']);
  });

  test.each([
    ['the next report', () => actions.start('incident', {}, project.id)],
    ['a duplicate', () => services(copyFormToken).duplicateForm(formId)],
  ])('is not on %s', async (_name, createForm) => {
    expect(await createForm()).toMatchObject({ to: null, copyTo: [] });
  });
});
