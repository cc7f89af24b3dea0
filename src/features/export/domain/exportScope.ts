import type { FormRow } from '../../../domain/entities/FormRow';
import type { FormCatalog } from '../../../domain/FormCatalog';
import {
  isInDateRange,
  resolveDateRange,
  type DateSelection,
} from '../../../domain/services/dateRange';

/** Which forms an export holds. */
export interface ExportScope {
  dates: DateSelection;
  types: 'all' | 'safety' | string[];
  projectIds: 'all' | string[];
  includesDrafts: boolean;
  /** The confidential types that the user ticked. `types` alone never includes one. */
  confidentialTypes: string[];
}

export const defaultExportScope: ExportScope = {
  dates: 'anyDate',
  types: 'all',
  projectIds: 'all',
  includesDrafts: true,
  confidentialTypes: [],
};

function includesType(
  type: string,
  { types, confidentialTypes }: ExportScope,
  catalog: FormCatalog,
): boolean {
  const { isConfidential, isSafetyForm } = catalog.of(type);
  if (isConfidential) {
    return confidentialTypes.includes(type);
  }
  return types === 'all' || (types === 'safety' ? Boolean(isSafetyForm) : types.includes(type));
}

/** `today` is a local `YYYY-MM-DD` date. */
export function selectExportRows(
  rows: FormRow[],
  scope: ExportScope,
  catalog: FormCatalog,
  today: string,
): FormRow[] {
  const range = resolveDateRange(scope.dates, today);
  const types = [...new Set(rows.map(({ type }) => type))].filter(type =>
    includesType(type, scope, catalog),
  );
  return rows.filter(
    row =>
      isInDateRange(row.date, range) &&
      types.includes(row.type) &&
      (scope.projectIds === 'all' || scope.projectIds.includes(row.projectId)) &&
      (scope.includesDrafts || row.status !== 'draft'),
  );
}
