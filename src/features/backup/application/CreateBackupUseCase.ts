import type { Core } from '../../../application/Core';
import { discardFiles, temporaryPath } from '../../../application/keptFiles';
import { packDirectory } from '../../../application/packDirectory';
import { writeRecordFile } from '../../../application/recordFiles';
import { formatVersion } from '../../../domain/formatVersion';
import {
  getBackupFileName,
  manifestPaths,
  type BackupManifest,
  type BackupRequest,
} from '../domain/backupFormat';
import { reclaimSpace } from './assertFreeSpace';
import type { BackupDeps } from './backupDeps';
import type { ChangeCursors } from './BackupStatusTracker';
import { BackupWriter } from './BackupWriter';
import { exportRecords } from './exportRecords';
import { prepareSetupFile } from './prepareSetupFile';
import { ignoreProgress, scaleProgress, type ProgressListener } from './progress';
import { selectRecords } from './selectRecords';

export type BackupDestination = 'save' | 'share';

export interface CreatedBackup {
  manifest: BackupManifest;
  /** Taken before any record was read, so the backup holds every earlier change in its scope. */
  cursors: ChangeCursors;
  /** The number of records that could not be read and are not in the backup. */
  unreadableCount: number;
}

/** Zips the requested records and the files that they reference, and passes the zip to the system. */
export class CreateBackupUseCase {
  constructor(
    private readonly deps: BackupDeps & Pick<Core, 'archiver' | 'fileChooser' | 'shareSheet'>,
  ) {}

  /** Resolves `null` if the user cancels the system dialog. */
  async execute(
    destination: BackupDestination,
    request: BackupRequest = { scope: 'everything' },
    onProgress = ignoreProgress,
  ): Promise<CreatedBackup | null> {
    const { deps } = this;
    const { files, fileChooser, shareSheet } = deps;
    await deps.sessions.flushChanges();
    await reclaimSpace(files);
    if (request.scope === 'setup') {
      await prepareSetupFile(deps, request.projectIds);
    }
    const stagingDirectory = temporaryPath(deps, 'backup');
    const zipPath = temporaryPath(deps, 'zip');
    try {
      const backup = await this.stageBackup(
        request,
        stagingDirectory,
        scaleProgress(onProgress, 0, 0.5),
      );
      await packDirectory(deps, stagingDirectory, zipPath, scaleProgress(onProgress, 0.5, 1));
      // Frees the space for the system's copy of the zip.
      await discardFiles(files, [stagingDirectory]);
      const file = {
        path: zipPath,
        name: getBackupFileName(backup.manifest),
        mimeType: 'application/zip',
      };
      const result = await (destination === 'save'
        ? fileChooser.save(file)
        : shareSheet.share(file));
      return result === 'saved' || result === 'shared' ? backup : null;
    } finally {
      await discardFiles(files, [stagingDirectory, zipPath]);
    }
  }

  private async stageBackup(
    request: BackupRequest,
    directory: string,
    onProgress: ProgressListener,
  ): Promise<CreatedBackup> {
    const { files, formStore, status, now } = this.deps;
    const cursors = await status.getCurrentCursors();
    const selection = await selectRecords(this.deps, request);
    const writer = new BackupWriter(files, directory);
    const { inventory, unreadableCount } = await exportRecords(
      this.deps,
      selection,
      writer,
      scaleProgress(onProgress, 0, 0.5),
    );
    const manifest: BackupManifest = {
      version: formatVersion,
      createdAt: now().toISOString(),
      scope: selection.scope,
      counters: await formStore.counters(),
      ...inventory,
      ...(await writer.copyFiles(scaleProgress(onProgress, 0.5, 1))),
      checksums: writer.checksums,
    };
    for (const path of manifestPaths) {
      await writeRecordFile(files, `${directory}/${path}`, manifest);
    }
    return { manifest, cursors, unreadableCount };
  }
}
