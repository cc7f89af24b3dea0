import { strFromU8, unzipSync } from 'fflate';
import { buildPrice, createPriceActions } from '../../../../../test/priceActions';
import { createDevice } from '../../../backup/tests/support/testDevice';

let owner, projectId;

const createOwnerBackup = request =>
  owner.createBackup({ projectId, projectIds: [projectId], ...request });

beforeEach(async () => {
  owner = createDevice();
  await owner.saveCompany({ name: 'Northline' });
  projectId = (await owner.addProject()).id;
  await owner.createBackup();
  await createPriceActions(owner).addPrice('Détendeur', { rate: 84.25 });
});

test.each([
  { scope: 'everything' },
  { scope: 'newWork' },
  { scope: 'setup', includesPrices: true },
])('%j carries the prices to a new phone', async request => {
  const crew = createDevice();
  await crew.restoreBackup(await createOwnerBackup(request), {
    identity: { yourName: 'Mia Kim', initials: 'MK' },
  });
  expect(await createPriceActions(crew).listPrices()).toEqual([
    buildPrice('Détendeur', { rate: 84.25 }),
  ]);
});

test.each([{ scope: 'project' }, { scope: 'setup', includesPrices: false }])(
  '%j holds no price',
  async request => {
    const entries = Object.values(unzipSync(await createOwnerBackup(request)));
    expect(entries.map(bytes => strFromU8(bytes)).join()).not.toMatch(/tendeur|84\.25/);
  },
);

test('a full list survives a backup', async () => {
  const parts = Array.from({ length: 19_999 }, (_, index) => buildPrice(`Part ${index}`));
  await createPriceActions(owner).importPrices(parts);
  const crew = createDevice();
  await crew.restoreFrom(owner);
  expect(await createPriceActions(crew).store.countEntries()).toBe(20_000);
  expect(await createPriceActions(crew).suggestTexts('part 19998')).toEqual(['Part 19998']);
});
