import { z } from 'zod';
import { companySchema, type Company } from '../../../domain/entities/Company';
import type { FieldForm } from '../../../domain/entities/FieldForm';
import { projectSchema, type JobProject } from '../../../domain/entities/JobProject';
import { createVersionRecordSchema } from '../../../domain/entities/VersionRecord';
import type { FormCatalog } from '../../../domain/FormCatalog';
import { referencedFiles } from '../../../domain/services/formFiles';
import { DamagedEntryError, NewerBackupError } from '../domain/backupErrors';
import { manifestPath, manifestSchema, type BackupManifest } from '../domain/backupFormat';
import { listCompanyFiles } from '../domain/mergeCompany';
import type { StagingDirectory } from './StagingDirectory';

const formTypeSchema = z.object({ type: z.string() });

/** Reads a staged backup's records. Each method rejects with a Refusal on invalid content. */
export class BackupReader {
  private constructor(
    readonly staging: StagingDirectory,
    readonly manifest: BackupManifest,
    private readonly catalog: FormCatalog,
  ) {}

  /** Validates the manifest and every image, PDF and version record that it lists. */
  static async open(staging: StagingDirectory, catalog: FormCatalog): Promise<BackupReader> {
    const manifest = await staging.readJson(manifestPath, manifestSchema);
    const versionRecordSchema = createVersionRecordSchema(catalog);
    for (const [path, size] of Object.entries(manifest.files)) {
      if (staging.getEntry(path).bytes === size) {
        continue;
      }
      if (!path.endsWith('.json')) {
        throw new DamagedEntryError(path, 'has changed since the backup was made');
      }
      // An editor may have changed only the line endings or indentation.
      await staging.readJson(path, versionRecordSchema);
    }
    return new BackupReader(staging, manifest, catalog);
  }

  async readCompany(): Promise<Company | null> {
    if (this.manifest.company === null) {
      return null;
    }
    const company = await this.staging.readJson(this.manifest.company, companySchema);
    this.assertListed(listCompanyFiles(company));
    return company;
  }

  readProject(path: string): Promise<JobProject> {
    return this.staging.readJson(path, projectSchema);
  }

  async readForm(path: string): Promise<FieldForm> {
    const form = await this.staging.readJson(path, this.catalog.formSchema).catch(async error => {
      // A later release can add a form type without raising the format version.
      const { type } = await this.staging.readJson(path, formTypeSchema);
      const isKnownType = this.catalog.all.some(definition => definition.type === type);
      throw isKnownType ? error : new NewerBackupError();
    });
    this.assertListed(referencedFiles(form, this.catalog.of(form.type)));
    return form;
  }

  private assertListed(paths: string[]): void {
    const { files, missingFiles } = this.manifest;
    const unlistedPath = paths.find(path => !(path in files) && !missingFiles.includes(path));
    if (unlistedPath) {
      throw new DamagedEntryError(unlistedPath, 'is missing');
    }
  }
}
