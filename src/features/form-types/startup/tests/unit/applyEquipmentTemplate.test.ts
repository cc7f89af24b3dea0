import { testPrintContext } from '../../../../../../test/standIns/testPrintContext';
import { applyEquipmentTemplate } from '../../domain/applyEquipmentTemplate';
import { startupDefinition } from '../../domain/startupDefinition';

const { resolveText } = testPrintContext;

const createRooftopData = () =>
  applyEquipmentTemplate(startupDefinition.blank(), 'rooftop', resolveText);

test('a template fills in labels but no values or results', () => {
  const { readings, checks } = createRooftopData();

  expect(readings.map(reading => reading.value)).toEqual(Array(15).fill(null));
  expect(checks.map(check => check.result)).toEqual(Array(15).fill(null));
});

test('another template replaces unmodified rows', () => {
  expect(applyEquipmentTemplate(createRooftopData(), 'boiler', resolveText)).toEqual(
    applyEquipmentTemplate(startupDefinition.blank(), 'boiler', resolveText),
  );
});

test('another template retains a reading of zero', () => {
  const data = createRooftopData();
  const reading = data.readings.find(({ param }) => param.key === 'reading.outdoorAir');
  reading.value = 0;

  expect(applyEquipmentTemplate(data, 'boiler', resolveText).readings).toContainEqual(reading);
});

test('another template retains a row that the user added', () => {
  const data = createRooftopData();
  const check = { label: 'Seismic restraints', result: null };
  data.checks.push(check);

  expect(applyEquipmentTemplate(data, 'boiler', resolveText).checks).toContainEqual(check);
});

test('an answered check that both templates contain is not duplicated', () => {
  const data = createRooftopData();
  data.checks[0].result = 'fail';

  const { checks } = applyEquipmentTemplate(data, 'boiler', resolveText);

  expect(checks.filter(({ label }) => label.key === 'check.noDamage')).toEqual([data.checks[0]]);
});

test('a template does not overwrite a typed equipment name', () => {
  const data = { ...createRooftopData(), equipment: '10-ton package unit' };

  expect(applyEquipmentTemplate(data, 'boiler', resolveText).equipment).toBe('10-ton package unit');
});

test('selecting the current type again changes nothing', () => {
  const data = createRooftopData();
  data.readings[3].value = 24;
  data.checks.pop();

  expect(applyEquipmentTemplate(data, 'rooftop', resolveText)).toEqual(data);
});
