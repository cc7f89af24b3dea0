import { launchTestApp } from '../../../../../test/launchTestApp';
import { buildPrice, createPriceActions } from '../../../../../test/priceActions';
import { buildCsv, buildXlsx } from '../../../../../test/spreadsheets';
import { testLocale } from '../../../../../test/standIns/testLocale';

let app, prices;

beforeEach(() => {
  app = launchTestApp();
  prices = createPriceActions(app);
});

const listSkipped = ({ skippedRows }) =>
  skippedRows.map(({ rowNumber, reason }) => `${rowNumber}: ${testLocale.t(reason)}`);
const listRates = ({ rows }) => rows.map(({ rate }) => rate);
const buildPriceColumn = (...cells) =>
  buildCsv('Description;Price', ...cells.map((cell, index) => `Part ${index};${cell}`));

describe('one list, however it is saved', () => {
  const expected = [
    buildPrice('Détendeur 3/4", brass', { code: 'D-1', unit: 'ea', rate: 1250.5 }),
    buildPrice('Journeyman', { kind: 'labour', code: '200', unit: 'hr', rate: 95 }),
  ];
  const rows = [
    ['Code', 'Description', 'Unit', 'Price'],
    ['D-1', 'Détendeur 3/4", brass', 'ea', 1250.5],
    [200, 'Journeyman', 'hr', 95],
  ];
  const buildLines = (separator, price = '1250.50', header = rows[0]) =>
    [header, ['D-1', '"Détendeur 3/4"", brass"', 'ea', price], rows[2]].map(cells =>
      cells.join(separator),
    );

  test.each([
    ['commas', buildCsv(...buildLines(','))],
    ['semicolons and decimal commas', buildCsv(...buildLines(';', '1250,50'))],
    ['tabs', buildCsv(...buildLines('\t'))],
    ['pipes', buildCsv(...buildLines('|'))],
    ['a space after each comma', buildCsv(...buildLines(', '))],
    ['a quoted decimal comma', buildCsv(...buildLines(',', '"1 250,50 $"'))],
    ['CRLF', buildCsv(buildLines(',').join('\r\n'))],
    ['CR', buildCsv(buildLines(',').join('\r'))],
    ['mixed line ends', buildCsv(buildLines(',').join('\n').replace('\n', '\r\n'))],
    ['a byte order mark', buildCsv(`\ufeff${buildLines(',').join('\n')}`)],
    ['decomposed accents', buildCsv(buildLines(',').join('\n').normalize('NFD'))],
    [
      'upper-case headings',
      buildCsv(...buildLines(',', '1250.5', ['CODE', 'DESCRIPTION', 'UNIT', 'PRICE'])),
    ],
    ['empty rows', buildCsv('', buildLines(';').join('\n\n;;;\n'), '')],
    ['a title with commas', buildCsv('Prices, parts, and labour', '', ...buildLines(';'))],
    ['a separator line', buildCsv('sep=;', ...buildLines(';'))],
    [
      'trailing separators',
      buildCsv(...buildLines(',').map((line, index) => (index > 0 ? `${line},` : line))),
    ],
    ['.xlsx', buildXlsx({ Prices: rows })],
    [
      '.xlsx with a title and empty rows',
      buildXlsx({ Prices: [['Price list', 2027], [], rows[0], rows[1], [], rows[2]] }),
    ],
    ['.xlsx with a cover sheet', buildXlsx({ Cover: [['Northline Supply']], Prices: rows })],
  ])('%s', async (_description, bytes) => {
    const preview = await prices.importFile(bytes);
    expect(await prices.listPrices()).toEqual(expected);
    expect(preview.skippedRows).toEqual([]);
  });
});

describe('prices', () => {
  test.each([
    ['$1,250.50', 1250.5],
    ['1.250,50 €', 1250.5],
    ['1\u00a0250,5', 1250.5],
    ["1'250.50", 1250.5],
    ['CAD 12.50', 12.5],
    ['12.50 USD', 12.5],
    ['0,125', 0.125],
    ['1,250,000', 1_250_000],
    ['1.25E+01', 12.5],
    ['0', 0],
  ])('%s is %d', async (cell, expected) => {
    expect(listRates(await prices.previewFile(buildPriceColumn(cell)))).toEqual([expected]);
  });

  test.each([
    [
      ['1,250', '3.50'],
      [1250, 3.5],
    ],
    [
      ['1,250', '3,50'],
      [1.25, 3.5],
    ],
    [
      ['1.250', '3,50'],
      [1250, 3.5],
    ],
    [
      ['1.250', '2.000.000'],
      [1250, 2_000_000],
    ],
  ])('the other prices decide the first of %j', async (cells, expected) => {
    expect(listRates(await prices.previewFile(buildPriceColumn(...cells)))).toEqual(expected);
  });

  test.each([
    ['no other price has a mark', ['1,250', '40']],
    ['the other prices disagree', ['1,250', '3.50', '4,50']],
    ['only text has a mark', ['1,250', 'See note 2.1']],
  ])('"1,250" is asked about when %s', async (_description, cells) => {
    const preview = await prices.previewFile(buildPriceColumn(...cells));
    expect(preview).toMatchObject({ rows: [], ambiguousPrice: { rowNumber: 2, text: '1,250' } });
  });

  test.each([
    ['.', 1250],
    [',', 1.25],
  ])('the answer "%s" reads "1,250" as %d', async (decimalMark, expected) => {
    expect(listRates(await prices.previewFile(buildPriceColumn('1,250'), { decimalMark }))).toEqual(
      [expected],
    );
  });

  test('a number in a workbook is never ambiguous, and loses its binary rounding error', async () => {
    const bytes = buildXlsx({
      Prices: [
        ['Item', 'Price'],
        ['Screw', 1.125],
        ['Nut', 0.1 + 0.2],
      ],
    });
    expect(listRates(await prices.previewFile(bytes))).toEqual([1.125, 0.3]);
  });
});

