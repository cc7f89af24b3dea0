import { createBillingActions } from '../../../../../test/billingActions';
import { createFrozenPhone, listFrozenRecords } from '../../../../../test/fixtures/frozenFixtures';
import { launchTestApp } from '../../../../../test/launchTestApp';

const frozenForms = listFrozenRecords(1, 'form/');
const workOrder = frozenForms.find(({ number }) => number === 'WO-0001');
const { sentCopies, sentAt } = frozenForms.find(({ status }) => status === 'sent');

/** Stores the frozen work order as a format 1 invoice with `fields`, and upgrades. */
async function launchWithInvoice(fields) {
  const phone = await createFrozenPhone(1);
  const value = { ...workOrder, ...fields, data: { ...workOrder.data, kind: 'invoice' } };
  phone.values.set(`form/${workOrder.id}`, JSON.stringify({ version: 1, value }));
  const app = launchTestApp(phone);
  return { ...app, ...createBillingActions(app.services) };
}

describe('an invoice that was sent in format 1', () => {
  let app;

  beforeEach(async () => {
    app = await launchWithInvoice({ status: 'sent', revision: 0, sentCopies, sentAt });
  });

  test('has no billing state after it is saved again', async () => {
    await app.actions.edit(workOrder.id, {}, { language: 'en' });
    const row = (await app.core.formStore.allRows()).find(({ id }) => id === workOrder.id);
    expect(row.kind).toBe('invoice');
    expect(row.billing).toBeUndefined();
  });

  test('is owed once it is tracked', async () => {
    await app.actions.edit(workOrder.id, { isUntracked: false });
    expect((await app.readAttention()).owed).toBe('1 $1,135.58');
  });

  test('is tracked by its first payment, and can be reminded', async () => {
    await app.addPayment(workOrder.id, 135.58);
    await app.sendReminder(workOrder.id);
    expect(app.phone.mailed[0].body).toContain('Balance due: $1,000.00');
  });
});

test('a format 1 draft is owed once it is sent', async () => {
  const app = await launchWithInvoice({
    status: 'draft',
    signatures: [],
    frozen: null,
    sentCopies: [],
    sharedAt: null,
  });
  await app.actions.sign(workOrder.id);
  await app.actions.send(workOrder.id);
  expect((await app.readAttention()).owed).toBe('1 $1,135.58');
});
