import type { Core } from '../../../application/Core';
import type { ArchiveEntry } from '../../../application/ports/Archiver';
import { normalizeEntryPath } from '../domain/archiveLayout';
import { ignoreProgress } from './progress';

const getEntryDirectory = (path: string): string => path.replace(/[/\\]?[^/\\]*$/, '');

/**
 * The library compares every entry with every selected name, so a directory's name replaces its
 * entries when none of `earlierPaths` is inside it.
 */
function compactSelection(paths: string[], earlierPaths: string[]): string[] {
  const earlierDirectories = [...new Set(earlierPaths.map(getEntryDirectory))];
  const names = paths.map(path => {
    const directory = getEntryDirectory(path);
    return earlierDirectories.some(earlier => earlier.startsWith(directory)) ? path : directory;
  });
  return [...new Set(names)];
}

/**
 * Resumes an extraction that stopped at a corrupt entry. Afterwards `directory` holds every entry
 * that passes its CRC check, and no other.
 */
export async function salvageEntries(
  { files, archiver }: Pick<Core, 'files' | 'archiver'>,
  zipPath: string,
  directory: string,
  entries: ArchiveEntry[],
): Promise<void> {
  const paths = entries.filter(entry => !entry.isDirectory).map(({ path }) => path);
  const tryUnpack = (selection: string[]): Promise<boolean> =>
    archiver.unpack(zipPath, directory, ignoreProgress, selection).then(
      () => true,
      () => false,
    );
  const removeOutput = async (path: string): Promise<void> => {
    await files.remove(`${directory}/${path}`);
    await files.remove(normalizeEntryPath(`${directory}/${path}`));
  };

  let startIndex = 0;
  do {
    const outputPaths = new Set(
      (await files.list(directory)).map(({ path }) => normalizeEntryPath(path)),
    );
    const lastWrittenIndex = paths
      .map(path => outputPaths.has(normalizeEntryPath(`${directory}/${path}`)))
      .lastIndexOf(true);
    // The corrupt entry is the last one with output, or else the one after it.
    const suspectIndex = Math.max(startIndex, lastWrittenIndex);
    startIndex = suspectIndex + 2;
    for (const path of paths.slice(suspectIndex, startIndex)) {
      await removeOutput(path);
      if (!(await tryUnpack([path]))) {
        await removeOutput(path);
      }
    }
  } while (
    startIndex < paths.length &&
    !(await tryUnpack(compactSelection(paths.slice(startIndex), paths.slice(0, startIndex))))
  );
}