describe('skipped rows', () => {
  test.each([
    ['Filters,', 'No price'],
    [',5', 'No description'],
    ['Coil,Call', 'Price “Call”: Not a number'],
    ['Screws,5/10', 'Price “5/10”: Not a number'],
    ['Return,-5', 'Price “-5”: Cannot be negative'],
    ['Total,500', 'A total, not a price'],
    ['BELT,6', 'Same description as row 2'],
    [
      'Filter,12,50',
      'It has too many cells. A value with a separator in it needs quotation marks.',
    ],
  ])('%s: %s', async (line, reason) => {
    const preview = await prices.previewFile(buildCsv('Description,Price', 'Belt,5', '', line));
    expect(listSkipped(preview)).toEqual([`4: ${reason}`]);
    expect(preview.prices).toHaveLength(1);
  });

  test('a description is never cut short', async () => {
    const preview = await prices.previewFile(buildCsv('Item,Price', `${'x'.repeat(501)},5`));
    expect(listSkipped(preview)).toEqual(['2: The description is too long']);
  });

  test('an unquoted decimal comma is not read as a price and a unit', async () => {
    const preview = await prices.previewFile(
      buildCsv('Item,Price,Unit', 'Belt,5,ea', 'Filter,12,50,'),
    );
    expect(listRates(preview)).toEqual([5]);
  });
});

describe('refused files', () => {
  const buildRows = rowCount => [
    ['Item', 'Price'],
    ...Array.from({ length: rowCount }, (_, index) => [`Part ${index}`, 1]),
  ];
  const repeatedCells = Array.from(
    { length: 400 },
    (_, index) => `<row r="${index + 1}"><c r="A${index + 1}" t="s"><v>0</v></c></row>`,
  ).join('');

  test.each([
    [
      'Windows-1252',
      () => Buffer.from('Item,Price\nDétendeur,5', 'latin1'),
      /not .* UTF-8.*CSV UTF-8/,
    ],
    ['UTF-16', () => Buffer.from('\ufeffItem,Price\nBelt,5', 'utf16le'), /not .* UTF-8/],
    ['an empty file', () => Buffer.alloc(0), /no prices/],
    ['a header alone', () => buildCsv('Item,Price'), /no prices/],
    [
      'an open quotation mark',
      () => buildCsv('Item,Price', '"Belt,5', 'Coil,6'),
      /Row 2 .* quotation mark/,
    ],
    ['a truncated workbook', () => buildXlsx({ Prices: buildRows(1) }).subarray(0, 200), /damaged/],
    ['over 10 MB', () => Buffer.alloc(10_000_001, 'a'), /limit of 10 MB/],
    ['20,001 rows of CSV', () => buildCsv(...buildRows(20_001)), /limit of 20,000 rows/],
    [
      '21,000 rows of .xlsx',
      () => buildXlsx({ Prices: buildRows(21_000) }),
      /limit of 20,000 rows/,
    ],
    [
      'a workbook with 41 MB of XML',
      () => buildXlsx({ Prices: ' '.repeat(41_000_000) }),
      /too large once/,
    ],
    [
      'a workbook with its last cell filled',
      () => buildXlsx({ Prices: '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>' }),
      /too large once/,
    ],
    [
      'a workbook that repeats a long string',
      () => buildXlsx({ Prices: repeatedCells }, ['x'.repeat(30_000)]),
      /too large once/,
    ],
  ])('%s', async (_description, buildBytes, expected) => {
    await expect(prices.previewFile(buildBytes())).rejects.toThrow(expected);
    expect([...app.phone.stored.keys()]).toEqual([]);
  });

  test('a workbook that declares less XML than it has', async () => {
    const { files, ports } = app.phone;
    ports.archiver.unpack = (_zipPath, directory) =>
      files.writeText(`${directory}/xl/workbook.xml`, ' '.repeat(41_000_000));

    await expect(prices.previewFile(buildXlsx({ Prices: buildRows(1) }))).rejects.toThrow(
      /too large once/,
    );
  });
});
