import type { FieldForm } from '../../../domain/entities/FieldForm';
import { serializeRecord } from '../../../domain/format/codec';
import { exceedsBytes, limits } from '../../../domain/limits';
import { DamagedEntryError, OversizedRecordError } from '../domain/backupErrors';
import { mergeCompany } from '../domain/mergeCompany';
import { mergeForm } from '../domain/mergeForm';
import {
  findDuplicateNumbers,
  type FormOutcome,
  type NumberedForm,
  type RestorePlan,
} from '../domain/RestorePlan';
import type { BackupReader } from './BackupReader';
import type { RecordDeps } from './exportRecords';
import type { ProgressListener } from './progress';
import { isReplaceable, readLocalRecord } from './readLocalRecord';

/** Applies the store's size limit in advance, so that it cannot interrupt the restore. */
function assertRecordSize(name: string, value: unknown, maxBytes: number): void {
  if (exceedsBytes(serializeRecord(value), maxBytes)) {
    throw new OversizedRecordError(name);
  }
}

async function planForm(
  { formStore, sessions, catalog }: RecordDeps,
  incoming: FieldForm,
): Promise<FormOutcome> {
  const local = await readLocalRecord(formStore.get(incoming.id));
  if (local.state !== 'readable') {
    assertRecordSize(incoming.number, incoming, limits.storedFormBytes);
    return ({ missing: 'added', damaged: 'repaired', newerFormat: 'skipped' } as const)[
      local.state
    ];
  }
  // A form whose project or company is damaged has no session until the restore repairs those.
  const localForm = await sessions.readForm(incoming.id).then(
    opened => opened.form,
    () => local.value,
  );
  const { form } = mergeForm(localForm, incoming, catalog.of(incoming.type));
  assertRecordSize(form.number, form, limits.storedFormBytes);
  if (form === localForm) {
    return 'unchanged';
  }
  return form.updatedAt === local.value.updatedAt ? 'historyExtended' : 'updated';
}

/** A dry run: validates every record in the backup and compares it with the device's. */
export async function planRestore(
  deps: RecordDeps,
  reader: BackupReader,
  onProgress: ProgressListener,
): Promise<RestorePlan> {
  const { formStore, projectStore, companyStore } = deps;
  const company = await reader.readCompany();
  const localCompany = await readLocalRecord(companyStore.get());

  let addedProjectCount = 0;
  for (const path of reader.manifest.projects) {
    const project = await reader.readProject(path);
    assertRecordSize(project.name, project, limits.recordBytes);
    if (isReplaceable(await readLocalRecord(projectStore.get(project.id)))) {
      addedProjectCount++;
    }
  }

  const formCounts = {
    added: 0,
    repaired: 0,
    updated: 0,
    historyExtended: 0,
    unchanged: 0,
    skipped: 0,
  };
  const incomingForms = new Map<string, NumberedForm>();
  for (const path of reader.manifest.forms) {
    const form = await reader.readForm(path);
    if (incomingForms.has(form.id)) {
      throw new DamagedEntryError(path, 'duplicate');
    }
    incomingForms.set(form.id, { id: form.id, number: form.number });
    formCounts[await planForm(deps, form)]++;
    onProgress(incomingForms.size / reader.manifest.forms.length);
  }

  const localRows = await formStore.allRows();
  return {
    formCounts,
    addedProjectCount,
    addsCompany:
      company !== null &&
      (localCompany.state === 'readable'
        ? mergeCompany(localCompany.value, company) !== localCompany.value
        : isReplaceable(localCompany)),
    duplicateNumbers: findDuplicateNumbers(localRows, [...incomingForms.values()]),
    includesAllLocalForms: localRows.every(({ id }) => incomingForms.has(id)),
  };
}
