import { getScrollAxis, listAncestors } from '../host/NativeView';
import { getWindowRect } from '../layout/geometry';
import { addProject, createForm } from './support/steps';
import { expect, test } from './support/test';

/** The name and role of each type's own first field. A list's is its Add button. */
const firstFieldByType = {
  'Order Form': ['Add item', 'button'],
  'Work Order': ['Document', 'radiogroup'],
  RFI: ['Subject', 'textbox'],
  Transmittal: ['Add item', 'button'],
  'Hazard Assessment': ['Task', 'textbox'],
  'Tool Box Meeting': ['Topic', 'textbox'],
  'Start-up Report': ['Equipment type', 'pressable'],
  'Daily Report': ['Weather', 'textbox'],
  'Incident Report': ['Injury', 'radio'],
  Checklist: ['Checklist name', 'textbox'],
};

function getBottom(view) {
  const { y, height } = getWindowRect(view);
  return y + height;
}

test('every type on New Form has a first field listed here', async ({ app }) => {
  await app.tap('New form');

  expect(app.listNames('button')).toHaveLength(['Back', ...Object.keys(firstFieldByType)].length);
});

test('each type’s own first field is on its first screen at 360 × 640', async ({ launch }) => {
  const app = await launch({ fontScale: 1, windowSize: { width: 360, height: 640 } });
  await addProject(app);

  for (const [typeName, [fieldName, role]] of Object.entries(firstFieldByType)) {
    await createForm(app, typeName);
    const field = app.getElement(fieldName, role);
    const scrollView = listAncestors(field).find(getScrollAxis);

    expect.soft(getBottom(field), typeName).toBeLessThanOrEqual(getBottom(scrollView));
    await app.tap('Back');
  }
});

test('the sketch sheet takes the window’s height in landscape', async ({ launch }) => {
  const app = await launch({ fontScale: 1, windowSize: { width: 640, height: 360 } });
  await createForm(app, 'Order Form');
  await app.tap('Grid Line', 'tab');

  expect(app.getElement('Sketch sheet', 'img').frame.height).toBeGreaterThan(0.8 * 360);
});

test('the footer returns after the sketch in landscape', async ({ launch }) => {
  const app = await launch({ fontScale: 1, windowSize: { width: 640, height: 360 } });
  await createForm(app, 'Order Form');
  await app.tap('Grid Line', 'tab');
  await app.tap('HVAC', 'tab');

  expect(app.hasElement('Preview PDF', 'button')).toBe(true);
});
