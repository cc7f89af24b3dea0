import fc from 'fast-check';
import { launchTestApp } from '../../../../../test/launchTestApp';
import { buildPrice, createPriceActions } from '../../../../../test/priceActions';
import { testLocale } from '../../../../../test/standIns/testLocale';
import { priceListSectionToken } from '../../application/PriceListBackupSection';

function launchDevice(phone) {
  const app = launchTestApp(phone);
  return { ...app, ...createPriceActions(app), section: app.services(priceListSectionToken) };
}

/** Answers every question with the incoming side if `takesIncoming`, and returns the plan. */
async function mergeValue(target, value, takesIncoming = false) {
  const plan = await target.section.planMerge(value, testLocale);
  await target.section.mergeValue(
    value,
    new Set(takesIncoming ? plan.conflicts.map(({ id }) => id) : []),
  );
  return plan;
}

const sendPrices = async (source, target, takesIncoming) =>
  mergeValue(target, await source.section.exportValue(), takesIncoming);
const buildParts = (count, rate) =>
  Array.from({ length: count }, (_, index) => buildPrice(`Part ${index}`, { rate }));

describe('two phones with one price', () => {
  let office, site;

  beforeEach(async () => {
    [office, site] = [launchDevice(), launchDevice()];
    await office.addPrice('Filter', { unit: 'ea' });
    await sendPrices(office, site);
  });

  test('changes to different fields are united', async () => {
    await office.editPrice('Filter', { description: 'Pleated filter' });
    await site.editPrice('Filter', { rate: 12 });
    expect(await sendPrices(office, site)).toMatchObject({ changeCount: 1, conflicts: [] });
    expect(await site.listPrices()).toEqual([
      buildPrice('Pleated filter', { unit: 'ea', rate: 12 }),
    ]);
  });

  test('an older list changes nothing', async () => {
    await office.editPrice('Filter', { rate: 12 });
    expect(await sendPrices(site, office)).toMatchObject({ changeCount: 0, conflicts: [] });
    expect(await office.listPrices()).toMatchObject([{ rate: 12 }]);
  });

  test('a blank does not beat a value that it never saw', async () => {
    await office.editPrice('Filter', { unit: '' });
    await site.editPrice('Filter', { unit: 'box' });
    await sendPrices(site, office);
    expect(await office.listPrices()).toMatchObject([{ unit: 'box' }]);
  });

  test.each([
    [false, 13],
    [true, 12],
  ])('two rates are asked about once (incoming chosen: %s)', async (takesIncoming, rate) => {
    await office.editPrice('Filter', { rate: 12 });
    await site.editPrice('Filter', { rate: 13 });
    expect((await sendPrices(office, site, takesIncoming)).conflicts).toMatchObject([
      {
        label: 'Price list · Filter',
        localText: 'Filter · $13.00 / ea',
        incomingText: 'Filter · $12.00 / ea',
      },
    ]);
    expect((await sendPrices(site, office)).conflicts).toEqual([]);
    expect(await office.listPrices()).toMatchObject([{ rate }]);
  });

  test('the same import on both phones gives one list', async () => {
    await office.importPrices(buildParts(20, 5));
    await site.importPrices(buildParts(20, 5));
    expect(await sendPrices(office, site)).toMatchObject({ changeCount: 0, conflicts: [] });
  });

  test('different imports on the two phones give one question', async () => {
    await office.importPrices(buildParts(20, 5));
    await site.importPrices(buildParts(20, 6));
    expect((await sendPrices(office, site)).conflicts).toMatchObject([
      { label: 'Price list · 20 prices' },
    ]);
  });

  test('a deletion reaches the other phone', async () => {
    await office.deletePrice('Filter');
    await sendPrices(office, site);
    expect(await site.listPrices()).toEqual([]);
  });

  test('a change that a deletion never saw keeps the price', async () => {
    await office.deletePrice('Filter');
    await site.editPrice('Filter', { rate: 12 });
    await sendPrices(site, office);
    expect(await office.listPrices()).toMatchObject([{ rate: 12 }]);
  });

  test.each([
    [false, []],
    [true, ['Filter']],
  ])('a price deleted here returns only if chosen (%s)', async (takesIncoming, expected) => {
    await office.deletePrice('Filter');
    await sendPrices(site, office, takesIncoming);
    expect(await office.suggestTexts('fil')).toEqual(expected);
  });

  test.each([
    [false, 21],
    [true, 0],
  ])('many deletions apply only if chosen (%s)', async (takesIncoming, expectedCount) => {
    await office.importPrices(buildParts(20, 5));
    await sendPrices(office, site);
    await site.deleteAllPrices();
    await sendPrices(site, office, takesIncoming);
    expect(await office.listPrices()).toHaveLength(expectedCount);
  });

  test('a price lost to damage is not deleted on the other phone', async () => {
    await site.importPrices(buildParts(101, 5));
    await sendPrices(site, office);
    site.phone.values.set('prices/page/1', '{');
    await sendPrices(launchDevice(site.phone), office, true);
    expect(await office.listPrices()).toHaveLength(102);
  });

  test('a merge repairs a damaged list', async () => {
    site.phone.values.set('prices/page/0', '{');
    await sendPrices(office, launchDevice(site.phone));
    expect(await launchDevice(site.phone).listPrices()).toEqual(await office.listPrices());
  });
});

test('three phones converge after any edits, stale merges and answers', async () => {
  const step = fc.record({
    deviceIndex: fc.nat(2),
    type: fc.constantFrom('import', 'unit', 'delete', 'export', 'merge', 'merge'),
    description: fc.constantFrom('Belt', 'Filter'),
    value: fc.nat(5),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 30 }), async steps => {
      const devices = [launchDevice(), launchDevice(), launchDevice()];
      await Promise.all(devices.map(device => device.addPrice('Belt')));
      const exported = [await devices[0].section.exportValue()];
      for (const { deviceIndex, type, description, value } of steps) {
        const device = devices[deviceIndex];
        const isListed = (await device.listPrices()).some(
          price => price.description === description,
        );
        await {
          import: () => device.importPrices([buildPrice(description, { rate: value })]),
          unit: () =>
            isListed && device.editPrice(description, { unit: ['', 'ea', 'box'][value % 3] }),
          delete: () => isListed && device.deletePrice(description),
          export: async () => exported.push(await device.section.exportValue()),
          merge: () => mergeValue(device, exported[value % exported.length], value > 3),
        }[type]();
      }

      for (const [sourceIndex, targetIndex] of [
        [1, 0],
        [2, 0],
        [0, 1],
        [0, 2],
      ]) {
        await sendPrices(devices[sourceIndex], devices[targetIndex]);
      }
      const [first, ...others] = await Promise.all(devices.map(device => device.listPrices()));
      expect(others).toEqual([first, first]);
    }),
    { seed: 15, numRuns: 100 },
  );
});
