import { acceptingPrompts } from '../../../../../dev/standIns/acceptingPrompts';
import { launchTestApp, renderPdfText } from '../../../../../test/launchTestApp';
import { jpegBytes } from '../../../../../test/standIns/scenePainter';
import { formTypes } from '../../../form-types';
import { addPhotoToken } from '../../application/AddPhotoUseCase';

test.each(formTypes.map(({ definition }) => definition.type))(
  'a form of type %s prints its photos',
  async type => {
    const { phone, actions } = launchTestApp();
    const { id } = await actions.start(type);

    await actions.addPhoto(id, 'Looking east');

    expect(await renderPdfText(phone, id)).toContain('Looking east');
  },
);

test.each([
  ['camera', 'Taken'],
  ['library', 'Added'],
])('a %s photo prints "%s" with its time', async (origin, expectedWord) => {
  const { phone, services, actions } = launchTestApp();
  const { id } = await actions.start('workOrder');
  await phone.files.writeBytes('tmp/picked.jpg', jpegBytes(1600, 1200));

  await services(addPhotoToken).execute(id, 'tmp/picked.jpg', acceptingPrompts, origin);

  expect(await renderPdfText(phone, id)).toMatch(
    new RegExp(`Photo 1 · ${expectedWord} Mar 1\\d, 2027, .+ UTC`),
  );
});

test('a form other than an RFI holds 30 photos', async () => {
  const { actions } = launchTestApp();
  const { id } = await actions.start('workOrder');
  for (let photoCount = 0; photoCount < 30; photoCount++) {
    await actions.addPhoto(id);
  }

  expect((await actions.addPhoto(id)).photos).toHaveLength(30);
});
