import {
  describeOnBothPlatforms,
  device as nativeDevice,
} from '../../../../../test/standIns/nativeModules';
import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { unzipSync } from 'fflate';
import { readZipDirectory } from '../../../../../dev/standIns/zipDirectory';
import { listFrozenRecords, readFrozenBackup } from '../../../../../test/fixtures/frozenFixtures';
import { testPhone } from '../../../../../test/standIns/testPhone';
import { deviceArchiver } from '../../../../infrastructure/device/deviceArchiver';
import { deviceFileChooser } from '../../../../infrastructure/device/deviceFileChooser';
import { deviceFileVault } from '../../../../infrastructure/device/deviceFileVault';
import { deviceShareSheet } from '../../../../infrastructure/device/deviceShareSheet';
import { createBackupToken } from '../../application/backupTokens';
import { hasLosses } from '../../domain/RestorePlan';
import { createDevice } from '../support/testDevice';

function createNativeDevice() {
  const phone = testPhone();
  Object.assign(phone.ports, {
    files: deviceFileVault,
    archiver: deviceArchiver,
    fileChooser: deviceFileChooser,
    shareSheet: deviceShareSheet,
  });
  return createDevice(phone);
}

async function restoreNatively(zip) {
  const device = createNativeDevice();
  nativeDevice.user.pickedDocuments = [
    { name: 'backup.zip', mimeType: 'application/zip', bytes: Buffer.from(zip) },
  ];
  return { device, plan: await device.restoreBackup(zip) };
}

/** Flips the lowest bit of the byte at `getOffset(entry)` in the first entry under each prefix. */
function flipBits(zip, prefixes, getOffset) {
  const bytes = Buffer.from(zip);
  for (const prefix of prefixes) {
    const offset = getOffset(readZipDirectory(zip).find(({ path }) => path.startsWith(prefix)));
    bytes[offset] += bytes[offset] % 2 === 0 ? 1 : -1;
  }
  return bytes;
}

function zipWithInfoZip(zip, topDirectory) {
  const directory = mkdtempSync(join(tmpdir(), 'triplicate-'));
  try {
    for (const [path, bytes] of Object.entries(unzipSync(zip))) {
      const filePath = join(directory, topDirectory, path);
      mkdirSync(dirname(filePath), { recursive: true });
      writeFileSync(filePath, bytes);
    }
    execFileSync('zip', ['-qr', 'backup.zip', topDirectory], { cwd: directory });
    return readFileSync(join(directory, 'backup.zip'));
  } finally {
    rmSync(directory, { recursive: true });
  }
}

let zip;

beforeAll(async () => {
  const source = createDevice();
  for (let index = 0; index < 21; index++) {
    await source.addPhoto((await source.start('rfi')).id);
  }
  zip = await source.createBackup();
});

describeOnBothPlatforms(() => {
  describe.each([
    [
      'data',
      entry => entry.headerOffset + 30 + entry.path.length + Math.floor(entry.compressedSize / 2),
    ],
    ['header', entry => entry.headerOffset],
  ])('one flipped bit in the %s', (_name, getOffset) => {
    test.each([
      [['images/'], { formCount: 21, photoCount: 20, names: ['RFI-0001'] }],
      [['forms/RFI-0007'], { formCount: 20, photoCount: 20, names: ['RFI-0007'] }],
      [
        ['company.json'],
        { formCount: 21, photoCount: 21, names: ['Company details and settings'] },
      ],
      [['triplicate-backup.json'], { formCount: 21, photoCount: 21, names: [] }],
      [
        ['forms/RFI-0007', 'forms/RFI-0008', 'images/'],
        { formCount: 19, photoCount: 18, names: ['RFI-0007', 'RFI-0008', 'RFI-0001'] },
      ],
    ])('of %j costs nothing else', async (prefixes, expected) => {
      const { device, plan } = await restoreNatively(flipBits(zip, prefixes, getOffset));
      expect({
        formCount: (await device.listNumbers()).length,
        photoCount: (await deviceFileVault.list('images')).length,
        names: [
          ...plan.lostRecordNames,
          ...plan.forms.filter(form => form.lostFileCount > 0).map(form => form.name),
        ],
      }).toEqual(expected);
    });
  });

  test('a format 1 backup restores after `zip` has nested it in an accented directory', async () => {
    const { device, plan } = await restoreNatively(
      zipWithInfoZip(readFrozenBackup(1), 'Sauvegarde d’été'),
    );
    expect(hasLosses(plan)).toBe(false);
    expect((await device.listNumbers()).sort()).toEqual(
      listFrozenRecords(1, 'form/')
        .map(form => form.number)
        .sort(),
    );
  });

  test.each(['save', 'share'])(
    'a cancelled %s leaves room to retry on a nearly full phone',
    async destination => {
      const device = createNativeDevice();
      await deviceFileVault.writeBase64('images/logo.png', randomBytes(200_000).toString('base64'));
      await device.saveCompany({ logoUri: 'images/logo.png' });
      const getCacheBytes = async () =>
        (await deviceFileVault.list('tmp')).reduce((sum, { bytes }) => sum + bytes, 0);
      const freeBytes = jest
        .spyOn(deviceFileVault, 'freeBytes')
        .mockImplementation(async () => 20_500_000 - (await getCacheBytes()));
      nativeDevice.user.saveResult = 'cancelled';
      await device.services(createBackupToken).execute(destination);
      nativeDevice.user.saveResult = 'saved';
      await device
        .services(createBackupToken)
        .execute('save')
        .finally(() => freeBytes.mockRestore());
      expect(nativeDevice.savedDocuments).toHaveLength(1);
    },
  );
});
