import { expect } from '../support/app';
import { openView, waitForHeading } from './tourSteps';

export async function tourDuctRun(app, inspect) {
  await app.newForm('Order Form');
  await app.tap('HVAC', 'tab');
  await app.tap('Add fitting');
  await openView(app, 'Square to round');
  await app.fill({ Width: '24', Height: '12', 'Outlet diameter': '10', Length: '16' });
  await app.tap('Measured', 'radio');
  await app.tap('Top moves down', 'radio');
  await app.fill({ 'Distance up or down': '4' });
  await inspect('measured square to round');
  await openView(app, 'Next piece', 'Choose a fitting');
  await inspect('next piece chooser');
  await openView(app, 'Drain pan');
  await app.fill({ Width: '48', Length: '28', Depth: '2' });
  await app.tap('Front', 'radio');
  await app.fill({ 'Drain size': '3/4' });
  await inspect('drain pan');
  await app.tap('Done');
  await app.tap('More details for all fittings');
  await inspect('fields for all fittings');
  await app.tap('Millimetres', 'radio');
  await expect(app.control('Keep the numbers')).toBeEnabled();
  await inspect('unit dialog');
}

export async function tourRooftopStartup(app, inspect) {
  await app.newForm('Start-up Report');
  await app.select('Equipment type', 'Rooftop unit');
  await app.tap('Gas heat', 'checkbox');
  await app.fill({ 'Reading 7 value': '75', 'Reading 8 value': '55', 'Reading 9 value': '1/2/3' });
  await app.tap('Fail', 'radio');
  await app.tap('Pass the rest');
  await inspect('rooftop report');
  await app.tap('Superheat');
  await waitForHeading(app, 'Reading 11');
  await inspect('reading sheet');
}
