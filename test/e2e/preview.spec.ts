import { expect, test } from './support/app';

test.use({ hasTouch: true });

const getPageBounds = app => app.page.getByLabel('Page 1', { exact: true }).boundingBox();

test.beforeEach(async ({ app }) => {
  await app.newForm('Transmittal');
  await app.tap('Preview PDF');
  await app.tap('Not now');
});

test('"Zoom in" doubles the page width', async ({ app }) => {
  const initialBounds = await getPageBounds(app);

  await app.tap('Zoom in');

  await expect
    .poll(async () => (await getPageBounds(app)).width / initialBounds.width)
    .toBeCloseTo(2, 0.5);
});

test('a pinch zooms around its focal point', async ({ app, context }) => {
  const initialBounds = await getPageBounds(app);
  const focalX = initialBounds.x + initialBounds.width / 2;
  const focalY = initialBounds.y + initialBounds.height / 4;
  const devtools = await context.newCDPSession(app.page);
  const dispatchPinch = (type, radius) =>
    devtools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [
        { id: 0, x: focalX - radius, y: focalY },
        { id: 1, x: focalX + radius, y: focalY },
      ],
    });

  await dispatchPinch('touchStart', 40);
  for (let radius = 50; radius <= 150; radius += 10) {
    await dispatchPinch('touchMove', radius);
  }
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect(async () => {
    const bounds = await getPageBounds(app);
    expect(bounds.width).toBeGreaterThan(initialBounds.width * 2);
    expect((focalX - bounds.x) / bounds.width).toBeCloseTo(0.5, 1);
    expect((focalY - bounds.y) / bounds.height).toBeCloseTo(0.25, 1);
  }).toPass({ timeout: 30_000 });
});
