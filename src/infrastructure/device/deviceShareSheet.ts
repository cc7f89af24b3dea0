import { Platform } from 'react-native';
import Share from 'react-native-share';
import type { ShareSheet } from '../../application/ports/ShareSheet';
import { exportNamedCopy } from './fileTransfer';

export const deviceShareSheet: ShareSheet = {
  share: async (file, note) => {
    const { success } = await Share.open({
      url: await exportNamedCopy(file.path, file.name),
      type: file.mimeType,
      subject: note?.subject,
      message: note?.body,
      failOnCancel: false,
    });
    // Most Android apps return RESULT_CANCELED even after they accept the file.
    return success || Platform.OS === 'android' ? 'shared' : 'dismissed';
  },
};
