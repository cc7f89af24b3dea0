import { expect, test } from './support/app';
import {
  addExifSegment,
  gpsLatitudeBytes,
  imageFile,
  pictureOf,
  pixelsNear,
} from './support/pictures';
import { startTapCounter } from './support/tapCounter';

const green = [0, 160, 0];
const yellow = [255, 220, 0];
const textBlack = [15, 23, 42];
const markupRed = [220, 38, 38];

const createGreenPhoto = () => imageFile('site.jpg', 2000, 1500, `rgb(${green})`);

/** EXIF orientation 6 rotates the stored pixels clockwise, so the yellow left half becomes the top. */
const createRotatedPhoto = () =>
  addExifSegment(
    imageFile('portrait.jpg', 4000, 3000, context => {
      context.fillStyle = `rgb(${yellow})`;
      context.fillRect(0, 0, 2000, 3000);
      context.fillStyle = `rgb(${green})`;
      context.fillRect(2000, 0, 2000, 3000);
    }),
    6,
  );

async function startRfiWithPhoto(app, photo) {
  await app.setCompany();
  await app.newForm('RFI');
  await app.upload('Add photo', photo);
  await expect(app.field('Photo 1 caption')).toBeVisible();
}

async function captureThumbnail(app) {
  const thumbnail = app.control('View photo 1');
  await expect
    .poll(async () => pixelsNear(await pictureOf(thumbnail), green).count)
    .toBeGreaterThan(1000);
  return pictureOf(thumbnail);
}

async function hasCheckMark(page, label) {
  const { x, y } = page.runs.find(run => run.text === label);
  const checkboxInterior = { x: (x - 13) * 2, y: (y - 7) * 2, width: 12, height: 12 };
  return pixelsNear(await page.picture(), textBlack, checkboxInterior).count > 0;
}

test('check 5: a camera photo and its caption appear in the PDF', async ({ app }) => {
  await startRfiWithPhoto(app, createGreenPhoto());
  await app.fill({ 'Photo 1 caption': 'Duct clash' });

  const [page] = (await app.sharedPdf()).pages;
  const photo = pixelsNear(await page.picture(), green);
  const caption = page.runs.find(run => run.text === 'Duct clash');
  expect(photo.count).toBeGreaterThan(190_000);
  expect(photo.width / photo.height).toBeCloseTo(4 / 3, 1);
  expect(caption.y - photo.bottom / 2).toBeGreaterThan(0);
  expect(caption.y - photo.bottom / 2).toBeLessThan(25);
});

test('check 6: with the camera denied, Add photo explains and offers Open Settings', async ({
  app,
}) => {
  await app.page.getByLabel('Deny camera').check();
  await app.newForm('RFI');
  await app.tap('Add photo');

  await expect(app.text('Camera access is off')).toBeVisible();
  await expect(app.page.getByText(/needs the camera to take a photo/)).toBeVisible();
  await expect(app.control('Open Settings')).toBeVisible();
});

test('an RFI reaches the composer with every entered value in its PDF', async ({ app }) => {
  const requestFields = {
    Subject: 'Supply duct clashes with beam',
    Question: 'May the 24×12 run drop 4” at grid C/4?',
    'Suggested answer': 'Flatten it to 32×9.',
  };
  const optionalFields = { Drawing: 'M-201', 'Spec section': '23 31 13', Location: 'Level 2' };
  await app.setCompany();
  await app.addProject({ 'Job number': '2614' });
  await app.newForm('RFI');
  await app.fill(requestFields);
  await app.pickDay('Response needed by', '2031-03-14');
  await app.tap('Cost impact', 'checkbox');
  await app.tap('More details');
  await app.fill(optionalFields);
  await app.upload('From library', [createGreenPhoto(), createGreenPhoto()]);
  await app.fill({ 'Photo 1 caption': 'Looking north', 'Photo 2 caption': 'Looking south' });
  await app.tap('E-mail');
  await app.chooseRecipients('Dana Whitfield');

  const { to, subject, body, fileName, pdf } = await app.mail();
  expect({ to, subject, fileName }).toEqual({
    to: 'dana@client.example',
    subject: 'RFI RFI-0001 – Harbour View',
    fileName: 'RFI-0001.pdf',
  });
  expect(body).toContain(
    'Subject: Supply duct clashes with beam\nResponse needed by: Mar 14, 2031',
  );
  for (const expectedText of [
    ...Object.values({ ...requestFields, ...optionalFields }),
    'Mar 14, 2031',
  ]) {
    expect(pdf.text).toContain(expectedText);
  }
  expect(pdf.text).toMatch(/Photo 1 · Added .+ Photo 2 · Added .+ Looking north Looking south/);
  expect(await hasCheckMark(pdf.pages[0], 'Cost impact')).toBe(true);
  expect(await hasCheckMark(pdf.pages[0], 'Schedule impact')).toBe(false);
});

