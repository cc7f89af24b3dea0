import { blankCompany } from '../../src/domain/entities/Company';
import { DamagedDataError, NewerDataError } from '../../src/domain/errors';
import { launchApp } from './support/launchApp';
import { damageValue, failAllWrites, markValueAsNewer } from './support/storageFaults';

let phone, firstForm, secondForm;

beforeEach(async () => {
  const app = launchApp();
  phone = app.phone;
  await app.actions.saveCompany({ name: 'Northline Mechanical' });
  firstForm = await app.actions.start('workOrder', { jobDesc: 'Replace fan motor' });
  phone.time = new Date('2027-03-10T16:00:00Z');
  secondForm = await app.actions.start('workOrder', {}, firstForm.projectId);
});

const getRejection = promise =>
  promise.then(
    () => undefined,
    error => error,
  );

describe('a damaged form', () => {
  let damagedText;
  beforeEach(() => {
    damagedText = damageValue(phone, `form/${firstForm.id}`);
  });

  test('does not affect other forms', async () => {
    expect(await launchApp(phone).formStore.get(secondForm.id)).toEqual(secondForm);
  });

  test('is marked in an intact index, with its number and title', async () => {
    await getRejection(launchApp(phone).formStore.get(firstForm.id));

    const [secondRow, firstRow] = await launchApp(phone).formStore.allRows();

    expect(firstRow).toMatchObject({
      number: 'WO-0001',
      title: 'Replace fan motor',
      damaged: true,
    });
    expect(secondRow.damaged).toBeUndefined();
  });

  test('is listed in a rebuilt index', async () => {
    damageValue(phone, 'forms');

    expect(await launchApp(phone).formStore.allRows()).toMatchObject([
      { id: secondForm.id },
      { id: firstForm.id, damaged: true },
    ]);
  });

  test('is reported as damaged when the storage is full', async () => {
    failAllWrites(phone);

    await expect(launchApp(phone).formStore.get(firstForm.id)).rejects.toThrow(DamagedDataError);
  });

  test('is not overwritten by an update', async () => {
    await getRejection(launchApp(phone).formStore.update(firstForm.id, () => firstForm));

    expect(phone.values.get(`form/${firstForm.id}`)).toBe(damagedText);
  });

  test('is no longer marked once put replaces it', async () => {
    const { formStore } = launchApp(phone);
    await getRejection(formStore.get(firstForm.id));

    await formStore.put([firstForm]);

    expect((await formStore.allRows()).filter(row => row.damaged)).toEqual([]);
  });

  test('is quarantined under a new key each time put replaces it', async () => {
    const { formStore } = launchApp(phone);

    await formStore.put([firstForm]);
    phone.values.set(`form/${firstForm.id}`, 'damaged again');
    await formStore.put([firstForm]);

    expect(phone.values.get(`damaged/1/form/${firstForm.id}`)).toBe(damagedText);
    expect(phone.values.get(`damaged/2/form/${firstForm.id}`)).toBe('damaged again');
  });
});

test('a form that is listed but absent is reported as damaged', async () => {
  phone.values.delete(`form/${firstForm.id}`);

  await expect(launchApp(phone).formStore.get(firstForm.id)).rejects.toThrow(DamagedDataError);
});

describe('the index', () => {
  test.each(['forms', 'forms/page/1'])('is rebuilt when %s is damaged', async key => {
    const expectedRows = await launchApp(phone).formStore.allRows();
    damageValue(phone, key);

    expect(await launchApp(phone).formStore.allRows()).toEqual(expectedRows);
  });

  test.each(['forms', 'forms/page/1'])('is rebuilt when %s is missing', async key => {
    phone.values.delete(key);

    expect(await launchApp(phone).formStore.allRows()).toHaveLength(2);
  });

  test('is stored with the first write after a rebuild', async () => {
    damageValue(phone, 'forms/page/1');

    await launchApp(phone).actions.start('workOrder');

    expect(JSON.parse(phone.values.get('forms/page/1')).value).toHaveLength(3);
  });
});

describe('the counters', () => {
  test.each(['counters', 'counters/replica'])(
    'skip a deleted number when %s is damaged',
    async key => {
      await launchApp(phone).formStore.remove(secondForm.id);
      damageValue(phone, key);

      expect((await launchApp(phone).actions.start('workOrder')).number).toBe('WO-0003');
    },
  );

  test('continue after the highest stored form when both copies are lost', async () => {
    damageValue(phone, 'counters');
    phone.values.delete('counters/replica');

    expect((await launchApp(phone).actions.start('workOrder')).number).toBe('WO-0003');
  });
});

describe('a damaged company', () => {
  test('is not overwritten by an update', async () => {
    const damagedText = damageValue(phone, 'company');

    await getRejection(launchApp(phone).actions.saveCompany({ phone: '555-0100' }));

    expect(phone.values.get('company')).toBe(damagedText);
  });

  test('is quarantined and reset by its repair', async () => {
    const damagedText = damageValue(phone, 'company');
    const { companyStore } = launchApp(phone);

    await (await getRejection(companyStore.get())).repairData();

    expect(await companyStore.get()).toEqual(blankCompany);
    expect(phone.values.get('damaged/1/company')).toBe(damagedText);
  });

  test('is not reset by a stale repair', async () => {
    damageValue(phone, 'company');
    const { companyStore, actions } = launchApp(phone);
    const error = await getRejection(companyStore.get());
    await error.repairData();
    await actions.saveCompany({ name: 'Entered again' });

    await error.repairData();

    expect((await companyStore.get()).name).toBe('Entered again');
  });
});

test('the repair of a damaged project rebuilds it from its index row', async () => {
  damageValue(phone, `project/${firstForm.projectId}`);
  const { projectStore } = launchApp(phone);

  await (await getRejection(projectStore.get(firstForm.projectId))).repairData();

  expect(await projectStore.get(firstForm.projectId)).toMatchObject({
    name: 'Harbour View',
    jobNumber: '2614',
    contacts: [],
  });
});

describe('data from a newer version', () => {
  const getFormKey = () => `form/${firstForm.id}`;
  const createForm = app => app.actions.start('workOrder', {}, firstForm.projectId);

  test.each([
    ['updating the form', getFormKey, app => app.formStore.update(firstForm.id, () => firstForm)],
    ['replacing the form', getFormKey, app => app.formStore.put([firstForm])],
    ['removing the form', getFormKey, app => app.formStore.remove(firstForm.id)],
    ['writing the index', () => 'forms', createForm],
    ['writing an index page', () => 'forms/page/1', createForm],
    ['writing the counters', () => 'counters', createForm],
    ['saving the company', () => 'company', app => app.actions.saveCompany({ name: 'X' })],
  ])('blocks %s', async (_name, getKey, writeData) => {
    markValueAsNewer(phone, getKey());
    const expectedValues = new Map(phone.values);

    await expect(writeData(launchApp(phone))).rejects.toThrow(NewerDataError);

    expect(phone.values).toEqual(expectedValues);
  });
});
