import { createHash } from 'node:crypto';
import fc from 'fast-check';
import { injectWriteFault } from '../../../../../test/standIns/faultInjector';
import { testPhone } from '../../../../../test/standIns/testPhone';
import { launchSearchApp } from '../searchActions';

const listSearchKeys = phone => [...phone.values.keys()].filter(key => key.startsWith('search'));
const readSearchText = phone =>
  listSearchKeys(phone)
    .map(key => phone.values.get(key))
    .join();
const clonePhone = phone => testPhone({ values: new Map(phone.values) });

async function seedIndexedPhone(formCount, buildData = undefined) {
  const app = launchSearchApp();
  const forms = await app.seedRfis(formCount, buildData);
  await app.runIndexingPass();
  return { ...launchSearchApp(app.phone), forms };
}

async function listKeysRead(app, action) {
  const getMany = jest.spyOn(app.phone.ports.keyValue, 'getMany');
  await action();
  const keys = getMany.mock.calls.flat(2);
  getMany.mockRestore();
  return keys;
}

async function expectCompleteSearch(app, expectedCount) {
  const { state, ranks } = await app.runSearch('duct');
  expect([state, ranks.size]).toEqual(['complete', expectedCount]);
}

describe('before the pass has run on many forms', () => {
  test('a search says that it is incomplete', async () => {
    const app = launchSearchApp();
    await app.seedRfis(100);
    expect((await app.runSearch('serial1x')).state).toBe('indexing');
  });

  test('the oldest form is found by its number', async () => {
    const app = launchSearchApp();
    await app.seedRfis(100);
    expect((await app.findNumbers('RFI-0001'))[0]).toBe('RFI-0001');
  });
});

describe('a change to an indexed form', () => {
  test('is found at once, and the old word is not', async () => {
    const app = await seedIndexedPhone(100);
    await app.actions.edit(app.forms[0].id, { question: 'plenum' });
    expect(await app.findNumbers('plenum')).toEqual(['RFI-0001']);
    expect(await app.findNumbers('serial1x')).toEqual([]);
  });

  test('writes no part of the index', async () => {
    const app = await seedIndexedPhone(100);
    const textBefore = readSearchText(app.phone);
    await app.actions.edit(app.forms[0].id, { question: 'plenum' });
    expect(readSearchText(app.phone)).toBe(textBefore);
  });
});

test('the next pass removes the words of a deleted form', async () => {
  const app = await seedIndexedPhone(3);
  expect(readSearchText(app.phone)).toContain('serial2x');
  await app.core.formStore.remove(app.forms[1].id);
  await app.runIndexingPass();
  expect(readSearchText(app.phone)).not.toContain('serial2x');
});

test('a pass with nothing to do writes nothing', async () => {
  const app = await seedIndexedPhone(40);
  app.phone.beforeWrite = jest.fn();
  await app.runIndexingPass();
  expect(app.phone.beforeWrite).not.toHaveBeenCalled();
});

