import Big from 'big.js';
import fc from 'fast-check';
import cases from '../../../../../../test/cases/totals.json';
import { testLocale } from '../../../../../../test/standIns/testLocale';
import { testPrintContext } from '../../../../../../test/standIns/testPrintContext';
import { blankCompany } from '../../../../../domain/entities/Company';
import { parseNumber } from '../../../../../domain/services/numbers';
import { computeTotals } from '../../domain/totals';
import { workOrderDefinition } from '../../domain/workOrderDefinition';

const buildOrder = overrides => ({ ...workOrderDefinition.blank(blankCompany), ...overrides });
const buildItem = (qty, rate) => ({ desc: 'Part', qty, unit: 'ea', rate });
const buildLabour = (hours, rate) => ({ desc: 'Fitter', hours, rate });
const getTaxAmounts = order => computeTotals(order).taxes.map(({ amount }) => amount.toFixed(2));

test.each(cases)(
  'totals: $why',
  ({ lines, discount, taxPcts, rounding, subtotal, taxes, total }) => {
    const [taxPct, secondPct] = taxPcts.map(Number);
    const order = buildOrder({
      items: lines.map(([qty, rate]) => buildItem(Number(qty), Number(rate))),
      discount: Number(discount),
      taxPct,
      secondTax: secondPct ? { name: 'QST', pct: secondPct, onLabour: true } : null,
    });
    const totals = computeTotals(order);

    expect({
      rounding: totals.rounding.toFixed(2),
      subtotal: totals.subtotal.toFixed(2),
      taxes: getTaxAmounts(order),
      total: totals.total.toFixed(2),
    }).toEqual({ rounding, subtotal, taxes, total });
  },
);

test.each([
  ['0:35', 97.5, '56.88'],
  ['0:50', 85.05, '70.88'],
])('minutes are exact: %s h at %d comes to %s', (typed, rate, expectedTotal) => {
  const order = buildOrder({
    labour: [buildLabour(parseNumber(typed, 'hours', testLocale).value, rate)],
  });
  expect(computeTotals(order).total.toFixed(2)).toBe(expectedTotal);
});

test('thirds are exact: 1/3 at 100.005 comes to 33.34', () => {
  const order = buildOrder({
    items: [buildItem(parseNumber('1/3', 'quantity', testLocale).value, 100.005)],
  });
  expect(computeTotals(order).total.toFixed(2)).toBe('33.34');
});

test('a discount over the subtotal is left out of the total', () => {
  const order = buildOrder({ items: [buildItem(1, 10)], discount: 10.01 });
  expect(computeTotals(order).total.toFixed(2)).toBe('10.00');
});

describe('a tax that does not apply to labour', () => {
  const order = buildOrder({
    items: [buildItem(1, 300)],
    labour: [buildLabour(1, 100)],
    taxPct: 5,
    secondTax: { name: 'PST', pct: 7, onLabour: false },
  });

  test('is charged on the items only', () => {
    expect(getTaxAmounts(order)).toEqual(['20.00', '21.00']);
  });

  test('shares the discount pro rata', () => {
    expect(getTaxAmounts({ ...order, discount: 40 })).toEqual(['18.00', '18.90']);
  });

  test('is unaffected by the rounding of a labour line', () => {
    const withQuarterHour = buildOrder({
      items: [buildItem(1, 20.1)],
      labour: [buildLabour(0.25, 40.01)],
      taxPct: 5,
      taxOnLabour: false,
    });
    expect(getTaxAmounts(withQuarterHour)).toEqual(['1.01']);
  });

  test('is zero when the subtotal rounds to zero', () => {
    const underOneCent = { ...order, items: [], labour: [buildLabour(0.1, 0.01)] };
    expect(getTaxAmounts(underOneCent)).toEqual(['0.00', '0.00']);
  });
});

describe('with any mix of taxes, labour and discount', () => {
  const runOptions = { seed: 20270108, numRuns: 500 };
  const createDecimalArbitrary = (max, scale) =>
    fc.nat(max * 10 ** scale).map(units => units / 10 ** scale);
  const count = fc.option(createDecimalArbitrary(50, 3));
  const rate = fc.option(createDecimalArbitrary(2000, 3));
  const percent = fc.option(createDecimalArbitrary(100, 3));
  const orders = fc
    .record({
      items: fc.array(fc.tuple(count, rate).map(figures => buildItem(...figures))),
      labour: fc.array(fc.tuple(count, rate).map(figures => buildLabour(...figures))),
      discount: fc.option(createDecimalArbitrary(20_000, 3)),
      taxPct: percent,
      taxOnLabour: fc.boolean(),
      secondTax: fc.option(
        fc.record({ name: fc.constant('PST'), pct: percent, onLabour: fc.boolean() }),
      ),
    })
    .map(buildOrder);

  const parseMoney = text => new Big(text.replace(/[$,]/g, '') || 0);
  const sumMoney = texts =>
    texts.reduce((sum, text) => sum.plus(parseMoney(text)), new Big(0)).toFixed(2);

  /** The PDF's amount column as text: what stands above the subtotal, and from there down. */
  function printAmounts(order) {
    const blocks = workOrderDefinition.blocks(order, testPrintContext);
    const lineAmounts = blocks
      .filter(({ kind }) => kind === 'table')
      .flatMap(({ rows }) => rows.map(cells => cells.at(-1)));
    const totalRows = blocks.find(({ kind }) => kind === 'totals').rows;
    const values = totalRows.map(({ value }) => value);
    const subtotalIndex = totalRows.findIndex(({ label }) => label === 'Subtotal');
    return {
      aboveSubtotal: [...lineAmounts, ...values.slice(0, subtotalIndex)],
      subtotal: values[subtotalIndex],
      adjustments: values.slice(subtotalIndex + 1, -1),
      total: values.at(-1),
    };
  }

  const assertForAllOrders = assertion => fc.assert(fc.property(orders, assertion), runOptions);

  test('the printed lines add up to the printed subtotal', () => {
    assertForAllOrders(order => {
      const { aboveSubtotal, subtotal } = printAmounts(order);
      expect(sumMoney(aboveSubtotal)).toBe(sumMoney([subtotal]));
    });
  });

  test('the printed subtotal, discount and taxes add up to the printed total', () => {
    assertForAllOrders(order => {
      const { subtotal, adjustments, total } = printAmounts(order);
      expect(sumMoney([subtotal, ...adjustments])).toBe(sumMoney([total]));
    });
  });

  test('the e-mail states the printed total', () => {
    assertForAllOrders(order => {
      expect(workOrderDefinition.keyDetails(order, testPrintContext)).toContainEqual({
        label: 'Total',
        value: printAmounts(order).total,
      });
    });
  });

  test('the total is never negative', () => {
    assertForAllOrders(order => {
      expect(printAmounts(order).total).not.toContain('-');
    });
  });
});
