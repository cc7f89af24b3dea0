import { testPrintContext } from '../../../../../test/standIns/testPrintContext';
import { createFitting } from '../../domain/Fitting';
import { createFittingOrder } from '../../domain/FittingOrder';
import { buildPieceListBlocks } from '../../domain/takeoff/pieceListBlocks';
import { findSheetWeight } from '../../domain/takeoff/sheetWeights';

const inlet = { widthIn: 24, heightIn: 12 };
const duct = createFitting('straightDuct', { ...inlet, lengthIn: 59, gauge: '24' });
const fourDucts = Array(4).fill(duct);

const buildBlocks = (fittings, fields = {}) =>
  buildPieceListBlocks(
    createFittingOrder({ fittings, material: { key: 'material.galvanized' }, ...fields }),
    testPrintContext,
  );
const buildRows = (firstFitting, fields) =>
  buildBlocks([firstFitting, ...fourDucts], fields)[0].rows;
const getTotals = rows =>
  rows
    .at(-1)
    .slice(-3)
    .map(({ text }) => text);

test.each([
  ['straightDuct', duct, '29.50', '34.1'],
  ['roundPipe', { widthIn: 8, lengthIn: 60, gauge: '26' }, '10.47', '9.5'],
  ['rectangularElbow', { ...inlet, radiusIn: 24 }, '28.27', '?'],
  ['transition', { ...inlet, outWidthIn: 12, outHeightIn: 12, lengthIn: 18 }, '7.66', '?'],
])('the worked %s has its known area and weight', (type, fields, area, weight) => {
  expect(buildRows(createFitting(type, fields))[0].slice(-2)).toEqual([area, weight]);
});

test('a line lists its fitting, with figures for its whole quantity', () => {
  const [row] = buildRows({ ...duct, tag: 'SA-1', qty: 3, inletEnd: 'TDC', outletEnd: 'Raw' });

  expect(row.join(' | ')).toBe(
    '1. SA-1 | Straight duct | 24\u00a0×\u00a012\nlength 59 | 24 | TDC, Raw | 3 | 88.50 | 102.3',
  );
});

test('the last line sums the pieces, areas and weights', () => {
  expect(getTotals(buildRows({ ...duct, qty: 2 }))).toEqual(['6', '177.00', '204.6']);
});

test('a total shows that it leaves out an unknown figure', () => {
  expect(getTotals(buildRows({ ...duct, lengthIn: null }))).toEqual([
    '5',
    '118.00 + ?',
    '136.4 + ?',
  ]);
});

test('a metric order lists square metres and kilograms', () => {
  expect(buildRows(duct, { isMetric: true })[0].slice(-2)).toEqual(['2.74', '15.5']);
});

test('four fittings have no piece list', () => {
  expect(buildBlocks([...fourDucts, createFitting('tee')])).toEqual([]);
});

test.each([
  [{ key: 'material.paintGrip' }, '30', 0.656],
  [{ key: 'material.blackSteel' }, '16', 2.5],
  ['stainless ', '22 GA', 1.3],
  ['Galvanizado', 'cal. 26', 0.906],
  ['galv', '24ga.', 1.156],
  [{ key: 'material.aluminum' }, '24', undefined],
  ['', '24', undefined],
  ['galv', '25', undefined],
  ['galv', '24 or 22', undefined],
  ['galv', { key: 'gauge.shopStandard' }, undefined],
])('%j at gauge %j weighs %s lb/ft²', (material, gauge, expected) => {
  expect(findSheetWeight(material, gauge)).toBe(expected);
});
