import { renderPdfText } from '../../../../../test/launchTestApp';
import { computeTotals } from '../../../form-types/domain';
import { updateSeriesNumberToken } from '../../../form-types/work-order/application/UpdateSeriesNumberUseCase';
import { copyFormToken } from '../../../forms/application/CopyFormUseCase';
import { deleteFormToken } from '../../../forms/application/DeleteFormUseCase';
import { buildItems, launchBillingApp } from '../launchBillingApp';

let app;

beforeEach(async () => {
  app = await launchBillingApp();
});

describe('an invoice for two signed tickets', () => {
  let first, second, invoice;

  beforeEach(async () => {
    const shared = { kind: 'ticket', itemMarkupPct: 10, taxPct: 5 };
    first = await app.startSigned({
      ...shared,
      items: buildItems(100),
      discount: 10,
      changeReference: 'CO-12',
    });
    second = await app.startSent({
      ...shared,
      items: buildItems(200, 'Grille'),
      credits: [{ desc: 'Returned filter', amount: 20 }],
    });
    invoice = await app.startInvoice([first.id, second.id]);
  });

  test('prints each line under the number of its source', async () => {
    expect(await renderPdfText(app.phone, invoice.id)).toMatch(
      /WO-0001 \(CO-12\) · Items.*Damper.*WO-0002 · Items.*Grille/i,
    );
  });

  test('prints the discount and the credit of each source', async () => {
    expect(await renderPdfText(app.phone, invoice.id)).toContain(
      'Subtotal $330.00 WO-0001 · Discount -$10.00 WO-0002 · Returned filter -$20.00 Tax (5%) $15.00 Total $315.00',
    );
  });

  test('sends each source’s PDF exactly as its History holds it', async () => {
    await app.actions.sign(invoice.id);
    await app.actions.send(invoice.id);
    const storedFiles = [];
    for (const { id, number } of [first, second]) {
      const [copy] = (await app.core.formStore.get(id)).sentCopies;
      storedFiles.push({
        name: `${number}.pdf`,
        bytes: await app.phone.files.readBytes(copy.pdfUri),
      });
    }
    expect(app.phone.mailed.at(-1).additionalAttachments).toMatchObject(storedFiles);
  });

  test('leaves the status of its sources unchanged', async () => {
    const statuses = (await app.core.formStore.allRows()).map(({ status }) => status);
    expect(statuses.sort()).toEqual(['draft', 'sent', 'signed']);
  });

  test('holds the revision of an attached source that was never sent', async () => {
    expect((await app.actions.edit(first.id, { jobDesc: 'Changed' })).revision).toBe(1);
  });

  test('holds that revision after a share of the same copy is marked Not sent', async () => {
    await app.actions.share(first.id);
    await app.actions.resolveCopy(first.id, 'withdrawn');
    expect((await app.actions.edit(first.id, { jobDesc: 'Changed' })).revision).toBe(1);
  });

  test('keeps its attachment when the source is deleted', async () => {
    await app.services(deleteFormToken).execute(first.id);
    expect(await app.phone.files.exists(invoice.attachments[0].path)).toBe(true);
  });

  test('takes its sources out of the unbilled count', async () => {
    expect((await app.readAttention()).unbilled).toBeUndefined();
  });

  test('frees its sources when it is voided', async () => {
    await app.actions.setVoid(invoice.id);
    expect((await app.readAttention()).unbilled).toBe('2 $315.00');
  });

  test('frees its sources when it is deleted', async () => {
    await app.services(deleteFormToken).execute(invoice.id);
    expect((await app.readAttention()).unbilled).toBe('2 $315.00');
  });

  test('billing a source again asks, and makes nothing on Cancel', async () => {
    const confirmRebilling = jest.fn(async () => false);
    await app.startInvoice([first.id], { confirmRebilling }).catch(() => undefined);
    expect(confirmRebilling).toHaveBeenCalledWith('WO-0001', ['INV-0001']);
    expect(await app.core.formStore.allRows()).toHaveLength(3);
  });

  test('its duplicate prints every line and no source', async () => {
    const duplicate = await app.services(copyFormToken).duplicateForm(invoice.id);
    const text = await renderPdfText(app.phone, duplicate.id);
    expect(text).toMatch(/Damper.*Grille.*Total \$315\.00/);
    expect(text).not.toContain('WO-0001');
  });
});

