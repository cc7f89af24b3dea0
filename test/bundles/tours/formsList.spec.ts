import storage from '../../fixtures/v1/store.json';
import { readStorage } from '../host/deviceStorage';
import { createForm, expandDetails, takeSentMail } from './support/steps';
import { expect, test } from './support/test';

test('a fresh install shows the empty state', async ({ app }) => {
  expect(app.getScreenText()).toContain('No forms yet. Tap + to create your first form.');
});

test('the forms of a store in format 1 are found and opened', async ({ launch }) => {
  const app = await launch({ storage });
  const formNumbers = Object.entries(storage.values)
    .filter(([key]) => key.startsWith('form/'))
    .map(([, record]) => JSON.parse(record).value.number);
  expect(formNumbers).toContain('WO-0001');

  for (const formNumber of formNumbers) {
    await app.fill({ 'Search forms': formNumber });
    await app.tap(new RegExp(`^${formNumber}`));
    await expandDetails(app);
    expect(app.listNames('button'), formNumber).toContain('Preview PDF');
    await app.tap('Back');
  }
});

test('older pages of rows are read once the first rows have been drawn', async ({ launch }) => {
  const [row] = JSON.parse(storage.values['forms/page/1']).value;
  const newerRows = Array.from({ length: 40 }, (_, index) => ({ ...row, id: `newer-${index}` }));
  const values = {
    ...storage.values,
    forms: JSON.stringify({ version: 1, value: { pages: [1, 2] } }),
    'forms/page/1': JSON.stringify({ version: 1, value: [row] }),
    'forms/page/2': JSON.stringify({ version: 1, value: newerRows }),
  };
  const app = await launch({ storage: { ...storage, values } });

  expect(app.getScreenText()).toContain('41 forms');
});

test('the type filter hides other types', async ({ launch }) => {
  const app = await launch({ storage });
  await app.tap('Form type');
  await app.tap('Transmittal');

  const rowNames = app.listNames('button').filter(name => /^[A-Z]+-\d{4}/.test(name));
  expect(rowNames).toEqual([expect.stringMatching(/^TR-0001/)]);
});

test('a draft is deleted after a long press', async ({ app }) => {
  await createForm(app, 'RFI');
  await app.fill({ Subject: 'Duct clash' });
  await app.tap('Back');
  await app.longPress(/^RFI-0001/);
  await app.tap('Delete form');
  await app.tap('Delete');

  expect(app.getScreenText()).toContain('No forms yet.');
});

test('files that arrived without their records are kept, with a notice', async ({ launch }) => {
  const files = { 'images/photo.jpg': Buffer.from('photo').toString('base64') };
  const app = await launch({ storage: { values: {}, files } });
  expect(app.getScreenText()).toContain('Your forms did not reach this phone');

  await app.tap('Restore a backup');
  expect(app.listNames('button')).toContain('Choose a backup');
  await app.tap('Back');
  await app.tap('Dismiss');

  expect(app.getScreenText()).not.toContain('Your forms did not reach this phone');
  expect(readStorage(app.device).files).toMatchObject(files);
});

test('a form in format 1 has its ticks confirmed before its next e-mail', async ({ launch }) => {
  const app = await launch({ storage });
  await app.fill({ 'Search forms': 'HA-0001' });
  await app.tap(/^HA-0001/);
  await app.tap('E-mail');
  expect(app.getScreenText()).toContain('Who gets this e-mail?');
  await app.tap(/^Omar Haddad/, 'checkbox');
  await app.tap('Continue');

  expect((await takeSentMail(app)).to).toEqual(['dana@harbourview.example']);
});
