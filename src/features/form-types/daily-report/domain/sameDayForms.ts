import type { FormRow } from '../../../../domain/entities/FormRow';
import { limits } from '../../../../domain/limits';
import type { ProjectForms } from '../../../../domain/ProjectForms';
import { crewRulesOf, normalizeName } from '../../../../domain/services/signing';
import {
  createWorker,
  dailyReportTypeKey,
  type DailyReportData,
  type FormReference,
  type WorkerHours,
} from './DailyReportData';

/** Oldest first. */
const listSameDayRows = ({ rows, date }: ProjectForms): FormRow[] =>
  rows.filter(row => row.date === date).reverse();

/** Sorted by number, so that two phones with the same forms store the same list. */
export const listOtherForms = (projectForms: ProjectForms): FormReference[] =>
  listSameDayRows(projectForms)
    .map(({ number, type, kind = null }) => ({ number, type, kind }))
    .sort((first, second) => (first.number < second.number ? -1 : 1));

/** The signers of that day's crew forms. Someone who signed several is repeated. */
export async function readCrewSigners(projectForms: ProjectForms): Promise<string[]> {
  const forms = await Promise.all(
    listSameDayRows(projectForms)
      .filter(row => row.status !== 'draft' && crewRulesOf(projectForms.getDefinition(row.type)))
      .map(row => projectForms.readForm(row.id)),
  );
  return forms.flatMap(form => form?.signatures.map(({ signerName }) => signerName) ?? []);
}

/** A row for each distinct one of `names` that `workers` lacks. */
export function listMissingWorkers(
  workers: Pick<WorkerHours, 'name'>[],
  names: string[],
): WorkerHours[] {
  const listedNames = new Set(workers.map(({ name }) => normalizeName(name)));
  const missingWorkers: WorkerHours[] = [];
  for (const name of names) {
    if (!listedNames.has(normalizeName(name))) {
      listedNames.add(normalizeName(name));
      missingWorkers.push(createWorker(name));
    }
  }
  return missingWorkers;
}

/** Adds that day's crew, and takes the temperature unit of the project's last report. */
export async function prefillReport(
  data: DailyReportData,
  projectForms: ProjectForms,
): Promise<DailyReportData> {
  const lastRow = projectForms.rows.find(({ type }) => type === dailyReportTypeKey);
  const lastReport = lastRow && (await projectForms.readForm(lastRow.id));
  const missingWorkers = listMissingWorkers(data.workers, await readCrewSigners(projectForms));
  return {
    ...data,
    temperatureUnit:
      data.temperatureUnit ??
      (lastReport?.data as DailyReportData | undefined)?.temperatureUnit ??
      null,
    workers: [...data.workers, ...missingWorkers].slice(0, limits.rows),
  };
}
