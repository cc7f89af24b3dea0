import { unlink } from '@dr.pogodin/react-native-fs';
import { msg } from '@lingui/core/macro';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
  type SaveDocumentsOptions,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { FileChooser } from '../../application/ports/FileChooser';
import type { OutgoingFile } from '../../application/ports/ShareSheet';
import { LocalizedError } from '../../domain/errors';
import { exportNamedCopy, importNativeFile } from './fileTransfer';
import { getParentDirectory, parseNativeLocation, toFileUri } from './nativePaths';

/** Android's document providers report a zip under any of these, depending on its origin. */
const androidZipMimeTypes = [
  'application/zip',
  'application/x-zip-compressed',
  'application/octet-stream',
];

function isCancellation(error: unknown): boolean {
  return isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
}

async function importPickedZip(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import.zip' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new LocalizedError(
      msg`The file could not be copied to this device (${{ reason: copy.copyError }}).`,
    );
  }
  const path = await importNativeFile(copy.localUri);
  // `keepLocalCopy` creates a directory for each call.
  await unlink(getParentDirectory(parseNativeLocation(copy.localUri)));
  return path;
}

async function buildSaveOptions(file: OutgoingFile): Promise<SaveDocumentsOptions> {
  // iOS ignores `fileName` and uses the source's name. It moves the source unless `copy` is set.
  return Platform.OS === 'ios'
    ? { sourceUris: [await exportNamedCopy(file.path, file.name)], copy: true }
    : { sourceUris: [toFileUri(file.path)], fileName: file.name, mimeType: file.mimeType };
}

export const deviceFileChooser: FileChooser = {
  open: async () => {
    try {
      const [{ uri }] = await pick({
        mode: 'import',
        type: Platform.OS === 'ios' ? types.zip : androidZipMimeTypes,
      });
      return await importPickedZip(uri);
    } catch (error) {
      if (isCancellation(error)) {
        return null;
      }
      throw error;
    }
  },
  save: async file => {
    try {
      const [result] = await saveDocuments(await buildSaveOptions(file));
      if (result.error) {
        throw new LocalizedError(
          msg`${{ fileName: file.name }} could not be saved there (${{ reason: result.error }}).`,
        );
      }
      return 'saved';
    } catch (error) {
      if (isCancellation(error)) {
        return 'cancelled';
      }
      throw error;
    }
  },
};
