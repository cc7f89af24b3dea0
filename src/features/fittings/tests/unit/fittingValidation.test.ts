import { translateItems } from '../../../../../test/standIns/testLocale';
import { createFitting, fittingSchema, fittingTypes } from '../../domain/Fitting';
import { findFittingProblems, listMissingLengths } from '../../domain/fittingValidation';

const createSizedFitting = (type, fields = {}) =>
  createFitting(type, { widthIn: 24, heightIn: 12, ...fields });

test.each(fittingTypes)('a new %s passes the schema', type => {
  expect(fittingSchema.parse(createFitting(type))).toEqual(createFitting(type));
});

test('blank fittings do not block the form', () => {
  expect(findFittingProblems(fittingTypes.map(type => createFitting(type)))).toEqual([]);
});

test.each([
  ['transition', { outHeightIn: 12 }, 'outWidthIn', 'Required'],
  ['transition', { outWidthIn: 12 }, 'outHeightIn', 'Required'],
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
  expect(translateItems(findFittingProblems([createSizedFitting(type, fields)]))).toEqual([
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
  expect(findFittingProblems([createSizedFitting(type, fields)])).toEqual([]);
});

describe('the review', () => {
  const completeFitting = createSizedFitting('endCap', { lengthIn: 1 });

  test('is empty when no drawing has a "?"', () => {
    const fittings = [
      completeFitting,
      createSizedFitting('rectangularElbow'),
      createFitting('tee'),
    ];
    expect(listMissingLengths(fittings)).toEqual([]);
  });

  test('names one fitting without a length', () => {
    expect(
      translateItems(listMissingLengths([completeFitting, createSizedFitting('endCap')])),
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
    expect(translateItems(listMissingLengths([tee, completeFitting, elbow]))).toMatchObject([
      { message: expect.stringContaining('Fitting 1') },
      { message: expect.stringContaining('Fitting 3') },
    ]);
  });
});
