import fc from 'fast-check';
import { createFitting, fittingTypes } from '../../domain/Fitting';
import { computeArea } from '../../domain/takeoff/computeArea';
import { createValidFittingArbitrary } from '../fittingArbitraries';

const { PI, SQRT2 } = Math;

function measureTriangle(a, b, c) {
  const [u, v] = [b, c].map(point => point.map((value, axis) => value - a[axis]));
  return (
    Math.hypot(u[1] * v[2] - u[2] * v[1], u[2] * v[0] - u[0] * v[2], u[0] * v[1] - u[1] * v[0]) / 2
  );
}

/** Triangulates the surface in space. The inlet's top left corner is the origin. */
function measureSquareToRoundMesh({ width, height, diameter, length, left, top }) {
  const facetsPerQuarter = 500;
  const getRingPoint = index => {
    const angle = (index / facetsPerQuarter) * (PI / 2);
    return [
      left + (diameter / 2) * (1 + Math.cos(angle)),
      top + (diameter / 2) * (1 + Math.sin(angle)),
      length,
    ];
  };
  const corners = [
    [width, height, 0],
    [0, height, 0],
    [0, 0, 0],
    [width, 0, 0],
  ];
  let area = 0;
  corners.forEach((corner, quarter) => {
    const firstIndex = quarter * facetsPerQuarter;
    area += measureTriangle(corners.at(quarter - 1), corner, getRingPoint(firstIndex));
    for (let index = firstIndex; index < firstIndex + facetsPerQuarter; index++) {
      area += measureTriangle(corner, getRingPoint(index), getRingPoint(index + 1));
    }
  });
  return area;
}

test('a square to round agrees within 0.1% with a fine mesh of its surface', () => {
  const size = fc.integer({ min: 1, max: 800 }).map(quarters => quarters / 4);
  const shift = fc.oneof(
    size,
    size.map(value => -value),
  );
  const sizes = fc.record({
    width: size,
    height: size,
    diameter: size,
    length: size,
    left: shift,
    top: shift,
  });

  fc.assert(
    fc.property(sizes, part => {
      const fitting = createFitting('squareToRound', {
        widthIn: part.width,
        heightIn: part.height,
        outWidthIn: part.diameter,
        lengthIn: part.length,
        horizontalAlignment: 'measured',
        horizontalShift: part.left < 0 ? 'leftSideLeft' : 'leftSideRight',
        horizontalShiftIn: Math.abs(part.left),
        verticalAlignment: 'measured',
        verticalShift: part.top < 0 ? 'topUp' : 'topDown',
        verticalShiftIn: Math.abs(part.top),
      });

      expect(Math.abs(computeArea(fitting) / measureSquareToRoundMesh(part) - 1)).toBeLessThan(
        0.001,
      );
    }),
    { seed: 2412, numRuns: 40 },
  );
});

test.each([
  ['roundElbow', { widthIn: 8 }, 8 * PI * 12 * (PI / 2)],
  [
    'rectangularElbow',
    { throat: 'square', inletLegIn: 6, outletLegIn: 6 },
    2 * (30 * 30 - 6 * 6) + 12 * (60 + 12),
  ],
  ['offset', { offsetIn: 9, lengthIn: 12, offsetDirection: 'left' }, 2 * (24 * 12 + 12 * 15)],
  ['offset', { offsetIn: 9, lengthIn: 12, offsetDirection: 'down' }, 2 * (12 * 12 + 24 * 15)],
  ['reducer', { widthIn: 14, outWidthIn: 8, lengthIn: 4 }, PI * (7 + 4) * 5],
  ['endCap', { lengthIn: 1 }, 24 * 12 + 72],
  [
    'tee',
    { outWidthIn: 10, outHeightIn: 8, lengthIn: 30, branchLengthIn: 6 },
    72 * 30 - 80 + 36 * 6,
  ],
  [
    'tee',
    { shape: 'round', widthIn: 10, lengthIn: 20, branchLengthIn: 5 },
    10 * PI * (20 + 10) - 8 * 25,
  ],
  ['shoeTap', { lengthIn: 8, leadIn: 6 }, 72 * 8 + 36 + 12 * 6 * (SQRT2 - 1)],
  ['plenum', { lengthIn: 36, cappedEnd: 'outlet' }, 72 * 36 + 24 * 12],
  ['drainPan', { lengthIn: 2, hemIn: 0.5 }, 24 * 12 + 72 * 2.5],
  ['straightDuct', { widthIn: 200, heightIn: 1, lengthIn: 1 }, 402],
])('a 24 × 12 %s with %j has the area of its faces', (type, fields, expected) => {
  expect(computeArea(createFitting(type, { widthIn: 24, heightIn: 12, ...fields }))).toBeCloseTo(
    expected,
    1,
  );
});

test('a collar adds its cylinder to the square to round under it', () => {
  const computeFor = fields =>
    computeArea(
      createFitting('squareToRound', { widthIn: 12, heightIn: 12, outWidthIn: 8, ...fields }),
    );

  expect(computeFor({ lengthIn: 12, collarIn: 2 }) - computeFor({ lengthIn: 10 })).toBeCloseTo(
    16 * PI,
  );
});

test('a fitting with a missing length has no area', () => {
  expect(computeArea(createFitting('roundPipe', { widthIn: 8 }))).toBeNull();
});

test.each(fittingTypes)('the area of any complete %s is finite and positive', type => {
  const areas = fc
    .sample(createValidFittingArbitrary(type), { seed: 144, numRuns: 100 })
    .map(computeArea)
    .filter(area => area !== null);

  expect(Math.min(...areas)).toBeGreaterThan(0);
  expect(Number.isFinite(Math.max(...areas))).toBe(true);
});
