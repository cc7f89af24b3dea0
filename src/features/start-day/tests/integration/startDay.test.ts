import { startCrewForm } from '../../../../../test/crewActions';
import { advanceDays } from '../../../../../test/durability/support/launchApp';
import { copyFormToken } from '../../../forms/application';
import { createHazard, launchNextMorning } from '../morningActions';

const listNumbers = async ({ core }) =>
  (await core.formStore.allRows()).map(({ number }) => number).sort();

test('both forms are today’s drafts, with the last assessment’s content and crew', async () => {
  const app = await launchNextMorning();
  const draft = { date: '2027-03-11', status: 'draft', signatures: [] };
  const crew = [{ name: 'Ana' }, { name: 'Ben' }];
  expect(await app.startDay()).toMatchObject({
    assessment: {
      ...draft,
      data: { task: 'Hang duct', hazards: app.source.data.hazards, workers: crew },
    },
    meeting: { ...draft, data: { attendees: crew } },
  });
});

test('a project whose only assessment is today’s cannot start the day', async () => {
  const app = await launchNextMorning();
  advanceDays(app.phone, -1);
  await expect(app.startDay()).rejects.toThrow('no earlier Hazard Assessment');
});

test('two starts at once make one pair of forms', async () => {
  const app = await launchNextMorning();
  await Promise.all([app.startDay(), app.startDay()]);
  expect(await listNumbers(app)).toEqual(['HA-0001', 'HA-0002', 'TB-0001']);
});

test('an assessment that today already has gets only its meeting', async () => {
  const app = await launchNextMorning();
  await app.services(copyFormToken).duplicateForm(app.source.id);
  await app.startDay();
  expect(await listNumbers(app)).toEqual(['HA-0001', 'HA-0002', 'TB-0001']);
});

test('a second start returns to the morning’s assessment, not to a later one for another task', async () => {
  const app = await launchNextMorning();
  const { assessment } = await app.startDay();
  await app.actions.start('hazard', { task: 'Crane pick' }, app.projectId);
  expect((await app.startDay()).assessment.id).toBe(assessment.id);
});

test('a void meeting is replaced at the next start', async () => {
  const app = await launchNextMorning();
  await app.actions.setVoid((await app.startDay()).meeting.id);
  expect((await app.startDay()).meeting.number).toBe('TB-0002');
});

test('today’s forms from another phone are not continued', async () => {
  const app = await launchNextMorning();
  await app.startDay();
  await app.actions.saveCompany({ initials: 'MK' });
  expect(await app.startDay()).toMatchObject({
    assessment: { number: 'HA-MK-0001', data: { task: 'Hang duct' } },
    meeting: { number: 'TB-MK-0001' },
  });
});

describe('the assessment that is repeated', () => {
  test('is the last one made, although its clock was years behind', async () => {
    const app = await launchNextMorning();
    advanceDays(app.phone, -900);
    await app.actions.start('hazard', { task: 'Set the unit' }, app.projectId);
    advanceDays(app.phone, 901);
    expect((await app.startDay()).assessment.data.task).toBe('Set the unit');
  });

  test('is not a blank draft', async () => {
    const app = await launchNextMorning();
    await app.actions.start('hazard', {}, app.projectId);
    advanceDays(app.phone, 1);
    expect((await app.startDay()).assessment.data.task).toBe('Hang duct');
  });
});

describe('the suggested talk', () => {
  const getTalkKey = async app => (await app.startDay()).meeting.data.notes.key;
  const hotWorkMeeting = { data: { topic: { key: 'hazard.hotWork' } } };

  test('starts with the highest risk, and then goes round the assessment’s hazards', async () => {
    const app = await launchNextMorning({
      names: ['Ana'],
      hazards: [
        createHazard('noise', null),
        createHazard('ladder', 'low'),
        createHazard('hotWork', 'high'),
      ],
    });
    const talkKeys = [];
    for (let dayIndex = 0; dayIndex < 4; dayIndex++) {
      const morning = await app.startDay();
      await app.signBoth(morning, 'Ana');
      talkKeys.push(morning.meeting.data.notes.key);
      advanceDays(app.phone, 1);
    }
    expect(talkKeys).toEqual(['talk.hotWork', 'talk.ladder', 'talk.noise', 'talk.hotWork']);
  });

  test.each([
    ['this crew had on another project', { names: ['Ana', 'Ben'], signedCount: 2 }, 'talk.ladder'],
    ['another crew had', { names: ['Yan', 'Zoe'], signedCount: 2 }, 'talk.hotWork'],
    ['was drafted and never held', { names: ['Ana', 'Ben'] }, 'talk.hotWork'],
  ])('after a hot work talk that %s', async (_description, crew, expectedKey) => {
    const app = await launchNextMorning();
    await startCrewForm(app.actions, { ...hotWorkMeeting, ...crew });
    expect(await getTalkKey(app)).toBe(expectedKey);
  });

  test('is a general one if no hazard is built in', async () => {
    const app = await launchNextMorning({
      hazards: [{ hazard: 'Wasp nest', risk: 'low', control: '' }],
    });
    expect(await getTalkKey(app)).toBe('talk.slipsAndTrips');
  });
});
