import { expect } from '../support/app';
import { closeSheet, openEditor, openView, waitForHeading, waitForPdfPage } from './tourSteps';

async function editRate(app, rate) {
  await app.fill({ 'Item 1 rate': rate });
  await app.tap('Edit anyway');
  await expect(app.byId('form-status')).toHaveText('Draft');
}

export async function tourRecord(app, inspect) {
  await app.setCompany();
  await app.newForm('Work Order');
  await app.tap('Add item');
  await app.fill({ 'Item 1 description': 'Belt', 'Item 1 rate': '150' });
  await app.tap('Add labour');
  await app.fill({ 'Labour 1 hours': '1:20' });
  await openView(app, 'E-mail', 'Signature required');
  await expect(app.control(/^Item 1 has no quantity/)).toBeVisible();
  await inspect('signature dialog with the review');
  await app.tap('Not now');
  await openView(app, 'Signatures', 'Before you sign');
  await inspect('review');
  await app.tap('Sign anyway');
  await app.sign();

  await app.sharedPdf();
  await expect(app.control('Mark as sent')).toBeEnabled();
  await inspect('pending-copy banner');
  await app.tap('Mark as sent');
  await expect(app.byId('form-status')).toHaveText('Sent');
  await editRate(app, '160');
  await expect(app.text(/^Changed since it was sent/)).toBeVisible();
  await inspect('changed-since-sent banner');
  // The review returns after each edit of the incomplete row.
  await app.sharedPdf({ acceptReview: true });
  await app.tap('Not sent');
  await app.fill({ 'Item 1 rate': '170' });
  await app.sharedPdf({ acceptReview: true });

  await app.tap('More');
  await openView(app, 'History');
  for (const groupName of ['Not confirmed', 'Sent', 'Not sent', 'Earlier versions']) {
    await waitForHeading(app, groupName);
  }
  await inspect('History with all groups');
  await app.tap('Before an edit');
  await waitForPdfPage(app);
  await inspect('earlier version');
  await openView(app, 'Restore this version', 'Restore this version?');
  await inspect('restore dialog');
  await app.tap('Restore');

  await app.tap('More');
  await openView(app, 'Delete', 'Delete WO-0001?');
  await inspect('delete dialog with Void');
  await app.tap('Void');
  await app.control('Undo void').scrollIntoViewIfNeeded();
  await inspect('Void notice');
}

export async function tourRecipients(app, inspect) {
  await app.setCompany();
  await app.addProject({}, [
    ['Dana Whitfield', 'Client', 'dana@client.example'],
    ['Omar Haddad', 'Engineer', 'omar@haddad.example'],
  ]);
  await app.newForm('Tool Box Meeting');
  await openView(app, 'E-mail', 'Before you send');
  await inspect('review before sending');
  await openView(app, 'Send anyway', 'Who gets this e-mail?');
  await inspect('recipient sheet');
  await app.chooseRecipients('Omar Haddad', 'Use for every Tool Box Meeting on this project');
  await app.mail();
  await app.tap('Send');
  await app.tap('Copy to');
  await inspect('copies');
  await app.tap('Back');
  await app.tap('Projects', 'tab');
  await openView(app, 'Harbour View');
  await app.tap('More');
  await openView(app, 'Edit project', 'Usual recipients');
  await app.control('Omar Haddad', 'checkbox').scrollIntoViewIfNeeded();
  await expect(app.control('Omar Haddad', 'checkbox')).toBeChecked();
  await inspect('usual recipients');
}

export async function tourChangedSettings(app, inspect) {
  await app.setCompany();
  await app.newForm('Work Order');
  await app.fill({ 'Job description': 'Replace belts' });
  await app.tap('Signatures');
  await app.sign();
  await expect(app.byId('form-status')).toHaveText('Signed');
  await app.tap('Back');
  await app.setCompany({ Phone: '604-555-0142' });
  await app.setTwoTaxes({ 'Currency symbol': '€' });
  await app.openForm('WO-0001');
  await expect(app.control('Update details')).toBeVisible();
  await inspect('Update details notice');

  await app.tap('Quote', 'radio');
  await app.tap('Edit anyway');
  await expect(app.control('Use current taxes')).toBeVisible();
  await app.control('Use current currency').scrollIntoViewIfNeeded();
  await inspect('taxes and currency offers');
}

export async function tourReadViews(app, inspect) {
  await app.loadSampleData();
  for (const prefix of ['ORD', 'WO', 'RFI', 'TR', 'HA', 'SR', 'TB']) {
    await openEditor(app, `${prefix}-0001`);
    await app.tap('Signatures');
    await app.tap('Read');
    await expect(app.text('Number')).toBeVisible();
    await inspect(`Read view of ${prefix}-0001`);
    await closeSheet(app);
    await app.tap(/^(Cancel|Stop signing)$/);
    await app.tap('Back');
  }

  await openEditor(app, 'TB-0001');
  await app.tap('Signatures');
  await app.tap('Choose signer');
  await expect(app.control(/^Mei Tanaka/, 'radio')).toBeVisible();
  await inspect('signer menu');
  await app.tap(/^Mei Tanaka/, 'radio');
  await expect(app.field('Signer name')).toHaveValue('Mei Tanaka');
  await app.scribble();
  await openView(app, 'Done', 'Replace the signature of Mei Tanaka?');
  await inspect('replace-signature dialog');
}
