import { launchTestApp } from '../../../../../test/launchTestApp';
import { buildPrice, createPriceActions } from '../../../../../test/priceActions';
import { buildCsv } from '../../../../../test/spreadsheets';
import { testLocale } from '../../../../../test/standIns/testLocale';

let prices;

beforeEach(() => {
  prices = createPriceActions(launchTestApp());
});

describe('the guess', () => {
  test.each([
    [
      'QuickBooks',
      'Product/Service Name,Quantity on hand,Item type,Category,SKU,Price,Cost,Income Account,Sales Description,Purchase Description',
      'Filter,4,Inventory,Air,F-1,12.5,7,Sales,Pleated filter,Filter by the case',
    ],
    [
      'older QuickBooks',
      'Product/Service Name,Sales Description,SKU,Type,Sales Price / Rate,Sales Price Includes Tax,Purchase Cost',
      'Filter,Pleated filter,F-1,Inventory,12.5,No,7',
    ],
    [
      'Xero',
      '*ItemCode,ItemName,Quantity,PurchasesDescription,PurchasesUnitPrice,PurchasesAccount,PurchasesTaxRate,SalesDescription,SalesUnitPrice,SalesAccount,SalesTaxRate,CostOfGoodsSoldAccount',
      'F-1,Filter,4,By the case,7,300,GST 5%,Pleated filter,12.5,200,GST 5%,310',
    ],
    ['Spanish', 'Código,Descripción,Precio de compra,Precio de venta', 'F-1,Filter,7,12.5'],
    [
      'French',
      "Référence,Désignation,Prix d'achat,Prix coûtant,Prix de vente,Taux de TVQ",
      'F-1,Filter,7,8,12.5,9.975',
    ],
    ['a cost price', 'Part #,Name,Cost Price,Unit Price ($),Tax Rate', 'F-1,Filter,7,12.5,5'],
    ['line numbers', 'Item,SKU,Description,Price', '1,F-1,Filter,12.5'],
  ])('takes the selling price from the headings of %s', async (_source, header, line) => {
    await prices.importFile(buildCsv(header, line));
    expect(await prices.listPrices()).toEqual([buildPrice('Filter', { code: 'F-1', rate: 12.5 })]);
  });

  const invoiceNinja = [
    'Product Report',
    'Created On,12/Jan/2027',
    '',
    'User,Product,Notes,Cost',
    'Dana,Filter,Pleated,12.5',
  ];

  test.each([
    [
      'two prices',
      ['OrderCode,Description,LongDescription,RRP_EXGST,RRP_INCGST', 'F-1,Filter,Pleated,10,11'],
      /RRP_EXGST, RRP_INCGST/,
    ],
    ['only a cost', invoiceNinja, /a cost, “Cost”, but no selling price/],
    ['a cost beside an empty price column', ['Name,Price,Cost', 'Filter,,7'], /no selling price/],
    ['only a price with tax', ['Name,Price incl. tax', 'Filter,11'], /seems to include tax/],
    ['unknown headings', ['Bezeichnung,Preis', 'Filter,11'], /Choose the column/],
  ])('asks about %s', async (_description, lines, expected) => {
    const preview = await prices.previewFile(buildCsv(...lines));
    expect(preview.mapping.price).toBeUndefined();
    expect(testLocale.t(preview.priceQuestion)).toMatch(expected);
  });

  test('is replaced by the answer', async () => {
    await prices.importFile(buildCsv(...invoiceNinja), { mapping: { price: 3 } });
    expect(await prices.listPrices()).toEqual([buildPrice('Filter', { rate: 12.5 })]);
  });

  test('keeps the first row of a file with no header', async () => {
    await prices.importFile(buildCsv('Service;Flat rate;12,50', 'Belt;Each;3,25'), {
      mapping: { description: 0, price: 2 },
    });
    expect(await prices.listPrices()).toEqual([
      buildPrice('Belt', { rate: 3.25 }),
      buildPrice('Service', { rate: 12.5 }),
    ]);
  });

  test.each([
    ['Apprentice,,heure', 'labour'],
    ['Apprentice,Mano de obra,', 'labour'],
    ['Shop labor,Service,', 'labour'],
    ['Duct cleaning,Service,', 'item'],
    ['Crew,Labour,day', 'item'],
  ])('reads "%s" as %s', async (cells, expected) => {
    await prices.importFile(buildCsv('Name,Type,Unit,Price', `${cells},60`));
    expect(await prices.listPrices()).toMatchObject([{ kind: expected }]);
  });
});

describe('importing again', () => {
  const importLines = (...lines) => prices.importFile(buildCsv('Code,Description,Price', ...lines));

  test('the same file changes nothing', async () => {
    const lines = ['F-1,Filter,10', 'F-2,Filter,11', ',Filter,12'];
    await importLines(...lines);
    const list = await prices.store.getList();
    await importLines(...lines);
    expect(list.entries).toHaveLength(3);
    expect(await prices.store.getList()).toBe(list);
  });

  test('updates by code', async () => {
    await importLines('F-1,Filter,10');
    await importLines('f-1,Pleated filter,12');
    expect(await prices.listPrices()).toEqual([
      buildPrice('Pleated filter', { code: 'f-1', rate: 12 }),
    ]);
  });

  test('updates by description, and gives the price its code', async () => {
    await prices.addPrice('filter');
    await importLines('F-1,Filter,12');
    expect(await prices.listPrices()).toEqual([buildPrice('Filter', { code: 'F-1', rate: 12 })]);
  });

  test('keeps what the file leaves blank', async () => {
    const fields = { kind: 'labour', code: 'J-1', unit: 'hr' };
    await prices.addPrice('Journeyman', fields);
    await importLines(',Journeyman,99');
    expect(await prices.listPrices()).toEqual([buildPrice('Journeyman', { ...fields, rate: 99 })]);
  });

  test('never overwrites a price that has another code', async () => {
    await importLines('F-1,Filter,10');
    await importLines('F-2,Filter,12');
    expect(await prices.listPrices()).toMatchObject([{ rate: 10 }, { rate: 12 }]);
  });

  test('skips a row whose description matches two prices', async () => {
    await importLines('F-1,Filter,10', 'F-2,Filter,12');
    const preview = await importLines(',Filter,15');
    expect(preview.skippedRows).toHaveLength(1);
    expect(await prices.listPrices()).toMatchObject([{ rate: 10 }, { rate: 12 }]);
  });
});
