import { useCallback, useContext, useRef, useState } from 'react';
import { FocusContext } from '../inputs/focusRequests';
import type { RowListControl } from './useRowList';

interface RowSheetModel<Row> {
  /** `undefined` while the sheet is closed. */
  rowKey: string | undefined;
  openRow(index: number): void;
  /** Appends `row`, and opens it with the focus in its first cell. */
  addRow(row: Row): Promise<void>;
  /** Removes the open row if it is blank. */
  closeRow(): void;
}

/** Which row of `list` is open in its sheet. */
export function useRowSheet<Row>(list: RowListControl<Row>): RowSheetModel<Row> {
  const focus = useContext(FocusContext);
  const [selection, setSelection] = useState<{ index: number; rowCount: number }>();
  const isAdding = useRef(false);
  const { name, keys, kind, rows } = list;

  // The open row was removed, and its index now belongs to another row.
  if (selection && rows().length < selection.rowCount) {
    setSelection(undefined);
  }

  const openRow = useCallback(
    (index: number) => setSelection({ index, rowCount: rows().length }),
    [rows],
  );
  const isBlankAt = (index: number): boolean => {
    const row = rows()[index];
    return row !== undefined && !list.summarizeRow(row);
  };

  return {
    rowKey: selection && keys[selection.index],
    openRow,
    addRow: async row => {
      if (isAdding.current) {
        return;
      }
      isAdding.current = true;
      // A blank last row is reused, so a double tap adds one.
      if (isBlankAt(rows().length - 1) || (await list.addRows([row]))) {
        const index = rows().length - 1;
        focus.request(`${name}.${index}.${kind.cells[0]}`);
        openRow(index);
      }
      isAdding.current = false;
    },
    closeRow: () => {
      setSelection(undefined);
      if (selection && isBlankAt(selection.index)) {
        list.removeRow(selection.index);
      }
    },
  };
}
