import type { FormRow } from './entities/FormRow';

/** A filter that another feature applies to a list of forms. */
export interface FormListFilter {
  id: string;
  /** `today` is a local `YYYY-MM-DD` date. Returns some of `rows`, in their order. */
  selectRows(rows: FormRow[], today: string): FormRow[];
}

/** What the Forms tab passes to the row of filters that another feature puts above its list. */
export interface FilterRowProps {
  /** Every stored form, newest first. The row is mounted only once all have been read. */
  rows: FormRow[];
  today: string;
  activeFilter: FormListFilter | null;
  onChange(filter: FormListFilter | null): void;
}
