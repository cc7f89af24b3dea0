import equal from 'fast-deep-equal';
import type { FormRow } from '../../../domain/entities/FormRow';
import type { JobProject } from '../../../domain/entities/JobProject';
import { crewRulesOf } from '../../../domain/services/signing';
import type { BackupDeps } from './backupDeps';
import { readLocalRecord } from './readLocalRecord';

/** Bounds the records read while passing over forms whose crew is empty. */
const maxCandidateCount = 10;

async function findLatestCrew(
  { formStore, catalog }: BackupDeps,
  rows: FormRow[],
): Promise<JobProject['crew'] | undefined> {
  for (const { id, type } of rows.slice(0, maxCandidateCount)) {
    const record = await readLocalRecord(formStore.get(id));
    const members =
      record.state === 'readable' ? crewRulesOf(catalog.of(type))?.read(record.value.data) : [];
    const crew = members?.flatMap(({ name, company }) => (name.trim() ? { name, company } : []));
    if (crew?.length) {
      return crew;
    }
  }
  return undefined;
}

/**
 * A setup file holds no form, so each project takes a copy of its latest crew. The phone takes an
 * id, so that importing a setup file never asks it to join its own company.
 */
export async function prepareSetupFile(deps: BackupDeps, projectIds: string[]): Promise<void> {
  const { formStore, projectStore, companyStore, catalog, newId } = deps;
  await companyStore.update(company =>
    company.phoneId ? company : { ...company, phoneId: newId() },
  );
  const crewRows = (await formStore.allRows()).filter(row => {
    const definition = catalog.of(row.type);
    return crewRulesOf(definition) && !definition.isConfidential;
  });
  for (const projectId of projectIds) {
    const crew = await findLatestCrew(
      deps,
      crewRows.filter(row => row.projectId === projectId),
    );
    if (crew) {
      await projectStore.update(projectId, project =>
        equal(project.crew, crew) ? project : { ...project, crew },
      );
    }
  }
}
