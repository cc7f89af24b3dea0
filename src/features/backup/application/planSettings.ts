import { msg } from '@lingui/core/macro';
import type { SectionPlan } from '../../../application/BackupSection';
import { serializeRecord } from '../../../domain/format/codec';
import { exceedsBytes, limits } from '../../../domain/limits';
import type { FieldConflict } from '../../../domain/merge/FieldConflict';
import {
  companyLayout,
  projectLayout,
  toSettingsReplica,
} from '../../../domain/merge/settingsTrees';
import { normalizeName } from '../../../domain/services/signing';
import { getSectionPath } from '../domain/backupFormat';
import { listCompanyFiles } from '../domain/companyTransfer';
import { listCompanyConflicts, listProjectConflicts } from '../domain/fieldConflicts';
import { mergeSettings, type ConflictResolver } from '../domain/mergeSettings';
import type { PlannedRecord, RestorePlan } from '../domain/RestorePlan';
import { planAbsentRecord } from './planAbsentRecord';
import { planFiles, type PlanContext } from './planForm';
import { readLocalRecord } from './readLocalRecord';

type PartPlan<Field extends keyof RestorePlan> = Pick<
  RestorePlan,
  Field | 'conflicts' | 'lostRecordNames'
>;

const previewResolver: ConflictResolver = { isIncomingChosen: () => false, newId: () => 'preview' };

export async function planCompany(context: PlanContext): Promise<PartPlan<'changesCompany'>> {
  const { reader, company, locale } = context;
  const incoming = await reader.readCompany();
  if (!incoming) {
    return {
      changesCompany: false,
      conflicts: [],
      lostRecordNames: reader.manifest.company ? [locale.t(msg`Company details and settings`)] : [],
    };
  }
  const { lostFileCount } = await planFiles(context, listCompanyFiles(incoming));
  return {
    changesCompany: mergeSettings(company, incoming, companyLayout, previewResolver) !== company,
    conflicts: listCompanyConflicts(company, incoming, context),
    lostRecordNames: lostFileCount > 0 ? [locale.t(msg`Logo`)] : [],
  };
}

async function findDuplicateNames(
  { projectStore }: PlanContext,
  projects: PlannedRecord[],
): Promise<string[]> {
  const changedProjects = projects.filter(
    ({ outcome }) => outcome === 'added' || outcome === 'updated',
  );
  const rows = await projectStore.allRows();
  const namesById = new Map(
    [...rows, ...changedProjects].map(({ id, name }) => [id, normalizeName(name)]),
  );
  const names = [...namesById.values()];
  const duplicates = changedProjects
    .filter(({ id, name }) => !rows.some(row => row.id === id && row.name === name))
    .map(({ name }) => name)
    .filter(name => names.indexOf(normalizeName(name)) !== names.lastIndexOf(normalizeName(name)));
  return [...new Set(duplicates)];
}

export async function planProjects(
  context: PlanContext,
): Promise<PartPlan<'projects' | 'duplicateProjectNames'>> {
  const { reader, projectStore, locale } = context;
  const projects: PlannedRecord[] = [];
  const conflicts: FieldConflict[] = [];
  const lostRecordNames: string[] = [];
  for (const path of reader.manifest.projects) {
    const incoming = await reader.readProject(path);
    if (!incoming || exceedsBytes(serializeRecord(incoming), limits.recordBytes)) {
      lostRecordNames.push(locale.t(msg`One project’s details and contacts`));
      continue;
    }
    const { id } = incoming;
    const local = await readLocalRecord(projectStore.get(id));
    if (local.state === 'readable') {
      const merged = mergeSettings(local.value, incoming, projectLayout, previewResolver);
      projects.push({
        id,
        path,
        name: merged.name,
        outcome: merged === local.value ? 'unchanged' : 'updated',
      });
      conflicts.push(...listProjectConflicts(local.value, incoming, context));
    } else {
      const deletion = await projectStore.getDeletion(id);
      projects.push({
        id,
        path,
        name: incoming.name,
        ...planAbsentRecord(local.state, deletion, () =>
          toSettingsReplica(incoming, projectLayout),
        ),
      });
    }
  }
  return {
    projects,
    conflicts,
    lostRecordNames,
    duplicateProjectNames: await findDuplicateNames(context, projects),
  };
}

export async function planSections({
  reader,
  sections,
  locale,
}: PlanContext): Promise<PartPlan<'sections'>> {
  const plans: SectionPlan[] = [];
  const lostRecordNames: string[] = [];
  for (const section of sections.filter(({ key }) => reader.manifest.sections.includes(key))) {
    const incoming = await reader.readRecord(getSectionPath(section.key), section.format);
    if (incoming === null) {
      lostRecordNames.push(locale.t(section.name));
    } else {
      plans.push(await section.planMerge(incoming, locale));
    }
  }
  return { sections: plans, conflicts: plans.flatMap(plan => plan.conflicts), lostRecordNames };
}
