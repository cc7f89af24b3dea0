import type { FormStatus } from '../../../domain/entities/FieldForm';
import type { FormRow } from '../../../domain/entities/FormRow';
import type { FormListFilter } from '../../../domain/FormListFilter';
import {
  isInDateRange,
  resolveDateRange,
  type DateSelection,
} from '../../../domain/services/dateRange';

export interface FormFilterState {
  type: string | null;
  status: FormStatus | null;
  dates: DateSelection;
  /** Chosen in another feature's row of filters. */
  extraFilter: FormListFilter | null;
}

export const noFilters: FormFilterState = {
  type: null,
  status: null,
  dates: 'anyDate',
  extraFilter: null,
};

/** `today` is a local `YYYY-MM-DD` date. With no filter set, the cost does not depend on `rows`. */
export function filterRows(
  rows: FormRow[],
  { type, status, dates, extraFilter }: FormFilterState,
  today: string,
): FormRow[] {
  const selectedRows = extraFilter?.selectRows(rows, today) ?? rows;
  if (!type && !status && dates === 'anyDate') {
    return selectedRows;
  }
  const range = resolveDateRange(dates, today);
  return selectedRows.filter(
    row =>
      (!type || row.type === type) &&
      (!status || row.status === status) &&
      isInDateRange(row.date, range),
  );
}
