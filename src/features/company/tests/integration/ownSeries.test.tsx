import { screen } from '@testing-library/react-native';
import { createBillingActions } from '../../../../../test/billingActions';
import { launchTestApp } from '../../../../../test/launchTestApp';
import { renderApp } from '../../../../../test/renderApp';

test('the invoice series can be turned on and continued from a paper pad in one visit', async () => {
  const { phone, tap, fill } = renderApp();
  await tap('Settings', 'tab');
  await tap('Form numbers');
  await tap('Number quotes and invoices separately', 'checkbox');
  await fill('Invoice next number', '2041');
  await tap('Save');
  await screen.findByText(/Q- INV-/);

  const { actions, services } = launchTestApp(phone);
  const { id } = await actions.start('workOrder');
  expect((await createBillingActions(services).startInvoice([id])).number).toBe('INV-2041');
});
