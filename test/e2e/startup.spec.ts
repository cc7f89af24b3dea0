import { expect, test } from './support/app';
import { startTapCounter } from './support/tapCounter';

test('a start-up report reaches the composer with every entered value', async ({ app }) => {
  const selectResult = (checkName, result) =>
    app.control(`${checkName} result`, 'radiogroup').getByRole('radio', { name: result }).click();
  await app.setCompany();
  await app.newForm('Start-up Report');
  await app.select('Equipment type', 'Rooftop unit');
  await app.tap('More details');
  await app.tap('Rated value beside each reading', 'checkbox');
  const details = {
    Model: 'RT-120G',
    Serial: 'SN-4471',
    'Unit tag': 'RTU-2',
    Make: 'Aerolux',
    Location: 'East roof',
    Deficiencies: 'Two braces are seized.',
  };
  await app.fill({
    ...details,
    'Reading 1 value': '207',
    'Reading 1 rated': '208',
    'Reading 6 value': '-20',
    'Reading 16 value': '−0.35',
  });
  await selectResult('Check 1', 'Pass');
  await selectResult('Check 2', 'Fail');

  await app.tap('E-mail');
  await app.tap('Sign now');
  await app.sign('Sam Okafor');

  const { body, pdf } = await app.mail();
  expect(body).toMatch(/^1 failed check: Shipping braces out\n[^]*Serial: SN-4471/);
  for (const expectedText of [
    ...Object.values(details),
    'Rooftop unit',
    'Volts L1–L2 208 207 V',
    'Volts L2–L3 V',
    'Outdoor air -20 °F',
    'External static -0.35 in. w.c.',
    'No damage Pass',
    'Shipping braces out FAIL',
    'Sam Okafor Technician',
  ]) {
    expect(pdf.text).toContain(expectedText);
  }
});

test('six rooftop start-ups, each signed, take at most 45 taps', async ({ app, page }) => {
  await app.setCompany({ 'Your name': 'Sam Okafor' });
  const countTaps = await startTapCounter(page);

  await app.newForm('Start-up Report');
  await app.select('Equipment type', 'Rooftop unit');
  await app.tap('Gas heat', 'checkbox');
  await app.tap('More details');
  await app.fill({ 'Unit tag': 'RTU-1' });
  for (let unitNumber = 1; unitNumber <= 6; unitNumber++) {
    if (unitNumber > 1) {
      await app.tap('More');
      await app.tap('Next unit');
      await expect(app.field('Unit tag')).toHaveValue(`RTU-${unitNumber}`);
    }
    await app.fill({ Serial: `SN-${unitNumber}` });
    await app.tap('Pass the rest');
    await app.tap('Signatures');
    await app.sign('Sam Okafor');
    await expect(app.byId('form-status')).toHaveText('Signed');
  }

  expect(await countTaps()).toBeLessThanOrEqual(45);
});

test('the keyboard’s Next moves down the values', async ({ app, page }) => {
  await app.newForm('Start-up Report');
  await app.select('Equipment type', 'Rooftop unit');
  await app.field('Reading 1 value').click();

  for (const volts of ['462', '465', '460']) {
    await page.keyboard.type(volts);
    await page.keyboard.press('Enter');
  }

  await expect(app.text('Voltage imbalance: 0.58%')).toBeVisible();
  await expect(app.field('Reading 4 value')).toBeFocused();
});
