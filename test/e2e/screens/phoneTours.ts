import { expect } from '../support/app';
import { chooseFile, eraseEverything, openBackupScreen } from '../support/backups';
import { openView } from './tourSteps';

async function saveBackup(app) {
  await openBackupScreen(app);
  const download = await app.download(() => app.tap('Save backup'));
  await expect(app.text(/^Backed up/)).toBeVisible();
  await app.tap('Back');
  return download;
}

async function makeChanges(app, text) {
  await app.setCompany({ 'Company name': `${text} Mechanical` });
  await app.openForm('WO-0001');
  await app.fill({ 'Job description': `${text} wing ductwork` });
  await app.tap('Back');
  await app.newForm('RFI');
  await app.tap('Back');
}

export async function tourSeveralPhones(app, inspect) {
  await app.newForm('Work Order');
  await app.tap('Back');
  const commonBackup = await saveBackup(app);
  await makeChanges(app, 'North');
  const otherBackup = await saveBackup(app);

  await eraseEverything(app);
  await chooseFile(app, 'Choose a backup', commonBackup);
  await app.tap('Restore');
  await expect(app.text('Choose one')).toBeVisible();
  await app.tap('It joins that phone', 'radio');
  await app.tap('Restore');
  await inspect('join, invalid');
  await app.tap('It replaces that phone', 'radio');
  await inspect('replace');
  await app.tap('Restore');
  await app.tap('Show forms');
  await makeChanges(app, 'South');

  await chooseFile(app, 'Choose a backup', otherBackup);
  await inspect('restore summary with decisions');
  await app.tap('Restore');
  await app.tap('Done');
  await app.tap('One project', 'radio');
  await inspect('backup of one project');
  await openView(app, 'Set up another phone');
  await inspect('setup file');
  await app.tap('Back');
  await openView(app, 'This phone');
  await inspect('this phone');
  await app.tap('Back');
  await app.tap('Back');
  await app.tap('Forms', 'tab');
  await inspect('marked forms');
  await app.openForm('WO-0001');
  await expect(app.control('Keep this one')).toBeVisible();
  await inspect('form changed on two phones');
}
