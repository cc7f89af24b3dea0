import { translateItems } from '../../../../../test/standIns/testLocale';
import { createFitting, fittingSchema, fittingTypes } from '../../domain/Fitting';
import { createFittingOrder } from '../../domain/FittingOrder';
import { listFittingReviewItems } from '../../domain/fittingReview';
import { findFittingProblems } from '../../domain/fittingValidation';

const listProblems = fittings => findFittingProblems(createFittingOrder({ fittings }));
const listReviewItems = (fittings, isMetric = false) =>
  listFittingReviewItems(createFittingOrder({ fittings, isMetric }));

const createSizedFitting = (type, fields = {}) =>
  createFitting(type, { widthIn: 24, heightIn: 12, ...fields });

test.each(fittingTypes)('a new %s passes the schema', type => {
  expect(fittingSchema.parse(createFitting(type))).toEqual(createFitting(type));
});

test('blank fittings do not block the form', () => {
  expect(listProblems(fittingTypes.map(type => createFitting(type)))).toEqual([]);
});

test.each([
  ['transition', { outHeightIn: 12 }, 'outWidthIn', 'Required'],
  ['transition', { outWidthIn: 12 }, 'outHeightIn', 'Required'],
  ['squareToRound', {}, 'outWidthIn', 'Required'],
  [
    'squareToRound',
    { outWidthIn: 10, lengthIn: 6, collarIn: 6 },
    'collarIn',
    'Must be under the length, which includes it',
  ],
  [
    'squareToRound',
    { outWidthIn: 10, verticalAlignment: 'measured', verticalShiftIn: 2 },
    'verticalShift',
    'Required',
  ],
  [
    'squareToRound',
    { outWidthIn: 10, verticalAlignment: 'measured', verticalShift: 'topUp' },
    'verticalShiftIn',
    'Required',
  ],
  ['drainPan', { drainSide: 'front' }, 'drainSizeIn', 'Required'],
  [
    'drainPan',
    { drainSide: 'front', drainSizeIn: 3, lengthIn: 2 },
    'drainSizeIn',
    'Must be at most 2 to fit the side of the pan',
  ],
  [
    'drainPan',
    { drainSide: 'left', drainSizeIn: 1, drainOffsetIn: 20 },
    'drainOffsetIn',
    'Must be from 1/2 to 11-1/2',
  ],
  ['reducer', {}, 'outWidthIn', 'Required'],
  ['offset', {}, 'offsetIn', 'Required'],
  ['endCap', { heightIn: null }, 'heightIn', 'Required'],
  ['endCap', { qty: null }, 'qty', 'Required'],
  ['endCap', { qty: 0 }, 'qty', 'Must be over 0'],
  ['roundElbow', { angleDeg: null }, 'angleDeg', 'Required'],
  ['roundElbow', { radiusIn: 11 }, 'radiusIn', 'Must be at least 12, half the diameter'],
  [
    'rectangularElbow',
    { throat: 'square', angleDeg: 91 },
    'angleDeg',
    'A square throat turns 90° at most',
  ],
  ['tee', { lengthIn: 23 }, 'lengthIn', 'Must be at least 24 to fit the branch'],
  ['tee', { offsetIn: 11 }, 'offsetIn', 'Must be at least 12 to keep the branch on the run'],
  [
    'tee',
    { lengthIn: 36, offsetIn: 25 },
    'offsetIn',
    'Must be at most 24 to keep the branch on the run',
  ],
])('a 24 × 12 %s with %j has an error on %s', (type, fields, key, message) => {
  expect(translateItems(listProblems([createSizedFitting(type, fields)]))).toEqual([
    { path: `fittings.0.${key}`, message },
  ]);
});

test.each([
  ['transition', { outWidthIn: 12, outHeightIn: 12, lengthIn: null }],
  ['endCap', { shape: 'round', heightIn: null }],
  ['rectangularElbow', { throat: 'square', angleDeg: 90 }],
  ['rectangularElbow', { angleDeg: 180 }],
  ['tee', { lengthIn: 24 }],
  ['tee', { lengthIn: 36, offsetIn: 24 }],
  ['tee', { outWidthIn: 0.2, lengthIn: 0.3, offsetIn: 0.2 }],
])('a 24 × 12 %s with %j is valid', (type, fields) => {
  expect(listProblems([createSizedFitting(type, fields)])).toEqual([]);
});

describe('the review', () => {
  const completeFitting = createSizedFitting('endCap', { lengthIn: 1 });

  test('is empty when no drawing has a "?"', () => {
    const fittings = [completeFitting, createSizedFitting('rectangularElbow')];
    expect(listReviewItems(fittings)).toEqual([]);
  });

  test.each([
    [
      'roundElbow',
      { widthIn: 150 },
      false,
      'Fitting 1 measures 150 inches across. Did you mean millimetres?',
    ],
    [
      'rectangularElbow',
      { outHeightIn: 121 },
      false,
      'Fitting 1 measures 121 inches across. Did you mean millimetres?',
    ],
    [
      'roundElbow',
      { widthIn: 0.314961 },
      true,
      'Fitting 1 measures 8 millimetres across. Is that right?',
    ],
    [
      'tee',
      { outHeightIn: 14, lengthIn: 36, branchLengthIn: 6 },
      false,
      'The branch of fitting 1 is larger than its run.',
    ],
    [
      'roundElbow',
      { widthIn: null, heightIn: null },
      false,
      'Fitting 1 has no sizes, and will be left off the order.',
    ],
  ])('questions a %s with %j', (type, fields, isMetric, message) => {
    expect(
      translateItems(listReviewItems([createSizedFitting(type, fields)], isMetric)),
    ).toMatchObject([{ message }]);
  });

  test('accepts a diameter of 60, a side of 120 and any length', () => {
    const fittings = [
      createFitting('roundPipe', { widthIn: 60, lengthIn: 200 }),
      createSizedFitting('rectangularElbow', { widthIn: 120 }),
    ];

    expect(listReviewItems(fittings)).toEqual([]);
  });

  test('names one fitting without a length', () => {
    expect(
      translateItems(listReviewItems([completeFitting, createSizedFitting('endCap')])),
    ).toEqual([
      {
        path: 'fittings.1.lengthIn',
        message: 'Fitting 2 is missing a length. The shop will see a “?” on the drawing.',
      },
    ]);
  });

  test('counts a missing branch length or throat leg', () => {
    const tee = createSizedFitting('tee', { lengthIn: 36 });
    const elbow = createSizedFitting('rectangularElbow', { throat: 'square', inletLegIn: 6 });
    expect(translateItems(listReviewItems([tee, completeFitting, elbow]))).toMatchObject([
      { message: expect.stringContaining('Fitting 1') },
      { message: expect.stringContaining('Fitting 3') },
    ]);
  });
});
