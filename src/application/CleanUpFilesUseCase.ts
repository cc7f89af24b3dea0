import { z } from 'zod';
import { keptFolders } from '../domain/entities/primitives';
import type { ValueStore } from '../domain/repositories/ValueStore';
import { dayOf } from '../domain/services/calendar';
import type { Core, FileReferences, Stores } from './Core';
import { discardFiles } from './keptFiles';
import { temporaryFolder } from './ports/FileVault';
import { readRecordFile, writeRecordFile } from './recordFiles';

/** Per list. It keeps the stored state under the 1 MB limit, and a later run finds the remaining files. */
const maxCandidateCount = 4000;
/** The average number of records that a run reads, whatever the size of the store. */
const recordsPerRun = 100;

const stateKey = 'fileCleanUp';
const stateSchema = z.object({
  lastRunDay: z.string(),
  /** The permanent files that the last scan found unreferenced. */
  candidatePaths: z.array(z.string()),
  /** The temporary files that the last run found. */
  temporaryPaths: z.array(z.string()).default([]),
  runsUntilScan: z.int().default(0),
});
type CleanUpState = z.infer<typeof stateSchema>;
type ScanResult = Pick<CleanUpState, 'candidatePaths' | 'runsUntilScan'>;

/** A failed read deletes no permanent file, and does not hold up the temporary ones. */
const failedScan: FileReferences = {
  referencedPaths: new Set(),
  recordCount: 0,
  isComplete: false,
};

/** Lists the paths that no run deletes. It is a file because it can exceed a value's 1 MB limit. */
const retainedListPath = 'retained-files.json';
const retainedListFormat = { schema: z.array(z.string()), maxBytes: 50_000_000 };

/**
 * Deletes temporary and orphaned files, at most once a day. A file is deleted only if an earlier
 * launch also listed it. File names are unique, so the files of an unsaved draft, a staged backup or
 * a cached page are never candidates.
 *
 * A permanent file that is unreferenced at a store's first run is never deleted: it may have come
 * from another phone without its record, and be the only copy.
 */
export class CleanUpFilesUseCase {
  private readonly stateStore: ValueStore<CleanUpState>;
  private hasRun = false;

  constructor(private readonly deps: Stores & Pick<Core, 'files' | 'now'>) {
    this.stateStore = deps.openValue({
      key: stateKey,
      schema: stateSchema,
      blank: { lastRunDay: '', candidatePaths: [], temporaryPaths: [], runsUntilScan: 0 },
      disposable: true,
    });
  }

  /** Only the first call of a launch has an effect. */
  async execute(): Promise<void> {
    if (this.hasRun) {
      return;
    }
    this.hasRun = true;
    const today = dayOf(this.deps.now());
    const state = await this.stateStore.get();
    if (state.lastRunDay === today) {
      return;
    }
    const temporaryPaths = await this.deleteListedTwice(
      await this.listPaths([temporaryFolder]),
      state.temporaryPaths,
    );
    const scanResult =
      state.runsUntilScan > 0
        ? { runsUntilScan: state.runsUntilScan - 1 }
        : await this.deps.fileLock.run(() => this.deleteOrphans(state));
    await this.stateStore.update(() => ({
      ...state,
      ...scanResult,
      lastRunDay: today,
      temporaryPaths,
    }));
  }

  /** Reads every record once, so a larger store waits more runs before the next scan. */
  private async deleteOrphans({ lastRunDay, candidatePaths }: CleanUpState): Promise<ScanResult> {
    const storedPaths = await this.listPaths(keptFolders);
    const { referencedPaths, recordCount, isComplete } = await this.deps
      .findReferencedFiles({ excludedKey: stateKey })
      .catch(error => (lastRunDay === '' ? Promise.reject(error) : failedScan));
    const unreferencedPaths = storedPaths.filter(path => !referencedPaths.has(path));
    if (lastRunDay === '') {
      await this.writeRetainedPaths(unreferencedPaths);
    }
    const retainedPaths = new Set(await this.readRetainedPaths());
    const orphanPaths = isComplete
      ? unreferencedPaths.filter(path => !retainedPaths.has(path))
      : [];
    return {
      candidatePaths: await this.deleteListedTwice(orphanPaths, candidatePaths),
      runsUntilScan: Math.max(0, Math.floor(recordCount / recordsPerRun) - 1),
    };
  }

  /** Deletes the `paths` that are also in `previousPaths`, and returns the others. */
  private async deleteListedTwice(paths: string[], previousPaths: string[]): Promise<string[]> {
    const previous = new Set(previousPaths);
    await discardFiles(
      this.deps.files,
      paths.filter(path => previous.has(path)),
    );
    return paths.filter(path => !previous.has(path)).slice(0, maxCandidateCount);
  }

  private async listPaths(directories: readonly string[]): Promise<string[]> {
    const listings = await Promise.all(
      directories.map(directory => this.deps.files.list(directory)),
    );
    return listings.flat().map(entry => entry.path);
  }

  /** If this fails or is interrupted, the state stays blank and the next launch repeats it. */
  private async writeRetainedPaths(paths: string[]): Promise<void> {
    const { files } = this.deps;
    await files.remove(retainedListPath);
    if (paths.length > 0) {
      await writeRecordFile(files, retainedListPath, paths);
    }
  }

  private async readRetainedPaths(): Promise<string[]> {
    const { files } = this.deps;
    return (await files.exists(retainedListPath))
      ? readRecordFile(files, retainedListPath, retainedListFormat)
      : [];
  }
}
