import cases from '../../../../../../test/cases/billing.json';
import { testLocale } from '../../../../../../test/standIns/testLocale';
import { blankCompany } from '../../../../../domain/entities/Company';
import { parseNumber } from '../../../../../domain/services/numbers';
import { listFieldProblems } from '../../../../../domain/services/problems';
import { computeDeposit, computeTotals } from '../../domain/totals';
import { applyKind } from '../../domain/workOrderDefaults';
import { workOrderDefinition } from '../../domain/workOrderDefinition';

const buildOrder = overrides => ({ ...workOrderDefinition.blank(blankCompany), ...overrides });
const parseValue = (text, kind) => parseNumber(text, kind, testLocale).value;
const listProblemPaths = data =>
  listFieldProblems(data, workOrderDefinition).map(({ path }) => path);
const items = [{ desc: 'Fan', qty: 1, unit: '', rate: 100 }];

test.each(cases)(
  'billing totals: $why',
  ({ expected, taxRates: [firstTax, secondTax], ...input }) => {
    const totals = computeTotals(
      buildOrder({
        items: input.items.map(([qty, rate, mark]) => ({
          desc: '',
          unit: '',
          qty: parseValue(qty, 'quantity'),
          rate: Number(rate),
          isUntaxed: mark === 'no tax',
        })),
        labour: input.labour.map(([hours, rate]) => ({
          desc: '',
          hours: parseValue(hours, 'hours'),
          rate: Number(rate),
        })),
        itemMarkupPct: Number(input.itemMarkupPct),
        labourMarkupPct: Number(input.labourMarkupPct),
        discount: Number(input.discount),
        credits: input.credits.map(amount => ({ desc: 'Return', amount: Number(amount) })),
        ...(firstTax && { taxPct: Number(firstTax.pct), taxOnLabour: firstTax.onLabour }),
        secondTax: secondTax ? { ...secondTax, name: 'PST', pct: Number(secondTax.pct) } : null,
        payments: input.payments.map(amount => ({ amount: Number(amount) })),
      }),
    );
    expect({
      markup: totals.markup.toFixed(2),
      subtotal: totals.subtotal.toFixed(2),
      taxes: totals.taxes
        .filter(({ percentage }) => percentage.gt(0))
        .map(({ amount }) => amount.toFixed(2)),
      total: totals.total.toFixed(2),
      balance: totals.balance.toFixed(2),
    }).toEqual(expected);
  },
);

describe('a credit that takes the deductions past the subtotal', () => {
  const order = buildOrder({ items, discount: 60, credits: [{ desc: 'Return', amount: 40.01 }] });

  test('is red', () => {
    expect(listProblemPaths(order)).toEqual(['credits.0.amount']);
  });

  test('is left out of the total', () => {
    expect(computeTotals(order).total.toFixed(2)).toBe('40.00');
  });
});

test('a percentage deposit is of the total with tax', () => {
  expect(computeDeposit(buildOrder({ items, taxPct: 5, depositPct: 33.333 })).toFixed(2)).toBe(
    '35.00',
  );
});

test.each([{ depositAmount: 100.01 }, { depositAmount: 10, depositPct: 10 }])(
  'a deposit of %j is red',
  deposit => {
    expect(listProblemPaths(buildOrder({ kind: 'quote', items, ...deposit }))).toEqual([
      'depositAmount',
    ]);
  },
);

test('an invalid deposit does not block a form that is no longer a quote', () => {
  const quote = buildOrder({
    kind: 'quote',
    depositPct: { typed: 'x', problem: 'notNumber', held: null },
  });
  expect(listProblemPaths(applyKind(quote, 'invoice', blankCompany))).toEqual([]);
});

test('an edit to one of 200 lines reads no distant line again', () => {
  const readRate = jest.fn(() => 1);
  const distantLine = Object.defineProperty({ ...items[0] }, 'rate', { get: readRate });
  const lines = [distantLine, ...Array.from({ length: 199 }, () => ({ ...items[0] }))];
  listProblemPaths(buildOrder({ items: lines }));
  readRate.mockClear();

  const edited = buildOrder({ items: [...lines.slice(0, -1), { ...items[0], rate: 7 }] });
  listProblemPaths(edited);
  expect(computeTotals(edited).total.toFixed(2)).toBe('19808.00');
  expect(readRate).not.toHaveBeenCalled();
});
