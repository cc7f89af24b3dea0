import { errorCodes, isErrorWithCode, viewDocument } from '@react-native-documents/viewer';
import type { FileViewer } from '../../application/ports/FileViewer';
import { exportNamedCopy } from './fileTransfer';

export const deviceFileViewer: FileViewer = {
  viewFile: async ({ path, name, mimeType }) => {
    try {
      // A copy, because Android's viewers and Quick Look's Share button use the name on disk.
      await viewDocument({
        uri: await exportNamedCopy(path, name),
        mimeType,
        headerTitle: name,
        grantPermissions: 'read',
      });
      return 'opened';
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.UNABLE_TO_OPEN_FILE_TYPE) {
        return 'unsupported';
      }
      throw error;
    }
  },
};
