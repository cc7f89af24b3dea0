import { testPrintContext } from '../../../../../test/standIns/testPrintContext';
import { createFitting } from '../../domain/Fitting';
import { buildFittingBlock } from '../../domain/fittingBlocks';
import { createFittingOrder } from '../../domain/FittingOrder';

const buildBlock = fields => buildFittingBlock(createFittingOrder(fields), testPrintContext);

function buildFigure(type, fields = {}, orderFields = {}) {
  const fitting = createFitting(type, { widthIn: 24, heightIn: 12, ...fields });
  return buildBlock({ fittings: [fitting], ...orderFields }).figures[0];
}

test('the block states the drawing conventions', () => {
  expect(buildBlock().note).toBe(
    'Inches. Outside metal size. First number is the side shown. Left and right looking downstream. Not to scale.',
  );
});

test('the heading has the number, type, tag and quantity', () => {
  expect(buildFigure('endCap', { tag: 'SA-4', qty: 3 }).heading).toBe('1. End cap · SA-4 · Qty 3');
});

test('a blank fitting is not printed, and the others keep their list numbers', () => {
  const fittings = [createFitting('tee'), createFitting('roundElbow', { widthIn: 8 })];
  const { figures } = buildBlock({ fittings });
  expect(figures.map(({ heading }) => heading)).toEqual(['2. Round elbow · Qty 1']);
});

test('the caption has the gauge, ends, material, liner and note', () => {
  const fields = {
    offsetIn: 8,
    gauge: '24',
    inletEnd: 'S&D',
    outletEnd: 'Raw',
    note: 'Seal seams',
  };
  expect(buildFigure('offset', fields, { material: 'Aluminum', liner: '1 in' }).caption).toMatch(
    /Gauge: 24.*Inlet end: S&D.*Outlet end: Raw.*Material: Aluminum.*Liner: 1 in.*Note: Seal seams/s,
  );
});

test('the order’s pressure class prints with each fitting', () => {
  const pressureClass = { key: 'pressureClass.twoInches' };

  expect(buildFigure('endCap', {}, { pressureClass }).caption).toContain(
    'Pressure class: 2 in. w.c. (500 Pa)',
  );
});

test('blank shop options print their defaults', () => {
  expect(buildFigure('roundElbow').caption).toMatch(
    /Gauge: shop standard.*Ends: shop standard.*Material: shop standard.*Liner: none/s,
  );
});

test.each([
  ['rectangularElbow', {}, 'outlet size as inlet; throat radius = width'],
  ['rectangularElbow', { outWidthIn: 16, radiusIn: 6 }, 'outlet height as inlet'],
  ['roundElbow', {}, 'centreline radius = 1.5 × diameter'],
  ['shoeTap', {}, 'lead-in = 1/4 of the width, at least 4; flange to shop standard'],
  ['squareToRound', { outWidthIn: 10 }, 'collar to shop standard, within the length'],
  ['plenum', {}, 'both ends open'],
  ['drainPan', {}, 'no hem; no drain'],
  ['drainPan', { hemIn: 0.5, drainSide: 'left', drainSizeIn: 0.75 }, 'drain centred on its side'],
  ['tee', {}, 'branch size as run; branch at middle of run'],
  ['tee', { outHeightIn: 8, offsetIn: 14 }, 'branch width as run'],
])('a %s with %j prints its assumed dimensions', (type, fields, expected) => {
  expect(buildFigure(type, fields).caption.split('\n')).toContain(`Assumed: ${expected}`);
});

test('an entered dimension is not printed as assumed', () => {
  expect(buildFigure('roundElbow', { radiusIn: 36 }).caption).not.toContain('Assumed');
});

test.each([
  [
    'transition',
    { outWidthIn: 12, outHeightIn: 12 },
    'Width: centred; left side steps in 6, right side 6',
  ],
  [
    'transition',
    { outWidthIn: 24, outHeightIn: 16, verticalAlignment: 'top' },
    'Height: flat on top; top steps out 0, bottom 4',
  ],
  [
    'reducer',
    { outWidthIn: 20, verticalAlignment: 'bottom' },
    'Diameter: flat on bottom; top steps in 4, bottom 0',
  ],
  [
    'rectangularElbow',
    { outHeightIn: 10 },
    'Depth: centred; top (cheek shown) steps in 1, bottom 1',
  ],
  [
    'rectangularElbow',
    { outWidthIn: 16, radiusIn: 8 },
    'Throat radius 8, heel radius blends from 32 to 24',
  ],
  ['rectangularElbow', { throat: 'square' }, 'Square throat and heel, no turning vanes'],
  ['offset', { offsetIn: 8 }, 'Offset across the width, same edge to same edge'],
  [
    'offset',
    { offsetIn: 6, offsetDirection: 'down' },
    'Outlet moves 6 down, same edge to same edge',
  ],
  ['rectangularElbow', { turn: 'left' }, '24 × 12, 90°, left turn'],
  ['rectangularElbow', { outWidthIn: 12, angleDeg: 30 }, 'Throat radius 24, straight heel'],
  [
    'squareToRound',
    {
      outWidthIn: 10,
      verticalAlignment: 'measured',
      verticalShift: 'bottomDown',
      verticalShiftIn: 3,
    },
    'Height: top moves 5 down, bottom 3 down',
  ],
  ['shoeTap', {}, 'Lead-in, facing upstream: 6'],
  ['shoeTap', { widthIn: 10 }, 'Lead-in, facing upstream: 4'],
  ['roundPipe', { seam: 'spiral' }, 'Seam: Spiral'],
  [
    'plenum',
    { cappedEnd: 'outlet', outletEnd: 'Raw' },
    'Gauge: shop standard · Inlet end: shop standard',
  ],
  [
    'drainPan',
    { drainSide: 'left', drainSizeIn: 0.75 },
    'Drain Ø 3/4 in the left side, centre 6 from the front corner',
  ],
  ['tee', { outHeightIn: 8 }, 'Branch at 90°, centred on the run’s height'],
])('a %s with %j states its construction', (type, fields, expected) => {
  expect(buildFigure(type, fields).caption.split('\n')).toContain(expected);
});

test('an invalid fitting is listed without a drawing', () => {
  expect(buildFigure('transition')).toMatchObject({
    drawing: undefined,
    caption: expect.stringContaining('24 × 12 to ? × ?, length ?\nNot drawn'),
  });
});

test('a metric order states its unit, and prints computed sizes in it', () => {
  const { note, figures } = buildBlock({
    isMetric: true,
    fittings: [createFitting('roundElbow', { widthIn: 5.905512 })],
  });

  expect(note).toMatch(/^Millimetres\./);
  expect(figures[0].caption).toMatch(/^Ø 150, 90°\nCentreline radius 225,/);
});
