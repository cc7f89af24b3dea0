import { expect, test } from './support/app';

test('discarding the composer leaves the form unsent', async ({ app }) => {
  await app.setCompany();
  await app.newForm('Transmittal');
  await app.fill({ Remarks: 'Return one set stamped.' });
  await app.tap('E-mail');
  await app.mail();

  await app.tap('Discard');

  await app.tap('Back');
  await app.page.reload();
  await expect(app.byId('form-row')).toContainText('Draft');
});

test('a quantity edited after a preview is in the PDF shared immediately afterwards', async ({
  app,
}) => {
  await app.setCompany();
  await app.newForm('Work Order');
  await app.tap('Quote', 'radio');
  await app.tap('Add item');
  await app.fill({ 'Item 1 description': 'Damper', 'Item 1 quantity': '2', 'Item 1 rate': '50' });
  await app.tap('Preview PDF');
  await expect(app.page.getByLabel('Page 1', { exact: true })).toBeVisible();
  await app.tap('Back');

  await app.fill({ 'Item 1 quantity': '3' });

  expect((await app.sharedPdf()).text).toContain('Damper 3 $50.00 $150.00');
});

test('e-mail asks for recipients when the form has none', async ({ app }) => {
  await app.setCompany();
  await app.addProject();
  await app.newForm('Transmittal');
  await app.fill({ Remarks: 'Return one set stamped.' });

  await app.tap('E-mail');
  await app.chooseRecipients('Dana Whitfield');

  expect((await app.mail()).to).toBe('dana@client.example');
});
