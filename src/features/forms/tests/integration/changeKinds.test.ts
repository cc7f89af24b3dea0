import { launchTestApp, renderPdfText } from '../../../../../test/launchTestApp';
import { updateDetails } from '../../../../domain/commands/editCommands';
import { saveProjectToken } from '../../../projects/application/SaveProjectUseCase';
import { moveFormToken } from '../../application/MoveFormUseCase';

let phone, services, core, actions, project, sentForm, confirmLoss;

beforeEach(async () => {
  ({ phone, services, core, actions } = launchTestApp());
  confirmLoss = jest.fn().mockResolvedValue(true);
  await actions.saveCompany({ name: 'Northline' });
  project = await actions.addProject();
  const { id } = await actions.start('rfi', { subject: 'Duct clash' }, project.id);
  await actions.addPhoto(id, 'North');
  await actions.sign(id, 'Lee Park');
  sentForm = await actions.send(id);
});

async function changeForm(change) {
  await core.sessions.runInSession(sentForm.id, change);
  await core.sessions.saveChanges();
  return core.formStore.get(sentForm.id);
}

const requestEdit = changes => changeForm(session => session.requestEdit(changes, { confirmLoss }));
const requestDetailsUpdate = () =>
  changeForm(session => session.requestChange(updateDetails, { confirmLoss }));

describe.each([
  { 'data.subject': 'Pipe clash' },
  { 'data.neededBy': '2027-04-01' },
  { date: '2027-04-01' },
  { from: 'Sam Okafor' },
  { currency: '€' },
  { 'photos.0.caption': 'South' },
  { photos: [] },
])('the content change %j', changes => {
  test('makes a Draft, and keeps the signed state in History', async () => {
    expect(await requestEdit(changes)).toMatchObject({
      status: 'draft',
      revision: 1,
      signatures: [],
      versions: [{ reason: 'edited', signerNames: ['Lee Park'] }],
    });
  });

  test('is not applied if the user declines', async () => {
    confirmLoss.mockResolvedValue(false);
    expect(await requestEdit(changes)).toEqual(sentForm);
  });
});

test('filling in a blank To keeps the signature, and makes the form Signed at Rev 1', async () => {
  expect(await requestEdit({ to: project.contacts[0] })).toMatchObject({
    status: 'signed',
    revision: 1,
    signatures: sentForm.signatures,
  });
  expect(confirmLoss).not.toHaveBeenCalled();
});

test.each([
  ['ticking a recipient', () => requestEdit({ copyTo: [project.contacts[0].id] })],
  ['recording an answer', () => requestEdit({ 'data.answer': 'Flatten it.' })],
  ['voiding', () => actions.setVoid(sentForm.id)],
  [
    'moving',
    async () =>
      services(moveFormToken).execute(
        sentForm.id,
        (await actions.addProject({ name: 'Depot' })).id,
      ),
  ],
])('%s keeps the status, revision and signature', async (_change, applyChange) => {
  await applyChange();
  const form = await core.formStore.get(sentForm.id);
  expect(form).not.toEqual(sentForm);
  expect(form).toMatchObject({
    status: 'sent',
    revision: 0,
    signatures: sentForm.signatures,
    versions: [],
  });
});

describe('Update details', () => {
  test('with a newer letterhead is an addition', async () => {
    await actions.saveCompany({ name: 'Southline' });
    expect(await requestDetailsUpdate()).toMatchObject({
      status: 'signed',
      revision: 1,
      signatures: sentForm.signatures,
    });
    expect(await renderPdfText(phone, sentForm.id)).toContain('Southline');
  });

  test('with another job number is a change of content', async () => {
    await services(saveProjectToken).change(project.id, { jobNumber: '9001' });
    expect(await requestDetailsUpdate()).toMatchObject({ status: 'draft', signatures: [] });
    expect(confirmLoss).toHaveBeenCalledTimes(1);
  });

  test('keeps the currency that the form was made with', async () => {
    await actions.saveCompany({ currency: '€' });
    expect(await requestDetailsUpdate()).toMatchObject({ status: 'sent', currency: '$' });
  });
});

describe('Void', () => {
  beforeEach(() => actions.setVoid(sentForm.id));

  test('is printed on the PDF', async () => {
    expect(await renderPdfText(phone, sentForm.id)).toContain('VOID');
  });

  test('is stated in the e-mail', async () => {
    await actions.send(sentForm.id);
    expect(phone.mailed[1].body).toContain('VOID');
  });

  test('is not printed once undone', async () => {
    await actions.setVoid(sentForm.id, false);
    expect(await renderPdfText(phone, sentForm.id)).not.toContain('VOID');
  });
});
