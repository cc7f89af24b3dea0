import { screen } from '@testing-library/react-native';
import { launchTestApp } from '../../../../../../test/launchTestApp';
import { renderApp } from '../../../../../../test/renderApp';

async function openWorkOrder(qty) {
  const { phone, actions } = launchTestApp();
  await actions.start('workOrder', { items: [{ desc: 'Motor', qty, unit: 'ea', rate: 486 }] });
  const app = renderApp(phone);
  await app.user.press(await screen.findByTestId('form-row'));
  return app;
}

test('a line with only a rate prompts for its quantity', async () => {
  await openWorkOrder(null);

  expect(await screen.findByText('Needs a quantity')).toBeOnTheScreen();
});

test('e-mail reports a missing quantity before it asks for a signature', async () => {
  const { tap } = await openWorkOrder(null);

  await tap('E-mail');

  expect(await screen.findByText(/^Item 1 has no quantity\./)).toBeOnTheScreen();
});

test('e-mail does not report a quantity of zero', async () => {
  const { tap } = await openWorkOrder(0);

  await tap('E-mail');

  expect(await screen.findByText('Signature required')).toBeOnTheScreen();
});
