import { computeReadings } from '../../domain/computedReadings';

const createReading = (name, value, unit) => ({
  param: { key: `reading.${name}` },
  value,
  unit,
  rated: null,
});
const createLegs = volts =>
  ['voltsL1L2', 'voltsL2L3', 'voltsL1L3'].map((name, index) =>
    createReading(name, volts[index], 'V'),
  );

test.each([
  [[462, 465, 460], 0.58],
  [[208, 208, 208], 0],
  [[230, 230, 221], 2.64],
  [[240, null, null], undefined],
  [[0, 0, 0], undefined],
  [[462, 465, { typed: '46x', problem: 'notNumber', held: 460 }], undefined],
])('legs of %j have an imbalance of %s', (volts, expected) => {
  expect(computeReadings(createLegs(volts)).imbalancePercent).toBe(expected);
});

test.each([
  [75.3, 55.1, 20.2],
  [68, 110, 42],
  [-5, 20, 25],
])('return air of %d and supply air of %d have a split of %d', (returnAir, supplyAir, degrees) => {
  const readings = [
    createReading('returnAir', returnAir, '°F'),
    createReading('supplyAir', supplyAir, '°F'),
  ];

  expect(computeReadings(readings).temperatureSplit).toEqual({ degrees, unit: '°F' });
});

test('temperatures in different units have no split', () => {
  const readings = [createReading('returnAir', 75, '°F'), createReading('supplyAir', 13, '°C')];

  expect(computeReadings(readings).temperatureSplit).toBeUndefined();
});

test('a typed label counts as the built-in one', () => {
  const readings = createLegs([462, 465, 460]);
  readings[0].param = 'volts l1-l2 ';

  expect(computeReadings(readings).imbalancePercent).toBe(0.58);
});
