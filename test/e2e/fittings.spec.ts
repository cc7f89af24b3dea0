import { expect, test } from './support/app';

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
  for (let copyCount = 0; copyCount < 5; copyCount++) {
    await app.tap('Duplicate fitting 1');
    await app.tap('Done');
  }
  const { pages } = await app.sharedPdf();
  // The letterhead and project block take the first row of page 1.
  expect(pages.map(({ text }) => text.match(/ELEVATION/g).length)).toEqual([2, 4]);
});
