import { screen, waitFor } from '@testing-library/react-native';
import { launchTestApp, renderPdfText } from '../../../../../../test/launchTestApp';
import { renderApp } from '../../../../../../test/renderApp';
import { testLocale } from '../../../../../../test/standIns/testLocale';
import { parseNumber } from '../../../../../domain/services/numbers';

let phone, actions, formId;

beforeEach(async () => {
  ({ phone, actions } = launchTestApp());
  formId = (await actions.start('workOrder', { labour: [{ desc: 'Fitter', hours: 2, rate: 90 }] }))
    .id;
});

async function openEditor() {
  const app = renderApp(phone);
  await app.tap(/WO-0001/);
  await screen.findByTestId('total');
  return app;
}

const expectTotal = total =>
  waitFor(() => expect(screen.getByTestId('total')).toHaveTextContent(total));

test('a draft offers the two taxes that were set after it was started', async () => {
  await actions.saveCompany({
    defaultTaxPct: 5,
    secondTax: { name: 'PST', pct: 7, onLabour: true, taxId: '' },
  });
  const { tap } = await openEditor();
  await expectTotal('$180.00');
  await tap('Use current taxes');
  await expectTotal('$201.60');
});

test('a draft keeps its currency until the user takes the current one', async () => {
  await actions.saveCompany({ currency: '€' });
  const { tap } = await openEditor();
  await expectTotal('$180.00');
  await tap('Use current currency');
  await expectTotal('€180.00');
});

test.each([
  ['1:20', '1:20'],
  ['1/3', '1/3'],
  ['1,5', '1.5'],
])('hours typed as %s show as %s on leaving the field', async (typed, expectedText) => {
  const { fill } = await openEditor();
  await fill('Labour 1 hours', typed);
  expect(screen.getByLabelText('Labour 1 hours')).toHaveDisplayValue(expectedText);
});

test('invalid text counts as the value held at focus, not as a valid fragment', async () => {
  const { user } = await openEditor();
  await user.type(screen.getByLabelText('Labour 1 hours'), '5x');
  await screen.findByText('Not a number');
  await expectTotal('$180.00');
});

test('invalid text is still red on reopening', async () => {
  const { fill, tap } = await openEditor();
  await fill('Labour 1 hours', '2x');
  await tap('Back');
  await tap(/WO-0001/);
  expect(await screen.findByText('Not a number')).toBeOnTheScreen();
  expect(screen.getByLabelText('Labour 1 hours')).toHaveDisplayValue('2x');
});

test('the discount is checked again when a line changes', async () => {
  await actions.edit(formId, { discount: 100 });
  const { fill } = await openEditor();
  await fill('Labour 1 hours', '1');
  expect(await screen.findByText('Cannot be more than the subtotal')).toBeOnTheScreen();
  await expectTotal('$90.00');
});

test('minutes print as typed, beside their exact amount', async () => {
  await actions.edit(formId, {
    labour: [{ desc: 'Fitter', hours: parseNumber('1:20', 'hours', testLocale).value, rate: 90 }],
  });
  expect(await renderPdfText(phone, formId)).toContain('Fitter 1:20 $90.00 $120.00');
});