test('an unsigned source is not attached', async () => {
  expect((await app.startInvoice([(await app.startDraft()).id])).attachments).toEqual([]);
});

test.each([
  [{ taxPct: 5 }, {}, 'Taxes: No tax on WO-0001, but Tax (5%) on WO-0002.'],
  [{ itemMarkupPct: 15 }, {}, 'Item markup: 0% on WO-0001, but 15% on WO-0002.'],
  [{}, { currency: '€' }, 'Currency: $ on WO-0001, but € on WO-0002.'],
  [{ discount: 5000 }, {}, 'WO-0002 has a field marked in red.'],
  [{ kind: 'invoice' }, {}, 'WO-0002 is void or is already an invoice.'],
])('a second source with %j %j is refused: %s', async (data, header, expectedMessage) => {
  const first = await app.startDraft();
  const second = await app.actions.edit((await app.startDraft()).id, data, header);
  await expect(app.startInvoice([first.id, second.id])).rejects.toThrow(expectedMessage);
});

test('a markup on lines that a source does not have is no difference', async () => {
  const itemsOnly = await app.startDraft({ itemMarkupPct: 10 });
  const labourOnly = await app.startDraft({
    items: [],
    labour: [{ desc: 'Fitter', hours: 1, rate: 100 }],
    labourMarkupPct: 20,
  });
  const invoice = await app.startInvoice([labourOnly.id, itemsOnly.id]);
  expect(computeTotals(invoice.data).total.toFixed(2)).toBe('1220.00');
});

test('sources with different To contacts give an invoice with none', async () => {
  const first = await app.startDraft();
  const second = await app.actions.edit(
    (await app.startDraft()).id,
    {},
    { to: app.project.contacts[1] },
  );
  expect((await app.startInvoice([first.id, second.id])).to).toBeNull();
});

test('an invoice takes the terms in Settings, and neither a quote’s terms nor its validity', async () => {
  await app.actions.saveCompany({ defaultTerms: 'Net 15' });
  const quote = await app.startDraft({
    kind: 'quote',
    terms: '50% up front',
    validUntil: '2027-04-01',
  });
  expect((await app.startInvoice([quote.id])).data).toMatchObject({
    terms: 'Net 15',
    validUntil: null,
  });
});

test('a deposit that was only requested is not deducted', async () => {
  const quote = await app.startSigned({ kind: 'quote', depositPct: 40 });
  expect(computeTotals((await app.startInvoice([quote.id])).data).balance.toFixed(2)).toBe(
    '1000.00',
  );
});

describe('after its unsigned source takes a new number', () => {
  let source, invoice;

  beforeEach(async () => {
    source = await app.startDraft();
    invoice = await app.startInvoice([source.id]);
  });

  async function changeSourceToQuote() {
    await app.actions.edit(source.id, { kind: 'quote' });
    await app.core.sessions.runInSession(source.id, session =>
      app.services(updateSeriesNumberToken).execute(session),
    );
    await app.core.sessions.saveChanges();
  }

  test('a draft invoice cites that number', async () => {
    await changeSourceToQuote();
    expect(await renderPdfText(app.phone, invoice.id)).toContain('Quote Q-0001');
  });

  test('a signed invoice prints what was signed', async () => {
    await app.actions.sign(invoice.id);
    await changeSourceToQuote();
    expect(await renderPdfText(app.phone, invoice.id)).toContain('Work Order WO-0001');
  });
});

test('separate numbers are offered once', async () => {
  const offerOwnSeries = jest.fn(async () => false);
  const { id } = await app.startDraft();
  await app.startInvoice([id], { offerOwnSeries });
  expect((await app.startInvoice([id], { offerOwnSeries })).number).toBe('WO-0003');
  expect(offerOwnSeries).toHaveBeenCalledTimes(1);
});

test('a new work order starts with the project’s billing details and the markup in Settings', async () => {
  await app.actions.saveCompany({ itemMarkupPct: 15 });
  const project = await app.actions.addProject({
    clientCompany: 'Acme',
    billingAddress: '1 Main St',
    po: '77',
  });
  expect((await app.actions.start('workOrder', {}, project.id)).data).toMatchObject({
    billTo: 'Acme\n1 Main St',
    po: '77',
    itemMarkupPct: 15,
  });
});
