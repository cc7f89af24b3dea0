import { expandDetails } from '../screens/tourSteps';
import { expect } from './app';

/** Signs the form that is open in the editor. */
export async function signForm(app) {
  await app.tap('Signatures');
  await app.sign();
  await expect(app.byId('form-status')).toHaveText('Signed');
}

export async function restoreVersion(app, title = 'Before an edit') {
  await app.tap('More');
  await app.tap('History');
  await app.tap(title);
  await app.tap('Restore this version');
  await app.tap('Restore');
  await expect(app.byId('form-number')).toBeVisible();
}

/** Compares the values of all inputs whose name matches `namePattern`, in screen order. */
export const expectValues = (app, namePattern, expectedValues) =>
  expect
    .poll(() =>
      app.page
        .getByRole('textbox', { name: namePattern })
        .evaluateAll(inputs => inputs.map(input => input.value)),
    )
    .toEqual(expectedValues);

/** The editor's accessibility tree, with no focus and nothing folded away. */
async function readEditor(app) {
  await expandDetails(app);
  await app.page.evaluate(() => document.activeElement.blur());
  await expect(app.control('Suggestions', 'group')).toBeHidden();
  return app.page.locator('#app').ariaSnapshot();
}

/** Expects the editor to show the same after a reload. `tabName` is an Order Form's open tab. */
export async function expectEditorToBeStored(app, tabName = undefined) {
  const [formNumber] = (await app.byId('form-number').textContent()).split(' ');
  const shownState = await readEditor(app);
  // The pad, or the review before it, opens only after the save has completed.
  await app.tap('Signatures');
  await expect(app.field('Signer name').or(app.control('Sign anyway'))).toBeVisible();

  await app.page.reload();
  await app.openForm(formNumber);
  await expect(app.byId('form-number')).toBeVisible();
  if (tabName) {
    await app.tap(tabName, 'tab');
  }
  await expect.poll(() => readEditor(app)).toBe(shownState);
}
