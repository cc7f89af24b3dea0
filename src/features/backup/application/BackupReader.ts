import type { Company } from '../../../domain/entities/Company';
import type { FieldForm } from '../../../domain/entities/FieldForm';
import type { JobProject } from '../../../domain/entities/JobProject';
import { companyFormat, getFormFormat, projectFormat } from '../../../domain/format/valueFormats';
import type { FormCatalog } from '../../../domain/FormCatalog';
import { listRequiredFiles } from '../../../domain/services/formFiles';
import { isPinned, pinPrintedState } from '../../../domain/services/revisions';
import { DamagedEntryError } from '../domain/backupErrors';
import {
  getProjectPath,
  manifestFormat,
  manifestPath,
  type BackupManifest,
} from '../domain/backupFormat';
import { listCompanyFiles } from '../domain/mergeCompany';
import type { StagingDirectory } from './StagingDirectory';

/** Reads a staged backup's records. Each method rejects with a DomainError on invalid content. */
export class BackupReader {
  private constructor(
    readonly staging: StagingDirectory,
    readonly manifest: BackupManifest,
    private readonly catalog: FormCatalog,
  ) {}

  /** Validates the manifest and every image, PDF and version record that it lists. */
  static async open(staging: StagingDirectory, catalog: FormCatalog): Promise<BackupReader> {
    const manifest = await staging.readRecord(manifestPath, manifestFormat);
    for (const [path, size] of Object.entries(manifest.files)) {
      if (staging.getEntry(path).bytes === size) {
        continue;
      }
      if (!path.endsWith('.json')) {
        throw new DamagedEntryError(path, 'changed');
      }
      // An editor may have changed only the line endings or indentation.
      await staging.readRecord(path, getFormFormat(catalog));
    }
    return new BackupReader(staging, manifest, catalog);
  }

  async readCompany(): Promise<Company | null> {
    if (this.manifest.company === null) {
      return null;
    }
    const company = await this.staging.readRecord(this.manifest.company, companyFormat);
    this.assertListed(listCompanyFiles(company));
    return company;
  }

  readProject(path: string): Promise<JobProject> {
    return this.staging.readRecord(path, projectFormat);
  }

  async readForm(path: string): Promise<FieldForm> {
    const form = await this.staging.readRecord(path, getFormFormat(this.catalog));
    this.assertListed(listRequiredFiles(form, this.catalog.of(form.type)));
    return this.pinForm(form);
  }

  /** A migrated form keeps the currency and details of the phone that made the backup. */
  private async pinForm(form: FieldForm): Promise<FieldForm> {
    const projectPath = getProjectPath(form.projectId);
    const canPin = !isPinned(form) && this.manifest.projects.includes(projectPath);
    const company = canPin && (await this.readCompany());
    return company
      ? pinPrintedState({
          form,
          company,
          project: await this.readProject(projectPath),
          definition: this.catalog.of(form.type),
        })
      : form;
  }

  private assertListed(paths: string[]): void {
    const { files, missingFiles } = this.manifest;
    const unlistedPath = paths.find(path => !(path in files) && !missingFiles.includes(path));
    if (unlistedPath) {
      throw new DamagedEntryError(unlistedPath, 'missing');
    }
  }
}
