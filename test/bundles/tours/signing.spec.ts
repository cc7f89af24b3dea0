import { createForm, zigzag } from './support/steps';
import { expect, test } from './support/test';

const names = ['Ana Silva', 'Ben Okafor'];

async function openCrewPad(app) {
  await createForm(app, 'Tool Box Meeting');
  await app.fill({ Topic: 'Ladder safety' });
  for (const [index, name] of names.entries()) {
    await app.tap('Add attendee');
    await app.fill({ [`Attendee ${index + 1} name`]: name });
  }
  await app.tap('Signatures');
}

test('the pad passes from one attendee to the next', async ({ app }) => {
  await openCrewPad(app);
  for (const name of names) {
    expect(app.getValue('Signer name')).toBe(name);
    await app.draw('Signature pad', zigzag);
    await app.tap('Done');
  }

  expect(app.getScreenText()).toContain('2 of 2 signed');
});

test('a blank pad cannot be saved', async ({ app }) => {
  await createForm(app, 'Work Order');
  await app.fill({ 'Job description': 'Replace belts' });
  await app.tap('Signatures');
  await app.fill({ 'Signer name': 'Dana Whitfield' });

  await expect(app.tap('Done')).rejects.toThrow('is disabled');
});

test('the signer menu lets the second attendee sign first', async ({ app }) => {
  await openCrewPad(app);
  await app.tap('Choose signer');
  await app.tap(/^Ben Okafor/);
  expect(app.getValue('Signer name')).toBe('Ben Okafor');
  await app.draw('Signature pad', zigzag);
  await app.doubleTap('Done');

  expect(app.getValue('Signer name')).toBe('Ana Silva');
  expect(app.getScreenText()).toContain('1 of 2 signed');
});
