import { createForm } from './support/steps';
import { expect, test } from './support/test';

async function startRooftopReport(app) {
  await createForm(app, 'Start-up Report');
  await app.tap('Equipment type');
  await app.tap('Rooftop unit');
}

for (const fontScale of [1, 2]) {
  test(`the next unit keeps the rows and rated values, with text at ${fontScale}×`, async ({
    launch,
  }) => {
    const app = await launch({ fontScale });
    await startRooftopReport(app);
    await app.tap('Second circuit', 'checkbox');
    await app.tap('Superheat');
    await app.fill({ 'Reading 11 unit': 'K' });
    await app.tap('Done');
    await app.tap('More details');
    await app.tap('Rated value beside each reading', 'checkbox');
    await app.fill({ 'Unit tag': 'RTU-09', 'Reading 24 rated': '14', 'Reading 24 value': '12' });
    await app.doubleTap('Pass the rest');

    await app.tap('More');
    await app.tap('Next unit');

    expect(
      ['Unit tag', 'Reading 24 rated', 'Reading 24 value'].map(name => app.getValue(name)),
    ).toEqual(['RTU-10', '14', '']);
  });
}
