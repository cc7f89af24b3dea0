import { launchTestApp, renderPdfText } from '../../../../../../test/launchTestApp';
import { copyFormToken } from '../../../../forms/application/CopyFormUseCase';

const reportData = {
  equipment: 'Rooftop unit',
  serial: 'SN-4471',
  readings: [
    { param: 'Return static', value: -0.35, unit: 'in. w.c.', rated: null },
    { param: 'Outdoor air', value: -20, unit: '°F', rated: null },
    { param: 'Superheat', value: null, unit: '°F', rated: null },
  ],
  checks: [
    { label: 'Belts', result: 'pass' },
    { label: 'Economizer', result: 'fail' },
    { label: 'Filters', result: null },
  ],
  deficiencies: 'Actuator seized',
};

let phone, services, actions, form;

beforeEach(async () => {
  ({ phone, services, actions } = launchTestApp());
  form = await actions.start('startup', reportData);
});

test('negative readings print, and a blank reading stays blank', async () => {
  expect(await renderPdfText(phone, form.id)).toContain(
    'Return static -0.35 in. w.c. Outdoor air -20 °F Superheat °F',
  );
});

test('the Rated column is omitted when no reading has a rated value', async () => {
  expect(await renderPdfText(phone, form.id)).toContain('Parameter Measured Unit');
});

test('an unanswered check prints as "Not checked"', async () => {
  expect(await renderPdfText(phone, form.id)).toContain('Filters Not checked');
});

test('failed checks precede the equipment details in the PDF', async () => {
  expect(await renderPdfText(phone, form.id)).toContain('1 failed check: Economizer Equipment');
});

test('failed checks are the first line of the e-mail', async () => {
  await actions.sign(form.id);
  await actions.send(form.id);

  expect(phone.mailed[0].body).toMatch(/^1 failed check: Economizer\n/);
});

test('a report with no failed check has no failure notice', async () => {
  await actions.edit(form.id, { checks: [{ label: 'Belts', result: 'pass' }] });

  expect(await renderPdfText(phone, form.id)).not.toContain('failed');
});

test('e-mail requires the technician’s signature', async () => {
  await actions.send(form.id);
  expect(phone.mailed).toEqual([]);
});

test('a duplicate has the labels but no serial, values, results or deficiencies', async () => {
  const { data } = await services(copyFormToken).duplicateForm(form.id);

  expect(data).toMatchObject({
    equipment: 'Rooftop unit',
    serial: '',
    readings: reportData.readings.map(({ param }) => ({ param, value: null })),
    checks: reportData.checks.map(({ label }) => ({ label, result: null })),
    deficiencies: '',
  });
});

test('the refrigerant and the computed readings print', async () => {
  const readings = Object.entries({
    'Volts L1–L2': 462,
    'Volts L2–L3': 465,
    'Volts L1–L3': 460,
  }).map(([param, value]) => ({ param, value, unit: 'V', rated: null }));
  await actions.edit(form.id, { readings, refrigerant: 'R-454B' });

  expect(await renderPdfText(phone, form.id)).toMatch(/R-454B.*Voltage imbalance 0\.58%/);
});
