import { expect, test } from './support/app';
import { startTapCounter } from './support/tapCounter';

const transitionSizes = { Width: '24', Height: '12', 'Outlet width': '12', 'Outlet height': '12' };

async function startTransition(app) {
  await app.newForm('Order Form');
  await app.tap('HVAC', 'tab');
  await app.tap('Add fitting');
  await app.tap('Transition');
  await app.fill(transitionSizes);
}

test('check 9: a transition draws a labelled diagram, and a cleared outlet width is an error', async ({
  app,
}) => {
  await startTransition(app);
  const diagram = app.byId('fitting-diagram');
  for (const label of ['24 × 12', '12 × 12', 'L = ?', 'PLAN', 'ELEVATION']) {
    await expect(diagram).toContainText(label);
  }

  await app.field('Outlet width').clear();
  await expect(app.text('Required')).toBeVisible();
  await expect(app.field('Outlet width')).toHaveAttribute('aria-invalid', 'true');
  await expect(diagram).toHaveCount(0);
});

test('the diagram and the focused field both fit the height that a keyboard leaves', async ({
  app,
  page,
}) => {
  await startTransition(app);
  await page.setViewportSize({ width: 375, height: 390 });
  await app.field('Outlet height').press('Enter');
  await expect(app.field('Length')).toBeFocused();
  await expect(app.field('Length')).toBeInViewport({ ratio: 1 });
  await expect(app.byId('fitting-diagram')).toBeInViewport({ ratio: 0.99 });
});

test('fittings print four to a page', async ({ app }) => {
  await app.setCompany();
  await startTransition(app);
  await app.fill({ Length: '18' });
  await app.tap('Done');
  for (let copyCount = 0; copyCount < 6; copyCount++) {
    await app.tap('Duplicate fitting 1');
    await app.tap('Done');
  }
  const { pages } = await app.sharedPdf();
  // The letterhead and the piece list fill page 1.
  expect(pages.map(({ text }) => text.split('ELEVATION').length - 1)).toEqual([0, 4, 3]);
});

const run = [
  { type: 'Plenum', sizes: { Width: '24', Height: '12', Length: '36' } },
  { type: 'Straight duct', sizes: { Length: '56' } },
  { type: 'Rectangular elbow', direction: 'Left' },
  { type: 'Straight duct', sizes: { Length: '40' } },
  { type: 'Offset', sizes: { Offset: '6', Length: '30' }, direction: 'Down' },
  { type: 'Tee', sizes: { 'Branch width': '12', Length: '24', 'Branch length': '6' } },
  { type: 'Transition', sizes: { 'Outlet width': '16', 'Outlet height': '10', Length: '18' } },
  { type: 'Rectangular elbow', direction: 'Right' },
  { type: 'Straight duct', sizes: { Length: '56' } },
  { type: 'End cap', sizes: { Lip: '1' } },
];

test('a run of ten connected pieces takes at most 30 taps', async ({ app, page }) => {
  await app.newForm('Order Form');
  const countTaps = await startTapCounter(page);

  await app.tap('HVAC', 'tab');
  await app.tap('More details for all fittings');
  await app.select('Gauge for new fittings list', '24');
  await app.select('Ends for new rectangular fittings list', 'TDC/TDF');
  for (const [index, { type, sizes = {}, direction }] of run.entries()) {
    await app.tap(index === 0 ? 'Add fitting' : 'Next piece');
    await app.tap(type);
    await app.fill(sizes);
    if (direction) {
      await app.tap(direction, 'radio');
    }
  }
  await app.tap('Done');

  expect(await countTaps()).toBeLessThanOrEqual(30);
  const { bytes } = await app.download(() => app.tap('Share piece list as CSV'));
  expect(String(bytes).match(/"24","TDC\/TDF"/g)).toHaveLength(10);
  expect(String(bytes)).toContain('"10",,"End cap","16 × 10, lip 1"');
});
