import type { Core } from '../../../application/Core';
import { updateDuplicateMarks } from '../../../application/duplicateNumbers';
import { discardFiles } from '../../../application/keptFiles';
import { EvictedBackupError } from '../domain/backupErrors';
import { hasLosses, type RestoreChoices } from '../domain/RestorePlan';
import type { BackupDeps } from './backupDeps';
import type { StagedBackup } from './InspectBackupUseCase';
import { ignoreProgress, type ProgressListener } from './progress';
import { restoreForms } from './restoreForms';
import {
  restoreCompany,
  restoreProjects,
  restoreSections,
  type RestoreContext,
} from './restoreSettings';

/**
 * The second phase of a restore: merges a staged backup into the stores. Each step is idempotent
 * and writes a record only after its files and project, so an interrupted restore can be repeated.
 */
export class RestoreBackupUseCase {
  constructor(private readonly deps: BackupDeps & Pick<Core, 'fileLock'>) {}

  /** Removes the staging directory on success, and keeps it for a retry on failure. */
  execute(
    stagedBackup: StagedBackup,
    choices: RestoreChoices,
    onProgress = ignoreProgress,
  ): Promise<void> {
    return this.deps.fileLock.run(() =>
      this.mergeBackup({ ...this.deps, ...stagedBackup, choices }, onProgress),
    );
  }

  private async mergeBackup(context: RestoreContext, onProgress: ProgressListener): Promise<void> {
    const { files, formStore, sessions, phones } = context;
    const { manifest, staging } = context.reader;
    if ((await files.list(staging.path)).length === 0) {
      throw new EvictedBackupError();
    }
    await sessions.saveChanges();
    // The counters mark a phone as used, so its identity must be settled first.
    await restoreCompany(context);
    await formStore.raiseCounters(manifest.counters);
    await restoreProjects(context);
    await restoreSections(context);
    await restoreForms(context, onProgress);
    await updateDuplicateMarks(context);
    await phones.rememberPhone(manifest.phone);
    await this.recordAsLastBackup(context);
    await discardFiles(files, [staging.path]);
  }

  /** A phone whose every form came from one intact full backup needs no other until it does new work. */
  private async recordAsLastBackup({
    status,
    plan,
    reader: { manifest },
  }: RestoreContext): Promise<void> {
    if (manifest.scope === 'everything' && !plan.hasLocalForms && !hasLosses(plan)) {
      const cursors = await status.getCurrentCursors();
      await status.recordBackup({
        manifest,
        cursors: plan.hasLocalProjects ? { ...cursors, projects: null } : cursors,
      });
    }
  }
}
