import type { Company } from '../../../domain/entities/Company';
import type { FormRow } from '../../../domain/entities/FormRow';
import type { FormDefinition } from '../../../domain/FormDefinition';
import { isAbandonedDraft, sortByIssueOrder } from '../../../domain/services/formOrder';
import { getFormCounterKey, getNumberSeries } from '../../../domain/services/numberSeries';
import { findLastAssessment, hazardDefinition, toolboxDefinition } from '../../form-types/domain';

/** The two forms that a crew signs each morning. */
export interface MorningFormIds {
  assessmentId: string;
  meetingId: string;
}

export interface MorningRows {
  projectId: string;
  /** The earlier assessment that today's repeats. */
  source: FormRow;
  /** Today's forms, once this phone has made them. */
  assessment: FormRow | undefined;
  meeting: FormRow | undefined;
}

interface MorningQuery {
  /** A local `YYYY-MM-DD` date. */
  today: string;
  company: Company;
}

/** Another phone's forms are another crew's. */
function selectOwnRows(rows: FormRow[], definition: FormDefinition, company: Company): FormRow[] {
  const { counterKey } = getNumberSeries(definition, definition.blank(company), company);
  return sortByIssueOrder(rows.filter(row => getFormCounterKey(row) === counterKey));
}

/** `undefined` if the project has no assessment from another day. */
export function findMorningRows(
  rows: FormRow[],
  projectId: string,
  { today, company }: MorningQuery,
): MorningRows | undefined {
  const projectRows = rows.filter(
    row => row.projectId === projectId && !row.isVoid && !row.damaged,
  );
  const earlierRows = projectRows.filter(({ date }) => date !== today);
  const source =
    findLastAssessment(selectOwnRows(earlierRows, hazardDefinition, company)) ??
    findLastAssessment(earlierRows);
  const todayRows = projectRows.filter(({ date }) => date === today);

  // The day's first of each type, since a later one is for another task.
  return (
    source && {
      projectId,
      source,
      assessment: selectOwnRows(todayRows, hazardDefinition, company)
        .filter(row => !isAbandonedDraft(row) || source.title === '')
        .at(-1),
      meeting: selectOwnRows(todayRows, toolboxDefinition, company)
        .filter(row => !isAbandonedDraft(row))
        .at(-1),
    }
  );
}

/** `findMorningRows` for the most recently assessed of `projectIds` that has an earlier assessment. */
export function findLatestMorningRows(
  rows: FormRow[],
  projectIds: ReadonlySet<string>,
  query: MorningQuery,
): MorningRows | undefined {
  const assessments = rows.filter(
    row => row.type === hazardDefinition.type && !row.isVoid && projectIds.has(row.projectId),
  );
  const candidates = [
    ...selectOwnRows(assessments, hazardDefinition, query.company),
    ...assessments,
  ];
  for (const projectId of new Set(candidates.map(row => row.projectId))) {
    const morningRows = findMorningRows(rows, projectId, query);
    if (morningRows) {
      return morningRows;
    }
  }
  return undefined;
}
