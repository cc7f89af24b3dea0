import { expect, test } from './support/app';
import { addCrew, countSignaturePixels, inkColour, signAsCrew } from './support/crew';
import { pictureOf, pixelsNear } from './support/pictures';
import { startTapCounter } from './support/tapCounter';

test('check 10: a Tool Box form with 3 attendees and 2 signatures prints 3 names and 2 images', async ({
  app,
}) => {
  await app.setCompany();
  await app.newForm('Tool Box Meeting');
  await app.fill({ Topic: 'Ladder safety' });
  await addCrew(app, 'Attendee', ['Ana Silva', 'Ben Okafor', 'Cai Nguyễn']);
  await app.tap('Signatures');
  await signAsCrew(app, ['Ana Silva']);
  await expect(app.field('Signer name')).toHaveValue('Ben Okafor');
  await app.tap('Skip');
  await signAsCrew(app, ['Cai Nguyễn']);
  await expect(app.byId('form-status')).toHaveText('Signed');

  const [pdfPage] = (await app.sharedPdf()).pages;
  expect(pdfPage.text).toMatch(/2 of 3 signed.*Ana Silva.*Ben Okafor.*Cai Nguyễn/);
  expect(pdfPage.text.match(/Not signed/g)).toHaveLength(1);
  expect(await countSignaturePixels(pdfPage, 'Ana Silva')).toBeGreaterThan(150);
  expect(await countSignaturePixels(pdfPage, 'Ben Okafor')).toBeLessThan(30);
  expect(await countSignaturePixels(pdfPage, 'Cai Nguyễn')).toBeGreaterThan(150);
});

test('14 people sign in 15 taps: one to open the pad and one each', async ({ app }) => {
  const names = Array.from({ length: 14 }, (_, index) => `Person ${index + 1}`);
  await app.newForm('Tool Box Meeting');
  await app.fill({ Topic: 'Ladder safety' });
  await addCrew(app, 'Attendee', names);

  const getTapCount = await startTapCounter(app.page);
  await app.tap('Signatures');
  await signAsCrew(app, names);
  await expect(app.field('Signer name')).toBeHidden();
  await expect(app.text('14 of 14 signed')).toBeVisible();
  expect(await getTapCount()).toBe(15);
});

test('yesterday’s hazard assessment is repeated, signed by 4 and in the composer in 9 taps', async ({
  app,
  page,
}) => {
  const names = ['Ana Silva', 'Ben Okafor', 'Cai Nguyễn', 'Dee Tran'];
  await page.clock.setSystemTime('2027-03-09T16:00:00Z');
  await app.setCompany();
  await app.addProject();
  await app.newForm('Hazard Assessment');
  await app.fill({ Task: 'Hang duct on level 3' });
  await addCrew(app, 'Worker', names);
  await app.tap('Signatures');
  await signAsCrew(app, names);
  await app.tap('E-mail');
  await app.chooseRecipients('Dana Whitfield', 'Use for every Hazard Assessment on this project');
  await app.mail();
  await app.tap('Send');
  await app.tap('Back');
  await expect(app.byId('form-row')).toContainText('Sent');
  await page.clock.setSystemTime('2027-03-10T16:00:00Z');
  await page.reload();

  const getTapCount = await startTapCounter(app.page);
  await app.openForm('HA-0001');
  await app.tap('More');
  await app.tap('Duplicate');
  await expect(app.byId('form-number')).toHaveText('HA-0002');
  await app.tap('E-mail');
  await app.tap('Sign now');
  await signAsCrew(app, names);
  const { to, pdf } = await app.mail();

  expect(await getTapCount()).toBe(9);
  expect(to).toBe('dana@client.example');
  expect(pdf.text).toMatch(/HA-0002.*Mar 10, 2027.*Hang duct on level 3.*4 of 4 signed/);
  expect(pdf.text).not.toContain('Mar 9, 2027');
});

test('a signature keeps its size when the phone is rotated before Done', async ({ app, page }) => {
  const pad = page.getByLabel('Signature pad');
  const measureInk = async () => pixelsNear(await pictureOf(pad), inkColour);
  await page.setViewportSize({ width: 360, height: 740 });
  await app.newForm('Tool Box Meeting');
  await app.fill({ Topic: 'Ladder safety' });
  await app.tap('Signatures');
  await app.scribble();
  const portraitInk = await measureInk();

  await page.setViewportSize({ width: 740, height: 360 });
  await expect.poll(async () => (await pad.boundingBox()).x).toBeGreaterThan(200);
  await expect(async () => {
    const landscapeInk = await measureInk();
    expect(Math.abs(landscapeInk.width - portraitInk.width)).toBeLessThan(3);
    expect(Math.abs(landscapeInk.height - portraitInk.height)).toBeLessThan(3);
  }).toPass({ timeout: 30_000 });

  await app.sign('Ana Silva');
  await expect(app.byId('form-status')).toHaveText('Signed');
});
