import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { formatVersion } from '../../../../domain/formatVersion';
import { deleteFormToken } from '../../../forms/application/DeleteFormUseCase';
import { createBackupToken } from '../../application/backupTokens';
import { cloneDevice, createDevice } from '../support/testDevice';
import { findEntryPath, mapEntries } from '../support/zipEditing';

let source;
let form;

beforeEach(async () => {
  source = createDevice();
  await source.setCompany('Northline');
  form = await source.createSentForm('Nguyễn, Łukasz, 23⅝” (a\\b)\n🔧');
});

async function expectIdenticalRestore(zip) {
  const target = createDevice();
  await target.restoreBackup(zip);
  expect(await target.readState()).toEqual(await source.readState());
}

test('a restore on a new device gives identical records and files', async () => {
  await source.start('workOrder', { jobDesc: 'Draft' });
  await expectIdenticalRestore(await source.createBackup());
});

test('a pasted replacement character is not mistaken for invalid UTF-8', async () => {
  await source.start('workOrder', { jobDesc: 'Caf\uFFFD' });
  await expectIdenticalRestore(await source.createBackup());
});

test('a deleted last number is not reissued after a restore', async () => {
  let lastForm;
  for (let sequence = 2; sequence <= 7; sequence++) {
    lastForm = await source.start('workOrder');
  }
  await source.services(deleteFormToken).execute(lastForm.id);

  const target = await cloneDevice(source);

  expect((await target.start('workOrder')).number).toBe('WO-0008');
});

test('a form is stored as indented JSON, named for its number', async () => {
  const entries = unzipSync(await source.createBackup());
  expect(strFromU8(entries[`forms/WO-0001_${form.id}.json`])).toBe(
    `${JSON.stringify({ version: formatVersion, value: form }, null, 2)}\n`,
  );
});

test('entry names are portable ASCII for any number prefix', async () => {
  const device = createDevice();
  await device.saveCompany({ prefixes: { workOrder: '../É:*' } });
  const { id } = await device.start('workOrder');
  expect(findEntryPath(await device.createBackup(), 'forms/')).toBe(`forms/0001_${id}.json`);
});

test('a backup leaves no temporary file', async () => {
  const pathsBefore = [...source.phone.stored.keys()];
  await source.createBackup();
  expect([...source.phone.stored.keys()]).toEqual(pathsBefore);
});

test('a restore leaves no temporary file', async () => {
  const target = await cloneDevice(source);
  expect(await target.phone.files.list('tmp')).toEqual([]);
});

test('an incomplete zip is not saved', async () => {
  source.phone.ports.archiver.pack = (_directory, zipPath) =>
    source.phone.files.writeBytes(zipPath, zipSync({ 'company.json': strToU8('{}') }));
  await expect(source.createBackup()).rejects.toThrow('only 1 of 8 files');
  expect(source.phone.savedFiles).toEqual([]);
});

test('backup progress rises monotonically to 1', async () => {
  const fractions = [];
  await source
    .services(createBackupToken)
    .execute('save', { scope: 'everything' }, fraction => fractions.push(fraction));
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  expect(fractions.at(-1)).toBe(1);
});

describe('a backup that was extracted and zipped again restores', () => {
  test('from macOS, with a parent directory and AppleDouble files', async () => {
    const zip = await source.createBackup();
    const root = 'Sauvegarde d’été 2'.normalize('NFD');
    await expectIdenticalRestore(
      zipSync({
        [`${root}/`]: new Uint8Array(),
        [`${root}/.DS_Store`]: strToU8('Bud1'),
        [`${root}/forms/.DS_Store`]: strToU8('Bud1'),
        ...mapEntries(zip, (path, bytes) => [`${root}/${path}`, bytes]),
        ...mapEntries(zip, path => [
          `__MACOSX/${root}/${path.replace(/[^/]+$/, '._$&')}`,
          Uint8Array.of(0, 5, 22, 7),
        ]),
      }),
    );
  });

  test('from Windows, with backslash separators and shell metadata', async () => {
    const zip = await source.createBackup();
    await expectIdenticalRestore(
      zipSync({
        'Backup (1)\\images\\': new Uint8Array(),
        'Backup (1)\\images\\Thumbs.db': Uint8Array.of(0xd0, 0xcf),
        'Backup (1)\\desktop.ini': strToU8('[.ShellClassInfo]'),
        ...mapEntries(zip, (path, bytes) => [`Backup (1)\\${path.replaceAll('/', '\\')}`, bytes]),
      }),
    );
  });

  test('with JSON that Notepad saved with a byte order mark and CRLF', async () => {
    const entries = mapEntries(await source.createBackup(), (path, bytes) => [
      path,
      path.endsWith('.json')
        ? strToU8(`\uFEFF${strFromU8(bytes).replaceAll('\n', '\r\n')}`)
        : bytes,
    ]);
    await expectIdenticalRestore(zipSync(entries));
  });
});
