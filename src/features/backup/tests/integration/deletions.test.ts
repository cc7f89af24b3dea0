import { deleteFormToken } from '../../../forms/application/DeleteFormUseCase';
import { getDefaultChoices } from '../../domain/RestorePlan';
import { cloneDevice, createDevice } from '../support/testDevice';

let local, remote, form;

beforeEach(async () => {
  local = createDevice();
  form = await local.createSentForm();
  remote = await cloneDevice(local);
});

const deleteForm = device => device.services(deleteFormToken).execute(form.id);

async function restoreWithDefaults() {
  const zip = await remote.createBackup();
  return local.restoreBackup(zip, getDefaultChoices((await local.inspectBackup(zip)).plan));
}

test('a form deleted on the other phone stays', async () => {
  await deleteForm(remote);
  await restoreWithDefaults();
  expect(await local.formStore.get(form.id)).toEqual(form);
});

test('a form deleted here is listed, and stays deleted unless ticked', async () => {
  await deleteForm(local);
  expect((await restoreWithDefaults()).forms).toMatchObject([
    { name: 'WO-0001', outcome: 'deleted' },
  ]);
  expect(await local.readState()).toMatchObject({ forms: [] });
  expect(await local.phone.files.list('sent')).toEqual([]);
});

test('a form with changes that its deletion never saw comes back, with its deleted project', async () => {
  await deleteForm(local);
  await local.projectStore.remove(form.projectId);
  await remote.setVoid(form.id);
  await restoreWithDefaults();
  expect(await local.readState()).toEqual(await remote.readState());
});

test('a project deleted here stays deleted unless ticked', async () => {
  await deleteForm(local);
  await local.projectStore.remove(form.projectId);
  await restoreWithDefaults();
  expect(await local.projectStore.allRows()).toEqual([]);
});

test('a revision sent before the deletion is not issued again from an older backup', async () => {
  async function reviseForm(jobDesc) {
    await local.edit(form.id, { jobDesc });
    await local.sign(form.id);
    await local.send(form.id);
  }
  await reviseForm('Before the deletion');
  await deleteForm(local);
  await local.restoreFrom(remote);
  await reviseForm('After the restore');
  expect(local.phone.mailed.map(mail => mail.attachmentName)).toEqual([
    'WO-0001.pdf',
    'WO-0001 Rev 1.pdf',
    'WO-0001 Rev 2.pdf',
  ]);
});
