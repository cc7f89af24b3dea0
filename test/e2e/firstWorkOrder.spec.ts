import { expect, test } from './support/app';
import { startTapCounter } from './support/tapCounter';

/** Taps each field that does not already have the focus, and types in it. */
async function typeValues(app, values) {
  for (const [name, text] of Object.entries(values)) {
    if (!(await app.field(name).evaluate(input => input.matches(':focus')))) {
      await app.field(name).click();
    }
    await app.page.keyboard.insertText(text);
  }
}

async function startWorkOrder(app) {
  await app.tap('New form');
  await typeValues(app, { 'Project name': 'Harbour View' });
  await app.tap('Work Order');
}

async function signAndTapEmail(app) {
  await typeValues(app, { 'Job description': 'Replace filters' });
  await app.tap('Add item');
  await expect(app.field('Item 1 description')).toBeFocused();
  await typeValues(app, {
    'Item 1 description': 'Filter',
    'Item 1 quantity': '2',
    'Item 1 rate': '50',
  });
  await app.tap('Signatures');
  if (!(await app.field('Signer name').inputValue())) {
    await typeValues(app, { 'Signer name': 'Dana Whitfield' });
  }
  await app.scribble();
  await app.tap('Done');
  await app.tap('E-mail');
  await app.tap('Not now');
}

// Each budget is the count of the same steps in release 1.0.

test('a first work order reaches the composer within its tap budget', async ({ app }) => {
  const getTapCount = await startTapCounter(app.page);
  await startWorkOrder(app);
  await signAndTapEmail(app);

  expect((await app.mail()).body).toContain('Total: $100.00');
  expect(await getTapCount()).toBeLessThanOrEqual(12);
});

test('so does one with a From and a new contact as its To', async ({ app }) => {
  const getTapCount = await startTapCounter(app.page);
  await startWorkOrder(app);
  await typeValues(app, { From: 'Sam Okafor' });
  await app.tap('Add contact');
  await typeValues(app, {
    'Contact name': 'Dana Whitfield',
    'Contact e-mail': 'dana@client.example',
  });
  await app.tap('Save');
  await signAndTapEmail(app);

  expect((await app.mail()).to).toBe('dana@client.example');
  expect(await getTapCount()).toBeLessThanOrEqual(16);
});