test('a rare word on the oldest of 900 forms costs one block and no record', async () => {
  const app = await seedIndexedPhone(900);
  const keys = await listKeysRead(app, async () =>
    expect(await app.findNumbers('serial1x')).toEqual(['RFI-0001']),
  );
  expect(keys.filter(key => /^(form|search\/block)\//.test(key))).toHaveLength(1);
});

test.each([0, 1, 2, 3])('the pass resumes after a power cut at write %i', async writeIndex => {
  const app = launchSearchApp();
  await app.seedRfis(100);
  const fault = injectWriteFault(app.phone, { writeIndex, isPowerCut: true });
  await expect(app.runIndexingPass()).rejects.toThrow('Injected fault');
  fault.remove();

  const restarted = launchSearchApp(app.phone);
  const keys = await listKeysRead(restarted, restarted.runIndexingPass);
  expect(keys.filter(key => key.startsWith('form/'))).toHaveLength(100 - 32 * writeIndex);
  await expectCompleteSearch(restarted, 100);
});

describe.each([
  ['missing', (values, key) => values.delete(key)],
  ['truncated', (values, key) => values.set(key, values.get(key).slice(0, 25))],
  [
    'emptied',
    (values, key) =>
      values.set(key, `{"version":2,"value":${key.includes('block') ? '[]' : '{}'}}`),
  ],
])('with an index value %s', (_damage, damageValue) => {
  test('a search still finds every form', async () => {
    const { phone } = await seedIndexedPhone(70);
    for (const key of listSearchKeys(phone)) {
      const damagedPhone = clonePhone(phone);
      damageValue(damagedPhone.values, key);
      await expectCompleteSearch(launchSearchApp(damagedPhone), 70);
    }
  });

  test('and all the others too, a search says so and the pass repairs them', async () => {
    const app = await seedIndexedPhone(70);
    listSearchKeys(app.phone)
      .filter(key => key !== 'search')
      .forEach(key => damageValue(app.phone.values, key));
    app.phone.beforeWrite = () => {
      throw new Error('Disk full');
    };
    expect((await app.runSearch('duct')).state).toBe('indexing');

    app.phone.beforeWrite = () => {};
    await app.runSearch('duct');
    await app.runIndexingPass();
    await expectCompleteSearch(launchSearchApp(app.phone), 70);
  });
});

test('forms are indexed again after their page of rows is rebuilt', async () => {
  const app = await seedIndexedPhone(70);
  app.phone.values.set('forms/page/1', '{');
  await app.runIndexingPass();
  await expectCompleteSearch(launchSearchApp(app.phone), 70);
});

test('a damaged form is found by its title', async () => {
  const app = launchSearchApp();
  const form = await app.actions.start('rfi', { subject: 'Beam clash' });
  app.phone.values.set(`form/${form.id}`, '{');
  await app.runIndexingPass();
  expect(await app.findNumbers('beam')).toEqual(['RFI-0001']);
});

describe('forms with very many words', () => {
  const buildWord = (sequence, index) =>
    `ж${createHash('md5')
      .update(`${sequence}/${index}`)
      .digest('hex')
      .replace(/\d/g, digit => 'абвгдезикл'[digit])}`;
  const buildData = wordCount => sequence => ({
    question: Array.from({ length: wordCount }, (_, index) => buildWord(sequence, index)).join(' '),
  });

  test('store no index value over 1 MB, though all words have one initial', async () => {
    const { phone } = await seedIndexedPhone(50, buildData(620));
    const sizes = listSearchKeys(phone).map(key => Buffer.byteLength(phone.values.get(key)));
    expect(Math.max(...sizes)).toBeGreaterThan(500_000);
    expect(Math.max(...sizes)).toBeLessThan(1_000_000);
  });

  test.each([200, 15_000])('are found by the last of %i words', async wordCount => {
    const app = await seedIndexedPhone(5, sequence =>
      sequence > 1 && wordCount > 200 ? {} : buildData(wordCount)(sequence),
    );
    expect(await app.findNumbers(buildWord(1, wordCount - 1))).toEqual(['RFI-0001']);
  });
});

test('any sequence of edits, restores, deletions, power cuts and damage keeps results exact', async () => {
  const seeded = await seedIndexedPhone(36, () => ({ question: 'alpha' }));
  const words = ['alpha', 'bravo', 'charlie'];
  const stepArbitrary = fc.record({
    action: fc.constantFrom('edit', 'restore', 'remove', 'index', 'cutPower', 'damage'),
    index: fc.nat(35),
    word: fc.constantFrom(...words),
  });
  const checkSteps = async steps => {
    let app = launchSearchApp(clonePhone(seeded.phone));
    const wordsById = new Map(seeded.forms.map(({ id }) => [id, 'alpha']));
    for (const { action, index, word } of steps) {
      const form = seeded.forms[index];
      if (action === 'edit' && wordsById.has(form.id)) {
        await Promise.all([app.runIndexingPass(), app.actions.edit(form.id, { question: word })]);
        wordsById.set(form.id, word);
      } else if (action === 'restore') {
        await app.core.formStore.put([{ ...form, data: { ...form.data, question: word } }]);
        wordsById.set(form.id, word);
      } else if (action === 'remove' && wordsById.delete(form.id)) {
        await app.core.formStore.remove(form.id);
      } else if (action === 'index') {
        await app.runIndexingPass();
      } else if (action === 'cutPower') {
        injectWriteFault(app.phone, { writeIndex: index % 3, isPowerCut: true });
        await app.runIndexingPass().catch(() => undefined);
        app = launchSearchApp(clonePhone(app.phone));
      } else if (action === 'damage') {
        const keys = listSearchKeys(app.phone);
        app.phone.values.set(keys[index % keys.length], '');
      }
      const expectedIds = [...wordsById.keys()].filter(id => wordsById.get(id) === word);
      expect([...(await app.runSearch(word)).ranks.keys()].sort()).toEqual(expectedIds.sort());
    }
  };
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 15, maxLength: 30 }), checkSteps),
    { seed: 14, numRuns: 25 },
  );
});
