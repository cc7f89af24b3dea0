import { applyEquipmentTemplate, toggleRooftopOption } from '../../domain/applyEquipmentTemplate';
import { startupDefinition } from '../../domain/startupDefinition';

const createRooftopData = () => applyEquipmentTemplate(startupDefinition.blank(), 'rooftop');

test('a template fills in labels but no values or results', () => {
  const { readings, checks } = createRooftopData();

  expect(readings.map(reading => reading.value)).toEqual(Array(17).fill(null));
  expect(checks.map(check => check.result)).toEqual(Array(15).fill(null));
});

test('another template replaces unmodified rows', () => {
  expect(applyEquipmentTemplate(createRooftopData(), 'boiler')).toEqual(
    applyEquipmentTemplate(startupDefinition.blank(), 'boiler'),
  );
});

test('another template retains a reading of zero', () => {
  const data = createRooftopData();
  const reading = data.readings.find(({ param }) => param.key === 'reading.outdoorAir');
  reading.value = 0;

  expect(applyEquipmentTemplate(data, 'boiler').readings).toContainEqual(reading);
});

test('another template retains a row that the user added', () => {
  const data = createRooftopData();
  const check = { label: 'Seismic restraints', result: null };
  data.checks.push(check);

  expect(applyEquipmentTemplate(data, 'boiler').checks).toContainEqual(check);
});

test('an answered check that both templates contain is not duplicated', () => {
  const data = createRooftopData();
  data.checks[0].result = 'fail';

  const { checks } = applyEquipmentTemplate(data, 'boiler');

  expect(checks.filter(({ label }) => label.key === 'check.noDamage')).toEqual([data.checks[0]]);
});

test('a template does not overwrite a typed equipment name', () => {
  const data = { ...createRooftopData(), equipment: '10-ton package unit' };

  expect(applyEquipmentTemplate(data, 'boiler').equipment).toBe('10-ton package unit');
});

test('selecting the current type again changes nothing', () => {
  const data = createRooftopData();
  data.readings[3].value = 24;
  data.checks.pop();

  expect(applyEquipmentTemplate(data, 'rooftop')).toEqual(data);
});

const listReadingKeys = ({ readings }) => readings.map(({ param }) => param.key);

test('another template keeps a blank reading between its filled neighbours', () => {
  const data = createRooftopData();
  data.readings[0].value = 462;
  data.readings[2].value = 460;

  const furnaceData = applyEquipmentTemplate(data, 'furnace');

  expect(furnaceData.readings.slice(0, 3).map(({ value }) => value)).toEqual([462, null, 460]);
  expect(listReadingKeys(furnaceData)).toEqual(
    listReadingKeys(applyEquipmentTemplate(startupDefinition.blank(), 'furnace')),
  );
});

describe('a rooftop option', () => {
  test.each([
    ['gasHeat', 'reading.manifoldPressure'],
    ['secondCircuit', 'reading.circuit2Superheat'],
  ])('%s adds %s', (option, key) => {
    expect(listReadingKeys(toggleRooftopOption(createRooftopData(), option))).toContain(key);
  });

  test('that is turned off leaves only its filled rows', () => {
    const data = toggleRooftopOption(createRooftopData(), 'gasHeat');
    const reading = Object.assign(data.readings.at(-1), { value: 3.2 });

    expect(toggleRooftopOption(data, 'gasHeat')).toEqual({
      ...createRooftopData(),
      readings: [...createRooftopData().readings, reading],
    });
  });

  test('is removed by another template', () => {
    const data = toggleRooftopOption(createRooftopData(), 'secondCircuit');

    expect(applyEquipmentTemplate(data, 'boiler')).toEqual(
      applyEquipmentTemplate(startupDefinition.blank(), 'boiler'),
    );
  });
});
