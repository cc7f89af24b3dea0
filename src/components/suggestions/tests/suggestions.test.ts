import { createBackup, restoreBackup } from '../../../../test/backupActions';
import { formActions } from '../../../../test/formActions';
import { testPhone } from '../../../../test/standIns/testPhone';
import { suggestionIndexToken, suggestionLimits } from '../../../application/SuggestionIndex';
import { matchSuggestions } from '../../../domain/services/matchSuggestions';
import { deleteFormToken } from '../../../features/forms/application/DeleteFormUseCase';

let phone, services, actions, projectId;

beforeEach(async () => {
  phone = testPhone();
  services = phone.launch();
  actions = formActions(services);
  projectId = (await actions.addProject()).id;
});

const buildItem = (desc, overrides = {}) => ({ desc, qty: 1, unit: 'ea', rate: 10, ...overrides });
const addWorkOrder = (...items) => actions.start('workOrder', { items }, projectId);
const listItems = (openFormId = 'open-form') =>
  services(suggestionIndexToken).listSuggestions('item', openFormId);
const findItems = async query => matchSuggestions(await listItems(), query, ['unit', 'rate']);
const findTexts = async query => (await findItems(query)).map(({ text }) => text);

describe('matching', () => {
  test('an item brings its latest unit and rate', async () => {
    await addWorkOrder(buildItem('filter  rack'));
    await addWorkOrder(buildItem('Filter rack', { unit: 'box', rate: 55 }));
    expect(await findItems('fil')).toEqual([
      { text: 'Filter rack', cells: { unit: 'box', rate: 55 } },
    ]);
  });

  test("a later unpriced line never pairs its unit with an earlier line's rate", async () => {
    await addWorkOrder(buildItem('Filter rack'));
    await addWorkOrder(buildItem('Filter rack', { unit: 'box', rate: null }));
    expect(await findItems('fil')).toEqual([
      { text: 'Filter rack', cells: { unit: 'ea', rate: 10 } },
    ]);
  });

  test.each([
    ['ignores case and accents', 'DET', ['Détendeur 3/4"']],
    ['ranks a match at the start before a later word', 'fil', ['Filter rack', 'Air filter']],
    ['takes words in any order', 'rack fil', ['Filter rack']],
    ['does not match inside a word', 'ilter', []],
    ['needs two characters', 'f', []],
  ])('%s', async (_description, query, expected) => {
    await addWorkOrder(
      ...['Détendeur 3/4"', 'Filter rack', 'Air filter'].map(desc => buildItem(desc)),
    );
    expect(await findTexts(query)).toEqual(expected);
  });

  test('offers the three latest matches', async () => {
    await addWorkOrder(...['A', 'B', 'C', 'D'].map(size => buildItem(`Belt ${size}`)));
    expect(await findTexts('belt')).toEqual(['Belt D', 'Belt C', 'Belt B']);
  });
});

describe('sources', () => {
  test('a fragment from an earlier autosave is not retained', async () => {
    const form = await addWorkOrder(buildItem('Filt'));
    await listItems();
    await actions.edit(form.id, { items: [buildItem('Filter rack')] });
    expect(await findTexts('fil')).toEqual(['Filter rack']);
  });

  test('the open form contributes nothing', async () => {
    const form = await addWorkOrder(buildItem('Filt'));
    expect(await listItems(form.id)).toEqual([]);
  });

  test('a line abandoned before any figure contributes nothing', async () => {
    await addWorkOrder(buildItem('Filt', { qty: null, rate: null }));
    expect(await listItems()).toEqual([]);
  });

  test('a deleted form contributes nothing', async () => {
    const form = await addWorkOrder(buildItem('Filter rack'));
    await listItems();
    await services(deleteFormToken).execute(form.id);
    expect(await listItems()).toEqual([]);
  });

  test('a corrupt form does not hide the others', async () => {
    await addWorkOrder(buildItem('Filter rack'));
    phone.values.set(`form/${(await addWorkOrder(buildItem('Filler'))).id}`, '{');
    expect(await findTexts('fil')).toEqual(['Filter rack']);
  });

  test('forms restored on a new phone contribute without a restart', async () => {
    await addWorkOrder(buildItem('Filter rack'));
    const backup = await createBackup(phone, services);
    phone = testPhone();
    services = phone.launch();
    await listItems();
    await restoreBackup(phone, services, backup);
    expect(await findTexts('fil')).toEqual(['Filter rack']);
  });
});

describe('cost', () => {
  async function countRecordReads(action) {
    const getMany = jest.spyOn(phone.ports.keyValue, 'getMany');
    await action();
    return getMany.mock.calls.flat(2).filter(key => key.startsWith('form/')).length;
  }

  test('creating the index reads no form', async () => {
    await addWorkOrder(buildItem('Filter rack'));
    expect(await countRecordReads(() => phone.launch()(suggestionIndexToken))).toBe(0);
  });

  test('only the newest forms are read', async () => {
    for (let index = 0; index < suggestionLimits.formCount + 5; index++) {
      await addWorkOrder(buildItem(`Part ${index}`));
    }
    expect(await countRecordReads(listItems)).toBe(suggestionLimits.formCount);
  });

  test('a second lookup reads only the form that changed', async () => {
    await addWorkOrder(buildItem('Filter rack'));
    const form = await addWorkOrder(buildItem('Belt'));
    await listItems();
    await actions.edit(form.id, { jobDesc: 'Changed' });
    expect(await countRecordReads(listItems)).toBe(1);
  });

  test('the number of suggestions is capped', async () => {
    for (let formIndex = 0; formIndex < 5; formIndex++) {
      await addWorkOrder(
        ...Array.from({ length: 500 }, (_, index) => buildItem(`Part ${formIndex}/${index}`)),
      );
    }
    expect(await listItems()).toHaveLength(suggestionLimits.suggestionCount);
  });
});
