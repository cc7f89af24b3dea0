import { screen } from '@testing-library/react-native';
import { coreToken } from '../dev/coreToken';
import { Easel } from '../src/application/Easel';
import { launchTestApp } from './launchTestApp';
import { renderApp } from './renderApp';
import { scenePainter } from './standIns/scenePainter';

/** Stores an RFI on a new test phone, with one photo for each of `captions`. */
export async function createRfi({ data = {}, captions = [] } = {}) {
  const { phone, services, actions } = launchTestApp();
  const { id: formId } = await actions.start('rfi', data);
  for (const caption of captions) {
    await actions.addPhoto(formId, caption);
  }
  return {
    phone,
    services,
    actions,
    formId,
    /** Reads through a new launch, so it sees only what is durable. */
    readForm: () => phone.launch()(coreToken).formStore.get(formId),
    listFiles: async directory => (await phone.files.list(directory)).map(entry => entry.path),
  };
}

/**
 * Mounts the app and opens RFI-0001. Jest decodes no images, so `scenePainter` measures and renders
 * them. Call `jest.restoreAllMocks` after each test.
 */
export async function openRfiEditor(phone) {
  const painter = scenePainter(phone.ports, phone.painted);
  jest.spyOn(Easel.prototype, 'measure').mockImplementation(painter.measure);
  jest.spyOn(Easel.prototype, 'paint').mockImplementation(painter.paint);
  const app = renderApp(phone);
  await app.tap(/RFI-0001/);
  await screen.findByLabelText('Subject');
  return app;
}
