import { msg } from '@lingui/core/macro';
import type { Company } from '../../../domain/entities/Company';
import type { FieldForm } from '../../../domain/entities/FieldForm';
import type { JobProject } from '../../../domain/entities/JobProject';
import { defaultMaxBytes, type ValueFormat } from '../../../domain/format/codec';
import { companyFormat, getFormFormat, projectFormat } from '../../../domain/format/valueFormats';
import type { FormCatalog } from '../../../domain/FormCatalog';
import { isPinned, pinPrintedState } from '../../../domain/services/revisions';
import { DamagedBackupError } from '../domain/backupErrors';
import {
  getManifestFormat,
  getProjectPath,
  manifestPaths,
  type BackupManifest,
} from '../domain/backupFormat';
import type { StagingDirectory } from './StagingDirectory';

/** Reads a staged backup. A record that is missing, altered or invalid reads as `null`. */
export class BackupReader {
  private readonly verdicts = new Map<string, boolean>();

  private constructor(
    readonly staging: StagingDirectory,
    readonly manifest: BackupManifest,
    private readonly catalog: FormCatalog,
  ) {}

  static async open(staging: StagingDirectory, catalog: FormCatalog): Promise<BackupReader> {
    for (const path of manifestPaths) {
      const manifest = await staging.readRecord(path, getManifestFormat(staging.entries.size));
      if (manifest) {
        return new BackupReader(staging, manifest, catalog);
      }
    }
    throw new DamagedBackupError(msg`This backup is damaged: its list of contents cannot be read.`);
  }

  /** Whether the entry at `path` is as the backup's phone wrote it. */
  async isIntact(path: string, maxBytes = defaultMaxBytes): Promise<boolean> {
    const verdict = this.verdicts.get(path) ?? (await this.verifyEntry(path, maxBytes));
    this.verdicts.set(path, verdict);
    return verdict;
  }

  async readRecord<Value>(path: string, format: ValueFormat<Value>): Promise<Value | null> {
    return (await this.isIntact(path, format.maxBytes))
      ? this.staging.readRecord(path, format)
      : null;
  }

  async readCompany(): Promise<Company | null> {
    return this.manifest.company === null
      ? null
      : this.readRecord(this.manifest.company, companyFormat);
  }

  readProject(path: string): Promise<JobProject | null> {
    return this.readRecord(path, projectFormat);
  }

  /** A migrated form keeps the currency and details of the phone that made the backup. */
  async readForm(path: string): Promise<FieldForm | null> {
    const form = await this.readRecord(path, getFormFormat(this.catalog));
    if (!form || isPinned(form)) {
      return form;
    }
    const company = await this.readCompany();
    const project = await this.readProject(getProjectPath(form.projectId));
    return company && project
      ? pinPrintedState({ form, company, project, definition: this.catalog.of(form.type) })
      : form;
  }

  private async verifyEntry(path: string, maxBytes: number): Promise<boolean> {
    const entry = this.staging.entries.get(path);
    const isText = path.endsWith('.json') && !path.startsWith('attachments/');
    if (!entry || (isText && entry.bytes > maxBytes)) {
      return false;
    }
    const isUnchanged = await this.matchesManifest(path);
    if (isUnchanged || !isText) {
      return isUnchanged;
    }
    await this.staging.normalizeText(path);
    return this.matchesManifest(path);
  }

  /** Format 1 recorded no checksums, and sizes only for files. */
  private async matchesManifest(path: string): Promise<boolean> {
    const checksum = this.manifest.checksums[path];
    const size = this.manifest.files[path];
    return checksum === undefined
      ? size === undefined || size === this.staging.entries.get(path)?.bytes
      : checksum === (await this.staging.hashEntry(path));
  }
}
