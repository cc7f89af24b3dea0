import { z } from 'zod';
import { DamagedDataError, MissingRecordError } from '../../src/domain/errors';
import { launchApp, storeFormCopies } from './support/launchApp';
import { failAllWrites, failReadsOfKey } from './support/storageFaults';

describe('writes', () => {
  test('concurrent updates apply in call order when the first write is the slowest', async () => {
    const { phone, formStore, actions } = launchApp();
    const { id } = await actions.start('workOrder');
    const delaysMs = [20, 10, 0];
    phone.beforeWrite = () => new Promise(resolve => setTimeout(resolve, delaysMs.shift()));

    await Promise.all(
      ['a', 'b', 'c'].map(letter =>
        formStore.update(id, form => ({ ...form, from: form.from + letter })),
      ),
    );

    expect((await formStore.get(id)).from).toBe('abc');
  });

  test('a failed write leaves no row in the list', async () => {
    const { phone, formStore, actions } = launchApp();
    const { id, projectId } = await actions.start('workOrder');
    failAllWrites(phone);

    await expect(actions.start('workOrder', {}, projectId)).rejects.toThrow('storage is full');

    expect(await formStore.allRows()).toMatchObject([{ id }]);
  });

  test('a record that would fail validation is not written', async () => {
    const { formStore, actions } = launchApp();
    const form = await actions.start('workOrder');

    await expect(
      formStore.update(form.id, latest => ({ ...latest, date: 'soon' })),
    ).rejects.toThrow();

    expect(await formStore.get(form.id)).toEqual(form);
  });

  test('a deleted form stays deleted when its key cannot be removed and the index is lost', async () => {
    const { phone, formStore, actions } = launchApp();
    const { id } = await actions.start('workOrder');
    phone.ports.keyValue.removeMany = () => Promise.reject(new Error('disk I/O error'));

    await formStore.remove(id);
    phone.values.delete('forms');

    const restarted = launchApp(phone);
    expect(await restarted.formStore.allRows()).toEqual([]);
    await expect(restarted.formStore.get(id)).rejects.toThrow(MissingRecordError);
  });
});

describe('reads', () => {
  test.each([
    ['truncated JSON', text => text.slice(0, 40)],
    ['an empty value', () => ''],
    ['a missing format version', text => text.replace(/"version":\d+,/, '')],
    ['an invalid shared field', text => text.replace('"status":"draft"', '"status":"lost"')],
    ['an invalid type-specific field', text => text.replace('"items":[]', '"items":7')],
  ])('a record with %s is rejected as damaged', async (_name, corruptText) => {
    const { phone, formStore, actions } = launchApp();
    const { id } = await actions.start('workOrder');

    phone.values.set(`form/${id}`, corruptText(phone.values.get(`form/${id}`)));

    await expect(formStore.get(id)).rejects.toThrow(DamagedDataError);
  });

  test.each([
    ['forms', app => app.formStore.allRows()],
    ['forms/page/1', app => app.formStore.recentRows()],
    ['projects', app => app.projectStore.allRows()],
    ['company', app => app.companyStore.get()],
    ['counters', app => app.formStore.counters()],
  ])('a failed read of %s rejects instead of returning an empty result', async (key, readStore) => {
    const { phone, actions } = launchApp();
    await actions.start('workOrder');
    failReadsOfKey(phone, key);

    await expect(readStore(launchApp(phone))).rejects.toThrow('disk I/O error');
  });

  test.each(['forms', 'forms/page/1', 'counters'])(
    'creating a form writes nothing while %s cannot be read',
    async key => {
      const { phone, actions } = launchApp();
      const { projectId } = await actions.start('workOrder');
      const expectedValues = new Map(phone.values);
      failReadsOfKey(phone, key);

      await expect(launchApp(phone).actions.start('workOrder', {}, projectId)).rejects.toThrow();

      expect(phone.values).toEqual(expectedValues);
    },
  );

  test('a read succeeds once the fault ends', async () => {
    const { phone, actions } = launchApp();
    await actions.start('workOrder');
    const { formStore } = launchApp(phone);
    const endFault = failReadsOfKey(phone, 'forms/page/1');
    await expect(formStore.allRows()).rejects.toThrow();

    endFault();

    expect(await formStore.allRows()).toHaveLength(1);
  });
});

describe('counters', () => {
  test('the number of a deleted form is not reused after a restart', async () => {
    const { phone, formStore, actions } = launchApp();
    await formStore.remove((await actions.start('workOrder')).id);

    expect((await launchApp(phone).actions.start('workOrder')).number).toBe('WO-0002');
  });

  test('concurrent creates get distinct numbers', async () => {
    const { actions } = launchApp();

    const forms = await Promise.all([1, 2, 3].map(() => actions.start('workOrder')));

    expect(forms.map(form => form.number).sort()).toEqual(['WO-0001', 'WO-0002', 'WO-0003']);
  });

  test('raiseCounters ignores a lower value', async () => {
    const { formStore } = launchApp();
    await formStore.raiseCounters({ workOrder: 50 });

    await formStore.raiseCounters({ workOrder: 7 });

    expect(await formStore.counters()).toEqual({ workOrder: 50 });
  });

  test('put raises the counter past the stored forms', async () => {
    const { formStore, actions } = launchApp();

    await storeFormCopies(formStore, await actions.start('workOrder'), 9);

    expect((await actions.start('workOrder')).number).toBe('WO-0011');
  });
});

describe('size', () => {
  test('rows stay newest first across index pages after a restart', async () => {
    const { phone, formStore, actions } = launchApp();
    const first = await actions.start('workOrder');
    const copies = await storeFormCopies(formStore, first, 600);

    const rows = await launchApp(phone).formStore.allRows();

    expect(rows.map(row => row.id)).toEqual([first, ...copies].map(form => form.id).reverse());
  });

  test('a single value over 1 MB is refused and the previous value is preserved', async () => {
    const store = launchApp().openValue({
      key: 'notes',
      schema: z.string(),
      blank: '',
    });
    await store.update(() => 'short');

    await expect(store.update(() => 'x'.repeat(1_000_000))).rejects.toThrow('up to 1 MB');

    expect(await store.get()).toBe('short');
  });
});
