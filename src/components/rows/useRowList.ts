import { useCallback, useContext } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { limits } from '../../domain/limits';
import { shorten } from '../../domain/services/text';
import { useService } from '../../hooks';
import { FocusContext } from '../inputs/focusRequests';
import { useAskUser } from '../overlays/DialogHost';
import type { RowKind } from './rowTypes';

export interface RowListControl<Row> {
  name: string;
  kind: RowKind<Row>;
  /** A stable key for each row. */
  keys: string[];
  rows(): Row[];
  /** Adds rows at the end, or says that they would pass the limit and returns false. */
  addRows(rows: Row[]): boolean;
  /** Adds a blank row and puts the cursor in it. */
  addBlank(): void;
  removeRow(index: number): Promise<void>;
  /** Moves the cursor to the next cell, and from the last one on to a new row. */
  moveOn(fromField: string): void;
}

/** `removalNote` adds a warning to the question asked before a row is removed. */
export function useRowList<Row extends object>(
  name: string,
  kind: RowKind<Row>,
  removalNote?: (row: Row) => string | undefined,
): RowListControl<Row> {
  const { newId } = useService('core');
  const { getValues } = useFormContext();
  const { fields, append, remove } = useFieldArray({ name });
  const focus = useContext(FocusContext);
  const ask = useAskUser();

  const rows = useCallback((): Row[] => getValues(name), [getValues, name]);

  const addRows = useCallback(
    (added: Row[]) => {
      const fits = rows().length + added.length <= limits.rows;
      if (fits) {
        append(added, { shouldFocus: false });
      } else {
        ask({ title: 'This list is full', message: `A list can hold up to ${limits.rows} rows.` });
      }
      return fits;
    },
    [append, ask, rows],
  );

  const addBlank = useCallback(() => {
    const index = rows().length;
    if (addRows([kind.blank(newId)])) {
      focus.request(`${name}.${index}.${kind.cells[0]}`);
    }
  }, [addRows, focus, kind, name, newId, rows]);

  const removeRow = useCallback(
    async (index: number) => {
      const row = rows()[index];
      const message = row && (removalNote?.(row) ?? shorten(kind.summary(row), 120));
      const title = `Remove ${kind.noun.toLowerCase()} ${index + 1}?`;
      if (!message || (await ask({ title, message, yes: 'Remove', destructive: true }))) {
        remove(index);
      }
    },
    [ask, kind, removalNote, remove, rows],
  );

  const moveOn = useCallback(
    (fromField: string) => {
      const [position, cell] = fromField.slice(name.length + 1).split('.');
      const index = Number(position);
      const cellIndex = kind.cells.findIndex(candidate => candidate === cell);
      // An optional input is not in `kind.cells`; Next advances from it to the following row.
      const nextCell = cellIndex === -1 ? undefined : kind.cells[cellIndex + 1];
      const [row, nextRow] = rows().slice(index);
      if (nextCell) {
        focus.request(`${name}.${index}.${nextCell}`);
      } else if (nextRow) {
        focus.request(`${name}.${index + 1}.${kind.cells[0]}`);
      } else if (row && kind.summary(row)) {
        addBlank();
      }
    },
    [addBlank, focus, kind, name, rows],
  );

  return {
    name,
    kind,
    keys: fields.map(field => field.id),
    rows,
    addRows,
    addBlank,
    removeRow,
    moveOn,
  };
}
