import fc from 'fast-check';
import numberCases from '../../../../test/cases/numbers.json';
import { createTestLocale, testLocale } from '../../../../test/standIns/testLocale';
import { getNumericValue, numericInputSchema } from '../../entities/NumericInput';
import { formatNumericInput } from '../../services/formatNumericInput';
import { parseNumber } from '../../services/numbers';

const problemsByError = {
  negative: 'negative',
  'not a number': 'notNumber',
  'not over 0': 'notPositive',
  'over 100': 'overPercentLimit',
  'over 200': 'overInchLimit',
  'over the limit': 'overAmountLimit',
  'several values': 'severalValues',
};

/** The nearest double, since "1:20" is stored as 80/60 and the case gives 4/3. */
function parseExpectedValue(text) {
  if (text === null) {
    return null;
  }
  const [numerator, denominator = 1] = text.split('/').map(Number);
  return numerator / denominator;
}

test.each(numberCases.filter(({ error }) => !error))(
  'parses $typed in a $field field ($locale) as $value',
  ({ typed, field, locale, value }) => {
    const reading = parseNumber(typed, field, createTestLocale(locale));
    expect(getNumericValue(reading.value)).toBe(parseExpectedValue(value));
  },
);

test.each(numberCases.filter(({ error }) => error))(
  'rejects $typed in a $field field ($locale) as $error',
  ({ typed, field, locale, error }) => {
    expect(parseNumber(typed, field, createTestLocale(locale))).toEqual({
      problem: problemsByError[error],
    });
  },
);

test.each([
  ['2 pi 6 po', 'inches', 30],
  ['24 pulg', 'inches', 24],
  ['1,5 heure', 'hours', 1.5],
  ['3 horas', 'hours', 3],
  ['45 grados', 'degrees', 45],
  ['45 degrés', 'degrees', 45],
])('parses %s, with its Spanish or French unit', (typed, kind, value) => {
  expect(parseNumber(typed, kind, testLocale)).toEqual({ value });
});

test.each([
  ['208/230', 'reading'],
  ['50/60', 'reading'],
  ['24/12', 'inches'],
  ['235/8', 'inches'],
  ['2\' 11/2"', 'inches'],
  ['11/2', 'hours'],
])('rejects the ambiguous fraction %s in a %s field', (typed, kind) => {
  expect(parseNumber(typed, kind, testLocale)).toEqual({
    problem: 'ambiguousFraction',
  });
});

test.each([
  ['5/4', 1.25],
  ['15/16', 0.9375],
  ['1 63/64', 1.984375],
])('parses the trade fraction %s', (typed, value) => {
  expect(parseNumber(typed, 'inches', testLocale)).toEqual({ value });
});

test('does not parse an amount in cents as whole units', () => {
  expect(parseNumber('50¢', 'amount', testLocale)).toEqual({ problem: 'notNumber' });
});

describe.each(numberCases.filter(({ shown }) => shown))(
  '$typed in a $field field',
  ({ typed, field, locale, shown }) => {
    const regionalLocale = createTestLocale(locale);
    const { value } = parseNumber(typed, field, regionalLocale);

    test(`is shown as ${shown}`, () => {
      expect(formatNumericInput(value, regionalLocale, field)).toBe(shown);
    });

    test(`is printed as ${shown}`, () => {
      expect(formatNumericInput(value, testLocale)).toBe(shown);
    });
  },
);

describe('any accepted fraction or duration', () => {
  const readings = fc
    .tuple(
      fc.constantFrom('quantity', 'hours', 'reading'),
      fc.constantFrom('', '-', '2 ', '-2 '),
      fc.nat(70),
      fc.constantFrom('/', ':'),
      fc.nat(130),
    )
    .map(([kind, ...parts]) => ({ kind, ...parseNumber(parts.join(''), kind, testLocale) }))
    .filter(({ problem }) => !problem);
  const assertForAllReadings = assertion =>
    fc.assert(fc.property(readings, assertion), { seed: 1, numRuns: 1000 });

  test('passes the stored schema', () => {
    assertForAllReadings(({ value }) => {
      expect(numericInputSchema.parse(value)).toEqual(value);
    });
  });

  test('is shown as text that parses to the same value', () => {
    assertForAllReadings(({ kind, value }) => {
      expect(parseNumber(formatNumericInput(value, testLocale, kind), kind, testLocale)).toEqual({
        value,
      });
    });
  });
});
