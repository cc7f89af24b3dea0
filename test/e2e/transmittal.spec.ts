import { expect, test } from './support/app';
import { imageFile, pictureOf, pixelsNear } from './support/pictures';

const logoColour = [224, 32, 32];

test('check 2: the letterhead and logo appear in the preview of a new transmittal', async ({
  app,
}) => {
  await app.setCompany(
    { Address: '1840 Foundry Road' },
    imageFile('logo.png', 400, 400, '#e02020'),
  );
  await app.newForm('Transmittal');

  await app.tap('Preview PDF');

  const previewPage = app.page.getByLabel('Page 1', { exact: true });
  await expect
    .poll(async () => pixelsNear(await pictureOf(previewPage), logoColour).count)
    .toBeGreaterThan(1000);
  await app.tap('E-mail');
  await app.tap('Send anyway');
  const { pdf } = await app.mail();
  expect(pdf.text).toContain('Northline Mechanical 1840 Foundry Road Transmittal TR-0001');
  expect(pixelsNear(await pdf.pages[0].picture(), logoColour).count).toBeGreaterThan(13_000);
});

test('a transmittal reaches the composer with every entered value', async ({ app }) => {
  await app.setCompany();
  await app.newForm('Transmittal');
  await app.tap('Add item');
  await app.tap('Item 1 more details');
  await app.fill({
    'Item 1 description': 'Duct shop drawings',
    'Item 1 document number': 'M-201',
    'Item 1 copies': '3',
    'Item 1 revision': 'B',
    Remarks: 'Return one set stamped.',
  });
  await app.tap('For approval', 'checkbox');
  await app.tap('Courier', 'radio');

  await app.tap('E-mail');

  const { body, pdf } = await app.mail();
  expect(body).toContain('Document numbers: M-201 (revision B)\nPurpose: For approval');
  expect(pdf.text).toContain(
    'Duct shop drawings M-201 B 3 Sent via Courier Remarks Return one set stamped.',
  );
  const pageImage = await pdf.pages[0].picture();
  const countCheckmarkPixels = label => {
    const { x, y } = pdf.pages[0].runs.find(run => run.text === label);
    const checkboxInterior = { x: (x - 13.5) * 2, y: (y - 6.8) * 2, width: 14, height: 14 };
    return pixelsNear(pageImage, [15, 23, 42], checkboxInterior).count;
  };
  expect(countCheckmarkPixels('For approval')).toBeGreaterThan(10);
  expect(countCheckmarkPixels('For review')).toBe(0);
});
