import fc from 'fast-check';
import numberCases from '../../../../test/cases/numbers.json';
import { formatFieldValue, readNumber } from '../../services/numbers';
import { numberMarks } from '../../services/numberSyntax';

const messagesByError = {
  negative: 'Cannot be negative',
  'not a number': 'Not a number',
  'not over 0': 'Must be over 0',
  'over 100': 'Cannot be over 100',
  'over 200': 'Cannot be over 200 in',
  'over the limit': 'Over the limit of 999,999,999.99',
};

test.each(numberCases.filter(({ error }) => !error))(
  'parses $typed in a $field field ($locale) as $value',
  ({ typed, field, locale, value }) => {
    expect(readNumber(typed, field, { marks: numberMarks(locale) })).toEqual({
      value: value === null ? null : Number(value),
    });
  },
);

test.each(numberCases.filter(({ error }) => error))(
  'rejects $typed in a $field field ($locale) as $error',
  ({ typed, field, locale, error }) => {
    expect(readNumber(typed, field, { marks: numberMarks(locale) })).toEqual({
      problem: messagesByError[error],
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
    problem: 'Enter one number, or a fraction like 1 1/2',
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
  expect(readNumber('50¢', 'amount')).toEqual({ problem: 'Not a number' });
});
