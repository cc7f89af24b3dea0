import { Platform } from 'react-native';
import Share from 'react-native-share';
import type { ShareSheet } from '../../application/ports/ShareSheet';
import { buildShareFileOptions } from './buildShareFileOptions';

export const deviceShareSheet: ShareSheet = {
  share: async (file, { additionalFiles, subject, body, isMailFallback } = {}) => {
    const { success } = await Share.open({
      ...(await buildShareFileOptions(file, additionalFiles)),
      subject,
      // iOS makes `message` the first shared item. Some apps send only that, and Files saves it.
      message: Platform.OS === 'android' || isMailFallback ? body : undefined,
      failOnCancel: false,
    });
    // Most Android apps return RESULT_CANCELED even after they accept the file.
    return success || Platform.OS === 'android' ? 'shared' : 'dismissed';
  },
};
