import type { FieldForm } from '../../../domain/entities/FieldForm';
import { listRequiredFiles } from '../../../domain/services/formFiles';
import { findReceiptHolders, listRemovedReceiptIds } from '../../billing/domain';
import {
  companyPath,
  getFormPath,
  getProjectPath,
  getSectionPath,
  type BackupManifest,
} from '../domain/backupFormat';
import { listCompanyFiles, omitLocalFields, omitPriceFields } from '../domain/companyTransfer';
import { createPlaceholderProject } from '../domain/createPlaceholderProject';
import type { BackupDeps } from './backupDeps';
import type { BackupWriter } from './BackupWriter';
import type { ProgressListener } from './progress';
import { readLocalRecord } from './readLocalRecord';
import type { RecordSelection } from './selectRecords';

export interface ExportedRecords {
  inventory: Pick<
    BackupManifest,
    'phone' | 'projectName' | 'company' | 'projects' | 'forms' | 'sections'
  >;
  unreadableCount: number;
}

/**
 * The forms to which payments of `form` have moved. A backup without them would remove those
 * payments on the phone that restores it.
 */
async function listPaymentHolderIds({ formStore }: BackupDeps, form: FieldForm): Promise<string[]> {
  const receiptIds = listRemovedReceiptIds(form);
  const rows = receiptIds.length > 0 ? await formStore.allRows() : [];
  return findReceiptHolders(rows, receiptIds).map(({ id }) => id);
}

/** Writes each readable record of `selection` as JSON, holding one in memory at a time. */
export async function exportRecords(
  deps: BackupDeps,
  { scope, formIds, includesPrices, ...selection }: RecordSelection,
  writer: BackupWriter,
  onProgress: ProgressListener,
): Promise<ExportedRecords> {
  const { formStore, projectStore, companyStore, catalog } = deps;
  let unreadableCount = 0;
  async function readRecord<Value>(read: Promise<Value>): Promise<Value | undefined> {
    const record = await readLocalRecord(read);
    if (record.state === 'readable') {
      return record.value;
    }
    // The change log also lists records that have since been deleted.
    unreadableCount += Number(record.state !== 'missing');
    return undefined;
  }

  const company = await readRecord(companyStore.get());
  if (company) {
    const shared = scope === 'setup' ? omitLocalFields(company) : company;
    await writer.writeRecord(
      companyPath,
      includesPrices ? shared : omitPriceFields(shared),
      listCompanyFiles(shared),
    );
  }

  const projectIds = new Set(selection.projectIds);
  const forms: { path: string; createdAt: string }[] = [];
  // The loop also visits the ids that it adds.
  const exportedIds = new Set(formIds);
  let visitedCount = 0;
  for (const id of exportedIds) {
    const form = await readRecord(formStore.get(id));
    if (form) {
      const path = getFormPath(form);
      await writer.writeRecord(path, form, listRequiredFiles(form, catalog.of(form.type)));
      forms.push({ path, createdAt: form.createdAt });
      projectIds.add(form.projectId);
      (await listPaymentHolderIds(deps, form)).forEach(holderId => exportedIds.add(holderId));
    }
    onProgress(++visitedCount / exportedIds.size);
  }
  if (scope === 'newWork') {
    // The change log is in the order of edits, which is not that of the list.
    forms.sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
  }

  const projects: { path: string; name: string }[] = [];
  for (const id of projectIds) {
    const project = await readRecord(projectStore.get(id));
    if (project) {
      // A project's backup must not hold another project's contacts or billing details.
      const isOutOfScope = scope === 'project' && !selection.projectIds.includes(id);
      await writer.writeRecord(
        getProjectPath(id),
        isOutOfScope ? createPlaceholderProject(project) : project,
      );
      projects.push({ path: getProjectPath(id), name: project.name });
    }
  }

  const sections: string[] = [];
  for (const section of includesPrices ? deps.sections : []) {
    const value = await readRecord(section.exportValue());
    if (value) {
      await writer.writeRecord(getSectionPath(section.key), value);
      sections.push(section.key);
    }
  }

  const { phoneId = '', yourName = '', initials = '' } = company ?? {};
  return {
    inventory: {
      phone: { phoneId, yourName, initials },
      projectName: (scope === 'project' && projects[0]?.name) || '',
      company: company ? companyPath : null,
      projects: projects.map(({ path }) => path),
      forms: forms.map(({ path }) => path),
      sections,
    },
    unreadableCount,
  };
}
