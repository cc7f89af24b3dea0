import { createForm, signPad, zigzag } from './support/steps';
import { expect, test } from './support/test';

test('a sketch survives a restart', async ({ app, relaunch }) => {
  await createForm(app, 'Order Form');
  await app.tap('Grid Line', 'tab');
  await app.draw('Sketch sheet', zigzag);
  await app.tap('Label', 'radio');
  await app.draw('Sketch sheet', [[0.2, 0.1]]);
  await app.fill({ 'Label text': 'Supply main' });
  await app.tap('Done');

  const restarted = await relaunch(app);
  await restarted.tap(/^ORD-0001/);
  await restarted.tap('Grid Line', 'tab');
  expect(restarted.getScreenText()).toContain('Supply main');
});

test('a transition is drawn from its sizes', async ({ app }) => {
  await createForm(app, 'Order Form');
  await app.tap('HVAC', 'tab');
  await app.tap('Add fitting');
  await app.tap('Transition');
  await app.fill({ Width: '24', Height: '12', 'Outlet width': '12', 'Outlet height': '12' });
  await app.tap('Done');

  expect(app.getScreenText()).toMatch(/Transition.*24.*12/);
});

test('a long list opens on a screen of its own', async ({ app }) => {
  await createForm(app, 'Order Form');
  for (let rowCount = 0; rowCount < 21; rowCount++) {
    await app.tap('Add item');
  }
  await app.tap('Show all');
  await app.tap(/^Item 1:/);

  expect(app.listNames('textbox')).toContain('Item 1 description');
});

test('a restore ends the sketch’s undo history', async ({ app }) => {
  const isUndoDisabled = () => app.getElement('Undo', 'button').props.accessibilityState?.disabled;
  await createForm(app, 'Order Form');
  await app.tap('Grid Line', 'tab');
  await app.draw('Sketch sheet', zigzag);
  await app.tap('Signatures');
  await signPad(app);
  await app.draw('Sketch sheet', zigzag.slice(1));
  await app.tap('Edit anyway');
  expect(isUndoDisabled()).toBeFalsy();

  await app.tap('More');
  await app.tap('History');
  await app.tap(/^Before an edit/);
  await app.tap('Restore this version');
  await app.tap('Restore');

  expect(isUndoDisabled()).toBe(true);
});
