import { acceptingPrompts } from '../../../../../dev/standIns/acceptingPrompts';
import { clonePhone } from '../../../../../test/durability/support/launchApp';
import { resolveMergeToken } from '../../../forms/application/ResolveMergeUseCase';
import { cloneDevice, createDevice } from '../support/testDevice';

let local, remote, formId;

beforeEach(async () => {
  local = createDevice();
  formId = (await local.start('workOrder', { jobDesc: 'Original' })).id;
  remote = await cloneDevice(local);
});

const getLocalForm = () => local.formStore.get(formId);

async function readVersions() {
  const { versions } = await getLocalForm();
  const texts = await Promise.all(
    versions.map(({ recordUri }) => local.phone.files.readText(recordUri)),
  );
  return texts.map(text => JSON.parse(text).value);
}

async function signDifferentContent() {
  for (const [name, device] of Object.entries({ Local: local, Remote: remote })) {
    await device.edit(formId, { jobDesc: name });
    await device.sign(formId, name);
  }
}

test('a descendant is current, with nothing in History, although its clock is behind', async () => {
  remote.advanceDays(-400);
  const expected = await remote.edit(formId, { jobDesc: 'Edited' });
  await local.restoreFrom(remote);
  expect(await getLocalForm()).toEqual(expected);
});

test('an ancestor changes nothing', async () => {
  const expected = await local.edit(formId, { jobDesc: 'Edited' });
  const plan = await local.restoreFrom(remote);
  expect(plan.forms).toMatchObject([{ outcome: 'unchanged' }]);
  expect(await getLocalForm()).toEqual(expected);
});

test("a clone's changes never pass for the original's", async () => {
  const clone = createDevice(clonePhone(local.phone));
  await local.edit(formId, { jobDesc: 'Original phone' });
  await clone.edit(formId, { jobDesc: 'Clone' });
  await clone.edit(formId, { jobDesc: 'Clone, again' });
  await local.restoreFrom(clone);
  expect((await getLocalForm()).conflicts).toHaveLength(1);
});

test('a sent form stays current when the other phone later unticks a copy on its stale draft', async () => {
  const { contacts } = await local.projectStore.get((await getLocalForm()).projectId);
  const priceAt = rate => ({ items: [{ desc: 'Work', qty: 1, unit: '', rate }] });
  await local.edit(formId, priceAt(100), { to: contacts[0], copyTo: [contacts[1].id] });
  await remote.restoreFrom(local);
  await local.edit(formId, priceAt(5000));
  await local.sign(formId);
  await local.send(formId);
  remote.advanceDays(1);
  await remote.edit(formId, {}, { copyTo: [] });
  await local.restoreFrom(remote);
  expect(await getLocalForm()).toMatchObject({
    status: 'sent',
    data: priceAt(5000),
    copyTo: [],
    conflicts: [],
  });
});

test('a signed form is current before a later draft', async () => {
  await remote.sign(formId);
  local.advanceDays(1);
  await local.edit(formId, { jobDesc: 'Later' });
  await local.restoreFrom(remote);
  expect(await getLocalForm()).toMatchObject({ status: 'signed', data: { jobDesc: 'Original' } });
  expect(await readVersions()).toMatchObject([{ data: { jobDesc: 'Later' } }]);
});

test('a signature never appears with a To that the other phone chose instead', async () => {
  const { contacts } = await local.projectStore.get((await getLocalForm()).projectId);
  await local.edit(formId, {}, { to: contacts[0] });
  await remote.restoreFrom(local);
  await local.sign(formId);
  await remote.edit(formId, {}, { to: contacts[1] });
  await local.restoreFrom(remote);
  expect(await getLocalForm()).toMatchObject({ to: contacts[0], conflicts: [{}] });
  expect(await readVersions()).toMatchObject([{ to: contacts[1] }]);
});

test('two signatures for one slot are a conflict', async () => {
  await local.sign(formId, 'Local');
  await remote.sign(formId, 'Remote');
  await local.restoreFrom(remote);
  const states = [await getLocalForm(), ...(await readVersions())];
  expect(states.map(({ signatures }) => signatures.map(each => each.signerName)).sort()).toEqual([
    ['Local'],
    ['Remote'],
  ]);
});

