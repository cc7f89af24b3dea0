import { startCrewForm } from '../../../../../test/crewActions';
import { launchTestApp } from '../../../../../test/launchTestApp';
import { findPreviousCrew } from '../../application/findPreviousCrew';

/** Stores `earlierForms` in order on one project, then searches from a new Tool Box form. */
async function findPreviousNames(earlierForms) {
  const { core, actions } = launchTestApp();
  const { id: projectId } = await actions.addProject();
  for (const options of earlierForms) {
    await startCrewForm(actions, { projectId, ...options });
  }
  const form = await startCrewForm(actions, { projectId, names: ['Current'] });
  return (await findPreviousCrew(core, form))?.members.map(({ name }) => name);
}

test('the first form of a project has no previous crew', async () => {
  expect(await findPreviousNames([])).toBeUndefined();
});

test('the newest form is used', async () => {
  expect(await findPreviousNames([{ names: ['Ana'] }, { names: ['Ben'] }])).toEqual(['Ben']);
});

test.each([
  ['with no names', { names: [' '] }],
  ['of another type', { names: ['Ben'], type: 'hazard' }],
  ['on another project', { names: ['Ben'], projectId: undefined }],
])('a newer form %s is ignored', async (_description, newerForm) => {
  expect(await findPreviousNames([{ names: ['Ana'] }, newerForm])).toEqual(['Ana']);
});
