import type { Company } from '../../../domain/entities/Company';
import type { FieldForm } from '../../../domain/entities/FieldForm';
import { blankProject } from '../../../domain/entities/JobProject';
import { serializeRecord } from '../../../domain/format/codec';
import { exceedsBytes, limits } from '../../../domain/limits';
import type { Locale } from '../../../domain/locale';
import { describeConflicts, describeRevisionClash } from '../../../domain/merge/conflictText';
import { toFormReplica } from '../../../domain/merge/formTree';
import { listRequiredFiles } from '../../../domain/services/formFiles';
import { buildFormRow, formatListTitle } from '../../../domain/services/listing';
import { joinParts } from '../../../domain/services/text';
import { hasPaymentWhileVoid } from '../domain/billingClashes';
import { mergeForm } from '../domain/mergeForm';
import type { PlannedForm } from '../domain/RestorePlan';
import type { BackupDeps } from './backupDeps';
import type { BackupReader } from './BackupReader';
import { planAbsentRecord } from './planAbsentRecord';
import { readLocalRecord } from './readLocalRecord';
import { maxCommandBytes } from '../../../application/sessions/RecordSizeGuard';

export interface PlanContext extends BackupDeps {
  reader: BackupReader;
  locale: Locale;
  /** The device's, or a blank one if that is unreadable. */
  company: Company;
}

async function previewMerge(
  { projectStore, catalog, company, now }: PlanContext,
  form: FieldForm,
  incoming: FieldForm,
): Promise<FieldForm> {
  const stored = await readLocalRecord(projectStore.get(form.projectId));
  const project = stored.state === 'readable' ? stored.value : blankProject(form.projectId, now());
  return mergeForm({ form, company, project, definition: catalog.of(form.type) }, incoming).form;
}

function describeNewConflicts(
  local: FieldForm | undefined,
  merged: FieldForm,
  locale: Locale,
): string {
  const conflicts = merged.conflicts.filter(
    ({ id }) => !local?.conflicts.some(known => known.id === id),
  );
  const clashText = describeRevisionClash(merged, locale);
  return joinParts(
    [
      conflicts.length > 0 && describeConflicts(conflicts, locale),
      local && clashText !== describeRevisionClash(local, locale) && clashText,
    ],
    ' ',
  );
}

/** Sorts those of `paths` that the backup lists into the intact ones and those that are lost. */
export async function planFiles(
  { reader, files }: PlanContext,
  paths: string[],
): Promise<Pick<PlannedForm, 'filePaths' | 'lostFileCount'>> {
  const filePaths: string[] = [];
  let lostFileCount = 0;
  for (const path of paths.filter(each => each in reader.manifest.files)) {
    if (await reader.isIntact(path)) {
      filePaths.push(path);
    } else if (!(await files.exists(path))) {
      lostFileCount++;
    }
  }
  return { filePaths, lostFileCount };
}

/** Resolves `null` if the entry at `path` is unreadable, or too large to store once merged. */
export async function planForm(context: PlanContext, path: string): Promise<PlannedForm | null> {
  const { reader, formStore, catalog, locale } = context;
  const incoming = await reader.readForm(path);
  if (!incoming) {
    return null;
  }
  const { id } = incoming;
  const definition = catalog.of(incoming.type);
  const stored = await readLocalRecord(formStore.get(id));
  const local = stored.state === 'readable' ? stored.value : undefined;
  const form = local ? await previewMerge(context, local, incoming) : incoming;
  if (
    form !== local &&
    exceedsBytes(serializeRecord(form), local ? maxCommandBytes : limits.storedFormBytes)
  ) {
    return null;
  }
  const row = buildFormRow(form, definition);
  return {
    id,
    path,
    row,
    hasVoidedPayment:
      hasPaymentWhileVoid(row) &&
      ![local, incoming].some(side => side && hasPaymentWhileVoid(buildFormRow(side, definition))),
    name: form.number,
    title: formatListTitle(row.title, definition, locale),
    projectId: form.projectId,
    conflictText: describeNewConflicts(local, form, locale),
    ...(await planFiles(context, listRequiredFiles(form, definition))),
    ...(stored.state === 'readable'
      ? { outcome: form === local ? 'unchanged' : 'updated' }
      : planAbsentRecord(stored.state, await formStore.getDeletion(id), () =>
          toFormReplica(form, definition),
        )),
  };
}
