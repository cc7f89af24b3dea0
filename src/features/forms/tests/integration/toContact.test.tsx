import { screen } from '@testing-library/react-native';
import { launchTestApp, renderPdfText } from '../../../../../test/launchTestApp';
import { renderApp } from '../../../../../test/renderApp';
import { saveProjectToken } from '../../../projects/application/SaveProjectUseCase';
import { moveFormToken } from '../../application/MoveFormUseCase';

let phone, services, actions, project, form;

beforeEach(async () => {
  ({ phone, services, actions } = launchTestApp());
  project = await actions.addProject();
  const { id } = await actions.start('workOrder', { jobDesc: 'Service' }, project.id);
  form = await actions.edit(id, {}, { to: project.contacts[0] });
});

const saveContacts = contacts => services(saveProjectToken).change(project.id, { contacts });
const renameContact = name => saveContacts([{ ...project.contacts[0], name }]);

test('a draft prints the current name of its To', async () => {
  await renameContact('Dana Whitford');
  expect(await renderPdfText(phone, form.id)).toContain('Dana Whitford');
});

test('signing freezes the current name of the To', async () => {
  await renameContact('Dana Whitford');
  await actions.sign(form.id, 'Omar Haddad');
  await renameContact('Lee Park');
  expect(await renderPdfText(phone, form.id)).toContain('Dana Whitford');
});

test('a draft still prints a To who was removed from the project', async () => {
  await saveContacts([]);
  expect(await renderPdfText(phone, form.id)).toContain('Dana Whitfield');
});

test('the signature pad starts with the current name of the To', async () => {
  await renameContact('Dana Whitford');
  const { tap } = renderApp(phone);
  await tap(/WO-0001/);
  await tap('Signatures');
  expect(await screen.findByLabelText('Signer name')).toHaveDisplayValue('Dana Whitford');
});

test('text typed for a new contact is not stored on the form', async () => {
  const { tap, fill } = renderApp(phone);
  await tap(/WO-0001/);
  await tap('Add contact');
  await fill('Contact phone', '604-555-0199');
  await tap('Close');
  await fill('Job description', 'Replace belts');
  await tap('Back');
  await screen.findByText('Replace belts');
  expect(phone.values.get(`form/${form.id}`)).not.toContain('604-555-0199');
});

describe('a form that was signed with no To, and then given one', () => {
  const selectTo = index => actions.edit(form.id, {}, { to: project.contacts[index] });

  beforeEach(async () => {
    await actions.edit(form.id, {}, { to: null });
    await actions.sign(form.id, 'Lee Park');
    await selectTo(0);
  });

  test('prints that To with the signature', async () => {
    expect(await renderPdfText(phone, form.id)).toMatch(/Dana Whitfield.*Lee Park/);
  });

  test('treats a different To as a change of content', async () => {
    expect(await selectTo(1)).toMatchObject({ status: 'draft', signatures: [] });
  });
});

describe('a signed form that was moved to another project', () => {
  beforeEach(async () => {
    await actions.sign(form.id, 'Lee Park');
    const destination = await actions.addProject({ name: 'Mill Road', contacts: [] });
    await services(moveFormToken).execute(form.id, destination.id);
  });

  test('still prints the To that was signed', async () => {
    expect(await renderPdfText(phone, form.id)).toContain('Dana Whitfield');
  });

  test('prints no contact of the previous project once it is a draft again', async () => {
    await actions.edit(form.id, { jobDesc: 'Replace fan motor' });
    expect(await renderPdfText(phone, form.id)).not.toContain('Dana Whitfield');
  });
});
