import { z } from 'zod';
import { keptFolders } from '../domain/entities/primitives';
import type { RecordStore } from '../domain/repositories/RecordStore';
import type { ValueStore } from '../domain/repositories/ValueStore';
import { dayOf } from '../domain/services/calendar';
import type { Core, Stores } from './Core';
import { discardFiles } from './keptFiles';
import { temporaryFolder } from './ports/FileVault';
import { readRecordFile, writeRecordFile } from './recordFiles';

/** Keeps the stored state under the 1 MB limit. A later run finds the remaining files. */
const maxCandidateCount = 5000;

const stateKey = 'fileCleanUp';
const stateSchema = z.object({ lastRunDay: z.string(), candidatePaths: z.array(z.string()) });

/** Lists the paths that no run deletes. It is a file because it can exceed a value's 1 MB limit. */
const retainedListPath = 'retained-files.json';
const retainedListFormat = { schema: z.array(z.string()), maxBytes: 50_000_000 };

async function canReadAllRecords(store: RecordStore<unknown, { id: string }>): Promise<boolean> {
  let failureCount = 0;
  // Continues after a failure, because each read also marks a damaged record in the index.
  for (const { id } of await store.allRows()) {
    await store.get(id).catch(() => failureCount++);
  }
  return failureCount === 0;
}

/**
 * Deletes orphaned and temporary files, at most once a day. A file is deleted only if the previous
 * run, in an earlier launch, also found it unreferenced. File names are unique, so the files of an
 * unsaved draft, a staged backup or a cached page are never candidates.
 *
 * A permanent file that is unreferenced at a store's first run is never deleted: it may have come
 * from another phone without its record, and be the only copy.
 */
export class CleanUpFilesUseCase {
  private readonly stateStore: ValueStore<z.infer<typeof stateSchema>>;
  private hasRun = false;

  constructor(private readonly deps: Stores & Pick<Core, 'files' | 'now'>) {
    this.stateStore = deps.openValue({
      key: stateKey,
      schema: stateSchema,
      blank: { lastRunDay: '', candidatePaths: [] },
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
    if (state.lastRunDay === '') {
      await this.retainUnreferencedFiles();
    }
    const remainingPaths = (await this.canReadAllStores())
      ? await this.deps.fileLock.run(() => this.deleteCandidates(new Set(state.candidatePaths)))
      : [];
    await this.stateStore.update(() => ({
      lastRunDay: today,
      candidatePaths: remainingPaths.slice(0, maxCandidateCount),
    }));
  }

  private async canReadAllStores(): Promise<boolean> {
    const { formStore, projectStore, companyStore } = this.deps;
    const results = await Promise.allSettled([
      canReadAllRecords(formStore),
      canReadAllRecords(projectStore),
      companyStore.get().then(() => true),
    ]);
    return results.every(result => result.status === 'fulfilled' && result.value);
  }

  private async listUnreferencedPaths(directories: readonly string[]): Promise<string[]> {
    const listings = await Promise.all(
      directories.map(directory => this.deps.files.list(directory)),
    );
    const referencedPaths = await this.deps.findReferencedFiles({ excludedKey: stateKey });
    return listings
      .flat()
      .map(entry => entry.path)
      .filter(path => !referencedPaths.has(path));
  }

  /** If this fails or is interrupted, the state stays blank and the next launch repeats it. */
  private async retainUnreferencedFiles(): Promise<void> {
    const { files } = this.deps;
    const paths = await this.listUnreferencedPaths(keptFolders);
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

  /** Deletes the `candidatePaths` that are still unreferenced. Returns the next run's candidates. */
  private async deleteCandidates(candidatePaths: Set<string>): Promise<string[]> {
    const { files } = this.deps;
    const retainedPaths = new Set(await this.readRetainedPaths());
    const directories = [...keptFolders, temporaryFolder];
    const unreferencedPaths = (await this.listUnreferencedPaths(directories)).filter(
      path => !retainedPaths.has(path),
    );
    await discardFiles(
      files,
      unreferencedPaths.filter(path => candidatePaths.has(path)),
    );
    return unreferencedPaths.filter(path => !candidatePaths.has(path));
  }
}
