import equal from 'fast-deep-equal';
import { blankCompany, type Company } from '../../../domain/entities/Company';
import { RepairableDataError } from '../../../domain/errors';
import { companyLayout, projectLayout } from '../../../domain/merge/settingsTrees';
import { getSectionPath } from '../domain/backupFormat';
import { chooseFirstLetterhead, listCompanyFiles, takeOverPhone } from '../domain/companyTransfer';
import { companyRecordId, getConflictId } from '../domain/fieldConflicts';
import { mergeSettings, type ConflictResolver } from '../domain/mergeSettings';
import { applyIdentity } from '../domain/phoneIdentity';
import { isSelected, type RestoreChoices } from '../domain/RestorePlan';
import type { BackupDeps } from './backupDeps';
import type { StagedBackup } from './InspectBackupUseCase';
import { installFiles } from './installFiles';
import { readLocalRecord } from './readLocalRecord';

export interface RestoreContext extends BackupDeps, StagedBackup {
  choices: RestoreChoices;
}

const createResolver = (
  { choices, newId }: RestoreContext,
  recordId: string,
): ConflictResolver => ({
  isIncomingChosen: path => choices.incomingConflictIds.has(getConflictId(recordId, path)),
  newId,
});

/** Replaces the record that `read` finds damaged with a blank one. Any other error recurs later. */
export const repairIfDamaged = (read: Promise<unknown>): Promise<unknown> =>
  read.catch(error => (error instanceof RepairableDataError ? error.repairData() : undefined));

function mergeCompany(context: RestoreContext, local: Company, incoming: Company): Company {
  const {
    choices: { identity },
    plan,
    newId,
  } = context;
  const merged = mergeSettings(
    local,
    incoming,
    companyLayout,
    createResolver(context, companyRecordId),
  );
  const firstLetterhead = chooseFirstLetterhead(merged, incoming, plan.hasLocalForms);
  if (identity === null) {
    return { ...merged, firstLetterhead };
  }
  const identified =
    identity === 'replace'
      ? takeOverPhone(merged, incoming)
      : applyIdentity(merged, identity, newId);
  return { ...identified, firstLetterhead };
}

export async function restoreCompany(context: RestoreContext): Promise<void> {
  const { companyStore, reader } = context;
  const incoming = (await reader.readCompany()) ?? { ...blankCompany, ...reader.manifest.phone };
  await repairIfDamaged(companyStore.get());
  const local = await readLocalRecord(companyStore.get());
  if (local.state === 'readable') {
    const company = mergeCompany(context, local.value, incoming);
    await installFiles(context, reader, listCompanyFiles(company));
    await companyStore.update(latest => (equal(latest, company) ? latest : company), {
      isMerged: true,
    });
  }
}

/** A project that was deleted here also comes back if a restored form is filed under it. */
export async function restoreProjects(context: RestoreContext): Promise<void> {
  const { projectStore, reader, plan, choices, now } = context;
  const requiredIds = new Set(
    plan.forms.filter(form => isSelected(form, choices)).map(form => form.projectId),
  );
  let previousId: string | undefined;
  for (const planned of plan.projects) {
    const { id, path } = planned;
    const incoming =
      (isSelected(planned, choices) || requiredIds.has(id)) && (await reader.readProject(path));
    if (!incoming) {
      continue;
    }
    const { state } = await readLocalRecord(projectStore.get(id));
    if (state === 'readable') {
      await projectStore.update(
        id,
        local => mergeSettings(local, incoming, projectLayout, createResolver(context, id)),
        { isMerged: true },
      );
    } else if (state !== 'newerFormat') {
      await projectStore.put([incoming], { now: now().toISOString(), previousId });
    }
    previousId = id;
  }
}

export async function restoreSections({
  sections,
  reader,
  choices,
}: RestoreContext): Promise<void> {
  for (const section of sections.filter(({ key }) => reader.manifest.sections.includes(key))) {
    const incoming = await reader.readRecord(getSectionPath(section.key), section.format);
    if (incoming !== null) {
      await section.mergeValue(incoming, choices.incomingConflictIds);
    }
  }
}
