import { expect, test } from '@playwright/test';
import { findElement } from '../driver/findElement';
import { locateTouch, scrollIntoView } from '../driver/reachElement';
import { clampScrollOffset } from '../layout/geometry';
import { createButton, createModal, createScrollView, createView, mountViews } from './mountViews';

const createOverlay = (props = {}) => createView({ position: 'absolute', inset: 0, ...props });

async function touchSaveButton(...nodes) {
  const root = await mountViews(...nodes);
  const button = findElement(root, 'Save', 'button');
  scrollIntoView(button, (scrollView, offset) => {
    scrollView.scrollOffset = clampScrollOffset(scrollView, offset);
  });
  return locateTouch(root, button).target.props.accessibilityLabel;
}

const refusals = {
  'is disabled': [createButton('Save', { accessibilityState: { disabled: true } })],
  'is covered': [createButton('Save'), createOverlay()],
  'is off screen': [createView({ height: 700 }), createButton('Save')],
  'is hidden': [createView({ display: 'none' }, createButton('Save'))],
  'behind a modal': [createButton('Save'), createModal()],
  'more than one': [createButton('Save'), createButton('Save')],
};

for (const [reason, nodes] of Object.entries(refusals)) {
  test(`the driver refuses a control with "${reason}"`, async () => {
    await expect(touchSaveButton(...nodes)).rejects.toThrow(reason);
  });
}

test('a failed lookup lists the names on screen', async () => {
  await expect(touchSaveButton(createButton('Back'), createButton('More'))).rejects.toThrow(
    'There is no button "Save". On screen:\n  button "Back"\n  button "More"',
  );
});

test('a touch passes through an overlay that takes no pointer events', async () => {
  const overlay = createOverlay({ pointerEvents: 'none' });
  expect(await touchSaveButton(createButton('Save'), overlay)).toBe('Save');
});

test('the driver scrolls to a control', async () => {
  const scrollView = createScrollView({}, createView({ height: 2000 }), createButton('Save'));
  expect(await touchSaveButton(scrollView)).toBe('Save');
});
