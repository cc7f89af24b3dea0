import { createHash } from 'node:crypto';
import { createDevice } from '../../../src/features/backup/tests/support/testDevice';
import { readStoredBytes } from '../../durability/support/invariants';
import { testPhone } from '../../standIns/testPhone';

/** A "zip" holds only a key into `archives`, so that an exchange costs no compression. */
function createReferenceArchiver(phone, archives) {
  const getArchive = zipPath => archives[Number(readStoredBytes(phone, zipPath))];
  return {
    async pack(directory, zipPath) {
      const entries = (await phone.files.list(directory)).map(({ path, bytes }) => ({
        path: path.slice(directory.length + 1),
        size: bytes,
        file: phone.stored.get(path),
      }));
      await phone.files.writeText(zipPath, String(archives.push(entries) - 1));
    },
    listEntries: async zipPath => getArchive(zipPath),
    async unpack(zipPath, directory) {
      getArchive(zipPath).forEach(({ path, file }) =>
        phone.stored.set(`${directory}/${path}`, file),
      );
    },
  };
}

/** An owner's phone with one project, and two that joined it from a setup file. */
export async function createCompanyPhones() {
  const archives = [];
  const devices = [0, 400, -400].map(clockOffsetDays => {
    const phone = testPhone();
    phone.ports.archiver = createReferenceArchiver(phone, archives);
    phone.files.hashFile = async path =>
      createHash('sha256').update(readStoredBytes(phone, path)).digest('hex');
    const device = createDevice(phone);
    device.advanceDays(clockOffsetDays);
    return device;
  });
  const [owner, ...crews] = devices;
  await owner.saveCompany({ name: 'Northline' });
  const { id } = await owner.addProject();
  const setupFile = await owner.createBackup({
    scope: 'setup',
    projectIds: [id],
    includesPrices: false,
  });
  for (const [index, crew] of crews.entries()) {
    await crew.restoreBackup(setupFile, {
      identity: { yourName: 'Foreman', initials: `F${index}` },
    });
  }
  return devices;
}
