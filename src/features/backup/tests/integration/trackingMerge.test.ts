import { acceptingPrompts } from '../../../../../dev/standIns/acceptingPrompts';
import { moveFormToken } from '../../../forms/application/MoveFormUseCase';
import { resolveMergeToken } from '../../../forms/application/ResolveMergeUseCase';
import { cloneDevice, createDevice } from '../support/testDevice';

let local, remote, formId, contacts;

beforeEach(async () => {
  local = createDevice();
  const project = await local.addProject();
  contacts = project.contacts;
  formId = (await local.start('rfi', { subject: 'Duct clash' }, project.id)).id;
  remote = await cloneDevice(local);
});

async function mergeRemoteForm() {
  await local.restoreFrom(remote);
  return local.formStore.get(formId);
}

async function moveToNewProject(device) {
  const { id } = await device.addProject({ name: 'Ridge School' });
  await device.services(moveFormToken).execute(formId, id);
  return id;
}

async function takeOtherVersion({ conflicts }) {
  await local.services(resolveMergeToken).takeOtherVersion(formId, conflicts[0], acceptingPrompts);
  return local.formStore.get(formId);
}

describe('the side whose content loses keeps', () => {
  beforeEach(async () => {
    await local.sign(formId);
    await remote.edit(formId, { subject: 'Another subject' });
  });

  test('its ticks', async () => {
    await local.edit(formId, {}, { copyTo: [contacts[0].id] });
    await remote.edit(formId, {}, { copyTo: [contacts[1].id] });
    expect((await mergeRemoteForm()).copyTo.sort()).toEqual(contacts.map(({ id }) => id).sort());
  });

  test('its project', async () => {
    const projectId = await moveToNewProject(remote);
    expect(await mergeRemoteForm()).toMatchObject({ projectId, status: 'signed' });
  });

  test('its answer', async () => {
    await remote.edit(formId, { answer: 'Lower the duct' });
    expect((await mergeRemoteForm()).data).toMatchObject({
      subject: 'Duct clash',
      answer: 'Lower the duct',
    });
  });

  test('its Void', async () => {
    await remote.setVoid(formId);
    expect((await mergeRemoteForm()).voidedOn).not.toBeNull();
  });
});

test('an undone Void stays undone', async () => {
  await local.setVoid(formId);
  await remote.restoreFrom(local);
  await remote.setVoid(formId, false);
  await local.sign(formId);
  expect((await mergeRemoteForm()).voidedOn).toBeNull();
});

test('the user can choose either of two answers, and the form stays Sent', async () => {
  await local.send(formId);
  await remote.restoreFrom(local);
  await local.edit(formId, { answer: 'Local' });
  await remote.edit(formId, { answer: 'Remote' });
  const merged = await mergeRemoteForm();
  const chosen = await takeOtherVersion(merged);
  expect([merged.data.answer, chosen.data.answer].sort()).toEqual(['Local', 'Remote']);
  expect(chosen).toMatchObject({ status: 'sent', conflicts: [] });
});

test('the user can choose either of two projects', async () => {
  const projectIds = [await moveToNewProject(local), await moveToNewProject(remote)];
  const merged = await mergeRemoteForm();
  const chosen = await takeOtherVersion(merged);
  expect([merged.projectId, chosen.projectId].sort()).toEqual(projectIds.sort());
});
