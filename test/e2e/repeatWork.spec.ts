import { expect, test } from './support/app';
import { startTapCounter } from './support/tapCounter';

async function createQuote(app) {
  await app.newForm('Work Order');
  await app.tap('Quote', 'radio');
  await app.tap('Add item');
  await app.fill({
    'Item 1 description': 'Filter rack',
    'Item 1 quantity': '2',
    'Item 1 unit': 'box',
    'Item 1 rate': '52.50',
  });
  await app.tap('Add labour');
  await app.fill({
    'Labour 1 description': 'Journeyman',
    'Labour 1 hours': '3',
    'Labour 1 rate': '95',
  });
}

async function startWorkOrderAfterQuote(app) {
  await createQuote(app);
  await app.tap('Back');
  await app.newForm('Work Order');
}

test('an open quote becomes its invoice in 2 taps, apart from a one-time offer', async ({
  app,
}) => {
  await app.setCompany();
  await createQuote(app);

  const getTapCount = await startTapCounter(app.page);
  await app.tap('More');
  await app.tap('Create invoice');
  expect(await getTapCount()).toBe(2);
  await app.tap('Not now');
  await expect(app.byId('form-number')).toHaveText('WO-0002');

  await expect(app.control('Invoice', 'radio')).toBeChecked();
  await expect(app.byId('total')).toHaveText('$390.00');
  expect((await app.sharedPdf()).text).toContain('Quote WO-0001');
});

test('an earlier item is reused with its unit and rate in 1 tap after 3 letters', async ({
  app,
}) => {
  await startWorkOrderAfterQuote(app);
  await app.tap('Add item');
  await app.field('Item 1 description').pressSequentially('fil');

  const getTapCount = await startTapCounter(app.page);
  await app.tap('Use Filter rack, $52.50 / box');

  await expect(app.field('Item 1 description')).toHaveValue('Filter rack');
  await expect(app.field('Item 1 unit')).toHaveValue('box');
  await expect(app.field('Item 1 rate')).toHaveValue('52.50');
  await expect(app.field('Item 1 quantity')).toBeFocused();
  expect(await getTapCount()).toBe(1);
});

test("a suggested labour line's rate is saved with the form", async ({ app }) => {
  await startWorkOrderAfterQuote(app);
  await app.tap('Add labour');
  await app.field('Labour 1 description').pressSequentially('jou');
  await app.tap('Use Journeyman, $95.00 / hr');
  await app.tap('Back');

  await app.openForm('WO-0002');
  await expect(app.field('Labour 1 rate')).toHaveValue('95.00');
});
