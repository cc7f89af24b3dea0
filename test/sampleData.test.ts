import { SampleClock } from '../dev/samples/SampleClock';
import { seedSampleData } from '../dev/samples/seedSampleData';
import { launchTestApp } from './launchTestApp';

test('the sample data has a form of every registered type', async () => {
  const { phone, services, core } = launchTestApp();

  await seedSampleData(services, new SampleClock(phone.time));

  const sampleTypes = (await core.formStore.allRows()).map(({ type }) => type);
  expect(new Set(sampleTypes)).toEqual(new Set(core.catalog.all.map(({ type }) => type)));
});
