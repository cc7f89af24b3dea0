import { launchTestApp } from '../../../../../test/launchTestApp';
import { translateItems } from '../../../../../test/standIns/testLocale';
import { moveFormToken } from '../../../forms/application/MoveFormUseCase';
import { saveProjectToken } from '../../../projects/application/SaveProjectUseCase';

const createItem = (desc, qty, rate) => ({ desc, qty, unit: 'ea', rate });

let phone, services, actions, project;

beforeEach(async () => {
  ({ phone, services, actions } = launchTestApp());
  project = await actions.addProject();
});

const startForm = async (type, data) => (await actions.start(type, data, project.id)).id;

/** Shares the form, and returns the review items that were shown. */
async function readReview(formId, { isAccepted = false } = {}) {
  const confirmReview = jest.fn().mockResolvedValue(isAccepted);
  await actions.share(formId, { confirmReview });
  return confirmReview.mock.calls.flatMap(([, items]) => translateItems(items));
}

test.each(['order', 'workOrder', 'rfi', 'transmittal', 'hazard', 'toolbox', 'startup'])(
  'names an empty %s',
  async type => {
    expect(await readReview(await startForm(type))).toMatchObject([
      { message: 'This form is empty.' },
    ]);
  },
);

test.each([
  ['data.items.0.qty', 'workOrder', { items: [createItem('Motor', null, 150)] }],
  ['data.labour.0.rate', 'workOrder', { labour: [{ desc: 'Fitter', hours: 2, rate: null }] }],
  ['data.hazards.0.risk', 'hazard', { hazards: [{ hazard: 'Ladder', risk: null, control: '' }] }],
])('leads to the blank field %s', async (fieldName, type, data) => {
  expect(await readReview(await startForm(type, data))).toMatchObject([{ fieldName }]);
});

test('names a form that has only blank rows as empty', async () => {
  const formId = await startForm('order', { lines: [{ qty: null, unit: '', desc: ' ' }] });
  expect(await readReview(formId)).toMatchObject([{ message: 'This form is empty.' }]);
});

test('a red field stops sending, and is shown', async () => {
  const qty = { typed: 'x', problem: 'notNumber', held: 1 };
  const formId = await startForm('order', { lines: [{ qty, unit: '', desc: 'Duct' }] });
  const showField = jest.fn();
  await actions.send(formId, { showField });
  expect(showField).toHaveBeenCalledWith(formId, 'data.lines.0.qty');
  expect(phone.mailed).toEqual([]);
});

describe('a list', () => {
  const unfinishedItem = createItem('Screws', null, 2);
  let formId;

  beforeEach(async () => {
    formId = await startForm('workOrder', { items: [unfinishedItem] });
  });

  test('that was cancelled shares nothing, and returns', async () => {
    await readReview(formId);
    expect(await readReview(formId)).toHaveLength(1);
    expect(phone.shared).toEqual([]);
  });

  test('that was accepted does not return', async () => {
    await readReview(formId, { isAccepted: true });
    await actions.sign(formId);
    expect(await readReview(formId)).toEqual([]);
  });

  test('that was accepted returns whole when it gains an item', async () => {
    await readReview(formId, { isAccepted: true });
    await actions.edit(formId, { items: [unfinishedItem, createItem('Motor', null, 150)] });
    expect(await readReview(formId)).toHaveLength(2);
  });

  test('that was accepted returns for another unfinished line at the same index', async () => {
    await readReview(formId, { isAccepted: true });
    await actions.edit(formId, { items: [createItem('Motor', null, 150)] });
    expect(await readReview(formId)).toHaveLength(1);
  });
});

describe('says that the To will not get the form', () => {
  const expectedItem = expect.objectContaining({
    message: expect.stringMatching(/^Dana Whitfield .* will not get this form/),
  });
  let formId;

  beforeEach(async () => {
    formId = await startForm('rfi', { subject: 'Duct clash' });
    await actions.edit(formId, {}, { to: project.contacts[0] });
  });

  async function readEmailReview() {
    const confirmReview = jest.fn().mockResolvedValue(false);
    await actions.send(formId, { confirmReview });
    return confirmReview.mock.calls.flatMap(([, items]) => translateItems(items));
  }

  test('if they have no address', async () => {
    await services(saveProjectToken).change(project.id, {
      contacts: [{ ...project.contacts[0], email: '' }],
    });
    expect(await readEmailReview()).toEqual([expectedItem]);
  });

  test('if they were removed from the project', async () => {
    await services(saveProjectToken).change(project.id, { contacts: [project.contacts[1]] });
    expect(await readEmailReview()).toEqual([expectedItem]);
  });

  test('if a moved form still prints them', async () => {
    await actions.sign(formId);
    await services(moveFormToken).execute(
      formId,
      (await actions.addProject({ name: 'Depot', contacts: [] })).id,
    );
    expect(await readEmailReview()).toContainEqual(expectedItem);
  });
});

test('says which project a moved, signed form still prints', async () => {
  const formId = await startForm('rfi', { subject: 'Duct clash' });
  await actions.sign(formId);
  await services(moveFormToken).execute(formId, (await actions.addProject({ name: 'Depot' })).id);
  expect(await readReview(formId)).toMatchObject([
    { message: 'This form still prints the project Harbour View.' },
  ]);
});
