import { buildItems, launchBillingApp } from '../launchBillingApp';

let app, invoice;

beforeEach(async () => {
  app = await launchBillingApp();
  const ticket = await app.startSigned({ kind: 'ticket', terms: 'Net 15' });
  const { id } = await app.startInvoice([ticket.id]);
  await app.actions.sign(id);
  invoice = await app.actions.send(id);
  await app.addPayment(id, 400);
});

const selectFiles = ({ to, attachmentName, bytes, additionalAttachments }) => ({
  to,
  attachmentName,
  bytes,
  additionalAttachments,
});

test('a reminder sends the same files to the same people', async () => {
  await app.sendReminder(invoice.id);
  expect(selectFiles(app.phone.mailed[1])).toEqual(selectFiles(app.phone.mailed[0]));
});

test('a reminder states the due date and the balance', async () => {
  await app.sendReminder(invoice.id);
  expect(app.phone.mailed[1].body).toMatch(
    /Payment due: .*25.*Total: \$1,000\.00.*Balance due: \$600\.00/s,
  );
});

test('a reminder is a second attempt on the one copy in History', async () => {
  await app.sendReminder(invoice.id);
  expect((await app.core.formStore.get(invoice.id)).sentCopies).toMatchObject([
    { attempts: [{ state: 'confirmed' }, { state: 'confirmed' }] },
  ]);
});

test('a cancelled reminder leaves History unchanged', async () => {
  app.phone.mailResult = 'cancelled';
  await app.sendReminder(invoice.id);
  expect((await app.core.formStore.get(invoice.id)).sentCopies).toEqual(invoice.sentCopies);
});

test('a paid invoice has no reminder', async () => {
  await app.addPayment(invoice.id, 600);
  await expect(app.sendReminder(invoice.id)).rejects.toThrow('No sent copy of INV-0001');
});

test('a reminder whose PDF is missing says so', async () => {
  await app.phone.files.remove(invoice.sentCopies[0].pdfUri);
  await expect(app.sendReminder(invoice.id)).rejects.toThrow('missing from this device');
});

test('choosing who is reminded does not change an invoice that has no To', async () => {
  const { id } = await app.actions.start(
    'workOrder',
    { kind: 'invoice', items: buildItems(5) },
    app.project.id,
  );
  await app.actions.share(id);
  await app.actions.resolveCopy(id, 'confirmed');
  await app.sendReminder(id, {
    chooseRecipients: async () => ({ contactIds: [app.project.contacts[1].id], isStanding: false }),
  });
  expect(app.phone.mailed.at(-1).to).toEqual(['omar@consult.example']);
  expect(await app.core.formStore.get(id)).toMatchObject({ status: 'sent', revision: 0 });
});

describe('after the invoice is edited', () => {
  beforeEach(() => app.actions.edit(invoice.id, { items: buildItems(2000) }, { attachments: [] }));

  test('the user can stop the reminder', async () => {
    await app.sendReminder(invoice.id, { confirmOutdatedCopy: async () => false });
    expect(app.phone.mailed).toHaveLength(1);
  });

  test('the reminder has the files that were sent', async () => {
    await app.sendReminder(invoice.id);
    expect(selectFiles(app.phone.mailed[1])).toEqual(selectFiles(app.phone.mailed[0]));
  });

  test('the reminder’s balance is that of the attached copy', async () => {
    await app.sendReminder(invoice.id);
    expect(app.phone.mailed[1].body).toContain('Balance due: $600.00');
  });

  test('the reminder does not mark the edit as sent', async () => {
    await app.sendReminder(invoice.id);
    expect(await app.core.formStore.get(invoice.id)).toMatchObject({
      status: 'draft',
      revision: 1,
    });
  });
});
