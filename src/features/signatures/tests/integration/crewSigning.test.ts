import { createCrew, startCrewForm } from '../../../../../test/crewActions';
import { launchTestApp, renderPdfPages, renderPdfText } from '../../../../../test/launchTestApp';
import { limits } from '../../../../domain/limits';

const createNames = count => Array.from({ length: count }, (_, index) => `Person ${index + 1}`);

/** The text of the first label under `image` that shares its left edge. */
const findCaption = (page, image) =>
  page.labels.filter(({ x, y }) => x === image.x && y > image.y).sort((a, b) => a.y - b.y)[0].text;

test('14 people who sign with the clock frozen get 14 different images', async () => {
  const { phone, actions } = launchTestApp();
  const { signatures } = await startCrewForm(actions, { names: createNames(14), signedCount: 14 });
  const images = await Promise.all(
    signatures.map(({ imageUri }) => phone.files.readBytes(imageUri)),
  );
  expect(new Set(signatures.map(({ signedAt }) => signedAt)).size).toBe(1);
  expect(new Set(images.map(bytes => bytes.join())).size).toBe(14);
});

test.each([14, 60])('each of %i signatures prints above its own name', async signerCount => {
  const { phone, actions } = launchTestApp();
  let form = await startCrewForm(actions, { names: createNames(signerCount) });
  for (const { name, signatureId } of [...form.data.attendees].reverse()) {
    form = await actions.sign(form.id, name, signatureId);
  }
  const pages = await renderPdfPages(phone, form.id);
  const printed = pages.flatMap(page =>
    page.images.map(image => [findCaption(page, image), image.path]),
  );
  const expected = createNames(signerCount).map(name => [
    name,
    form.signatures.find(({ signerName }) => signerName === name).imageUri,
  ]);
  expect(printed).toEqual(expected);
});

test('two people with the same name sign separately', async () => {
  const { phone, actions } = launchTestApp();
  const form = await startCrewForm(actions, { names: ['José', 'José'], signedCount: 1 });
  expect(await renderPdfText(phone, form.id)).toMatch(/1 of 2 signed.*Not signed/);
});

test('an empty crew prints one unsigned box', async () => {
  const { phone, actions } = launchTestApp();
  const form = await startCrewForm(actions, { type: 'hazard' });
  expect(await renderPdfText(phone, form.id)).toContain('Workers Not signed Worker');
});

test('a blank row is not counted in the signing progress', async () => {
  const { core, actions } = launchTestApp();
  await startCrewForm(actions, { names: ['Ana', ' ', 'Cai'], signedCount: 1 });
  expect(await core.formStore.allRows()).toMatchObject([
    { progress: { signedCount: 1, slotCount: 2 } },
  ]);
});

test('removing the only signer returns the form to Draft', async () => {
  const { actions } = launchTestApp();
  const form = await startCrewForm(actions, { names: ['Ana'], signedCount: 1 });
  expect(await actions.edit(form.id, { attendees: [] })).toMatchObject({
    status: 'draft',
    signatures: [],
  });
});

test('a latecomer returns a Sent form to Signed', async () => {
  const { actions } = launchTestApp();
  const form = await startCrewForm(actions, { names: ['Ana'], signedCount: 1 });
  expect((await actions.send(form.id)).status).toBe('sent');
  expect(await actions.sign(form.id, 'Zoe')).toMatchObject({
    status: 'signed',
    signatures: [form.signatures[0], { signerName: 'Zoe' }],
  });
});

test('a latecomer is refused when the crew is at the row limit', async () => {
  const { actions } = launchTestApp();
  const form = await actions.start('toolbox', { attendees: createCrew(createNames(limits.rows)) });
  await expect(actions.sign(form.id, 'Zoe')).rejects.toThrow('up to 500 people');
});

describe('a form sent at 5 of 6 signed, whose sixth person is then removed', () => {
  let phone, actions, form;

  beforeEach(async () => {
    ({ phone, actions } = launchTestApp());
    const { id, data } = await startCrewForm(actions, { names: createNames(6), signedCount: 5 });
    await actions.send(id);
    form = await actions.edit(id, { attendees: data.attendees.slice(0, 5) });
  });

  test('is Signed, with its five signatures', () => {
    expect([form.status, form.signatures.length]).toEqual(['signed', 5]);
  });

  test('next goes out as Rev 1', async () => {
    await actions.send(form.id);
    expect(phone.mailed[1].attachmentName).toBe('TB-0001 Rev 1.pdf');
  });
});

test('correcting a signer’s company keeps every signature', async () => {
  const { actions } = launchTestApp();
  const { id, signatures } = await startCrewForm(actions, {
    names: ['Ana', 'Ben'],
    signedCount: 2,
  });
  const attendees = createCrew(['Ana', 'Ben']).map(member => ({ ...member, company: 'Apex' }));
  expect(await actions.edit(id, { attendees })).toMatchObject({ signatures, data: { attendees } });
});

test('a name typed with other case and spacing signs the listed row', async () => {
  const { actions } = launchTestApp();
  const { id } = await startCrewForm(actions, { names: ['Ana Silva'] });
  expect((await actions.sign(id, ' ana  silva')).signatures).toMatchObject([{ id: 'member-0' }]);
});
