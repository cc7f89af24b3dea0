import { createFitting } from '../../domain/Fitting';
import { formatMainSizes } from '../../domain/fittingText';
import { validateFitting } from '../../domain/fittingValidation';
import { convertSizes, keepNumbers } from '../../domain/switchLengthUnit';
import { inchLocale, millimetreLocale } from '../sizeLocales';

const pipe = createFitting('roundPipe', { widthIn: 6, lengthIn: 23 + 31 / 32 });
const createMetricFitting = (type, millimetres) =>
  keepNumbers(createFitting(type, millimetres), 'millimetres', inchLocale);

test('converting to millimetres keeps the part’s size', () => {
  expect(formatMainSizes(convertSizes(pipe, 'millimetres'), millimetreLocale)).toBe(
    'Ø 152.4, length 608.81',
  );
});

test('converting there and back changes nothing', () => {
  expect(convertSizes(convertSizes(pipe, 'millimetres'), 'inches')).toEqual(pipe);
});

test('converting to inches keeps four decimals', () => {
  const metricPipe = createMetricFitting('roundPipe', { widthIn: 150, lengthIn: 1270 });

  expect(formatMainSizes(convertSizes(metricPipe, 'inches'), inchLocale)).toBe(
    'Ø 5.9055, length 50',
  );
});

test('keeping the numbers accepts text that was over the limit in inches', () => {
  const widthIn = { typed: '300', problem: 'overInchLimit', held: null };

  expect(formatMainSizes(createMetricFitting('roundElbow', { widthIn }), millimetreLocale)).toBe(
    'Ø 300, 90°',
  );
});

test('keeping the numbers rejects a size that is over the limit in inches', () => {
  const elbow = keepNumbers(
    createMetricFitting('roundElbow', { widthIn: 300 }),
    'inches',
    inchLocale,
  );

  expect(elbow.widthIn).toEqual({ typed: '300', problem: 'overInchLimit', held: null });
});

test('keeping the numbers leaves no invalid text in a hidden field', () => {
  const cap = createMetricFitting('endCap', { shape: 'round', widthIn: 100, heightIn: 300 });

  expect(keepNumbers(cap, 'inches', inchLocale).heightIn).toBeNull();
});

test('a branch that is flush with the end of its run stays valid in both units', () => {
  for (let outWidthIn = 100; outWidthIn <= 600; outWidthIn += 10) {
    const tee = createMetricFitting('tee', {
      widthIn: 600,
      heightIn: 300,
      lengthIn: 700,
      outWidthIn,
      offsetIn: 700 - outWidthIn / 2,
    });

    expect([tee, convertSizes(tee, 'inches')].flatMap(validateFitting)).toEqual([]);
  }
});
