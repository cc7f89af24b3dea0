import { acceptingPrompts } from '../../../../../dev/standIns/acceptingPrompts';
import { previewFormToken } from '../../../delivery/application/PreviewFormUseCase';
import { createDevice, joinDevice } from '../support/testDevice';

test('previewing another phone’s draft Daily Report is not a change on two phones', async () => {
  const foreman = createDevice();
  const { projectId } = await foreman.start('rfi');
  const { id } = await foreman.start('dailyReport', {}, projectId);
  const office = await joinDevice(foreman, 'OF');
  await office.services(previewFormToken).checkForm(id, acceptingPrompts);
  await foreman.edit(id, { delays: 'Crane late' });

  await office.restoreFrom(foreman);

  expect(await office.formStore.get(id)).toMatchObject({
    conflicts: [],
    data: { delays: 'Crane late' },
  });
});
