import { strFromU8, unzipSync } from 'fflate';
import { startCrewForm } from '../../../../../test/crewActions';
import { storeFormCopies } from '../../../../../test/durability/support/launchApp';
import { damageValue } from '../../../../../test/durability/support/storageFaults';
import { findPreviousCrew } from '../../../signatures/application/findPreviousCrew';
import { createDevice, joinDevice } from '../support/testDevice';

let owner, oldForm;

beforeEach(async () => {
  owner = createDevice();
  await owner.setCompany('Northline');
  await owner.saveCompany({ yourName: 'Pat Owner', defaultTaxPct: 13, itemMarkupPct: 37.5 });
  oldForm = await owner.createSentForm();
});

const listNumbers = zip =>
  Object.keys(unzipSync(zip))
    .flatMap(path => /^forms\/(.+)_/.exec(path)?.[1] ?? [])
    .sort();
const readCompanyText = zip => strFromU8(unzipSync(zip)['company.json']);

describe('a backup of new work', () => {
  let fullZip;
  const backUpNewWork = (device = owner) => device.createBackup({ scope: 'newWork' });

  beforeEach(async () => {
    await owner.start('rfi');
    fullZip = await owner.createBackup();
  });

  test('holds what changed or arrived since the last full backup, whatever the clock says', async () => {
    const crew = createDevice();
    await crew.start('transmittal');
    owner.advanceDays(-400);
    await owner.setVoid(oldForm.id);
    await backUpNewWork();
    await owner.restoreFrom(crew);
    expect(listNumbers(await backUpNewWork())).toEqual(['TR-0001', 'WO-0001']);
  });

  test.each([[[0, 1]], [[1, 0]]])(
    'and the full one restore everything in the order %j',
    async order => {
      await owner.edit(oldForm.id, { jobDesc: 'Revised' });
      owner.advanceDays(1);
      await owner.createSentForm();
      const zips = [fullZip, await backUpNewWork()];
      const device = createDevice();
      for (const index of order) {
        await device.restoreBackup(zips[index]);
      }
      const [actual, expected] = [await device.readState(), await owner.readState()].map(state => ({
        ...state,
        forms: new Set(state.forms),
        projects: new Set(state.projects),
      }));
      expect(actual).toEqual(expected);
    },
  );

  test('says so in its name', async () => {
    await backUpNewWork();
    expect(owner.phone.savedFiles.at(-1).name).toMatch(
      /^Triplicate-backup-new-work-2027-03-1\d\.zip$/,
    );
  });

  test('holds everything if the change log is damaged', async () => {
    await owner.start('transmittal');
    damageValue(owner.phone, 'changes/forms');
    const restarted = createDevice(owner.phone);
    await restarted.start('order');
    expect(listNumbers(await backUpNewWork(restarted))).toHaveLength(4);
  });

  test('reads as many values with 600 older forms as with 2', async () => {
    async function countReads() {
      await owner.start('rfi');
      const getMany = jest.spyOn(owner.phone.ports.keyValue, 'getMany').mockClear();
      await backUpNewWork(createDevice(owner.phone));
      return getMany.mock.calls.flat(2).length;
    }
    const expectedCount = await countReads();
    await storeFormCopies(owner.formStore, oldForm, 600);
    await owner.createBackup();
    expect(await countReads()).toBe(expectedCount);
  });
});

describe("a project's backup", () => {
  const backUpProject = (includesConfidential = false) =>
    owner.createBackup({ scope: 'project', projectId: oldForm.projectId, includesConfidential });

  test("holds no other project's form", async () => {
    await owner.start('rfi');
    expect(listNumbers(await backUpProject())).toEqual(['WO-0001']);
  });

  test.each([
    [false, 1],
    [true, 2],
  ])('with confidential forms ticked %s holds %i', async (isTicked, expectedCount) => {
    const { type } = owner.core.catalog.all.find(definition => definition.isConfidential);
    await owner.start(type, {}, oldForm.projectId);
    expect(listNumbers(await backUpProject(isTicked))).toHaveLength(expectedCount);
  });

  test('holds no markup', async () => {
    expect(readCompanyText(await backUpProject())).not.toContain('37.5');
  });

  test('does not remove the markup of the phone that restores it', async () => {
    const crew = await joinDevice(owner, 'MK');
    await owner.saveCompany({ itemMarkupPct: 40, phone: '555 0100' });
    await crew.restoreBackup(await backUpProject());
    expect(await crew.companyStore.get()).toMatchObject({ itemMarkupPct: 37.5, phone: '555 0100' });
  });
});

describe('a setup file', () => {
  let crew;
  const createSetupFile = (includesPrices = false) =>
    owner.createBackup({ scope: 'setup', projectIds: [oldForm.projectId], includesPrices });

  beforeEach(async () => {
    await owner.addProject({ name: 'Not chosen' });
    await startCrewForm(owner, { names: ['Ana', 'Ben'], projectId: oldForm.projectId });
    crew = createDevice();
    await crew.restoreBackup(await createSetupFile(), {
      identity: { yourName: 'Maria K', initials: 'MK' },
    });
  });

  test('brings the company, its logo and the chosen projects, with no form or markup', async () => {
    const { logoUri } = await owner.companyStore.get();
    const state = await crew.readState();
    expect(state).toMatchObject({
      company: { name: 'Northline', defaultTaxPct: 13, itemMarkupPct: null },
      projects: [{ name: 'Harbour View' }],
      forms: [],
    });
    expect(Object.keys(state.files)).toEqual([logoUri]);
  });

  test("starts the phone's own series", async () => {
    expect(await crew.start('workOrder')).toMatchObject({ number: 'WO-MK-0001', from: 'Maria K' });
  });

  test("offers the project's crew on the first safety form", async () => {
    const form = await crew.start('hazard', {}, oldForm.projectId);
    expect((await findPreviousCrew(crew.core, form)).members).toMatchObject([
      { name: 'Ana' },
      { name: 'Ben' },
    ]);
  });

  test('that is newer updates the phone without a question', async () => {
    await owner.saveCompany({ defaultTaxPct: 15 });
    expect(await crew.restoreBackup(await createSetupFile())).toMatchObject({
      identityQuestion: null,
      conflicts: [],
    });
    expect(await crew.companyStore.get()).toMatchObject({ defaultTaxPct: 15, initials: 'MK' });
  });

  test('with prices ticked adds the markup that an earlier one withheld', async () => {
    await crew.restoreBackup(await createSetupFile(true));
    expect((await crew.companyStore.get()).itemMarkupPct).toBe(37.5);
  });

  test("without prices does not cost the owner the markup when the crew's backup returns", async () => {
    await crew.saveCompany({ phone: '555 0100' });
    await owner.restoreFrom(crew);
    expect(await owner.companyStore.get()).toMatchObject({
      itemMarkupPct: 37.5,
      phone: '555 0100',
    });
  });
});
