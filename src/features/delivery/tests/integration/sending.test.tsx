import { screen, waitFor } from '@testing-library/react-native';
import { launchTestApp } from '../../../../../test/launchTestApp';
import { completeSceneLayout, renderApp } from '../../../../../test/renderApp';
import { jpegBytes } from '../../../../../test/standIns/scenePainter';

async function openTransmittal(companyName = 'Northline') {
  const { phone, services, actions } = launchTestApp();
  await services('settings').company({ name: companyName });
  await actions.start('transmittal');
  const app = renderApp(phone);
  await app.user.press(await screen.findByTestId('form-row'));
  return app;
}

const waitForStatus = status =>
  waitFor(() => expect(screen.getByTestId('form-status')).toHaveTextContent(status));

test('without a mail account, the app explains and opens the share sheet', async () => {
  const { phone, tap } = await openTransmittal();
  phone.mailResult = 'unavailable';

  await tap('E-mail');
  await completeSceneLayout();
  await screen.findByText('No mail account on this device. Use Share instead.');
  await tap('Share');

  await waitFor(() =>
    expect(phone.shared).toMatchObject([{ name: 'TR-0001.pdf', isMailFallback: true }]),
  );
  await waitForStatus('Draft');
});

test('"Mark as sent" is not offered before the form is shared', async () => {
  const { tap } = await openTransmittal();

  await tap('More');

  expect(screen.getByRole('button', { name: 'Share' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Mark as sent' })).toBeNull();
});

test('"Mark as sent" marks a shared form as sent', async () => {
  const { phone, tap } = await openTransmittal();
  await tap('More');
  await tap('Share');
  await completeSceneLayout();
  await waitFor(() => expect(phone.shared).toMatchObject([{ isMailFallback: false }]));

  await tap('More');
  await tap('Mark as sent');

  await waitForStatus('Sent');
});

test('a PDF over 20 MB reaches the composer only after "Send anyway"', async () => {
  const { phone, tap } = await openTransmittal();
  phone.ports.viewCapture.capture = async () => {
    await phone.files.writeBytes('tmp/large.jpg', jpegBytes(1700, 2200, Buffer.alloc(20_100_000)));
    return 'tmp/large.jpg';
  };

  await tap('E-mail');
  await completeSceneLayout();
  await screen.findByText(/It is 20\.1 MB/);
  expect(phone.mailed.length).toBe(0);
  await tap('Send anyway');

  await waitForStatus('Sent');
});

test('retrying a failed save after sending does not reopen the composer', async () => {
  const { phone, tap } = await openTransmittal();
  phone.beforeWrite = () => {
    if (phone.mailed.length > 0) {
      throw new Error('ENOSPC');
    }
  };
  await tap('E-mail');
  await completeSceneLayout();
  await screen.findByText('Could not save');

  phone.beforeWrite = () => {};
  await tap('Retry');

  await waitForStatus('Sent');
  expect(phone.mailed).toHaveLength(1);
});

test('the company prompt appears on the first send only', async () => {
  const { phone, tap } = await openTransmittal('');
  await tap('E-mail');
  await screen.findByText('Add your company?');
  await tap('Not now');
  await completeSceneLayout();
  await waitForStatus('Sent');

  await tap('E-mail');

  await waitFor(() => expect(phone.mailed).toHaveLength(2));
});
