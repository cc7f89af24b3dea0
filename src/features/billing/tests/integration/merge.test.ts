import { createBillingActions } from '../../../../../test/billingActions';
import { createDevice, joinDevice } from '../../../backup/tests/support/testDevice';
import { moveFormToken } from '../../../forms/application/MoveFormUseCase';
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

describe('a project’s backup, after a deposit has moved to an invoice on another project', () => {
  beforeEach(async () => {
    const billing = createBillingActions(office.services);
    const { projectId } = await office.formStore.get(ticketId);
    await billing.addPayment(ticketId, 50);
    await foreman.restoreFrom(office);
    const invoice = await billing.startInvoice([ticketId]);
    const otherProject = await office.addProject({ name: 'Depot' });
    await office.services(moveFormToken).execute(invoice.id, otherProject.id);
    await foreman.restoreBackup(await office.createBackup({ scope: 'project', projectId }));
  });

  test('keeps the deposit on the phone that restores it', async () => {
    const amounts = await createBillingActions(foreman.services).readPaymentAmounts();
    expect(amounts).toEqual({ 'INV-0001': [50] });
  });

  test('names the other project', async () => {
    const rows = await foreman.projectStore.allRows();
    expect(rows.map(row => row.name)).toContain('Depot');
  });

  test('holds none of the other project’s contacts', async () => {
    const rows = await foreman.projectStore.allRows();
    expect(rows.map(row => row.contactCount).sort()).toEqual([0, 2]);
  });

  test('does not keep those contacts from arriving later', async () => {
    await foreman.restoreFrom(office);
    const rows = await foreman.projectStore.allRows();
    expect(rows.map(row => row.contactCount)).toEqual([2, 2]);
  });
});
