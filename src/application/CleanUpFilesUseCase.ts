import { z } from 'zod';
import { keptFolders } from '../domain/entities/primitives';
import { scanPositionSchema } from '../domain/repositories/FileReferenceScan';
import type { ValueStore } from '../domain/repositories/ValueStore';
import { dayOf } from '../domain/services/calendar';
import type { Core, Stores } from './Core';
import { discardFiles } from './keptFiles';
import { temporaryFolder } from './ports/FileVault';
import { readRecordFile, writeRecordFile } from './recordFiles';

/** Per list. It keeps the stored state under the 1 MB limit, and a later run finds the remaining files. */
const maxCandidateCount = 4000;
/** The most records that a run reads, whatever the size of the store. */
const recordsPerRun = 100;

const stateKey = 'fileCleanUp';
const stateSchema = z.object({
  lastRunDay: z.string(),
  /** The permanent files that the last scan found unreferenced. */
  candidatePaths: z.array(z.string()),
  /** The temporary files that the last run found. */
  temporaryPaths: z.array(z.string()).default([]),
  /** False until the store's first scan has written the retained list. */
  hasCompletedScan: z.boolean().default(true),
});
type CleanUpState = z.infer<typeof stateSchema>;

/** A scan that continues in the next run. It is a file because it can exceed a value's 1 MB limit. */
const pendingScanPath = 'file-scan.json';
const scanFormat = {
  schema: z.object({
    /** Equals the state's `lastRunDay`, unless the file is from another store or a run was interrupted. */
    lastRunDay: z.string(),
    /** The files that existed at the scan's start, less those that it has found in a record. */
    unreferencedPaths: z.array(z.string()),
    hasUnreadableRecord: z.boolean(),
    position: scanPositionSchema.nullable(),
  }),
  maxBytes: 50_000_000,
};
type Scan = z.infer<typeof scanFormat.schema>;

/** Lists the paths that no run deletes. */
const retainedListPath = 'retained-files.json';
const retainedListFormat = { schema: z.array(z.string()), maxBytes: 50_000_000 };

/**
 * Deletes temporary and orphaned files, at most once a day. A file is deleted only if an earlier
 * launch also listed it. File names are unique, so the files of an unsaved draft, a staged backup or
 * a cached page are never candidates.
 *
 * A permanent file that is unreferenced in a store's first scan is never deleted: it may have come
 * from another phone without its record, and be the only copy.
 */
export class CleanUpFilesUseCase {
  private readonly stateStore: ValueStore<CleanUpState>;
  private hasRun = false;

  constructor(private readonly deps: Stores & Pick<Core, 'files' | 'now'>) {
    this.stateStore = deps.openValue({
      key: stateKey,
      schema: stateSchema,
      blank: { lastRunDay: '', candidatePaths: [], temporaryPaths: [], hasCompletedScan: false },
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
    const scanResult = await this.deps.fileLock.run(async () => {
      const scan = await this.advanceScan(await this.openScan(state), today);
      return scan && this.deleteOrphans(scan, state);
    });
    await this.stateStore.update(() => ({
      ...state,
      ...scanResult,
      lastRunDay: today,
      temporaryPaths,
    }));
  }

  private async openScan({ lastRunDay }: CleanUpState): Promise<Scan> {
    // An absent or damaged file only restarts the scan.
    const scan = await readRecordFile(this.deps.files, pendingScanPath, scanFormat).catch(
      () => undefined,
    );
    return scan?.lastRunDay === lastRunDay
      ? scan
      : {
          lastRunDay,
          unreferencedPaths: await this.listPaths(keptFolders),
          hasUnreadableRecord: false,
          position: null,
        };
  }

  /** Resolves the scan only once it is complete. A failed read abandons it. */
  private async advanceScan(lastScan: Scan, today: string): Promise<Scan | undefined> {
    const { files, scanFileReferences } = this.deps;
    const step = await scanFileReferences({
      position: lastScan.position,
      maxRecordCount: recordsPerRun,
      excludedKey: stateKey,
    }).catch(() => undefined);
    await files.remove(pendingScanPath);
    const scan = step && {
      lastRunDay: today,
      unreferencedPaths: lastScan.unreferencedPaths.filter(path => !step.referencedPaths.has(path)),
      hasUnreadableRecord: lastScan.hasUnreadableRecord || step.hasUnreadableRecord,
      position: step.position,
    };
    if (scan?.position) {
      await writeRecordFile(files, pendingScanPath, scan);
      return undefined;
    }
    return scan;
  }

  private async deleteOrphans(
    { unreferencedPaths, hasUnreadableRecord }: Scan,
    { hasCompletedScan, candidatePaths }: CleanUpState,
  ): Promise<Partial<CleanUpState>> {
    if (!hasCompletedScan) {
      await this.writeRetainedPaths(unreferencedPaths);
    }
    const retainedPaths = new Set(await this.readRetainedPaths());
    const orphanPaths = hasUnreadableRecord
      ? []
      : unreferencedPaths.filter(path => !retainedPaths.has(path));
    return {
      candidatePaths: await this.deleteListedTwice(orphanPaths, candidatePaths),
      hasCompletedScan: true,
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

  /** If this fails or is interrupted, `hasCompletedScan` stays false and the next scan repeats it. */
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
