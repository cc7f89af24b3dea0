import { msg } from '@lingui/core/macro';
import type { Core } from '../../../application/Core';
import { discardFiles } from '../../../application/keptFiles';
import { writeVersionFile } from '../../../application/recordFiles';
import type { FieldForm } from '../../../domain/entities/FieldForm';
import { blankProject } from '../../../domain/entities/JobProject';
import { DomainError, RepairableDataError } from '../../../domain/errors';
import { listRequiredFiles } from '../../../domain/services/formFiles';
import { splitIntoChunks } from '../../../domain/services/splitIntoChunks';
import { manifestPath } from '../domain/backupFormat';
import { listCompanyFiles, mergeCompany } from '../domain/mergeCompany';
import { mergeForm } from '../domain/mergeForm';
import type { BackupReader } from './BackupReader';
import type { BackupStatusTracker } from './BackupStatusTracker';
import type { RecordDeps } from './exportRecords';
import type { StagedBackup } from './InspectBackupUseCase';
import { ignoreProgress, type ProgressListener } from './progress';
import { isReplaceable, readLocalRecord } from './readLocalRecord';

/** Forms per transaction. A record can be 1 MB, so this also bounds memory. */
const batchSize = 25;

/**
 * The second phase of a restore: merges a staged backup into the stores. Each step is idempotent
 * and writes a record only after its files and project, so an interrupted restore can be repeated.
 */
export class RestoreBackupUseCase {
  constructor(
    private readonly deps: RecordDeps & Pick<Core, 'newId' | 'fileLock' | 'locales'>,
    private readonly status: BackupStatusTracker,
  ) {}

  /** Removes the staging directory on success, and keeps it for a retry on failure. */
  execute(stagedBackup: StagedBackup, onProgress = ignoreProgress): Promise<void> {
    return this.deps.fileLock.run(() => this.mergeBackup(stagedBackup, onProgress));
  }

  private async mergeBackup(
    { reader, plan }: StagedBackup,
    onProgress: ProgressListener,
  ): Promise<void> {
    const { files, formStore, sessions } = this.deps;
    const { manifest, staging } = reader;
    if (!(await files.exists(staging.getEntry(manifestPath).path))) {
      throw new DomainError(
        msg`This device has cleared its temporary files. Choose the backup again.`,
      );
    }
    await sessions.saveChanges();
    await formStore.raiseCounters(manifest.counters);
    await this.restoreCompany(reader);
    await this.restoreProjects(reader);
    let restoredCount = 0;
    for (const paths of splitIntoChunks(batchSize, manifest.forms)) {
      await this.restoreForms(reader, paths);
      restoredCount += paths.length;
      onProgress(restoredCount / manifest.forms.length);
    }
    if (plan.includesAllLocalForms) {
      await this.status.recordBackup(manifest.createdAt);
    }
    await discardFiles(files, [staging.path]);
  }

  private async restoreCompany(reader: BackupReader): Promise<void> {
    const { companyStore } = this.deps;
    const incoming = await reader.readCompany();
    if (!incoming) {
      return;
    }
    // Resets a damaged company to blank. Any other error recurs in the next read.
    await companyStore
      .get()
      .catch(error => (error instanceof RepairableDataError ? error.repairData() : undefined));
    const local = await readLocalRecord(companyStore.get());
    if (local.state === 'readable') {
      await this.installFiles(reader, listCompanyFiles(mergeCompany(local.value, incoming)));
      await companyStore.update(latest => mergeCompany(latest, incoming));
    }
  }

  private async restoreProjects(reader: BackupReader): Promise<void> {
    const { projectStore } = this.deps;
    for (const path of reader.manifest.projects) {
      const project = await reader.readProject(path);
      if (isReplaceable(await readLocalRecord(projectStore.get(project.id)))) {
        await projectStore.put([project]);
      }
    }
  }

  private async restoreForms(reader: BackupReader, paths: string[]): Promise<void> {
    const { formStore, catalog } = this.deps;
    const addedForms: FieldForm[] = [];
    for (const path of paths) {
      const incoming = await reader.readForm(path);
      const local = await readLocalRecord(formStore.get(incoming.id));
      if (local.state === 'newerFormat') {
        continue;
      }
      await this.ensureProject(incoming);
      await this.installFiles(reader, listRequiredFiles(incoming, catalog.of(incoming.type)));
      if (local.state === 'readable') {
        await this.saveMergedForm(incoming);
      } else {
        addedForms.push(incoming);
      }
    }
    if (addedForms.length > 0) {
      await formStore.put(addedForms);
    }
  }

  private async saveMergedForm(incoming: FieldForm): Promise<void> {
    const { sessions } = this.deps;
    await sessions.runInIdleSession(incoming.id, async session => {
      const { form: local, definition } = session.getState();
      const { form, superseded } = mergeForm(local, incoming, definition);
      if (superseded) {
        await writeVersionFile(this.deps, superseded);
      }
      const project = await this.deps.projectStore.get(form.projectId);
      session.applyCommand(() => ({ form, project, isMerged: true }));
    });
    await sessions.saveChanges();
  }

  /** A backup omits a project that was unreadable, and a form cannot open without its project. */
  private async ensureProject({ projectId, createdAt, frozen }: FieldForm): Promise<void> {
    const { projectStore } = this.deps;
    if ((await readLocalRecord(projectStore.get(projectId))).state === 'missing') {
      const { t } = await this.deps.locales.getScreenLocale();
      const project = blankProject(projectId, new Date(createdAt));
      await projectStore.put([{ ...project, name: t(msg`Recovered project`), ...frozen?.project }]);
    }
  }

  /** File names are write-once, so a local file is either identical to the backup's or truncated. */
  private async installFiles({ manifest, staging }: BackupReader, paths: string[]): Promise<void> {
    const { files } = this.deps;
    for (const path of paths) {
      const size = manifest.files[path];
      if (size === undefined) {
        continue;
      }
      if (await files.exists(path)) {
        if ((await files.sizeOf(path)) >= size) {
          continue;
        }
        await files.remove(path);
      }
      await files.move(staging.getEntry(path).path, path);
    }
  }
}
