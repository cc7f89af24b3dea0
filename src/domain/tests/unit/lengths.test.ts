import fc from 'fast-check';
import { createTestLocale, testLocale } from '../../../../test/standIns/testLocale';
import { formatNumericInput } from '../../services/formatNumericInput';
import { parseNumber } from '../../services/numbers';

const reformatLength = (typed, unit, locale = testLocale) =>
  formatNumericInput(parseNumber(typed, unit, locale).value, locale, unit);

test.each([
  ['1 1/16', 'inches', '1-1/16'],
  ['11/16', 'inches', '11/16'],
  ['5.90625', 'inches', '5-29/32'],
  ['1/64', 'inches', '0.015625'],
  ['300mm', 'inches', '11.811'],
  ['304.8 MM', 'inches', '12'],
  ['1,270 mm', 'inches', '50'],
  ['150', 'millimetres', '150'],
  ['1,200', 'millimetres', '1200'],
  ['1 200 mm', 'millimetres', '1200'],
  ['30 cm', 'millimetres', '300'],
  ['1,200 m', 'millimetres', '1200'],
  ['12"', 'millimetres', '304.8'],
  ['1-1/2 in', 'millimetres', '38.1'],
  ["2' 6", 'millimetres', '762'],
  ['5080', 'millimetres', '5080'],
])('"%s" in a field of %s shows as %s', (typed, unit, expected) => {
  expect(reformatLength(typed, unit)).toBe(expected);
});

test('millimetres take the region’s decimal mark', () => {
  expect(reformatLength('152,4', 'millimetres', createTestLocale('fr-CA'))).toBe('152,4');
});

test.each([
  ['5081', 'millimetres', 'overMillimetreLimit'],
  ['201"', 'millimetres', 'overMillimetreLimit'],
  ['5081mm', 'inches', 'overInchLimit'],
  ['0', 'millimetres', 'notPositive'],
  ['-5', 'millimetres', 'negative'],
  ['600/300', 'millimetres', 'ambiguousFraction'],
  ['mm', 'millimetres', 'notNumber'],
  ["2' 6mm", 'inches', 'notNumber'],
])('"%s" in a field of %s is rejected as %s', (typed, unit, problem) => {
  expect(parseNumber(typed, unit, testLocale)).toEqual({ problem });
});

test.each(['inches', 'millimetres'])(
  'millimetres typed in a field of %s convert back unchanged',
  unit => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 508_000 }), hundredths => {
        const typed = String(hundredths / 100);
        const { value } = parseNumber(`${typed}mm`, unit, testLocale);
        expect(formatNumericInput(value, testLocale, 'millimetres')).toBe(typed);
      }),
      { seed: 254, numRuns: 500 },
    );
  },
);
