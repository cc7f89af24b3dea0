import { createForm } from './support/steps';
import { expect, test } from './support/test';

test.beforeEach(async ({ app }) => {
  await createForm(app, 'Order Form');
  await app.tap('HVAC', 'tab');
  await app.tap('Add fitting');
});

test('a run continues from each outlet, and is shared as CSV', async ({ app }) => {
  await app.tap('Plenum');
  await app.fill({ Width: '24', Height: '12', Length: '36' });
  await app.doubleTap('Next piece');
  await app.tap('Straight duct');
  await app.tap(/^59 /);
  await app.tap('Next piece');
  await app.tap('Square to round');
  await app.fill({ 'Outlet diameter': '254mm', Length: '16' });
  await app.tap('Next piece');
  await app.tap('Round pipe');
  expect(app.getValue('Diameter')).toBe('10');
  await app.fill({ Length: '60' });
  await app.tap('Done');

  await app.doubleTap('Share piece list as CSV');

  expect(app.listNames('button').filter(name => /^Edit fitting/.test(name))).toHaveLength(4);
  expect(app.device.shares).toHaveLength(1);
});

test('an order is converted to millimetres', async ({ app }) => {
  await app.tap('Drain pan');
  await app.tap('Front', 'radio');
  await app.fill({ Width: '50', Length: '30', 'Drain size': '3/4' });
  await app.tap('Next piece');
  await app.tap('Shoe tap');
  await app.fill({ Width: '10', Height: '5' });
  await app.tap('Done');
  await app.tap('More details for all fittings');

  await app.tap('Millimetres', 'radio');
  await app.tap('Convert the sizes');

  await app.tap('Edit fitting 1');
  expect(app.getValue('Width')).toBe('1270');
});
