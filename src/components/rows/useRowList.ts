import { msg } from '@lingui/core/macro';
import { useCallback, useContext } from 'react';
import { idGeneratorToken } from '../../application/sharedTokens';
import { limits } from '../../domain/limits';
import { createTextResolver } from '../../domain/services/builtInText';
import { shorten } from '../../domain/services/text';
import { useLocale, useService } from '../../hooks';
import { EditorScopeContext } from '../editorScope';
import { useFieldValue } from '../fields/fieldHooks';
import { useFieldStore } from '../fields/FieldStore';
import { FocusContext } from '../inputs/focusRequests';
import { useAskUser } from '../overlays/DialogHost';
import type { RowKind } from './rowTypes';
import { useRowKeys } from './useRowKeys';

export interface RowListControl<Row> {
  name: string;
  kind: RowKind<Row>;
  /** A stable key for each row. */
  keys: string[];
  rows(): Row[];
  summarizeRow(row: Row): string;
  /** Adds rows at the end. Resolves false if they would pass the limit, or the user declines. */
  addRows(rows: Row[]): Promise<boolean>;
  /** Adds a blank row and puts the cursor in it. */
  addBlank(): void;
  removeRow(index: number): Promise<void>;
  /** Moves the cursor to the next cell, and from the last one on to a new row. */
  moveOn(fromField: string): void;
}

/** `isSigned` marks a row whose removal the form's session confirms, so that the list does not. */
export function useRowList<Row extends object>(
  name: string,
  kind: RowKind<Row>,
  isSigned?: (row: Row) => boolean,
): RowListControl<Row> {
  const locale = useLocale();
  const { t } = locale;
  const newId = useService(idGeneratorToken);
  const { getValue, writeFields } = useFieldStore();
  const { keys, removeKey } = useRowKeys(useFieldValue(`${name}.length`));
  const focus = useContext(FocusContext);
  const ask = useAskUser();

  const scope = useContext(EditorScopeContext);
  const rows = useCallback((): Row[] => getValue(name), [getValue, name]);

  const summarizeRow = useCallback(
    (row: Row) => {
      // A list outside the form editor has no vocabulary.
      const resolveText = scope?.resolveText ?? createTextResolver({}, locale.language);
      return kind.summary(row, { locale, resolveText });
    },
    [kind, locale, scope],
  );

  const appendRows = useCallback(
    async (added: Row[], focusedCell?: string) => {
      const firstIndex = rows().length;
      if (firstIndex + added.length > limits.rows) {
        return ask({
          title: t(msg`This list is full`),
          message: t(msg`A list can hold up to ${{ maxRowCount: limits.rows }} rows.`),
        });
      }
      const changes = Object.fromEntries(
        added.map((row, offset) => [`${name}.${firstIndex + offset}`, row]),
      );
      return writeFields(changes, () => {
        if (focusedCell) {
          focus.request(`${name}.${firstIndex}.${focusedCell}`);
        }
      });
    },
    [ask, focus, name, rows, t, writeFields],
  );

  const addBlank = useCallback(
    () => appendRows([kind.blank(newId)], kind.cells[0]),
    [appendRows, kind, newId],
  );

  const removeRow = useCallback(
    async (index: number) => {
      const row = rows()[index];
      const message = row && !isSigned?.(row) && shorten(summarizeRow(row), 120);
      const title = t(kind.messages.getRemoveQuestion(index + 1));
      if (!message || (await ask({ title, message, yes: t(msg`Remove`), destructive: true }))) {
        const remainingRows = rows().filter((_row, otherIndex) => otherIndex !== index);
        await writeFields({ [name]: remainingRows }, () => removeKey(index));
      }
    },
    [ask, isSigned, kind, name, removeKey, rows, summarizeRow, t, writeFields],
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
      } else if (row && summarizeRow(row)) {
        addBlank();
      }
    },
    [addBlank, focus, kind, name, rows, summarizeRow],
  );

  return {
    name,
    kind,
    keys,
    rows,
    summarizeRow,
    addRows: appendRows,
    addBlank,
    removeRow,
    moveOn,
  };
}
