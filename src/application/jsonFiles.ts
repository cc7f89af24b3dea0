import type { FileVault } from './ports/FileVault';

/** The device decodes invalid UTF-8 to this character, so a valid file holds it only escaped. */
const replacementCharacter = '\uFFFD';

export function writeJsonFile(files: FileVault, path: string, value: unknown): Promise<void> {
  const text = JSON.stringify(value, null, 2).replaceAll(replacementCharacter, '\\ufffd');
  return files.writeText(path, `${text}\n`);
}

export async function readJsonFile(files: FileVault, path: string): Promise<unknown> {
  const text = await files.readText(path);
  if (text.includes(replacementCharacter)) {
    throw new Error(`File "${path}" is not valid UTF-8`);
  }
  // `trimStart` removes the byte order mark that Windows editors add and `JSON.parse` rejects.
  return JSON.parse(text.trimStart());
}
