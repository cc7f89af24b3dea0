import { formHistoryToken } from '../../../delivery/application/FormHistoryUseCase';
import { deleteFormToken } from '../../../forms/application/DeleteFormUseCase';
import { voidFormToken } from '../../../forms/application/VoidFormUseCase';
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
  const { versions } = await device.formStore.get(formId);
  const texts = await Promise.all(
    versions.map(({ recordUri }) => device.phone.files.readText(recordUri)),
  );
  return texts.map(text => JSON.parse(text).value);
}

async function createConflict(olderDevice, newerDevice) {
  await olderDevice.edit(formId, { jobDesc: 'Older' });
  await olderDevice.sign(formId, 'Omar Haddad');
  newerDevice.advanceDays(1);
  await newerDevice.edit(formId, { jobDesc: 'Newer' });
  await newerDevice.sign(formId, 'Dana Whitfield');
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
    expect(await getLocalForm()).toMatchObject({
      data: { jobDesc: 'Newer' },
      signatures: [{ signerName: 'Dana Whitfield' }],
    });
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
  await remote.services(deleteFormToken).execute(formId);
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
  ['content', 'Changed'],
  ['signature', 'Original'],
])(
  'a form that the other side sent takes the next revision if its %s differs',
  async (_name, jobDesc) => {
    await remote.sign(formId);
    await remote.send(formId);
    local.advanceDays(1);
    await local.edit(formId, { jobDesc });
    await local.sign(formId);

    await mergeRemoteBackup();

    expect((await getLocalForm()).revision).toBe(1);
  },
);

test('a form that the other side sent keeps its revision if it prints the same', async () => {
  await local.sign(formId);
  remote = await cloneDevice(local);
  await remote.send(formId);
  local.advanceDays(1);
  await local.share(formId);

  await mergeRemoteBackup();

  expect((await getLocalForm()).revision).toBe(0);
});

test('a signed form is current before a newer draft', async () => {
  await local.sign(formId);
  remote.advanceDays(1);
  await remote.edit(formId, { jobDesc: 'Newer' });

  await mergeRemoteBackup();

  expect((await getLocalForm()).status).toBe('signed');
  expect(await readVersions(local)).toMatchObject([{ data: { jobDesc: 'Newer' } }]);
});

describe('a copy that both sides hold', () => {
  let copy;

  beforeEach(async () => {
    await local.sign(formId);
    [copy] = (await local.share(formId)).sentCopies;
    remote = await cloneDevice(local);
    local.advanceDays(1);
    await local.share(formId);
  });

  const listAttempts = async () => (await getLocalForm()).sentCopies[0].attempts;

  test('keeps the attempts of both', async () => {
    await remote.send(formId);
    await mergeRemoteBackup();
    expect((await listAttempts()).map(({ channel }) => channel)).toEqual([
      'share',
      'share',
      'email',
    ]);
  });

  test('stays confirmed if one side marked it as sent', async () => {
    await remote.services(formHistoryToken).resolveCopy(formId, copy, 'confirmed');
    await mergeRemoteBackup();
    expect((await listAttempts()).map(({ state }) => state)).toEqual(['confirmed', 'pending']);
  });
});

test('a form that the older side voided stays void', async () => {
  await remote.services(voidFormToken).execute(formId, true);
  local.advanceDays(1);
  await local.share(formId);

  await mergeRemoteBackup();

  expect((await getLocalForm()).voidedOn).not.toBeNull();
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
