import type { ProjectForms } from '../../../../domain/ProjectForms';
import { findLastAssessment } from './assessmentRows';
import { listAllHazards, type HazardData } from './HazardData';

/** Fills each blank emergency detail from the project's last assessment. */
export async function prefillEmergencyDetails(
  data: HazardData,
  { rows, readForm }: ProjectForms,
): Promise<HazardData> {
  const lastRow = findLastAssessment(rows);
  const last = (lastRow && (await readForm(lastRow.id)))?.data as HazardData | undefined;
  return last
    ? {
        ...data,
        musterPoint: data.musterPoint || last.musterPoint,
        emergencyContact: data.emergencyContact || last.emergencyContact,
        nearestHospital: data.nearestHospital || last.nearestHospital,
      }
    : data;
}

/** Prefilled details keep an untouched assessment from counting as an empty form. */
export const hasOnlyEmergencyDetails = (data: HazardData): boolean =>
  Boolean(data.musterPoint || data.emergencyContact || data.nearestHospital) &&
  !data.task.trim() &&
  listAllHazards(data).length === 0;
