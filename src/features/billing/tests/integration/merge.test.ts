import { createBillingActions } from '../../../../../test/billingActions';
import { createDevice, joinDevice } from '../../../backup/tests/support/testDevice';
import { formPaymentsToken } from '../../application/FormPaymentsUseCase';
import { buildItems } from '../launchBillingApp';

let office, foreman, ticketId;

beforeEach(async () => {
  office = createDevice();
  ticketId = (await office.start('workOrder', { kind: 'ticket', items: buildItems(null) })).id;
  foreman = await joinDevice(office, 'MK');
});

test('a ticket that is priced on one phone and signed and sent on another keeps all three', async () => {
  await office.edit(ticketId, { items: buildItems(420), itemMarkupPct: 15 });
  await foreman.sign(ticketId);
  await foreman.send(ticketId);
  await office.restoreFrom(foreman);
  expect(await office.formStore.get(ticketId)).toMatchObject({
    status: 'sent',
    conflicts: [],
    signatures: [{ signerName: 'Dana Whitfield' }],
    data: { items: [{ rate: 420 }], itemMarkupPct: 15 },
  });
});

test('two hidden prices for one line are a conflict', async () => {
  await office.edit(ticketId, { items: buildItems(420) });
  await foreman.edit(ticketId, { items: buildItems(380) });
  await office.restoreFrom(foreman);
  expect((await office.formStore.get(ticketId)).conflicts).toHaveLength(1);
});

test('a payment that arrives by restore moves to the invoice with no action by the user', async () => {
  const billing = createBillingActions(office.services);
  const invoice = await billing.startInvoice([ticketId]);
  await createBillingActions(foreman.services).addPayment(ticketId, 50);
  const stopReconciling = office.services(formPaymentsToken).startReconciling();
  const invoiceSaved = new Promise(resolve =>
    office.formStore.subscribe(
      ({ saved }) => saved.some(({ id }) => id === invoice.id) && resolve(),
    ),
  );

  await office.restoreFrom(foreman);
  await invoiceSaved;
  stopReconciling();
  expect(await billing.readPaymentAmounts()).toEqual({ 'INV-0001': [50] });
});
