import { acceptingPrompts } from '../../../../../../dev/standIns/acceptingPrompts';
import { startCrewForm } from '../../../../../../test/crewActions';
import { launchTestApp, renderPdfText } from '../../../../../../test/launchTestApp';
import { translateItems } from '../../../../../../test/standIns/testLocale';
import { listReviewItems } from '../../../../../domain/services/review';
import { copyFormToken } from '../../../../forms/application/CopyFormUseCase';
import { signFormToken } from '../../../../signatures/application/SignFormUseCase';

const createWorker = (name, regularHours = null, overtimeHours = null) => ({
  name,
  regularHours,
  overtimeHours,
});
let phone, services, core, actions, projectId;

beforeEach(async () => {
  ({ phone, services, core, actions } = launchTestApp());
  projectId = (await actions.addProject()).id;
});

const startReport = (data = {}) => actions.start('dailyReport', data, projectId);
const startSignedCrewForm = (names, options = {}) =>
  startCrewForm(actions, { names, signedCount: names.length, projectId, ...options });

async function signReport(formId) {
  await services(signFormToken).checkForm(formId, acceptingPrompts);
  return actions.sign(formId, 'Sam Okafor');
}

describe('a new report', () => {
  test('lists each signer of that day’s crew forms once', async () => {
    await startSignedCrewForm(['José Ortega', 'Mei Tanaka'], { type: 'hazard' });
    await startSignedCrewForm(['jose ortega', 'Ana Silva']);

    expect((await startReport()).data.workers).toEqual(
      ['José Ortega', 'Mei Tanaka', 'Ana Silva'].map(name => createWorker(name)),
    );
  });

  test('omits someone who is listed but did not sign', async () => {
    await startSignedCrewForm(['Mei Tanaka', 'Ana Silva'], { signedCount: 1 });

    expect((await startReport()).data.workers).toEqual([createWorker('Mei Tanaka')]);
  });

  test('omits signers of another day, another project or a void form', async () => {
    await startSignedCrewForm(['Mei Tanaka']);
    phone.time = new Date('2027-03-11T15:00:00Z');
    await startSignedCrewForm(['Ana Silva'], { projectId: undefined });
    await actions.setVoid((await startSignedCrewForm(['José Ortega'])).id);

    expect((await startReport()).data.workers).toEqual([]);
  });

  test('still starts if a crew form is damaged', async () => {
    phone.values.set(`form/${(await startSignedCrewForm(['Mei Tanaka'])).id}`, '{');

    expect((await startReport()).number).toBe('DR-0001');
  });

  test('takes the temperature unit of the project’s last report', async () => {
    await startReport({ temperatureUnit: 'fahrenheit' });

    expect((await startReport()).data.temperatureUnit).toBe('fahrenheit');
  });
});

test('Duplicate keeps the crew and locations, and drops the hours and the work', async () => {
  const { id } = await startReport({
    workers: [createWorker('Mei Tanaka', 8, 2)],
    work: [{ location: 'Level 2', description: 'Hung duct' }],
    delays: 'Hoist',
  });

  expect((await services(copyFormToken).duplicateForm(id)).data).toMatchObject({
    workers: [createWorker('Mei Tanaka')],
    work: [{ location: 'Level 2', description: '' }],
    delays: '',
  });
});

test('changing hours on a signed report asks, and clears the signature', async () => {
  const { id } = await signReport(
    (await startReport({ workers: [createWorker('Mei Tanaka', 8)] })).id,
  );
  const confirmLoss = jest.fn(async () => true);

  await core.sessions.runInSession(id, session =>
    session.requestEdit({ 'data.workers.0.regularHours': 9 }, { confirmLoss }),
  );
  await core.sessions.saveChanges();

  expect(confirmLoss).toHaveBeenCalledTimes(1);
  expect(await core.formStore.get(id)).toMatchObject({ status: 'draft', signatures: [] });
});

test('minutes add up exactly in the totals', async () => {
  const sevenTwenty = { numerator: 440, denominator: 60, notation: 'minutes' };
  const { id } = await startReport({
    workers: ['Ana', 'Ben', 'Cai'].map(name => createWorker(name, sevenTwenty, 0.5)),
  });

  expect(await renderPdfText(phone, id)).toContain('Total hours 22 1.5 23.5');
});

test('over 24 hours for one worker blocks the e-mail at that field', async () => {
  const { id } = await startReport({ workers: [createWorker('Mei Tanaka', 80)] });
  const showField = jest.fn();

  await actions.send(id, { showField });

  expect(showField).toHaveBeenCalledWith(id, 'data.workers.0.regularHours');
});

test('the review names unfinished worker rows', async () => {
  const { id } = await startReport({
    workers: [createWorker('Mei'), createWorker('', 8), createWorker('mei', 8)],
  });

  expect(
    translateItems(listReviewItems(await core.sessions.readForm(id))).map(({ message }) => message),
  ).toEqual([
    'Mei has no hours.',
    'Worker 2 has hours but no name.',
    'mei is listed more than once.',
    'No work is described.',
  ]);
});

test.each([
  ['-4', '-4 °C'],
  ['6 to 9°', '6 to 9 °C'],
  ['54°F', '54°F'],
])(
  'a temperature typed as %s with Celsius selected prints as %s',
  async (temperature, expected) => {
    const { id } = await startReport({ temperature, temperatureUnit: 'celsius', delays: 'None' });

    expect(await renderPdfText(phone, id)).toContain(`Temperature ${expected} Delays`);
  },
);

describe('the list of other forms', () => {
  let formId;

  beforeEach(async () => {
    formId = (await startReport()).id;
    await actions.start('rfi', {}, projectId);
  });

  test('has that day’s forms by number and type, and no Incident Report', async () => {
    await actions.start('incident', {}, projectId);
    await actions.start('hazard', {}, projectId);

    await actions.send(formId);

    expect(await renderPdfText(phone, formId)).toContain(
      'Other forms of this day HA-0001 (Hazard Assessment), RFI-0001 (RFI) Daily Report',
    );
  });

  test.each([
    ['signed', () => signReport(formId)],
    ['sent', () => actions.send(formId)],
    ['shared', () => actions.share(formId)],
  ])('stays as it stood when the report was %s', async (_name, runAction) => {
    await runAction();
    await actions.start('order', {}, projectId);

    expect(await actions.send(formId)).toMatchObject({
      revision: 0,
      data: { otherForms: [{ number: 'RFI-0001' }] },
    });
  });
});
