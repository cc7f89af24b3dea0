import { startCrewForm } from '../../../../../../test/crewActions';
import { launchTestApp, renderPdfText } from '../../../../../../test/launchTestApp';
import { copyFormToken } from '../../../../forms/application/CopyFormUseCase';

const createHazards = (...risks) =>
  risks.map(risk => ({ hazard: 'Ladder', risk, control: 'Secure it' }));

test.each([
  [['low', 'high', 'medium'], 'High'],
  [['low', null], 'Low (1 not rated)'],
  [[null], 'Not rated'],
  [[], 'Not rated'],
])('the e-mail reports the risks %j as "%s"', async (risks, expectedRisk) => {
  const { phone, actions } = launchTestApp();
  const data = { hazards: createHazards(...risks) };
  const form = await startCrewForm(actions, {
    type: 'hazard',
    names: ['Ana'],
    signedCount: 1,
    data,
  });
  await actions.send(form.id);
  expect(phone.mailed[0].body.split('\n')).toContain(`Highest risk: ${expectedRisk}`);
});

test('an unrated hazard prints as "Not rated"', async () => {
  const { phone, actions } = launchTestApp();
  const form = await actions.start('hazard', { hazards: createHazards(null) });
  expect(await renderPdfText(phone, form.id)).toContain('Ladder Not rated Secure it');
});

test('a blank hazard row is not printed', async () => {
  const { phone, actions } = launchTestApp();
  const form = await actions.start('hazard', {
    hazards: [{ hazard: ' ', risk: null, control: '' }],
  });
  expect(await renderPdfText(phone, form.id)).not.toContain('Not rated');
});

test('the list title is the task', async () => {
  const { core, actions } = launchTestApp();
  await actions.start('hazard', { task: 'Replace compressor' });
  expect(await core.formStore.allRows()).toMatchObject([
    { number: 'HA-0001', title: 'Replace compressor' },
  ]);
});

test('Duplicate keeps the assessment and the names, without the time or signatures', async () => {
  const { services, actions } = launchTestApp();
  const assessment = {
    task: 'Replace compressor',
    hazards: createHazards('high'),
    ppe: ['Hi-vis'],
  };
  const source = await startCrewForm(actions, {
    type: 'hazard',
    names: ['Ana', 'Ben'],
    signedCount: 2,
    data: { ...assessment, time: '07:00' },
  });
  expect(await services(copyFormToken).duplicateForm(source.id)).toMatchObject({
    status: 'draft',
    signatures: [],
    data: { ...assessment, time: '', workers: [{ name: 'Ana' }, { name: 'Ben' }] },
  });
});
