import { posix } from 'node:path';
import type { FakeDevice } from './fakeDevice';
import { parseFileUri } from './MemoryFileSystem';
import { createNativeError, defineAsyncMethods } from './nativeCalls';
import { isPatchApplied } from './patches';

const shareIntentSourcePath =
  'react-native-share/android/src/main/java/cl/json/social/ShareIntent.java';

function buildEmailExtra(email: string | undefined) {
  if (email === undefined) {
    return [];
  }
  const splitsAddresses = isPatchApplied(shareIntentSourcePath, 'getString("email").split(",")');
  return splitsAddresses ? email.split(',') : [email];
}

/** react-native-share: RNShare.mm, and ShareIntent.java with ShareFiles.java. */
export function createShareModule(device: FakeDevice) {
  const { fileSystem, directories, user, isIos } = device;

  function readSharedFile(path: string) {
    // The library logs this error and shares a null URI.
    if (!isIos && !path.startsWith(`${directories.caches}/`)) {
      throw new Error(`The file provider has no root that contains "${path}"`);
    }
    return { name: posix.basename(path), bytes: fileSystem.readFile(path) };
  }

  /** `message` is an item of its own, before the files. Some apps take only the first item. */
  function presentActivityController({ subject, message, urls = [] }) {
    const attachments = [...urls].map(parseFileUri).map(readSharedFile);
    device.shares.push({ to: [], subject, body: message, attachments });
    return { success: user.shareResult === 'completed', message: '' };
  }

  function startSendIntent({ email, subject, message, url, urls, filenames = [], type }) {
    const paths = urls
      ? [...urls].map((uri, index) => posix.join(parseFileUri(uri), filenames[index] ?? ''))
      : [parseFileUri(url)];
    device.shares.push({
      to: buildEmailExtra(email),
      subject,
      body: message,
      attachments: paths.map(readSharedFile),
      intent: { action: urls ? 'SEND_MULTIPLE' : 'SEND', type },
    });
    // Most apps return RESULT_CANCELED whether or not the user sent anything.
    return { success: false, message: 'CANCELED' };
  }

  return {
    getConstants: () => ({}),
    ...defineAsyncMethods(device, {
      isBase64File: url => url.startsWith('data:'),
      open(options) {
        if (user.shareResult === 'failed') {
          throw createNativeError('error', isIos ? 'activityError' : 'Something went wrong');
        }
        return isIos ? presentActivityController(options) : startSendIntent(options);
      },
    }),
  };
}
