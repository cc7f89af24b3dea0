import { createForm } from './support/steps';
import { expect, test } from './support/test';

test('the system calendar sets the date', async ({ app }) => {
  const pickedDate = new Date(2027, 3, 22, 12);
  await createForm(app, 'Transmittal');
  app.device.user.pickedDate = pickedDate;
  await app.tap('Date');
  if (app.device.isIos) {
    await app.pickInlineDate(pickedDate);
    await app.tap('Done');
  }

  expect(app.getScreenText()).toMatch(/Apr 22|22 a[bv]r/);
});

test('a negative quantity shows an inline error', async ({ app }) => {
  await createForm(app, 'Work Order');
  await app.tap('Add item');
  await app.enterText('Item 1 quantity', '-1');

  expect(app.getScreenText()).toContain('Cannot be negative');
});

for (const fontScale of [1, 1.25]) {
  test(`an item’s cells pass the layout audit with text at ${fontScale}×`, async ({ launch }) => {
    const app = await launch({ fontScale });
    await createForm(app, 'Work Order');
    await app.tap('Add item');
    await app.enterText('Item 1 quantity', '1/0');
    await app.enterText('Item 1 quantity', '12500.25');

    expect(app.getElement('Item 1 quantity', 'textbox').frame.width).toBeGreaterThan(120);
  });
}

test('a row keeps its input, text and error when the row above is removed', async ({ app }) => {
  await createForm(app, 'Work Order');
  await app.tap('Add item');
  await app.tap('Add item');
  await app.enterText('Item 2 quantity', '-1');
  const { tag } = app.getElement('Item 2 quantity', 'textbox');
  await app.tap('Remove item 1');

  expect(app.getElement('Item 1 quantity', 'textbox').tag).toBe(tag);
  expect(app.getValue('Item 1 quantity')).toBe('-1');
  expect(app.getScreenText()).toContain('Cannot be negative');
});

test('Duplicate opens a copy with the next number', async ({ app }) => {
  await createForm(app, 'Hazard Assessment');
  await app.fill({ Task: 'Hang duct' });
  await app.tap('More');
  await app.tap('Duplicate');

  expect(app.listNames()).toContain('HA-0002');
  expect(app.getValue('Task')).toBe('Hang duct');
});
