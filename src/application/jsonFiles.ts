import type { FileVault } from './ports/FileVault';

export const writeJsonFile = (files: FileVault, path: string, value: unknown): Promise<void> =>
  files.writeText(path, `${JSON.stringify(value, null, 2)}\n`);

/** `trimStart` removes the byte order mark that Windows editors add and `JSON.parse` rejects. */
export const readJsonFile = async (files: FileVault, path: string): Promise<unknown> =>
  JSON.parse((await files.readText(path)).trimStart());
