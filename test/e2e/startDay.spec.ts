import { expect, test } from './support/app';
import { countSignaturePixels, signAsCrew } from './support/crew';
import { createSignedAssessment, reloadTomorrow } from './support/morning';
import { readPdf } from './support/readPdf';
import { startTapCounter } from './support/tapCounter';

const names = ['Ana Silva', 'Ben Okafor', 'Cai Lin', 'Dev Rao'];

async function sendToStandingRecipient(app, typeName) {
  await app.tap('E-mail');
  await app.chooseRecipients('Dana Whitfield', `Use for every ${typeName} on this project`);
  await app.mail();
  await app.tap('Send');
  await expect(app.byId('form-status')).toHaveText('Sent');
  await app.tap('Back');
}

test('a crew of 4 signs both morning forms and reaches the composer within 10 taps', async ({
  app,
  page,
}) => {
  test.slow();
  await app.setCompany();
  await app.addProject();
  await createSignedAssessment(app, names);
  await sendToStandingRecipient(app, 'Hazard Assessment');
  await app.newForm('Tool Box Meeting');
  await app.fill({ Topic: 'Site rules' });
  await sendToStandingRecipient(app, 'Tool Box Meeting');
  await reloadTomorrow(app);

  const getTapCount = await startTapCounter(page);
  await app.tap('Start the day');
  await app.tap('Sign both');
  await signAsCrew(app, names);
  await app.tap('E-mail');
  const { subject, pdf: assessmentPdf } = await app.mail();

  expect(await getTapCount()).toBe(7);
  expect(subject).toBe('Hazard Assessment HA-0002, Tool Box Meeting TB-0002 – Harbour View');
  const { bytes } = await app.download(() =>
    page.getByRole('link', { name: 'TB-0002.pdf' }).click(),
  );
  const meetingPdf = await readPdf(bytes);
  expect(meetingPdf.text).toContain('Walk the roof first.');
  for (const pdf of [assessmentPdf, meetingPdf]) {
    for (const name of names) {
      expect(await countSignaturePixels(pdf.pages[0], name)).toBeGreaterThan(150);
    }
  }
});
