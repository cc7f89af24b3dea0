import { expect } from '../support/app';

export const waitForHeading = (app, name) => expect(app.control(name, 'heading')).toBeVisible();

export const waitForPdfPage = app =>
  expect(app.page.getByLabel('Page 1', { exact: true }).last()).toBeVisible({ timeout: 120_000 });

/** Taps `controlName`, and waits for the screen, sheet or dialog titled `heading`. */
export async function openView(app, controlName, heading = controlName) {
  await app.tap(controlName);
  await waitForHeading(app, heading);
}

export async function expandDetails(app) {
  const collapsed = app.page.getByRole('button', { name: /more.* details/i, expanded: false });
  while ((await collapsed.count()) > 0) {
    await collapsed.first().click();
  }
}

export async function openEditor(app, formNumber) {
  await app.fill({ 'Search forms': formNumber });
  await expect(app.byId('form-row')).toHaveCount(1);
  await app.openForm(formNumber);
  await expect(app.byId('form-number')).toHaveText(formNumber);
  await expandDetails(app);
}

/** Escape reaches a modal's `onRequestClose`, as Android's Back button does. */
export const closeSheet = app => app.page.keyboard.press('Escape');