describe('when both phones signed different content', () => {
  let plan, conflict;

  beforeEach(async () => {
    await signDifferentContent();
    plan = await local.restoreFrom(remote);
    [conflict] = (await getLocalForm()).conflicts;
  });

  test('each content keeps its own signature', async () => {
    const states = [await getLocalForm(), ...(await readVersions())];
    expect(
      states.map(({ data, signatures }) => [data.jobDesc, signatures[0].signerName]).sort(),
    ).toEqual([
      ['Local', 'Local'],
      ['Remote', 'Remote'],
    ]);
  });

  test('the summary names the form and what differs', () => {
    expect(plan.forms).toMatchObject([
      { name: 'WO-0001', conflictText: 'What differs: the content or signatures.' },
    ]);
  });

  test('a second restore changes nothing', async () => {
    const expectedValues = new Map(local.phone.values);
    await local.restoreFrom(remote);
    expect(local.phone.values).toEqual(expectedValues);
  });

  test('both versions are in the next backup', async () => {
    expect(await (await cloneDevice(local)).readState()).toEqual(await local.readState());
  });

  test('taking the other version swaps the two', async () => {
    const [{ data, signatures }] = await readVersions();
    const previous = await getLocalForm();
    await local.services(resolveMergeToken).takeOtherVersion(formId, conflict, acceptingPrompts);
    expect(await getLocalForm()).toMatchObject({ data, signatures, conflicts: [] });
    expect((await readVersions())[1].signatures).toEqual(previous.signatures);
  });

  test('restoring the other version from History unmarks the form', async () => {
    expect((await local.restoreVersion(formId)).conflicts).toEqual([]);
  });

  test('the mark stays if the user declines to take the other version', async () => {
    await local
      .services(resolveMergeToken)
      .takeOtherVersion(formId, conflict, { confirmLoss: async () => false });
    expect((await getLocalForm()).conflicts).toEqual([conflict]);
  });

  test('a choice unmarks the form on a phone that has changed its tracking meanwhile', async () => {
    await remote.restoreFrom(local);
    await remote.setVoid(formId);
    await local.services(resolveMergeToken).keepCurrentVersion(formId, conflict);
    await remote.restoreFrom(local);
    expect((await remote.formStore.get(formId)).conflicts).toEqual([]);
  });
});

describe('when both phones sent different content under one revision', () => {
  let plan;

  beforeEach(async () => {
    await signDifferentContent();
    await local.send(formId);
    await remote.send(formId);
    plan = await local.restoreFrom(remote);
  });

  test('both PDFs are kept', async () => {
    const { sentCopies } = await getLocalForm();
    const pdfs = await Promise.all(
      sentCopies.map(copy => local.phone.files.readBytes(copy.pdfUri)),
    );
    expect(pdfs).toEqual(
      expect.arrayContaining([local, remote].map(({ phone }) => phone.mailed[0].bytes)),
    );
  });

  test('the summary names the revision', () => {
    expect(plan.forms[0].conflictText).toContain('Different PDFs went out as WO-0001.');
  });

  test('the next PDF takes a higher revision', async () => {
    await local.send(formId);
    expect(local.phone.mailed.at(-1).attachmentName).toBe('WO-0001 Rev 1.pdf');
  });
});

describe('a copy that both phones hold', () => {
  beforeEach(async () => {
    await local.sign(formId);
    await local.share(formId);
    await remote.restoreFrom(local);
    await local.share(formId);
  });

  test('keeps the attempts of both', async () => {
    await remote.send(formId);
    await local.restoreFrom(remote);
    const [{ attempts }] = (await getLocalForm()).sentCopies;
    expect(attempts.map(({ channel }) => channel).sort()).toEqual(['email', 'share', 'share']);
  });

  test('makes the form Sent if one phone marked it as sent and the other as not sent', async () => {
    await remote.resolveCopy(formId, 'confirmed');
    await local.resolveCopy(formId, 'withdrawn');
    await local.restoreFrom(remote);
    expect(await getLocalForm()).toMatchObject({ status: 'sent', revision: 0 });
  });
});
