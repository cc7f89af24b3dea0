import { cloneDevice, createDevice } from '../support/testDevice';

let local;
let remote;

beforeEach(() => {
  local = createDevice();
  remote = createDevice();
});

const mergeRemoteBackup = async () => local.restoreBackup(await remote.createBackup());

test('the local company is kept', async () => {
  const company = await local.setCompany('Local Ltd.');
  await remote.setCompany('Remote Ltd.');
  await mergeRemoteBackup();
  expect(await local.companyStore.get()).toEqual(company);
});

test('a missing company is added without resetting a local setting', async () => {
  await local.saveCompany({ paper: 'a4' });
  const company = await remote.setCompany('Remote Ltd.');
  await mergeRemoteBackup();
  expect(await local.companyStore.get()).toEqual({ ...company, paper: 'a4' });
});

test('tax settings from the two sides are never mixed', async () => {
  await local.saveCompany({ defaultTaxPct: 13 });
  const secondTax = { name: 'PST', pct: 7, onLabour: false, taxId: '' };
  await remote.saveCompany({ name: 'Remote Ltd.', defaultTaxPct: 5, secondTax });
  await mergeRemoteBackup();
  expect(await local.companyStore.get()).toMatchObject({ defaultTaxPct: 13, secondTax: null });
});

test('a local project is kept', async () => {
  const project = await local.addProject();
  remote = await cloneDevice(local);
  await remote.projectStore.update(project.id, latest => ({ ...latest, name: 'Renamed' }));
  await mergeRemoteBackup();
  expect(await local.projectStore.get(project.id)).toEqual(project);
});

test('a missing project is added', async () => {
  await local.addProject();
  const project = await remote.addProject({ name: 'Depot' });
  await mergeRemoteBackup();
  expect(await local.projectStore.get(project.id)).toEqual(project);
});

test('each counter takes the higher value', async () => {
  await local.formStore.raiseCounters({ workOrder: 40, rfi: 3 });
  await remote.formStore.raiseCounters({ workOrder: 12, rfi: 9, transmittal: 2 });
  await mergeRemoteBackup();
  expect(await local.formStore.counters()).toEqual({ workOrder: 40, rfi: 9, transmittal: 2 });
});