test('a new RFI to the project’s usual recipient is 3 taps from the composer', async ({ app }) => {
  await app.setCompany();
  await app.addProject();
  await app.newForm('RFI');
  await app.fill({ Subject: 'Curb height' });
  await app.tap('E-mail');
  await app.chooseRecipients('Dana Whitfield', 'Use for every RFI on this project');
  await app.mail();
  await app.tap('Send');
  await app.tap('Back');
  const getTapCount = await startTapCounter(app.page);

  await app.newForm('RFI');
  await app.fill({ Subject: 'Duct clash', Question: 'May the duct drop?' });
  await app.tap('E-mail');

  expect(await app.mail()).toMatchObject({
    to: 'dana@client.example',
    subject: 'RFI RFI-0002 – Harbour View',
  });
  expect(await getTapCount()).toBe(3);
});

test('a 4000×3000 photo with EXIF orientation 6 is upright in the editor and the PDF', async ({
  app,
}) => {
  await startRfiWithPhoto(app, createRotatedPhoto());
  const thumbnail = await captureThumbnail(app);
  const page = await (await app.sharedPdf()).pages[0].picture();

  for (const picture of [thumbnail, page]) {
    expect(pixelsNear(picture, yellow).bottom).toBeCloseTo(pixelsNear(picture, green).top, -1);
  }
  const bottomHalf = pixelsNear(page, green);
  expect(bottomHalf.width / (2 * bottomHalf.height)).toBeCloseTo(3 / 4, 1);
});

test('a photo’s GPS location does not reach the PDF', async ({ app }) => {
  const photo = addExifSegment(createGreenPhoto());
  expect(photo.buffer.includes(gpsLatitudeBytes)).toBe(true);
  await startRfiWithPhoto(app, photo);

  const pdf = await app.sharedPdf();
  expect(pdf.text).toContain('Photo 1');
  expect(pdf.bytes.includes(gpsLatitudeBytes)).toBe(false);
  expect(pdf.bytes.includes('Exif\0\0')).toBe(false);
});

test('an arrow drawn on a photo prints at the same position on it', async ({ app }) => {
  await startRfiWithPhoto(app, createGreenPhoto());
  await app.tap('Mark up photo 1');
  const canvas = await app.control('Photo markup', 'img').boundingBox();
  const arrowY = canvas.y + canvas.height * 0.25;
  await app.page.mouse.move(canvas.x + canvas.width * 0.2, arrowY);
  await app.page.mouse.down();
  await app.page.mouse.move(canvas.x + canvas.width * 0.6, arrowY, { steps: 8 });
  await app.page.mouse.up();
  await app.tap('Done');

  const page = await (await app.sharedPdf()).pages[0].picture();
  const photo = pixelsNear(page, green);
  const arrow = pixelsNear(page, markupRed);
  expect((arrow.left - photo.left) / photo.width).toBeCloseTo(0.2, 1.5);
  expect((arrow.right - photo.left) / photo.width).toBeCloseTo(0.6, 1.5);
  expect((arrow.top + arrow.height / 2 - photo.top) / photo.height).toBeCloseTo(0.25, 1.5);
});
