import { TextInput } from 'react-native';
import { coreToken } from '../../dev/coreToken';
import { zipArchiver } from '../../dev/standIns/zipArchiver';
import { assembleServices } from '../../src/app/assembleServices';
import { memoryKeyValue } from './memoryKeyValue';
import { memoryVault } from './memoryVault';
import { jpegBytes, scenePainter } from './scenePainter';
import { createMemoryLocalePreferences } from './testLocale';

let idsIssued = 0;

/**
 * A phone in memory. Set its fields to script what the device does, and read them to see what the
 * app asked of it. `launch()` starts the services on what is stored, so a second call is a restart.
 */
export function testPhone({ values = new Map(), stored = new Map() } = {}) {
  const phone = {
    values,
    stored,
    time: new Date('2027-03-10T15:00:00Z'),
    /** Called with a description of each write. Throw to fail it. */
    beforeWrite: () => {},
    mailResult: 'sent',
    /** The next pick: each photo's bytes (null if it fails to load), or an outcome such as 'denied'. */
    nextPick: 'cancelled',
    /** The bytes of the file that the Files dialog gives. */
    nextFile: null,
    /** What `pickFiles` gives: `{ name, mimeType?, bytes, reportedSize? }`. Null `bytes` cannot be read. */
    nextFiles: [],
    viewResult: 'opened',
    viewedFiles: [],
    /** Set by a mounted app. Call it with an error to simulate an uncaught one. */
    fatalErrorListener: null,
    mailed: [],
    shared: [],
    savedFiles: [],
    painted: [],
    settingsOpened: 0,
  };
  const now = () => phone.time;
  const newId = () => `id-${++idsIssued}`;
  const beforeWrite = write => phone.beforeWrite(write);
  const files = memoryVault(stored, beforeWrite);
  const takeIn = async (bytes, extension = 'jpg') => {
    const path = `tmp/${newId()}.${extension}`;
    await files.writeBytes(path, bytes);
    return path;
  };
  const pick = async maxCount => {
    if (typeof phone.nextPick === 'string') {
      return { outcome: phone.nextPick };
    }
    const photos = phone.nextPick.slice(0, maxCount);
    const paths = await Promise.all(photos.filter(Boolean).map(bytes => takeIn(bytes)));
    return { outcome: 'picked', paths, failedCount: photos.length - paths.length };
  };
  const readOutgoingFile = async file => ({ ...file, bytes: await files.readBytes(file.path) });
  const readOutgoingFiles = (list = []) => Promise.all(list.map(readOutgoingFile));

  const ports = {
    now,
    newId,
    files,
    keyValue: memoryKeyValue(values, beforeWrite),
    archiver: zipArchiver(files),
    mail: {
      async compose(draft) {
        phone.mailed.push({
          ...draft,
          bytes: await files.readBytes(draft.attachmentUri),
          additionalAttachments: await readOutgoingFiles(draft.additionalAttachments),
        });
        if (phone.mailResult === 'saved') {
          draft.onDraftSaved();
          return 'cancelled';
        }
        return phone.mailResult;
      },
    },
    shareSheet: {
      async share(file, options) {
        phone.shared.push({
          ...(await readOutgoingFile(file)),
          ...options,
          additionalFiles: await readOutgoingFiles(options?.additionalFiles),
        });
        return 'shared';
      },
    },
    fileChooser: {
      open: async () => phone.nextFile && takeIn(phone.nextFile, 'zip'),
      pickFiles: async ({ allowMultiple }) =>
        phone.nextFiles
          .slice(0, allowMultiple ? undefined : 1)
          .map(({ name, mimeType = null, bytes, reportedSize = bytes?.length ?? null }) => ({
            name,
            mimeType,
            bytes: reportedSize,
            importFile: async () => {
              if (!bytes) {
                throw new Error('No input stream was found for the source file');
              }
              return takeIn(bytes, 'bin');
            },
            discard: async () => {},
          })),
      async save(file) {
        phone.savedFiles.push(await readOutgoingFile(file));
        return 'saved';
      },
    },
    fileViewer: {
      async viewFile(file) {
        phone.viewedFiles.push(await readOutgoingFile(file));
        return phone.viewResult;
      },
    },
    photoSource: {
      fromCamera: () => pick(1),
      fromLibrary: pick,
      openSettings: async () => {
        phone.settingsOpened++;
      },
    },
    viewCapture: { capture: (_view, { format }) => takeIn(jpegBytes(1700, 2200), format) },
    pdfPageImages: {
      render: async () => ({
        path: await takeIn(jpegBytes(1836, 2376)),
        width: 1836,
        height: 2376,
      }),
    },
    fatalErrors: {
      subscribe(listener) {
        phone.fatalErrorListener = listener;
        return () => {
          phone.fatalErrorListener = null;
        };
      },
    },
    localePreferences: createMemoryLocalePreferences(),
    dayPicker: {
      presentation: 'dialog',
      Calendar: ({ day, onPick }) => (
        <TextInput aria-label="Calendar" value={day} onChangeText={onPick} />
      ),
    },
  };

  return Object.assign(phone, {
    ports,
    setLocale: ports.localePreferences.setLocale,
    files,
    launch() {
      const services = assembleServices(ports);
      services(coreToken).easel.attach(scenePainter(ports, phone.painted));
      return services;
    },
  });
}
