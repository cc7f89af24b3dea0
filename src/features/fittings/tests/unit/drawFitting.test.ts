import { drawFitting } from '../../domain/drawing/drawFitting';
import { createFitting } from '../../domain/Fitting';
import { listOutlines } from '../outlines';
import { inchLocale } from '../sizeLocales';

const drawType = (type, fields = {}) =>
  drawFitting(createFitting(type, { widthIn: 24, heightIn: 12, ...fields }), inchLocale);
const drawTransition = (fields = {}) =>
  drawType('transition', { outWidthIn: 12, outHeightIn: 12, ...fields });

const listTexts = drawing => drawing.labels.map(({ text }) => text);

const listStepsFromTop = drawing =>
  drawing.labels
    .filter(({ text }) => /^[\d./ -]+(\(flat\)|left|right|up|down)?$/.test(text))
    .sort((a, b) => a.y - b.y)
    .map(({ text }) => text);

const listOutlinePoints = drawing => listOutlines(drawing)[0];

function getAspectRatio(drawing) {
  const points = listOutlinePoints(drawing);
  const getRange = values => Math.max(...values) - Math.min(...values);
  return getRange(points.map(([x]) => x)) / getRange(points.map(([, y]) => y));
}

describe('a transition', () => {
  test.each([
    ['centred', ['6', '6']],
    ['left', ['0 (flat)', '12']],
    ['right', ['12', '0 (flat)']],
  ])(
    'from 24 × 12 to 12 × 12 with alignment %s steps %j, left side first',
    (horizontalAlignment, expected) => {
      expect(listStepsFromTop(drawTransition({ horizontalAlignment }))).toEqual(expected);
    },
  );

  test.each([
    ['leftSideRight', 4, ['4 right', '8 left']],
    ['leftSideLeft', 2, ['2 left', '14 left']],
    ['rightSideRight', 3, ['15 right', '3 right']],
    ['rightSideLeft', 12, ['0 (flat)', '12 left']],
  ])(
    'from 24 to 12 measured as %s by %d labels both sides %j',
    (horizontalShift, horizontalShiftIn, expected) => {
      const drawing = drawTransition({
        horizontalAlignment: 'measured',
        horizontalShift,
        horizontalShiftIn,
      });

      expect(listStepsFromTop(drawing)).toEqual(expected);
    },
  );

  test('that is flat left has a straight upper edge in plan', () => {
    const [inletLeft, , , outletLeft] = listOutlinePoints(
      drawTransition({ horizontalAlignment: 'left' }),
    );
    expect(outletLeft[1]).toBe(inletLeft[1]);
  });

  test('that is flat on bottom takes the whole step on top', () => {
    const drawing = drawTransition({ outWidthIn: 24, outHeightIn: 8, verticalAlignment: 'bottom' });
    expect(listStepsFromTop(drawing)).toEqual(['4', '0 (flat)']);
  });

  test('has a plan and an elevation, each with the visible side first', () => {
    const textsFromTop = drawTransition()
      .labels.sort((a, b) => a.y - b.y)
      .map(({ text }) => text)
      .filter(text => /24|PLAN|ELEVATION/.test(text));
    expect(textsFromTop).toEqual(['24 × 12', 'PLAN', '12 × 24', 'ELEVATION']);
  });

  test('without a length is drawn with "L = ?"', () => {
    expect(listTexts(drawTransition())).toContain('L = ?');
  });

  test.each([
    [23.625, '5-13/16'],
    [24.1, '6.05'],
  ])('of width %d steps exactly %s', (widthIn, expected) => {
    expect(listStepsFromTop(drawTransition({ widthIn }))).toEqual([expected, expected]);
  });
});

describe('a rectangular elbow', () => {
  test('keeps width and height in the order entered', () => {
    const texts = listTexts(drawType('rectangularElbow', { widthIn: 12, heightIn: 24 }));
    expect(texts.filter(text => text.includes('×'))).toEqual(['12 × 24', '12 × 24']);
  });

  test('has a heel radius of throat plus width', () => {
    expect(listTexts(drawType('rectangularElbow', { radiusIn: 6 })).join(' ')).toContain(
      'Throat R 6 Heel R 30',
    );
  });

  test('takes the width as its default throat radius', () => {
    expect(listTexts(drawType('rectangularElbow')).join(' ')).toContain('Throat R 24');
  });

  test('that reduces has no heel radius', () => {
    expect(listTexts(drawType('rectangularElbow', { outWidthIn: 16 }))).not.toContain('Heel');
  });
});

test('a round elbow takes 1.5 diameters as its default centreline radius', () => {
  expect(listTexts(drawType('roundElbow', { widthIn: 10 }))).toContain('R 15');
});

test.each([
  ['width', ['PLAN', '24 × 12']],
  ['height', ['ELEVATION', '12 × 24']],
])('an offset across the %s is drawn in the plane of the shift', (offsetAxis, expected) => {
  expect(listTexts(drawType('offset', { offsetIn: 8, offsetAxis }))).toEqual(
    expect.arrayContaining(expected),
  );
});

test('a tee numbers its ends, with a default branch of the run size', () => {
  expect(listTexts(drawType('tee')).join(' ')).toContain(
    'End 1 24 × 12 End 2 24 × 12 End 3 24 × 12',
  );
});

test('a tee has its branch at the middle of the run by default', () => {
  expect(listTexts(drawType('tee', { lengthIn: 37 }))).toContain('18-1/2');
});

test('a round fitting ignores a height left over from its rectangular shape', () => {
  const drawing = drawType('endCap', { shape: 'round', heightIn: 7 });
  expect(drawing).toEqual(drawType('endCap', { shape: 'round', heightIn: null }));
});

test('typical sizes keep their proportions', () => {
  expect(getAspectRatio(drawType('endCap'))).toBeCloseTo(2);
});

test('200 × 1 is clamped to 5:1', () => {
  expect(getAspectRatio(drawType('endCap', { widthIn: 200, heightIn: 1 }))).toBeCloseTo(5);
});

test('invalid text gives no drawing, even with an earlier valid value', () => {
  const widthIn = { typed: '250', problem: 'Cannot be over 200 in', held: 24 };
  expect(drawTransition({ widthIn })).toBeUndefined();
});
