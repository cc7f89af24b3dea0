import { unlink } from '@dr.pogodin/react-native-fs';
import { msg } from '@lingui/core/macro';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
  type DocumentPickerResponse,
  type SaveDocumentsOptions,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { FileChooser, PickedFile } from '../../application/ports/FileChooser';
import type { OutgoingFile } from '../../application/ports/ShareSheet';
import { LocalizedError } from '../../domain/errors';
import { waitForModalDismissal } from '../waitForModalDismissal';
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

/** `uri` must come from a pick in `import` mode: on iOS `keepLocalCopy` moves its source. */
async function importPickedFile(uri: string, fileName: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName }],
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

function toPickedFile({ uri, name, type, size }: DocumentPickerResponse): PickedFile {
  return {
    name: name ?? '',
    mimeType: type,
    // Some Android providers report an unknown size as -1.
    bytes: typeof size === 'number' && size >= 0 ? size : null,
    importFile: () => importPickedFile(uri, 'import.bin'),
    // iOS has already copied the file into the app. Android's `uri` is the user's own file.
    discard: async () => {
      if (Platform.OS === 'ios') {
        await unlink(parseNativeLocation(uri)).catch(() => undefined);
      }
    },
  };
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
      return await importPickedFile(uri, 'import.zip');
    } catch (error) {
      if (isCancellation(error)) {
        return null;
      }
      throw error;
    }
  },
  pickFiles: async ({ allowMultiple }) => {
    try {
      const responses = await pick({
        mode: 'import',
        allowMultiSelection: allowMultiple,
        // The default on iOS, `public.item`, includes directories and packages.
        type: Platform.OS === 'ios' ? 'public.data' : '*/*',
      });
      // The caller may show a dialog next, while iOS is still dismissing the picker.
      await waitForModalDismissal();
      return responses.map(toPickedFile);
    } catch (error) {
      if (isCancellation(error)) {
        return [];
      }
      throw error;
    }
  },

  save: async file => {
    const options = await buildSaveOptions(file);
    try {
      const [result] = await saveDocuments(options);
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
    } finally {
      if (options.copy) {
        await Promise.allSettled(options.sourceUris.map(uri => unlink(parseNativeLocation(uri))));
      }
    }
  },
};
