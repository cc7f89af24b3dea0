import { jpegBytes } from '../../../../../test/standIns/scenePainter';
import { UnreadableImageError } from '../../../../application/Easel';
import { previewFormToken } from '../../../delivery/application/PreviewFormUseCase';
import { createRfi, printForm } from '../printedForms';

const arrow = { kind: 'arrow', colour: 'red', start: { x: 10, y: 10 }, end: { x: 900, y: 700 } };

let app, photoPath, photoBytes;

beforeEach(async () => {
  app = await printForm(createRfi(1));
  photoPath = app.pages[0].photos[0].path;
  photoBytes = Buffer.from(await app.phone.files.readBytes(photoPath));
  app.phone.painted.length = 0;
});

async function buildPdfBytes() {
  const { pdf } = await app.services(previewFormToken).execute(app.formId);
  return Buffer.from(await app.phone.files.readBytes(pdf.uri));
}

async function replacePhotoFile(bytes) {
  await app.phone.files.remove(photoPath);
  await app.phone.files.writeBytes(photoPath, bytes);
}

const editPhoto = (fieldName, value) =>
  app.actions.edit(app.formId, {}, { [`photos.0.${fieldName}`]: value });

const listPhotoCaptures = () =>
  app.phone.painted.filter(({ images }) => images.some(({ path }) => path === photoPath));

test('a photo is embedded byte for byte', async () => {
  expect((await buildPdfBytes()).includes(photoBytes)).toBe(true);
});

test('a photo without markup is in no capture', async () => {
  await buildPdfBytes();
  expect(listPhotoCaptures()).toEqual([]);
});

test.each(['Exif\0\0', 'Exif\0\0M', 'Exif\0\0MM'])(
  'the EXIF segment %j is removed at any base64 alignment',
  async payload => {
    const segment = Buffer.concat([
      Buffer.from([0xff, 0xe1, 0, payload.length + 2]),
      Buffer.from(payload),
    ]);
    await replacePhotoFile(
      Buffer.concat([photoBytes.subarray(0, 2), segment, photoBytes.subarray(2)]),
    );
    expect((await buildPdfBytes()).toString('latin1')).toContain(
      `/Length ${photoBytes.length}>>\nstream\n${photoBytes.toString('latin1')}\nendstream`,
    );
  },
);

test('a missing photo fails the build', async () => {
  await app.phone.files.remove(photoPath);
  await expect(buildPdfBytes()).rejects.toThrow(UnreadableImageError);
});

test.each([
  ['empty', Buffer.alloc(0)],
  ['truncated', jpegBytes(1600, 1200, 'pixels').subarray(0, -4)],
  ['not a JPEG', Buffer.from('plain text')],
])('a photo file that is %s fails the build', async (_name, bytes) => {
  await replacePhotoFile(bytes);
  await expect(buildPdfBytes()).rejects.toThrow(UnreadableImageError);
});

describe('a photo with markup', () => {
  beforeEach(() => editPhoto('marks', [arrow]));

  test('is embedded at its own pixel size', async () => {
    expect((await buildPdfBytes()).includes('/Width 1600/Height 1200')).toBe(true);
  });

  test('is not also embedded without its markup', async () => {
    expect((await buildPdfBytes()).includes(photoBytes)).toBe(false);
  });

  test('is not flattened again after its caption changes', async () => {
    await buildPdfBytes();
    await editPhoto('caption', 'Looking west');
    await buildPdfBytes();
    expect(listPhotoCaptures()).toHaveLength(1);
  });

  test('is flattened again after its markup changes', async () => {
    await buildPdfBytes();
    await editPhoto('marks', [arrow, { ...arrow, colour: 'blue' }]);
    await buildPdfBytes();
    expect(listPhotoCaptures().map(({ paths }) => paths.length)).toEqual([1, 2]);
  });
});
