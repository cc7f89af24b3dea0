import { renderPdfText } from '../../../../../test/launchTestApp';
import { testLocale } from '../../../../../test/standIns/testLocale';
import { listReviewItems } from '../../../../domain/services/review';
import { shareRegisterToken } from '../../../projects/application/ShareRegisterUseCase';
import { launchBillingApp } from '../launchBillingApp';

const buildLines = (itemRate, labourRate) => ({
  items: [{ desc: 'Damper', qty: 2, unit: 'ea', rate: itemRate }],
  labour: [{ desc: 'Fitter', hours: 6, rate: labourRate }],
});
const prices = {
  items: [{ desc: 'Damper', qty: 2, unit: 'ea', rate: 420, isUntaxed: true }],
  labour: buildLines(null, 96).labour,
  itemMarkupPct: 15,
  labourMarkupPct: 10,
  discount: 25,
  credits: [{ desc: 'Returned grille', amount: 40 }],
  taxPct: 8.5,
};
const pricePattern = /\$|420|96|markup|tax|discount|grille|total/i;

let app, ticket;

beforeEach(async () => {
  app = await launchBillingApp();
  ticket = await app.startSigned({ kind: 'ticket', ...buildLines(null, null) });
});

test('the PDF says that the signature covers quantities only', async () => {
  expect(await renderPdfText(app.phone, ticket.id)).toContain('hours and quantities only');
});

test.each(Object.entries({ ...prices, showPrices: true }))(
  'changing %s keeps the signature',
  async (name, value) => {
    expect((await app.actions.edit(ticket.id, { [name]: value })).signatures).toEqual(
      ticket.signatures,
    );
  },
);

test.each([
  ['hours', { labour: [{ desc: 'Fitter', hours: 7, rate: null }] }],
  ['who directed the work', { directedBy: 'Raj' }],
  ['the kind', { kind: 'workOrder' }],
])('changing %s clears the signature', async (_subject, change) => {
  expect((await app.actions.edit(ticket.id, change)).signatures).toEqual([]);
});

test('changing a rate on a work order clears the signature', async () => {
  const workOrder = await app.startSigned(buildLines(1, 1));
  expect((await app.actions.edit(workOrder.id, buildLines(2, 1))).signatures).toEqual([]);
});

test('a ticket needs a signature even if quotes and invoices do not', async () => {
  await app.actions.saveCompany({ pricesNeedSignature: false });
  await app.actions.send((await app.startDraft({ kind: 'ticket' })).id);
  expect(app.phone.mailed).toEqual([]);
});

test('the review names a missing quantity and no missing rate', async () => {
  await app.actions.edit(ticket.id, { labour: [{ desc: 'Fitter', hours: null, rate: 96 }] });
  const items = listReviewItems(await app.core.sessions.readForm(ticket.id));
  expect(items.map(({ message }) => testLocale.t(message))).toEqual(['Labour 1 has no hours.']);
});

describe('hidden prices and payments', () => {
  beforeEach(async () => {
    await app.actions.edit(ticket.id, prices);
    await app.addPayment(ticket.id, 420);
  });

  test('are not in the PDF', async () => {
    expect(await renderPdfText(app.phone, ticket.id)).not.toMatch(pricePattern);
  });

  test('are not in the e-mail', async () => {
    await app.actions.send(ticket.id);
    expect(app.phone.mailed[0].body).not.toMatch(pricePattern);
  });

  test('are not in the register', async () => {
    await app.services(shareRegisterToken).execute(app.project.id);
    const [, ticketRow] = Buffer.from(app.phone.shared[0].bytes).toString().split('\r\n');
    expect(ticketRow).toContain('WO-0001');
    expect(ticketRow).not.toMatch(pricePattern);
  });

  test('are not in the PDF that an invoice attaches', async () => {
    app.phone.painted.length = 0;
    await app.startInvoice([ticket.id]);
    const text = app.phone.painted
      .flatMap(({ labels }) => labels.map(label => label.text))
      .join(' ');
    expect(text).toContain('Damper');
    expect(text).not.toMatch(pricePattern);
  });
});

describe('a sent ticket', () => {
  beforeEach(async () => {
    await app.actions.send(ticket.id);
    await app.addPayment(ticket.id, 100);
  });

  test('stays Sent under its revision when it is priced', async () => {
    expect(await app.actions.edit(ticket.id, prices)).toMatchObject({
      status: 'sent',
      revision: 0,
      versions: [],
    });
  });

  test('goes out as its stored copy after it is priced', async () => {
    await app.actions.edit(ticket.id, prices);
    expect((await app.actions.send(ticket.id)).sentCopies).toHaveLength(1);
  });

  test('takes the next revision when its prices are shown', async () => {
    expect(await app.actions.edit(ticket.id, { showPrices: true })).toMatchObject({
      status: 'signed',
      revision: 1,
    });
  });
});

test('shown prices print under a note that they were not signed', async () => {
  await app.actions.edit(ticket.id, { ...buildLines(420, 96), showPrices: true });
  expect(await renderPdfText(app.phone, ticket.id)).toMatch(
    /not part of what was signed.*Total \$1,416\.00/,
  );
});
