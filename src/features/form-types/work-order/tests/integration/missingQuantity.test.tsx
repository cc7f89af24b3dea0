import { screen } from '@testing-library/react-native';
import { launchTestApp } from '../../../../../../test/launchTestApp';
import { pressFormRow, renderApp } from '../../../../../../test/renderApp';

async function openWorkOrder(qty) {
  const { phone, actions } = launchTestApp();
  await actions.start('workOrder', { items: [{ desc: 'Motor', qty, unit: 'ea', rate: 486 }] });
  const app = renderApp(phone);
  await pressFormRow(await screen.findByTestId('form-row'));
  return app;
}

test('a line with only a rate prompts for its quantity', async () => {
  await openWorkOrder(null);

  expect(await screen.findByText('Needs a quantity')).toBeOnTheScreen();
});

test('e-mail lists a missing quantity inside "Signature required"', async () => {
  const { tap } = await openWorkOrder(null);
  await tap('E-mail');
  await screen.findByText('Signature required');
  expect(screen.getByText(/^Item 1 has no quantity/)).toBeOnTheScreen();
});

test('Signatures names a missing quantity before the pad opens', async () => {
  const { tap } = await openWorkOrder(null);
  await tap('Signatures');
  expect(await screen.findByText(/^Item 1 has no quantity/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Signer name')).toBeNull();
});

test('"Sign anyway" opens the pad', async () => {
  const { tap } = await openWorkOrder(null);
  await tap('Signatures');
  await tap('Sign anyway');
  expect(await screen.findByLabelText('Signer name')).toBeOnTheScreen();
});

test('e-mail does not report a quantity of zero', async () => {
  const { tap } = await openWorkOrder(0);

  await tap('E-mail');

  await screen.findByText('Signature required');
  expect(screen.queryByText(/has no quantity/)).toBeNull();
});
