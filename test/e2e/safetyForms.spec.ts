import { expect, test } from './support/app';
import { addCrew, countSignaturePixels, inkColour, signAsCrew } from './support/crew';
import { pixelsNear } from './support/pictures';

/** Counts the ink pixels inside the checkbox to the left of `label`. */
async function countCheckmarkPixels(pdfPage, label) {
  const { x, y } = pdfPage.runs.find(({ text }) => text === label);
  const box = { x: (x - 13) * 2, y: (y - 7) * 2, width: 12, height: 12 };
  return pixelsNear(await pdfPage.picture(), inkColour, box).count;
}

test.beforeEach(async ({ app }) => {
  await app.setCompany();
  await app.addProject();
});

test('a Hazard Assessment goes from New Form to the composer', async ({ app }) => {
  const typedValues = {
    Task: 'Replace compressor on RTU-2',
    Location: 'Roof, north side',
    Time: '07:15',
    'Muster point': 'Gate 2',
    'Emergency contact': '604-555-0101',
    'Hazard 2 control': 'Lock out panel 3B',
    'Hazard 3 description': 'Wasp nest',
    'Hazard 3 control': 'Call pest control',
    'Other PPE': 'Knee pads',
  };
  await app.newForm('Hazard Assessment');
  await app.tap('More details');
  await app.tap('Pick hazards');
  await app.tap('Ladder', 'checkbox');
  await app.tap('Live electrical', 'checkbox');
  await app.tap('Done');
  await app.select('Hazard 1 risk', 'Medium');
  await app.select('Hazard 2 risk', 'High');
  await app.tap('Add hazard');
  await app.fill(typedValues);
  await app.tap('Hard hat', 'checkbox');
  await addCrew(app, 'Worker', ['Ana Silva']);
  await app.tap('E-mail');
  await expect(app.text('Signature required')).toBeVisible();
  await expect(app.control('Hazard 3 has no risk rating.')).toBeVisible();
  await app.tap('Sign now');
  await signAsCrew(app, ['Ana Silva']);
  await app.chooseRecipients('Dana Whitfield');

  const { subject, body, pdf } = await app.mail();
  expect(subject).toBe('Hazard Assessment HA-0001 – Harbour View');
  expect(body).toContain('Task: Replace compressor on RTU-2\nHighest risk: High');
  Object.values(typedValues).forEach(value => expect(pdf.text).toContain(value));
  expect(pdf.text).toContain('Ladder Medium Inspect before use and secure it Live electrical High');
  expect(await countCheckmarkPixels(pdf.pages[0], 'Hard hat')).toBeGreaterThan(10);
  expect(await countCheckmarkPixels(pdf.pages[0], 'Respirator')).toBe(0);
  expect(await countSignaturePixels(pdf.pages[0], 'Ana Silva')).toBeGreaterThan(150);
});

test('an unsigned Tool Box Meeting goes from New Form to the composer', async ({ app, page }) => {
  const typedValues = {
    'Discussion notes': 'Brazing starts on level 3 today.',
    Actions: 'Replace the extinguisher by the hoist.',
    'Led by': 'Sam Roy',
    'Workers’ concerns': 'No fire blanket in the van.',
    'Attendee 1 name': 'Ben Okafor',
    'Attendee 1 company': 'Apex Electric',
  };
  await app.newForm('Tool Box Meeting');
  await app.select('Topic list', 'Hot work');
  await app.tap('More details');
  await page.clock.setSystemTime('2027-07-10T07:15:00-07:00');
  await app.tap('Now');
  await app.tap('Add attendee');
  await app.tap('Attendee 1 more details');
  await app.fill(typedValues);
  await app.tap('Add the talk on this topic');
  await app.tap('E-mail');
  await app.chooseRecipients('Dana Whitfield');

  const { subject, body, pdf } = await app.mail();
  expect(subject).toBe('Tool Box Meeting TB-0001 – Harbour View');
  expect(body).toContain('Topic: Hot work');
  Object.values(typedValues).forEach(value => expect(pdf.text).toContain(value));
  expect(pdf.text).toMatch(
    /Hot work.*7:15 a\.m\..*Keep a charged extinguisher within reach\..*Not signed/,
  );
});
