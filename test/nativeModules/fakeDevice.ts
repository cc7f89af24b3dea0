import type { ImageFormat, ImageSize } from './images';
import { MemoryFileSystem } from './MemoryFileSystem';

export interface FakeDeviceOptions {
  platform: 'ios' | 'android';
  /** The app's sandbox. The default has a space, so a missing percent-encoding step fails. */
  containerDirectory?: string;
  /** Delivers an event to `RCTDeviceEventEmitter`. */
  emitEvent?(name: string, payload: object): void;
  /** Runs native work after `delayMs`. A host with a virtual clock passes its own timer. */
  schedule?(task: () => void, delayMs: number): void;
  /** Returns the size in pixels of the view with `tag`, or undefined if it is not mounted. */
  measureView?(tag: number): ImageSize | undefined;
}

export interface NamedFile {
  name: string;
  mimeType?: string;
  bytes: Buffer;
}

export interface OutgoingMessage {
  to: string[];
  subject?: string;
  body?: string;
  attachments: NamedFile[];
}

export interface PickedPhoto extends ImageSize {
  format: ImageFormat;
  /** A photo in a cloud library that cannot be downloaded. */
  isUnavailable?: boolean;
}

/** What the user does in each system dialog. A value applies until it is replaced. */
export interface UserScript {
  /** iOS only. Android mails through the share sheet. With `left_open` there is no callback. */
  mailResult: 'sent' | 'saved' | 'cancelled' | 'failed' | 'not_available' | 'left_open';
  shareResult: 'completed' | 'dismissed' | 'failed';
  /** `unavailable` is a device with no camera. */
  cameraPermission: 'granted' | 'denied' | 'blocked' | 'unavailable';
  /** An empty list cancels the picker. The camera takes the first. */
  pickedPhotos: PickedPhoto[];
  /** An empty list cancels the picker. */
  pickedDocuments: NamedFile[];
  saveResult: 'saved' | 'cancelled';
  /** Android only. `null` dismisses the dialog. */
  pickedDate: Date | null;
}

function scheduleInRealTime(task: () => void, delayMs: number) {
  if (delayMs > 0) {
    setTimeout(task, delayMs);
  } else {
    Promise.resolve().then(task);
  }
}

/** Creates the state that one set of fake native modules shares. */
export function createFakeDevice({
  platform,
  containerDirectory = '/app container',
  emitEvent = () => {},
  schedule = scheduleInRealTime,
  measureView = () => ({ width: 1700, height: 2200 }),
}: FakeDeviceOptions) {
  const isIos = platform === 'ios';
  const directories = {
    documents: `${containerDirectory}/Documents`,
    caches: `${containerDirectory}/Caches`,
    temporary: `${containerDirectory}/${isIos ? 'tmp' : 'Caches'}`,
  };
  const fileSystem = new MemoryFileSystem();
  Object.values(directories).forEach(directory => fileSystem.createDirectory(directory));
  const user: UserScript = {
    mailResult: 'sent',
    shareResult: 'completed',
    cameraPermission: 'granted',
    pickedPhotos: [{ format: 'jpg', width: 4032, height: 3024 }],
    pickedDocuments: [],
    saveResult: 'saved',
    pickedDate: null,
  };
  const databases = new Map<string, Map<string, string>>();

  return {
    isIos,
    emitEvent,
    schedule,
    measureView,
    user,
    /** The language and region settings, which a test may change. */
    locale: {
      languageTags: ['en-CA'],
      country: 'CA',
      decimalSeparator: '.',
      groupingSeparator: ',',
      uses24HourClock: false,
    },
    directories,
    fileSystem,
    /** Returns the entries of an AsyncStorage database, which a test may also write. */
    getDatabase(name = 'triplicate') {
      const entries = databases.get(name) ?? new Map<string, string>();
      databases.set(name, entries);
      return entries;
    },
    /** The time that it takes to add one file to a zip. */
    zipEntryDurationMs: 0,
    /** One for each time that iOS's mail composer opened. */
    mails: [] as (OutgoingMessage & { isHtml: boolean })[],
    /** One for each time that the share sheet opened, Android's mails included. */
    shares: [] as (OutgoingMessage & { intent?: { action: string; type: string } })[],
    savedDocuments: [] as NamedFile[],
    viewedDocuments: [] as (NamedFile & { permissions: string })[],
    permissionRequests: [] as string[],
    photoPickerLaunches: [] as { source: 'camera' | 'library'; options: object }[],
    captures: [] as (ImageSize & { options: object })[],
  };
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
