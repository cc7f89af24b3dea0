import { expect } from '../support/app';
import { retryWithWorkingStorage, toggleSwitch } from '../support/switches';
import { callInPage } from './auditScreen';
import { closeSheet, expandDetails, openView, waitForHeading } from './tourSteps';

export async function tourFreshInstall(app, inspect) {
  await expect(app.text(/No forms yet/)).toBeVisible();
  await inspect('Forms, empty');
  await app.tap('Projects', 'tab');
  await inspect('Projects, empty');
  await app.tap('New project');
  await app.fill({ 'Job number': '2614' });
  await app.tap('Save');
  await inspect('project editor, invalid');
  await openView(app, 'Back', 'Discard your changes?');
  await inspect('discard dialog');
  await app.tap('Keep editing');
  await app.fill({ 'Project name': 'Harbour View Community Health Centre, Phase 2 East Wing' });
  await app.tap('Add contact');
  await app.fill({ 'Contact 1 name': 'Dana Whitfield', 'Contact 1 e-mail': 'dana@client.example' });
  await app.tap('Save');
  await openView(app, /^Harbour View/);
  await inspect('project page, empty');
  await app.tap('New form');
  await app.select('Project', 'New project');
  await app.tap('Work Order');
  await inspect('New Form, invalid');
  await app.select('Project', /^Harbour View/);
  await openView(app, 'Work Order');
  await app.tap('Add item');
  await app.fill({ 'Item 1 quantity': '-1' });
  await inspect('Work Order, invalid');
  await toggleSwitch(app, 'failSaves');
  await app.fill({ 'Item 1 quantity': '1' });
  await expect(app.text('Could not save')).toBeVisible();
  await inspect('unsaved banner');
  await retryWithWorkingStorage(app);
  await app.tap('More');
  await openView(app, 'History');
  await inspect('History, empty');
  await app.tap('Back');
  await openView(app, 'E-mail', 'Signature required');
  await inspect('signature dialog');
  await app.tap('Sign now');
  await expect(app.field('Signer name')).toBeVisible();
  await inspect('single pad');
  await app.sign();
  await waitForHeading(app, 'Add your company?');
  await inspect('company dialog');
}

export async function tourErrorStates(app, inspect) {
  await app.newForm('Hazard Assessment');
  await openView(app, 'Pick hazards', 'Common hazards');
  await inspect('hazard list');
  await callInPage(app.page, 'storageFaults', 'damageRecords', 'project/');
  await app.page.reload();
  await app.openForm('HA-0001');
  await expect(app.control('Repair project')).toBeVisible();
  await inspect('failed read');
  await callInPage(app.page, 'storageFaults', 'damageRecords', 'form/');
  await app.page.reload();
  await app.openForm('HA-0001');
  await expect(app.control('Delete form')).toBeVisible();
  await inspect('unreadable form');
}

export async function tourLists(app, inspect) {
  await app.loadSampleData();
  await inspect('Forms');
  await openView(app, 'Form type', 'Filter by type');
  await inspect('type filter');
  await closeSheet(app);
  await app.fill({ 'Search forms': 'boiler' });
  await expect(app.control('Show all forms')).toBeVisible();
  await inspect('Forms, no match');
  await app.tap('New form');
  await expect(app.control('RFI')).toBeVisible();
  await inspect('New Form');
  await app.tap('Project');
  await expect(app.control('New project', 'radio')).toBeVisible();
  await inspect('dropdown');
  await closeSheet(app);
  await app.tap('Back');
  await app.tap('Projects', 'tab');
  await inspect('Projects');
  await openView(app, 'Harbour View Clinic');
  await inspect('project page');
  await app.tap('More');
  await inspect('project menu');
  await app.tap('Edit project');
  await expect(app.field('Project name')).toBeVisible();
  await inspect('project editor');
}

export async function tourSettings(app, inspect) {
  await app.loadSampleData();
  await app.tap('Settings', 'tab');
  await inspect('Settings');
  for (const pageName of ['Company', 'Form numbers', 'PDF and e-mail']) {
    await app.tap(pageName);
    await expect(app.control('Save')).toBeVisible();
    await expandDetails(app);
    await inspect(pageName);
    await app.tap('Back');
  }
  await app.tap('Tax and currency');
  await app.tap('Add a second tax');
  await app.fill({ 'Second tax name': 'PST' });
  await inspect('Tax and currency');
  await app.tap('Save');

  await openView(app, 'Language');
  await inspect('Language');
  await app.tap('Back');

  await app.tap('Crash reports');
  await expect(app.text('No crashes')).toBeVisible();
  await inspect('crash reports, empty');
  await app.page.evaluate(() => dispatchEvent(new ErrorEvent('error', { error: new Error() })));
  await expect(app.byId('crash-report')).toBeVisible();
  await inspect('crash reports');
  await app.tap('Back');

  await openView(app, /^Backup and restore/, 'Backup and restore');
  await inspect('backup');
  const { name, bytes } = await app.download(() => app.tap('Save backup'));
  await expect(app.text(/^Last backup/).last()).toBeVisible();
  await app.upload('Choose a backup', { name, mimeType: 'application/zip', buffer: bytes });
  await waitForHeading(app, 'What will change');
  await inspect('restore summary');
}
