import Big from 'big.js';
import { encodeCsv } from '../../services/csv';

const encodeRow = (cells, decimalMark = '.') => encodeCsv([cells], decimalMark).slice(1, -2);

test('starts with a byte order mark and ends each row with CRLF', () => {
  expect(
    encodeCsv(
      [
        ['a', ''],
        ['b', 'c'],
      ],
      '.',
    ),
  ).toBe('\ufeff"a",\r\n"b","c"\r\n');
});

test('keeps quotes, delimiters and line breaks from splitting a cell', () => {
  expect(encodeRow(['12" duct, lined;\r\nlevel 2'])).toBe('"12"" duct, lined; level 2"');
});

test.each(['=1+1', '+1 604 555 0142', '-20 F at start', '@SUM(A1)', '＝1+1'])(
  'marks the formula %s as text',
  text => {
    expect(encodeRow([text])).toBe(`"'${text}"`);
  },
);

test.each([' ', '\t', '\r', '\n'])('marks a formula that follows %j as text', whitespace => {
  expect(encodeRow([`${whitespace}=1+1`])).toBe(`"'=1+1"`);
});

test.each(['0042', '3/4', '27-0001', '1E5', 'MAR-0012', '4000123412341234'])(
  'marks %s as text, which Excel would convert',
  text => {
    expect(encodeRow([text])).toBe(`"'${text}"`);
  },
);

test.each(['WO-0042', '2614', '0', '$', 'Jan', '3/4 copper', 'Nguyễn', 'a=b'])(
  'leaves %s unmarked',
  text => {
    expect(encodeRow([text])).toBe(`"${text}"`);
  },
);

test.each([
  ['.', '2027-03-10,1250.50'],
  [',', '2027-03-10;1250,50'],
])('writes dates and amounts for a locale whose decimal mark is "%s"', (decimalMark, expected) => {
  const cells = [{ isoDate: '2027-03-10' }, { amount: new Big(1250.5) }];
  expect(encodeRow(cells, decimalMark)).toBe(expected);
});
