import { createBillingActions } from '../../../../../test/billingActions';
import { testLocale } from '../../../../../test/standIns/testLocale';
import { listWarnings } from '../../domain/restoreText';
import { createDevice, joinDevice } from '../support/testDevice';

let owner, sourceId;

beforeEach(async () => {
  owner = createDevice();
  const items = [{ desc: 'Damper', qty: 1, unit: '', rate: 100 }];
  sourceId = (await owner.start('workOrder', { items })).id;
});

const startInvoice = device => createBillingActions(device.services).startInvoice([sourceId]);

async function restoreAndListWarnings(source) {
  const warnings = listWarnings(await owner.restoreFrom(source), testLocale);
  return warnings.flatMap(({ title, items }) => items.map(item => ({ title, ...item })));
}

describe('a form that two phones invoiced', () => {
  let foreman;

  beforeEach(async () => {
    foreman = await joinDevice(owner, 'MK');
    await startInvoice(owner);
    await startInvoice(foreman);
  });

  test('is named by the restore, with both invoices', async () => {
    expect(await restoreAndListWarnings(foreman)).toEqual([
      { title: 'Invoiced twice', name: 'WO-0001', detail: 'INV-0001, INV-MK-0001' },
    ]);
  });

  test('is not named again by the next restore', async () => {
    await owner.restoreFrom(foreman);
    expect(await restoreAndListWarnings(foreman)).toEqual([]);
  });
});

describe('a payment on a void invoice', () => {
  let foreman, invoiceId;

  beforeEach(async () => {
    invoiceId = (await startInvoice(owner)).id;
    foreman = await joinDevice(owner, 'MK');
    await createBillingActions(foreman.services).addPayment(invoiceId, 40);
  });

  test('is named if the phone that voided the invoice never saw it', async () => {
    await owner.setVoid(invoiceId);
    expect(await restoreAndListWarnings(foreman)).toEqual([
      { title: 'Payment on a void form', name: 'INV-0001' },
    ]);
  });

  test('is not named if the user chose to keep it there', async () => {
    await foreman.setVoid(invoiceId);
    expect(await restoreAndListWarnings(foreman)).toEqual([]);
  });
});
