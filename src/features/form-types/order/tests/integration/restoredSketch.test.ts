import { launchTestApp } from '../../../../../../test/launchTestApp';
import { updateSketchThumbnailToken } from '../../application/UpdateSketchThumbnailUseCase';

test('a restored version does not keep the thumbnail of a later sketch', async () => {
  const { services, core, actions } = launchTestApp();
  const createSketch = points => ({
    sketchUri: null,
    sketchStrokes: [{ kind: 'pen', colour: 'black', points }],
  });
  const { id } = await actions.start('order', createSketch('20,20 80,80'));
  await actions.sign(id);
  await actions.edit(id, createSketch('10,90 90,10'));
  await services(updateSketchThumbnailToken).execute(id);
  const { sketchUri } = (await core.formStore.get(id)).data;
  expect((await actions.restoreVersion(id)).data.sketchUri).not.toBe(sketchUri);
});
