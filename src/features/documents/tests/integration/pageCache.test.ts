import fc from 'fast-check';
import { launchTestApp } from '../../../../../test/launchTestApp';
import { jpegBytes } from '../../../../../test/standIns/scenePainter';
import { CancelledError } from '../../../../domain/errors';
import { saveSettingsToken } from '../../../company/application/SaveSettingsUseCase';
import { previewFormToken } from '../../../delivery/application/PreviewFormUseCase';
import { deleteFormToken } from '../../../forms/application/DeleteFormUseCase';
import { saveProjectToken } from '../../../projects/application/SaveProjectUseCase';

const createItems = (count = 70) =>
  Array.from({ length: count }, (_, index) => ({
    desc: `Part ${index + 1}`,
    qty: 1,
    unit: 'ea',
    rate: 10,
  }));

async function createThreePageForm() {
  const app = launchTestApp();
  const form = await app.actions.start('workOrder', { items: createItems() });
  return { ...app, form };
}

async function buildPdfBytes({ phone, services }, formId) {
  const { pdf } = await services(previewFormToken).execute(formId);
  return Buffer.from(await phone.files.readBytes(pdf.uri));
}

test('rebuilding an unchanged form captures no page', async () => {
  const app = await createThreePageForm();
  await buildPdfBytes(app, app.form.id);

  await buildPdfBytes(app, app.form.id);

  expect(app.phone.painted).toHaveLength(3);
});

test('editing one row captures only its page', async () => {
  const app = await createThreePageForm();
  await buildPdfBytes(app, app.form.id);
  const items = createItems();
  items[40].desc = 'Damper';
  await app.actions.edit(app.form.id, { items });

  await buildPdfBytes(app, app.form.id);

  expect(app.phone.painted).toHaveLength(4);
});

test('pages that the system evicted from the cache directory are captured again', async () => {
  const app = await createThreePageForm();
  const expectedBytes = await buildPdfBytes(app, app.form.id);

  await app.phone.files.remove('tmp');

  expect((await buildPdfBytes(app, app.form.id)).equals(expectedBytes)).toBe(true);
});

test('a missing image fails the build', async () => {
  const app = await createThreePageForm();
  const { signatures } = await app.actions.sign(app.form.id);
  await app.phone.files.remove(signatures[0].imageUri);

  await expect(buildPdfBytes(app, app.form.id)).rejects.toThrow('missing or cannot be read');
});

const mutations = {
  editQuantity({ actions, form }, value) {
    const items = createItems();
    items[value].qty = value;
    return actions.edit(form.id, { items });
  },
  resizeList: ({ actions, form }, value) => actions.edit(form.id, { items: createItems(value) }),
  editHeader: ({ actions, form }, value) => actions.edit(form.id, {}, { from: `Author ${value}` }),
  signForm: ({ actions, form }, value) => actions.sign(form.id, `Signer ${value % 2}`),
  renameCompany: ({ services }, value) =>
    services(saveSettingsToken).saveCompany({ name: `Firm ${value}` }),
  changePaper: ({ services }, value) =>
    services(saveSettingsToken).saveCompany({ paper: value % 2 ? 'a4' : 'letter' }),
  renameProject: ({ services, form }, value) =>
    services(saveProjectToken).change(form.projectId, { name: `Site ${value}` }),
  async replaceLogo({ phone, core, services }, value) {
    const logoUri = `images/${core.newId()}.png`;
    await phone.files.writeBytes(logoUri, jpegBytes(100, 100, String(value)));
    await services(saveSettingsToken).saveCompany({ logoUri });
  },
};

test('after any sequence of changes, a cached build equals an uncached build', async () => {
  const stepArbitrary = fc.tuple(fc.constantFrom(...Object.keys(mutations)), fc.nat(69));
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 4, maxLength: 8 }), async steps => {
      const app = await createThreePageForm();
      for (const [mutationName, value] of steps) {
        await mutations[mutationName](app, value);
        const cachedBytes = await buildPdfBytes(app, app.form.id);
        const expectedBytes = await buildPdfBytes(launchTestApp(app.phone), app.form.id);
        expect(cachedBytes.equals(expectedBytes)).toBe(true);
      }
    }),
    { seed: 4, numRuns: 20 },
  );
});

test('a build that is aborted captures no further page', async () => {
  const { phone, services, form } = await createThreePageForm();
  const controller = new AbortController();
  const build = services(previewFormToken).execute(form.id, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });
  await expect(build).rejects.toThrow(CancelledError);
  expect(phone.painted).toHaveLength(1);
});

test('deleting a form removes its cached PDF and page images', async () => {
  const app = await createThreePageForm();
  await buildPdfBytes(app, app.form.id);
  await app.services(deleteFormToken).execute(app.form.id);
  expect([...app.phone.stored.keys()]).toEqual([]);
});
