import { expect } from '../support/app';
import { signUnpricedTicket } from '../support/billing';
import { openView } from './tourSteps';

export async function tourBilling(app, inspect) {
  await signUnpricedTicket(app, 'Move the level 2 damper', 'Fire damper');
  await app.tap(/^Signed, not billed/, 'checkbox');
  await inspect('Needs attention');
  await openView(app, 'Create invoice', 'New invoice');
  await inspect('New invoice');
  await app.tap('Create invoice');
  await app.tap('Use separate numbers');
  await expect(app.byId('form-number')).toHaveText('INV-0001', { timeout: 120_000 });
  await app.tap('More');
  await openView(app, 'Record payment');
  await inspect('payment sheet');
  await app.fill({ 'Payment amount': '1250' });
  await app.tap('Save');
  await expect(app.byId('payment-row')).toBeVisible();
  await inspect('invoice with a payment');

  await app.tap('More');
  await openView(app, 'Void', 'Void INV-0001?');
  await openView(app, 'Void', 'Where do its payments go?');
  await inspect('payments of a void invoice');
  await app.tap('Keep them on the void form');
  await expect(app.control('Undo void')).toBeVisible();
  await app.tap('Back');
  await app.openForm('WO-0001');
  await app.tap('More');
  await app.tap('Create invoice');
  await expect(app.byId('form-number')).toHaveText('INV-0002', { timeout: 120_000 });
  await app.tap('Back');
  await app.openForm('INV-0001');
  await openView(app, 'Undo void', 'Bill this work twice?');
  await inspect('undoing a Void');
  await app.tap('Cancel');
  await app.tap('Back');

  await app.tap('Settings', 'tab');
  for (const pageName of ['Quotes and invoices', 'For the bookkeeper']) {
    await openView(app, pageName);
    await inspect(pageName);
    await app.tap('Back');
  }
}
