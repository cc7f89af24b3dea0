import { expandDetails } from './support/steps';
import { expect, test } from './support/test';

test('every row of Settings opens and closes', async ({ app }) => {
  await app.tap('Settings', 'tab');
  const rowNames = app.listNames('button');
  expect(rowNames).toContain('Company');

  for (const rowName of rowNames) {
    await app.tap(rowName, 'button');
    expect(app.hasElement('Settings', 'tab'), rowName).toBe(false);
    await expandDetails(app);
    await (app.isModalOpen ? app.dismissModal() : app.tap('Back'));
  }
});

test('the company and its logo survive a restart', async ({ app, relaunch }) => {
  await app.tap('Settings', 'tab');
  await app.tap('Company');
  await app.fill({ 'Company name': 'Northline Mechanical' });
  await app.tap('Choose logo');
  await app.tap('Save');

  const restarted = await relaunch(app);
  await restarted.tap('Settings', 'tab');
  await restarted.tap('Company');
  expect(restarted.getValue('Company name')).toBe('Northline Mechanical');
  expect(restarted.listNames('button')).toContain('Change logo');
  expect(restarted.hasElement(/is missing$/)).toBe(false);
});
