import { cloneDevice, createDevice } from '../support/testDevice';

let local;
let remote;
let formId;

beforeEach(async () => {
  local = createDevice();
  formId = (await local.start('workOrder', { jobDesc: 'Original' })).id;
  remote = await cloneDevice(local);
});

const mergeRemoteBackup = async () => local.restoreBackup(await remote.createBackup());
const getLocalForm = () => local.formStore.get(formId);

async function readVersions(device) {
  const { otherVersions } = await device.formStore.get(formId);
  const texts = await Promise.all(
    otherVersions.map(({ recordUri }) => device.phone.files.readText(recordUri)),
  );
  return texts.map(text => JSON.parse(text).form);
}

async function createConflict(olderDevice, newerDevice) {
  await olderDevice.edit(formId, { jobDesc: 'Older' });
  await olderDevice.sign(formId, 'Omar Haddad');
  newerDevice.advanceDays(1);
  await newerDevice.edit(formId, { jobDesc: 'Newer' });
}

describe.each([
  ['backup', () => createConflict(local, remote), 'updated'],
  ['device', () => createConflict(remote, local), 'historyExtended'],
])('when the %s has the newer edit', (_side, setUpConflict, expectedOutcome) => {
  let plan;

  beforeEach(async () => {
    await setUpConflict();
    plan = await mergeRemoteBackup();
  });

  test('the newer edit is current', async () => {
    expect(await getLocalForm()).toMatchObject({ data: { jobDesc: 'Newer' }, signatures: [] });
  });

  test('the older edit is kept with its signature', async () => {
    const versions = await readVersions(local);
    expect(versions).toMatchObject([
      { data: { jobDesc: 'Older' }, signatures: [{ signerName: 'Omar Haddad' }] },
    ]);
    expect(await local.phone.files.exists(versions[0].signatures[0].imageUri)).toBe(true);
  });

  test('the plan reports the outcome', () => {
    expect(plan.formCounts[expectedOutcome]).toBe(1);
  });

  test('a second restore changes nothing', async () => {
    const stateBefore = await local.readState();
    await mergeRemoteBackup();
    expect(await local.readState()).toEqual(stateBefore);
  });

  test('the older edit is included in the next backup', async () => {
    expect(await (await cloneDevice(local)).readState()).toEqual(await local.readState());
  });

  test('a merge in the opposite direction converges on the same form', async () => {
    await remote.restoreBackup(await local.createBackup());
    expect(await remote.formStore.get(formId)).toEqual(await getLocalForm());
  });
});

test('an identical form is unchanged', async () => {
  const formBefore = await getLocalForm();
  expect((await mergeRemoteBackup()).formCounts.unchanged).toBe(1);
  expect(await getLocalForm()).toEqual(formBefore);
});

test('the local edit wins a tie in edit time', async () => {
  await local.edit(formId, { jobDesc: 'Local' });
  await remote.edit(formId, { jobDesc: 'Remote' });
  await mergeRemoteBackup();
  expect((await getLocalForm()).data.jobDesc).toBe('Local');
  expect(await readVersions(local)).toMatchObject([{ data: { jobDesc: 'Remote' } }]);
});

test('a form that the backup lacks is not deleted', async () => {
  await remote.services('forms').remove.execute(formId);
  await mergeRemoteBackup();
  expect((await getLocalForm()).data.jobDesc).toBe('Original');
});

test('sent copies from both sides are kept', async () => {
  for (const [jobDesc, device] of Object.entries({ local, remote })) {
    await device.edit(formId, { jobDesc });
    await device.sign(formId);
    await device.send(formId);
  }

  await mergeRemoteBackup();

  const { sentCopies } = await getLocalForm();
  const pdfs = await Promise.all(sentCopies.map(copy => local.phone.files.readBytes(copy.pdfUri)));
  expect(pdfs).toEqual([local.phone.mailed[0].bytes, remote.phone.mailed[0].bytes]);
});

test.each([
  ['takes the next revision if its content differs', 'Changed', 1],
  ['keeps its revision if its content is the same', 'Original', 0],
])('an unsent form that the other side sent %s', async (_name, jobDesc, expectedRevision) => {
  await remote.sign(formId);
  await remote.send(formId);
  local.advanceDays(1);
  await local.edit(formId, { jobDesc });
  await local.sign(formId);

  await mergeRemoteBackup();

  expect((await getLocalForm()).revision).toBe(expectedRevision);
});

test('a later edit keeps a signature image that a superseded version shares', async () => {
  const { signatures } = await local.sign(formId);
  const zip = await local.createBackup();
  await local.send(formId);
  await local.restoreBackup(zip);

  await local.edit(formId, { jobDesc: 'Reopened' });

  expect(await local.phone.files.exists(signatures[0].imageUri)).toBe(true);
});

test('two different forms with one number are both kept and reported', async () => {
  await local.start('workOrder');
  await remote.start('workOrder');

  const plan = await mergeRemoteBackup();

  const numbers = (await local.formStore.allRows()).map(row => row.number);
  expect(numbers).toEqual(['WO-0002', 'WO-0002', 'WO-0001']);
  expect(plan.duplicateNumbers).toEqual(['WO-0002']);
});
