import { launchBillingApp } from '../launchBillingApp';

let app;

beforeEach(async () => {
  app = await launchBillingApp();
});

test('a work order that was signed today needs no attention', async () => {
  await app.startSigned();
  expect(await app.readAttention()).toEqual({});
});

test('a form that was signed yesterday is counted until it is sent', async () => {
  const { id } = await app.startSigned();
  app.advanceDays(1);
  expect(await app.readAttention()).toEqual({ unsent: '1' });
  await app.actions.send(id);
  expect(await app.readAttention()).toEqual({});
});

test('a ticket that went out with its invoice is not counted as unsent', async () => {
  const invoice = await app.startInvoice([(await app.startSigned({ kind: 'ticket' })).id]);
  await app.actions.sign(invoice.id);
  await app.actions.send(invoice.id);
  app.advanceDays(1);
  expect(await app.readAttention()).toEqual({ owed: '1 $1,000.00' });
});

test('sent work stays in a count while its invoice is left as a draft', async () => {
  await app.startInvoice([(await app.startSent({ kind: 'ticket' })).id]);
  app.advanceDays(1);
  expect(await app.readAttention()).toEqual({ unsentInvoices: '1' });
});

test('an RFI is counted once its date has passed', async () => {
  await app.actions.send((await app.actions.start('rfi', { neededBy: '2027-03-12' })).id);
  app.advanceDays(4);
  expect(await app.readAttention()).toEqual({ overdueRfis: '1' });
});

describe('once the phone has a ticket', () => {
  beforeEach(() => app.startDraft({ kind: 'ticket' }));

  test.each(['workOrder', 'quote', 'ticket'])('a signed %s is unbilled', async kind => {
    await app.startSigned({ kind });
    expect(await app.readAttention()).toEqual({ unbilled: '1 $1,000.00' });
  });

  test('a quote that is marked accepted is unbilled', async () => {
    await app.startDraft({ kind: 'quote', outcome: { value: 'accepted', signatureId: null } });
    expect(await app.readAttention()).toEqual({ unbilled: '1 $1,000.00' });
  });

  test('a quote that is signed after it was declined is unbilled', async () => {
    await app.startSigned({ kind: 'quote', outcome: { value: 'declined', signatureId: null } });
    expect(await app.readAttention()).toEqual({ unbilled: '1 $1,000.00' });
  });

  test('a quote that is declined after it was signed is not counted', async () => {
    const { id, signatures } = await app.startSigned({ kind: 'quote' });
    await app.actions.edit(id, { outcome: { value: 'declined', signatureId: signatures[0].id } });
    expect(await app.readAttention()).toEqual({});
  });

  test('a form that is billed elsewhere is not counted', async () => {
    await app.startSigned({ isBilledElsewhere: true });
    expect(await app.readAttention()).toEqual({});
  });

  test('a work order that was paid in full is not counted', async () => {
    await app.addPayment((await app.startSigned()).id, 1000);
    expect(await app.readAttention()).toEqual({});
  });

  test('two currencies are not added together', async () => {
    await app.startSigned();
    await app.actions.saveCompany({ currency: '€' });
    await app.startSigned();
    expect((await app.readAttention()).unbilled).toMatch(/^2 .1,000\.00 \+ .1,000\.00$/);
  });
});

describe('an invoice', () => {
  test('is not owed while its only copy is unconfirmed', async () => {
    await app.actions.share((await app.startDraft({ kind: 'invoice' })).id);
    expect(await app.readAttention()).toEqual({});
  });

  test('is not owed for a copy that went out as a quote', async () => {
    await app.actions.edit((await app.startSent({ kind: 'quote' })).id, { kind: 'invoice' });
    expect(await app.readAttention()).toEqual({});
  });

  test('stays owed while it is a draft again', async () => {
    await app.actions.edit((await app.startSent({ kind: 'invoice' })).id, { jobDesc: 'Changed' });
    expect(await app.readAttention()).toEqual({ owed: '1 $1,000.00' });
  });

  test.each([
    [{ terms: { key: 'terms.onReceipt' } }, 0],
    [{ terms: { key: 'terms.net15' } }, 15],
    [{ terms: 'Net 15', dueDate: '2027-03-12' }, 2],
    [{}, 30],
  ])('with %j is overdue after %d days', async (data, dayCount) => {
    app.phone.time = new Date(2027, 2, 10, 12);
    await app.startSent({ kind: 'invoice', ...data });
    app.advanceDays(dayCount);
    expect((await app.readAttention()).overdueInvoices).toBeUndefined();
    app.advanceDays(1);
    expect((await app.readAttention()).overdueInvoices).toBe('1 $1,000.00');
  });

  test('that is overpaid does not lower what others owe', async () => {
    await app.addPayment((await app.startSent({ kind: 'invoice' })).id, 1200);
    await app.startSent({ kind: 'invoice' });
    expect(await app.readAttention()).toEqual({ owed: '1 $1,000.00' });
  });

  test('that is void is not owed', async () => {
    await app.actions.setVoid((await app.startSent({ kind: 'invoice' })).id);
    expect(await app.readAttention()).toEqual({});
  });
});
