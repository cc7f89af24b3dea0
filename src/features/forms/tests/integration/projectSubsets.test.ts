import { launchTestApp } from '../../../../../test/launchTestApp';
import { splitIntoSubsets } from '../../domain/projectOverview';

test('a void form does not count as unsent', async () => {
  const { core, actions } = launchTestApp();
  await actions.setVoid((await actions.start('rfi')).id);
  await actions.start('rfi');

  expect(splitIntoSubsets(await core.formStore.allRows()).unsent).toMatchObject([
    { number: 'RFI-0002' },
  ]);
});
