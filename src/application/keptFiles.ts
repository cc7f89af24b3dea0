import type { KeptFolder } from '../domain/entities/primitives';
import type { Core } from './Core';
import { temporaryFolder, type FileVault } from './ports/FileVault';

/** A fresh name for a file that a record will refer to. Write the file first, then the record. */
export const keptPath = (
  { newId }: Pick<Core, 'newId'>,
  folder: KeptFolder,
  extension: string,
): string => `${folder}/${newId()}.${extension}`;

export const temporaryPath = ({ newId }: Pick<Core, 'newId'>, extension: string): string =>
  `${temporaryFolder}/${newId()}.${extension}`;

/** Holds a form's page images and unsent PDFs, and is removed with the form. */
export const getFormCacheDirectory = (formId: string): string =>
  `${temporaryFolder}/forms/${formId}`;

/** Removes files that nothing refers to. One that will not go is left for the clean-up. */
export async function discardFiles(files: FileVault, paths: string[]): Promise<void> {
  await Promise.allSettled(paths.map(path => files.remove(path)));
}
