import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { v4 as uuid } from 'uuid';
import type { AppPorts } from '../src/infrastructure/AppPorts';
import { dialogMail } from './MailDialog';
import { browserDayPicker } from './standIns/browserDayPicker';
import { browserFatalErrors } from './standIns/browserFatalErrors';
import { browserLocalePreferences } from './standIns/browserLocalePreferences';
import { browserPhotos } from './standIns/browserPhotos';
import { ByteVault } from './standIns/ByteVault';
import { domCapture } from './standIns/domCapture';
import { browserChooser, createDownloadViewer, downloadShare } from './standIns/downloads';
import { indexedShelf } from './standIns/indexedShelf';
import { pdfJsPages } from './standIns/pdfJsPages';
import { zipArchiver } from './standIns/zipArchiver';
import { refuseIfFailing } from './switches';

/** The real library, which runs on IndexedDB in a browser. */
const storage = createAsyncStorage('triplicate');
const shelf = indexedShelf();

export async function eraseEverything(): Promise<void> {
  await Promise.all([storage.clear(), shelf.clear()]);
}

/** Fetches all that the stand-ins need up front, so that the app then works offline. */
export async function browserPorts(): Promise<AppPorts> {
  const files = new ByteVault(shelf);
  const [viewCapture, pdfPageImages] = await Promise.all([
    domCapture(files),
    pdfJsPages(files),
    ...[...document.fonts].map(font => font.load()),
  ]);
  return {
    keyValue: {
      getMany: keys => storage.getMany(keys),
      getAllKeys: () => storage.getAllKeys(),
      removeMany: keys => storage.removeMany(keys),
      setMany: async entries => {
        refuseIfFailing();
        await storage.setMany(entries);
      },
    },
    files,
    mail: dialogMail(files),
    shareSheet: downloadShare(files),
    photoSource: browserPhotos(files),
    viewCapture,
    pdfPageImages,
    archiver: zipArchiver(files),
    fileChooser: browserChooser(files),
    fileViewer: createDownloadViewer(files),
    fatalErrors: browserFatalErrors,
    localePreferences: browserLocalePreferences,
    dayPicker: browserDayPicker,
    now: () => new Date(),
    newId: () => uuid(),
  };
}
