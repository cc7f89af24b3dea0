import { startCrewForm } from '../../../../../../test/crewActions';
import { launchTestApp, renderPdfText } from '../../../../../../test/launchTestApp';
import { copyFormToken } from '../../../../forms/application/CopyFormUseCase';

test('the list row shows the topic, and Signed from the first signature', async () => {
  const { core, actions } = launchTestApp();
  await startCrewForm(actions, {
    names: ['Ana', 'Ben', 'Cai'],
    signedCount: 1,
    data: { topic: 'Hot work' },
  });
  expect(await core.formStore.allRows()).toMatchObject([
    {
      number: 'TB-0001',
      title: 'Hot work',
      status: 'signed',
      progress: { signedCount: 1, slotCount: 3 },
    },
  ]);
});

test('empty optional fields are not printed', async () => {
  const { phone, actions } = launchTestApp();
  const form = await actions.start('toolbox', { topic: 'Hot work' });
  expect(await renderPdfText(phone, form.id)).not.toMatch(/Time|Led by|concerns/);
});

test('Duplicate keeps the talk and the names, without the time, concerns, actions or signatures', async () => {
  const { services, actions } = launchTestApp();
  const talk = {
    topic: 'Hot work',
    notes: 'Permits',
    ledBy: 'Sam',
  };
  const source = await startCrewForm(actions, {
    names: ['Ana'],
    signedCount: 1,
    data: { ...talk, time: '07:00', concerns: 'No fire blanket', actions: 'Check extinguishers' },
  });
  expect(await services(copyFormToken).duplicateForm(source.id)).toMatchObject({
    status: 'draft',
    signatures: [],
    data: { ...talk, time: '', concerns: '', actions: '', attendees: [{ name: 'Ana' }] },
  });
});
