import { buildCsv } from '../../spreadsheets';
import { expect } from '../support/app';
import { openView, waitForHeading } from './tourSteps';

const supplierFile = {
  name: 'prices.csv',
  mimeType: 'text/csv',
  buffer: buildCsv(
    'Code,Description,Unit,List price,Sell price',
    'FLT-2025,"Pleated filter 20x25x2, MERV 8",ea,14.00,12.50',
    'SP-08,Spiral duct 8 in 26 ga,ft,7.10,6.35',
    'LAB-1,Journeyman,hr,105,95',
    'RTU-5,Rooftop unit 5 ton,ea,Call,Call',
  ),
};

export async function tourPriceList(app, inspect) {
  await app.tap('Settings', 'tab');
  await openView(app, 'Price list');
  await expect(app.text('No prices yet')).toBeVisible();
  await inspect('price list, empty');

  await app.upload('Import', supplierFile);
  await waitForHeading(app, 'Import prices');
  await inspect('price import, with a question');
  await app.select('Price column', /^Sell price/);
  await waitForHeading(app, 'Skipped rows');
  await inspect('price import');

  await app.tap('Add to price list');
  await expect(app.byId('price-row')).toHaveCount(3);
  await inspect('price list');
  await openView(app, /^Pleated filter/, 'Edit price');
  await inspect('price editor');

  await app.page.reload();
  await app.newForm('Work Order');
  await app.tap('Add item');
  await app.field('Item 1 description').fill('filt');
  await expect(app.control(/^Use Pleated filter/)).toBeVisible();
  await inspect('price suggestion');
}
