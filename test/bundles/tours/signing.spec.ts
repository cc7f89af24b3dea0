import { createForm, zigzag } from './support/steps';
import { expect, test } from './support/test';

test('the pad passes from one attendee to the next', async ({ app }) => {
  const names = ['Ana Silva', 'Ben Okafor'];
  await createForm(app, 'Tool Box Meeting');
  for (const [index, name] of names.entries()) {
    await app.tap('Add attendee');
    await app.fill({ [`Attendee ${index + 1} name`]: name });
  }

  await app.tap('Signatures');
  for (const name of names) {
    expect(app.getValue('Signer name')).toBe(name);
    await app.draw('Signature pad', zigzag);
    await app.tap('Done');
  }

  expect(app.getScreenText()).toContain('2 of 2 signed');
});

test('a blank pad cannot be saved', async ({ app }) => {
  await createForm(app, 'Work Order');
  await app.tap('Signatures');
  await app.fill({ 'Signer name': 'Dana Whitfield' });

  await expect(app.tap('Done')).rejects.toThrow('is disabled');
});
