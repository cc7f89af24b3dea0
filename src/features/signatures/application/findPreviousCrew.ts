import type { Core } from '../../../application/Core';
import { createServiceToken } from '../../../application/ServiceToken';
import type { FieldForm } from '../../../domain/entities/FieldForm';
import type { CrewMember } from '../../../domain/entities/Signature';
import { sortByIssueOrder } from '../../../domain/services/formOrder';
import { crewRulesOf } from '../../../domain/services/signing';

/** Bounds the records read while passing over forms whose crew is empty. */
const maxCandidateCount = 10;

export interface PreviousCrew {
  /** `null` if the crew came with a setup file. */
  formNumber: string | null;
  members: CrewMember[];
}

/** Finds the crew of the last other form that has the same type and project and lists anyone. */
export async function findPreviousCrew(
  {
    formStore,
    projectStore,
    catalog,
    newId,
  }: Pick<Core, 'formStore' | 'projectStore' | 'catalog' | 'newId'>,
  { id, type, projectId }: Pick<FieldForm, 'id' | 'type' | 'projectId'>,
): Promise<PreviousCrew | null> {
  const crewRules = crewRulesOf(catalog.of(type));
  if (!crewRules) {
    throw new Error(`Expected a form type with crew rules, got type="${type}"`);
  }

  const rows = (await formStore.allRows())
    .filter(row => row.type === type && row.projectId === projectId)
    .filter(row => row.id !== id && !row.damaged);
  for (const candidate of sortByIssueOrder(rows).slice(0, maxCandidateCount)) {
    const form = await formStore.get(candidate.id);
    const members = crewRules.read(form.data).filter(({ name }) => name.trim());
    if (members.length > 0) {
      return { formNumber: form.number, members };
    }
  }
  const { crew } = await projectStore.get(projectId);
  const members = crew.map(member => ({ ...member, signatureId: newId() }));
  return members.length > 0 ? { formNumber: null, members } : null;
}

export const findPreviousCrewToken = createServiceToken(
  'findPreviousCrew',
  core => (form: FieldForm) => findPreviousCrew(core, form),
);
