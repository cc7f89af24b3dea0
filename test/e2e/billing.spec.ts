import { expect, test } from './support/app';
import { signUnpricedTicket } from './support/billing';
import { readPdf } from './support/readPdf';
import { startTapCounter } from './support/tapCounter';

const millisecondsPerDay = 86_400_000;

async function priceTicket(app, number, itemRate) {
  await app.openForm(number);
  await app.tap('More details');
  await app.fill({
    'Item markup %': '15',
    'Labour markup %': '10',
    'Item 1 rate': itemRate,
    'Labour 1 rate': '96',
    'Tax %': '5',
  });
  await expect(app.byId('form-status')).toHaveText('Signed');
  await app.tap('Back');
}

test('two unpriced tickets become one paid invoice', async ({ app }) => {
  test.slow();
  await app.setCompany();
  await app.addProject();
  await signUnpricedTicket(app, 'Move the level 2 damper', 'Fire damper');
  await signUnpricedTicket(app, 'Add a return grille', 'Return grille');
  await priceTicket(app, 'WO-0001', '500');
  await priceTicket(app, 'WO-0002', '340');

  await test.step('bill both from "Needs attention"', async () => {
    const getTapCount = await startTapCounter(app.page);
    await app.tap('Signed, not billed: 2 · $1,679.58', 'checkbox');
    await app.tap('Create invoice');
    await expect(app.text('2 forms · $1,679.58')).toBeVisible();
    await app.tap('Create invoice');
    expect(await getTapCount()).toBe(3);
    await app.tap('Use separate numbers');
    await expect(app.byId('form-number')).toHaveText('INV-0001', { timeout: 120_000 });
    await expect(app.byId('total')).toHaveText('$1,679.58');
  });

  await app.tap('E-mail');
  await app.tap('Send quotes and invoices unsigned');
  await app.chooseRecipients('Dana Whitfield');
  const invoiceMail = await app.mail();
  const ticketFile = await app.download(() => app.control('WO-0001.pdf', 'link').click());
  const ticketPdf = await readPdf(ticketFile.bytes);
  expect(invoiceMail.pdf.text).toMatch(/Fire damper.*Return grille.*\$183\.60.*\$1,679\.58/s);
  expect(ticketPdf.text).toContain('Fire damper');
  expect(ticketPdf.text).not.toContain('$');
  await app.tap('Send');
  await expect(app.text('Due')).toBeVisible();

  await test.step('a part payment leaves the balance', async () => {
    await app.tap('More');
    await app.tap('Record payment');
    await app.fill({ 'Payment amount': '$1,000', 'Payment reference': '1042' });
    await app.tap('Cheque', 'radio');
    await app.control('Save').dblclick();
    await expect(app.byId('balance')).toHaveText('$679.58');
  });

  await test.step('the invoice goes overdue and is reminded', async () => {
    await app.tap('Back');
    await expect(app.control('Owed: 1 · $679.58', 'checkbox')).toBeVisible();
    await app.page.clock.setSystemTime(Date.now() + 40 * millisecondsPerDay);
    await app.page.reload();
    await app.tap('Overdue invoices: 1 · $679.58', 'checkbox');
    await app.openForm('INV-0001');
    await app.tap('Send reminder');
    const reminder = await app.mail();
    expect(reminder.body).toContain('Balance due: $679.58');
    expect(reminder.pdf.text).toBe(invoiceMail.pdf.text);
    await app.tap('Send');
  });

  await app.tap('Record payment');
  await app.tap('Save');
  await expect(app.text('Paid')).toBeVisible();
  await app.tap('Back');
  await expect(app.byId('form-row')).toHaveCount(3);
  await expect(app.text('Needs attention')).toHaveCount(0);
});
