import { applyEquipmentTemplate } from '../../domain/applyEquipmentTemplate';
import { startupDefinition } from '../../domain/startupDefinition';

const createRooftopData = () => applyEquipmentTemplate(startupDefinition.blank(), 'Rooftop unit');

test('a template fills in labels but no values or results', () => {
  const { readings, checks } = createRooftopData();

  expect(readings.map(reading => reading.value)).toEqual(Array(15).fill(null));
  expect(checks.map(check => check.result)).toEqual(Array(15).fill(null));
});

test('another template replaces unmodified rows', () => {
  expect(applyEquipmentTemplate(createRooftopData(), 'Boiler or pump')).toEqual(
    applyEquipmentTemplate(startupDefinition.blank(), 'Boiler or pump'),
  );
});

test('another template retains a reading of zero', () => {
  const data = createRooftopData();
  const reading = data.readings.find(({ param }) => param === 'Outdoor air');
  reading.value = 0;

  expect(applyEquipmentTemplate(data, 'Boiler or pump').readings).toContainEqual(reading);
});

test('another template retains a row that the user added', () => {
  const data = createRooftopData();
  const check = { label: 'Seismic restraints', result: null };
  data.checks.push(check);

  expect(applyEquipmentTemplate(data, 'Boiler or pump').checks).toContainEqual(check);
});

test('an answered check that both templates contain is not duplicated', () => {
  const data = createRooftopData();
  data.checks[0].result = 'fail';

  const { checks } = applyEquipmentTemplate(data, 'Boiler or pump');

  expect(checks.filter(({ label }) => label === 'No damage')).toEqual([data.checks[0]]);
});

test('a template does not overwrite a typed equipment name', () => {
  const data = { ...createRooftopData(), equipment: '10-ton package unit' };

  expect(applyEquipmentTemplate(data, 'Boiler or pump').equipment).toBe('10-ton package unit');
});

test('selecting the current type again changes nothing', () => {
  const data = createRooftopData();
  data.readings[3].value = 24;
  data.checks.pop();

  expect(applyEquipmentTemplate(data, 'Rooftop unit')).toEqual(data);
});
