import type { ShareOptions } from 'react-native-share';
import type { OutgoingFile } from '../../application/ports/ShareSheet';
import { exportNamedCopy } from './fileTransfer';

/** Exports the files under their display names, and returns react-native-share's options for them. */
export async function buildShareFileOptions(
  file: OutgoingFile,
  additionalFiles: OutgoingFile[] = [],
): Promise<Pick<ShareOptions, 'url' | 'urls' | 'type'>> {
  const urls = await Promise.all(
    [file, ...additionalFiles].map(({ path, name }) => exportNamedCopy(path, name)),
  );
  // On Android, `urls` selects ACTION_SEND_MULTIPLE, which fewer apps accept. The library widens
  // `type` to cover every file.
  return { type: file.mimeType, ...(urls.length > 1 ? { urls } : { url: urls[0] }) };
}
