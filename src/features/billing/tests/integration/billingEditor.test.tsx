import { screen, waitFor } from '@testing-library/react-native';
import { pressFormRow, renderApp } from '../../../../../test/renderApp';
import { launchBillingApp } from '../launchBillingApp';

let app;

beforeEach(async () => {
  app = await launchBillingApp();
});

async function openEditor(number) {
  const driver = renderApp(app.phone);
  await pressFormRow(await screen.findByText(number));
  await screen.findByTestId('total');
  return driver;
}

const expectText = (testId, text) =>
  waitFor(() => expect(screen.getByTestId(testId)).toHaveTextContent(text));

test('a new work order shows no billing field', async () => {
  await app.startDraft();
  await openEditor('WO-0001');
  expect(screen.queryAllByText(/markup|credit|no tax|balance|payment/i)).toEqual([]);
});

test('markup, "No tax" and a credit are behind "More details"', async () => {
  await app.startDraft({ taxPct: 13 });
  const { tap, fill } = await openEditor('WO-0001');
  await tap('More details');
  await fill('Item markup %', '10');
  await tap('Item 1 no tax', 'checkbox');
  await tap('Add credit');
  await fill('Credit 1 amount', '150');
  await expectText('total', '$950.00');
});

test('undoing an invoice’s Void asks if its work has been billed again', async () => {
  const source = await app.startSigned();
  const invoice = await app.startInvoice([source.id]);
  await app.actions.edit(invoice.id, {}, { voidedOn: '2027-03-10' });
  const replacement = await app.startInvoice([source.id]);
  const { tap } = await openEditor(invoice.number);
  await tap('Undo void');
  await screen.findByText(`Work on this invoice is also billed on ${replacement.number}.`);
  await tap('Cancel');
  expect((await app.core.formStore.get(invoice.id)).voidedOn).toBe('2027-03-10');
});

test('with separate series, a change of kind renumbers a draft', async () => {
  await app.actions.saveCompany({ hasOwnSeries: true });
  await app.startDraft();
  const { tap } = await openEditor('WO-0001');
  await tap('Quote', 'radio');
  await expectText('form-number', 'Q-0001');
});

test('a draft that was shared keeps its number when its kind changes', async () => {
  await app.actions.saveCompany({ hasOwnSeries: true });
  await app.actions.share((await app.startDraft()).id);
  const { tap } = await openEditor('WO-0001');
  await tap('Quote', 'radio');
  await expectText('form-number', 'WO-0001 Rev 1');
});

test.each([
  ['-5', 'Cannot be negative'],
  ['0', 'Must be over 0'],
  ['1.005', 'Use at most two decimals'],
])('a payment of %s is refused: %s', async (amount, expectedMessage) => {
  await app.startDraft();
  const { tap, fill } = await openEditor('WO-0001');
  await tap('More');
  await tap('Record payment');
  await fill('Payment amount', amount);
  await tap('Save');
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.queryByTestId('balance', { includeHiddenElements: true })).toBeNull();
});

test('removing a payment restores the balance', async () => {
  await app.addPayment((await app.startSent({ kind: 'invoice' })).id, 400);
  const { tap } = await openEditor('WO-0001');
  await tap('Remove the payment of $400.00');
  await tap('Remove');
  await expectText('balance', '$1,000.00');
});

test('the pad and Read show no price of a ticket whose prices are shown', async () => {
  await app.startDraft({ kind: 'ticket', showPrices: true });
  const { tap } = await openEditor('WO-0001');
  await tap('Signatures');
  await screen.findByText(/hours and quantities only/);
  expect(screen.queryAllByText(/\$/)).toEqual([]);
  await tap('Read');
  await screen.findByText(/Damper/);
  expect(screen.queryAllByText(/\$/)).toEqual([]);
});

describe('an invoiced quote with a deposit', () => {
  beforeEach(async () => {
    const { id } = await app.startSigned({ kind: 'quote' });
    await app.addPayment(id, 400);
    await app.startInvoice([id]);
  });

  test('names its invoice, and asks before it is billed again', async () => {
    const { tap } = await openEditor('WO-0001');
    await screen.findByText('Invoiced as INV-0001');
    await tap('More');
    await tap('Create invoice');
    expect(await screen.findByText('Invoice WO-0001 again?')).toBeOnTheScreen();
  });

  test('takes the deposit back when its invoice is deleted', async () => {
    const { tap } = await openEditor('INV-0001');
    await tap('More');
    await tap('Delete');
    await screen.findByText('Delete INV-0001?');
    await tap('Delete');
    await tap('Move to WO-0001');
    await pressFormRow(await screen.findByText('Accepted'));
    await expectText('balance', '$600.00');
  });
});
