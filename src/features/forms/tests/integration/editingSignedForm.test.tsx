import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchTestApp } from '../../../../../test/launchTestApp';
import { pressFormRow, renderApp } from '../../../../../test/renderApp';

let app, signedForm;

const readStoredForm = () => launchTestApp(app.phone).core.formStore.get(signedForm.id);

beforeEach(async () => {
  const { phone, actions } = launchTestApp();
  const form = await actions.start('workOrder', { labour: [{ desc: '', hours: 3, rate: 40 }] });
  signedForm = await actions.sign(form.id);
  app = renderApp(phone);
  await pressFormRow(await screen.findByTestId('form-row'));
  fireEvent.changeText(await screen.findByLabelText('Labour 1 hours'), '8');
  await screen.findByText('This form has been signed');
});

test('"Edit anyway" saves the change as a draft with no signature', async () => {
  await app.tap('Edit anyway');

  await waitFor(() => expect(screen.getByTestId('form-status')).toHaveTextContent('Draft'));
  await waitFor(async () =>
    expect(await readStoredForm()).toMatchObject({
      signatures: [],
      data: { labour: [{ hours: 8 }] },
    }),
  );
});

test('"Cancel" leaves the field and the record unchanged', async () => {
  await app.tap('Cancel');

  await waitFor(() => expect(screen.getByLabelText('Labour 1 hours')).toHaveDisplayValue('3'));
  expect(await readStoredForm()).toEqual(signedForm);
});
