import fc from 'fast-check';
import numberCases from '../../../../test/cases/numbers.json';
import { getNumericValue, numericInputSchema } from '../../entities/NumericInput';
import { formatFieldValue, formatNumericInput, readNumber } from '../../services/numbers';
import { numberMarks } from '../../services/numberSyntax';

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
    const reading = readNumber(typed, field, { marks: numberMarks(locale) });
    expect(getNumericValue(reading.value)).toBe(parseExpectedValue(value));
  },
);

test.each(numberCases.filter(({ error }) => error))(
  'rejects $typed in a $field field ($locale) as $error',
  ({ typed, field, locale, error }) => {
    expect(readNumber(typed, field, { marks: numberMarks(locale) })).toEqual({
      problem: problemsByError[error],
    });
  },
);

test.each(['en-US', 'de-DE', 'fr-CA'])('a formatted value parses to itself in %s', locale => {
  const marks = numberMarks(locale);
  fc.assert(
    fc.property(
      fc.constantFrom('amount', 'quantity', 'hours', 'inches', 'percent', 'reading'),
      fc.integer({ min: 1, max: 100_000 }),
      (kind, thousandths) => {
        const value = thousandths / 1000;
        expect(readNumber(formatFieldValue(value, kind, marks), kind, { marks })).toEqual({
          value,
        });
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  ['208/230', 'reading'],
  ['50/60', 'reading'],
  ['24/12', 'inches'],
  ['235/8', 'inches'],
  ['2\' 11/2"', 'inches'],
  ['11/2', 'hours'],
])('rejects the ambiguous fraction %s in a %s field', (typed, kind) => {
  expect(readNumber(typed, kind)).toEqual({
    problem: 'ambiguousFraction',
  });
});

test.each([
  ['5/4', 1.25],
  ['15/16', 0.9375],
  ['1 63/64', 1.984375],
])('parses the trade fraction %s', (typed, value) => {
  expect(readNumber(typed, 'inches')).toEqual({ value });
});

test('does not parse an amount in cents as whole units', () => {
  expect(readNumber('50¢', 'amount')).toEqual({ problem: 'notNumber' });
});

describe.each(numberCases.filter(({ shown }) => shown))(
  '$typed in a $field field',
  ({ typed, field, locale, shown }) => {
    const marks = numberMarks(locale);
    const { value } = readNumber(typed, field, { marks });

    test(`is shown as ${shown}`, () => {
      expect(formatFieldValue(value, field, marks)).toBe(shown);
    });

    test(`is printed as ${shown}`, () => {
      expect(formatNumericInput(value)).toBe(shown);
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
    .map(([kind, ...parts]) => ({ kind, ...readNumber(parts.join(''), kind) }))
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
      expect(readNumber(formatFieldValue(value, kind), kind)).toEqual({ value });
    });
  });
});
