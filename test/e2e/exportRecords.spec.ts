import { unzipSync } from 'fflate';
import { auditScreen } from './screens/auditScreen';
import { openView } from './screens/tourSteps';
import { expect, test } from './support/app';
import { readPdf } from './support/readPdf';
import { startTapCounter } from './support/tapCounter';

async function createForm(app, typeName, values, date) {
  await app.page.clock.setSystemTime(new Date(`${date}T20:00:00Z`));
  await app.newForm(typeName);
  await app.fill(values);
  await app.tap('Back');
}

test.beforeEach(async ({ app }) => {
  await createForm(app, 'Hazard Assessment', { Task: 'Hang duct' }, '2027-02-15');
  await createForm(app, 'RFI', { Subject: 'Beam clash' }, '2027-02-16');
  await createForm(app, 'Hazard Assessment', { Task: 'Set curb' }, '2027-03-10');
});

test('last month’s safety records for a project reach the share sheet in 8 taps', async ({
  app,
}) => {
  const getTapCount = await startTapCounter(app.page);
  await app.tap('Select or export');
  await app.tap('Export records');
  await app.tap('Last month', 'radio');
  await app.tap('Safety', 'radio');
  await app.tap('Choose projects', 'radio');
  await app.tap('Harbour View', 'checkbox');
  const zip = await app.download(() => app.tap('Export 1 form'));

  expect(await getTapCount()).toBeLessThanOrEqual(8);
  const files = unzipSync(zip.bytes);
  const pdfName = '2027-02-15 HA-0001 Harbour View.pdf';
  expect(Object.keys(files).sort()).toEqual([pdfName, 'Index.csv']);
  expect((await readPdf(Buffer.from(files[pdfName]))).text).toContain('Hang duct');
});

test('selection and the export are accessible and fit 320 px', async ({ app }) => {
  test.slow();
  const defects = [];
  const inspect = async screenName => {
    const screenDefects = await auditScreen(app.page);
    defects.push(...screenDefects.map(defect => `${screenName}: ${defect}`));
  };

  await app.select('Dates', 'Choose dates');
  await app.tap('Select or export');
  await openView(app, 'Select forms', '0 selected');
  await app.tap(/^RFI-0001/, 'checkbox');
  await inspect('Forms, selecting');
  await app.tap('Stop selecting');
  await app.tap('Select or export');
  await openView(app, 'Export records');
  for (const name of ['This year', 'Choose dates', 'Choose projects']) {
    await app.tap(name, 'radio');
  }
  await inspect('Export records');

  expect(defects).toEqual([]);
});
