import { buildCsv, buildXlsx } from '../../spreadsheets';
import { createForm } from './support/steps';
import { expect, test } from './support/test';

async function openPriceList(app) {
  await app.tap('Settings', 'tab');
  await app.tap('Price list');
}

async function pickFile(app, name, bytes) {
  app.device.user.pickedDocuments = [{ name, bytes }];
  await app.tap('Import');
}

test('a workbook is imported, and fills a work order after a restart', async ({
  app,
  relaunch,
}) => {
  // Its sheet is over 512 kB, the size from which fflate would inflate it in a Worker.
  const parts = Array.from({ length: 4000 }, (_, index) => [
    `P-${index}`,
    `Part ${index}`,
    'ea',
    1.5,
  ]);
  const rows = [
    ['Code', 'Description', 'Unit', 'Price'],
    ['D-1', 'Détendeur ⅜”', 'kit', 84.25],
    ...parts,
  ];
  await openPriceList(app);
  await pickFile(app, 'prices.xlsx', buildXlsx({ Cover: [['Northline']], Prices: rows }));
  await app.doubleTap('Add to price list');
  expect(app.hasElement(/^Détendeur ⅜”, D-1/, 'button')).toBe(true);

  const restarted = await relaunch(app);
  await createForm(restarted, 'Work Order');
  await restarted.tap('Add item');
  await restarted.enterText('Item 1 description', 'det');
  await restarted.tap(/Détendeur ⅜”/);
  expect(restarted.getValue('Item 1 rate')).toBe('84.25');
  expect(restarted.getValue('Item 1 unit')).toBe('kit');
});

test('a CSV file is imported once its questions are answered', async ({ app }) => {
  await openPriceList(app);
  await pickFile(
    app,
    'prices.csv',
    buildCsv('\ufeffDésignation;RRP;MSRP', 'Échangeur;1.250;1.400', 'Coil;Call;'),
  );
  expect(app.getElement('Add to price list', 'button').props.accessibilityState.disabled).toBe(
    true,
  );

  await app.tap('Price column');
  await app.tap(/^RRP/);
  await app.tap('Price in row 2');
  await app.tap('$1,250.00');
  await app.tap('Add to price list');
  expect(app.listNames('button')).toContain('Échangeur, $1,250.00');
});

test('a file that is not UTF-8 is refused with the cause', async ({ app }) => {
  await openPriceList(app);
  await pickFile(app, 'prices.csv', Buffer.from('Item,Price\nDétendeur,5', 'latin1'));
  expect(app.getScreenText()).toContain('CSV UTF-8');
});

test('a labour rate is added, found, edited and deleted', async ({ app }) => {
  await openPriceList(app);
  await app.tap('Add price');
  await app.tap('Save');
  expect(app.getScreenText()).toContain('Enter a price');
  await app.tap('Labour', 'radio');
  await app.fill({ Description: 'Journeyman', 'Price per hour': '95' });
  await app.tap('Save');

  await app.fill({ 'Search prices': 'boiler' });
  await app.tap('Show all prices');
  await app.tap(/^Journeyman, \$95\.00/);
  await app.fill({ 'Price per hour': '99' });
  await app.tap('Back');

  await app.tap(/^Journeyman, \$99\.00/);
  await app.fill({ 'Price per hour': '100' });
  await app.tap('Delete price');
  await app.tap('Delete');
  expect(app.getScreenText()).toContain('No prices yet');
});

test('a double tap on Save adds one price', async ({ app }) => {
  await openPriceList(app);
  await app.tap('Add price');
  await app.fill({ Description: 'Belt', 'Selling price': '18' });
  await app.doubleTap('Save');
  expect(app.listNames('button').filter(name => name.startsWith('Belt'))).toEqual(['Belt, $18.00']);
});

test('an order offers a listed item without its price', async ({ app }) => {
  await openPriceList(app);
  await pickFile(app, 'prices.csv', buildCsv('Item,Unit,Price', 'Belt,pair,18'));
  await app.tap('Add to price list');
  await app.tap('Back');
  await app.tap('Forms', 'tab');
  await createForm(app, 'Order Form');
  await app.tap('Add item');
  await app.enterText('Item 1 description', 'be');
  expect(app.hasElement(/ Belt, pair$/, 'button')).toBe(true);
});

test('all prices are deleted after a question', async ({ app }) => {
  await openPriceList(app);
  await pickFile(app, 'prices.csv', buildCsv('Item,Price', 'Belt,18'));
  await app.tap('Add to price list');
  await app.tap('More');
  await app.tap('Delete all prices');
  await app.tap('Delete');
  expect(app.getScreenText()).toContain('No prices yet');
});
