import type { FormListFilter } from '../../../domain/FormListFilter';
import type { FormStatus } from '../../../domain/entities/FieldForm';
import type { FormRow } from '../../../domain/entities/FormRow';
import type { ProjectListing } from '../../../domain/entities/JobProject';
import type { FormCatalog } from '../../../domain/FormCatalog';
import type { Locale } from '../../../domain/locale';
import { formatListTitle } from '../../../domain/services/listing';
import { getKindName } from '../../../domain/services/presentation';
import { foldText } from '../../../domain/services/text';

export interface FormQuery {
  text: string;
  type: string | null;
  status: FormStatus | null;
  extraFilter: FormListFilter | null;
}

export const everyForm: FormQuery = { text: '', type: null, status: null, extraFilter: null };

/** A row is never changed in place, so each is folded once for a locale. */
const searchTextCache = new WeakMap<FormRow | ProjectListing, { locale: Locale; text: string }>();

function describeRow(row: FormRow | ProjectListing, catalog: FormCatalog, locale: Locale): string {
  if (!('number' in row)) {
    return `${row.name} ${row.jobNumber}`;
  }
  const definition = catalog.of(row.type);
  return [
    row.number,
    getKindName(definition, row.kind, locale),
    formatListTitle(row.title, definition, locale),
  ].join(' ');
}

function getSearchText(
  row: FormRow | ProjectListing,
  catalog: FormCatalog,
  locale: Locale,
): string {
  let entry = searchTextCache.get(row);
  if (entry?.locale !== locale) {
    entry = { locale, text: foldText(describeRow(row, catalog, locale)) };
    searchTextCache.set(row, entry);
  }
  return entry.text;
}

/** The rows that hold every word, in their number, name, title or project. */
export function matchingForms(
  rows: FormRow[],
  projects: ProjectListing[],
  { text, type, status }: FormQuery,
  catalog: FormCatalog,
  locale: Locale,
): FormRow[] {
  let found =
    type || status
      ? rows.filter(row => (!type || row.type === type) && (!status || row.status === status))
      : rows;
  for (const word of foldText(text).split(/\s+/).filter(Boolean)) {
    const inProject = new Set(
      projects
        .filter(project => getSearchText(project, catalog, locale).includes(word))
        .map(({ id }) => id),
    );
    found = found.filter(
      row => inProject.has(row.projectId) || getSearchText(row, catalog, locale).includes(word),
    );
  }
  return found;
}
