import { launchTestApp } from '../../../../../test/launchTestApp';
import { buildPrice, createPriceActions } from '../../../../../test/priceActions';
import { injectWriteFault } from '../../../../../test/standIns/faultInjector';
import { NewerDataError, RepairableDataError } from '../../../../domain/errors';

let phone, prices;

const buildPrices = (count, overrides = {}) =>
  Array.from({ length: count }, (_, index) =>
    buildPrice(`Spiral duct ${index}`, { code: `SD-${index}`, ...overrides }),
  );
const restartApp = () => createPriceActions(launchTestApp(phone));

async function launchWithPrices(count) {
  phone = launchTestApp().phone;
  prices = restartApp();
  await prices.importPrices(buildPrices(count));
}

describe('a full list', () => {
  beforeAll(() => launchWithPrices(20_000));
  afterEach(() => jest.restoreAllMocks());

  test('fits one transaction of small values', () => {
    expect(phone.values.size).toBeLessThanOrEqual(500);
    expect(Math.max(...[...phone.values.values()].map(text => text.length))).toBeLessThan(100_000);
  });

  test('is not loaded for the first suggestion after a launch', async () => {
    const getMany = jest.spyOn(phone.ports.keyValue, 'getMany');
    expect(await restartApp().suggestTexts('duct 19999')).toEqual(['Spiral duct 19999']);
    expect(getMany.mock.calls.flat(2).length).toBeLessThanOrEqual(5);
  });

  test('rewrites one page for a new rate', async () => {
    const setMany = jest.spyOn(phone.ports.keyValue, 'setMany');
    await prices.editPrice('Spiral duct 150', { rate: 11 });
    expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual([
      ['prices/manifest', 'prices/page/1'],
    ]);
  });

  test('refuses another price, typed or imported', async () => {
    await expect(prices.addPrice('Belt')).rejects.toThrow('up to 20,000 prices');
    await expect(prices.importPrices([buildPrice('Belt')])).rejects.toThrow('up to 20,000 prices');
  });
});

describe('a list of two pages', () => {
  beforeEach(() => launchWithPrices(150));

  test.each([
    [0, 150, 10],
    [1, 400, 20],
  ])(
    'a power cut at write %d of an import leaves %d prices at %d',
    async (writeIndex, count, rate) => {
      const fault = injectWriteFault(phone, { writeIndex, isPowerCut: true });
      await prices.importPrices(buildPrices(400, { rate: 20 })).catch(() => undefined);
      fault.remove();
      expect((await restartApp().listPrices()).map(price => price.rate)).toEqual(
        Array(count).fill(rate),
      );
    },
  );

  test('a failed save can be retried', async () => {
    injectWriteFault(phone, { writeIndex: 0 });
    await expect(prices.addPrice('Belt')).rejects.toThrow('Injected fault');
    await prices.addPrice('Belt');
    expect(await restartApp().suggestTexts('belt')).toEqual(['Belt']);
  });

  test('a double tap on Save adds one price', async () => {
    await Promise.all([prices.addPrice('Belt'), prices.addPrice('Belt')]);
    expect(await prices.store.countEntries()).toBe(151);
  });

  test('a code cannot be used twice', async () => {
    await expect(prices.addPrice('Belt', { code: 'sd-1' })).rejects.toThrow(
      'Another price has this code',
    );
  });

  test("a renamed price's old description can be used again", async () => {
    await prices.addPrice('Belt');
    await prices.editPrice('Belt', { description: 'Belt A42' });
    await prices.addPrice('Belt');
    expect(await prices.suggestTexts('belt')).toEqual(['Belt', 'Belt A42']);
  });

  test('deleting all prices leaves none in storage', async () => {
    await prices.deleteAllPrices();
    expect([...phone.values.values()].join()).not.toMatch(/spiral/i);
  });

  test('a damaged index is rebuilt by the next lookup', async () => {
    phone.values.set('prices/index/0', '{');
    phone.values.delete('prices/index/1');
    expect(await restartApp().suggestTexts('duct 149')).toEqual(['Spiral duct 149']);
  });

  test.each([
    ['prices/page/0', 50],
    ['prices/manifest', 150],
  ])('a repair of %s keeps a copy of it and %d prices', async (key, expectedCount) => {
    phone.values.set(key, '{damaged');
    prices = restartApp();
    const error = await prices.listPrices().catch(rejection => rejection);
    expect(error).toBeInstanceOf(RepairableDataError);

    await error.repairData();
    expect(await restartApp().listPrices()).toHaveLength(expectedCount);
    expect(phone.values.get(`damaged/1/${key}`)).toBe('{damaged');
  });

  test('a list from a newer version is never overwritten', async () => {
    phone.values.set('prices/manifest', JSON.stringify({ version: 99, value: {} }));
    await expect(restartApp().addPrice('Belt')).rejects.toThrow(NewerDataError);
  });
});
