import { shareBookkeepingToken } from '../../application/ShareBookkeepingUseCase';
import { buildItems, launchBillingApp } from '../launchBillingApp';
import { readSharedCsv } from '../readSharedCsv';

const march = { start: '2027-03-01', end: '2027-03-31' };
let app;

beforeEach(async () => {
  app = await launchBillingApp();
});

async function readInvoices() {
  await app.services(shareBookkeepingToken).shareInvoices(march);
  return readSharedCsv(app.phone);
}

async function readPayments() {
  await app.services(shareBookkeepingToken).sharePayments(march);
  return readSharedCsv(app.phone);
}

test('each tax has its own column', async () => {
  await app.startSent({
    kind: 'invoice',
    taxName: 'GST',
    taxPct: 5,
    secondTax: { name: 'PST', pct: 7, onLabour: true },
  });
  app.advanceDays(1);
  await app.startSent({ kind: 'invoice', taxName: 'HST', taxPct: 13 });
  expect(await readInvoices()).toMatchObject([
    { 'GST 5%': '50.00', 'PST 7%': '70.00', 'HST 13%': '', Total: '1120.00' },
    { 'GST 5%': '', 'PST 7%': '', 'HST 13%': '130.00', Total: '1130.00' },
  ]);
});

test('invoices are listed across projects, within the range', async () => {
  await app.startSent({ kind: 'invoice' });
  app.advanceDays(1);
  await app.actions.start('workOrder', { kind: 'invoice', items: buildItems(5) });
  app.advanceDays(30);
  await app.startSent({ kind: 'invoice' });
  expect(await readInvoices()).toMatchObject([{ Number: 'WO-0001' }, { Number: 'WO-0002' }]);
});

test('a void invoice is listed with no amounts', async () => {
  await app.actions.setVoid((await app.startSent({ kind: 'invoice' })).id);
  expect(await readInvoices()).toMatchObject([{ Status: 'Void', Total: '', Balance: '' }]);
});

test('a draft that was never sent is listed with no amounts', async () => {
  await app.startDraft({ kind: 'invoice' });
  expect(await readInvoices()).toMatchObject([{ Status: 'Draft', Total: '' }]);
});

test('a paid work order is listed until an invoice replaces it', async () => {
  const { id } = await app.startSigned();
  await app.addPayment(id, 1000);
  expect(await readInvoices()).toMatchObject([{ Number: 'WO-0001', Total: '1000.00' }]);
  await app.startInvoice([id]);
  expect(await readInvoices()).toMatchObject([{ Number: 'INV-0001', Total: '1000.00' }]);
});

test('a payment is listed by its own date', async () => {
  const { id } = await app.startSent({ kind: 'invoice' });
  await app.addPayment(id, 10, { date: '2027-04-01' });
  await app.addPayment(id, 20, { date: '2027-03-31', method: 'cheque' });
  expect(await readPayments()).toMatchObject([
    { Date: '2027-03-31', Amount: '20.00', Method: 'Cheque' },
  ]);
});

test('a deposit that moved to its invoice is listed once', async () => {
  const { id } = await app.startSigned({ kind: 'quote' });
  await app.addPayment(id, 400);
  await app.startInvoice([id]);
  expect(await readPayments()).toMatchObject([{ Number: 'INV-0001', Amount: '400.00' }]);
});

test('a reference that looks like a formula stays text', async () => {
  await app.addPayment((await app.startDraft()).id, 5, { reference: '=1+1' });
  expect(await readPayments()).toMatchObject([{ Reference: "'=1+1" }]);
});

test('an empty range says so', async () => {
  await expect(readPayments()).rejects.toThrow('No payment is dated in this range.');
});
