import type { FormRow } from '../../../domain/entities/FormRow';
import { isAwaitingAnswer } from '../../../domain/services/followUp';

export type FormSubset = 'all' | 'unsent' | 'awaiting';

export interface DayHeader {
  /** `YYYY-MM-DD`. */
  day: string;
  formCount: number;
}

export const splitIntoSubsets = (rows: FormRow[]): Record<FormSubset, FormRow[]> => ({
  all: rows,
  unsent: rows.filter(row => row.status !== 'sent' && !row.isVoid),
  awaiting: rows.filter(isAwaitingAnswer),
});

/** Orders `rows` by form date, latest first, with a header before each day. Ties keep their order. */
export function insertDayHeaders(rows: FormRow[]): (DayHeader | FormRow)[] {
  const rowsByDay = new Map<string, FormRow[]>();
  for (const row of rows) {
    const dayRows = rowsByDay.get(row.date) ?? [];
    dayRows.push(row);
    rowsByDay.set(row.date, dayRows);
  }
  return [...rowsByDay]
    .sort(([firstDay], [secondDay]) => (firstDay < secondDay ? 1 : -1))
    .flatMap(([day, dayRows]) => [{ day, formCount: dayRows.length }, ...dayRows]);
}
