import { expect, test } from './support/app';

test('a form created at 23:30 on 31 December in Vancouver keeps its date through three saves', async ({
  app,
}) => {
  await app.page.clock.setFixedTime(new Date('2024-12-31T23:30:00-08:00'));
  await app.newForm('Work Order');

  for (const description of ['First save', 'Second save', 'Third save']) {
    await app.fill({ 'Job description': description });
    await app.tap('Back');
    await expect(app.byId('form-row')).toContainText(description);
    await app.page.reload();
    await app.openForm('WO-0001');
  }

  await expect(app.control('Date')).toHaveText('Dec 31, 2024');
});

test.describe('with an invalid quantity', () => {
  test.beforeEach(async ({ app }) => {
    await app.newForm('Work Order');
    await app.tap('Add item');
    await app.fill({ 'Item 1 quantity': '12abc', 'Job description': 'Replace filters' });
  });

  test('reopening the form shows the text as typed, with its error', async ({ app }) => {
    await app.tap('Back');
    await expect(app.byId('form-row')).toContainText('Replace filters');
    await app.page.reload();
    await app.openForm('WO-0001');

    await expect(app.field('Item 1 quantity')).toHaveValue('12abc');
    await expect(app.text('Not a number')).toBeVisible();
  });

  for (const action of ['Signatures', 'Preview PDF', 'E-mail']) {
    test(`${action} focuses the invalid field instead of proceeding`, async ({ app }) => {
      await app.tap(action);

      await expect(app.field('Item 1 quantity')).toBeFocused();
      await expect(app.field('Item 1 quantity')).toBeInViewport();
    });
  }
});
