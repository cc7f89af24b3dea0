import { msg } from '@lingui/core/macro';
import { writeVersionFile } from '../../../application/recordFiles';
import type { FieldForm } from '../../../domain/entities/FieldForm';
import { splitIntoChunks } from '../../../domain/services/splitIntoChunks';
import { EvictedBackupError } from '../domain/backupErrors';
import { createPlaceholderProject } from '../domain/createPlaceholderProject';
import { applyDeletionRecord, mergeForm } from '../domain/mergeForm';
import { isSelected, type PlannedForm } from '../domain/RestorePlan';
import { installFiles } from './installFiles';
import type { ProgressListener } from './progress';
import { readLocalRecord } from './readLocalRecord';
import { repairIfDamaged, type RestoreContext } from './restoreSettings';

/** Forms per transaction. A record can be 1 MB, so this also bounds memory. */
const batchSize = 25;

/** A form cannot open without its project, which both the device and the backup may have lost. */
async function ensureProject(
  { projectStore, locales }: RestoreContext,
  { projectId, createdAt, frozen }: FieldForm,
): Promise<void> {
  const { state } = await readLocalRecord(projectStore.get(projectId));
  if (state === 'damaged') {
    await repairIfDamaged(projectStore.get(projectId));
  } else if (state === 'missing') {
    const { t } = await locales.getScreenLocale();
    const heading = frozen?.project ?? { name: t(msg`Recovered project`) };
    await projectStore.put([createPlaceholderProject({ id: projectId, createdAt, ...heading })]);
  }
}

async function saveMergedForm(context: RestoreContext, incoming: FieldForm): Promise<void> {
  const { sessions, projectStore } = context;
  await sessions.runInIdleSession(incoming.id, async session => {
    // A change counts in a merge only once its save has stamped it.
    await sessions.saveChanges();
    const { form, superseded } = mergeForm(session.getState(), incoming);
    if (superseded) {
      await writeVersionFile(context, superseded);
    }
    await ensureProject(context, form);
    const project = await projectStore.get(form.projectId);
    session.applyCommand(() => ({ form, project, isMerged: true }));
  });
  await sessions.saveChanges();
}

async function prepareAddedForm(
  { formStore, projectStore, companyStore, catalog }: RestoreContext,
  incoming: FieldForm,
): Promise<FieldForm> {
  const deletion = await formStore.getDeletion(incoming.id);
  if (!deletion) {
    return incoming;
  }
  const [company, project] = await Promise.all([
    companyStore.get(),
    projectStore.get(incoming.projectId),
  ]);
  return applyDeletionRecord(
    { form: incoming, company, project, definition: catalog.of(incoming.type) },
    deletion,
  );
}

/** Installs the form's files and merges it. Returns it instead if the device has no readable copy. */
async function restoreForm(
  context: RestoreContext,
  { id, path, outcome, filePaths }: PlannedForm,
): Promise<FieldForm | undefined> {
  const { reader, formStore } = context;
  await installFiles(context, reader, filePaths);
  if (outcome === 'unchanged') {
    return undefined;
  }
  const incoming = await reader.readForm(path);
  if (!incoming) {
    throw new EvictedBackupError();
  }
  const local = await readLocalRecord(formStore.get(id));
  await ensureProject(context, local.state === 'readable' ? local.value : incoming);
  if (local.state !== 'readable') {
    return prepareAddedForm(context, incoming);
  }
  await saveMergedForm(context, incoming);
  return undefined;
}

export async function restoreForms(
  context: RestoreContext,
  onProgress: ProgressListener,
): Promise<void> {
  const { formStore, plan, choices, now } = context;
  const plannedForms = plan.forms.filter(form => isSelected(form, choices));
  let previousId: string | undefined;
  let restoredCount = 0;
  for (const batch of splitIntoChunks(batchSize, plannedForms)) {
    const addedForms: FieldForm[] = [];
    for (const planned of batch) {
      const form = await restoreForm(context, planned);
      if (form) {
        addedForms.push(form);
      }
      onProgress(++restoredCount / plannedForms.length);
    }
    if (addedForms.length > 0) {
      await formStore.put(addedForms, { now: now().toISOString(), previousId });
      previousId = addedForms.at(-1)?.id;
    }
  }
}
