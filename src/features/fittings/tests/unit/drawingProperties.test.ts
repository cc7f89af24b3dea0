import fc from 'fast-check';
import { labelLeading } from '../../../../domain/Drawing';
import { textWidth } from '../../../../domain/services/textWidth';
import { compactFrame, drawFitting, standardFrame } from '../../domain/drawing/drawFitting';
import { fittingTypes } from '../../domain/Fitting';
import { listDimensionFields } from '../../domain/fittingFields';
import { formatLength } from '../../domain/lengths';
import { createValidFittingArbitrary } from '../fittingArbitraries';
import { crossesItself, listOutlines } from '../outlines';
import { inchLocale, millimetreLocale } from '../sizeLocales';

const sampleCount = 75;
const cases = fittingTypes.flatMap(type => [
  { type, locale: inchLocale, seed: 2412 },
  { type, locale: millimetreLocale, seed: 600 },
]);

const listPathPoints = ({ paths }) =>
  paths.flatMap(({ d }) => d.split(/[ML]/).slice(1)).map(pair => pair.split(' ').map(Number));

const getLabelBox = ({ text, x, y, size, bold }) => ({
  text,
  left: x,
  top: y,
  right: x + textWidth(text, size, bold),
  bottom: y + size * labelLeading,
});

const listAllPoints = drawing => [
  ...listPathPoints(drawing),
  ...drawing.labels.map(getLabelBox).flatMap(box => [
    [box.left, box.top],
    [box.right, box.bottom],
  ]),
];

/** Consecutive lines of one label touch, so rounding error needs a tolerance. */
const overlapsBox = (a, b) =>
  Math.min(a.right, b.right) - Math.max(a.left, b.left) > 1e-6 &&
  Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 1e-6;

/** Whole numbers as printed, so that "2" does not match inside "24" or "2-1/2". */
const listPrintedNumbers = ({ labels }) =>
  labels
    .filter(({ text }) => !text.startsWith('End '))
    .flatMap(({ text }) => text.match(/(\d+-)?\d+\/\d+|[\d.]+°?/g) ?? []);

function listUnlabelledDimensions({ drawing, fitting }, locale) {
  const printedNumbers = listPrintedNumbers(drawing);
  return listDimensionFields(fitting)
    .filter(({ key }) => fitting[key] !== null)
    .map(({ key }) =>
      key === 'angleDeg' ? `${fitting[key]}°` : formatLength(fitting[key], locale),
    )
    .filter(text => !printedNumbers.includes(text));
}

describe.each(cases)('any valid $type in $locale.lengthUnit', ({ type, locale, seed }) => {
  let samples;
  beforeAll(() => {
    samples = fc
      .sample(createValidFittingArbitrary(type), { seed, numRuns: sampleCount })
      .flatMap(fitting =>
        [standardFrame, compactFrame].map(frame => ({
          fitting,
          drawing: drawFitting(fitting, locale, { frame }),
        })),
      );
  });
  const findCounterexample = predicate => samples.find(sample => !predicate(sample))?.fitting;

  test('has finite coordinates', () => {
    const hasFiniteValues = ({ drawing }) =>
      [drawing.width, drawing.height, ...listAllPoints(drawing).flat()].every(Number.isFinite);
    expect(findCounterexample(hasFiniteValues)).toBeUndefined();
  });

  test('lies inside its frame', () => {
    const isInsideFrame = ({ drawing }) =>
      listAllPoints(drawing).every(
        ([x, y]) => x >= 0 && y >= 0 && x <= drawing.width && y <= drawing.height,
      );
    expect(findCounterexample(isInsideFrame)).toBeUndefined();
  });

  test('keeps its text at 90% of the standard size or more', () => {
    const isLegible = ({ drawing }) => standardFrame.height / drawing.height >= 0.9;
    expect(findCounterexample(isLegible)).toBeUndefined();
  });

  test('labels every entered dimension', () => {
    const isFullyLabelled = sample => listUnlabelledDimensions(sample, locale).length === 0;
    expect(findCounterexample(isFullyLabelled)).toBeUndefined();
  });

  test('has no outline that crosses itself', () => {
    const hasSimpleOutlines = ({ drawing }) => !listOutlines(drawing).some(crossesItself);

    expect(findCounterexample(hasSimpleOutlines)).toBeUndefined();
  });

  test('has no overlapping labels', () => {
    const hasDisjointLabels = ({ drawing }) => {
      const boxes = drawing.labels.map(getLabelBox);
      return boxes.every(a => boxes.every(b => a === b || !overlapsBox(a, b)));
    };
    expect(findCounterexample(hasDisjointLabels)).toBeUndefined();
  });
});
