import { expect, test } from './support/app';
import { retryWithWorkingStorage, toggleSwitch } from './support/switches';

test('edits that could not be saved outlive the editor, and Retry stores them', async ({ app }) => {
  await app.newForm('Work Order');
  await toggleSwitch(app, 'failSaves');
  await app.fill({ 'Job description': 'Replace fan motor' });
  await expect(app.text('Could not save')).toBeVisible();
  await app.tap('Back');
  await expect(app.byId('form-row')).not.toContainText('Replace fan motor');

  await retryWithWorkingStorage(app);

  await expect(app.text('Could not save')).toBeHidden();
  await app.page.reload();
  await expect(app.byId('form-row')).toContainText('Replace fan motor');
});
