import { renderPdfText } from '../../../../../test/launchTestApp';
import { applyKind } from '../../../form-types/domain';
import { launchBillingApp } from '../launchBillingApp';

let app;

beforeEach(async () => {
  app = await launchBillingApp();
});

async function startKind(kind) {
  const { id, data } = await app.startDraft();
  return app.actions.edit(id, applyKind(data, kind, await app.core.companyStore.get()));
}

test('answering "Signature required" with the setting sends the invoice unsigned', async () => {
  const { id } = await startKind('invoice');
  expect((await app.actions.send(id, { confirmSigning: async () => 'sendUnsigned' })).status).toBe(
    'sent',
  );
  expect((await app.core.companyStore.get()).pricesNeedSignature).toBe(false);
});

describe('where quotes and invoices need no signature', () => {
  beforeEach(() => app.actions.saveCompany({ pricesNeedSignature: false }));

  test('an unsigned invoice prints no signature box', async () => {
    expect(await renderPdfText(app.phone, (await startKind('invoice')).id)).not.toMatch(
      /Signature|Customer/i,
    );
  });

  test('a signed invoice prints its signature', async () => {
    const { id } = await app.actions.sign((await startKind('invoice')).id, 'Lee Tran');
    expect(await renderPdfText(app.phone, id)).toContain('Lee Tran');
  });

  test('an unsigned quote prints an empty box under its line of acceptance', async () => {
    expect(await renderPdfText(app.phone, (await startKind('quote')).id)).toMatch(
      /accepts this quote and authorizes the work\. Signature Customer/i,
    );
  });
});
