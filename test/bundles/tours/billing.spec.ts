import { createForm, createInvoice, setCompany, signPad, takeSentMail } from './support/steps';
import { expect, test } from './support/test';

test('a signed ticket is invoiced, part paid and reminded', async ({ app }) => {
  await setCompany(app);
  await createForm(app, 'Work Order');
  await app.tap('T&M Ticket');
  await app.tap('Add labour');
  await app.fill({ 'Labour 1 hours': '6', 'Labour 1 rate': '96' });
  await app.tap('Signatures');
  await signPad(app);
  await app.tap('Back');

  await app.tap(/576/, 'checkbox');
  await app.tap('Create invoice');
  await app.tap('Create invoice');
  await app.tap('Use separate numbers');
  await app.tap('E-mail');
  await app.tap('Send quotes and invoices unsigned');
  expect((await takeSentMail(app)).attachments).toHaveLength(2);

  await app.tap('Record payment');
  await app.fill({ 'Payment amount': '76' });
  await app.tap('Save');
  await app.tap('Send reminder');
  expect((await takeSentMail(app)).body).toContain('Balance due: $500.00');

  await app.tap('Back');
  await app.tap('Settings', 'tab');
  await app.tap('For the bookkeeper');
  await app.tap('Share payments');
  expect(app.device.shares).toMatchObject([
    { attachments: [{ name: expect.stringMatching(/^Payments.*\.csv$/) }] },
  ]);
});

test('undoing the Void of a replaced invoice asks before it bills twice', async ({ app }) => {
  await createForm(app, 'Work Order');
  await createInvoice(app);
  await app.tap('More');
  await app.tap('Record payment');
  await app.fill({ 'Payment amount': '76' });
  await app.tap('Save');
  await app.tap('More');
  await app.tap('Void');
  await app.tap('Void');
  await app.tap('Move to WO-0001');
  await app.tap('Back');
  await app.tap(/^WO-0001/);
  await createInvoice(app);
  await app.tap('Back');
  await app.tap(/^INV-0001/);
  await app.tap('Undo void');

  expect(app.listNames()).toContain('Work on this invoice is also billed on INV-0002.');
});

test('a quote takes a markup, a credit and a deposit', async ({ app }) => {
  await createForm(app, 'Work Order');
  await app.tap('Quote');
  await app.tap('More details');
  await app.tap('Add item');
  await app.fill({ 'Item markup %': '10', 'Item 1 quantity': '1', 'Item 1 rate': '1000' });
  await app.tap('Add credit');
  await app.fill({
    'Credit 1 description': 'Returned damper',
    'Credit 1 amount': '100',
    'Deposit %': '40',
  });
  expect(app.getScreenText()).toContain('$400.00');
});
