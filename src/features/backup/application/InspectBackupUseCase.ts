import type { Core } from '../../../application/Core';
import { discardFiles, temporaryPath } from '../../../application/keptFiles';
import type { RestorePlan } from '../domain/RestorePlan';
import { BackupReader } from './BackupReader';
import type { BackupDeps } from './backupDeps';
import { extractBackup } from './extractBackup';
import { planRestore } from './planRestore';
import { ignoreProgress, scaleProgress } from './progress';

/** A backup that is extracted and checked. */
export interface StagedBackup {
  reader: BackupReader;
  plan: RestorePlan;
}

/** The first phase of a restore. It writes only to the temporary directory. */
export class InspectBackupUseCase {
  constructor(private readonly deps: BackupDeps & Pick<Core, 'archiver' | 'fileChooser'>) {}

  /** Opens the file picker. Resolves `null` on cancel, and rejects an invalid file with a DomainError. */
  async execute(onProgress = ignoreProgress): Promise<StagedBackup | null> {
    const { deps } = this;
    await deps.sessions.flushChanges();
    const zipPath = await deps.fileChooser.open();
    if (zipPath === null) {
      return null;
    }
    const directory = temporaryPath(deps, 'restore');
    try {
      const staging = await extractBackup(
        deps,
        zipPath,
        directory,
        scaleProgress(onProgress, 0, 0.5),
      );
      const reader = await BackupReader.open(staging, deps.catalog);
      return { reader, plan: await planRestore(deps, reader, scaleProgress(onProgress, 0.5, 1)) };
    } catch (error) {
      await discardFiles(deps.files, [directory]);
      throw error;
    } finally {
      await discardFiles(deps.files, [zipPath]);
    }
  }

  discardStagedBackup({ reader }: StagedBackup): Promise<void> {
    return discardFiles(this.deps.files, [reader.staging.path]);
  }
}
