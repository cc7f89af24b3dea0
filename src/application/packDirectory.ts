import { msg } from '@lingui/core/macro';
import { LocalizedError } from '../domain/errors';
import type { Core } from './Core';

/** Zips `directory`. The central directory is written last, so reading it back detects a truncated zip. */
export async function packDirectory(
  { archiver, files }: Pick<Core, 'archiver' | 'files'>,
  directory: string,
  zipPath: string,
  onProgress: (fraction: number) => void,
): Promise<void> {
  await archiver.pack(directory, zipPath, onProgress);
  const expectedCount = (await files.list(directory)).length;
  const fileCount = (await archiver.listEntries(zipPath)).filter(
    entry => !entry.isDirectory,
  ).length;
  if (fileCount < expectedCount) {
    throw new LocalizedError(msg`The zip holds only ${fileCount} of ${expectedCount} files.`);
  }
}
