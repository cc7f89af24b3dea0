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
  const expected = form.signatures.map(({ signerName, imageUri }) => [signerName, imageUri]);
  expect(printed).toEqual(expected.reverse());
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
  expect(await core.formStore.allRows()).toMatchObject([{ progress: '1 of 2 signed' }]);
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
