import { expect, test } from './support/app';
import { listSampleNumbers } from './support/sampleNumbers';

test('"Load sample data" creates one form of each type', async ({ app }) => {
  await app.loadSampleData();

  for (const formNumber of await listSampleNumbers(app)) {
    await app.fill({ 'Search forms': formNumber });
    await expect(app.byId('form-row')).toHaveText([new RegExp(formNumber)]);
  }
});
