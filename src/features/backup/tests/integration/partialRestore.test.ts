import { strToU8 } from 'fflate';
import { saveProjectToken } from '../../../projects/application/SaveProjectUseCase';
import { cloneDevice, createDevice } from '../support/testDevice';
import { patchJsonEntry, replaceEntry } from '../support/zipEditing';

let source, sentForm, zip, device;

beforeAll(async () => {
  source = createDevice();
  await source.saveCompany({ name: 'Northline' });
  sentForm = await source.createSentForm();
  await source.start('workOrder', { jobDesc: 'Café' });
  zip = await source.createBackup();
});

beforeEach(() => {
  device = createDevice();
});

const listAffectedNames = plan => [
  ...plan.lostRecordNames,
  ...plan.forms.filter(form => form.lostFileCount > 0).map(form => form.name),
];
const replaceDraft = transform => replaceEntry(zip, 'forms/WO-0002', transform);

async function replaceFile({ phone: { files } }, path, transform) {
  const bytes = transform(await files.readBytes(path));
  await files.remove(path);
  await files.writeBytes(path, bytes);
}

test.each([
  ['a missing image', () => replaceEntry(zip, 'images/', () => null), ['WO-0001']],
  ['a truncated PDF', () => replaceEntry(zip, 'sent/', pdf => pdf.slice(0, 9)), ['WO-0001']],
  [
    'a zeroed PDF of the same size',
    () => replaceEntry(zip, 'sent/', pdf => pdf.fill(0)),
    ['WO-0001'],
  ],
  [
    'a missing project',
    () => replaceEntry(zip, 'projects/', () => null),
    ['One project’s details and contacts'],
  ],
  [
    'an altered company',
    () => patchJsonEntry(zip, 'company.json', { logoUri: 'images/../../a.png' }),
    ['Company details and settings'],
  ],
  [
    'a damaged manifest',
    () => replaceEntry(zip, 'triplicate-backup.json', json => json.slice(0, 99)),
    [],
  ],
])(
  'with %s, every form is restored and the loss is named',
  async (_name, createZip, expectedNames) => {
    expect(listAffectedNames(await device.restoreBackup(createZip()))).toEqual(expectedNames);
    expect(await device.listNumbers()).toEqual(['WO-0002', 'WO-0001']);
  },
);

test.each([
  ['missing', () => replaceDraft(() => null)],
  ['truncated', () => replaceDraft(json => json.slice(0, 99))],
  ['valid but altered', () => patchJsonEntry(zip, 'forms/WO-0002', { from: 'Someone else' })],
  [
    'saved as ANSI',
    () => replaceDraft(bytes => Buffer.from(Buffer.from(bytes).toString(), 'latin1')),
  ],
])('a form that is %s is named, and the other is restored', async (_name, createZip) => {
  expect(listAffectedNames(await device.restoreBackup(createZip()))).toEqual(['WO-0002']);
  expect((await device.readState()).forms).toEqual([sentForm]);
});

test.each(['forms/WO-0002', 'triplicate-backup.json'])(
  '%s is never read if it expands to 10 MB',
  async prefix => {
    const readText = jest.spyOn(device.phone.files, 'readText');
    await device.restoreBackup(replaceEntry(zip, prefix, () => strToU8(`[${'0,'.repeat(5e6)}0]`)));
    expect(readText).not.toHaveBeenCalledWith(expect.stringContaining(prefix));
  },
);

test('a good backup completes a partial restore', async () => {
  await device.restoreBackup(replaceEntry(zip, 'sent/', pdf => pdf.fill(0)));
  await device.restoreBackup(zip);
  expect(await device.readState()).toEqual(await source.readState());
});

describe('a placeholder for a draft’s lost project', () => {
  let office;

  const listProjectNames = async ({ projectStore }) =>
    (await projectStore.allRows()).map(({ name }) => name);

  beforeEach(async () => {
    office = createDevice();
    await office.start('workOrder', {}, (await office.addProject({ name: 'Depot' })).id);
    await device.restoreBackup(replaceEntry(await office.createBackup(), 'projects/', () => null));
  });

  test('is replaced by the project in a good backup', async () => {
    await device.restoreFrom(office);
    expect(await listProjectNames(device)).toEqual(['Depot']);
  });

  test('raises no question on the phone that has the project', async () => {
    expect((await office.restoreFrom(device)).conflicts).toEqual([]);
    expect(await listProjectNames(office)).toEqual(['Depot']);
  });

  test('is asked about once the user has renamed it', async () => {
    const [{ id }] = await device.projectStore.allRows();
    await device.services(saveProjectToken).change(id, { name: 'Bus depot' });
    expect((await device.restoreFrom(office)).conflicts).toMatchObject([
      { localText: 'Bus depot', incomingText: 'Depot' },
    ]);
  });
});

describe('a PDF on the phone', () => {
  let path, expectedBytes;

  beforeEach(async () => {
    await device.restoreBackup(zip);
    path = sentForm.sentCopies[0].pdfUri;
    expectedBytes = await source.phone.files.readBytes(path);
  });

  test.each([
    ['zeroed', pdf => pdf.fill(0)],
    ['wrong in one byte', pdf => pdf.fill(0, 100, 101)],
  ])('is repaired if it is %s', async (_name, damageBytes) => {
    await replaceFile(device, path, damageBytes);
    await device.restoreBackup(zip);
    expect(await device.phone.files.readBytes(path)).toEqual(expectedBytes);
  });

  test.each([
    ['zeroed', pdf => pdf.fill(0)],
    ['truncated', pdf => pdf.slice(0, 99)],
  ])(
    'is not replaced by a copy that was %s before it was backed up',
    async (_name, damageBytes) => {
      const other = await cloneDevice(device);
      await replaceFile(other, path, damageBytes);
      await device.restoreFrom(other);
      expect(await device.phone.files.readBytes(path)).toEqual(expectedBytes);
    },
  );
});
