import { expect, test } from './support/app';

/** The checkbox is in the development panel, which a phone-sized window hides. */
const toggleFailSaves = app => app.page.locator('#failSaves').dispatchEvent('click');

test('edits that could not be saved outlive the editor, and Retry stores them', async ({ app }) => {
  await app.newForm('Work Order');
  await toggleFailSaves(app);
  await app.fill({ 'Job description': 'Replace fan motor' });
  await expect(app.text('Could not save')).toBeVisible();
  await app.tap('Back');
  await expect(app.byId('form-row')).not.toContainText('Replace fan motor');

  await toggleFailSaves(app);
  await app.tap('Retry');

  await expect(app.text('Could not save')).toBeHidden();
  await app.page.reload();
  await expect(app.byId('form-row')).toContainText('Replace fan motor');
});
