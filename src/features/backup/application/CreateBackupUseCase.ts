import { msg } from '@lingui/core/macro';
import type { Core } from '../../../application/Core';
import { writeRecordFile } from '../../../application/recordFiles';
import { discardFiles, temporaryPath } from '../../../application/keptFiles';
import { keptFolders } from '../../../domain/entities/primitives';
import { LocalizedError } from '../../../domain/errors';
import { formatVersion } from '../../../domain/formatVersion';
import { getBackupFileName, manifestPath, type BackupManifest } from '../domain/backupFormat';
import { assertFreeSpace, sumSizes } from './assertFreeSpace';
import { exportRecords, type RecordDeps } from './exportRecords';
import { ignoreProgress, scaleProgress, type ProgressListener } from './progress';

export type BackupDestination = 'save' | 'share';

export interface CreatedBackup {
  manifest: BackupManifest;
  /** The number of records that could not be read and are not in the backup. */
  unreadableCount: number;
}

/** Zips all records and the files that they reference, and passes the zip to the system. */
export class CreateBackupUseCase {
  constructor(
    private readonly deps: RecordDeps &
      Pick<Core, 'archiver' | 'fileChooser' | 'shareSheet' | 'now' | 'newId'>,
  ) {}

  /** Resolves `null` if the user cancels the system dialog. */
  async execute(
    destination: BackupDestination,
    onProgress = ignoreProgress,
  ): Promise<CreatedBackup | null> {
    const { files, archiver, fileChooser, shareSheet } = this.deps;
    await this.deps.sessions.flushChanges();
    const stagingDirectory = temporaryPath(this.deps, 'backup');
    const zipPath = temporaryPath(this.deps, 'zip');
    try {
      const backup = await this.stageBackup(stagingDirectory, scaleProgress(onProgress, 0, 0.5));
      await archiver.pack(stagingDirectory, zipPath, scaleProgress(onProgress, 0.5, 1));
      await this.verifyZip(stagingDirectory, zipPath);
      // Frees the space for the system's copy of the zip.
      await discardFiles(files, [stagingDirectory]);

      const name = getBackupFileName(backup.manifest.createdAt);
      const file = { path: zipPath, name, mimeType: 'application/zip' };
      const result = await (destination === 'save'
        ? fileChooser.save(file)
        : shareSheet.share(file));
      return result === 'saved' || result === 'shared' ? backup : null;
    } finally {
      await discardFiles(files, [stagingDirectory, zipPath]);
    }
  }

  /** The central directory is written last, so reading it back detects a truncated zip. */
  private async verifyZip(directory: string, zipPath: string): Promise<void> {
    const expectedCount = (await this.deps.files.list(directory)).length;
    const entries = await this.deps.archiver.listEntries(zipPath);
    const fileCount = entries.filter(entry => !entry.isDirectory).length;
    if (fileCount < expectedCount) {
      throw new LocalizedError(msg`The zip holds only ${fileCount} of ${expectedCount} files.`);
    }
  }

  private async stageBackup(
    directory: string,
    onProgress: ProgressListener,
  ): Promise<CreatedBackup> {
    const { files, formStore, now } = this.deps;
    const createdAt = now().toISOString();
    const { recordPaths, referencedPaths, unreadableCount } = await exportRecords(
      this.deps,
      directory,
      scaleProgress(onProgress, 0, 0.5),
    );

    const storedFiles = await Promise.all(keptFolders.map(name => files.list(name)));
    const sources = storedFiles.flat().filter(({ path }) => referencedPaths.has(path));
    const sizes = Object.fromEntries(sources.map(({ path, bytes }) => [path, bytes]));
    const recordBytes = sumSizes((await files.list(directory)).map(({ bytes }) => bytes));
    // Each source file is written twice: to the staging directory and to the zip.
    await assertFreeSpace(files, 2 * sumSizes(Object.values(sizes)) + recordBytes);

    const onCopyProgress = scaleProgress(onProgress, 0.5, 1);
    for (const [index, { path }] of sources.entries()) {
      await files.copy(path, `${directory}/${path}`);
      onCopyProgress((index + 1) / sources.length);
    }

    const manifest: BackupManifest = {
      version: formatVersion,
      createdAt,
      counters: await formStore.counters(),
      ...recordPaths,
      files: sizes,
      missingFiles: [...referencedPaths].filter(path => !(path in sizes)),
    };
    await writeRecordFile(files, `${directory}/${manifestPath}`, manifest);
    return { manifest, unreadableCount };
  }
}
