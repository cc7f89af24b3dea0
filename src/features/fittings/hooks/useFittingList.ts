import { msg } from '@lingui/core/macro';
import { useContext, useRef, useState } from 'react';
import { FocusContext, useFocusRequest, useRowList, type RowKind } from '../../../components';
import type { Locale } from '../../../domain/locale';
import { useLocale } from '../../../hooks';
import {
  copyFitting,
  createFitting,
  fittingTypeNames,
  isBlankFitting,
  type Fitting,
  type FittingType,
} from '../domain/Fitting';
import { summarizeFitting } from '../domain/fittingText';

/** What the full-screen sheet shows. One modal serves all three, since iOS presents one at a time. */
export type SheetContent =
  | { kind: 'typeGrid' }
  | { kind: 'allFittings' }
  | { kind: 'editor'; index: number; isNew: boolean };

export interface FittingListModel {
  rowKeys: string[];
  /** `undefined` while the sheet is closed. */
  sheet: SheetContent | undefined;
  sheetTitle: string;
  showTypeGrid(): void;
  showAllFittings(): void;
  closeSheet(): void;
  addFitting(type: FittingType): void;
  editFitting(index: number): void;
  duplicateFitting(index: number): void;
  removeFitting(index: number): void;
}

/** Fittings are edited in a sheet, so the row kind has no inline cells. */
const fittingRowKind: RowKind<Fitting> = {
  messages: {
    addLabel: msg`Add fitting`,
    getTitle: rowNumber => msg`Fitting ${rowNumber}`,
    getRemoveLabel: rowNumber => msg`Remove fitting ${rowNumber}`,
    getRemoveQuestion: rowNumber => msg`Remove fitting ${rowNumber}?`,
  },
  cells: [],
  Fields: () => null,
  blank: () => createFitting('rectangularElbow'),
  summary: (fitting, { locale }) => summarizeFitting(fitting, locale),
};

function getSheetTitle(
  sheet: SheetContent | undefined,
  fittings: Fitting[],
  { t }: Locale,
): string {
  if (sheet?.kind === 'typeGrid') {
    return t(msg`Choose a fitting`);
  }
  const editedFitting = sheet?.kind === 'editor' ? fittings[sheet.index] : undefined;
  return editedFitting ? t(fittingTypeNames[editedFitting.type]) : t(msg`Fittings`);
}

/** `name` is the react-hook-form path of the array of fittings. */
export function useFittingList(name: string): FittingListModel {
  const locale = useLocale();
  const list = useRowList(name, fittingRowKind);
  const focus = useContext(FocusContext);
  const [sheet, setSheet] = useState<SheetContent>();
  /** True from the tap that appends a fitting until its editor closes. */
  const isAppending = useRef(false);

  const editFitting = (index: number): void => setSheet({ kind: 'editor', index, isNew: false });

  // Preview and E-mail request focus on the first invalid field, which may be in a closed fitting.
  useFocusRequest([name], fieldName => {
    const index = parseInt(fieldName.slice(name.length + 1), 10);
    if (sheet?.kind !== 'editor' || sheet.index !== index) {
      editFitting(index);
    }
  });

  const appendFitting = async (fitting: Fitting, isNew: boolean): Promise<void> => {
    // The second tap of a double tap can arrive before the editor's modal covers the button.
    if (isAppending.current) {
      return;
    }
    isAppending.current = true;
    const index = list.rows().length;
    if (!(await list.addRows([fitting]))) {
      isAppending.current = false;
      return;
    }
    if (isNew) {
      focus.request(`${name}.${index}.widthIn`);
    }
    setSheet({ kind: 'editor', index, isNew });
  };

  return {
    rowKeys: list.keys,
    sheet,
    sheetTitle: getSheetTitle(sheet, list.rows(), locale),
    showTypeGrid: () => setSheet({ kind: 'typeGrid' }),
    showAllFittings: () => setSheet({ kind: 'allFittings' }),
    closeSheet: () => {
      isAppending.current = false;
      setSheet(undefined);
      if (sheet?.kind === 'editor' && sheet.isNew) {
        const fitting = list.rows()[sheet.index];
        if (fitting && isBlankFitting(fitting)) {
          list.removeRow(sheet.index);
        }
      }
    },
    addFitting: type => appendFitting(createFitting(type), true),
    editFitting,
    duplicateFitting: index => {
      const fitting = list.rows()[index];
      if (fitting) {
        appendFitting(copyFitting(fitting), false);
      }
    },
    removeFitting: list.removeRow,
  };
}
