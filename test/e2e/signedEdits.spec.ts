import { expect, test } from './support/app';
import {
  expectEditorToBeStored,
  expectValues,
  restoreVersion,
  signForm,
} from './support/editorState';
import { imageFile } from './support/pictures';
import { dragFinger } from './support/touch';

async function answerEditQuestion(app, buttonName) {
  const heading = app.control(/^This form has been (signed|sent)$/, 'heading');
  await expect(heading).toBeVisible();
  await app.tap(buttonName);
  await expect(heading).toBeHidden();
}

test.describe('on a signed work order', () => {
  test.beforeEach(async ({ app }) => {
    await app.newForm('Work Order');
    await app.tap('Add item');
    await app.fill({
      'Item 1 description': 'Belt',
      'Item 1 quantity': '1 1/3',
      'Item 1 rate': '75',
    });
    await signForm(app);
  });

  test('Cancel leaves a field and the rows as they were signed', async ({ app }) => {
    await app.fill({ 'Item 1 quantity': '9' });
    await answerEditQuestion(app, 'Cancel');
    await app.tap('Add item');
    await answerEditQuestion(app, 'Cancel');

    await expectValues(app, /^Item \d/, ['Belt', '1-1/3', '', '75.00']);
    await expect(app.byId('form-status')).toHaveText('Signed');
    await expectEditorToBeStored(app);
  });

  test('a double tap on Add item asks once and adds one row', async ({ app }) => {
    await app.control('Add item').dblclick();
    await answerEditQuestion(app, 'Edit anyway');

    await expectValues(app, /^Item \d description/, ['Belt', '']);
    await expectEditorToBeStored(app);
  });

  test('a restore removes the rows and invalid text that came later', async ({ app }) => {
    await app.tap('Add item');
    await answerEditQuestion(app, 'Edit anyway');
    await app.fill({
      'Item 2 description': 'Motor',
      'Item 2 rate': '-4',
      'Item 1 quantity': 'abc',
    });

    await restoreVersion(app);

    await expectValues(app, /^Item \d/, ['Belt', '1-1/3', '', '75.00']);
    await expect(app.byId('total')).toHaveText('$100.00');
    await expectEditorToBeStored(app);
  });

  test('a row added after a restore is blank', async ({ app }) => {
    await app.tap('Add item');
    await answerEditQuestion(app, 'Edit anyway');
    await app.fill({ 'Item 2 description': 'Motor', 'Item 2 rate': '400' });
    await app.tap('Back');
    await app.openForm('WO-0001');
    await restoreVersion(app);

    await app.tap('Add item');
    await answerEditQuestion(app, 'Edit anyway');

    await expectValues(app, /^Item 2/, ['', '', '', '']);
    await expectEditorToBeStored(app);
  });

  test('a restore removes a second tax that came later', async ({ app }) => {
    await app.tap('Back');
    await app.setTwoTaxes();
    await app.openForm('WO-0001');
    await app.tap('Invoice', 'radio');
    await answerEditQuestion(app, 'Edit anyway');
    await app.tap('Use current taxes');
    await app.tap('Back');
    await app.openForm('WO-0001');
    await expect(app.byId('total')).toHaveText('$112.00');

    await restoreVersion(app);

    await expect(app.byId('total')).toHaveText('$100.00');
    await expect(app.page.getByRole('textbox', { name: /%$/ })).toHaveCount(1);
    await expectEditorToBeStored(app);
  });
});

test('a restore brings back a removed photo with its caption', async ({ app }) => {
  const photo = imageFile('site.jpg', 200, 150, '#00a000');
  await app.newForm('RFI');
  await app.upload('From library', [photo, photo]);
  await app.fill({ 'Photo 1 caption': 'North', 'Photo 2 caption': 'South' });
  await signForm(app);
  await app.tap('Remove photo 1');
  await app.tap('Remove');
  await answerEditQuestion(app, 'Edit anyway');
  await expectValues(app, /caption$/, ['South']);

  await restoreVersion(app);

  await expectValues(app, /caption$/, ['North', 'South']);
  await expectEditorToBeStored(app);
});

test.describe('on a sent order', () => {
  test.use({ hasTouch: true, viewport: { width: 390, height: 780 } });

  const getSheet = app => app.page.getByLabel('Sketch sheet');
  const getStrokes = app => getSheet(app).locator('path[stroke-linecap=round]');
  const drawLine = (app, y) =>
    dragFinger(getSheet(app), 360, [
      [60, y],
      [300, y],
    ]);

  test.beforeEach(async ({ app }) => {
    await app.setCompany();
    await app.newForm('Order Form');
    await app.tap('HVAC', 'tab');
    await app.tap('Add fitting');
    await app.tap('Transition');
    await app.fill({
      Width: '24',
      Height: '12',
      'Outlet width': '12',
      'Outlet height': '12',
      Length: '18',
    });
    await app.tap('Done');
    await app.tap('Grid Line', 'tab');
    await drawLine(app, 60);
    await app.sharedPdf();
    await app.tap('Mark as sent');
    await expect(app.byId('form-status')).toHaveText('Sent');
    await app.tap('Red', 'radio');
  });

  for (const { answer, status, strokeCount, width } of [
    { answer: 'Cancel', status: 'Sent', strokeCount: 1, width: '24' },
    { answer: 'Edit anyway', status: 'Draft', strokeCount: 2, width: '30' },
  ]) {
    test(`${answer} after a stroke leaves ${strokeCount} on the sketch`, async ({ app }) => {
      await drawLine(app, 120);
      await answerEditQuestion(app, answer);

      await expect(getStrokes(app)).toHaveCount(strokeCount);
      await expect(app.byId('form-status')).toHaveText(status);
      await app.tap('HVAC', 'tab');
      await expectEditorToBeStored(app, 'HVAC');
      await app.tap('Grid Line', 'tab');
      await expect(getStrokes(app)).toHaveCount(strokeCount);
    });

    test(`${answer} after an edit of a fitting leaves its width at ${width}`, async ({ app }) => {
      await app.tap('HVAC', 'tab');
      await app.tap('Edit fitting 1');
      await app.fill({ Width: '30' });
      await answerEditQuestion(app, answer);

      await expect(app.field('Width')).toHaveValue(width);
      await expect(app.byId('fitting-diagram')).toContainText(`${width} × 12`);
      await app.tap('Done');
      await expect(app.byId('form-status')).toHaveText(status);
      await expectEditorToBeStored(app, 'HVAC');
    });
  }

  test('a restore from another tab removes a later fitting and stroke', async ({ app }) => {
    await app.tap('HVAC', 'tab');
    await app.tap('Duplicate fitting 1');
    await answerEditQuestion(app, 'Edit anyway');
    await app.tap('Done');
    await app.tap('Grid Line', 'tab');
    await app.tap('Red', 'radio');
    await drawLine(app, 120);
    await expect(getStrokes(app)).toHaveCount(2);

    await restoreVersion(app);

    await expect(getStrokes(app)).toHaveCount(1);
    await app.tap('HVAC', 'tab');
    await expect(app.page.getByRole('button', { name: /^Edit fitting/ })).toHaveCount(1);
    await expect(app.byId('form-status')).toHaveText('Sent');
    await expectEditorToBeStored(app, 'HVAC');
  });
});
