import { expect } from '../support/app';
import { listSampleNumbers } from '../support/sampleNumbers';
import { toggleSwitch } from '../support/switches';
import { closeSheet, openEditor, openView, waitForHeading, waitForPdfPage } from './tourSteps';

export async function tourWorkOrder(app, inspect) {
  await app.loadSampleData();
  await openEditor(app, 'WO-0001');
  await inspect('Work Order');
  await openView(app, 'Date');
  await inspect('date sheet');
  await closeSheet(app);
  await openView(app, 'Add contact', 'New contact');
  await inspect('contact sheet');
  await closeSheet(app);
  await openView(app, 'More', 'WO-0001');
  await inspect('editor menu');
  await openView(app, 'Move', 'Move WO-0001');
  await inspect('move sheet');
  await closeSheet(app);
  await app.tap('Preview PDF');
  await waitForPdfPage(app);
  await inspect('preview');
  await app.tap('Back');
  await app.tap('More');
  await openView(app, 'History');
  await inspect('History');
  await app.page.getByRole('button').filter({ hasText: '@' }).click();
  await waitForPdfPage(app);
  await inspect('sent copy');
  await app.tap('Back');
  await app.tap('Back');
  await app.tap('Invoice', 'radio');
  await waitForHeading(app, 'This form has been sent');
  await inspect('reopen dialog');
}

export async function tourOrderForm(app, inspect) {
  await app.loadSampleData();
  await openEditor(app, 'ORD-0001');
  await inspect('Order Form');
  await app.tap('Grid Line', 'tab');
  await inspect('sketch');
  await app.tap('Label', 'radio');
  await app.page.getByLabel('Sketch sheet').click({ position: { x: 20, y: 8 } });
  await waitForHeading(app, 'Add label');
  await inspect('label sheet');
  await closeSheet(app);
  await app.tap('HVAC', 'tab');
  await inspect('fitting list');
  await openView(app, 'Edit fitting 1', 'Transition');
  await inspect('fitting editor');
  await app.tap('Done');
  await openView(app, 'Add fitting', 'Choose a fitting');
  await inspect('fitting chooser');
  await openView(app, 'Tee');
  await inspect('fitting editor, blank');
  await app.tap('Done');
  await app.tap('Quantity/Description', 'tab');
  await app.tap('Add item');
  await app.fill({ 'Item 3 description': 'Mot' });
  await expect(app.control('Suggestions', 'group')).toBeVisible();
  await inspect('suggestions');
  await app.tap(/^Use Motor/);
  for (let rowCount = 3; rowCount <= 20; rowCount++) {
    await app.tap('Add item');
  }
  await app.tap('Show all');
  await inspect('Show all');
  await openView(app, /^Item 1:/, 'Item 1');
  await inspect('row sheet');
}

export async function tourEveryEditor(app, inspect) {
  await app.loadSampleData();
  for (const formNumber of await listSampleNumbers(app)) {
    await openEditor(app, formNumber);
    await inspect(formNumber);
    await app.tap('Back');
  }
}

export async function tourOtherEditors(app, inspect) {
  await app.loadSampleData();
  await openEditor(app, 'TB-0001');
  await inspect('Tool Box Meeting');
  await app.tap('Signatures');
  await expect(app.field('Signer name')).toBeVisible();
  await inspect('crew pad');
  await app.tap('Stop signing');
  await app.tap('Back');

  await openEditor(app, 'RFI-0001');
  await inspect('RFI');
  await openView(app, 'View photo 1', 'Photo 1 of 1');
  await inspect('photo viewer');
  await openView(app, 'Mark up', 'Mark up photo 1');
  await inspect('photo markup');
  await app.tap('Done');
  await app.tap('More');
  await app.tap('Duplicate');
  await expect(app.byId('form-number')).toHaveText('RFI-0002');
  await toggleSwitch(app, 'denyCamera');
  await openView(app, 'Add photo', 'Camera access is off');
  await inspect('camera dialog');
}
