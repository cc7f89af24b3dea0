import { jpegBytes } from '../../../../../test/standIns/scenePainter';
import { createDevice } from '../support/testDevice';

const formCount = 1000;

async function seedForms({ start, addPhoto, formStore, phone }) {
  const template = await addPhoto((await start('rfi', { subject: 'Duct clash' })).id);
  const [templatePhoto] = template.photos;
  await phone.files.remove(templatePhoto.uri);
  const forms = [];
  for (let sequence = 1; sequence <= formCount; sequence++) {
    const photos = ['before', 'after'].map(caption => ({
      ...templatePhoto,
      uri: `images/${caption}-${sequence}.jpg`,
      caption,
    }));
    for (const { uri } of photos) {
      await phone.files.writeBytes(uri, jpegBytes(1600, 1200, uri));
    }
    forms.push({
      ...template,
      id: sequence === 1 ? template.id : `rfi-${sequence}`,
      number: `RFI-${sequence}`,
      sequence,
      photos,
    });
  }
  await formStore.put(forms);
}

/** Records the paths passed to the only port methods that carry file content through JavaScript. */
function spyOnContentAccess(files) {
  const spies = ['readBase64', 'writeBase64', 'appendBase64', 'readText', 'writeText'].map(method =>
    jest.spyOn(files, method),
  );
  return () => spies.flatMap(spy => spy.mock.calls.map(([path]) => path));
}

describe('a backup of 1,000 forms with 2,000 photos', () => {
  let source;
  let target;
  let accessedPaths;

  beforeAll(async () => {
    source = createDevice();
    target = createDevice();
    await seedForms(source);
    const pathGetters = [source, target].map(({ phone }) => spyOnContentAccess(phone.files));
    await target.restoreBackup(await source.createBackup());
    accessedPaths = pathGetters.flatMap(getPaths => getPaths());
  }, 180_000);

  test('restores identical forms and files', async () => {
    const state = await createDevice(target.phone).readState();
    expect([state.forms.length, Object.keys(state.files).length]).toEqual([1000, 2000]);
    expect(state).toEqual(await source.readState());
  });

  test('passes only JSON files through JavaScript', () => {
    expect(new Set(accessedPaths.map(path => path.split('.').at(-1)))).toEqual(new Set(['json']));
  });
});
