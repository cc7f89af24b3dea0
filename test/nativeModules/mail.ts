import { posix } from 'node:path';
import type { FakeDevice } from './fakeDevice';

/** react-native-mail: RNMail.m. */
export function createMailModule(device: FakeDevice) {
  const { fileSystem, user } = device;

  /** Returns the arguments of the callback. */
  function presentComposer({ recipients = [], subject, body, isHTML = false, attachments = [] }) {
    if (user.mailResult === 'not_available') {
      return ['not_available'];
    }
    // An attachment with no MIME type is dropped without an error.
    const acceptedFiles = [...attachments].filter(
      ({ path, type, mimeType }) => path && (type || mimeType),
    );
    for (const { path, type } of acceptedFiles) {
      if (!fileSystem.exists(path)) {
        return [`attachment file with path '${path}' does not exist`];
      }
      // `type` overrides `mimeType`, and the library knows only a few values. This fake knows none.
      if (type) {
        return [`Mime type '${type}' for attachment is not handled`];
      }
    }
    device.mails.push({
      to: [...recipients],
      subject,
      body,
      isHtml: isHTML,
      attachments: acceptedFiles.map(({ path, name = posix.parse(path).name, mimeType }) => ({
        name,
        mimeType,
        bytes: fileSystem.readFile(path),
      })),
    });
    return user.mailResult === 'failed' ? ['failed'] : [null, user.mailResult];
  }

  return {
    mail(options, callback) {
      device.schedule(() => {
        const callbackArguments = presentComposer(options);
        if (user.mailResult !== 'left_open') {
          callback(...callbackArguments);
        }
      }, 0);
    },
  };
}
