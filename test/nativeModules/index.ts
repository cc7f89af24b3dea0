import { createAsyncStorageModule } from './asyncStorage';
import { createDatePickerModules } from './datePicker';
import { createDocumentPickerModule } from './documentPicker';
import { createDocumentViewerModule } from './documentViewer';
import { createFakeDevice, type FakeDeviceOptions } from './fakeDevice';
import { createFileSystemModule } from './fileSystem';
import { createImageLoaderModule } from './imageLoader';
import { createImagePickerModule } from './imagePicker';
import { createLocalizeModule } from './localize';
import { createMailModule } from './mail';
import { createPdfThumbnailModule } from './pdfThumbnail';
import { createPermissionsModule } from './permissions';
import { createRandomValuesModule } from './randomValues';
import { createShareModule } from './share';
import { createViewShotModule } from './viewShot';
import { createZipArchiveModule } from './zipArchive';

export type { FakeDevice, FakeDeviceOptions } from './fakeDevice';

/**
 * Creates fakes of the app's native libraries, each written from the library's native source.
 * `modules` has them by registered name. `device` holds their state: assign to `device.user` to
 * script the system dialogs, and read the other fields to see what the app did.
 */
export function createNativeModules(options: FakeDeviceOptions) {
  const device = createFakeDevice(options);
  const modules = {
    ImageLoader: createImageLoaderModule(device),
    ImagePicker: createImagePickerModule(device),
    PdfThumbnail: createPdfThumbnailModule(device),
    ReactNativeFs: createFileSystemModule(device),
    RNAsyncStorage: createAsyncStorageModule(device),
    RNDocumentPicker: createDocumentPickerModule(device),
    RNDocumentViewer: createDocumentViewerModule(device),
    RNGetRandomValues: createRandomValuesModule(),
    RNLocalize: createLocalizeModule(device),
    RNPermissions: createPermissionsModule(device),
    RNShare: createShareModule(device),
    RNViewShot: createViewShotModule(device),
    RNZipArchive: createZipArchiveModule(device),
    // react-native-mail is not linked on Android, and iOS's date picker is a view.
    ...(device.isIos ? { RNMail: createMailModule(device) } : createDatePickerModules(device)),
  };
  return { modules, device };
}
