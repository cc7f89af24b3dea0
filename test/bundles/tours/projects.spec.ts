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
