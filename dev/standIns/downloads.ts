import type { FileChooser } from '../../src/application/ports/FileChooser';
import type { FileViewer } from '../../src/application/ports/FileViewer';
import type { OutgoingFile, ShareSheet } from '../../src/application/ports/ShareSheet';
import type { ByteVault } from './ByteVault';

/** Opens the browser's file chooser. Cancelling gives no files. */
export function chooseFiles(accept: string, multiple: boolean): Promise<File[]> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
      hidden: true,
    });
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])]);
      input.remove();
    };
    document.body.append(input);
    input.click();
  });
}

async function download(files: ByteVault, { path, name, mimeType }: OutgoingFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([await files.readBytes(path)], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

export const downloadShare = (files: ByteVault): ShareSheet => ({
  share: async (mainFile, { additionalFiles = [] } = {}) => {
    for (const file of [mainFile, ...additionalFiles]) {
      await download(files, file);
    }
    return 'shared';
  },
});

export const browserChooser = (files: ByteVault): FileChooser => ({
  save: file => download(files, file).then(() => 'saved'),
  pickFiles: async ({ allowMultiple }) =>
    (await chooseFiles('', allowMultiple)).map(file => ({
      name: file.name,
      mimeType: file.type || null,
      bytes: file.size,
      importFile: () => files.takeIn(file, 'bin'),
      discard: async () => undefined,
    })),
  open: async () => {
    const [file] = await chooseFiles('.zip', false);
    return file ? files.takeIn(file, 'zip') : null;
  },
});

/** A download stands in for the system's viewer. */
export const createDownloadViewer = (files: ByteVault): FileViewer => ({
  viewFile: file => download(files, file).then(() => 'opened'),
});
