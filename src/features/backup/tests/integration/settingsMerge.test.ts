import { blankCompany } from '../../../../domain/entities/Company';
import { blankProject } from '../../../../domain/entities/JobProject';
import {
  companyLayout,
  projectLayout,
  toSettingsReplica,
} from '../../../../domain/merge/settingsTrees';
import { fieldLabels } from '../../domain/fieldConflicts';
import { createDevice, joinDevice } from '../support/testDevice';

let local, remote, project;

beforeEach(async () => {
  local = createDevice();
  await local.setCompany('Northline');
  project = await local.addProject();
  await local.start('rfi', {}, project.id);
  remote = await joinDevice(local, 'MK');
});

const changeProject = (device, change) =>
  device.projectStore.update(project.id, latest => ({ ...latest, ...change }));
const changeFirstContact = (device, change) =>
  changeProject(device, { contacts: [{ ...project.contacts[0], ...change }, project.contacts[1]] });
const getLocalContacts = async () => (await local.projectStore.get(project.id)).contacts;

test('a new phone on which only the name was typed gets the taxes, logo and prefixes', async () => {
  const { defaultTaxPct, logoUri, prefixes, firstLetterhead } = await local.saveCompany({
    defaultTaxPct: 13,
    prefixes: { rfi: 'Q-' },
  });
  const device = createDevice();
  await device.saveCompany({ name: 'Northline' });
  await device.restoreFrom(local);
  expect(await device.companyStore.get()).toMatchObject({
    defaultTaxPct,
    logoUri,
    prefixes,
    firstLetterhead,
  });
  expect(await device.phone.files.exists(logoUri)).toBe(true);
});

test('different company fields changed on each phone are both kept', async () => {
  await local.saveCompany({ paper: 'a4' });
  await remote.saveCompany({ phone: '555 0100' });
  await local.restoreFrom(remote);
  expect(await local.companyStore.get()).toMatchObject({ paper: 'a4', phone: '555 0100' });
});

test('a corrected address arrives beside a role corrected here', async () => {
  await changeFirstContact(local, { role: 'Owner' });
  await changeFirstContact(remote, { email: 'new@client.example' });
  await local.restoreFrom(remote);
  expect((await getLocalContacts())[0]).toMatchObject({
    role: 'Owner',
    email: 'new@client.example',
  });
});

test('a removed contact is not brought back by an older backup', async () => {
  await changeProject(local, { contacts: project.contacts.slice(1) });
  await changeProject(remote, { jobNumber: '9' });
  await local.restoreFrom(remote);
  expect(await getLocalContacts()).toMatchObject(project.contacts.slice(1));
});

test('a removed contact comes back if the other phone corrected it', async () => {
  await changeProject(local, { contacts: [] });
  await changeFirstContact(remote, { role: 'Owner' });
  await local.restoreFrom(remote);
  expect(await getLocalContacts()).toMatchObject([{ name: 'Dana Whitfield', role: 'Owner' }]);
});

test.each([
  ['beats the value that it removed', '2614', ''],
  ['never beats a value that it did not see', '9', '9'],
])('a blank %s', async (_name, jobNumber, expected) => {
  await changeProject(local, { jobNumber, siteAddress: '1 Quay Road' });
  await changeProject(remote, { jobNumber: '' });
  await local.restoreFrom(remote);
  expect((await local.projectStore.get(project.id)).jobNumber).toBe(expected);
});

test("the summary names a contact's field that both phones changed", async () => {
  await changeFirstContact(local, { email: 'a@client.example' });
  await changeFirstContact(remote, { email: 'b@client.example' });
  expect((await local.restoreFrom(remote)).conflicts).toMatchObject([
    {
      label: 'Harbour View · Dana Whitfield · E-mail',
      localText: 'a@client.example',
      incomingText: 'b@client.example',
    },
  ]);
});

describe('taxes that both phones changed', () => {
  const localTaxes = { defaultTaxPct: 13, secondTax: null };
  const remoteTaxes = {
    defaultTaxPct: 5,
    secondTax: { name: 'PST', pct: 7, onLabour: false, taxId: '' },
  };

  beforeEach(async () => {
    await local.saveCompany(localTaxes);
    await remote.saveCompany(remoteTaxes);
  });

  test.each([
    [[], localTaxes],
    [['company/taxes'], remoteTaxes],
  ])('come whole from the side that the user chooses (%j)', async (ids, expected) => {
    await local.restoreFrom(remote, { incomingConflictIds: new Set(ids) });
    expect(await local.companyStore.get()).toMatchObject(expected);
  });

  test('are settled on the other phone too, with no second question', async () => {
    await local.restoreFrom(remote);
    expect((await remote.restoreFrom(local)).conflicts).toEqual([]);
    expect(await remote.companyStore.get()).toMatchObject(localTaxes);
  });
});

test('two projects with one name are both kept, and named', async () => {
  await remote.addProject({ name: 'harbour view' });
  expect((await local.restoreFrom(remote)).duplicateProjectNames).toEqual(['harbour view']);
  expect(await local.projectStore.allRows()).toHaveLength(2);
});

test('every field that the summary can ask about has a label', () => {
  const replicas = [
    toSettingsReplica(blankCompany, companyLayout),
    toSettingsReplica(blankProject('id', new Date()), projectLayout),
  ];
  const unlabelledFields = replicas
    .flatMap(({ tree }) => [...tree.keys()])
    .filter(field => !fieldLabels[field]);
  expect(unlabelledFields.sort()).toEqual(['archived', 'contacts', 'crew', 'lastRecipients']);
});
