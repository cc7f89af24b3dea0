import { openEditor, openView, waitForPdfPage } from './tourSteps';

export async function tourSiteReports(app, inspect) {
  await app.loadSampleData();
  await openEditor(app, 'CL-0001');
  await openView(app, 'Choose a checklist');
  await inspect('checklist chooser');
  await app.tap('Close');
  await app.tap('Back');

  await app.tap('Settings', 'tab');
  await openView(app, 'Checklists');
  await inspect('Checklists');
  await openView(app, 'Service van', 'Your checklist');
  await inspect('checklist editor');
  await app.tap('Back');
  await app.tap('Back');

  await app.tap('Forms', 'tab');
  await openEditor(app, 'DR-0001');
  await openView(app, 'Weekly hours');
  await inspect('Weekly hours');
  await app.tap('Back');
  await app.tap('Back');

  await openEditor(app, 'TR-0001');
  await app.tap('More');
  await openView(app, 'History');
  await app.page.getByRole('button').filter({ hasText: '@' }).click();
  await waitForPdfPage(app);
  await openView(app, '1 attached file', 'Attached files');
  await inspect('files of a sent copy');
}
