import Big from 'big.js';
import fc from 'fast-check';
import { testPrintContext } from '../../../../../test/standIns/testPrintContext';
import { listBalanceLines, listTotalLines } from '../../../form-types/work-order/domain/totalLines';
import { workOrderDefinition } from '../../../form-types/work-order/domain/workOrderDefinition';
import { blankCompany } from '../../../../domain/entities/Company';
import { shareBookkeepingToken } from '../../application/ShareBookkeepingUseCase';
import { launchBillingApp } from '../launchBillingApp';
import { readSharedCsv } from '../readSharedCsv';

const seed = 20270109;
const createDecimals = (max, scale) => fc.nat(max * 10 ** scale).map(units => units / 10 ** scale);
const percentages = fc.option(createDecimals(30, 3));
const minutes = fc.nat(600).map(numerator => ({ numerator, denominator: 60, notation: 'minutes' }));
const priceCells = {
  desc: fc.constant('Work'),
  rate: fc.option(createDecimals(2000, 3)),
  isUntaxed: fc.boolean(),
};
const invoices = fc
  .record({
    items: fc.array(
      fc.record({ ...priceCells, qty: createDecimals(50, 3), unit: fc.constant('ea') }),
      { maxLength: 20 },
    ),
    labour: fc.array(fc.record({ ...priceCells, hours: fc.oneof(minutes, createDecimals(40, 2)) })),
    itemMarkupPct: percentages,
    labourMarkupPct: percentages,
    discount: fc.option(createDecimals(500, 3)),
    credits: fc.array(fc.record({ desc: fc.constant('Return'), amount: createDecimals(300, 3) }), {
      maxLength: 3,
    }),
    taxPct: percentages,
    taxOnLabour: fc.boolean(),
    secondTax: fc.option(
      fc.record({ name: fc.constant('PST'), pct: percentages, onLabour: fc.boolean() }),
    ),
    payments: fc
      .array(fc.integer({ min: 1, max: 2_000_000 }), { minLength: 1, maxLength: 3 })
      .map(amounts =>
        amounts.map((cents, index) => ({
          id: `receipt-${index}`,
          date: '2027-03-10',
          amount: cents / 100,
          method: null,
          reference: '',
        })),
      ),
  })
  .map(data => ({ ...workOrderDefinition.blank(blankCompany), ...data, kind: 'invoice' }))
  .filter(data => workOrderDefinition.problems(data).length === 0);

const sumTexts = (...texts) =>
  texts.reduce((sum, text) => sum.plus(text.replace(/[$,]/g, '') || 0), new Big(0)).toFixed(2);

test('each printed sum equals the printed figures above it', () => {
  const assertSums = data => {
    const blocks = workOrderDefinition.blocks(data, testPrintContext);
    const [items, labour, payments] = blocks
      .filter(({ kind }) => kind === 'table')
      .map(({ rows }) => rows.map(cells => cells.at(-1)));
    const totalRows = blocks.filter(({ kind }) => kind === 'totals').flatMap(({ rows }) => rows);
    let runningSum = sumTexts(...items, ...labour);
    for (const { id, value } of totalRows) {
      if (['subtotal', 'total', 'balance'].includes(id)) {
        expect(sumTexts(value)).toBe(runningSum);
      } else {
        runningSum = sumTexts(runningSum, value);
      }
    }
    expect(sumTexts(...payments, totalRows.find(({ id }) => id === 'paid').value)).toBe('0.00');
  };
  fc.assert(fc.property(invoices, assertSums), { seed, numRuns: 300 });
});

test('the editor, PDF, e-mail, CSV and "Needs attention" agree to the cent', async () => {
  const assertAgreement = async data => {
    const app = await launchBillingApp();
    await app.startSent(data);
    await app.services(shareBookkeepingToken).shareInvoices({ start: null, end: null });
    const total = listTotalLines(data, testPrintContext).at(-1).value;
    const { label, value: balance } = listBalanceLines(data, testPrintContext).at(-1);
    const pdfText = app.phone.painted
      .flatMap(page => page.labels.map(({ text }) => text))
      .join(' ');
    const [csvRow] = readSharedCsv(app.phone);
    const csvTaxes = Object.keys(csvRow)
      .filter(heading => heading.endsWith('%'))
      .map(heading => csvRow[heading]);

    expect(pdfText).toContain(`Total ${total}`);
    expect(pdfText).toContain(`${label} ${balance}`);
    expect(app.phone.mailed[0].body).toContain(`Total: ${total}\n${label}: ${balance}`);
    expect(csvRow).toMatchObject({ Total: sumTexts(total), Balance: sumTexts(balance) });
    expect(sumTexts(csvRow['Before tax'], ...csvTaxes)).toBe(csvRow.Total);
    expect((await app.readAttention()).owed).toBe(
      Number(csvRow.Balance) > 0 ? `1 ${balance}` : undefined,
    );
  };
  await fc.assert(fc.asyncProperty(invoices, assertAgreement), { seed, numRuns: 30 });
});
