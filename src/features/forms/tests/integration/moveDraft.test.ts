import { launchTestApp } from '../../../../../test/launchTestApp';
import { moveFormToken } from '../../application/MoveFormUseCase';

let core, services, actions, firstProject, secondProject;

beforeEach(async () => {
  ({ core, services, actions } = launchTestApp());
  firstProject = await actions.addProject({ clientCompany: 'Harbour Ltd', po: 'H-1' });
  secondProject = await actions.addProject({ name: 'Mill Lane', clientCompany: 'Mill Inc' });
});

async function moveForm({ id }) {
  await services(moveFormToken).execute(id, secondProject.id);
  return core.formStore.get(id);
}

describe('a moved work order', () => {
  test('bills the new project’s client while it is a draft', async () => {
    const { data } = await moveForm(await actions.start('workOrder', {}, firstProject.id));
    expect(data).toMatchObject({ billTo: 'Mill Inc', po: '' });
  });

  test('keeps a PO number that was typed', async () => {
    const form = await actions.start('workOrder', { po: 'X-9' }, firstProject.id);
    expect((await moveForm(form)).data.po).toBe('X-9');
  });

  test('keeps its content once it is signed', async () => {
    const { id } = await actions.start('workOrder', {}, firstProject.id);
    const { data, signatures } = await actions.sign(id);
    expect(await moveForm({ id })).toMatchObject({ data, signatures });
  });
});

test('a moved draft assessment names the new site’s hospital', async () => {
  await actions.start(
    'hazard',
    { task: 'Lift', nearestHospital: 'Harbour General' },
    firstProject.id,
  );
  await actions.start('hazard', { task: 'Weld', nearestHospital: 'Mill Clinic' }, secondProject.id);

  const { data } = await moveForm(await actions.start('hazard', {}, firstProject.id));

  expect(data.nearestHospital).toBe('Mill Clinic');
});

test('a moved Daily Report with no hours yet lists the new site’s crew', async () => {
  await actions.sign((await actions.start('toolbox', {}, firstProject.id)).id, 'Ana');
  await actions.sign((await actions.start('toolbox', {}, secondProject.id)).id, 'Ben');

  const { data } = await moveForm(await actions.start('dailyReport', {}, firstProject.id));

  expect(data.workers).toMatchObject([{ name: 'Ben' }]);
});
