import { expect, test } from './support/app';
import { pictureOf, pixelsNear } from './support/pictures';
import { dragFinger } from './support/touch';

test.use({ hasTouch: true, viewport: { width: 390, height: 780 } });

const sheetWidth = 360;
const redInk = [220, 38, 38];
const squareCorners = [
  [60, 60],
  [300, 60],
  [300, 300],
  [60, 300],
  [60, 60],
];

const getSheet = page => page.getByLabel('Sketch sheet');
const measureRedInk = async page => pixelsNear(await pictureOf(getSheet(page)), redInk);

async function drawInRed(app, corners) {
  await app.tap('Grid Line', 'tab');
  await app.tap('Red', 'radio');
  await dragFinger(getSheet(app.page), sheetWidth, corners);
}

/** Types into the focused cell and presses Next, once for each of `values`. */
async function typeCells(page, values) {
  for (const value of values) {
    await page.keyboard.type(value);
    await page.keyboard.press('Enter');
  }
}

test('an order with all three parts reaches the composer with every value in its PDF', async ({
  app,
  page,
}) => {
  await app.setCompany();
  await app.newForm('Order Form');
  await app.tap('Add item');
  await typeCells(page, ['Flex duct R8', '3', 'box', 'Duct sealer', '2.5', 'gal']);
  await app.tap('More details');
  await app.pickDay('Needed by', '2031-04-17');
  await app.tap('Pick up', 'radio');
  await app.fill({ 'PO number': 'PO-7731', Notes: 'Call the gate first' });

  await drawInRed(app, squareCorners);
  await app.tap('Label', 'radio');
  await dragFinger(getSheet(page), sheetWidth, [[180, 180]]);
  await app.fill({ 'Label text': 'Pan 31 1/4"' });
  await app.tap('Done');

  await app.tap('HVAC', 'tab');
  await app.tap('Add fitting');
  await app.tap('Transition');
  const dimensions = {
    Width: '23 5/8',
    Height: '14',
    'Outlet width': '16',
    'Outlet height': '10',
    Length: '19',
  };
  await app.fill(dimensions);
  await app.tap('Done');
  await app.tap('More details for all fittings');
  await app.fill({ Material: 'Stainless', Liner: '1 in' });
  await app.tap('E-mail');

  const { subject, body, pdf } = await app.mail();
  expect(subject).toBe('Order Form ORD-0001 – Harbour View');
  expect(body).toContain('Items: 2\nFittings: 1\nSketch: Included\nNeeded by: Apr 17, 2031');
  for (const expectedText of [
    'Apr 17, 2031',
    'Pick up',
    'PO-7731',
    'Call the gate first',
    '3 box Flex duct R8',
    '2.5 gal Duct sealer',
    'Pan 31 1/4"',
    'Transition',
    '23-5/8 × 14 to 16 × 10, length 19',
    'Material: Stainless',
    'Liner: 1 in',
  ]) {
    expect(pdf.text).toContain(expectedText);
  }
  const printedSquare = pixelsNear(await pdf.pages[0].picture(), redInk);
  expect(printedSquare.width).toBeGreaterThan(250);
  expect(printedSquare.width / printedSquare.height).toBeCloseTo(1, 1);
});

test.describe('on a high-density screen', () => {
  test.use({ deviceScaleFactor: 3 });

  test('a square is still there, and still square, after the phone rotates', async ({
    app,
    page,
  }) => {
    await app.newForm('Order Form');
    await drawInRed(app, squareCorners);
    await page.setViewportSize({ width: 780, height: 390 });
    await expect.poll(async () => (await getSheet(page).boundingBox()).height).toBeLessThan(390);

    await expect(async () => {
      const picture = await pictureOf(getSheet(page));
      const ink = pixelsNear(picture, redInk);
      expect(ink.width / picture.width).toBeCloseTo(240 / sheetWidth, 1);
      expect(ink.width / ink.height).toBeCloseTo(1, 1);
    }).toPass({ timeout: 30_000 });
  });
});

test('a vertical stroke draws one line and does not scroll the page', async ({ app, page }) => {
  await app.newForm('Order Form');
  await app.tap('Grid Line', 'tab');
  const boxBefore = await getSheet(page).boundingBox();
  await drawInRed(app, [
    [170, 420],
    [170, 20],
  ]);

  expect(await getSheet(page).boundingBox()).toEqual(boxBefore);
  const ink = await measureRedInk(page);
  expect(ink.height).toBeCloseTo((400 * boxBefore.width) / sheetWidth, -1);
  expect(ink.width).toBeLessThan(5);
  await expect(getSheet(page).locator('path[stroke-linecap=round]')).toHaveCount(1);
});
