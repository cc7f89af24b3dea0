import fc from 'fast-check';
import { createTestLocale } from '../../../../test/standIns/testLocale';
import { formatMoney } from '../../locale';
import { formatNumericInput } from '../../services/formatNumericInput';
import { parseNumber } from '../../services/numbers';

const languageTags = [
  'en-US',
  'en-CA',
  'fr-CA',
  'es-MX',
  'es-419',
  'es-ES',
  'fr-FR',
  'de-DE',
  'de-CH',
  'pt-BR',
  'en-IN',
  'en-ZA',
  'sv-SE',
  'ar-EG',
];
const runOptions = { seed: 13, numRuns: 200 };

/** Short decimals are the ambiguous ones, so every count of digits is equally likely. */
const generateDecimal = (maxIntegerDigits, maxFractionDigits) =>
  fc
    .tuple(
      fc.integer({ min: 0, max: maxIntegerDigits }),
      fc.integer({ min: 0, max: maxFractionDigits }),
    )
    .chain(([integerDigits, fractionDigits]) =>
      fc
        .integer({ min: 0, max: 10 ** (integerDigits + fractionDigits) - 1 })
        .map(digits => Number(`${digits}e-${fractionDigits}`)),
    );

const valuesByKind = {
  amount: generateDecimal(8, 6),
  quantity: generateDecimal(8, 6),
  count: generateDecimal(8, 0),
  hours: generateDecimal(5, 6),
  percent: generateDecimal(2, 3),
  inches: fc.oneof(
    generateDecimal(2, 6).filter(value => value > 0),
    fc.integer({ min: 1, max: 3200 }).map(sixteenths => sixteenths / 16),
  ),
  degrees: generateDecimal(2, 6).filter(value => value >= 1),
  reading: generateDecimal(8, 6).chain(value => fc.constantFrom(value, 0 - value)),
};

describe.each(languageTags)('in %s', languageTag => {
  const locale = createTestLocale(languageTag);

  test.each(Object.keys(valuesByKind))('a displayed %s parses to the same value', kind => {
    fc.assert(
      fc.property(valuesByKind[kind], value => {
        expect(parseNumber(formatNumericInput(value, locale, kind), kind, locale)).toEqual({
          value,
        });
      }),
      runOptions,
    );
  });

  test('printed money parses to the same value', () => {
    fc.assert(
      fc.property(
        valuesByKind.amount,
        fc.constantFrom('$', '€', 'CHF', 'kr', ''),
        (value, currency) => {
          expect(
            parseNumber(formatMoney(value, currency, locale), 'amount', locale, currency),
          ).toEqual({ value });
        },
      ),
      runOptions,
    );
  });
});
