import { screen, waitFor } from '@testing-library/react-native';
import { launchTestApp } from '../../../../../test/launchTestApp';
import { renderApp } from '../../../../../test/renderApp';

let phone, actions, project;

beforeEach(async () => {
  ({ phone, actions } = launchTestApp());
  project = await actions.addProject();
  for (const [index, subject] of ['Duct clash', 'Beam height'].entries()) {
    const { id } = await actions.start('rfi', { subject, question: 'Why?' }, project.id);
    await actions.edit(id, {}, { to: project.contacts[index] });
    // The stored copy spares the mounted app a page capture.
    await actions.share(id);
  }
});

async function selectAllForms() {
  const app = renderApp(phone);
  await app.user.longPress(await screen.findByText('Duct clash'));
  await app.tap('Select all');
  return app;
}

test('selected forms with different recipients go in separate e-mails', async () => {
  const { tap } = await selectAllForms();
  await tap('E-mail');
  await screen.findByRole('button', { name: 'New form' });
  expect(phone.mailed.map(({ to, attachmentName }) => [...to, attachmentName])).toEqual([
    ['dana@client.example', 'RFI-0001.pdf'],
    ['omar@consult.example', 'RFI-0002.pdf'],
  ]);
});

test('a cancelled composer keeps the selection', async () => {
  phone.mailResult = 'cancelled';
  const { tap } = await selectAllForms();
  await tap('E-mail');
  await waitFor(() => expect(phone.mailed).toHaveLength(1));
  await tap(/Beam height/, 'checkbox');
  expect(screen.getByText('1 selected')).toBeOnTheScreen();
});

test('"Select all" leaves out an Incident Report', async () => {
  await actions.start('incident', {}, project.id);
  await selectAllForms();
  expect(screen.getAllByTestId('form-row')).toHaveLength(3);
  expect(screen.getByText('2 selected')).toBeOnTheScreen();
});
