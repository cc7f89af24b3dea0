import { createBillingActions } from '../../../../../test/billingActions';
import { launchTestApp, renderPdfText } from '../../../../../test/launchTestApp';
import { testPhone } from '../../../../../test/standIns/testPhone';
import { copyFormToken } from '../../../forms/application/CopyFormUseCase';
import { deleteFormToken } from '../../../forms/application/DeleteFormUseCase';
import { voidFormToken } from '../../../forms/application/VoidFormUseCase';
import { formPaymentsToken } from '../../application/FormPaymentsUseCase';
import { buildItems, launchBillingApp } from '../launchBillingApp';

async function launchWithDeposit() {
  const app = await launchBillingApp();
  const quote = await app.startSigned({
    kind: 'quote',
    items: buildItems(6400),
    labour: [{ desc: 'Fitter', hours: 24, rate: 98 }],
    taxPct: 8.5,
    taxOnLabour: false,
  });
  await app.addPayment(quote.id, 3718.4);
  return { app, quote };
}

describe('a deposit on a quote that is then invoiced', () => {
  let app, quote, invoice;

  beforeEach(async () => {
    ({ app, quote } = await launchWithDeposit());
    invoice = await app.startInvoice([quote.id]);
  });

  test('moves to the invoice', async () => {
    expect(await app.readPaymentAmounts()).toEqual({ 'INV-0001': [3718.4] });
  });

  test('lowers the balance and not the tax', async () => {
    expect(await renderPdfText(app.phone, invoice.id)).toMatch(
      /\$544\.00 Total \$9,296\.00.*Payments received -\$3,718\.40 Balance due \$5,577\.60/,
    );
  });

  test('is not on a second invoice for that quote', async () => {
    await app.startInvoice([quote.id]);
    expect(await app.readPaymentAmounts()).toEqual({ 'INV-0001': [3718.4] });
  });

  test('is not on a duplicate', async () => {
    await app.services(copyFormToken).duplicateForm(invoice.id);
    expect(await app.readPaymentAmounts()).toEqual({ 'INV-0001': [3718.4] });
  });

  test('returns to the quote when the invoice is voided', async () => {
    await app.services(voidFormToken).execute(invoice.id, true, quote.id);
    expect(await app.readPaymentAmounts()).toEqual({ 'WO-0001': [3718.4] });
  });

  test('returns to the invoice when its void is undone', async () => {
    await app.services(voidFormToken).execute(invoice.id, true, quote.id);
    await app.actions.setVoid(invoice.id, false);
    expect(await app.readPaymentAmounts()).toEqual({ 'INV-0001': [3718.4] });
  });

  test('returns to the quote when the invoice is deleted', async () => {
    await app.services(deleteFormToken).execute(invoice.id, quote.id);
    expect(await app.readPaymentAmounts()).toEqual({ 'WO-0001': [3718.4] });
  });

  test('cannot move to a form in another currency', async () => {
    const other = await app.actions.edit(
      (await app.startDraft({ kind: 'invoice' })).id,
      {},
      { currency: '€' },
    );
    await expect(app.services(deleteFormToken).execute(invoice.id, other.id)).rejects.toThrow(
      'another currency',
    );
    expect(await app.readPaymentAmounts()).toEqual({ 'INV-0001': [3718.4] });
  });

  test('a later payment for the quote is recorded on the invoice', async () => {
    expect((await app.services(formPaymentsToken).readPayableForm(quote.id)).id).toBe(invoice.id);
  });
});

test('restoring a version does not bring back a payment that has moved', async () => {
  const { app, quote } = await launchWithDeposit();
  await app.actions.edit(quote.id, { jobDesc: 'Changed' });
  await app.startInvoice([quote.id]);
  await app.actions.restoreVersion(quote.id);
  expect(await app.readPaymentAmounts()).toEqual({ 'INV-0001': [3718.4] });
});

test('saving one payment twice records it once', async () => {
  const { app, quote } = await launchWithDeposit();
  await Promise.all([1, 2].map(() => app.addPayment(quote.id, 50, { id: 'receipt' })));
  expect(await app.readPaymentAmounts()).toEqual({ 'WO-0001': [3718.4, 50] });
});

test('a payment keeps the signature, status and revision of a sent invoice', async () => {
  const app = await launchBillingApp();
  const { id, signatures } = await app.startSent({ kind: 'invoice' });
  await app.addPayment(id, 400);
  expect(await app.core.formStore.get(id)).toMatchObject({
    signatures,
    status: 'sent',
    revision: 0,
  });
});

/** Each prepares a phone and returns the operation to interrupt. */
const operations = {
  'Create invoice': async (app, quote) => () => app.startInvoice([quote.id]),
  Delete: async (app, quote) => {
    const invoice = await app.startInvoice([quote.id]);
    return () => app.services(deleteFormToken).execute(invoice.id, quote.id);
  },
};

test.each(Object.keys(operations))(
  'a power cut at any write of %s leaves the deposit on one live form',
  async name => {
    for (let allowedWriteCount = 0, isInterrupted = true; isInterrupted; allowedWriteCount++) {
      const { app, quote } = await launchWithDeposit();
      const runOperation = await operations[name](app, quote);
      let writeCount = 0;
      app.phone.beforeWrite = () => {
        if (++writeCount > allowedWriteCount) {
          throw new Error('Power cut');
        }
      };
      await runOperation().catch(() => undefined);
      isInterrupted = writeCount > allowedWriteCount;

      const { values, stored } = app.phone;
      const { services, core } = launchTestApp(testPhone({ values, stored }));
      await services(formPaymentsToken).reconcilePayments();
      const rows = await core.formStore.allRows();
      const expectedHolder =
        rows.find(({ kind, isVoid }) => kind === 'invoice' && !isVoid) ?? quote;
      expect(await createBillingActions(services).readPaymentAmounts()).toEqual({
        [expectedHolder.number]: [3718.4],
      });
    }
  },
);
