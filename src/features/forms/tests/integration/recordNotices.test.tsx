import { screen, waitFor } from '@testing-library/react-native';
import { launchTestApp } from '../../../../../test/launchTestApp';
import { renderApp } from '../../../../../test/renderApp';
import { moveFormToken } from '../../application/MoveFormUseCase';

let phone, services, actions, formId;

beforeEach(async () => {
  ({ phone, services, actions } = launchTestApp());
  await actions.saveCompany({ name: 'Northline' });
  formId = (await actions.start('workOrder', { jobDesc: 'Service' })).id;
  await actions.sign(formId);
});

async function openEditor(...buttonNames) {
  const app = renderApp(phone);
  await app.tap(/WO-0001/);
  await screen.findByLabelText('Signature of Dana Whitfield');
  for (const name of buttonNames) {
    await app.tap(name);
  }
  return app;
}

const waitForRemoval = text => waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

test('"Update details" is not offered while the details are current', async () => {
  await openEditor();
  expect(screen.queryByText('Update details')).toBeNull();
});

test('"Update details" takes a newer letterhead and keeps the form Signed', async () => {
  await actions.saveCompany({ name: 'Southline' });
  await openEditor('Update details');
  await waitForRemoval('Update details');
  expect(screen.getByTestId('form-status')).toHaveTextContent('Signed');
});

test('a moved form says which project it still prints', async () => {
  await services(moveFormToken).execute(formId, (await actions.addProject({ name: 'Depot' })).id);
  await openEditor();
  expect(screen.getByText('This form still prints the project Harbour View.')).toBeOnTheScreen();
});

test('the confirmation of Delete leads with Void', async () => {
  await openEditor('More', 'Delete');
  await screen.findByText('Delete WO-0001?');
  expect(screen.getAllByRole('button', { name: /^(Void|Delete)$/ })[0]).toHaveTextContent('Void');
});

test.each(['Void', 'Delete'])(
  'confirming %s with Void keeps the form, marked VOID',
  async menuItem => {
    await openEditor('More', menuItem, 'Void');
    expect(await screen.findByText(/^VOID since/)).toBeOnTheScreen();
  },
);

test('"Undo void" removes the mark', async () => {
  await actions.setVoid(formId);
  await openEditor('Undo void');
  await waitForRemoval(/^VOID/);
  expect(screen.getByTestId('form-status')).toHaveTextContent('Signed');
});
