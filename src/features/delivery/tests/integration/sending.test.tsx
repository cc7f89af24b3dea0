import { screen, waitFor } from '@testing-library/react-native';
import { launchTestApp } from '../../../../../test/launchTestApp';
import { completeSceneLayout, pressFormRow, renderApp } from '../../../../../test/renderApp';
import { jpegBytes } from '../../../../../test/standIns/scenePainter';

async function openTransmittal({ companyName = 'Northline', prepareForm = async () => {} } = {}) {
  const { phone, actions } = launchTestApp();
  await actions.saveCompany({ name: companyName });
  const project = await actions.addProject();
  const { id } = await actions.start('transmittal', { remarks: 'By hand' }, project.id);
  await actions.edit(id, {}, { to: project.contacts[0] });
  await prepareForm(actions, id);
  const app = renderApp(phone);
  await pressFormRow(await screen.findByTestId('form-row'));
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
  await openTransmittal();
  await waitForStatus('Draft');
  expect(screen.queryByRole('button', { name: 'Mark as sent' })).toBeNull();
});

test('"Mark as sent" marks a shared form as sent', async () => {
  const { phone, tap } = await openTransmittal();
  await tap('More');
  await tap('Share');
  await completeSceneLayout();
  await waitFor(() => expect(phone.shared).toMatchObject([{ isMailFallback: false }]));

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
  const { phone, tap } = await openTransmittal({ companyName: '' });
  await tap('E-mail');
  await screen.findByText('Add your company?');
  await tap('Not now');
  await completeSceneLayout();
  await waitForStatus('Sent');

  await tap('E-mail');

  await waitFor(() => expect(phone.mailed).toHaveLength(2));
});

test('a pending copy has its banner after a restart, until "Not sent"', async () => {
  const { tap } = await openTransmittal({ prepareForm: (actions, id) => actions.share(id) });
  await screen.findByText('Did TR-0001 go out?');
  await tap('Not sent');
  await waitFor(() => expect(screen.queryAllByText('Did TR-0001 go out?').length).toBe(0));
  await waitForStatus('Draft');
});

test('an addition to a sent form says that this copy has not gone out', async () => {
  await openTransmittal({
    async prepareForm(actions, id) {
      await actions.send(id);
      await actions.sign(id);
    },
  });
  expect(await screen.findByText(/This copy has not gone out/)).toBeOnTheScreen();
});

test('a sent form that was edited, changed back and shared can be marked as sent', async () => {
  const { tap } = await openTransmittal({
    async prepareForm(actions, id) {
      await actions.send(id);
      await actions.edit(id, { remarks: 'By courier' });
      await actions.edit(id, { remarks: 'By hand' });
      await actions.share(id);
    },
  });
  await tap('Mark as sent');
  await waitForStatus('Sent');
});

describe('the recipient sheet of a form with no To', () => {
  let app;

  beforeEach(async () => {
    app = await openTransmittal({
      async prepareForm(actions, id) {
        await actions.edit(id, {}, { to: null });
        await actions.send(id, {
          chooseRecipients: async ({ project }) => ({
            contactIds: [project.contacts[1].id],
            isStanding: false,
          }),
        });
        await actions.edit(id, {}, { to: null });
      },
    });
    await app.tap('E-mail');
    await screen.findByText('Who gets this e-mail?');
  });

  test('offers the last choice first', () => {
    expect(screen.getAllByText(/@/)[0]).toHaveTextContent(/omar@consult\.example/);
  });

  test('starts with nobody ticked, and no standing choice', () => {
    expect(screen.getByText('Use for every Transmittal on this project')).toBeOnTheScreen();
    expect(screen.queryAllByRole('checkbox', { checked: true }).length).toBe(0);
  });

  test('e-mails only the person who is ticked', async () => {
    await app.user.press(screen.getByText(/dana@client\.example/));
    await app.tap('Continue');
    await completeSceneLayout();
    await waitForStatus('Sent');
    expect(app.phone.mailed[1].to).toEqual(['dana@client.example']);
  });
});
