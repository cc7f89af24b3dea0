import type { FormStatus } from '../../../domain/entities/FieldForm';
import type { FormRow } from '../../../domain/entities/FormRow';
import type { ProjectListing } from '../../../domain/entities/JobProject';
import type { FormCatalog } from '../../../domain/FormCatalog';
import { getKindName } from '../../../domain/services/presentation';
import { foldText } from '../../../domain/services/text';

export interface FormQuery {
  text: string;
  type: string | null;
  status: FormStatus | null;
}

export const everyForm: FormQuery = { text: '', type: null, status: null };

/** A row is never changed in place, so each is folded once. */
const folded = new WeakMap<FormRow | ProjectListing, string>();

function searchText(row: FormRow | ProjectListing, catalog: FormCatalog): string {
  let text = folded.get(row);
  if (text === undefined) {
    text = foldText(
      'number' in row
        ? `${row.number} ${getKindName(catalog.of(row.type), row.kind)} ${row.title}`
        : `${row.name} ${row.jobNumber}`,
    );
    folded.set(row, text);
  }
  return text;
}

/** The rows that hold every word, in their number, name, title or project. */
export function matchingForms(
  rows: FormRow[],
  projects: ProjectListing[],
  { text, type, status }: FormQuery,
  catalog: FormCatalog,
): FormRow[] {
  let found =
    type || status
      ? rows.filter(row => (!type || row.type === type) && (!status || row.status === status))
      : rows;
  for (const word of foldText(text).split(/\s+/).filter(Boolean)) {
    const inProject = new Set(
      projects.filter(project => searchText(project, catalog).includes(word)).map(({ id }) => id),
    );
    found = found.filter(
      row => inProject.has(row.projectId) || searchText(row, catalog).includes(word),
    );
  }
  return found;
}
