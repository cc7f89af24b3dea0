import type { Core } from '../../../application/Core';
import { writeRecordFile } from '../../../application/recordFiles';
import { listRequiredFiles } from '../../../domain/services/formFiles';
import {
  companyPath,
  getFormPath,
  getProjectPath,
  type BackupManifest,
} from '../domain/backupFormat';
import { listCompanyFiles } from '../domain/mergeCompany';
import type { ProgressListener } from './progress';
import { readLocalRecord } from './readLocalRecord';

export type RecordDeps = Pick<
  Core,
  'formStore' | 'projectStore' | 'companyStore' | 'catalog' | 'files' | 'sessions'
>;

export interface ExportedRecords {
  recordPaths: Pick<BackupManifest, 'company' | 'projects' | 'forms'>;
  referencedPaths: Set<string>;
  unreadableCount: number;
}

/** Writes each readable record to `directory` as JSON, holding one in memory at a time. */
export async function exportRecords(
  { formStore, projectStore, companyStore, catalog, files }: RecordDeps,
  directory: string,
  onProgress: ProgressListener,
): Promise<ExportedRecords> {
  const referencedPaths = new Set<string>();
  let unreadableCount = 0;

  async function exportRecord<Value>(
    read: Promise<Value>,
    getPath: (value: Value) => string,
    listFiles: (value: Value) => string[] = () => [],
  ): Promise<string | null> {
    const record = await readLocalRecord(read);
    if (record.state !== 'readable') {
      unreadableCount++;
      return null;
    }
    const path = getPath(record.value);
    await writeRecordFile(files, `${directory}/${path}`, record.value);
    listFiles(record.value).forEach(file => referencedPaths.add(file));
    return path;
  }

  const company = await exportRecord(companyStore.get(), () => companyPath, listCompanyFiles);

  // Oldest first, so that a restore appends to the index and preserves the order of ties.
  const projects = [];
  for (const { id } of [...(await projectStore.allRows())].reverse()) {
    projects.push(await exportRecord(projectStore.get(id), () => getProjectPath(id)));
  }
  const formRows = [...(await formStore.allRows())].reverse();
  const forms = [];
  for (const { id } of formRows) {
    forms.push(
      await exportRecord(formStore.get(id), getFormPath, form =>
        listRequiredFiles(form, catalog.of(form.type)),
      ),
    );
    onProgress(forms.length / formRows.length);
  }

  return {
    recordPaths: {
      company,
      projects: projects.filter(path => path !== null),
      forms: forms.filter(path => path !== null),
    },
    referencedPaths,
    unreadableCount,
  };
}
