import Big from 'big.js';
import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { parse as parseFont } from 'opentype.js';
import { createTestLocale } from '../../../../test/standIns/testLocale';
import {
  formatCalendarDate,
  formatDecimal,
  formatInteger,
  formatList,
  formatMoney,
  formatPercentage,
  formatTimeOfDay,
  formatTimestampWithOffset,
  formatWeekday,
} from '../../locale';

const usLocale = createTestLocale('en-US');
const toNoBreakSpaces = (text: string) => text.replaceAll(' ', '\u00a0');

describe('numbers', () => {
  test.each([
    ['en-US', 2529.45, '$', '$2,529.45'],
    ['en-CA', 2529.45, '$', '$2,529.45'],
    ['fr-CA', 2529.45, '$', '2 529,45 $'],
    ['es-MX', 2529.45, '$', '$2,529.45'],
    ['es-US', 2529.45, '$', '$2,529.45'],
    ['es-CO', 2529.45, '$', '$2.529,45'],
    ['en-GB', 2529.45, '£', '£2,529.45'],
    ['de-DE', 2529.45, '€', '2.529,45 €'],
    ['fr-FR', 2529.45, '€', '2 529,45 €'],
    ['de-CH', 2529.45, 'CHF', 'CHF 2’529.45'],
    ['ar-EG', 2529.45, 'EGP', 'EGP 2,529.45'],
    ['en-US', -120, '$', '-$120.00'],
    ['fr-CA', -0.01, '$', '-0,01 $'],
    ['en-US', -0, '$', '$0.00'],
    ['en-US', new Big('0.4375'), '$', '$0.4375'],
    ['fr-CA', 5, '', '5,00'],
  ])('%s formats the amount %s in "%s" as %s', (tag, amount, symbol, expected) => {
    expect(formatMoney(amount, symbol, createTestLocale(tag))).toBe(toNoBreakSpaces(expected));
  });

  test("an English document keeps a Quebec phone's money format", () => {
    expect(formatMoney(2529.45, '$', createTestLocale('fr-CA', 'en'))).toBe(
      toNoBreakSpaces('2 529,45 $'),
    );
  });

  test.each(['en-US', 'fr-CA', 'es-MX', 'de-DE'])('%s formats any decimal as Intl does', tag => {
    const locale = createTestLocale(tag);
    const reference = new Intl.NumberFormat(tag, { maximumFractionDigits: 6 });
    fc.assert(
      fc.property(fc.integer(), fc.integer({ min: 0, max: 6 }), (digits, scale) => {
        const value = digits / 10 ** scale;
        expect(formatDecimal(value, locale)).toBe(reference.format(value));
      }),
      { seed: 1 },
    );
  });

  test('omits the grouping on request', () => {
    expect(formatDecimal(1375.5, createTestLocale('de-DE'), { useGrouping: false })).toBe('1375,5');
  });

  test.each([
    [1199.5, '1,200'],
    [-0.2, '0'],
  ])('rounds %d to the integer %s', (value, expected) => {
    expect(formatInteger(value, usLocale)).toBe(expected);
  });

  test.each([
    ['en-US', '9.975%'],
    ['fr-CA', '9,975\u00a0%'],
  ])('%s formats a percentage as %s', (tag, expected) => {
    expect(formatPercentage(9.975, createTestLocale(tag))).toBe(expected);
  });
});

describe('dates and times', () => {
  test.each([
    ['en-US', 'en-US', 'Jan 8, 2027, 3:05 PM'],
    ['en-CA', 'en', 'Jan 8, 2027, 3:05 p.m.'],
    ['fr-CA', 'fr', '8 janv. 2027, 15 h 05'],
    ['fr-CA', 'en', 'Jan 8, 2027, 15:05'],
    ['en-US', 'fr', '8 janv. 2027, 15 h 05'],
    ['es-MX', 'es', '8 ene 2027, 3:05 p.m.'],
    ['es-US', 'es', '8 ene 2027, 3:05 p.m.'],
    ['es-US', 'en-US', 'Jan 8, 2027, 3:05 PM'],
    ['en-GB', 'en', '8 Jan 2027, 15:05'],
    ['de-DE', 'en', '8 Jan 2027, 15:05'],
    ['de-CH', 'en', '8 Jan 2027, 15:05'],
  ])('a phone set to %s writes in %s "%s"', (tag, language, expected) => {
    const locale = createTestLocale(tag, language);
    expect(formatTimestampWithOffset('2027-01-08T15:05:00-05:00', locale)).toBe(
      `${expected} UTC-05:00`,
    );
  });

  test.each([
    ['en-US', '00:05', '12:05 AM'],
    ['en-US', '12:00', '12:00 PM'],
    ['fr-CA', '07:00', '7 h 00'],
    ['en-GB', '07:00', '07:00'],
  ])('%s formats the time %s as %s', (tag, time, expected) => {
    expect(formatTimeOfDay(time, createTestLocale(tag))).toBe(expected);
  });

  test.each([
    ['2027-01-08T23:05:00-08:00', 'Jan 8, 2027, 11:05 PM UTC-08:00'],
    ['2027-03-14T02:30:00+05:30', 'Mar 14, 2027, 2:30 AM UTC+05:30'],
    ['2027-01-08T15:05:00.000Z', 'Jan 8, 2027, 3:05 PM UTC+00:00'],
  ])('formats %s at its stored offset', (timestamp, expected) => {
    expect(formatTimestampWithOffset(timestamp, usLocale)).toBe(expected);
  });

  test.each([
    ['en-CA', 'long', 'Friday'],
    ['es-US', 'long', 'viernes'],
    ['fr-CA', 'short', 'ven.'],
  ])('%s has the %s weekday name %s', (tag, width, expected) => {
    expect(formatWeekday('2027-01-08', createTestLocale(tag), width)).toBe(expected);
  });
});

test.each([
  ['en-CA', [], ''],
  ['en-CA', ['a'], 'a'],
  ['en-US', ['a', 'b', 'c'], 'a, b and c'],
  ['fr-CA', ['a', '{b}'], 'a et {b}'],
  ['es-MX', ['Ana', 'Luis', 'Inés'], 'Ana, Luis e Inés'],
  ['es-MX', ['agua', 'hielo'], 'agua y hielo'],
])('%s joins %j as "%s"', (tag, items, expected) => {
  expect(formatList(items, createTestLocale(tag))).toBe(expected);
});

describe('the bundled font', () => {
  const font = parseFont(new Uint8Array(readFileSync('assets/fonts/Inter-Regular.ttf')).buffer);
  const dates = Array.from(
    { length: 12 },
    (_, index) => `2027-${String(index + 1).padStart(2, '0')}-01`,
  );

  test.each(['en-US', 'es-MX', 'fr-FR', 'de-CH', 'ar-EG'])('has every character of %s', tag => {
    const locale = createTestLocale(tag);
    const text = [
      formatMoney(-1234567.89, '$', locale),
      formatTimestampWithOffset('2027-01-08T15:05:00-05:00', locale),
      ...dates.flatMap(date => [formatCalendarDate(date, locale), formatWeekday(date, locale)]),
    ].join('');
    expect([...text].filter(character => !font.charToGlyphIndex(character))).toEqual([]);
  });
});
