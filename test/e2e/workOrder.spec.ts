import { expect, test } from './support/app';
import { imageFile, pictureOf, pixelsNear } from './support/pictures';

async function fillCheckThree(app) {
  await app.tap('Add item');
  await app.fill({
    'Item 1 description': 'Filter rack',
    'Item 1 quantity': '2',
    'Item 1 rate': '50.00',
  });
  await app.tap('Add labour');
  await app.fill({ 'Labour 1 hours': '3', 'Labour 1 rate': '40.00', Discount: '20', 'Tax %': '5' });
}

test('check 1: a fresh install shows the empty state and no forms', async ({ app }) => {
  await expect(app.text('No forms yet. Tap + to create your first form.')).toBeVisible();
  await expect(app.byId('form-row')).toHaveCount(0);
});

test('check 2: the letterhead and logo appear in the preview of a work order', async ({ app }) => {
  await app.setCompany(
    { Address: '1840 Foundry Road\nBurnaby, BC', Phone: '604-555-0142' },
    imageFile('logo.png', 400, 400, '#e02020'),
  );
  await app.newForm('Work Order');
  await app.tap('Preview PDF');
  const page = app.page.getByLabel('Page 1', { exact: true });
  await expect
    .poll(async () => pixelsNear(await pictureOf(page), [224, 32, 32]).count)
    .toBeGreaterThan(1000);

  await app.tap('Back');
  const pdf = await app.sharedPdf({ acceptReview: true });
  expect(pdf.text).toContain('Northline Mechanical 1840 Foundry Road Burnaby, BC 604-555-0142');
  const logo = pixelsNear(await pdf.pages[0].picture(), [224, 32, 32]);
  expect(logo.height / 2).toBeCloseTo(60, -0.5);
  expect(logo.width / 2).toBeCloseTo(60, -0.5);
});

test('check 3: totals are computed live', async ({ app }) => {
  await app.newForm('Work Order');
  await fillCheckThree(app);
  await expect(app.byId('subtotal')).toHaveText('$220.00');
  await expect(app.byId('tax')).toHaveText('$10.00');
  await expect(app.byId('total')).toHaveText('$210.00');
});

test('check 4: a quantity of −1 shows an inline error and leaves the total', async ({ app }) => {
  await app.newForm('Work Order');
  await fillCheckThree(app);
  await app.field('Item 1 quantity').clear();
  await app.field('Item 1 quantity').pressSequentially('-1');
  await expect(app.text('Cannot be negative')).toBeVisible();
  await expect(app.byId('total')).toHaveText('$210.00');
});

test('check 7: an unsigned work order asks for a signature, then opens the composer', async ({
  app,
}) => {
  await app.setCompany();
  await app.newForm('Work Order');
  await fillCheckThree(app);
  await app.tap('E-mail');
  await expect(app.text('Signature required')).toBeVisible();
  await app.tap('Sign now');
  await app.sign();

  const { fileName, pdf } = await app.mail();
  await expect(app.byId('form-status')).toHaveText('Signed');
  expect(fileName).toBe('WO-0001.pdf');
  expect(pdf.text).toMatch(
    /WO-0001.*Filter rack 2 \$50\.00 \$100\.00.*Total \$210\.00.*Dana Whitfield/,
  );
  const name = pdf.pages[0].runs.find(run => run.text === 'Dana Whitfield');
  const ink = pixelsNear(await pdf.pages[0].picture(), [15, 23, 42], {
    x: name.x * 2,
    y: (name.y - 68) * 2,
    width: 330,
    height: 100,
  });
  expect(ink.count).toBeGreaterThan(300);
});

test('check 8: a sent work order is Sent, with its number and total in the body', async ({
  app,
}) => {
  await app.setCompany();
  await app.addProject({ 'Job number': '2614' });
  await app.newForm('Work Order');
  await app.select('To', 'Dana Whitfield · Client');
  await fillCheckThree(app);
  await app.tap('Signatures');
  await app.sign();
  await app.tap('E-mail');

  const { to, subject, body } = await app.mail();
  expect(to).toBe('dana@client.example');
  expect(subject).toBe('Work Order WO-0001 – Harbour View');
  expect(body).toMatch(
    /Type: Work Order\nNumber: WO-0001\nProject: Harbour View\nJob number: 2614\nDate: .+\nTo: Dana Whitfield\nTotal: \$210\.00/,
  );
  await app.tap('Send');
  await expect(app.byId('form-status')).toHaveText('Sent');

  await app.page.reload();
  await expect(app.byId('form-row')).toContainText(/WO-0001.*Sent/);
});

test('check 11: a deleted form’s number is not used again', async ({ app }) => {
  await app.newForm('Work Order');
  await expect(app.byId('form-number')).toHaveText('WO-0001');
  await app.tap('More');
  await app.tap('Delete');
  await expect(app.text('Delete WO-0001?')).toBeVisible();
  await app.tap('Delete');
  await expect(app.text('No forms yet. Tap + to create your first form.')).toBeVisible();
  await app.newForm('Work Order');
  await expect(app.byId('form-number')).toHaveText('WO-0002');
});

test('check 12: offline, a form is created, edited and previewed', async ({ app, context }) => {
  await expect(app.control('New form')).toBeVisible();
  await context.setOffline(true);
  await app.newForm('Work Order');
  await fillCheckThree(app);
  await app.tap('Preview PDF');
  await expect(app.text('Add your company?')).toBeVisible();
  await app.tap('Not now');
  await expect(app.page.getByLabel('Page 1', { exact: true })).toBeVisible();
  await app.tap('Back');
  expect((await app.sharedPdf()).text).toMatch(/Filter rack.*\$210\.00.*Not signed/);
});
