import type { FileVault } from './ports/FileVault';

/** The first three bytes of a zip, `PK\x03`. */
// eslint-disable-next-line lingui/no-unlocalized-strings -- Base64 data.
const zipSignatureBase64 = 'UEsD';

export const hasZipSignature = async (files: FileVault, path: string): Promise<boolean> =>
  (await files.readBase64(path, { start: 0, length: 3 })) === zipSignatureBase64;
