import type { FormRow } from '../../../../domain/entities/FormRow';
import { isAbandonedDraft, sortByIssueOrder } from '../../../../domain/services/formOrder';

export const assessmentType = 'hazard';

/** The assessments among `rows` that are neither void nor damaged, last first. */
export const listAssessments = (rows: FormRow[]): FormRow[] =>
  sortByIssueOrder(rows.filter(row => row.type === assessmentType && !row.isVoid && !row.damaged));

export const findLastAssessment = (rows: FormRow[]): FormRow | undefined =>
  listAssessments(rows).find(row => !isAbandonedDraft(row));
