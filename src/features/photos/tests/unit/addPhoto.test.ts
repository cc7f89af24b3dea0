import { coreToken } from '../../../../../dev/coreToken';
import { createRfi } from '../../../../../test/rfiEditor';
import { jpegBytes } from '../../../../../test/standIns/scenePainter';
import { deleteFormToken } from '../../../forms/application/DeleteFormUseCase';

test.each([
  { source: [4000, 3000], expected: { width: 1600, height: 1200 } },
  { source: [3000, 4000], expected: { width: 1200, height: 1600 } },
  { source: [640, 480], expected: { width: 640, height: 480 } },
  { source: [9000, 2], expected: { width: 1600, height: 1 } },
])('a $source image is stored at $expected', async ({ source, expected }) => {
  const { actions, formId } = await createRfi();
  const form = await actions.addPhoto(formId, '', jpegBytes(...source));
  expect(form.photos).toMatchObject([expected]);
});

test('a photo is encoded as JPEG at quality 0.7', async () => {
  const { services, actions, formId } = await createRfi();
  const paint = jest.spyOn(services(coreToken).easel, 'paint');
  await actions.addPhoto(formId);
  expect(paint).toHaveBeenCalledWith(expect.anything(), 1600, { format: 'jpg', quality: 0.7 });
});

test('no file keeps the picked image’s metadata', async () => {
  const { phone, actions, formId } = await createRfi();
  await actions.addPhoto(formId, '', jpegBytes(1600, 1200, 'GPSLatitude'));

  const contents = await Promise.all(
    [...phone.stored.keys()].map(path => phone.files.readBytes(path)),
  );
  expect(contents.map(bytes => Buffer.from(bytes).includes('GPSLatitude'))).toEqual([false]);
});

test('an eleventh photo is neither listed nor stored', async () => {
  const { actions, formId, listFiles } = await createRfi({ captions: Array(10).fill('') });
  const form = await actions.addPhoto(formId);
  expect(form.photos).toHaveLength(10);
  expect(await listFiles('images')).toHaveLength(10);
});

test('a crash at any write leaves no record that refers to a missing file', async () => {
  let isAcknowledged = false;
  let allowedWriteCount = 0;
  for (; !isAcknowledged; allowedWriteCount++) {
    const { phone, actions, formId, readForm, listFiles } = await createRfi();
    let remainingWriteCount = allowedWriteCount;
    phone.beforeWrite = write => {
      if (remainingWriteCount-- <= 0) {
        throw new Error(`Simulated crash before write "${write}"`);
      }
    };
    const [result] = await Promise.allSettled([actions.addPhoto(formId)]);
    isAcknowledged = result.status === 'fulfilled';
    phone.beforeWrite = () => {};

    const referencedPaths = (await readForm()).photos.map(photo => photo.uri);
    expect(referencedPaths).toHaveLength(isAcknowledged ? 1 : 0);
    expect(await listFiles('images')).toEqual(expect.arrayContaining(referencedPaths));
  }
  expect(allowedWriteCount).toBeGreaterThan(3);
});

test('deleting a form deletes its photo files', async () => {
  const { services, formId, listFiles } = await createRfi({ captions: ['North', 'South'] });
  await services(deleteFormToken).execute(formId);
  expect(await listFiles('images')).toEqual([]);
});
