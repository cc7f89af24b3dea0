import { expect, test } from './support/app';

test('"Load sample data" creates one form of each type', async ({ app }) => {
  await app.loadSampleData();

  await expect(app.text('7 forms')).toBeVisible();
  for (const prefix of ['ORD', 'WO', 'RFI', 'TR', 'HA', 'TB', 'SR']) {
    await app.fill({ 'Search forms': `${prefix}-0001` });
    await expect(app.byId('form-row')).toHaveText([new RegExp(`${prefix}-0001`)]);
  }
});
