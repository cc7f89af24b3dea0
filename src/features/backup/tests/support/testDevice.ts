import { coreToken } from '../../../../../dev/coreToken';
import { createBackup, inspectBackup, restoreBackup } from '../../../../../test/backupActions';
import { formActions } from '../../../../../test/formActions';
import { jpegBytes } from '../../../../../test/standIns/scenePainter';
import { testPhone } from '../../../../../test/standIns/testPhone';

/** A launched test phone with its stores, form actions and backup actions. */
export function createDevice(phone = testPhone()) {
  const services = phone.launch();
  const core = services(coreToken);
  const { formStore, projectStore, companyStore, newId } = core;
  const readRecords = async store =>
    Promise.all((await store.allRows()).map(({ id }) => store.get(id)));
  const device = {
    ...formActions(services),
    phone,
    services,
    formStore,
    projectStore,
    companyStore,
    core,
    createBackup: request => createBackup(phone, services, request),
    inspectBackup: zip => inspectBackup(phone, services, zip),
    restoreBackup: (zip, choices) => restoreBackup(phone, services, zip, choices),
    restoreFrom: async (source, choices) =>
      device.restoreBackup(await source.createBackup(), choices),
    listNumbers: async () => (await formStore.allRows()).map(row => row.number),
    advanceDays(dayCount) {
      phone.time = new Date(phone.time.getTime() + dayCount * 86_400_000);
    },
    async setCompany(name) {
      const logoUri = `images/${newId()}.png`;
      await phone.files.writeBytes(logoUri, jpegBytes(200, 100, name));
      return device.saveCompany({ name, logoUri, logoAspect: 2 });
    },
    async createSentForm(jobDesc = 'Replace belts') {
      const { id } = await device.start('workOrder', { jobDesc });
      await device.sign(id);
      return device.send(id);
    },
    /** All records, counters and non-temporary files. */
    async readState() {
      const files = {};
      for (const path of [...phone.stored.keys()].filter(name => !name.startsWith('tmp/'))) {
        files[path] = Buffer.from(await phone.files.readBytes(path)).toString('base64');
      }
      return {
        company: await companyStore.get(),
        counters: await formStore.counters(),
        projects: await readRecords(projectStore),
        forms: await readRecords(formStore),
        files,
      };
    },
  };
  return device;
}

/** A new device that has restored a backup of `source`. */
export async function cloneDevice(source) {
  const clone = createDevice();
  await clone.restoreBackup(await source.createBackup());
  return clone;
}

/** A new device that has joined the company of `source` from its backup. */
export async function joinDevice(source, initials) {
  const device = createDevice();
  await device.restoreFrom(source, { identity: { yourName: `Foreman ${initials}`, initials } });
  return device;
}
