import type { AppDriver } from '../driver/AppDriver';
import { createForm, setCompany, signPad } from './support/steps';
import { expect, test } from './support/test';

async function createWorkOrder(app: AppDriver, quantity = '2'): Promise<void> {
  await setCompany(app);
  await createForm(app, 'Work Order');
  await app.tap('Add item');
  await app.fill({
    'Item 1 description': 'Belt',
    'Item 1 quantity': quantity,
    'Item 1 rate': '100',
  });
}

async function createSignedWorkOrder(app: AppDriver): Promise<void> {
  await createWorkOrder(app);
  await app.tap('Signatures');
  await signPad(app);
}

async function tapMenuItem(app: AppDriver, name: string): Promise<void> {
  await app.tap('More');
  await app.tap(name);
}

test('the review names a line with no quantity before signing and before sending', async ({
  app,
}) => {
  await createWorkOrder(app, '');

  await app.tap('Signatures');
  expect(app.getScreenText()).toMatch(/Before you sign.*Item 1 has no quantity/s);
  await app.tap('Cancel');
  await app.tap('E-mail');
  expect(app.getScreenText()).toMatch(/Signature required.*Item 1 has no quantity/s);
  await app.tap(/^Item 1 has no quantity/);
  await tapMenuItem(app, 'Share');
  expect(app.getScreenText()).toMatch(/Before you send.*Item 1 has no quantity/s);
});

test('History groups the copies by whether they went out', async ({ app }) => {
  await createSignedWorkOrder(app);
  await tapMenuItem(app, 'Share');
  await app.tap('Mark as sent');
  await app.enterText('Item 1 quantity', '3');
  await app.tap('Edit anyway');
  expect(app.getScreenText()).toContain('Changed since it was sent.');
  await tapMenuItem(app, 'Share');
  await app.tap('Not sent');
  await app.fill({ 'Item 1 quantity': '4' });
  await tapMenuItem(app, 'Share');

  await tapMenuItem(app, 'History');

  expect(app.listNames()).toEqual(
    expect.arrayContaining(['Not confirmed', 'Sent', 'Not sent', 'Earlier versions']),
  );
});

test('an earlier version is restored with its signature', async ({ app }) => {
  await createSignedWorkOrder(app);
  await app.doubleTap('Add item');
  await app.tap('Edit anyway');
  await tapMenuItem(app, 'History');
  await app.tap(/^Before an edit/);
  await app.doubleTap('Restore this version');
  await app.tap('Restore');

  expect(app.listNames()).toContain('Signed');
  expect(app.hasElement('Item 2 description')).toBe(false);
  expect(app.hasElement(/is missing$/)).toBe(false);
});

test('Delete on a signed form offers Void first', async ({ app }) => {
  await createSignedWorkOrder(app);
  await tapMenuItem(app, 'Delete');
  expect(app.listNames('button').slice(-3)).toEqual(['Void', 'Delete', 'Cancel']);

  await app.tap('Void');
  expect(app.getScreenText()).toContain('VOID since');
  await app.tap('Undo void');
  expect(app.getScreenText()).not.toMatch(/void/i);
});

test('Update details keeps the signature', async ({ app }) => {
  await createSignedWorkOrder(app);
  await app.tap('Back');
  await setCompany(app, 'Northline Mechanical Ltd.');
  await app.tap(/^WO-0001/);

  await app.tap('Update details');

  expect(app.hasElement('Update details')).toBe(false);
  expect(app.listNames()).toContain('Signed');
});

test('a draft is offered the current taxes and currency', async ({ app }) => {
  await createWorkOrder(app);
  await app.tap('Back');
  await app.tap('Settings', 'tab');
  await app.tap('Tax and currency');
  await app.fill({ 'Default tax %': '5', 'Currency symbol': '€' });
  await app.tap('Save');
  await app.tap('Forms', 'tab');
  await app.tap(/^WO-0001/);

  await app.doubleTap('Use current taxes');
  expect(app.getScreenText()).toContain('$210.00');
  await app.tap('Use current currency');
  expect(app.getScreenText()).toContain('€210.00');
});
