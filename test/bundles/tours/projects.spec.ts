import { addProject, createForm } from './support/steps';
import { expect, test } from './support/test';

test('a project that has a form cannot be deleted', async ({ app }) => {
  await addProject(app);
  await createForm(app, 'RFI');
  await app.fill({ Subject: 'Duct clash' });
  await app.tap('Back');
  await app.tap('Projects', 'tab');
  await app.tap(/^Harbour View/);
  await app.tap('More');
  await app.tap('Delete');

  expect(app.getScreenText()).toMatch(/Move or delete this project.s forms first\./);
});

test('an invalid contact’s error leaves with its row', async ({ app }) => {
  const countErrors = () => app.listNames('alert').length;
  await app.tap('Projects', 'tab');
  await app.tap('New project');
  await app.fill({ 'Project name': 'Harbour View' });
  await app.tap('Add contact');
  await app.fill({ 'Contact 1 name': 'Dana Whitfield', 'Contact 1 e-mail': 'dana@' });
  await app.tap('Add contact');
  await app.fill({ 'Contact 2 name': 'Raj Patel', 'Contact 2 e-mail': 'raj@builder.example' });
  expect(countErrors()).toBe(1);

  await app.tap('Remove contact 1');
  await app.tap('Remove');

  expect(countErrors()).toBe(0);
});

test('Back saves the removal of a contact', async ({ app }) => {
  const editProject = async () => {
    await app.tap('More');
    await app.tap('Edit project');
  };
  await addProject(app);
  await app.tap('Projects', 'tab');
  await app.tap(/^Harbour View/);
  await editProject();
  await app.tap('Remove contact 2');
  await app.tap('Remove');
  await app.tap('Back');
  await editProject();

  expect(app.hasElement('Contact 2 name', 'textbox')).toBe(false);
});
