import { strToU8, unzipSync, zipSync } from 'fflate';
import { confirmRestore } from '../../../../../test/backupActions';
import { DomainError } from '../../../../domain/errors';
import { inspectBackupToken } from '../../application/backupTokens';
import { createDevice } from '../support/testDevice';
import { mapEntries, patchJsonEntry, replaceEntry } from '../support/zipEditing';

const manifestPath = 'triplicate-backup.json';
let zip;
let device;

beforeAll(async () => {
  const source = createDevice();
  await source.setCompany('Northline');
  await source.createSentForm();
  await source.start('workOrder', { jobDesc: 'Café' });
  zip = await source.createBackup();
});

beforeEach(async () => {
  device = createDevice();
  await device.createSentForm();
});

const snapshotStorage = () => [new Map(device.phone.values), new Map(device.phone.stored)];
const addEntry = path => zipSync({ ...unzipSync(zip), [path]: strToU8('text') });

async function expectRefusalWithoutChanges(operation, expectedMessage) {
  const storageBefore = snapshotStorage();
  const error = await operation().catch(reason => reason);
  expect(error).toBeInstanceOf(DomainError);
  expect(error.message).toMatch(expectedMessage);
  expect(snapshotStorage()).toEqual(storageBefore);
}

function markEntriesEncrypted() {
  const text = Buffer.from(zip).toString('latin1');
  const bytes = Buffer.from(zip);
  for (
    let offset = text.indexOf('PK\x01\x02');
    offset >= 0;
    offset = text.indexOf('PK\x01\x02', offset + 1)
  ) {
    bytes[offset + 8] = 1;
  }
  return bytes;
}

const damageManifests = () =>
  [manifestPath, 'triplicate-backup.copy.json'].reduce(
    (bytes, path) => replaceEntry(bytes, path, json => json.slice(0, 99)),
    zip,
  );

function patchCentralDirectory(fieldOffset, value, byteLength) {
  const bytes = Buffer.from(zip);
  bytes.writeUIntLE(value, bytes.lastIndexOf('PK\x01\x02') + fieldOffset, byteLength);
  return bytes;
}

test.each([
  ['an empty file', () => new Uint8Array(), /not a Triplicate backup/],
  ['a file that is not a zip', () => strToU8('%PDF-1.7 '.repeat(9)), /not a Triplicate backup/],
  ['a zip from another app', () => zipSync({ 'a.json': strToU8('{}') }), /not a Triplicate backup/],
  ['a truncated zip', () => zip.slice(0, zip.length / 2), /damaged: the zip is incomplete/],
  ['an encrypted zip', markEntriesEncrypted, /has a password/],
  ['a zip with both manifests damaged', damageManifests, /list of contents cannot be read/],
  [
    'a newer format',
    () => patchJsonEntry(zip, manifestPath, { forms: 0 }, { version: 99 }),
    /newer/,
  ],
  ['a parent path', () => addEntry('images/../../a.png'), /outside its folder/],
  ['a parent path with backslashes', () => addEntry('..\\a.png'), /outside its folder/],
  ['an absolute path', () => addEntry('/images/a.png'), /outside its folder/],
  ['a path with a drive letter', () => addEntry('C:\\a.png'), /outside its folder/],

  [
    'a zip of two backups',
    () =>
      zipSync({ ...unzipSync(zip), ...mapEntries(zip, (path, bytes) => [`old/${path}`, bytes]) }),
    /holds 2 backups/,
  ],
])('%s is refused with its reason', async (_name, createFile, expectedMessage) => {
  await expectRefusalWithoutChanges(() => device.restoreBackup(createFile()), expectedMessage);
});

test('a backup larger than the free space is refused before extraction', async () => {
  device.phone.files.freeBytes = async () => 300e6;
  const unpack = jest.spyOn(device.phone.ports.archiver, 'unpack');
  await expectRefusalWithoutChanges(
    () => device.restoreBackup(patchCentralDirectory(24, 900e6, 4)),
    /needs [\d,]+ MB of free space, and this device has 300 MB/,
  );
  expect(unpack).not.toHaveBeenCalled();
});

test('creating a backup without enough free space is refused', async () => {
  device.phone.files.freeBytes = async () => 1e6;
  await expectRefusalWithoutChanges(device.createBackup, /this device has 1 MB/);
});

test('a restore is refused if the system evicted the staging directory', async () => {
  const staged = await device.inspectBackup(zip);
  await device.phone.files.remove('tmp');
  await expectRefusalWithoutChanges(
    () => confirmRestore(device.services, staged),
    /Choose the backup again/,
  );
});

test('inspecting and discarding a valid backup changes nothing', async () => {
  const storageBefore = snapshotStorage();
  await device.services(inspectBackupToken).discardStagedBackup(await device.inspectBackup(zip));
  expect(snapshotStorage()).toEqual(storageBefore);
});
