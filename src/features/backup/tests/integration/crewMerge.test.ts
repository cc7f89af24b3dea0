import { createCrew, startCrewForm } from '../../../../../test/crewActions';
import { cloneDevice, createDevice } from '../support/testDevice';

const names = ['Ana', 'Ben', 'Cy'];
const crew = createCrew(names);
let local, remote, formId;

beforeEach(async () => {
  local = createDevice();
  formId = (await startCrewForm(local, { names, signedCount: 1 })).id;
  remote = await cloneDevice(local);
});

async function mergeRemoteForm() {
  await local.restoreFrom(remote);
  const form = await local.formStore.get(formId);
  return {
    ...form,
    signerNames: form.signatures.map(({ signerName }) => signerName).sort(),
    listedNames: form.data.attendees.map(({ name }) => name).sort(),
  };
}

test('a signature from each phone stays, with nothing in History', async () => {
  await local.sign(formId, 'Ben');
  await remote.sign(formId, 'Dee');
  expect(await mergeRemoteForm()).toMatchObject({
    signerNames: ['Ana', 'Ben', 'Dee'],
    listedNames: [...names, 'Dee'],
    conflicts: [],
    versions: [],
  });
});

test('a person removed on one phone stays removed', async () => {
  await local.sign(formId, 'Ben');
  await remote.edit(formId, { attendees: crew.slice(1) });
  expect(await mergeRemoteForm()).toMatchObject({
    signerNames: ['Ben'],
    listedNames: ['Ben', 'Cy'],
  });
});

test('a person removed on one phone stays if they signed on the other', async () => {
  await local.sign(formId, 'Cy');
  await remote.edit(formId, { attendees: crew.slice(0, 2) });
  expect(await mergeRemoteForm()).toMatchObject({
    signerNames: ['Ana', 'Cy'],
    listedNames: names,
    conflicts: [],
  });
});

test('a signature never appears under a name typed on the other phone', async () => {
  await local.sign(formId, 'Cy');
  await remote.edit(formId, { attendees: createCrew(['Ana', 'Ben', 'Dee']) });
  const { signerNames, listedNames, conflicts } = await mergeRemoteForm();
  expect(listedNames).toEqual(expect.arrayContaining(signerNames));
  expect(conflicts).toHaveLength(1);
});

test('a signature added to a form that the other phone sent needs a new revision', async () => {
  await local.send(formId);
  await remote.sign(formId, 'Ben');
  expect(await mergeRemoteForm()).toMatchObject({
    signerNames: ['Ana', 'Ben'],
    status: 'signed',
    revision: 1,
  });
});

test('one person who signed on both phones does not cost anyone else a signature', async () => {
  await local.sign(formId, 'Ben');
  await local.sign(formId, 'Cy');
  await remote.sign(formId, 'Ben');
  await remote.sign(formId, 'Dee');
  expect(await mergeRemoteForm()).toMatchObject({
    signerNames: [...names, 'Dee'],
    conflicts: [{}],
  });
});
