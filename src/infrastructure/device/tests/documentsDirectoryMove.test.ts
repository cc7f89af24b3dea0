import { posix } from 'node:path';
import { coreToken } from '../../../../dev/coreToken';
import { SampleClock } from '../../../../dev/samples/SampleClock';
import { seedSampleData } from '../../../../dev/samples/seedSampleData';
import { parseFileUri } from '../../../../test/nativeModules/MemoryFileSystem';
import { describeOnBothPlatforms, device } from '../../../../test/standIns/nativeModules';
import { testPhone } from '../../../../test/standIns/testPhone';

/** Loads a new adapter instance, since react-native-fs reads its directories once per launch. */
function launchWithDeviceFiles(phone) {
  jest.isolateModules(() => {
    const { deviceFileVault: files } = require('../deviceFileVault');
    phone.ports.files = {
      ...files,
      readBytes: async path => Buffer.from(await files.readBase64(path), 'base64'),
      writeBytes: (path, bytes) => files.writeBase64(path, bytes.toString('base64')),
    };
  });
  // The test phone's own composer reads its in-memory files.
  phone.ports.mail.compose = async () => 'sent';
  return phone.launch();
}

async function findForm(formStore, type) {
  return formStore.get((await formStore.allRows()).find(row => row.type === type).id);
}

function moveDocumentsDirectory(targetDirectory: string) {
  const { fileSystem, directories } = device;
  for (const path of fileSystem.listFiles(directories.documents)) {
    const targetPath = path.replace(directories.documents, targetDirectory);
    fileSystem.createDirectory(posix.dirname(targetPath));
    fileSystem.moveFile(path, targetPath);
  }
  directories.documents = targetDirectory;
}

describeOnBothPlatforms(() => {
  test('the logo, photos and signatures load after the documents directory moves', async () => {
    const phone = testPhone();
    await seedSampleData(launchWithDeviceFiles(phone), new SampleClock(phone.time));
    const movedDirectory = '/updated container/Documents';
    moveDocumentsDirectory(movedDirectory);

    const { companyStore, formStore, files } = launchWithDeviceFiles(phone)(coreToken);

    const imagePaths = [
      (await companyStore.get()).logoUri,
      (await findForm(formStore, 'rfi')).photos[0].uri,
      (await findForm(formStore, 'workOrder')).signatures[0].imageUri,
    ];
    for (const path of imagePaths) {
      expect(parseFileUri(await files.uriOf(path))).toBe(`${movedDirectory}/${path}`);
    }
  });
});
